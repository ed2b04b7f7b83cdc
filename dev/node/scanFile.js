/**
 * Scans the image at `filePath` as the app does when the user accepts the detected corners, and
 * deletes the temporary files. Resolves to {photo, card, durationMs}.
 */
export async function scanFile({ files }, scanner, filePath) {
  const startTime = performance.now();
  const photo = await scanner.preparePhoto(filePath);
  const card = await scanner.readCard({ ...photo, isCropAutomatic: true });
  const durationMs = performance.now() - startTime;
  await Promise.all([photo.imageUri, card.cardImage.uri].map((uri) => files.remove(uri)));
  if (card.recognitionError) throw card.recognitionError;
  return { photo, card, durationMs };
}
