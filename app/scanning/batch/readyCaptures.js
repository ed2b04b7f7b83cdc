import { findDuplicate } from '../../contacts/duplicates';
import { contactFormSchema, toContactFormValues } from '../../contacts/formSchemas';

// A changed capture is a new object, so a cached result is never stale.
const valuesByCapture = new WeakMap();
const duplicateChecks = new WeakMap();

function parseCapture({ status, scan, event }) {
  if (status !== 'recognized' || !scan.isReady) return null;
  const { success, data } = contactFormSchema.safeParse(
    toContactFormValues({ ...scan.fields, ...event }),
  );
  return success ? { ...data, rawText: scan.fields.rawText } : null;
}

/** Returns the contact values of a capture that needs no review, otherwise null. */
export function getReadyValues(capture) {
  if (!valuesByCapture.has(capture)) valuesByCapture.set(capture, parseCapture(capture));
  return valuesByCapture.get(capture);
}

/** True if the ready `capture` matches one of `contacts`. */
export function isDuplicateCapture(capture, contacts) {
  if (duplicateChecks.get(capture)?.contacts !== contacts) {
    const isDuplicate = findDuplicate(contacts, getReadyValues(capture)) !== null;
    duplicateChecks.set(capture, { contacts, isDuplicate });
  }
  return duplicateChecks.get(capture).isDuplicate;
}

/**
 * Saves the captures with `captureIds` that are still ready when dequeued, and returns
 * { savedCount, duplicateCount }. Duplicates stay for review.
 */
export async function saveReadyCaptures(store, captureIds) {
  const counts = { savedCount: 0, duplicateCount: 0 };
  for (const captureId of captureIds) {
    const { captures, contacts, createContact } = store.getState();
    const capture = captures.find(({ id }) => id === captureId);
    if (!capture || !getReadyValues(capture)) continue;
    if (isDuplicateCapture(capture, contacts)) {
      counts.duplicateCount += 1;
    } else {
      await createContact(getReadyValues(capture), { captureId });
      counts.savedCount += 1;
    }
  }
  return counts;
}
