import { View } from 'react-native';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import FilterChips from './FilterChips';

const ContactFilters = ({ filter }) => {
  const { query, setQuery, tag, isDueOnly, setChip, dueCount } = filter;
  const isNarrow = useIsNarrow();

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
      <FilterChips selectedTag={tag} isDueOnly={isDueOnly} dueCount={dueCount} onChange={setChip} />
    </View>
  );
};

export default ContactFilters;
