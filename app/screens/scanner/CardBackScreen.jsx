import { useState } from 'react';
import { toContactFormValues } from '../../contacts/formSchemas';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { createSavedSide } from '../../scanning/cardSides';
import { hasContent } from '../../scanning/readCard';
import { useContact } from '../contacts/useContact';
import ReviewStep from './review/ReviewStep';
import SideScan from './SideScan';
import { useScanDraft } from './useScanDraft';

/** Adds a back to the card of the contact `contactId`. Any text on it is reviewed first. */
const CardBackScreen = ({ route }) => {
  const contact = useContact(route.params.contactId);
  const updateContact = useAppStore((state) => state.updateContact);
  const { files } = useServices();
  const { showSuccess } = useOverlays();
  const draft = useScanDraft();
  const goBack = useGoBack();
  const [reading, setReading] = useState(null);

  const saveContact = async (values, { back, allowLeaving }) => {
    await updateContact(contact.id, values, { backImageUri: back?.cardImage.uri });
    if (back) showSuccess('Back added');
    allowLeaving?.();
    goBack();
  };

  if (!reading) {
    return (
      <SideScan
        title="Back of the card"
        draft={draft}
        onDone={(back) => (hasContent(back) ? setReading(back) : saveContact({}, { back }))}
        onCancel={goBack}
      />
    );
  }

  return (
    <ReviewStep
      title="Review back"
      draft={draft}
      initialSides={[createSavedSide(contact, files.getDocumentUri(contact.cardImageUri)), reading]}
      savedValues={toContactFormValues(contact)}
      saveLabel="Save"
      secondaryButton={{ label: 'Cancel', onPress: goBack }}
      onSave={saveContact}
      onBack={goBack}
    />
  );
};

export default CardBackScreen;
