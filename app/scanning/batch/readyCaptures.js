import { findDuplicate } from '../../contacts/duplicates';
import { contactFormSchema, toContactFormValues } from '../../contacts/formSchemas';
import { memoizeByObject } from '../../utils/memoize';
import { mergeSideFields } from '../cardSides';
import { isCardReady, listBatchCards, listCardScans } from './batchCards';

// A changed card is a new object, so a cached result is never stale.
const duplicateChecks = new WeakMap();

function parseCard(card) {
  if (!isCardReady(card)) return null;
  const fields = mergeSideFields(listCardScans(card));
  const { success, data } = contactFormSchema.safeParse(
    toContactFormValues({ ...fields, ...card.front.event }),
  );
  return success ? { ...data, rawText: fields.rawText } : null;
}

/** Returns the contact values of a BatchCard that needs no review, otherwise null. */
export const getReadyValues = memoizeByObject(parseCard);

/** True if the ready `card` matches one of `contacts`. */
export function isDuplicateCard(card, contacts) {
  if (duplicateChecks.get(card)?.contacts !== contacts) {
    const isDuplicate = findDuplicate(contacts, getReadyValues(card)) !== null;
    duplicateChecks.set(card, { contacts, isDuplicate });
  }
  return duplicateChecks.get(card).isDuplicate;
}

/**
 * Saves the cards with `captureIds` that are still ready when dequeued, and returns
 * { savedCount, duplicateCount }. Duplicates stay for review.
 */
export async function saveReadyCaptures(store, captureIds) {
  const counts = { savedCount: 0, duplicateCount: 0 };
  for (const captureId of captureIds) {
    const { captures, contacts, createContact } = store.getState();
    const card = listBatchCards(captures).find(({ id }) => id === captureId);
    if (!card || !getReadyValues(card)) continue;
    if (isDuplicateCard(card, contacts)) {
      counts.duplicateCount += 1;
    } else {
      await createContact(getReadyValues(card), { captureId });
      counts.savedCount += 1;
    }
  }
  return counts;
}
