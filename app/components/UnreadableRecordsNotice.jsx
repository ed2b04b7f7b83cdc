import { useAppStore } from '../hooks/useAppStore';
import { formatCount } from '../utils/text';
import Notice from './Notice';

/** Renders nothing while every stored record is readable. */
const UnreadableRecordsNotice = () => {
  const count = useAppStore((state) => state.unreadableRecordCount);
  if (count === 0) return null;
  return (
    <Notice
      icon="alert-outline"
      text={`${formatCount(count, 'saved item')} couldn’t be read. Nothing was deleted. Restart Deckle, or restore a backup in Settings.`}
    />
  );
};

export default UnreadableRecordsNotice;
