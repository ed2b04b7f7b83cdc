import { View } from 'react-native';
import Icon from '../../../components/Icon';
import SectionLabel from '../../../components/SectionLabel';
import Touchable from '../../../components/Touchable';
import { STATUSES } from '../../../resumes/applications/statuses';
import { useTheme } from '../../../theme/useTheme';

/** With `onToggle`, the heading expands and collapses its group. */
const StatusHeading = ({ status, count, isExpanded, onToggle }) => {
  const { label, tone } = STATUSES[status];
  const dotColor = useTheme().tagColors[tone].dot;
  const content = (
    <View className="flex-row items-center gap-0.5 pb-2 pl-1 pt-4">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColor }} />
      <SectionLabel>{`${label} · ${count}`}</SectionLabel>
      {onToggle && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
    </View>
  );
  if (!onToggle) return content;
  return (
    <Touchable
      label={`${label}, ${count}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-11"
    >
      {content}
    </Touchable>
  );
};

export default StatusHeading;
