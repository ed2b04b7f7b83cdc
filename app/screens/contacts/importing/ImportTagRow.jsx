import AppText from '../../../components/AppText';
import TagChip from '../../../components/TagChip';
import { TAG_COLORS } from '../../../contacts/tagColors';
import { getTagNameKey } from '../../../contacts/tags';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import TagDialog from '../../../modals/TagDialog';
import ImportListRow from './ImportListRow';

const SUGGESTED_TAG = {
  id: 'suggested',
  name: 'Imported',
  color: TAG_COLORS.find(({ name }) => name === 'gray').hex,
};
const NO_TAG = { value: 'none', label: 'No tag', icon: 'tag-off-outline' };
const NEW_TAG = { value: 'new', label: 'New tag', icon: 'plus' };

/** Returns the saved tag named "Imported", or else one that the import would create. */
export const getSuggestedTag = (tags) =>
  tags.find(({ name }) => getTagNameKey(name) === getTagNameKey(SUGGESTED_TAG.name)) ??
  SUGGESTED_TAG;

/** Chooses the `tag` of the new contacts, or null. */
const ImportTagRow = ({ tag, onChange }) => {
  const { showDialog } = useOverlays();
  const savedTags = useAppStore((state) => state.tags);

  async function chooseTag() {
    const tags = [...new Set([getSuggestedTag(savedTags), ...savedTags])];
    const choice = await showDialog(OptionDialog, {
      title: 'Tag the new contacts',
      options: [
        NO_TAG,
        ...tags.map(({ id, name }) => ({ value: id, label: name, icon: 'tag-outline' })),
        NEW_TAG,
      ],
      selectedValue: tag?.id ?? NO_TAG.value,
    });
    if (choice === NEW_TAG.value) onChange((await showDialog(TagDialog)) ?? tag);
    else if (choice) onChange(tags.find(({ id }) => id === choice) ?? null);
  }

  return (
    <ImportListRow
      text="Tag them"
      label={`Tag them: ${tag?.name ?? NO_TAG.label}`}
      onPress={chooseTag}
    >
      {tag ? <TagChip tag={tag} /> : <AppText color="secondary">{NO_TAG.label}</AppText>}
    </ImportListRow>
  );
};

export default ImportTagRow;
