import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { getDocuments } from '../../app/resumes/applications/documents';
import { PAPER_SIZES } from '../../app/resumes/paperSizes';
import { buildApplication } from '../fixtures/factories';
import { TYPICAL_RESUME } from '../fixtures/resumes';
import { getEmptyFractions } from '../support/pdfWords';
import { getRunsInMargins, setUpResumePrinting } from '../support/setUpResumePrinting';

const { printResume } = setUpResumePrinting();

describe.each(RESUME_TEMPLATE_IDS)('the %s template', (template) => {
  describe.each(Object.keys(PAPER_SIZES))('a long cover letter on %s', (paperSize) => {
    const paragraphs = Array.from(
      { length: 14 },
      (_, index) =>
        `Paragraph ${index} is for maria.oconnor@example.com. ${TYPICAL_RESUME.resume.summary}`,
    );
    const application = buildApplication({
      coverLetter: {
        recipient: 'Zoë <b>Müller</b>',
        body: paragraphs.join('\n\n'),
        closing: 'Best,',
      },
    });
    const printDocument = (kind) => {
      const { letter, ...tailored } = getDocuments(application, TYPICAL_RESUME)[kind];
      return printResume(tailored, template, { paperSize, letter });
    };
    const getText = (pages) =>
      pages
        .map(({ text }) => text)
        .join(' ')
        .replace(/\s+/g, ' ');

    test('takes more than one page', async () => {
      expect((await printDocument('letter')).length).toBeGreaterThan(1);
    });

    test('keeps each word and address whole and in order', async () => {
      expect(getText(await printDocument('letter'))).toContain(paragraphs.join(' '));
    });

    test('has the header and the recipient as typed', async () => {
      expect(getText(await printDocument('letter'))).toMatch(
        /^Nadia Whitlock .*nadia@example\.com .*Zoë <b>Müller<\/b> /i,
      );
    });

    test('keeps its margins on every page', async () => {
      expect(getRunsInMargins(await printDocument('letter'))).toEqual([]);
    });

    test('leaves no page but the last more than a fifth empty', async () => {
      expect(Math.max(...getEmptyFractions(await printDocument('letter')))).toBeLessThan(0.2);
    });

    test('is followed by the resume in one PDF', async () => {
      const pages = [...(await printDocument('letter')), ...(await printDocument('resume'))];
      expect(getText(await printDocument('both'))).toBe(getText(pages));
    });
  });
});
