import { getDisplayName } from '../../../contacts/displayName';
import { combineContacts, listMergeChanges, orderForMerge } from '../../../contacts/mergeContacts';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import DuplicateDialog from '../../../modals/DuplicateDialog';
import { formatShortDate, getToday } from '../../../utils/dates';

/** Returns a function that merges two contacts as the user chooses, and resolves to true if so. */
export function useContactMerge() {
  const { device, files } = useServices();
  const { showDialog, showSuccess } = useOverlays();
  const tags = useAppStore((state) => state.tags);
  const mergeContacts = useAppStore((state) => state.mergeContacts);

  const listImages = ({ cardImageUri, createdAt }, age) =>
    cardImageUri
      ? {
          source: files.getImageSource(files.getDocumentUri(cardImageUri)),
          caption: `${age}, ${formatShortDate(createdAt)}`,
        }
      : [];

  return async (contacts) => {
    const [kept, removed] = orderForMerge(contacts);
    const options = { tags, isScan: false, today: getToday(), createId: device.createUuid };
    const answer = await showDialog(DuplicateDialog, {
      title: `Merge into ${getDisplayName(kept)}?`,
      message:
        'Choose what to take from the newer contact, which is then deleted. Both timelines stay.',
      images: [listImages(kept, 'Older'), listImages(removed, 'Newer')].flat(),
      changes: listMergeChanges(kept, removed, options),
      updateLabel: 'Merge',
    });
    if (answer?.action !== 'update') return false;
    await mergeContacts(combineContacts(kept, removed, answer.acceptedChanges), removed.id);
    showSuccess('Merged 2 contacts');
    return true;
  };
}
