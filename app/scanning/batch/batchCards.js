import { sumBy } from '../../utils/numbers';
import { listFlaggedValues } from '../cardSides';
import { hasContent } from '../readCard';

/**
 * @typedef {object} BatchCard
 * @property {string} id That of `front`.
 * @property {object} front A capture.
 * @property {object} [back] The capture whose `frontId` is `id`.
 */

// A card stays the same object until one of its captures changes, so results can be cached by it.
const cardsByFront = new WeakMap();

/** @returns {BatchCard[]} A back whose front is missing is a card of its own. */
export function listBatchCards(captures) {
  const ids = new Set(captures.map(({ id }) => id));
  const backsByFrontId = new Map(captures.map((capture) => [capture.frontId, capture]));
  return captures
    .filter(({ frontId }) => !ids.has(frontId))
    .map((front) => {
      const back = backsByFrontId.get(front.id);
      const card = cardsByFront.get(front);
      if (!card || card.back !== back) cardsByFront.set(front, { id: front.id, front, back });
      return cardsByFront.get(front);
    });
}

export const listCardCaptures = ({ front, back }) => (back ? [front, back] : [front]);

export const isCardQueued = (card) =>
  listCardCaptures(card).some(({ status }) => status === 'queued');

/** Returns the side of `card` that shows several cards and waits for the user to confirm them. */
export const findOutlinedCapture = (card) =>
  listCardCaptures(card).find(({ status }) => status === 'outlined');

/** Counts `cards`, with every card of a photo that has not been split yet. */
export const countCards = (cards) => sumBy(cards, ({ front }) => front.cardCount);

/** Returns the scans of the sides of `card` that have been read, or none without the front's. */
export const listCardScans = (card) =>
  card.front.scan ? listCardCaptures(card).flatMap(({ scan }) => scan ?? []) : [];

export const hasCardText = (card) => listCardScans(card).some(hasContent);

/** Returns the defect of the first photo that has one. A back without text may be blurred. */
export const getCardDefect = ({ front, back }) =>
  front.photoDefect ?? (back?.status === 'recognized' ? back.photoDefect : null);

export const hasFailedBack = ({ back }) => Boolean(back?.failure);

/** The other side can settle flags, but not text that was never read. */
export const getCardOmission = (card) =>
  listCardScans(card).find(({ omission }) => omission)?.omission ?? null;

/** True if `card` can be saved without review. */
export function isCardReady(card) {
  if (isCardQueued(card) || findOutlinedCapture(card)) return false;
  if (card.front.failure || hasFailedBack(card)) return false;
  const scans = listCardScans(card);
  return (
    scans.some(({ isReady }) => isReady) &&
    !getCardOmission(card) &&
    !getCardDefect(card) &&
    listFlaggedValues(scans).length === 0
  );
}
