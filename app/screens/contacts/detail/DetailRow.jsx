import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

// A shorter word fits on one line of a small phone at the default text size.
const MIN_WRAPPED_WORD_LENGTH = 22;

/** Lets a long email or web address wrap before its separators, at zero-width spaces. */
const insertBreakPoints = (text, fontScale) =>
  text.replace(/\S+/g, (word) =>
    word.length * fontScale < MIN_WRAPPED_WORD_LENGTH
      ? word
      : word.replace(/(?<=[^:/])[@./_]/g, '\u200b$&'),
  );

/** A label above `text`. Selectable text gains no break points, since they would be copied. */
const DetailRow = ({ icon, label, text, isSelectable = false }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-h-[54px] flex-row gap-3 px-4 py-2">
      <View className="pt-2">
        <Icon name={icon} size={20} color="muted" />
      </View>
      <View className="min-w-0 flex-1">
        <AppText variant="metadata" color="muted">
          {label}
        </AppText>
        <AppText selectable={isSelectable}>
          {isSelectable ? text : insertBreakPoints(text, fontScale)}
        </AppText>
      </View>
    </View>
  );
};

export default memo(DetailRow);
