/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { createContext, memo, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import TagChipList from '../../../components/TagChipList';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useTheme } from '../../../theme/useTheme';
import { joinNonEmpty } from '../../../utils/text';

/**
 * Holds the `describeMatch` of the search, or null. As a context, it avoids a render of the
 * rest of a row when only the query changes.
 */
export const MatchDescriberContext = createContext(null);

const MAX_TAG_COUNT = 3;

const styles = StyleSheet.create({
  column: { flex: 1 },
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
  subtitle: { maxWidth: '100%', paddingRight: 2 },
  matchedLine: { marginTop: 2 },
});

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
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const describeMatch = useContext(MatchDescriberContext);
  const match = describeMatch?.(contact, { title, subtitle, tags, isSimilar });
  const dueColor = isDue ? 'accent' : 'secondary';
  const highlightStyle = { color: colors.accentStrong, backgroundColor: colors.accentSoft };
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
  const titleText = (
    <AppText
      variant="rowTitle"
      numberOfLines={1}
      style={dueText && !isNarrow ? styles.titleBesideDate : null}
    >
      {renderRuns(match?.title) ?? title}
    </AppText>
  );

  return (
    <View style={styles.column}>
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
          <AppText variant="subtitle" color="secondary" numberOfLines={1} style={styles.subtitle}>
            {renderRuns(match?.subtitle) ?? subtitle}
          </AppText>
        )}
        <TagChipList tags={tags} maxCount={MAX_TAG_COUNT} />
      </View>
      {match?.line && (
        <AppText variant="metadata" color="secondary" numberOfLines={1} style={styles.matchedLine}>
          {`${match.line.label}: `}
          {renderRuns(match.line.runs)}
        </AppText>
      )}
    </View>
  );
};

// Memoized so that a change of the selection does not render the text of every row.
export default memo(ContactRowText);
