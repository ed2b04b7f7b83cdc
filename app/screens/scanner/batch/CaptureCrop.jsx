import { useRef } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { createCaptureUpdate } from '../../../store/captureQueue';
import CropStep from '../crop/CropStep';
import { useScanDraft } from '../useScanDraft';

/** Lets the user move a capture's corners, then reads it again. */
const CaptureCrop = ({ capture, onClose }) => {
  const { files } = useServices();
  const updateCapture = useAppStore((state) => state.updateCapture);
  const draft = useScanDraft();
  const isCancelledRef = useRef(false);

  const loadPhoto = async () => {
    const photo = await draft.preparePhoto(files.getDocumentUri(capture.photoUri));
    return { ...photo, corners: capture.corners, hasDetectedEdges: true, isCropAutomatic: false };
  };

  const saveCrop = async (photo) => {
    const scan = await draft.readCard(photo);
    if (isCancelledRef.current) return;
    await updateCapture(capture.id, ...createCaptureUpdate(photo, scan));
    onClose();
  };

  const cancelCrop = () => {
    isCancelledRef.current = true;
    onClose();
  };

  return (
    <CropStep
      draft={draft}
      loadPhoto={loadPhoto}
      cancelLabel="Cancel"
      onCancel={cancelCrop}
      onConfirm={saveCrop}
    />
  );
};

export default CaptureCrop;
