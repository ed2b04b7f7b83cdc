import { useContext } from 'react';
import {
  applyContactChanges,
  createBackImageChange,
  createImageChange,
  listContactChanges,
} from '../contacts/contactUpdate';
import { getDisplayName } from '../contacts/displayName';
import { findDuplicate } from '../contacts/duplicates';
import { StoreContext } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import DuplicateDialog from '../modals/DuplicateDialog';
import { formatShortDate, getToday } from '../utils/dates';

/**
 * Returns a function that saves `values` as a contact, after asking about a duplicate.
 * It resolves to the new or updated contact, or to null when the user cancels.
 */
export function useContactCreation() {
  const store = useContext(StoreContext);
  const { device, files } = useServices();
  const { showDialog } = useOverlays();

  const getStoredUri = (path) => path && files.getDocumentUri(path);

  function getScanUri({ imageUri, captureId } = {}) {
    const capture = store.getState().captures.find(({ id }) => id === captureId);
    return imageUri ?? getStoredUri(capture?.cardImageUri);
  }

  const hasBackImage = ({ backImageUri, captureId } = {}) =>
    Boolean(backImageUri) ||
    store.getState().captures.some((back) => back.frontId === captureId && back.cardImageUri);

  function listImages(contact, scanUri) {
    return [
      [getStoredUri(contact.cardImageUri), `Saved ${formatShortDate(contact.createdAt)}`],
      [scanUri, 'This scan'],
    ]
      .filter(([uri]) => uri)
      .map(([uri, caption]) => ({ source: files.getImageSource(uri), caption }));
  }

  return async (values, imageOptions) => {
    const { contacts, tags, createContact, updateContact } = store.getState();
    const duplicate = findDuplicate(contacts, values);
    if (!duplicate) return createContact(values, imageOptions);

    const isScan = Boolean(imageOptions);
    const scanUri = getScanUri(imageOptions);
    const imageChanges = {
      cardImageUri: scanUri && createImageChange(duplicate, values),
      cardBackImageUri: hasBackImage(imageOptions) && createBackImageChange(duplicate),
    };
    const options = { tags, isScan, today: getToday(), createId: device.createUuid };
    const changes = [
      ...listContactChanges(duplicate, values, options),
      ...Object.values(imageChanges),
    ].filter(Boolean);
    const answer = await showDialog(DuplicateDialog, {
      title: `You already have ${getDisplayName(duplicate)}`,
      message:
        changes.length > 0
          ? `Choose what to take from ${isScan ? 'this scan' : 'these details'}.`
          : 'There is nothing new in these details.',
      images: listImages(duplicate, scanUri),
      changes,
    });
    if (!answer) return null;
    if (answer.action === 'keepBoth') return createContact(values, imageOptions);
    return updateContact(duplicate.id, applyContactChanges(duplicate, answer.acceptedChanges), {
      ...imageOptions,
      keptImageFields: Object.keys(imageChanges).filter(
        (field) => !answer.acceptedChanges.includes(imageChanges[field]),
      ),
    });
  };
}
