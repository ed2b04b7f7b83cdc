import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { buildResumeDocument } from './buildResumeDocument';
import { getPaperSize } from './paperSizes';

export const RENDER_TIMEOUT_MS = 20_000;

// Concurrent renders hang or fail on Android.
const runExclusively = pLimit(1);

async function printDocument({ printer, pdfViewer, files }, printedDocument) {
  const { uri } = await printer.renderPdf(printedDocument);
  try {
    const pageCount = await pdfViewer.getPageCount(uri);
    return { uri, pageCount, aspectRatio: printedDocument.width / printedDocument.height };
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

/** Returns the photo as a data URL, or null when there is none or its file is missing. */
async function readPhotoUrl(files, photoUri) {
  const uri = photoUri && files.getDocumentUri(photoUri);
  if (!uri || (await files.getSize(uri)) === null) return null;
  return `data:image/jpeg;base64,${await files.readBase64(uri)}`;
}

/**
 * Resolves to { uri, pageCount, aspectRatio } of a temporary PDF that the caller deletes, or to
 * null when `isCancelled()` is true by the time that earlier renders have finished.
 */
export function renderResumePdf(services, resume, entries, { letter, isCancelled } = {}) {
  const renderOnce = async () => {
    if (isCancelled?.()) return null;
    const resumeDocument = buildResumeDocument(resume, entries, {
      paperSize: getPaperSize(resume, services.device.getRegionCode()),
      photoUrl: await readPhotoUrl(services.files, resume.photoUri),
      letter,
    });
    return pTimeout(printDocument(services, resumeDocument), RENDER_TIMEOUT_MS);
  };
  // A WebView can fail or stall for reasons unrelated to the document, so there is one retry.
  return runExclusively(() => renderOnce().catch(renderOnce));
}
