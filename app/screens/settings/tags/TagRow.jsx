import { View } from 'react-native';
import AppText from '../../../components/AppText';
import GroupedRow from '../../../components/GroupedRow';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useTagPalette } from '../../../hooks/useTagPalette';
import { formatCount } from '../../../utils/text';

const TagRow = ({ tag, contactCount, isFirst, isLast, onEdit, onDelete }) => {
  const getTagPalette = useTagPalette();
  const countText = formatCount(contactCount, 'contact');
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} dividerInset={44}>
      <View className="flex-row items-center pr-1.5">
        <Touchable
          label={`Edit ${tag.name}, ${countText}`}
          onPress={onEdit}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-4"
        >
          <View
            className="h-4 w-4 rounded-full"
            style={{ backgroundColor: getTagPalette(tag).dot }}
          />
          <View className="flex-1">
            <AppText variant="rowTitle" weight="semibold">
              {tag.name}
            </AppText>
            <AppText variant="subtitle" color="secondary">
              {countText}
            </AppText>
          </View>
        </Touchable>
        <IconButton icon="trash-can-outline" label={`Delete ${tag.name}`} onPress={onDelete} />
      </View>
    </GroupedRow>
  );
};

export default TagRow;
