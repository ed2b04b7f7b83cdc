import { useRef } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { toCaptureChanges } from '../../../scanning/batch/captureQueue';
import CropStep from '../crop/CropStep';
import { useScanDraft } from '../useScanDraft';

/** Lets the user move a capture's corners, then reads it again. */
const CaptureCrop = ({ capture, onClose }) => {
  const updateCapture = useAppStore((state) => state.updateCapture);
  const draft = useScanDraft();
  const isCancelledRef = useRef(false);

  const saveCrop = async (photo) => {
    const reading = await draft.readCard(photo);
    if (isCancelledRef.current) return;
    await updateCapture(
      capture.id,
      { ...toCaptureChanges(reading), corners: photo.corners },
      { photoUri: photo.imageUri, cardImageUri: reading.cardImage.uri },
    );
    onClose();
  };

  const cancelCrop = () => {
    isCancelledRef.current = true;
    onClose();
  };

  return (
    <CropStep
      draft={draft}
      loadPhoto={() => draft.openCapture(capture)}
      cancelLabel="Cancel"
      onCancel={cancelCrop}
      onConfirm={saveCrop}
    />
  );
};

export default CaptureCrop;
