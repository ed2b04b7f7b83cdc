import { useController } from 'react-hook-form';
import FieldRow from '../components/form/FieldRow';
import FormSection from '../components/form/FormSection';
import FormTextField from '../components/form/FormTextField';
import DateField from './DateField';
import FollowUpField from './FollowUpField';
import TagsField from './TagsField';

/** The event, tags and follow-up of the surrounding FormProvider, with `children` among them. */
const MeetingFields = ({ children }) => {
  const { field: metOn } = useController({ name: 'metOn' });
  const { field: tagIds } = useController({ name: 'tagIds' });
  const { field: followUpOn } = useController({ name: 'followUpOn' });
  return (
    <FormSection>
      <FieldRow>
        <FormTextField name="metAt" label="Met at" kind="name" placeholder="Event or place" />
        <DateField label="Date" value={metOn.value} onChange={metOn.onChange} />
      </FieldRow>
      <TagsField tagIds={tagIds.value} onChange={tagIds.onChange} />
      {children}
      <FollowUpField value={followUpOn.value} onChange={followUpOn.onChange} />
      {followUpOn.value && (
        <FormTextField name="followUpNote" label="Next step" placeholder="Send the quote" />
      )}
    </FormSection>
  );
};

export default MeetingFields;
