import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Photo from '../components/Photo';
import ChangeRow from './ChangeRow';
import Dialog from './Dialog';

/**
 * Lets the user accept or refuse each of `changes`, which are ContactChange objects. `images` holds
 * a { source, caption } for each card. Answers { action: 'update', acceptedChanges },
 * { action: 'keepBoth' } or null.
 */
const DuplicateDialog = ({
  title,
  message,
  images,
  changes,
  updateLabel = 'Update existing',
  onAnswer,
}) => {
  const [acceptedFlags, setAcceptedFlags] = useState(() =>
    changes.map((change) => change.isRecommended),
  );
  const acceptedChanges = changes.filter((change, index) => acceptedFlags[index]);
  const toggleChange = (toggledIndex) =>
    setAcceptedFlags((flags) =>
      flags.map((flag, index) => (index === toggledIndex ? !flag : flag)),
    );

  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onAnswer(null)}
      actions={
        <View className="gap-2.5">
          <Button
            label={updateLabel}
            onPress={() => onAnswer({ action: 'update', acceptedChanges })}
          />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={() => onAnswer(null)} />
            <Button
              label="Keep both"
              variant="secondary"
              onPress={() => onAnswer({ action: 'keepBoth' })}
            />
          </ButtonRow>
        </View>
      }
    >
      {images.length > 0 && (
        <View className="flex-row justify-center gap-2.5">
          {images.map(({ source, caption }) => (
            <View key={caption} className="max-w-[50%] flex-1 gap-1">
              <View className="overflow-hidden rounded-lg border border-divider bg-surface-muted">
                <Photo
                  source={source}
                  label={`Card: ${caption}`}
                  contentFit="contain"
                  style={{ width: '100%', aspectRatio: 1.75 }}
                />
              </View>
              <AppText variant="metadata" color="secondary" className="text-center">
                {caption}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {changes.length > 0 && (
        <View>
          {changes.map((change, index) => (
            <ChangeRow
              key={index}
              change={change}
              isAccepted={acceptedFlags[index]}
              onToggle={() => toggleChange(index)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
};

export default DuplicateDialog;
