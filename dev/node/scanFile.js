import { recognizeCard } from '../../app/scanning/recognizeCard';
import { createScanDraft } from '../../app/scanning/scanDraft';

async function readPhoto(services, draft, photo, { skipsCardImage = false }) {
  const scan = skipsCardImage
    ? (await recognizeCard(services.textRecognizer, photo)).content
    : await draft.readCard(photo);
  if (scan.recognitionError) throw new Error(scan.recognitionError);
  return scan;
}

async function withDraft(services, operation) {
  const draft = createScanDraft(services);
  try {
    return await operation(draft);
  } finally {
    await draft.dispose();
  }
}

/**
 * Scans the image at `filePath` as the app does when the user accepts the detected corners, and
 * deletes the temporary files. Resolves to { photo, scan, durationMs }. With `skipsCardImage` in
 * `options`, `scan` has no `cardImage`.
 */
export const scanFile = (services, filePath, options = {}) =>
  withDraft(services, async (draft) => {
    const startTime = performance.now();
    const photo = await draft.openPhoto(filePath);
    return {
      photo,
      scan: await readPhoto(services, draft, photo, options),
      durationMs: performance.now() - startTime,
    };
  });

/** Resolves to a result as of `scanFile` for each card in the image. The first one's time includes finding them. */
export const scanAllCards = (services, filePath, options = {}) =>
  withDraft(services, async (draft) => {
    let startTime = performance.now();
    const photo = await draft.openPhoto(filePath);
    const cutouts = photo.groupOutlines.length > 0 ? await draft.cutOutCards(photo) : [null];
    const results = [];
    for (const [index, cutout] of cutouts.entries()) {
      const cardPhoto = cutout ? await draft.openCutout(cutout) : photo;
      const scan = await readPhoto(services, draft, cardPhoto, options);
      const corners = photo.groupOutlines[index] ?? photo.corners;
      results.push({
        photo: { ...photo, corners },
        scan,
        durationMs: performance.now() - startTime,
      });
      startTime = performance.now();
    }
    return results;
  });
