import { useContext, useState } from 'react';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { StoreContext } from '../../../hooks/useAppStore';
import { useContactCreation } from '../../../forms/useContactCreation';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { retryCaptures } from '../../../scanning/batch/captureQueue';
import NoTextFound from '../review/NoTextFound';
import ReadingCard from '../review/ReadingCard';
import ReviewStep from '../review/ReviewStep';
import StepFooter from '../StepFooter';
import UnreadablePhoto from '../UnreadablePhoto';
import CaptureCrop from './CaptureCrop';
import { useCaptureDiscard } from './useCaptureDiscard';

const CaptureReview = ({ capture, title, onSkip }) => {
  const { files } = useServices();
  const store = useContext(StoreContext);
  const createContact = useContactCreation();
  const discardCaptures = useCaptureDiscard();
  const goBack = useGoBack();
  const [isCropping, setIsCropping] = useState(false);
  const [isEnteredManually, setIsEnteredManually] = useState(false);
  const { status, scan, event, failure } = capture;
  const imageUri = files.getDocumentUri(capture.cardImageUri ?? capture.photoUri);

  const skipButton = { label: 'Skip', onPress: onSkip };
  const discardButton = {
    label: 'Discard',
    icon: 'trash-can-outline',
    onPress: () => discardCaptures([capture]),
  };
  const cropButton = { label: 'Adjust crop', icon: 'crop', onPress: () => setIsCropping(true) };

  if (isCropping) return <CaptureCrop capture={capture} onClose={() => setIsCropping(false)} />;

  if (status === 'recognized' || isEnteredManually) {
    return (
      <ReviewStep
        title={title}
        scan={{ ...scan, cardImage: { uri: imageUri, ...scan.cardSize } }}
        event={event}
        saveLabel="Save and next"
        onSave={(values) => createContact(values, { captureId: capture.id })}
        onBack={goBack}
        secondaryButton={skipButton}
        textButtons={[cropButton, { ...discardButton, hasOwnConfirmation: true }]}
      />
    );
  }

  // Until its card is located, the photo is the original, which may be too large to decode.
  const source = capture.corners && files.getImageSource(imageUri);
  const retry = () => retryCaptures(store, [capture]);
  return (
    <Screen>
      <StackHeader title={title} />
      {status === 'queued' && <ReadingCard source={source} />}
      {status === 'failed' && scan && (
        <NoTextFound source={source} errorMessage={failure?.message} onRetry={retry} />
      )}
      {status === 'failed' && !scan && (
        <UnreadablePhoto
          message={
            failure?.reason === 'interrupted'
              ? 'Deckle closed twice while reading it. It may be too large for this phone.'
              : 'It may be damaged, or the phone may be short of space.'
          }
          button={{
            label: 'Try again',
            icon: 'refresh',
            onPress: retry,
          }}
        />
      )}
      <StepFooter
        secondaryButton={skipButton}
        {...(scan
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
