/** @jsxImportSource react */
// Every keystroke of a search renders this for each row, so it skips NativeWind's wrappers.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTagPalette } from '../hooks/useTagPalette';
import AppText from './AppText';

const styles = StyleSheet.create({
  chip: {
    minHeight: 22,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 9999,
    paddingHorizontal: 8,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  name: { flexShrink: 1 },
});

const TagChip = ({ tag }) => {
  const getTagPalette = useTagPalette();
  const { dot, fill, text } = getTagPalette(tag);
  return (
    <View testID="tag-chip" style={[styles.chip, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: dot }]} />
      <AppText variant="tag" numberOfLines={1} style={[styles.name, { color: text }]}>
        {tag.name}
      </AppText>
    </View>
  );
};

export default memo(TagChip);
