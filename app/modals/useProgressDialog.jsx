import ProgressBar from '../components/ProgressBar';
import Spinner from '../components/Spinner';
import { useOverlays } from '../hooks/useOverlays';
import Dialog from './Dialog';

/** Without `percent`, the progress is indeterminate. */
const ProgressDialog = ({ title, percent, ...dialogProps }) => (
  <Dialog title={title} message="Keep Deckle open until this is done." {...dialogProps}>
    {percent === undefined ? (
      <Spinner aria-label={title} />
    ) : (
      <ProgressBar label={title} fraction={percent / 100} />
    )}
  </Dialog>
);

/**
 * Returns two functions that show a dialog until `task` settles, and return its result.
 * `runWithProgress` passes {onProgress(fraction), signal} to the task and offers Cancel.
 * `runWithSpinner` is for a task that must not be interrupted.
 */
export function useProgressDialog() {
  const { openDialog } = useOverlays();

  async function runWithProgress(title, task, dialogProps) {
    const controller = new AbortController();
    const onClose = () => controller.abort();
    let shownPercent = 0;
    const dialog = openDialog(ProgressDialog, { ...dialogProps, title, percent: 0, onClose });
    // Whole percentages bound the number of renders.
    const onProgress = (fraction) => {
      const percent = Math.round(100 * fraction);
      if (percent !== shownPercent) dialog.update({ percent });
      shownPercent = percent;
    };
    try {
      return await task({ onProgress, signal: controller.signal });
    } finally {
      dialog.close();
    }
  }

  async function runWithSpinner(title, task) {
    const dialog = openDialog(ProgressDialog, { title });
    try {
      return await task();
    } finally {
      dialog.close();
    }
  }

  return { runWithProgress, runWithSpinner };
}
