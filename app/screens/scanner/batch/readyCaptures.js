import { findDuplicate } from '../../../contacts/duplicates';
import { contactFormSchema, toContactFormValues } from '../../../contacts/formSchemas';

// A changed capture is a new object, so a cached result is never stale.
const valuesByCapture = new WeakMap();

function parseCapture({ status, scan, event }) {
  if (status !== 'recognized' || scan.doubtfulFields.length > 0) return null;
  const { success, data } = contactFormSchema.safeParse(
    toContactFormValues({ ...scan.fields, ...event }),
  );
  return success ? { ...data, rawText: scan.fields.rawText } : null;
}

/** Returns the contact values of a capture with no doubtful or invalid field, otherwise null. */
export function getReadyValues(capture) {
  if (!valuesByCapture.has(capture)) valuesByCapture.set(capture, parseCapture(capture));
  return valuesByCapture.get(capture);
}

/** Saves the ready `captures` as contacts. Duplicates stay for review and their ids are returned. */
export async function saveReadyCaptures(store, captures) {
  const duplicateIds = [];
  for (const capture of captures) {
    const values = getReadyValues(capture);
    const { contacts, createContact } = store.getState();
    if (findDuplicate(contacts, values)) duplicateIds.push(capture.id);
    else await createContact(values, { captureId: capture.id });
  }
  return duplicateIds;
}
