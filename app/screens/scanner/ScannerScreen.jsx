import { useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useCaptureImport } from './batch/useCaptureImport';
import BatchCounter from './camera/BatchCounter';
import BatchSwitch from './camera/BatchSwitch';
import CameraStep from './camera/CameraStep';
import EventPill from './camera/EventPill';
import { useScanEvent } from './useScanEvent';

const ScannerScreen = ({ navigation }) => {
  const { files } = useServices();
  const event = useScanEvent();
  const importCaptures = useCaptureImport(event);
  const goBack = useGoBack();
  const [isBatch, setIsBatch] = useState(false);
  const [isBackNext, setIsBackNext] = useState(false);
  const takesBack = isBatch && isBackNext;

  const acceptPhotos = async (uris) => {
    if (isBatch || uris.length > 1) {
      setIsBatch(true);
      // The import is not awaited, so the shutter is free at once.
      importCaptures(uris, { isBack: takesBack });
      setIsBackNext(false);
    } else if (navigation.isFocused()) navigation.navigate('PhotoReview', { sourceUri: uris[0] });
    else await files.remove(uris[0]);
  };

  const openBatch = () => {
    setIsBackNext(false);
    navigation.navigate('Batch');
  };

  const openOutlines = (captureId) =>
    navigation.navigate('BatchReview', { captureId, captureIds: [captureId] });

  return (
    <CameraStep
      title="Scan a card"
      hint="Fit a card in the frame, or lay out up to 8"
      modeSwitch={<BatchSwitch isOn={isBatch} onChange={setIsBatch} />}
      onClose={goBack}
      allowsMultiple={!takesBack}
      topOverlay={<EventPill event={event} />}
      bottomOverlay={
        isBatch && (
          <BatchCounter
            isBackNext={isBackNext}
            onChangeIsBackNext={setIsBackNext}
            onReview={openBatch}
            onConfirmOutlines={openOutlines}
          />
        )
      }
      onPhotos={acceptPhotos}
    />
  );
};

export default ScannerScreen;
