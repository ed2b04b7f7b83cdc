import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';

/** Says how many photos an import had added when the app closed, until it is dismissed. */
const InterruptedImportNotice = ({ className }) => {
  const captureImport = useAppStore((state) => state.settings.captureImport);
  const updateSettings = useAppStore((state) => state.updateSettings);
  if (!captureImport?.isInterrupted) return null;

  const { addedCount, totalCount } = captureImport;
  return (
    <View className={className}>
      <Notice
        icon="alert-circle-outline"
        text={`Deckle closed after adding ${addedCount} of ${totalCount} photos. Pick the last ${totalCount - addedCount} again.`}
        action={
          <IconButton
            icon="close"
            size={18}
            color="warningText"
            label="Dismiss import notice"
            onPress={() => updateSettings({ captureImport: null })}
          />
        }
      />
    </View>
  );
};

export default InterruptedImportNotice;
