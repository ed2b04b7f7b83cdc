import { useAppStore } from '../../../hooks/useAppStore';
import SideScan from '../SideScan';
import { useScanDraft } from '../useScanDraft';
import { toCaptureUpdate } from './toCaptureUpdate';

/** Replaces the photo of the capture `captureId`, which keeps its event and its back. */
const CaptureRetake = ({ captureId, onClose }) => {
  const updateCapture = useAppStore((state) => state.updateCapture);
  const draft = useScanDraft();

  const savePhoto = async (reading, photo) => {
    const { changes, imageUri, cardImageUri } = toCaptureUpdate(reading, photo);
    await updateCapture(captureId, changes, { photoUri: imageUri, cardImageUri });
    onClose();
  };

  return <SideScan title="Front of the card" draft={draft} onDone={savePhoto} onCancel={onClose} />;
};

export default CaptureRetake;
