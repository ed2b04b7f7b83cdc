import { View } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import { useTagPalette } from '../hooks/useTagPalette';
import TagPickerDialog from '../modals/TagPickerDialog';
import Chip from '../components/Chip';
import FieldFrame from '../components/form/FieldFrame';

const TagsField = ({ tagIds, onChange }) => {
  const { showDialog } = useOverlays();
  const getTagPalette = useTagPalette();
  const tags = useAppStore((state) => state.tags);

  const addTag = async () => {
    const tag = await showDialog(TagPickerDialog, { excludedTagIds: tagIds });
    if (tag) onChange([...tagIds, tag.id]);
  };

  return (
    <FieldFrame label="Tags">
      <View className="-my-1.5 flex-row flex-wrap gap-x-2">
        {tags
          .filter((tag) => tagIds.includes(tag.id))
          .map((tag) => (
            <Chip
              key={tag.id}
              text={tag.name}
              label={`Remove tag ${tag.name}`}
              palette={getTagPalette(tag)}
              dotColor={getTagPalette(tag).dot}
              trailingIcon="close"
              onPress={() => onChange(tagIds.filter((tagId) => tagId !== tag.id))}
            />
          ))}
        <Chip text="Tag" label="Add tag" icon="plus" onPress={addTag} />
      </View>
    </FieldFrame>
  );
};

export default TagsField;
