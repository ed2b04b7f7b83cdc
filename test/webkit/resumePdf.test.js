import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { PAPER_SIZES } from '../../app/resumes/paperSizes';
import { renderResumePdf } from '../../app/resumes/renderResumePdf';
import { launchChromium } from '../../dev/launchChromium';
import { LONG_RESUME, TYPICAL_RESUME } from '../fixtures/resumes';
import { createPdfReader } from '../support/createPdfReader';
import { getMissingWords, getPrintedWords, getTypedWords } from '../support/pdfWords';
import { printWithWebKit } from './printWithWebKit';

let browser;
let readPdf;

beforeAll(async () => {
  browser = await launchChromium();
  readPdf = await createPdfReader(browser);
});

afterAll(() => browser.close());

/** Renders through the app's iOS path, and returns the pages of the PDF that it keeps. */
async function printAsIos({ resume, entries }, settings) {
  const pagesByUri = {};
  const services = {
    device: { getRegionCode: () => 'GB' },
    files: { remove: async () => {} },
    pdfViewer: { getPageCount: async (uri) => pagesByUri[uri].length },
    printer: {
      supportsPageRules: false,
      async renderPdf(resumeDocument) {
        const uri = `file:///${Object.keys(pagesByUri).length}.pdf`;
        pagesByUri[uri] = await readPdf(printWithWebKit(resumeDocument));
        return { uri };
      },
    },
  };
  const { uri } = await renderResumePdf(services, { ...resume, ...settings }, entries);
  return pagesByUri[uri];
}

describe.each(RESUME_TEMPLATE_IDS)('the %s template in WebKit', (template) => {
  test('fits the typical resume on one A4 page', async () => {
    expect(await printAsIos(TYPICAL_RESUME, { template, paperSize: 'a4' })).toHaveLength(1);
  });

  describe.each(Object.keys(PAPER_SIZES))('a 30-entry resume on %s', (paperSize) => {
    let pages;
    beforeAll(async () => {
      pages = await printAsIos(LONG_RESUME, { template, paperSize });
    });

    test('has pages of the size of the paper', () => {
      const { width, height } = PAPER_SIZES[paperSize];
      expect(pages).toMatchObject(pages.map(() => ({ width, height })));
    });

    test('takes two to four pages', () => {
      expect([2, 3, 4]).toContain(pages.length);
    });

    test('has no blank page', () => {
      expect(pages.filter((page) => page.runs.length === 0)).toEqual([]);
    });

    test('has every word whole', () => {
      expect(getMissingWords(getTypedWords(LONG_RESUME), getPrintedWords(pages))).toEqual([]);
    });
  });
});
