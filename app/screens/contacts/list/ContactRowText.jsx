/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { createContext, memo, useContext } from 'react';
import { Text, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TagChipList from '../../../components/TagChipList';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MAX_FONT_SCALE, textStyles } from '../../../theme/tokens';
import { joinNonEmpty } from '../../../utils/text';

/**
 * Holds the `describeMatch` of the search, or null. As a context, it avoids a render of the
 * rest of a row when only the query changes.
 */
export const MatchDescriberContext = createContext(null);

const MAX_TAG_COUNT = 3;

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

const useStyles = createThemedStyles(({ colors }) => ({
  title: { ...textStyles.rowTitle, color: colors.ink },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  titleBesideDate: { maxWidth: '64%', flexShrink: 0 },
  dueRow: { minWidth: 0, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  dueText: { flexShrink: 1 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  subtitle: { ...textStyles.subtitle, maxWidth: '100%', paddingRight: 2, color: colors.secondary },
  matchedLine: { ...textStyles.metadata, marginTop: 2, color: colors.secondary },
  highlight: { color: colors.accentStrong, backgroundColor: colors.accentSoft },
}));

/** `nextStep` shortens before `title` does. */
const ContactRowText = ({
  contact,
  title,
  subtitle,
  tags,
  dueText,
  nextStep,
  isDue,
  isSimilar,
}) => {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const describeMatch = useContext(MatchDescriberContext);
  const match = describeMatch?.(contact, { title, subtitle, tags, isSimilar });
  const dueColor = isDue ? 'accent' : 'secondary';
  const renderRuns = (runs) =>
    runs?.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} style={styles.highlight}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
  const titleText = (
    <Text {...LINE_PROPS} style={[styles.title, dueText && !isNarrow && styles.titleBesideDate]}>
      {renderRuns(match?.title) ?? title}
    </Text>
  );

  return (
    <>
      {dueText ? (
        <View style={isNarrow ? null : styles.titleRow}>
          {titleText}
          <View style={styles.dueRow}>
            <Icon name="flag" size={13} color={dueColor} />
            <AppText
              variant="metadata"
              weight="medium"
              color={dueColor}
              numberOfLines={1}
              style={styles.dueText}
            >
              {joinNonEmpty([dueText, nextStep], ' · ')}
            </AppText>
          </View>
        </View>
      ) : (
        titleText
      )}
      <View style={styles.subtitleRow}>
        {Boolean(subtitle) && (
          <Text {...LINE_PROPS} style={styles.subtitle}>
            {renderRuns(match?.subtitle) ?? subtitle}
          </Text>
        )}
        <TagChipList tags={tags} maxCount={MAX_TAG_COUNT} />
      </View>
      {match?.line && (
        <Text {...LINE_PROPS} style={styles.matchedLine}>
          {`${match.line.label}: `}
          {renderRuns(match.line.runs)}
        </Text>
      )}
    </>
  );
};

// Memoized so that a change of the selection does not render the text of every row.
export default memo(ContactRowText);
