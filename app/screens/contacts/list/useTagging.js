import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import TagPickerDialog from '../../../modals/TagPickerDialog';
import { describeContacts } from '../describeContacts';

const TAG_OPTIONS = [
  { value: 'add', label: 'Add tag', icon: 'tag-plus-outline' },
  { value: 'remove', label: 'Remove tag', icon: 'tag-minus-outline' },
];

const listIds = (contacts) => contacts.map(({ id }) => id);

/** Returns a function that adds a tag to contacts or removes one, and resolves to true if it did. */
export function useTagging() {
  const { showDialog, showSuccess } = useOverlays();
  const tags = useAppStore((state) => state.tags);
  const updateContacts = useAppStore((state) => state.updateContacts);

  async function addTag(contacts) {
    const tag = await showDialog(TagPickerDialog);
    if (!tag) return false;
    const untaggedContacts = contacts.filter(({ tagIds }) => !tagIds.includes(tag.id));
    await updateContacts(listIds(untaggedContacts), ({ tagIds }) => ({
      tagIds: [...tagIds, tag.id],
    }));
    showSuccess(`Tagged ${describeContacts(contacts)} “${tag.name}”`);
    return true;
  }

  async function removeTag(contacts, usedTags) {
    const tagId = await showDialog(OptionDialog, {
      title: 'Remove a tag',
      options: usedTags.map(({ id, name }) => ({ value: id, label: name, icon: 'tag-outline' })),
    });
    const tag = usedTags.find(({ id }) => id === tagId);
    if (!tag) return false;
    const taggedContacts = contacts.filter(({ tagIds }) => tagIds.includes(tag.id));
    await updateContacts(listIds(taggedContacts), ({ tagIds }) => ({
      tagIds: tagIds.filter((id) => id !== tag.id),
    }));
    showSuccess(`Removed “${tag.name}” from ${describeContacts(taggedContacts)}`);
    return true;
  }

  return async (contacts) => {
    const usedTagIds = new Set(contacts.flatMap(({ tagIds }) => tagIds));
    const usedTags = tags.filter(({ id }) => usedTagIds.has(id));
    if (usedTags.length === 0) return addTag(contacts);
    const choice = await showDialog(OptionDialog, { title: 'Tags', options: TAG_OPTIONS });
    if (choice === 'remove') return removeTag(contacts, usedTags);
    return choice === 'add' && addTag(contacts);
  };
}
