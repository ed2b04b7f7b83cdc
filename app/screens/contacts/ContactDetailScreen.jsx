import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { isFollowUpDue } from '../../contacts/followUps';
import { useGoBack } from '../../hooks/useGoBack';
import { getToday } from '../../utils/dates';
import ContactLinkList from './detail/ContactLinkList';
import ContactSummary from './detail/ContactSummary';
import FollowUpRow from './detail/FollowUpRow';
import MeetingDetails from './detail/MeetingDetails';
import { useAddressBookExport } from './useAddressBookExport';
import { useContact } from './useContact';
import { useContactDeletion } from './useContactDeletion';
import { useContactFileExport } from './useContactFileExport';

const ContactDetailScreen = ({ navigation, route }) => {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const { addToPhone, isAdding } = useAddressBookExport();
  const deleteContacts = useContactDeletion();
  const exportContacts = useContactFileExport();
  const goBack = useGoBack();
  // Decided once, so that Done does not move a phone link under the finger.
  const [isFollowUpFirst] = useState(() => Boolean(contact) && isFollowUpDue(contact, getToday()));
  // The screen stays mounted while it slides out after a deletion.
  if (!contact) return <Screen />;

  const deleteContact = async () => {
    if (await deleteContacts([contact])) goBack();
  };

  return (
    <Screen>
      <StackHeader
        hasDivider={false}
        actions={
          <>
            <IconButton
              icon="export-variant"
              label="Export"
              onPress={() => exportContacts([contact])}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete contact"
              onPress={deleteContact}
              className="mr-1"
            />
            <Button
              label="Edit"
              variant="tonal"
              size="small"
              onPress={() => navigation.navigate('ContactEdit', { contactId })}
            />
          </>
        }
      />
      <ScrollView className="flex-1">
        <ContactSummary
          contact={contact}
          onOpenImage={() => navigation.navigate('CardImage', { contactId })}
        />
        <View className="gap-3 px-4 py-3">
          {isFollowUpFirst && <FollowUpRow contact={contact} />}
          <ContactLinkList contact={contact} />
          <MeetingDetails contact={contact} />
          {!isFollowUpFirst && <FollowUpRow contact={contact} />}
        </View>
      </ScrollView>
      <Footer>
        <Button
          {...(contact.exportedToDevice
            ? { label: 'In phone contacts', icon: 'check', variant: 'secondary' }
            : { label: 'Add to phone contacts', icon: 'account-plus-outline' })}
          isBusy={isAdding}
          onPress={() => addToPhone([contact])}
        />
      </Footer>
    </Screen>
  );
};

export default ContactDetailScreen;
