import { memo } from 'react';
import { ScrollView } from 'react-native';
import Chip from '../../../components/Chip';
import { getTagColor } from '../../../contacts/tagColors';
import { useAppStore } from '../../../hooks/useAppStore';
import { colors } from '../../../theme/tokens';

const ALL_PALETTE = { fill: colors.ink, text: colors.surface };
const DUE_PALETTE = { fill: colors.accentSoft, text: colors.accentStrong, border: colors.focus };

function getTagChipStyle(tag, isSelected) {
  const color = getTagColor(tag.color);
  return isSelected
    ? { icon: 'check', palette: { ...color, border: color.hex } }
    : { dotColor: color.hex };
}

const FilterChips = ({ selectedTag, isDueOnly, dueCount, onChange }) => {
  const tags = useAppStore((state) => state.tags);
  const hasDueChip = dueCount > 0 || isDueOnly;
  const isAllSelected = !selectedTag && !isDueOnly;
  if (tags.length === 0 && !hasDueChip) return null;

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
        palette={isAllSelected ? ALL_PALETTE : undefined}
        onPress={() => onChange({})}
      />
      {hasDueChip && (
        <Chip
          text={`Due · ${dueCount}`}
          icon={isDueOnly ? 'check' : 'calendar-clock-outline'}
          aria-selected={isDueOnly}
          palette={isDueOnly ? DUE_PALETTE : undefined}
          onPress={() => onChange({ isDueOnly: !isDueOnly })}
        />
      )}
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          text={tag.name}
          aria-selected={tag === selectedTag}
          {...getTagChipStyle(tag, tag === selectedTag)}
          onPress={() => onChange(tag === selectedTag ? {} : { tagId: tag.id })}
        />
      ))}
    </ScrollView>
  );
};

export default memo(FilterChips);
