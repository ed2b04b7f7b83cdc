import { createScanDraft } from '../../app/scanning/scanDraft';

/**
 * Scans the image at `filePath` as the app does when the user accepts the detected corners, and
 * deletes the temporary files. Resolves to { photo, scan, durationMs }.
 */
export async function scanFile(services, filePath) {
  const draft = createScanDraft(services);
  try {
    const startTime = performance.now();
    const photo = await draft.openPhoto(filePath);
    const scan = await draft.readCard(photo);
    if (scan.recognitionError) throw new Error(scan.recognitionError);
    return { photo, scan, durationMs: performance.now() - startTime };
  } finally {
    await draft.dispose();
  }
}
