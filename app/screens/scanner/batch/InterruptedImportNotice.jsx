import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useAppStore } from '../../../hooks/useAppStore';

/** Says how many photos an import had added when the app closed, until it is dismissed. */
const InterruptedImportNotice = ({ className }) => {
  const captureImport = useAppStore((state) => state.settings.captureImport);
  const updateSettings = useAppStore((state) => state.updateSettings);
  if (!captureImport?.isInterrupted) return null;

  const { addedCount, totalCount } = captureImport;
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-button bg-warning-soft py-1 pl-3',
        className,
      )}
    >
      <Icon name="alert-circle-outline" size={20} color="warningText" />
      <AppText variant="subtitle" weight="medium" color="warningText" className="flex-1 py-2">
        {`Deckle closed after adding ${addedCount} of ${totalCount} photos. Pick the last ${totalCount - addedCount} again.`}
      </AppText>
      <IconButton
        icon="close"
        size={18}
        color="warningText"
        label="Dismiss import notice"
        onPress={() => updateSettings({ captureImport: null })}
      />
    </View>
  );
};

export default InterruptedImportNotice;
