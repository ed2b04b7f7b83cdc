import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { countOverdueChanges } from '../../../backup/backupReminder';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import UnreadableRecordsNotice from '../../../components/UnreadableRecordsNotice';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { countCards, listBatchCards } from '../../../scanning/batch/batchCards';
import { formatCount } from '../../../utils/text';
import InterruptedImportNotice from '../../scanner/batch/InterruptedImportNotice';
import BackupReminder from '../../settings/backup/BackupReminder';
import ImportUndoNotice from '../importing/ImportUndoNotice';

/** The notices above the list: unreadable records, imports, unreviewed scans and backups. */
const ListNotices = () => {
  const navigation = useNavigation();
  const cardCount = useAppStore((state) => countCards(listBatchCards(state.captures)));
  const hasImportNotice = useAppStore((state) =>
    Boolean(state.settings.captureImport?.isInterrupted),
  );
  const hasUnreadableRecords = useAppStore((state) => state.unreadableRecordCount > 0);
  const overdueChangeCount = useFocusedStore(countOverdueChanges);
  const contactImport = useAppStore((state) => state.settings.contactImport);
  const notices = [
    cardCount,
    hasImportNotice,
    hasUnreadableRecords,
    overdueChangeCount,
    contactImport,
  ];
  if (!notices.some(Boolean)) return null;

  const text = `${formatCount(cardCount, 'card')} waiting for review`;
  return (
    <View className="gap-2 px-4 pb-1 pt-3">
      <UnreadableRecordsNotice />
      <InterruptedImportNotice />
      {contactImport && <ImportUndoNotice contactImport={contactImport} />}
      {cardCount > 0 && (
        <Touchable
          label={text}
          onPress={() => navigation.navigate('Batch')}
          className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-accent-soft px-3.5 py-2"
        >
          <Icon name="cards-outline" color="accentStrong" />
          <AppText variant="subtitle" weight="semibold" color="accentStrong" className="flex-1">
            {text}
          </AppText>
          <Icon name="chevron-right" color="accentStrong" />
        </Touchable>
      )}
      {overdueChangeCount > 0 && !contactImport && (
        <BackupReminder changeCount={overdueChangeCount} />
      )}
    </View>
  );
};

// Memoized so that a search keystroke does not count the changes of all records.
export default memo(ListNotices);
