import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useToday } from '../../../hooks/useToday';
import { useTheme } from '../../../theme/useTheme';
import { formatDayAndMonth } from '../../../utils/dates';
import { joinNonEmpty } from '../../../utils/text';

const TimelineEntry = ({ icon, colorName, title, text, date, isLast = false, onPress }) => {
  const palette = useTheme().tagColors[colorName];
  const dateText = date === useToday() ? 'Today' : formatDayAndMonth(date);
  return (
    <Touchable
      label={joinNonEmpty([title, dateText, text], ', ')}
      accessibilityHint="Edits this entry"
      onPress={onPress}
      className="min-h-12 flex-row gap-3 px-3.5"
    >
      <View className="items-center">
        <View
          className="h-8 w-8 items-center justify-center rounded-full"
          style={{ backgroundColor: palette.fill }}
        >
          <Icon name={icon} size={16} color={palette.text} />
        </View>
        {!isLast && <View className="w-px flex-1 bg-divider" />}
      </View>
      <View className="flex-1 pb-4 pt-1.5">
        <View className="flex-row gap-2">
          <AppText variant="subtitle" weight="semibold" className="flex-1">
            {title}
          </AppText>
          <AppText variant="metadata" color="muted" className="pt-0.5">
            {dateText}
          </AppText>
        </View>
        {Boolean(text) && (
          <AppText variant="subtitle" color="secondary">
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

export default TimelineEntry;
