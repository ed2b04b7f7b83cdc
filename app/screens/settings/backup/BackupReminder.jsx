import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCount } from '../../../utils/text';
import { useBackup } from './useBackup';

/** `changeCount` is a positive result of `countOverdueChanges`. */
const BackupReminder = ({ changeCount }) => {
  const updateSettings = useAppStore((state) => state.updateSettings);
  const startBackup = useBackup();
  const dismissReminder = () =>
    updateSettings({ backupReminderDismissedAt: new Date().toISOString() });

  return (
    <View className="flex-row items-center rounded-button bg-surface pl-3.5">
      <AppText variant="subtitle" color="secondary" className="flex-1 py-2">
        {`${formatCount(changeCount, 'change')} not backed up`}
      </AppText>
      <Button variant="text" size="compact" label="Back up" onPress={startBackup} />
      <IconButton icon="close" label="Remind me in two weeks" onPress={dismissReminder} />
    </View>
  );
};

export default BackupReminder;
