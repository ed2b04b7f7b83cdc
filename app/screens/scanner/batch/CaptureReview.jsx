import { useContext, useState } from 'react';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { StoreContext } from '../../../hooks/useAppStore';
import { useContactCreation } from '../../../forms/useContactCreation';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import {
  findOutlinedCapture,
  hasCardText,
  isCardQueued,
  listCardCaptures,
} from '../../../scanning/batch/batchCards';
import { retryCaptures } from '../../../scanning/batch/captureQueue';
import NoTextFound from '../review/NoTextFound';
import ReadingCard from '../review/ReadingCard';
import ReviewStep from '../review/ReviewStep';
import StepFooter from '../StepFooter';
import UnreadablePhoto from '../UnreadablePhoto';
import { useScanDraft } from '../useScanDraft';
import CaptureCrop from './CaptureCrop';
import { toCaptureUpdate } from './toCaptureUpdate';
import { useCaptureDiscard } from './useCaptureDiscard';

const CaptureReview = ({ card, title, onSkip }) => {
  const capture = card.front;
  const { files } = useServices();
  const store = useContext(StoreContext);
  const { addCapture, deleteCaptures } = store.getState();
  const draft = useScanDraft();
  const createContact = useContactCreation();
  const discardCaptures = useCaptureDiscard();
  const goBack = useGoBack();
  const [isCropping, setIsCropping] = useState(false);
  const [isEnteredManually, setIsEnteredManually] = useState(false);
  const { scan, event, failure } = capture;
  const isQueued = isCardQueued(card);
  const imageUri = files.getDocumentUri(capture.cardImageUri ?? capture.photoUri);

  const skipButton = { label: 'Skip', onPress: onSkip };
  const discardButton = {
    label: 'Discard',
    icon: 'trash-can-outline',
    onPress: () => discardCaptures([card]),
  };
  const cropButton = { label: 'Adjust crop', icon: 'crop', onPress: () => setIsCropping(true) };

  const outlinedCapture = findOutlinedCapture(card);
  if (outlinedCapture) {
    return (
      <CaptureCrop
        key={outlinedCapture.id}
        capture={outlinedCapture}
        onCancel={goBack}
        onDiscard={() => discardCaptures([{ id: outlinedCapture.id, front: outlinedCapture }])}
      />
    );
  }

  if (isCropping) {
    const closeCrop = () => setIsCropping(false);
    return <CaptureCrop capture={capture} onCancel={closeCrop} onSaved={closeCrop} />;
  }

  const toSide = ({ scan: sideScan, cardImageUri }) => ({
    ...sideScan,
    cardImage: { uri: files.getDocumentUri(cardImageUri), ...sideScan.cardSize },
  });
  const storeBack = (reading, photo) =>
    reading
      ? addCapture({ ...toCaptureUpdate(reading, photo), event, frontId: card.id })
      : deleteCaptures([card.back.id]);

  if (!isQueued && (hasCardText(card) || isEnteredManually)) {
    return (
      <ReviewStep
        title={title}
        draft={draft}
        initialSides={listCardCaptures(card)
          .filter((side) => side.scan)
          .map(toSide)}
        event={event}
        saveLabel="Save and next"
        secondaryButton={skipButton}
        onSave={(values) => createContact(values, { captureId: card.id })}
        onBack={goBack}
        onCrop={cropButton.onPress}
        onDiscard={discardButton.onPress}
        onBackChange={storeBack}
      />
    );
  }

  // Until its card is located, the photo is the original, which may be too large to decode.
  const source = capture.corners && files.getImageSource(imageUri);
  const retryCapture = () => retryCaptures(store, [capture]);
  return (
    <Screen>
      <StackHeader title={title} />
      {isQueued && <ReadingCard source={source} />}
      {!isQueued && scan && (
        <NoTextFound source={source} errorMessage={failure?.message} onRetry={retryCapture} />
      )}
      {!isQueued && !scan && (
        <UnreadablePhoto
          message={
            failure?.reason === 'interrupted'
              ? 'Deckle closed twice while reading it. It may be too large for this phone.'
              : 'It may be damaged, or the phone may be short of space.'
          }
          button={{
            label: 'Try again',
            icon: 'refresh',
            onPress: retryCapture,
          }}
        />
      )}
      <StepFooter
        secondaryButton={skipButton}
        {...(scan && !isQueued
          ? {
              textButtons: [cropButton, discardButton],
              primaryButton: { label: 'Enter manually', onPress: () => setIsEnteredManually(true) },
            }
          : { primaryButton: { ...discardButton, variant: 'tonal' } })}
      />
    </Screen>
  );
};

export default CaptureReview;
