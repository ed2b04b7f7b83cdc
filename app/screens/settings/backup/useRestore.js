import { checkBackupSize } from '../../../backup/readBackup';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { convertToDataError } from '../../../records/DataError';
import { formatCount } from '../../../utils/text';
import { describeMergeResult } from './messages';
import RestoreDialog from './RestoreDialog';

const PICKER_FAILED_MESSAGE =
  'If the file is in cloud storage, download it first, and make sure your phone has space for a copy. It couldn’t be opened.';

function describeFailure(error) {
  const { title, message } = convertToDataError(error, 'pickFailed', PICKER_FAILED_MESSAGE);
  return title
    ? { title, message: `Nothing was changed. ${message}` }
    : { title: 'Couldn’t restore', message };
}

/** Returns a function that takes the user from picking a backup file to restoring it. */
export function useRestore() {
  const { documentPicker, files } = useServices();
  const stageBackup = useAppStore((state) => state.stageBackup);
  const mergeStagedBackup = useAppStore((state) => state.mergeStagedBackup);
  const replaceWithStagedBackup = useAppStore((state) => state.replaceWithStagedBackup);
  const discardStagedBackup = useAppStore((state) => state.discardStagedBackup);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { showDialog, confirm, showSuccess } = useOverlays();
  const { runWithProgress, runWithSpinner } = useProgressDialog();

  async function stagePickedFile(uri) {
    try {
      return await runWithProgress('Checking backup', (options) => stageBackup(uri, options));
    } finally {
      // A copy that cannot be removed now is removed at the next start.
      await Promise.allSettled([files.remove(uri)]);
    }
  }

  async function pickAndRestoreFile() {
    const file = await documentPicker.pickFile({ checkSize: checkBackupSize });
    if (!file) return;
    const backup = await stagePickedFile(file.uri);
    const mode = await showDialog(RestoreDialog, { backup });
    if (!mode) return discardStagedBackup();
    if (mode === 'merge') {
      showSuccess(describeMergeResult(await runWithSpinner('Restoring', mergeStagedBackup)));
    } else {
      await runWithSpinner('Restoring', replaceWithStagedBackup);
      showSuccess(`Restored: ${formatCount(backup.counts.contacts, 'contact')}`);
    }
    // The file now holds every record, so the backup reminder counts from its date.
    if (mode === 'replace' || backup.isPhoneEmpty) {
      await Promise.allSettled([updateSettings({ restoredBackupAt: backup.exportedAt })]);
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
