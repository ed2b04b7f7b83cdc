import { useController } from 'react-hook-form';
import { useFieldAssist } from './useFieldAssist';
import ContactMethodFields from './ContactMethodFields';
import DateField from './DateField';
import FieldRow from '../components/form/FieldRow';
import FollowUpField from './FollowUpField';
import FormSection from '../components/form/FormSection';
import FormTextField from '../components/form/FormTextField';
import IdentityFields from './IdentityFields';
import PersonTextField from './PersonTextField';
import TagsField from './TagsField';

/** Every field of a contact, for the FormProvider of Review and of Edit. */
const ContactFields = () => {
  const isInReview = Boolean(useFieldAssist());
  const { field: metOn } = useController({ name: 'metOn' });
  const { field: tagIds } = useController({ name: 'tagIds' });
  const { field: followUpOn } = useController({ name: 'followUpOn' });
  return (
    <>
      <FormSection>
        <IdentityFields />
        <ContactMethodFields isAddressAlwaysShown={isInReview} />
      </FormSection>
      <FormSection>
        <FieldRow>
          <FormTextField name="metAt" label="Met at" kind="name" placeholder="Event or place" />
          <DateField label="Date" value={metOn.value} onChange={metOn.onChange} />
        </FieldRow>
        <TagsField tagIds={tagIds.value} onChange={tagIds.onChange} />
        <PersonTextField
          name="notes"
          label="Notes"
          lineCount={4}
          placeholder="Only you can see these"
        />
        <FollowUpField value={followUpOn.value} onChange={followUpOn.onChange} />
      </FormSection>
    </>
  );
};

export default ContactFields;
