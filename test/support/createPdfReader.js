import path from 'node:path';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../node_modules/pdfjs-dist/build');

// Runs in the browser, so it is passed as source text that Babel leaves alone.
const READ_PAGES_SOURCE = `async (base64) => {
  const pdf = await pdfjsLib.getDocument({ data: atob(base64) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const annotations = await page.getAnnotations();
    pages.push({ view: page.view, items, urls: annotations.map(({ unsafeUrl }) => unsafeUrl) });
  }
  await pdf.destroy();
  return pages;
}`;

function toPage({ view: [, , width, height], items, urls }) {
  return {
    width,
    height,
    urls,
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    runs: items
      .filter((item) => item.str.trim())
      .map((item) => ({
        text: item.str,
        x: item.transform[4],
        y: item.transform[5],
        width: item.width,
      })),
  };
}

/**
 * Returns readPdf(bytes) -> [{ width, height, text, runs, urls }], one item a page, in points from
 * the bottom left. pdf.js is an ES module, which Jest cannot load, so it runs in `browser`.
 */
export async function createPdfReader(browser) {
  const page = await browser.newPage();
  for (const fileName of ['pdf.worker.mjs', 'pdf.mjs']) {
    await page.addScriptTag({ path: path.join(BUILD_DIRECTORY, fileName), type: 'module' });
  }
  await page.waitForFunction('globalThis.pdfjsLib && globalThis.pdfjsWorker');
  return async (bytes) =>
    (await page.evaluate(`(${READ_PAGES_SOURCE})("${bytes.toString('base64')}")`)).map(toPage);
}
