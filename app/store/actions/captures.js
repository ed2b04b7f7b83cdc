export async function addCapture(transaction, { imageUri, event }) {
  return transaction.putRecord('captures', {
    id: transaction.createId(),
    createdAt: transaction.createTimestamp(),
    photoUri: await transaction.addImage(imageUri),
    event,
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

export function deleteCaptures(transaction, ids) {
  for (const id of ids) transaction.deleteRecord('captures', id);
}
