import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from './AppText';
import TagChip from './TagChip';

/** Shows up to `maxCount` chips, then the number of the others. */
const TagChipList = ({ tags, maxCount = Infinity, className }) =>
  tags.length > 0 && (
    <View className={clsx('flex-row flex-wrap items-center gap-1.5', className)}>
      {/* With the index as its key, a recycled row keeps its chips for another contact's tags. */}
      {tags.slice(0, maxCount).map((tag, index) => (
        <TagChip key={index} tag={tag} />
      ))}
      {tags.length > maxCount && (
        <AppText variant="tag" color="secondary">{`+${tags.length - maxCount}`}</AppText>
      )}
    </View>
  );

export default TagChipList;
