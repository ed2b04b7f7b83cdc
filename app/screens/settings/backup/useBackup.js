import { BACKUP_MIME_TYPE } from '../../../backup/format';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useFileExport } from '../../../modals/useFileExport';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { convertToDataError } from '../../../records/DataError';
import { formatCount } from '../../../utils/text';
import { describeOmissions } from './messages';

const SHARE_FAILED_MESSAGE = 'Try again and choose Save to file. The share sheet didn’t open.';

/** Returns a function that takes the user from creating a backup file to saving it. */
export function useBackup() {
  const { exportFile } = useFileExport();
  const createBackup = useAppStore((state) => state.createBackup);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { confirm, showSuccess } = useOverlays();
  const { runWithProgress } = useProgressDialog();

  /** Resolves to true only if the system or the user confirms that the file is saved. */
  async function exportBackupFile(uri) {
    const { status } = await exportFile(uri, {
      mimeType: BACKUP_MIME_TYPE,
      title: 'Save your backup',
    });
    if (status !== 'unknown') return status === 'saved';
    return confirm({
      icon: 'help-circle-outline',
      title: 'Did you save the backup?',
      message: 'Deckle can’t see whether the file was saved or sent.',
      cancelLabel: 'No',
      confirmLabel: 'Yes',
    });
  }

  async function createAndExportBackup() {
    const backup = await runWithProgress('Creating backup', createBackup);
    const omissions = describeOmissions(backup);
    if (omissions) {
      const isConfirmed = await confirm({
        icon: 'file-alert-outline',
        title: 'This backup is incomplete',
        message: omissions,
        confirmLabel: 'Continue',
      });
      if (!isConfirmed) return;
    }
    if (!(await exportBackupFile(backup.uri))) return;
    // The file is saved, so a date that cannot be stored is no failure of the backup.
    await Promise.allSettled([updateSettings({ lastBackupAt: backup.exportedAt })]);
    showSuccess(`Backup saved: ${formatCount(backup.counts.contacts, 'contact')}`);
  }

  return async function startBackup() {
    try {
      await createAndExportBackup();
    } catch (error) {
      if (error.code === 'cancelled') return;
      const shouldRetry = await confirm({
        icon: 'file-alert-outline',
        tone: 'danger',
        title: 'Couldn’t back up',
        message: convertToDataError(error, 'shareFailed', SHARE_FAILED_MESSAGE).message,
        cancelLabel: 'Close',
        confirmLabel: 'Try again',
      });
      if (shouldRetry) await startBackup();
    }
  };
}
