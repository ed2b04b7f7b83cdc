import { useEffect, useEffectEvent } from 'react';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { hasContent } from '../../../scanning/readCard';
import StepFooter from '../StepFooter';
import { usePromiseResult } from '../usePromiseResult';
import { useStepBack } from '../useStepBack';
import { getCropLayout } from './boxLayout';
import NoTextFound from './NoTextFound';
import ReadingCard from './ReadingCard';

/** Reads `photo`, and calls `onDone(scan)` when it has text or the user chooses to type. */
const ReadingStep = ({ draft, photo, onDone, onRetake, onBack }) => {
  const { files } = useServices();
  const { showError } = useOverlays();
  const { value: scan, error, retry } = usePromiseResult(() => draft.readCard(photo));
  const isEmpty = Boolean(scan) && !hasContent(scan);
  useStepBack(onBack);

  const handleResult = useEffectEvent(() => {
    if (error) {
      showError(error);
      onBack();
    } else if (scan && !isEmpty) onDone(scan);
  });
  useEffect(() => {
    handleResult();
  }, [scan, error]);

  return (
    <Screen>
      <StackHeader title="Review scan" onLeave={onBack} />
      {isEmpty ? (
        <>
          <NoTextFound
            source={files.getImageSource(scan.cardImage.uri)}
            errorMessage={scan.recognitionError}
            onRetry={retry}
          />
          <StepFooter
            secondaryButton={{ label: 'Enter manually', onPress: () => onDone(scan) }}
            primaryButton={{ label: 'Retake', icon: 'camera-outline', onPress: onRetake }}
          />
        </>
      ) : (
        <ReadingCard source={files.getImageSource(photo.imageUri)} crop={getCropLayout(photo)} />
      )}
    </Screen>
  );
};

export default ReadingStep;
