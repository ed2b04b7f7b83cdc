import { View } from 'react-native';
import { useTagPalette } from '../hooks/useTagPalette';
import AppText from './AppText';

const TagChip = ({ tag }) => {
  const getTagPalette = useTagPalette();
  const { dot, fill, text } = getTagPalette(tag);
  return (
    <View
      testID="tag-chip"
      className="min-h-[22px] max-w-full flex-row items-center gap-1.5 rounded-full px-2"
      style={{ backgroundColor: fill }}
    >
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: dot }} />
      <AppText variant="tag" numberOfLines={1} className="shrink" style={{ color: text }}>
        {tag.name}
      </AppText>
    </View>
  );
};

export default TagChip;
