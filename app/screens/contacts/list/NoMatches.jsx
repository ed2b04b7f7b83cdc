import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';

function describeEmptyResult({ query, tag, isDueOnly }) {
  if (query.trim()) {
    const hint =
      tag || isDueOnly
        ? 'Try other words, or search in All.'
        : 'Try a name, company, place or phone number.';
    return [`No matches for “${query.trim()}”`, hint];
  }
  if (tag) return [`No one is tagged “${tag.name}”`, 'Add the tag when you edit a contact.'];
  return ['No next steps', 'You’re all caught up.'];
}

const NoMatches = ({ filter }) => {
  const [title, hint] = describeEmptyResult(filter);
  return (
    <View className="items-center px-2 pt-10">
      <AppText
        variant="rowTitle"
        role="heading"
        numberOfLines={3}
        className="max-w-full text-center"
      >
        {title}
      </AppText>
      <AppText variant="subtitle" color="secondary" className="mb-3 text-center">
        {hint}
      </AppText>
      {filter.query.trim() ? (
        <Button
          label="Clear search"
          variant="text"
          size="compact"
          onPress={() => filter.setQuery('')}
        />
      ) : (
        <Button label="Show all" variant="text" size="compact" onPress={() => filter.setChip({})} />
      )}
    </View>
  );
};

export default NoMatches;
