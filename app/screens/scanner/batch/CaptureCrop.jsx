import { useRef } from 'react';
import IconButton from '../../../components/IconButton';
import { useAppStore } from '../../../hooks/useAppStore';
import CropStep from '../crop/CropStep';
import { useScanDraft } from '../useScanDraft';
import { toCaptureUpdate } from './toCaptureUpdate';

/** Lets the user adjust a capture's outline and reads it again, or splits it into several cards. */
const CaptureCrop = ({ capture, onCancel, onSaved, onDiscard }) => {
  const updateCapture = useAppStore((state) => state.updateCapture);
  const splitCapture = useAppStore((state) => state.splitCapture);
  const draft = useScanDraft();
  const isCancelledRef = useRef(false);

  const saveCrop = async (photo) => {
    const reading = await draft.readCard(photo);
    if (isCancelledRef.current) return;
    const { changes, imageUri, cardImageUri } = toCaptureUpdate(reading, photo);
    await updateCapture(capture.id, changes, { photoUri: imageUri, cardImageUri });
    onSaved?.();
  };

  const saveGroup = async (photo) => {
    const cutouts = await draft.cutOutCards(photo);
    if (isCancelledRef.current) return;
    await splitCapture(capture.id, cutouts);
    onSaved?.();
  };

  const cancelCrop = () => {
    isCancelledRef.current = true;
    onCancel();
  };

  return (
    <CropStep
      draft={draft}
      loadPhoto={() => draft.openCapture(capture)}
      cancelLabel="Cancel"
      onCancel={cancelCrop}
      onConfirm={saveCrop}
      onConfirmGroup={saveGroup}
      headerActions={
        onDiscard && (
          <IconButton
            icon="trash-can-outline"
            label="Discard photo"
            onPress={onDiscard}
            className="-mr-2.5"
          />
        )
      }
    />
  );
};

export default CaptureCrop;
