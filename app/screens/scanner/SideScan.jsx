import { useRef, useState } from 'react';
import { useOverlays } from '../../hooks/useOverlays';
import CameraStep from './camera/CameraStep';
import CropStep from './crop/CropStep';
import { useStepBack } from './useStepBack';

const SideCamera = ({ title, onPhotos, onCancel }) => {
  useStepBack(onCancel);
  return <CameraStep title={title} hint={title} onClose={onCancel} onPhotos={onPhotos} />;
};

/**
 * Photographs, crops and reads one side of a card in place of its screen's content, which keeps
 * that screen's form. Calls `onDone(reading, photo)` with files that belong to `draft`.
 */
const SideScan = ({ title, draft, onDone, onCancel }) => {
  const { showError } = useOverlays();
  const [sourceUri, setSourceUri] = useState(null);
  const retakeCountRef = useRef(0);

  const acceptPhotos = ([uri]) => {
    draft.registerTemporaryFile(uri);
    setSourceUri(uri);
  };

  const retakePhoto = () => {
    retakeCountRef.current += 1;
    setSourceUri(null);
  };

  const readSide = async (photo) => {
    const retakeCount = retakeCountRef.current;
    const reading = await draft.readCard(photo);
    if (retakeCountRef.current !== retakeCount) return;
    await onDone(reading, photo);
    if (reading.recognitionError) {
      showError(`The photo is kept, but its text couldn’t be read. ${reading.recognitionError}`);
    }
  };

  if (!sourceUri) return <SideCamera title={title} onPhotos={acceptPhotos} onCancel={onCancel} />;
  return (
    <CropStep
      draft={draft}
      loadPhoto={() => draft.openPhoto(sourceUri)}
      cancelLabel="Retake"
      onCancel={retakePhoto}
      onConfirm={readSide}
    />
  );
};

export default SideScan;
