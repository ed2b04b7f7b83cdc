import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconBadge from '../../../components/IconBadge';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { countContactsByTag } from '../../../contacts/tags';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import TagDialog from '../../../modals/TagDialog';
import { formatCount } from '../../../utils/text';
import TagRow from './TagRow';

const TagsScreen = () => {
  const tags = useAppStore((state) => state.tags);
  const contacts = useAppStore((state) => state.contacts);
  const deleteTag = useAppStore((state) => state.deleteTag);
  const contactCounts = useMemo(() => countContactsByTag(contacts), [contacts]);
  const { showDialog, confirm } = useOverlays();
  const insets = useSafeAreaInsets();
  const createTag = () => showDialog(TagDialog);

  const confirmDeletion = async (tag) => {
    const contactCount = contactCounts.get(tag.id);
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${tag.name}?`,
      message: contactCount
        ? `The tag is removed from ${formatCount(contactCount, 'contact')}. No contact is deleted.`
        : 'No contact has this tag.',
    });
    if (isConfirmed) await deleteTag(tag.id);
  };

  const renderTag = ({ item: tag, index }) => (
    <TagRow
      tag={tag}
      contactCount={contactCounts.get(tag.id) ?? 0}
      isFirst={index === 0}
      isLast={index === tags.length - 1}
      onEdit={() => showDialog(TagDialog, { tag })}
      onDelete={() => confirmDeletion(tag)}
    />
  );

  return (
    <Screen>
      <StackHeader
        title="Tags"
        actions={
          tags.length > 0 && (
            <Button variant="tonal" size="small" icon="plus" label="New" onPress={createTag} />
          )
        }
      />
      {tags.length === 0 ? (
        <EmptyState
          illustration={<IconBadge icon="tag-outline" shape="circle" />}
          title="No tags yet"
          message="Group the people you meet, such as clients or recruiters."
        >
          <Button icon="plus" label="New tag" onPress={createTag} />
        </EmptyState>
      ) : (
        <FlatList
          data={tags}
          extraData={contactCounts}
          renderItem={renderTag}
          contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom + 16 }}
        />
      )}
    </Screen>
  );
};

export default TagsScreen;
