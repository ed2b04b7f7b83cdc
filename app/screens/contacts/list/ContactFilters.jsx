import { ScrollView, View } from 'react-native';
import Chip from '../../../components/Chip';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { getTagColor } from '../../../contacts/tags';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { colors } from '../../../theme/tokens';

const ALL_PALETTE = { fill: colors.ink, text: colors.surface };
const DUE_PALETTE = { fill: colors.accentSoft, text: colors.accentStrong, border: colors.focus };

function getTagChipStyle(tag, isSelected) {
  const color = getTagColor(tag.color);
  return isSelected
    ? { icon: 'check', palette: { ...color, border: color.hex } }
    : { dotColor: color.hex };
}

const ContactFilters = ({ filter }) => {
  const { query, setQuery, tag: selectedTag, isDueOnly, setChip, dueCount } = filter;
  const tags = useAppStore((state) => state.tags);
  const isNarrow = useIsNarrow();
  const hasDueChip = dueCount > 0 || isDueOnly;
  const isAllSelected = !selectedTag && !isDueOnly;

  return (
    <View className="border-b border-divider bg-surface pb-1.5">
      <TextField
        aria-label="Search contacts"
        kind="search"
        placeholder={isNarrow ? 'Search contacts' : 'Search name, company or notes'}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1.5"
        leading={
          <View className="-mr-1 pl-2.5">
            <Icon name="magnify" color="muted" />
          </View>
        }
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              size={18}
              color="muted"
              label="Clear search text"
              onPress={() => setQuery('')}
              className="-my-0.5"
            />
          )
        }
      />
      {(tags.length > 0 || hasDueChip) && (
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
            onPress={() => setChip({})}
          />
          {hasDueChip && (
            <Chip
              text={`Due · ${dueCount}`}
              icon={isDueOnly ? 'check' : 'calendar-clock-outline'}
              aria-selected={isDueOnly}
              palette={isDueOnly ? DUE_PALETTE : undefined}
              onPress={() => setChip({ isDueOnly: !isDueOnly })}
            />
          )}
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              text={tag.name}
              aria-selected={tag === selectedTag}
              {...getTagChipStyle(tag, tag === selectedTag)}
              onPress={() => setChip(tag === selectedTag ? {} : { tagId: tag.id })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

export default ContactFilters;
