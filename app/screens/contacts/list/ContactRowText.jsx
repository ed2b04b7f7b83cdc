import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import TagChipList from '../../../components/TagChipList';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatRecentDate, parseDate } from '../../../utils/dates';

const MAX_TAG_COUNT = 3;

const ContactRowText = ({ name, subtitle, tags, isDue, createdAt, today }) => {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 justify-center">
      <View className="flex-row items-center gap-2">
        <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
          {name}
        </AppText>
        {isDue && (
          <AppText variant="tag" color="accent">
            Due
          </AppText>
        )}
        {!isDue && !isNarrow && (
          <AppText variant="metadata" color="muted">
            {formatRecentDate(createdAt, parseDate(today))}
          </AppText>
        )}
      </View>
      {Boolean(subtitle) && (
        <AppText variant="subtitle" color="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      <TagChipList tags={tags} maxCount={MAX_TAG_COUNT} className="mt-1.5" />
    </View>
  );
};

// Memoized so that a change of the selection does not render the text of every row.
export default memo(ContactRowText);
