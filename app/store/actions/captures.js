import { isSameEvent } from '../../contacts/scanEvent';
import { updateSettings } from './settings';

const UNREAD_CAPTURE = {
  status: 'queued',
  scan: null,
  failure: null,
  cardCount: 1,
  hasWeakOutline: false,
};

function deleteBacks(transaction, frontIds) {
  for (const { id, frontId } of transaction.records.captures) {
    if (frontIds.includes(frontId)) transaction.deleteRecord('captures', id);
  }
}

/**
 * Adds the temporary photo `imageUri`. With `frontId` it replaces that capture's back. With
 * `cardImageUri` and `changes` it has been read already. `isImported` advances `captureImport`.
 */
export async function addCapture(transaction, options) {
  const { imageUri, event, frontId, cardImageUri, changes, isImported } = options;
  const { captureImport } = transaction.records.settings;
  if (frontId) deleteBacks(transaction, [transaction.getRecord('captures', frontId).id]);
  if (isImported && captureImport) {
    const addedCount = captureImport.addedCount + 1;
    updateSettings(transaction, { captureImport: { ...captureImport, addedCount } });
  }
  return transaction.putRecord('captures', {
    ...changes,
    id: transaction.createId(),
    createdAt: transaction.createTimestamp(),
    photoUri: await transaction.addImage(imageUri),
    cardImageUri: cardImageUri && (await transaction.addImage(cardImageUri)),
    event,
    frontId,
  });
}

/** `photoUri` and `cardImageUri` in the options are temporary files that replace the images. */
export async function updateCapture(transaction, id, changes, { photoUri, cardImageUri } = {}) {
  const capture = transaction.getRecord('captures', id);
  return transaction.putRecord('captures', {
    ...capture,
    ...changes,
    id,
    createdAt: capture.createdAt,
    photoUri: photoUri ? await transaction.addImage(photoUri) : capture.photoUri,
    cardImageUri: cardImageUri ? await transaction.addImage(cardImageUri) : capture.cardImageUri,
  });
}

/** Also deletes their backs. */
export function deleteCaptures(transaction, ids) {
  for (const id of ids) transaction.deleteRecord('captures', id);
  deleteBacks(transaction, ids);
}

/** Gives `event` to the captures at `replacedEvent`. Without a date there, any date matches. */
export function replaceCaptureEvent(transaction, replacedEvent, event) {
  for (const capture of transaction.records.captures) {
    if (isSameEvent(capture.event, { metOn: capture.event.metOn, ...replacedEvent })) {
      transaction.putRecord('captures', { ...capture, event });
    }
  }
}

/**
 * Adds a located capture for each of `cutouts`. Their timestamps are a millisecond apart, which
 * keeps their order.
 */
export async function addCutouts(
  transaction,
  cutouts,
  { event, createdAt = transaction.createTimestamp() },
) {
  for (const [index, { imageUri, corners, defect }] of cutouts.entries()) {
    transaction.putRecord('captures', {
      id: transaction.createId(),
      createdAt: new Date(Date.parse(createdAt) + index).toISOString(),
      photoUri: await transaction.addImage(imageUri),
      event,
      corners,
      photoDefect: defect,
    });
  }
}

/**
 * Replaces a capture with the `cutouts` that the user confirmed. A single one stays the same side
 * of the same card. With several, the other side becomes a card of its own.
 */
export async function splitCapture(transaction, id, cutouts) {
  if (cutouts.length === 1) {
    const [{ imageUri, corners, defect }] = cutouts;
    const changes = { ...UNREAD_CAPTURE, corners, photoDefect: defect };
    await updateCapture(transaction, id, changes, { photoUri: imageUri });
    return;
  }
  await addCutouts(transaction, cutouts, transaction.getRecord('captures', id));
  for (const back of transaction.records.captures.filter(({ frontId }) => frontId === id)) {
    transaction.putRecord('captures', { ...back, frontId: null });
  }
  transaction.deleteRecord('captures', id);
}
