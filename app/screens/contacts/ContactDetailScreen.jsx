import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import Surface from '../../components/Surface';
import { getDisplayName } from '../../contacts/displayName';
import { useGoBack } from '../../hooks/useGoBack';
import LinkedApplications from '../applications/LinkedApplications';
import ContactLinkList from './detail/ContactLinkList';
import ContactSummary from './detail/ContactSummary';
import DetailRow from './detail/DetailRow';
import EditButton from './detail/EditButton';
import NextStepRow from './nextStep/NextStepRow';
import Timeline from './timeline/Timeline';
import { useAddressBookExport } from './useAddressBookExport';
import { useContact } from './useContact';
import { useContactDeletion } from './useContactDeletion';
import { useContactFileExport } from './useContactFileExport';

// The name moves into the bar once it has scrolled this far.
const NAME_HEIGHT = 32;
const SCROLL_INTERVAL_MS = 50;

const ContactDetailScreen = ({ navigation, route }) => {
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const { addToPhone, isAdding } = useAddressBookExport();
  const deleteContacts = useContactDeletion();
  const exportContacts = useContactFileExport();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [isNameInBar, setIsNameInBar] = useState(false);
  // The screen stays mounted while it slides out after a deletion.
  if (!contact) return <Screen />;

  const editContact = () => navigation.navigate('ContactEdit', { contactId });
  const deleteContact = async () => {
    if (await deleteContacts([contact])) goBack();
  };

  return (
    <Screen>
      <StackHeader
        title={isNameInBar ? getDisplayName(contact) : undefined}
        titleAlignment="start"
        hasDivider={isNameInBar}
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
            <EditButton onPress={editContact} />
          </>
        }
      />
      <ScrollView
        className="flex-1"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        scrollEventThrottle={SCROLL_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsNameInBar(nativeEvent.contentOffset.y > NAME_HEIGHT)}
      >
        <ContactSummary contact={contact} />
        <View className="gap-3 px-4 py-3">
          <NextStepRow contact={contact} />
          <ContactLinkList contact={contact} />
          <Button
            variant="secondary"
            {...(contact.exportedToDevice
              ? { label: 'In phone contacts', icon: 'check' }
              : { label: 'Add to phone contacts', icon: 'account-plus-outline' })}
            isBusy={isAdding}
            onPress={() => addToPhone([contact])}
          />
          {Boolean(contact.notes) && (
            <Surface>
              <DetailRow icon="note-text-outline" label="Notes" text={contact.notes} isSelectable />
            </Surface>
          )}
          <LinkedApplications contact={contact} />
          <Timeline contact={contact} onEditContact={editContact} />
        </View>
      </ScrollView>
    </Screen>
  );
};

export default ContactDetailScreen;
