import { clsx } from 'clsx';
import { View } from 'react-native';
import AppText from './AppText';
import TagChip from './TagChip';

/** Shows up to `maxCount` chips, then the number of the others. */
const TagChipList = ({ tags, maxCount = Infinity, className }) =>
  tags.length > 0 && (
    <View className={clsx('flex-row flex-wrap items-center gap-1.5', className)}>
      {tags.slice(0, maxCount).map((tag) => (
        <TagChip key={tag.id} tag={tag} />
      ))}
      {tags.length > maxCount && (
        <AppText variant="tag" color="secondary">{`+${tags.length - maxCount}`}</AppText>
      )}
    </View>
  );

export default TagChipList;
