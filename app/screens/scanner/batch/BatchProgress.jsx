import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { formatCount } from '../../../utils/text';

const BatchProgress = ({ captures }) => {
  const readCount = captures.filter(({ status }) => status !== 'queued').length;
  const statusText = readCount < captures.length ? `${readCount} read` : 'All read';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="rowTitle">{formatCount(captures.length, 'card')}</AppText>
        <AppText variant="metadata" color="muted">
          {statusText}
        </AppText>
      </View>
      <ProgressBar label="Cards read" fraction={readCount / captures.length} />
    </View>
  );
};

export default BatchProgress;
