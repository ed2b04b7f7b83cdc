import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/text';

function describeFit({ design, lastChange, excessLineCount }) {
  if (excessLineCount > 0) return `${formatCount(excessLineCount, 'line')} over`;
  if (!lastChange) return 'Fits as it is.';
  return lastChange === 'text'
    ? `Fits, with ${design.textSize} pt text.`
    : `Fits, with tighter ${lastChange}.`;
}

/** Says what fitting changed or, above `advice`, how much is over. */
const FitStatus = ({ fittedResume, advice }) => {
  const isOver = fittedResume.excessLineCount > 0;
  const color = isOver ? 'warningText' : 'success';
  const text = describeFit(fittedResume);
  useAnnouncement(text);
  return (
    <View
      className={clsx(
        'flex-row gap-2.5 rounded-button px-3 py-2.5',
        isOver ? 'bg-warning-soft' : 'bg-success-soft',
      )}
    >
      <Icon name={isOver ? 'alert-outline' : 'check-circle-outline'} size={20} color={color} />
      <View className="flex-1">
        <AppText variant="subtitle" weight={isOver ? 'bold' : 'medium'} color={color}>
          {text}
        </AppText>
        {advice && (
          <AppText variant="subtitle" color={color}>
            {advice}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default FitStatus;
