import fc from 'fast-check';
import {
  buildLetterBlocks,
  findStaleCompany,
  joinBody,
  replaceCompany,
  splitBody,
} from '../../../app/resumes/applications/coverLetter';
import { getDocuments } from '../../../app/resumes/applications/documents';
import { formatLetterDate } from '../../../app/resumes/applications/letterPhrases';
import { LANGUAGES } from '../../../app/resumes/languages';
import { createMonth } from '../../../app/resumes/months';
import { buildApplication, buildResume } from '../../fixtures/factories';

const buildBlocks = (coverLetter, resumeValues) =>
  buildLetterBlocks(
    buildApplication({ coverLetter }),
    { resume: buildResume(resumeValues), entries: [] },
    '2026-03-09',
  );

test('prints the address, subject, greeting, paragraphs and signature in order', () => {
  const letter = {
    recipient: 'Imogen',
    greeting: 'Hi,',
    body: 'One.\n\n\n\nTwo.',
    closing: 'Best,',
  };
  expect(buildBlocks(letter).map(({ text }) => text)).toEqual([
    'Imogen\nBrightmoor Pay',
    'Application: Head of Product',
    'Hi,',
    'One.',
    'Two.',
    'Best,\nAlex Morgan',
  ]);
});

test('writes the date in the resume’s language', () => {
  expect(buildBlocks({ body: 'Hallo.' }, { language: 'de' })[0].note).toBe('9. März 2026');
});

test.each(Object.keys(LANGUAGES))('writes each month in %s as Intl does', (language) => {
  const locale = language === 'en' ? 'en-GB' : `${language}-u-ca-gregory-nu-latn`;
  const format = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const dates = Array.from({ length: 12 }, (_, index) => `${createMonth(2026, index)}-09`);
  const source = { resume: buildResume({ language }), entries: [] };
  expect(dates.map((date) => formatLetterDate(date, source))).toEqual(
    dates.map((date) => format.format(new Date(date))),
  );
});

test('dates a letter month first on a phone in the United States', () => {
  const application = buildApplication({ coverLetter: { body: 'Hello.' } });
  const { letter } = getDocuments(application, { resume: buildResume(), entries: [] }, 'US');
  expect(letter.letter.blocks[0].note).toMatch(/^[A-Z][a-z]+ \d+, \d{4}$/);
});

test('has no letter without a paragraph', () => {
  expect(buildBlocks({ greeting: 'Hi,', body: joinBody(['', ' ', '']) })).toEqual([]);
});

test('splitting a body into three parts loses no word', () => {
  const bodies = fc
    .array(fc.constantFrom('a', 'b', ' ', '\n', '\n\n', '\r\n'))
    .map((parts) => parts.join(''));
  const getWords = (text) => text.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(bodies, (body) => {
      expect(getWords(joinBody(splitBody(body)))).toEqual(getWords(body));
    }),
    { seed: 1 },
  );
});

test.each([
  ['I admire Quillon Health Ltd.', 'I admire Brightmoor.'],
  ['I see QUILLON HEALTH as a leader.', 'I see Brightmoor as a leader.'],
  ['Quillon’s app is why I chose Quillon.', 'Brightmoor’s app is why I chose Brightmoor.'],
])('replaces the other company in "%s"', (text, expectedText) => {
  expect(replaceCompany(text, 'Quillon Health Ltd', 'Brightmoor')).toBe(expectedText);
});

test.each([
  ['I would like to talk next week.', 'Next', 'Brightmoor'],
  ['I admire Quillon Labs.', 'Quillon Health', 'Quillon Labs'],
  ['I admire Quillon.', 'Quillon', 'Quillon Ltd'],
])('does not warn about "%s" after a letter to %s', (text, otherCompany, company) => {
  expect(findStaleCompany(text, [otherCompany], company)).toBeUndefined();
});
