import { useContext } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { StoreContext } from '../../../hooks/useAppStore';
import { canRetryCapture, retryCaptures } from '../../../scanning/batch/captureQueue';
import { formatCount, joinNonEmpty } from '../../../utils/text';

/** Says why some of `captures` could not be read, and queues them all again. */
const BatchRetry = ({ captures }) => {
  const store = useContext(StoreContext);
  const failedCaptures = captures.filter(canRetryCapture);
  if (failedCaptures.length === 0) return null;

  const summary = `${formatCount(failedCaptures.length, 'card')} couldn’t be read. Try again, or retake.`;
  const cause = failedCaptures.find(({ failure }) => failure?.message)?.failure.message;
  return (
    <View className="mx-4 mt-3 gap-2">
      <Notice icon="alert-circle-outline" text={joinNonEmpty([summary, cause], ' ')} />
      <Button
        label={failedCaptures.length > 1 ? 'Try all again' : 'Try again'}
        icon="refresh"
        variant="tonal"
        onPress={() => retryCaptures(store, failedCaptures)}
      />
    </View>
  );
};

export default BatchRetry;
