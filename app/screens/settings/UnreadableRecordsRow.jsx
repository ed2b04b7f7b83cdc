import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../modals/confirmations';
import { formatCount } from '../../utils/text';
import SettingsRow from './SettingsRow';

const UnreadableRecordsRow = () => {
  const count = useAppStore((state) => state.unreadableRecordCount);
  const deleteUnreadableRecords = useAppStore((state) => state.deleteUnreadableRecords);
  const { confirm } = useOverlays();

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${formatCount(count, 'unreadable item')}?`,
      message: 'Everything that you can see in Deckle stays. This can’t be undone.',
    });
    if (isConfirmed) await deleteUnreadableRecords();
  };

  return (
    <SettingsRow
      icon="trash-can-outline"
      tone="danger"
      title="Delete unreadable items"
      subtitle="Clears the warning above"
      onPress={confirmDeletion}
    />
  );
};

export default UnreadableRecordsRow;
