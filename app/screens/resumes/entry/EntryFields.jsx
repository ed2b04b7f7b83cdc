import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import { getFieldLabels, SECTION_FORMS } from '../sectionForms';
import BulletFields from './BulletFields';
import DateRangeFields from './DateRangeFields';
import LevelField from './LevelField';

const EntryFields = ({ initialEntry }) => {
  const labels = getFieldLabels(initialEntry);
  return (
    <FormSection>
      <FormTextField name="heading" label={labels.heading} autoFocus={!initialEntry.id} />
      {(labels.subheading || labels.place) && (
        <FieldRow>
          {labels.subheading && (
            <FormTextField
              name="subheading"
              label={labels.subheading}
              kind="name"
              dependentNames={['heading']}
            />
          )}
          {labels.place && <FormTextField name="place" label={labels.place} kind="name" />}
        </FieldRow>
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
