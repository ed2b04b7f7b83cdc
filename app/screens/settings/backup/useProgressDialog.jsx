import { useId } from 'react';
import { ActivityIndicator } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import { useOverlays } from '../../../hooks/useOverlays';
import DialogCard from '../../../modals/DialogCard';
import { colors } from '../../../theme/tokens';

const MESSAGE = 'Keep Deckle open until this is done.';

/**
 * Returns two functions that show a dialog until `task` settles, and return its result.
 * `runWithProgress` passes {onProgress, signal} to the task and offers Cancel.
 * `runWithSpinner` is for a task that must not be interrupted.
 */
export function useProgressDialog() {
  const id = useId();
  const { setDialog } = useOverlays();
  const showDialog = (cardProps) => setDialog(id, <DialogCard message={MESSAGE} {...cardProps} />);
  const closeDialog = () => setDialog(id, null);

  function runWithProgress(title, task) {
    const controller = new AbortController();
    const onProgress = (fraction) =>
      showDialog({
        title,
        onClose: () => controller.abort(),
        children: <ProgressBar label={title} fraction={fraction} />,
      });
    onProgress(0);
    return task({ onProgress, signal: controller.signal }).finally(closeDialog);
  }

  function runWithSpinner(title, task) {
    const children = <ActivityIndicator size="large" color={colors.primary} aria-label={title} />;
    showDialog({ title, children });
    return task().finally(closeDialog);
  }

  return { runWithProgress, runWithSpinner };
}
