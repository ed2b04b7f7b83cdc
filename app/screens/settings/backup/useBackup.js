import { BACKUP_MIME_TYPE } from '../../../backup/format';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { convertToDataError } from '../../../records/DataError';
import { formatCount } from '../../../utils/text';
import { describeOmissions } from './messages';
import { useProgressDialog } from '../../../modals/useProgressDialog';

/** Returns a function that takes the user from creating a backup file to the share sheet. */
export function useBackup() {
  const { sharing } = useServices();
  const createBackup = useAppStore((state) => state.createBackup);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { confirm, showSuccess } = useOverlays();
  const { runWithProgress } = useProgressDialog();

  async function createAndShareBackup() {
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
    await sharing.shareFile(backup.uri, { mimeType: BACKUP_MIME_TYPE, title: 'Save your backup' });
    // The backup was shared, so a date that cannot be recorded is no failure of it.
    await Promise.allSettled([updateSettings({ lastBackupAt: backup.exportedAt })]);
    // The share sheet does not report whether the file was saved.
    showSuccess(`Backup ready: ${formatCount(backup.counts.contacts, 'contact')}`);
  }

  return async function startBackup() {
    try {
      await createAndShareBackup();
    } catch (error) {
      if (error.code === 'cancelled') return;
      const shouldRetry = await confirm({
        icon: 'file-alert-outline',
        tone: 'danger',
        title: 'Couldn’t back up',
        message: convertToDataError(error, 'shareFailed', 'The share sheet didn’t open.').message,
        cancelLabel: 'Close',
        confirmLabel: 'Try again',
      });
      if (shouldRetry) await startBackup();
    }
  };
}
