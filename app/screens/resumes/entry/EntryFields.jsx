import { View } from 'react-native';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getFieldLabels, SECTION_FORMS } from '../sectionForms';
import BulletFields from './BulletFields';
import DateRangeFields from './DateRangeFields';
import LevelField from './LevelField';

const EntryFields = ({ initialEntry }) => {
  const labels = getFieldLabels(initialEntry);
  const isRow = !useIsNarrow();
  return (
    <FormSection>
      <FormTextField name="heading" label={labels.heading} autoFocus={!initialEntry.id} />
      {(labels.subheading || labels.place) && (
        <View className={isRow ? 'flex-row gap-2.5' : 'gap-3'}>
          {labels.subheading && (
            <FormTextField
              name="subheading"
              label={labels.subheading}
              kind="name"
              dependentNames={['heading']}
              className={isRow && 'flex-[3]'}
            />
          )}
          {labels.place && (
            <FormTextField
              name="place"
              label={labels.place}
              kind="name"
              className={isRow && 'flex-[2]'}
            />
          )}
        </View>
      )}
      {labels.level && (
        <LevelField label={labels.level} suggestions={SECTION_FORMS[initialEntry.section].levels} />
      )}
      {(labels.startDate || labels.endDate || labels.current) && (
        <DateRangeFields labels={labels} />
      )}
      {labels.bullet && <BulletFields noun={labels.bullet} />}
    </FormSection>
  );
};

export default EntryFields;
