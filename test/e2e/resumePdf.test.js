import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import { PAPER_SIZES } from '../../app/resumes/paperSizes';
import { getResumeContent } from '../../app/resumes/resumeContent';
import { SECTION_TITLES } from '../../app/resumes/sections';
import { createLongResume } from '../../dev/sample/sampleResumes';
import {
  INTERNATIONAL_RESUME,
  LONG_RESUME,
  LONG_WORD_RESUME,
  MINIMAL_RESUME,
  OVERSIZED_RESUME,
  TYPICAL_RESUME,
} from '../fixtures/resumes';
import { createSeededResume } from '../fixtures/seededResumes';
import {
  getBrokenParts,
  getEmptyFractions,
  getMissingWords,
  getPrintedWords,
  getTypedWords,
  splitWords,
} from '../support/pdfWords';
import { getRunsInMargins, setUpResumePrinting } from '../support/setUpResumePrinting';

const SAMPLES = {
  minimal: MINIMAL_RESUME,
  typical: TYPICAL_RESUME,
  '30-entry': LONG_RESUME,
  international: INTERNATIONAL_RESUME,
  'long-word': LONG_WORD_RESUME,
};
// One to four pages.
const SEEDED_JOB_COUNTS = [1, 5, 9, 13];
// Runs in the browser, so it is passed as source text that Babel leaves alone.
const LIST_UNREADABLE_ELEMENTS_SOURCE = `[...document.body.querySelectorAll('*')]
  .filter((element) => {
    const { fontVariantLigatures, letterSpacing, fontKerning } = getComputedStyle(element);
    return fontVariantLigatures !== 'none' || (parseFloat(letterSpacing) > 0 && fontKerning !== 'none');
  })
  .map((element) => element.outerHTML)`;

const { pdfBrowser, printResume } = setUpResumePrinting();

/** Returns the section headings that have no text below or beside them in their column. */
function getOrphanedHeadings(pages) {
  const titles = Object.values(SECTION_TITLES).map((title) => title.toUpperCase());
  return pages.flatMap(({ runs }) =>
    runs.filter(
      (run, index) => titles.includes(run.text.toUpperCase()) && !(runs[index + 1]?.y <= run.y + 2),
    ),
  );
}

describe.each(RESUME_TEMPLATE_IDS)('the %s template', (template) => {
  const cases = Object.keys(SAMPLES).flatMap((sampleName) =>
    Object.keys(PAPER_SIZES).map((paperSize) => [sampleName, paperSize]),
  );

  describe.each(cases)('%s resume on %s', (sampleName, paperSize) => {
    let pages;
    beforeAll(async () => {
      pages = await printResume(SAMPLES[sampleName], template, { paperSize });
    });

    test('has every word whole', () => {
      expect(getMissingWords(getTypedWords(SAMPLES[sampleName]), getPrintedWords(pages))).toEqual(
        [],
      );
    });

    test('ends no line with a hyphen, which extraction would drop', () => {
      expect(pages.flatMap((page) => page.text.match(/\S+-$/gm) ?? [])).toEqual([]);
    });

    test('has the size of the paper', () => {
      expect(Math.abs(pages[0].height - PAPER_SIZES[paperSize].height)).toBeLessThan(1.5);
    });

    test('keeps its margins on every page', () => {
      expect(getRunsInMargins(pages)).toEqual([]);
    });

    test('has no blank page', () => {
      expect(pages.filter((page) => page.runs.length === 0)).toEqual([]);
    });

    test('has no heading alone at the foot of a page', () => {
      expect(getOrphanedHeadings(pages)).toEqual([]);
    });

    if (template === 'ats') {
      test('reads in order', () => {
        const words = getTypedWords(SAMPLES[sampleName]);
        const matchedCount = getPrintedWords(pages).reduce(
          (count, word) => count + Number(word === words[count]),
          0,
        );
        expect(words.slice(matchedCount)).toEqual([]);
      });
    }
  });

  describe.each(Object.keys(PAPER_SIZES))('seeded resumes on %s', (paperSize) => {
    const samples = SEEDED_JOB_COUNTS.map((jobCount) => createSeededResume(jobCount, jobCount));
    const printSample = (sample) => printResume(sample, template, { paperSize });

    test('keep each word and address whole, and each section in one piece', async () => {
      for (const sample of samples) {
        const content = getResumeContent(sample.resume, sample.entries);
        expect(getBrokenParts(content, await printSample(sample))).toEqual([]);
      }
    });

    test('leave no page but the last more than a fifth empty', async () => {
      for (const sample of samples)
        expect(Math.max(0, ...getEmptyFractions(await printSample(sample)))).toBeLessThan(0.2);
    });
  });

  test('gives each part of a job and a degree its own run', async () => {
    const [{ runs }] = await printResume(TYPICAL_RESUME, template);
    expect(runs.map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        'nadia@example.com',
        'Tidewell Logistics',
        'Bristol',
        'Group Product Manager',
        'Jun 2018 – Feb 2022',
        'University of Aldwick',
        'BSc Economics',
      ]),
    );
  });

  test('fits the typical resume on one A4 page', async () => {
    expect(await printResume(TYPICAL_RESUME, template)).toHaveLength(1);
  });

  test('adds no page for a side column while the main column has room', async () => {
    expect(await printResume(LONG_WORD_RESUME, template)).toHaveLength(1);
  });

  test('has no ligatures, and no kerning in spaced text', async () => {
    const { resume, entries } = TYPICAL_RESUME;
    const { html } = buildResumeDocument({ ...resume, template }, entries, { paperSize: 'a4' });
    await pdfBrowser.page.setContent(html);
    expect(await pdfBrowser.page.evaluate(LIST_UNREADABLE_ELEMENTS_SOURCE)).toEqual([]);
  });

  test('adds no space inside a pair that kerning widens', async () => {
    const { resume, entries } = TYPICAL_RESUME;
    const personal = { ...resume.personal, email: 'ann_jones@example.com' };
    const pages = await printResume(
      { resume: { ...resume, personal, summary: 'Deputy (Staff)' }, entries },
      template,
    );
    const text = pages.map((page) => page.text).join('\n');
    expect(text.split(/\s/)).toEqual(expect.arrayContaining([personal.email, '(Staff)']));
  });

  test("starts with the person's name", async () => {
    expect(getPrintedWords(await printResume(TYPICAL_RESUME, template)).slice(0, 2)).toEqual([
      'NADIA',
      'WHITLOCK',
    ]);
  });

  test('prints a script tag as text', async () => {
    const [page] = await printResume(INTERNATIONAL_RESUME, template);
    expect(page.text.replace(/\s/g, '')).toContain('<script>alert("x")</script>');
  });

  test('has clickable contact details', async () => {
    const [page] = await printResume(TYPICAL_RESUME, template);
    expect(page.urls).toEqual([
      'mailto:nadia@example.com',
      'tel:+442079460123',
      'https://nadia.example.com/',
    ]);
  });

  test('clips nothing of oversized words, bullets and entries', async () => {
    const pages = await printResume(OVERSIZED_RESUME, template);
    const getCharacters = (words) => [...words.join('')];
    expect(getRunsInMargins(pages)).toEqual([]);
    expect(
      getMissingWords(
        getCharacters(getTypedWords(OVERSIZED_RESUME)),
        getCharacters(getPrintedWords(pages)),
      ),
    ).toEqual([]);
  });
});

test('a page target reduces the printed pages', async () => {
  const { resume, entries } = createLongResume(20);
  const countPages = async (pageTarget) =>
    (await printResume({ resume: { ...resume, pageTarget }, entries }, 'ats')).length;
  expect([await countPages(null), await countPages(1)]).toEqual([2, 1]);
});

test('a right-to-left sentence starts at the right of the Latin word that ends it', async () => {
  const resume = { ...TYPICAL_RESUME.resume, summary: 'ניהלתי צוות Google' };
  const [{ runs }] = await printResume({ ...TYPICAL_RESUME, resume }, 'ats');
  const getLeft = (text) => runs.find((run) => run.text.includes(text)).x;
  expect(getLeft('Google')).toBe(getLeft('SUMMARY'));
});

test('breaks a long entry between its bullets', async () => {
  const entry = {
    ...TYPICAL_RESUME.entries[0],
    bullets: Array(20).fill(`First ${'word '.repeat(110)}last`),
  };
  const pages = await printResume({ resume: MINIMAL_RESUME.resume, entries: [entry] }, 'ats');
  expect(new Set(pages.map((page) => splitWords(page.text).at(-1)))).toEqual(new Set(['LAST']));
});
