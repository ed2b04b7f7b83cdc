import { memo } from 'react';
import { ScrollView } from 'react-native';
import Chip from '../../../components/Chip';
import { useAppStore } from '../../../hooks/useAppStore';
import { useTagPalette } from '../../../hooks/useTagPalette';
import { useTheme } from '../../../theme/useTheme';
import { formatNumber } from '../../../utils/text';

function getTagChipStyle(palette, isSelected) {
  return isSelected
    ? { icon: 'check', palette: { ...palette, border: palette.dot } }
    : { dotColor: palette.dot };
}

const FilterChips = ({ selectedTag, isDueOnly, hasNextSteps, dueCount, onChange }) => {
  const { colors } = useTheme();
  const getTagPalette = useTagPalette();
  const tags = useAppStore((state) => state.tags);
  const hasDueChip = hasNextSteps || isDueOnly;
  const isAllSelected = !selectedTag && !isDueOnly;
  if (tags.length === 0 && !hasDueChip) return null;

  const allPalette = { fill: colors.ink, text: colors.surface };
  const duePalette = { fill: colors.accentSoft, text: colors.accentStrong, border: colors.focus };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip
        text="All"
        aria-selected={isAllSelected}
        palette={isAllSelected ? allPalette : undefined}
        onPress={() => onChange({})}
      />
      {hasDueChip && (
        <Chip
          text={dueCount > 0 ? `Due · ${formatNumber(dueCount)}` : 'Due'}
          icon={isDueOnly ? 'check' : 'flag-outline'}
          aria-selected={isDueOnly}
          palette={isDueOnly ? duePalette : undefined}
          onPress={() => onChange({ isDueOnly: !isDueOnly })}
        />
      )}
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          text={tag.name}
          aria-selected={tag === selectedTag}
          {...getTagChipStyle(getTagPalette(tag), tag === selectedTag)}
          onPress={() => onChange(tag === selectedTag ? {} : { tagId: tag.id })}
        />
      ))}
    </ScrollView>
  );
};

export default memo(FilterChips);
