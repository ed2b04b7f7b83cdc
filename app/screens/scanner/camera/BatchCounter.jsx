import { View } from 'react-native';
import Button from '../../../components/Button';
import Surface from '../../../components/Surface';
import { useAppStore } from '../../../hooks/useAppStore';
import BatchProgress from '../batch/BatchProgress';
import HintPill from '../HintPill';

const BatchCounter = ({ onReview }) => {
  const captures = useAppStore((state) => state.captures);
  if (captures.length === 0) return <HintPill text="Scan them all, then review" />;

  return (
    <Surface className="mx-4 flex-row items-center gap-4 px-3.5 py-2.5">
      <View className="flex-1">
        <BatchProgress captures={captures} />
      </View>
      <Button label="Review" size="small" onPress={onReview} />
    </Surface>
  );
};

export default BatchCounter;
