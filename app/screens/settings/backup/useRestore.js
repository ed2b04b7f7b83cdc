import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { convertToDataError } from '../../../records/DataError';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import { describeMergeResult } from './messages';
import RestoreDialog from './RestoreDialog';
import { useProgressDialog } from '../../../modals/useProgressDialog';

const PICKER_FAILED_MESSAGE =
  'The file couldn’t be opened. If it’s in cloud storage, download it first. Your phone also needs free space for a copy of it.';

function describeFailure(error) {
  const { code, title, message } = convertToDataError(error, 'pickFailed', PICKER_FAILED_MESSAGE);
  if (!title) return { title: 'Couldn’t restore', message };
  const advice = code === 'notBackup' ? 'Choose a backup file made by Deckle.' : '';
  return { title, message: joinNonEmpty([message, 'Nothing was changed.', advice], ' ') };
}

/** Returns a function that takes the user from picking a backup file to restoring it. */
export function useRestore() {
  const { documentPicker, files } = useServices();
  const stageBackup = useAppStore((state) => state.stageBackup);
  const mergeStagedBackup = useAppStore((state) => state.mergeStagedBackup);
  const replaceWithStagedBackup = useAppStore((state) => state.replaceWithStagedBackup);
  const discardStagedBackup = useAppStore((state) => state.discardStagedBackup);
  const { showDialog, confirm, showSuccess } = useOverlays();
  const { runWithProgress, runWithSpinner } = useProgressDialog();

  async function stagePickedFile(uri) {
    try {
      return await runWithProgress('Checking backup', (options) => stageBackup(uri, options));
    } finally {
      // A copy that cannot be removed now goes with the other temporary files at the next start.
      await Promise.allSettled([files.remove(uri)]);
    }
  }

  async function pickAndRestoreFile() {
    const uri = await documentPicker.pickFile();
    if (!uri) return;
    const backup = await stagePickedFile(uri);
    const mode = await showDialog(RestoreDialog, { backup });
    if (mode === 'merge') {
      showSuccess(describeMergeResult(await runWithSpinner('Restoring', mergeStagedBackup)));
    } else if (mode === 'replace') {
      await runWithSpinner('Restoring', replaceWithStagedBackup);
      showSuccess(`Restored: ${formatCount(backup.counts.contacts, 'contact')}`);
    } else {
      await discardStagedBackup();
    }
  }

  return async function startRestore() {
    try {
      await pickAndRestoreFile();
    } catch (error) {
      if (error.code === 'cancelled') return;
      const shouldRetry = await confirm({
        ...describeFailure(error),
        icon: 'file-alert-outline',
        tone: 'danger',
        cancelLabel: 'Close',
        confirmLabel: 'Choose file',
      });
      if (shouldRetry) await startRestore();
    }
  };
}
