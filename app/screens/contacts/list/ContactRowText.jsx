import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TagChipList from '../../../components/TagChipList';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useTheme } from '../../../theme/useTheme';
import { joinNonEmpty } from '../../../utils/text';

const MAX_TAG_COUNT = 3;

/** `match` is a result of `describeMatch`. `nextStep` shortens before `title` does. */
const ContactRowText = ({ title, subtitle, tags, dueText, nextStep, isDue, match }) => {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const dueColor = isDue ? 'accent' : 'secondary';
  const highlightStyle = { color: colors.accentStrong, backgroundColor: colors.accentSoft };
  const tagChips = useMemo(
    () => <TagChipList tags={tags} maxCount={MAX_TAG_COUNT} className="max-w-full" />,
    [tags],
  );
  const renderRuns = (runs) =>
    runs?.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} style={highlightStyle}>
          {text}
        </Text>
      ) : (
        text
      ),
    );

  return (
    <View className="flex-1">
      <View className={isNarrow ? undefined : 'flex-row items-center justify-between gap-2'}>
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          className={dueText && !isNarrow ? 'max-w-[64%] shrink-0' : 'shrink'}
        >
          {renderRuns(match?.title) ?? title}
        </AppText>
        {Boolean(dueText) && (
          <View className="min-w-0 shrink flex-row items-center gap-1">
            <Icon name="flag" size={13} color={dueColor} />
            <AppText
              variant="metadata"
              weight="medium"
              color={dueColor}
              numberOfLines={1}
              className="shrink"
            >
              {joinNonEmpty([dueText, nextStep], ' · ')}
            </AppText>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        {Boolean(subtitle) && (
          <AppText variant="subtitle" color="secondary" numberOfLines={1} className="max-w-full">
            {renderRuns(match?.subtitle) ?? subtitle}
          </AppText>
        )}
        {tagChips}
      </View>
      {match?.line && (
        <AppText variant="metadata" color="secondary" numberOfLines={1} className="mt-0.5">
          {`${match.line.label}: `}
          {renderRuns(match.line.runs)}
        </AppText>
      )}
    </View>
  );
};

// Memoized so that a change of the selection does not render the text of every row.
export default memo(ContactRowText);
