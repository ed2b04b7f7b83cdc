import { launchChromium } from '../../dev/launchChromium';
import { printWithChromium } from '../../dev/printWithChromium';
import { createPdfReader } from './createPdfReader';

/**
 * Opens Chromium for the test file. From its first test on, the result has `browser`, `page`, `readPdf` of
 * createPdfReader, and `printPages(document)`, which prints and reads a document.
 */
export function setUpPdfBrowser() {
  const pdfBrowser = {};
  beforeAll(async () => {
    const browser = await launchChromium();
    const page = await browser.newPage();
    const readPdf = await createPdfReader(browser);
    const printPages = async (document) => readPdf(await printWithChromium(page, document));
    Object.assign(pdfBrowser, { browser, page, readPdf, printPages });
  });
  afterAll(() => pdfBrowser.browser.close());
  return pdfBrowser;
}
