import { profileSchema } from './schemas';

// The first own card is the record `profile`, and the others are `additionalProfiles`.

export const OWN_CARD_COLLECTION_NAMES = ['profile', 'additionalProfiles'];
/** Limits only the creation of cards. A restore keeps every card. */
export const MAX_OWN_CARD_COUNT = 5;
/** The id of a card of the first release, which stored one card and no id. */
export const RELEASED_CARD_ID = 'profile';

export const createBlankCard = () => profileSchema.omit({ updatedAt: true }).parse({});

export const getOwnCardId = (card) => card.id ?? RELEASED_CARD_ID;

/** Returns every own card in order. The array is new, so a store selector needs `useShallow`. */
export const listOwnCards = ({ profile, additionalProfiles }) =>
  profile ? [profile, ...additionalProfiles] : additionalProfiles;

export const findOwnCard = (records, cardId) =>
  listOwnCards(records).find((card) => getOwnCardId(card) === cardId);

/** Returns the name under which the user tells `card` from their other cards. */
export const getOwnCardLabel = ({ label, company, fullName }) =>
  label || company || fullName || 'Card';

/** Returns the `order` of a card that follows all of `additionalProfiles`. */
export const getNextCardOrder = ({ additionalProfiles }) =>
  (additionalProfiles.at(-1)?.order ?? -1) + 1;

/** Returns `card` as the record `profile`, which has no `order`. */
export const toFirstCard = ({ order, ...card }) => card;
