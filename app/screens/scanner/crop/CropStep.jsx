import { useState } from 'react';
import { View } from 'react-native';
import Spinner from '../../../components/Spinner';
import StackHeader from '../../../components/StackHeader';
import HintPill from '../HintPill';
import UnreadablePhoto from '../UnreadablePhoto';
import { usePromiseResult } from '../usePromiseResult';
import { useStepBack } from '../useStepBack';
import CropEditor from './CropEditor';
import DarkScreen from './DarkScreen';
import GroupEditor from './GroupEditor';

/**
 * Loads a photo with `loadPhoto` and lets the user adjust its corners. With `onConfirmGroup`, a
 * photo of several cards shows them all; without it, only the central one.
 */
const CropStep = ({ draft, loadPhoto, cancelLabel, onCancel, onConfirm, onConfirmGroup }) => {
  const { value: loadedPhoto, error } = usePromiseResult(loadPhoto);
  const [wholePhoto, setWholePhoto] = useState(null);
  const photo = wholePhoto ?? loadedPhoto;
  const editorProps = { draft, initialPhoto: photo, cancelLabel, onCancel };
  useStepBack(onCancel);

  if (onConfirmGroup && photo?.groupOutlines.length > 0) {
    return (
      <DarkScreen>
        <GroupEditor {...editorProps} onConfirm={onConfirmGroup} onUseWholePhoto={setWholePhoto} />
      </DarkScreen>
    );
  }

  return (
    <DarkScreen>
      <StackHeader title="Adjust crop" onLeave={onCancel} />
      {photo && <CropEditor {...editorProps} onConfirm={onConfirm} />}
      {error && (
        <UnreadablePhoto
          message={error.message}
          button={{ label: cancelLabel, onPress: onCancel }}
        />
      )}
      {!photo && !error && (
        <View className="flex-1 justify-center gap-3 bg-backdrop">
          <Spinner aria-hidden />
          <HintPill text="Finding the card…" />
        </View>
      )}
    </DarkScreen>
  );
};

export default CropStep;
