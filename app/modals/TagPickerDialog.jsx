import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../components/Chip';
import { useAppStore } from '../hooks/useAppStore';
import { useTagPalette } from '../hooks/useTagPalette';
import Dialog from './Dialog';
import TagDialog from './TagDialog';

/** Answers with an existing or a newly created tag, or null when cancelled. */
const TagPickerDialog = ({ excludedTagIds = [], onAnswer }) => {
  const getTagPalette = useTagPalette();
  const availableTags = useAppStore((state) => state.tags).filter(
    (tag) => !excludedTagIds.includes(tag.id),
  );
  const [isCreating, setIsCreating] = useState(availableTags.length === 0);
  if (isCreating) return <TagDialog onAnswer={onAnswer} />;

  return (
    <Dialog
      title="Add a tag"
      confirmButton={{
        label: 'New tag',
        variant: 'tonal',
        icon: 'plus',
        onPress: () => setIsCreating(true),
      }}
      onClose={() => onAnswer(null)}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {availableTags.map((tag) => (
          <Chip
            key={tag.id}
            text={tag.name}
            palette={getTagPalette(tag)}
            dotColor={getTagPalette(tag).dot}
            onPress={() => onAnswer(tag)}
          />
        ))}
      </View>
    </Dialog>
  );
};

export default TagPickerDialog;
