import { ActivityIndicator, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconBadge from '../../../components/IconBadge';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { colors } from '../../../theme/tokens';
import HintPill from '../HintPill';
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
        <EmptyState
          illustration={<IconBadge icon="image-broken-variant" tone="danger" shape="circle" />}
          title="Can’t open this photo"
          message={error.message}
        >
          <Button label={cancelLabel} onPress={onCancel} />
        </EmptyState>
      )}
      {!photo && !error && (
        <View className="flex-1 justify-center gap-3 bg-ink-strong">
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <HintPill text="Finding the card…" />
        </View>
      )}
    </Screen>
  );
};

export default CropStep;
