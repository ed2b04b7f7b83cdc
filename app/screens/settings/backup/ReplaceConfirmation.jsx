import { useHasElapsed } from '../../../hooks/useHasElapsed';
import Dialog from '../../../modals/Dialog';

// The confirm button can appear under the finger that pressed Replace, in time for a second tap.
const DOUBLE_TAP_INTERVAL_MS = 500;

const ReplaceConfirmation = ({ canUndo, onConfirm, onCancel }) => {
  const isDisabled = !useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title="Replace all data?"
      message={`The contacts, tags, resumes, applications and card on this phone are erased, and the backup takes their place. ${canUndo ? 'You can undo this for 7 days.' : 'You may not be able to undo this.'}`}
      confirmButton={{
        label: 'Replace all',
        variant: 'destructive',
        isDisabled,
        onPress: onConfirm,
      }}
      onClose={onCancel}
    />
  );
};

export default ReplaceConfirmation;
