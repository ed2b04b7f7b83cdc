import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import { setUpPdfBrowser } from './setUpPdfBrowser';

const MIN_MARGIN_POINTS = 17;
const MIN_VERTICAL_MARGIN_POINTS = 27;

/** Returns the `pdfBrowser` of the test file, and `printResume(sample, template, options)`. */
export function setUpResumePrinting() {
  const pdfBrowser = setUpPdfBrowser();
  const pagesByHtml = new Map();

  /** Each document is printed once, however many tests read it. */
  async function printResume({ resume, entries }, template, options) {
    const resumeDocument = buildResumeDocument({ ...resume, template }, entries, {
      paperSize: 'a4',
      ...options,
    });
    if (!pagesByHtml.has(resumeDocument.html)) {
      pagesByHtml.set(resumeDocument.html, await pdfBrowser.printPages(resumeDocument));
    }
    return pagesByHtml.get(resumeDocument.html);
  }

  return { pdfBrowser, printResume };
}

export function getRunsInMargins(pages) {
  return pages.flatMap(({ width, height, runs }) =>
    runs.filter(
      (run) =>
        Math.min(run.x, width - run.x - run.width) < MIN_MARGIN_POINTS ||
        Math.min(run.y, height - run.y) < MIN_VERTICAL_MARGIN_POINTS,
    ),
  );
}
