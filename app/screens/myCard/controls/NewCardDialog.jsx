import { View } from 'react-native';

import Button from '../../../components/Button';
import Dialog from '../../../modals/Dialog';
import { quoteText } from '../../../records/recordLabel';

/** Answers 'copy' for a copy of the card `label`, 'blank', or null. */
const NewCardDialog = ({ label, onAnswer }) => (
  <Dialog
    title="Add a card"
    onClose={() => onAnswer(null)}
    actions={
      <View className="gap-2.5">
        <Button
          label={`Copy ${quoteText(label)}`}
          icon="content-copy"
          onPress={() => onAnswer('copy')}
        />
        <Button label="Start blank" variant="secondary" onPress={() => onAnswer('blank')} />
        <Button label="Cancel" variant="quiet" size="compact" onPress={() => onAnswer(null)} />
      </View>
    }
  />
);

export default NewCardDialog;
