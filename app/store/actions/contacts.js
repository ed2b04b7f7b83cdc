import { hasSameAddressBookDetails } from '../../records/recordContent';
import { forEachInSlices } from '../../utils/timeSlices';
import { buildRecord } from '../transaction';
import { moveApplicationLinks } from './applicationLinks';
import { deleteCaptures } from './captures';
import { selectExistingTagIds } from './tags';

/**
 * Returns the contact's changed image paths, and consumes the capture with its back. `imageUri` and
 * `backImageUri` are temporary files, or null to remove an image. `keptImageFields` do not change.
 */
async function takeCardImages(transaction, options) {
  const { imageUri, backImageUri, captureId, keptImageFields = [] } = options;
  const front = captureId && transaction.getRecord('captures', captureId);
  const back = front && transaction.records.captures.find(({ frontId }) => frontId === captureId);
  if (front) deleteCaptures(transaction, [captureId]);
  const images = {};
  for (const [field, uri, capture] of [
    ['cardImageUri', imageUri, front],
    ['cardBackImageUri', backImageUri, back],
  ]) {
    if (keptImageFields.includes(field)) continue;
    if (uri !== undefined) images[field] = uri && (await transaction.addImage(uri));
    else if (capture?.cardImageUri) images[field] = capture.cardImageUri;
  }
  return images;
}

export function putNewContact(transaction, values, images = {}) {
  const createdAt = transaction.createTimestamp();
  const contact = buildRecord('contacts', null, {
    ...values,
    id: transaction.createId(),
    tagIds: selectExistingTagIds(transaction.records.tags, values.tagIds ?? []),
    cardImageUri: images.cardImageUri,
    cardBackImageUri: images.cardBackImageUri,
    createdAt,
    updatedAt: createdAt,
  });
  return transaction.putValidRecord('contacts', contact);
}

export function putChangedContact(transaction, contact, changes, images = {}) {
  const edited = buildRecord('contacts', contact, {
    ...changes,
    id: contact.id,
    tagIds: changes.tagIds
      ? selectExistingTagIds(transaction.records.tags, changes.tagIds)
      : contact.tagIds,
    cardImageUri: contact.cardImageUri,
    cardBackImageUri: contact.cardBackImageUri,
    ...images,
    createdAt: contact.createdAt,
  });
  const exportedToDevice = edited.exportedToDevice && hasSameAddressBookDetails(contact, edited);
  return transaction.putEditedRecord('contacts', contact, { ...edited, exportedToDevice });
}

export async function createContact(transaction, values, imageOptions = {}) {
  return putNewContact(transaction, values, await takeCardImages(transaction, imageOptions));
}

export async function updateContact(transaction, id, changes, imageOptions = {}) {
  const contact = transaction.getRecord('contacts', id);
  const images = await takeCardImages(transaction, imageOptions);
  return putChangedContact(transaction, contact, changes, images);
}

export function updateContacts(transaction, ids, getChanges) {
  const idSet = new Set(ids);
  return forEachInSlices(
    transaction.records.contacts.filter(({ id }) => idSet.has(id)),
    (contact) => putChangedContact(transaction, contact, getChanges(contact)),
    transaction.yieldIfDue,
  );
}

/** Stores `combined`, a result of `combineContacts`, and deletes the contact `removedId`. */
export function mergeContacts(transaction, combined, removedId) {
  const { id, cardImageUri, cardBackImageUri } = combined;
  moveApplicationLinks(transaction, transaction.getRecord('contacts', removedId), id);
  transaction.deleteRecord('contacts', removedId);
  const kept = transaction.getRecord('contacts', id);
  return putChangedContact(transaction, kept, combined, { cardImageUri, cardBackImageUri });
}

export function deleteContacts(transaction, ids) {
  for (const id of ids) transaction.deleteRecord('contacts', id);
}
