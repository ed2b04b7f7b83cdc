import { hasSameAddressBookDetails } from '../../records/recordContent';
import { forEachInSlices, mapInSlices } from '../../utils/timeSlices';
import { buildRecord } from '../transaction';
import { selectExistingTagIds } from './tags';

/**
 * Returns the contact's new image paths, and consumes the capture. `imageUri` and `backImageUri`
 * are temporary files. With `keepsImages` there are no new images.
 */
async function takeCardImages(transaction, { imageUri, backImageUri, captureId, keepsImages }) {
  const capture = captureId ? transaction.getRecord('captures', captureId) : null;
  if (capture) transaction.deleteRecord('captures', captureId);
  if (keepsImages) return {};
  return {
    cardImageUri: imageUri ? await transaction.addImage(imageUri) : capture?.cardImageUri,
    cardBackImageUri: backImageUri ? await transaction.addImage(backImageUri) : null,
  };
}

function putNewContact(transaction, values, images = {}) {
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

function putChangedContact(transaction, contact, changes, images = {}) {
  const edited = buildRecord('contacts', contact, {
    ...changes,
    id: contact.id,
    tagIds: changes.tagIds
      ? selectExistingTagIds(transaction.records.tags, changes.tagIds)
      : contact.tagIds,
    cardImageUri: images.cardImageUri ?? contact.cardImageUri,
    cardBackImageUri: images.cardBackImageUri ?? contact.cardBackImageUri,
    createdAt: contact.createdAt,
  });
  const exportedToDevice = edited.exportedToDevice && hasSameAddressBookDetails(contact, edited);
  return transaction.putEditedRecord('contacts', contact, { ...edited, exportedToDevice });
}

export async function createContact(transaction, values, imageOptions = {}) {
  return putNewContact(transaction, values, await takeCardImages(transaction, imageOptions));
}

export function createContacts(transaction, valuesList) {
  const putContact = (values) => putNewContact(transaction, values);
  return mapInSlices(valuesList, putContact, transaction.yieldIfDue);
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

export function deleteContacts(transaction, ids) {
  for (const id of ids) transaction.deleteRecord('contacts', id);
}
