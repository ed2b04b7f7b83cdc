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

  async function preparePhoto(uri) {
    const photo = await trackFile(cardScanner.preparePhoto(uri), ({ imageUri }) => imageUri);
    return { ...photo, isCropAutomatic: true };
  }

  function readCard({ imageUri, corners, isCropAutomatic }) {
    const key = JSON.stringify([imageUri, corners, isCropAutomatic]);
    if (latestReading?.key !== key) {
      const promise = trackFile(
        cardScanner.readCard({ imageUri, corners, isCropAutomatic }),
        (scan) => scan.cardImage.uri,
      );
      latestReading = { key, promise };
      // A failure may be temporary, so the next call reads again.
      const forgetReading = () => {
        if (latestReading?.promise === promise) latestReading = null;
      };
      promise.then((scan) => scan.recognitionError && forgetReading(), forgetReading);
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
    preparePhoto,
    rotatePhoto: (photo) =>
      trackFile(cardScanner.rotatePhoto(photo), (rotated) => rotated.imageUri),
    readCard,
    dispose,
  };
}
