import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import FilterChips from './FilterChips';
import SortButton from './SortButton';

const styles = StyleSheet.create({ hidden: { display: 'none' } });

const SEARCH_ICON = (
  <View className="-mr-1 pl-2.5">
    <Icon name="magnify" color="muted" />
  </View>
);

const ContactFilters = ({ query, setQuery, tag, isDueOnly, setChip, hasNextSteps, dueCount }) => {
  const hasQuery = query !== '';
  // Both buttons stay mounted, since hiding one is quicker than creating it at a keystroke.
  const clearButton = useMemo(
    () => (
      <IconButton
        icon="close-circle"
        size={18}
        color="muted"
        label="Clear search text"
        onPress={() => setQuery('')}
        className="-my-0.5"
      />
    ),
    [setQuery],
  );

  return (
    <View className="border-b border-divider bg-surface pb-1.5">
      <View className="mx-4 mb-1.5 flex-row items-center gap-2">
        <TextField
          aria-label="Search contacts"
          kind="search"
          placeholder="Search contacts"
          value={query}
          onChangeText={setQuery}
          className="flex-1"
          leading={SEARCH_ICON}
          trailing={<View style={!hasQuery && styles.hidden}>{clearButton}</View>}
        />
        <View style={hasQuery && styles.hidden}>
          <SortButton />
        </View>
      </View>
      <FilterChips
        hasNextSteps={hasNextSteps}
        selectedTag={tag}
        isDueOnly={isDueOnly}
        dueCount={dueCount}
        onChange={setChip}
      />
    </View>
  );
};

export default memo(ContactFilters);
