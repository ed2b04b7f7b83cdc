import { memo, useState } from 'react';
import { View } from 'react-native';
import FormSection from '../../../components/form/FormSection';
import FormTextField from '../../../components/form/FormTextField';
import LinkButton from '../../../components/LinkButton';
import { getEntrySectionId } from '../../../resumes/sections';
import { getFieldLabels, getSectionForm } from '../sectionForms';
import DateRangeFields from './DateRangeFields';
import HighlightFields from './HighlightFields';
import LevelField from './LevelField';

const EntryFields = ({ form, initialEntry }) => {
  const { control } = form;
  const labels = getFieldLabels(initialEntry);
  const [hasLink, setHasLink] = useState(Boolean(initialEntry.url));
  const [hasAddedDescription, setHasAddedDescription] = useState(false);
  const { levels } = getSectionForm(getEntrySectionId(initialEntry));
  const hasDescription = Boolean(labels.description) || hasAddedDescription;

  return (
    <>
      <FormSection>
        <FormTextField
          control={control}
          name="heading"
          label={labels.heading}
          autoFocus={!initialEntry.id}
        />
        {labels.subheading && (
          <FormTextField
            control={control}
            name="subheading"
            label={labels.subheading}
            kind="name"
          />
        )}
        {labels.place && (
          <FormTextField control={control} name="place" label={labels.place} kind="name" />
        )}
        {labels.level && <LevelField form={form} label={labels.level} suggestions={levels} />}
        {labels.group && (
          <FormTextField
            control={control}
            name="group"
            label={labels.group}
            placeholder="Optional"
          />
        )}
        {(labels.startDate || labels.endDate || labels.current) && (
          <DateRangeFields form={form} labels={labels} />
        )}
        {hasLink && (
          <FormTextField
            control={control}
            name="url"
            label="Link"
            kind="url"
            placeholder="example.com"
            autoFocus={!initialEntry.url}
          />
        )}
        {hasDescription && (
          <FormTextField
            control={control}
            name="description"
            label="Description"
            lineCount={3}
            autoFocus={hasAddedDescription}
          />
        )}
        {labels.subheading && !(hasLink && hasDescription) && (
          <View className="-my-3 flex-row flex-wrap gap-x-5">
            {!hasLink && <LinkButton label="Add link" onPress={() => setHasLink(true)} />}
            {!hasDescription && (
              <LinkButton label="Add description" onPress={() => setHasAddedDescription(true)} />
            )}
          </View>
        )}
      </FormSection>
      {labels.bullet && <HighlightFields form={form} noun={labels.bullet} />}
    </>
  );
};

export default memo(EntryFields);
