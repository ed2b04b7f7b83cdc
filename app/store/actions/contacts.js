import { selectExistingTagIds } from './tags';

/** Returns the path of the contact's new card image, if any, and consumes the capture. */
async function takeCardImage(transaction, { imageUri, captureId }) {
  const capture = captureId ? transaction.getRecord('captures', captureId) : null;
  if (capture) transaction.deleteRecord('captures', captureId);
  return imageUri ? transaction.addImage(imageUri) : capture?.cardImageUri;
}

function putChangedContact(transaction, contact, changes, cardImageUri) {
  return transaction.putRecord('contacts', {
    ...contact,
    ...changes,
    id: contact.id,
    tagIds: changes.tagIds
      ? selectExistingTagIds(transaction.records.tags, changes.tagIds)
      : contact.tagIds,
    cardImageUri: cardImageUri ?? contact.cardImageUri,
    createdAt: contact.createdAt,
    updatedAt: transaction.createTimestamp(contact.updatedAt),
  });
}

export async function createContact(transaction, values, imageOptions = {}) {
  const createdAt = transaction.createTimestamp();
  return transaction.putRecord('contacts', {
    ...values,
    id: transaction.createId(),
    tagIds: selectExistingTagIds(transaction.records.tags, values.tagIds ?? []),
    cardImageUri: await takeCardImage(transaction, imageOptions),
    createdAt,
    updatedAt: createdAt,
  });
}

export async function updateContact(transaction, id, changes, imageOptions = {}) {
  const contact = transaction.getRecord('contacts', id);
  const cardImageUri = await takeCardImage(transaction, imageOptions);
  return putChangedContact(transaction, contact, changes, cardImageUri);
}

export function updateContacts(transaction, ids, getChanges) {
  const idSet = new Set(ids);
  for (const contact of transaction.records.contacts) {
    if (idSet.has(contact.id)) putChangedContact(transaction, contact, getChanges(contact));
  }
}

export function deleteContacts(transaction, ids) {
  for (const id of ids) transaction.deleteRecord('contacts', id);
}
