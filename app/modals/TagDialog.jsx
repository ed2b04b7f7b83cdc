import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../components/AppText';
import ColorField from '../components/form/ColorField';
import FormTextField from '../components/form/FormTextField';
import TagChip from '../components/TagChip';
import { TAG_COLORS } from '../contacts/tagColors';
import { createTagSchema, MAX_TAG_NAME_LENGTH } from '../contacts/tags';
import { useAppStore } from '../hooks/useAppStore';
import Dialog from './Dialog';

/** Creates a tag, or edits `tag`. Answers with the saved tag, or null when cancelled. */
const TagDialog = ({ tag, onAnswer }) => {
  const tags = useAppStore((state) => state.tags);
  const saveTag = useAppStore((state) => state.saveTag);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTagSchema(tags, tag?.id)),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? TAG_COLORS[tags.length % TAG_COLORS.length].hex,
    },
  });
  const { name, color } = useWatch({ control });
  const submitForm = handleSubmit(async (values) =>
    onAnswer(await saveTag({ id: tag?.id, ...values })),
  );

  return (
    <Dialog
      title={tag ? 'Edit tag' : 'New tag'}
      confirmButton={{ label: tag ? 'Save' : 'Create', onPress: submitForm }}
      onClose={() => onAnswer(null)}
    >
      <View className="-mt-1 items-center">
        <TagChip tag={{ name: name.trim() || 'Tag name', color }} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!tag}
        labelAccessory={
          <AppText
            variant="metadata"
            color="muted"
          >{`${[...name.trim()].length} / ${MAX_TAG_NAME_LENGTH}`}</AppText>
        }
      />
      <ColorField value={color} onChange={(hex) => setValue('color', hex)} />
    </Dialog>
  );
};

export default TagDialog;
