import { View } from 'react-native';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';
import StackHeader from '../../../components/StackHeader';
import HintPill from '../HintPill';
import UnreadablePhoto from '../UnreadablePhoto';
import { usePromiseResult } from '../usePromiseResult';
import { useStepBack } from '../useStepBack';
import CropEditor from './CropEditor';

/** Loads a photo with `loadPhoto` and lets the user adjust its corners. */
const CropStep = ({ draft, loadPhoto, cancelLabel, onCancel, onConfirm }) => {
  const { value: photo, error } = usePromiseResult(loadPhoto);
  useStepBack(onCancel);

  return (
    <Screen>
      <StackHeader title="Adjust crop" onLeave={onCancel} />
      {photo && (
        <CropEditor
          draft={draft}
          initialPhoto={photo}
          cancelLabel={cancelLabel}
          onCancel={onCancel}
          onConfirm={onConfirm}
        />
      )}
      {error && (
        <UnreadablePhoto
          message={error.message}
          button={{ label: cancelLabel, onPress: onCancel }}
        />
      )}
      {!photo && !error && (
        <View className="flex-1 justify-center gap-3 bg-ink-strong">
          <Spinner aria-hidden />
          <HintPill text="Finding the card…" />
        </View>
      )}
    </Screen>
  );
};

export default CropStep;
