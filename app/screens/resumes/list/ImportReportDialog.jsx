import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Dialog from '../../../modals/Dialog';

const ImportReportDialog = ({ notices, onAnswer }) => (
  <Dialog
    icon="file-check-outline"
    title="Resume imported"
    message="Deckle doesn’t show these parts, or changed them. Your file still has them."
    cancelLabel={null}
    onClose={onAnswer}
    confirmButton={{ label: 'Open resume', onPress: onAnswer }}
  >
    <View className="gap-1.5 rounded-button bg-background p-3">
      {notices.map((notice, index) => (
        <View key={index} className="flex-row gap-2">
          <AppText aria-hidden variant="subtitle" color="secondary">
            •
          </AppText>
          <AppText variant="subtitle" className="flex-1">
            {notice}
          </AppText>
        </View>
      ))}
    </View>
  </Dialog>
);

export default ImportReportDialog;
