import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { useAppStore } from '../../../hooks/useAppStore';
import { countCards, findOutlinedCapture, isCardQueued } from '../../../scanning/batch/batchCards';
import { formatCount } from '../../../utils/text';

const BatchProgress = ({ cards }) => {
  const captureImport = useAppStore((state) => state.settings.captureImport);
  const isImporting = captureImport?.isInterrupted === false;
  const pendingCount = isImporting ? captureImport.totalCount - captureImport.addedCount : 0;
  const readCount = cards.filter(
    (card) => !isCardQueued(card) && !findOutlinedCapture(card),
  ).length;
  const totalCount = countCards(cards) + pendingCount;
  const title = isImporting
    ? `Added ${captureImport.addedCount} of ${captureImport.totalCount}`
    : formatCount(totalCount, 'card');
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="metadata" color="muted">
          {readCount < totalCount ? `${readCount} read` : 'All read'}
        </AppText>
      </View>
      <ProgressBar label="Cards read" fraction={readCount / totalCount} />
    </View>
  );
};

export default BatchProgress;
