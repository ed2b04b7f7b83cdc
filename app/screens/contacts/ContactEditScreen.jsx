import { useContext, useRef, useState } from 'react';
import Button from '../../components/Button';
import ContactFields from '../../forms/ContactFields';
import LinkButton from '../../components/LinkButton';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import StackHeader from '../../components/StackHeader';
import { contactFormSchema, toContactFormValues } from '../../contacts/formSchemas';
import { StoreContext } from '../../hooks/useAppStore';
import { useContactCreation } from '../../forms/useContactCreation';
import { useGoBack } from '../../hooks/useGoBack';
import FormGuard from '../../forms/FormGuard';
import FormRoot from '../../forms/FormRoot';
import { useFormControl } from '../../forms/useFormControl';
import SideScan from '../scanner/SideScan';
import { useScanDraft } from '../scanner/useScanDraft';
import CardImageFields from './CardImageFields';
import { useContactImport } from './importing/useContactImport';

/** Edits the contact `contactId`, or adds a contact when the route has none. */
const ContactEditScreen = ({ navigation, route }) => {
  const store = useContext(StoreContext);
  // The form keeps the contact as it was opened, so that saving does not render it again.
  const [contact] = useState(() =>
    store.getState().contacts.find(({ id }) => id === route.params?.contactId),
  );
  const { updateContact } = store.getState();
  const createContact = useContactCreation();
  const startImport = useContactImport({ replacesScreen: true });
  const goBack = useGoBack();
  const form = useFormControl(contactFormSchema, toContactFormValues(contact));
  const guardRef = useRef(null);
  const draft = useScanDraft();
  const [imageOptions, setImageOptions] = useState({});
  const [scannedSide, setScannedSide] = useState(null);

  const hasCard = Boolean(contact?.cardImageUri || contact?.cardBackImageUri || contact?.rawText);

  const setImage = ({ optionName }, uri) => {
    setImageOptions({ ...imageOptions, [optionName]: uri });
    setScannedSide(null);
  };

  const saveChanges = async (values) => {
    if (guardRef.current.hasChanges) await updateContact(contact.id, values, imageOptions);
    guardRef.current.allowLeaving();
    goBack();
  };

  const saveNewContact = async (values) => {
    const savedContact = await createContact(values);
    if (!savedContact) return;
    guardRef.current.allowLeaving();
    navigation.replace('ContactDetail', { contactId: savedContact.id });
  };

  const formScreen = (
    <Screen>
      <StackHeader
        title={contact ? 'Edit contact' : 'New contact'}
        leading="close"
        actions={
          <Button
            label="Save"
            size="small"
            onPress={() => form.handleSubmit(contact ? saveChanges : saveNewContact)()}
          />
        }
      />
      <ScrollArea>
        {!contact && (
          <LinkButton
            label="Import contacts from a file"
            icon="tray-arrow-down"
            className="-my-2 self-end"
            onPress={startImport}
          />
        )}
        {hasCard && (
          <CardImageFields
            contact={contact}
            imageOptions={imageOptions}
            onReplace={setScannedSide}
            onRemove={(side) => setImage(side, null)}
          />
        )}
        <ContactFields />
      </ScrollArea>
    </Screen>
  );

  return (
    <FormRoot form={form}>
      <FormGuard ref={guardRef} hasOtherChanges={Object.keys(imageOptions).length > 0} />
      {scannedSide ? (
        <SideScan
          title={`Photo of the ${scannedSide.name}`}
          draft={draft}
          onDone={({ cardImage }) => setImage(scannedSide, cardImage.uri)}
          onCancel={() => setScannedSide(null)}
        />
      ) : (
        formScreen
      )}
    </FormRoot>
  );
};

export default ContactEditScreen;
