import { memo } from 'react';
import FormSection from '../components/form/FormSection';
import ContactMethodFields from './ContactMethodFields';
import IdentityFields from './IdentityFields';
import MeetingFields from './MeetingFields';
import PersonTextField from './PersonTextField';

/** Every field of a contact, for the FormProvider of Edit. */
const ContactFields = () => (
  <>
    <FormSection>
      <IdentityFields />
      <ContactMethodFields />
    </FormSection>
    <MeetingFields>
      <PersonTextField
        name="notes"
        label="Notes"
        lineCount={4}
        placeholder="Only you can see these"
      />
    </MeetingFields>
  </>
);

export default memo(ContactFields);
