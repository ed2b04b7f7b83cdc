/**
 * One card on its way from a photo to a contact. It has the methods of `cardScanner`, remembers
 * the latest reading, and owns the temporary files that it creates until `dispose`.
 */
export function createScanDraft({ cardScanner, files }) {
  const pendingUris = [];
  let latestReading = null;

  function trackFile(promise, getUri) {
    // The caller receives the rejection; a failed step leaves no file.
    pendingUris.push(promise.then(getUri, () => null));
    return promise;
  }

  function readCard({ imageUri, corners }) {
    const key = JSON.stringify([imageUri, corners]);
    if (latestReading?.key !== key) {
      const promise = trackFile(
        cardScanner.readCard({ imageUri, corners }),
        (scan) => scan.cardImage.uri,
      );
      latestReading = { key, promise };
    }
    return latestReading.promise;
  }

  /** Waits for unfinished steps. A file that cannot be removed now is removed at the next start. */
  async function dispose() {
    latestReading = null;
    const uris = await Promise.all(pendingUris.splice(0));
    await Promise.allSettled(uris.filter(Boolean).map((uri) => files.remove(uri)));
  }

  return {
    adoptFile: (uri) => pendingUris.push(uri),
    preparePhoto: (uri) => trackFile(cardScanner.preparePhoto(uri), (photo) => photo.imageUri),
    rotatePhoto: (photo) =>
      trackFile(cardScanner.rotatePhoto(photo), (rotated) => rotated.imageUri),
    readCard,
    dispose,
  };
}
