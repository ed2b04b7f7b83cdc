import isEqual from 'fast-deep-equal';

import { COLLECTIONS } from '../records/collections';
import {
  getNextCardOrder,
  getOwnCardId,
  listOwnCards,
  RELEASED_CARD_ID,
  toFirstCard,
} from '../records/ownCards';
import { PERSON_FIELD_NAMES } from '../records/schemas';
import { foldText } from '../utils/text';
import { createRecordError } from './parseRecord';

const isEmptyValue = (value) => Object.keys(value ?? '').length === 0;
const isReleasedCard = (card) => getOwnCardId(card) === RELEASED_CARD_ID;

export const isBlankCard = (card) =>
  [...PERSON_FIELD_NAMES, ...COLLECTIONS.profile.imageFields].every((field) =>
    isEmptyValue(card[field]),
  );

// In order of certainty. Ids differ where one card was typed on both phones, or was restored
// through the first release, which has no ids.
const MATCH_RULES = [
  (local, incoming) => getOwnCardId(local) === getOwnCardId(incoming),
  (local, incoming) =>
    [...PERSON_FIELD_NAMES, 'label'].every((field) => isEqual(local[field], incoming[field])),
  (local, incoming) =>
    [local, incoming].some(isReleasedCard) &&
    ['fullName', 'company'].every((field) => foldText(local[field]) === foldText(incoming[field])),
  (local, incoming) =>
    [local, incoming].some(isBlankCard) && [local, incoming].every((card) => !('order' in card)),
];

/** Returns a Map from each of `incomingCards` that has a local version to that version. */
function findLocalVersions(localCards, incomingCards) {
  const localVersions = new Map();
  const unmatchedCards = new Set(localCards);
  for (const isMatch of MATCH_RULES) {
    for (const incoming of incomingCards.filter((card) => !localVersions.has(card))) {
      const local = [...unmatchedCards].find((card) => isMatch(card, incoming));
      if (!local) continue;
      localVersions.set(incoming, local);
      unmatchedCards.delete(local);
    }
  }
  return localVersions;
}

/** A card with another id, or none, cannot have removed a label or made a private detail public. */
const inheritChoices = (incoming, local) =>
  incoming.id !== getOwnCardId(local)
    ? {
        label: incoming.label || local.label,
        excludedValues: [...new Set([...local.excludedValues, ...incoming.excludedValues])],
      }
    : {};

/**
 * Returns the own cards of the `incoming` records as {profile, additionalProfiles}, where each has
 * the collection, id and order of its version in the `local` records. New cards follow the others.
 */
export function matchOwnCards(local, incoming) {
  const incomingCards = listOwnCards(incoming);
  const localVersions = findLocalVersions(listOwnCards(local), incomingCards);
  const matched = { profile: null, additionalProfiles: [] };
  let nextOrder = getNextCardOrder(local);
  for (const incomingCard of incomingCards) {
    const localCard = localVersions.get(incomingCard);
    const card = localCard
      ? { ...incomingCard, ...inheritChoices(incomingCard, localCard), id: localCard.id }
      : incomingCard;
    if (localCard ? localCard === local.profile : !local.profile && !matched.profile) {
      matched.profile = toFirstCard(card);
    } else {
      const order = localCard?.order ?? nextOrder++;
      matched.additionalProfiles.push({ ...card, id: getOwnCardId(card), order });
    }
  }
  return matched;
}

/**
 * Returns the own cards of a file's `records` as {profile, additionalProfiles} in the file's order,
 * with a `profile` if there is any card. Throws if an additional card has the id of the first.
 */
export function arrangeOwnCards(records) {
  const [firstCard, ...otherCards] = listOwnCards(records);
  const index = otherCards.findIndex(({ id }) => id === getOwnCardId(firstCard));
  if (index >= 0) {
    const source = { collection: 'additionalProfiles', index, item: otherCards[index] };
    throw createRecordError(source, 'has the same id as an earlier one');
  }
  return {
    profile: firstCard ? toFirstCard(firstCard) : null,
    additionalProfiles: otherCards.map((card, order) => ({ ...card, order })),
  };
}
