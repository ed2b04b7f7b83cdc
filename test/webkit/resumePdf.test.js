import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { getDocuments } from '../../app/resumes/applications/documents';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import { PAPER_SIZES } from '../../app/resumes/paperSizes';
import { getResumeContent } from '../../app/resumes/resumeContent';
import { buildApplication } from '../fixtures/factories';
import { LONG_RESUME, TYPICAL_RESUME } from '../fixtures/resumes';
import {
  getBrokenParts,
  getEmptyFractions,
  getMissingWords,
  getPrintedWords,
  getTypedWords,
  splitWords,
} from '../support/pdfWords';
import { setUpPdfBrowser } from '../support/setUpPdfBrowser';
import { printWithWebKit } from './printWithWebKit';

const pdfBrowser = setUpPdfBrowser();

function printAsIos({ resume, entries, letter }, { template, paperSize }) {
  const resumeDocument = buildResumeDocument({ ...resume, template }, entries, {
    paperSize,
    letter,
  });
  return pdfBrowser.readPdf(printWithWebKit(resumeDocument));
}

describe.each(RESUME_TEMPLATE_IDS)('the %s template in WebKit', (template) => {
  test('fits the typical resume on one A4 page', async () => {
    expect(await printAsIos(TYPICAL_RESUME, { template, paperSize: 'a4' })).toHaveLength(1);
  });

  describe('a long cover letter', () => {
    const paragraphs = Array(14).fill(TYPICAL_RESUME.resume.summary);
    let pages;
    beforeAll(async () => {
      const application = buildApplication({ coverLetter: { body: paragraphs.join('\n\n') } });
      const { letter } = getDocuments(application, TYPICAL_RESUME);
      pages = await printAsIos(letter, { template, paperSize: 'letter' });
    });

    test('keeps each word whole and in order', () => {
      expect(getPrintedWords(pages).join(' ')).toContain(
        splitWords(paragraphs.join(' ')).join(' '),
      );
    });

    test('leaves no page but the last more than a fifth empty', () => {
      expect(Math.max(...getEmptyFractions(pages))).toBeLessThan(0.2);
    });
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

    test('keeps each section in one piece', () => {
      const content = getResumeContent(LONG_RESUME.resume, LONG_RESUME.entries);
      expect(getBrokenParts(content, pages)).toEqual([]);
    });

    test('leaves no page but the last more than a fifth empty', () => {
      expect(Math.max(...getEmptyFractions(pages))).toBeLessThan(0.2);
    });

    test('has every word whole', () => {
      expect(getMissingWords(getTypedWords(LONG_RESUME), getPrintedWords(pages))).toEqual([]);
    });
  });
});
