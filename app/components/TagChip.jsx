import { View } from 'react-native';
import { getTagColor } from '../contacts/tagColors';
import AppText from './AppText';

const TagChip = ({ tag }) => {
  const { hex, fill, text } = getTagColor(tag.color);
  return (
    <View
      testID="tag-chip"
      className="min-h-[22px] max-w-full flex-row items-center gap-1.5 rounded-full px-2"
      style={{ backgroundColor: fill }}
    >
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: hex }} />
      <AppText variant="tag" numberOfLines={1} className="shrink" style={{ color: text }}>
        {tag.name}
      </AppText>
    </View>
  );
};

export default TagChip;
