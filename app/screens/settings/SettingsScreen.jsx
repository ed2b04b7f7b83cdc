import { View } from 'react-native';
import Screen from '../../components/Screen';
import ScrollArea from '../../components/ScrollArea';
import TabHeader from '../../components/TabHeader';
import TagChipList from '../../components/TagChipList';
import UnreadableRecordsNotice from '../../components/UnreadableRecordsNotice';
import { useAppStore } from '../../hooks/useAppStore';
import { formatShortDate } from '../../utils/dates';
import { useContactImport } from '../contacts/importing/useContactImport';
import AppearanceSection from './AppearanceSection';
import AppIdentity from './AppIdentity';
import UndoRestoreRow from './backup/UndoRestoreRow';
import { useBackup } from './backup/useBackup';
import { useRestore } from './backup/useRestore';
import ExportContactsRow from './ExportContactsRow';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';
import UnreadableRecordsRow from './UnreadableRecordsRow';

const MAX_TAG_CHIP_COUNT = 8;

const SettingsScreen = ({ navigation }) => {
  const tags = useAppStore((state) => state.tags);
  const hasContacts = useAppStore((state) => state.contacts.length > 0);
  const lastBackupAt = useAppStore((state) => state.settings.lastBackupAt);
  const undoCopy = useAppStore((state) => state.undoCopy);
  const hasUnreadableRecords = useAppStore((state) => state.unreadableRecordCount > 0);
  const startImport = useContactImport();
  const startBackup = useBackup();
  const startRestore = useRestore();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollArea hasInputs={false} isAboveBar>
        <UnreadableRecordsNotice />
        <SettingsSection title="Contacts">
          <SettingsRow
            icon="tag-outline"
            title="Manage tags"
            subtitle="Add, rename or delete"
            onPress={() => navigation.navigate('Tags')}
          >
            {tags.length > 0 && (
              <View className="flex-row flex-wrap items-center gap-1.5 pb-0.5">
                <TagChipList tags={tags} maxCount={MAX_TAG_CHIP_COUNT} />
              </View>
            )}
          </SettingsRow>
          <SettingsRow
            icon="email-fast-outline"
            title="Follow-up email"
            subtitle="The draft that Email starts with"
            onPress={() => navigation.navigate('EmailTemplate')}
          />
          <SettingsRow
            icon="tray-arrow-down"
            title="Import contacts"
            subtitle="From a .vcf or .csv file"
            onPress={startImport}
          />
          {hasContacts && <ExportContactsRow />}
        </SettingsSection>
        <SettingsSection title="Your data">
          <SettingsRow
            icon="tray-arrow-up"
            title="Back up"
            subtitle={
              lastBackupAt ? `Last backup ${formatShortDate(lastBackupAt)}` : 'Not backed up yet'
            }
            onPress={startBackup}
          />
          <SettingsRow
            icon="backup-restore"
            title="Restore"
            subtitle="From a backup file"
            onPress={startRestore}
          />
          {undoCopy && <UndoRestoreRow undoCopy={undoCopy} />}
          {hasUnreadableRecords && <UnreadableRecordsRow />}
        </SettingsSection>
        <AppearanceSection />
        <SettingsSection title="Privacy">
          <SettingsRow
            icon="shield-check-outline"
            tone="success"
            title="Everything stays on this phone"
            subtitle="No account, no ads, no trackers. Cards are read on your phone, and nothing leaves it unless you share it."
          />
        </SettingsSection>
        <AppIdentity onShowLicenses={() => navigation.navigate('Licenses')} />
      </ScrollArea>
    </Screen>
  );
};

export default SettingsScreen;
