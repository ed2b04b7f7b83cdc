import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { buildResumeDocument } from './buildResumeDocument';
import { getPaperSize } from './paperSizes';
import { TEMPLATES } from './templates';

export const RENDER_TIMEOUT_MS = 20_000;

// Concurrent renders hang or fail on Android.
const runExclusively = pLimit(1);

async function renderLayout({ printer, pdfViewer, device, files }, resume, entries, layout) {
  const paperSize = getPaperSize(resume, device.getRegionCode());
  const resumeDocument = buildResumeDocument(resume, entries, { paperSize, layout });
  const { uri } = await printer.renderPdf(resumeDocument);
  try {
    const pageCount = await pdfViewer.getPageCount(uri);
    return { uri, pageCount, aspectRatio: resumeDocument.width / resumeDocument.height };
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

/** Without `@page` rules, color can reach the paper's edge only when there is no page break. */
async function renderBestLayout(services, resume, entries) {
  if (services.printer.supportsPageRules)
    return renderLayout(services, resume, entries, 'pageRules');
  if (TEMPLATES[resume.template].layoutStyles) {
    const pdf = await renderLayout(services, resume, entries, 'borderless');
    if (pdf.pageCount === 1) return pdf;
    await services.files.remove(pdf.uri);
  }
  return renderLayout(services, resume, entries, 'framed');
}

/** A WebView can fail or stall for reasons unrelated to the document, so there is one retry. */
function renderWithRetry(services, resume, entries, isCancelled) {
  const renderOnce = async () =>
    isCancelled() ? null : pTimeout(renderBestLayout(services, resume, entries), RENDER_TIMEOUT_MS);
  return renderOnce().catch(renderOnce);
}

/**
 * Resolves to { uri, pageCount, aspectRatio } of a temporary PDF that the caller deletes, or to
 * null when `isCancelled()` is true by the time that earlier renders have finished.
 */
export function renderResumePdf(services, resume, entries, isCancelled = () => false) {
  return runExclusively(() => renderWithRetry(services, resume, entries, isCancelled));
}
