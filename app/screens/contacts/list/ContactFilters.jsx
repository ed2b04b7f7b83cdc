import { memo } from 'react';
import { View } from 'react-native';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import FilterChips from './FilterChips';
import SortButton from './SortButton';

const ContactFilters = ({ query, setQuery, tag, isDueOnly, setChip, hasNextSteps, dueCount }) => (
  <View className="border-b border-divider bg-surface pb-1.5">
    <View className="mx-4 mb-1.5 flex-row items-center gap-2">
      <TextField
        aria-label="Search contacts"
        kind="search"
        placeholder="Search contacts"
        value={query}
        onChangeText={setQuery}
        className="flex-1"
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
      {query === '' && <SortButton />}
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

export default memo(ContactFilters);
