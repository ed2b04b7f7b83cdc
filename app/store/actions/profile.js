import { updateExcludedValues } from '../../contacts/sharedDetails';
import { DataError } from '../../records/DataError';
import {
  findOwnCard,
  getNextCardOrder,
  getOwnCardId,
  listOwnCards,
  MAX_OWN_CARD_COUNT,
  toFirstCard,
} from '../../records/ownCards';
import { buildRecord } from '../transaction';
import { updateSettings } from './settings';

/**
 * The images of an own card to replace with a copy of a file, or to remove.
 * @typedef {{ imageUri?: string, removePhoto?: boolean, logoImageUri?: string,
 *   removeLogo?: boolean }} ImageChanges
 */

async function resolveImages(transaction, card, imageChanges) {
  const { imageUri, removePhoto, logoImageUri, removeLogo } = imageChanges;
  const photoUri = removePhoto ? null : card?.photoUri;
  const logoUri = removeLogo ? null : card?.logoUri;
  return {
    photoUri: imageUri ? await transaction.addImage(imageUri) : photoUri,
    logoUri: logoImageUri ? await transaction.addImage(logoImageUri, 'png') : logoUri,
  };
}

function getOwnCard({ records }, cardId) {
  const card = findOwnCard(records, cardId);
  if (!card) throw new DataError('notFound', 'This card no longer exists.');
  return { card, collection: card === records.profile ? 'profile' : 'additionalProfiles' };
}

/**
 * Adds an own card after the others, and selects it.
 * @param {ImageChanges} imageChanges
 */
export async function createProfile(transaction, values, imageChanges = {}) {
  const { records } = transaction;
  if (listOwnCards(records).length >= MAX_OWN_CARD_COUNT) {
    const message = `Delete a card first. You can have up to ${MAX_OWN_CARD_COUNT}.`;
    throw new DataError('tooManyCards', message);
  }
  const collection = records.profile ? 'additionalProfiles' : 'profile';
  const card = buildRecord(collection, null, {
    ...values,
    ...(await resolveImages(transaction, null, imageChanges)),
    id: transaction.createId(),
    order: getNextCardOrder(records),
    updatedAt: transaction.createTimestamp(),
  });
  if (records.profile) updateSettings(transaction, { selectedOwnCardId: card.id });
  return transaction.putValidRecord(collection, card);
}

/**
 * Edits the own card `cardId`. Without `cardId`, edits or creates the first card.
 * @param {ImageChanges & { cardId?: string }} options
 */
export async function saveProfile(transaction, changes, { cardId, ...imageChanges } = {}) {
  const { profile } = transaction.records;
  if (!cardId && !profile) return createProfile(transaction, changes, imageChanges);
  const { card, collection } = getOwnCard(transaction, cardId ?? getOwnCardId(profile));
  const previous = { ...card, id: getOwnCardId(card) };
  const edited = buildRecord(collection, previous, {
    excludedValues: updateExcludedValues(card, changes),
    ...changes,
    ...(await resolveImages(transaction, card, imageChanges)),
    id: previous.id,
    updatedAt: previous.updatedAt,
  });
  return transaction.putEditedRecord(collection, previous, edited);
}

/** Deletes the own card `cardId`. If it was the first, the second card becomes `profile`. */
export function deleteProfile(transaction, cardId) {
  const { collection } = getOwnCard(transaction, cardId);
  const [secondCard] = transaction.records.additionalProfiles;
  if (collection === 'additionalProfiles') {
    transaction.deleteRecord(collection, cardId);
  } else if (secondCard) {
    transaction.deleteRecord('additionalProfiles', secondCard.id);
    transaction.putValidRecord('profile', toFirstCard(secondCard));
  } else {
    transaction.deleteRecord('profile');
  }
}
