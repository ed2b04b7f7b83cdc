import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import { printWithChromium } from '../../dev/printWithChromium';
import { LONG_RESUME } from '../fixtures/resumes';
import { setUpPdfBrowser } from '../support/setUpPdfBrowser';

const pdfBrowser = setUpPdfBrowser();

/** Each print has its own page, so that no font is cached. */
async function printOnNewPage(resumeDocument, options) {
  const page = await pdfBrowser.browser.newPage();
  const pages = await pdfBrowser.readPdf(await printWithChromium(page, resumeDocument, options));
  await page.close();
  return pages;
}

test.each(RESUME_TEMPLATE_IDS)(
  'the %s template prints the same pages without waiting for its fonts',
  async (template) => {
    const { resume, entries } = LONG_RESUME;
    const resumeDocument = buildResumeDocument({ ...resume, template }, entries, {
      paperSize: 'a4',
    });
    expect(await printOnNewPage(resumeDocument, { waitsForFonts: false })).toEqual(
      await printOnNewPage(resumeDocument),
    );
  },
);
