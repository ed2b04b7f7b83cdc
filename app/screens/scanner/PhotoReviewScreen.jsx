import { useEffect, useState } from 'react';
import { useContactCreation } from '../../forms/useContactCreation';
import { useAppStore } from '../../hooks/useAppStore';
import { useGoBack } from '../../hooks/useGoBack';
import CropStep from './crop/CropStep';
import ReadingStep from './review/ReadingStep';
import ReviewStep from './review/ReviewStep';
import { useScanDraft } from './useScanDraft';
import { useScanEvent } from './useScanEvent';

/** Takes the photo `sourceUri` through the crop and the review to a saved contact. Several cards join the batch. */
const PhotoReviewScreen = ({ navigation, route }) => {
  const { sourceUri } = route.params;
  const draft = useScanDraft();
  const event = useScanEvent();
  const createContact = useContactCreation();
  const addCutouts = useAppStore((state) => state.addCutouts);
  const retake = useGoBack();
  const [{ step, photo, scan }, setState] = useState({ step: 'crop' });
  const returnToCrop = () => setState({ step: 'crop', photo });

  useEffect(() => {
    draft.registerTemporaryFile(sourceUri);
  }, [draft, sourceUri]);

  const saveContact = async (values, { back, allowLeaving }) => {
    const contact = await createContact(values, {
      imageUri: scan.cardImage.uri,
      backImageUri: back?.cardImage.uri,
    });
    if (!contact) return;
    allowLeaving();
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'ContactDetail', params: { contactId: contact.id } }],
    });
  };

  const confirmGroup = async (groupPhoto) => {
    const cutouts = await draft.cutOutCards(groupPhoto);
    if (!navigation.isFocused()) return;
    if (cutouts.length === 1) {
      setState({ step: 'reading', photo: await draft.openCutout(cutouts[0]) });
      return;
    }
    await addCutouts(cutouts, { event });
    navigation.replace('Batch');
  };

  if (step === 'crop') {
    return (
      <CropStep
        draft={draft}
        loadPhoto={async () => photo ?? draft.openPhoto(sourceUri)}
        cancelLabel="Retake"
        onCancel={retake}
        onConfirm={(croppedPhoto) => setState({ step: 'reading', photo: croppedPhoto })}
        onConfirmGroup={confirmGroup}
      />
    );
  }

  if (step === 'reading') {
    return (
      <ReadingStep
        draft={draft}
        photo={photo}
        onBack={returnToCrop}
        onRetake={retake}
        onDone={(result) => setState({ step: 'review', photo, scan: result })}
      />
    );
  }

  return (
    <ReviewStep
      title="Review scan"
      draft={draft}
      initialSides={[scan]}
      event={event}
      saveLabel="Save"
      onSave={saveContact}
      onBack={returnToCrop}
      onCrop={returnToCrop}
      secondaryButton={{ label: 'Discard', onPress: () => navigation.popToTop() }}
    />
  );
};

export default PhotoReviewScreen;
