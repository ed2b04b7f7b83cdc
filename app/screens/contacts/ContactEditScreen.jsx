import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import ContactFields from '../../forms/ContactFields';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import StackHeader from '../../components/StackHeader';
import { contactFormSchema, toContactFormValues } from '../../contacts/formSchemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useContactCreation } from '../../forms/useContactCreation';
import { useGoBack } from '../../hooks/useGoBack';
import { useUnsavedChangesGuard } from '../../forms/useUnsavedChangesGuard';
import { useContact } from './useContact';

/** Edits the contact `contactId`, or adds a contact when the route has none. */
const ContactEditScreen = ({ navigation, route }) => {
  const contact = useContact(route.params?.contactId);
  const updateContact = useAppStore((state) => state.updateContact);
  const createContact = useContactCreation();
  const goBack = useGoBack();
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: toContactFormValues(contact),
  });
  const { isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const saveChanges = async (values) => {
    if (isDirty) await updateContact(contact.id, values);
    allowLeaving();
    goBack();
  };

  const saveNewContact = async (values) => {
    const savedContact = await createContact(values);
    if (!savedContact) return;
    allowLeaving();
    navigation.replace('ContactDetail', { contactId: savedContact.id });
  };

  return (
    <Screen>
      <StackHeader
        title={contact ? 'Edit contact' : 'New contact'}
        leading="close"
        actions={
          <Button
            label="Save"
            size="small"
            onPress={form.handleSubmit(contact ? saveChanges : saveNewContact)}
          />
        }
      />
      <ScrollArea>
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
      </ScrollArea>
    </Screen>
  );
};

export default ContactEditScreen;
