/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { memo } from 'react';
import { Text, View } from 'react-native';
import { getTagColor } from '../contacts/tagColors';
import { createTagColorStyles } from '../theme/createThemedStyles';
import { MAX_FONT_SCALE, textStyles } from '../theme/tokens';

const useStyles = createTagColorStyles(({ fill, text, dot }) => ({
  chip: {
    minHeight: 22,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 9999,
    paddingHorizontal: 8,
    backgroundColor: fill,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: dot },
  name: { ...textStyles.tag, flexShrink: 1, color: text },
}));

const TagChip = ({ tag }) => {
  const styles = useStyles(getTagColor(tag.color).name);
  return (
    <View testID="tag-chip" style={styles.chip}>
      <View style={styles.dot} />
      <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
        {tag.name}
      </Text>
    </View>
  );
};

export default memo(TagChip);
