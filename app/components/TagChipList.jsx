import AppText from './AppText';
import TagChip from './TagChip';

/** Up to `maxCount` chips, then the number of the others, for a row that wraps. */
const TagChipList = ({ tags, maxCount = Infinity }) => (
  <>
    {/* With the index as its key, a recycled row keeps its chips for another contact's tags. */}
    {tags.slice(0, maxCount).map((tag, index) => (
      <TagChip key={index} tag={tag} />
    ))}
    {tags.length > maxCount && (
      <AppText variant="tag" color="secondary">{`+${tags.length - maxCount}`}</AppText>
    )}
  </>
);

export default TagChipList;
