import { useContext } from 'react';
import { View } from 'react-native';
import { listChangedRecords } from '../../../backup/backupReminder';
import Button from '../../../components/Button';
import { StoreContext, useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { getRecordName } from '../../../records/recordLabel';
import { formatShortDate } from '../../../utils/dates';
import SettingsRow from '../SettingsRow';
import { summarizeNames } from './messages';

const UndoRestoreRow = ({ undoCopy }) => {
  const store = useContext(StoreContext);
  const undoRestore = useAppStore((state) => state.undoRestore);
  const discardUndoCopy = useAppStore((state) => state.discardUndoCopy);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { confirm, showSuccess } = useOverlays();
  const { runWithSpinner } = useProgressDialog();
  const restoreDate = formatShortDate(undoCopy.createdAt);

  const confirmUndo = async () => {
    const names = listChangedRecords(store.getState(), undoCopy.createdAt).map(getRecordName);
    const warning =
      names.length > 0 ? ` Your later changes to ${summarizeNames(names)} are lost.` : '';
    const isConfirmed = await confirm({
      icon: 'undo-variant',
      title: 'Undo this restore?',
      message: `Everything goes back to how it was before the restore on ${restoreDate}.${warning}`,
      confirmLabel: 'Undo restore',
      isDestructive: names.length > 0,
    });
    if (!isConfirmed) return;
    await runWithSpinner('Undoing restore', undoRestore);
    await Promise.allSettled([updateSettings({ restoredBackupAt: null })]);
    showSuccess('Restore undone');
  };

  const confirmDiscard = async () => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: 'Discard the earlier data?',
      message: 'The copy from before the restore is erased. Everything you see in Deckle stays.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await runWithSpinner('Discarding', discardUndoCopy);
  };

  return (
    <SettingsRow
      icon="undo-variant"
      title={`Restored on ${restoreDate}`}
      subtitle={`Your earlier data is kept until ${formatShortDate(undoCopy.expiresAt)}`}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Button variant="tonal" size="small" label="Undo restore" onPress={confirmUndo} />
        <Button variant="quiet" size="compact" label="Discard copy" onPress={confirmDiscard} />
      </View>
    </SettingsRow>
  );
};

export default UndoRestoreRow;
