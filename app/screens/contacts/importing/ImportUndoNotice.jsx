import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { formatCount, joinNonEmpty } from '../../../utils/text';
import { describeImport, useImportUpdates } from './lastImport';

function describeUndo({ createdCount, updatedCount }, canRevertUpdates) {
  const updateText = `The updates to ${formatCount(updatedCount, 'saved contact')}`;
  return joinNonEmpty(
    [
      createdCount > 0 && `${formatCount(createdCount, 'imported contact')} will be deleted.`,
      updatedCount > 0 && `${updateText} ${canRevertUpdates ? 'will be taken back' : 'stay'}.`,
      'Any contact that you have edited since stays as it is.',
    ],
    ' ',
  );
}

/** Offers to undo `contactImport`, the setting of that name, until it is dismissed. */
const ImportUndoNotice = ({ contactImport }) => {
  const { confirm, showSuccess } = useOverlays();
  const { runWithSpinner } = useProgressDialog();
  const undoContactImport = useAppStore((state) => state.undoContactImport);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const updates = useImportUpdates(contactImport);
  const text = describeImport(contactImport);
  useAnnouncement(text);

  async function undoImport() {
    const isConfirmed = await confirm({
      icon: 'undo',
      title: 'Undo this import?',
      message: describeUndo(contactImport, updates.length > 0),
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const keptCount = await runWithSpinner('Undoing the import…', () => undoContactImport(updates));
    const keptText = keptCount > 0 && `Kept ${formatCount(keptCount, 'edited contact')}`;
    showSuccess(joinNonEmpty(['Import undone', keptText], '. '));
  }

  return (
    <View className="flex-row items-center rounded-button bg-surface pl-3.5">
      <Icon name="check-circle" size={20} color="success" />
      <AppText variant="subtitle" weight="medium" className="flex-1 py-2 pl-2.5">
        {text}
      </AppText>
      {contactImport.createdCount + updates.length > 0 && (
        <Button variant="text" size="compact" label="Undo" onPress={undoImport} />
      )}
      <IconButton
        icon="close"
        label="Keep the import"
        onPress={() => updateSettings({ contactImport: null })}
      />
    </View>
  );
};

export default ImportUndoNotice;
