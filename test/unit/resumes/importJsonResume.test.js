import fc from 'fast-check';
import { importJsonResume } from '../../../app/resumes/jsonResume/importJsonResume';
import {
  MAX_IMPORT_BYTE_COUNT,
  ResumeImportError,
} from '../../../app/resumes/imports/importedResume';
import { formatEntryDates } from '../../../app/resumes/months';
import { SAMPLE_PATHS, importDocument, importJob, readSample } from './jsonResumeSamples';

describe('import', () => {
  test.each(SAMPLE_PATHS)('takes every job of %s', (samplePath) => {
    const text = readSample(samplePath);
    const jobs = importJsonResume(text).entries.filter(({ section }) => section === 'experience');
    expect(jobs.map(({ heading }) => heading)).toEqual(
      JSON.parse(text).work.map(({ position }) => position),
    );
  });

  test('lists the sections and fields that it leaves out', () => {
    const { notices } = importDocument({
      basics: { name: 'Alex', image: 'a.png' },
      patents: [{ title: 'Best' }],
      projects: [],
      meta: { version: '1' },
    });
    expect(notices).toEqual(['Personal info: photo', 'Patents (1 entry)']);
  });

  test.each([
    '2020-03-15',
    '2020-03',
    '2020/3',
    '03/2020',
    'March 2020',
    '15 Mar 2020',
    'March 15, 2020',
    '28.03.2020',
    '3/28/2020',
    'März 2020',
    '2020-03-01T00:00:00Z',
  ])('reads the date %s', (startDate) => {
    expect(importJob({ startDate }).entries[0].startDate).toBe('2020-03');
  });

  test.each([undefined, null, '', 'Present'])('reads the end date %p as current', (endDate) => {
    expect(importJob({ startDate: '2020-03', endDate }).entries[0].current).toBe(true);
  });

  test.each([
    [
      { startDate: '01/02/2020' },
      'Baker: the month of “01/02/2020” is unclear, so only the year was kept',
    ],
    [{ startDate: 'soon' }, 'Baker: the start date “soon” isn’t a date like 2020-03'],
    [
      { startDate: '2020-03', endDate: '2019-03' },
      'Baker: the end date 2019-03 is before the start date',
    ],
  ])('reports the dates %j', (dates, expected) => {
    expect(importJob(dates).notices).toEqual([expected]);
  });

  test('gives no month to a year', () => {
    expect(formatEntryDates(importJob({ startDate: 2011, endDate: '2014' }).entries[0])).toBe(
      '2011 – 2014',
    );
  });

  test.each(['score', 'gpa'])('reads the grade in %s', (key) => {
    expect(importDocument({ education: [{ area: 'Law', [key]: 3.4 }] }).entries[0].level).toBe(
      '3.4',
    );
  });

  test('makes a group of a skill that has keywords', () => {
    const { entries } = importDocument({
      skills: [{ name: 'Web', keywords: ['CSS', 'SQL'] }, { name: 'Excel' }],
    });
    expect(entries.map(({ group, heading }) => [group, heading])).toEqual([
      ['Web', 'CSS'],
      ['Web', 'SQL'],
      ['', 'Excel'],
    ]);
  });

  test('removes inline Markdown', () => {
    const { entries } = importJob({
      highlights: ['**Led** [a team](https://example.com) of 2*3*4'],
    });
    expect(entries[0].bullets).toEqual(['Led a team (https://example.com) of 2*3*4']);
  });

  test('accepts a byte order mark', () => {
    expect(importJsonResume('\ufeff{"basics":{"name":"Alex"}}').resume.personal.name).toBe('Alex');
  });

  test.each([
    ['an extra comma', '{"basics":{},}', 'isn’t valid JSON'],
    ['another builder’s file', '{"sections":{"skills":{"items":[]}}}', 'Reactive Resume'],
    ['a list', '[]', 'isn’t in the JSON Resume format'],
    ['unrelated JSON', '{"name":"package"}', 'no personal info or entries'],
    ['a backup', '{"format":"app-backup"}', 'Restore in Settings'],
    [
      'a wrong type',
      '{"work":[{"highlights":"One"}]}',
      '“work › item 1 › highlights” must be a list',
    ],
    [
      'too many entries',
      JSON.stringify({ work: Array(501).fill({ name: 'A' }) }),
      'The limit is 500',
    ],
    ['a large file', ' '.repeat(MAX_IMPORT_BYTE_COUNT + 1), 'larger than 1 MB'],
  ])('refuses %s', (_, text, message) => {
    expect(() => importJsonResume(text)).toThrow(message);
  });

  test('fails only with a ResumeImportError, whatever the sections hold', () => {
    const sections = fc.dictionary(
      fc.constantFrom('basics', 'work', 'skills', 'other'),
      fc.jsonValue(),
    );
    const isHandled = (jsonResume) => {
      try {
        return Array.isArray(importDocument(jsonResume).entries);
      } catch (error) {
        return error instanceof ResumeImportError;
      }
    };
    fc.assert(fc.property(sections, isHandled), { seed: 1, numRuns: 200 });
  });
});

test('courses that are sentences become one highlight each', () => {
  const courses = ['Studied doughs.', 'Baked with rye.'];
  const { entries } = importDocument({ education: [{ institution: 'Aldwick', courses }] });
  expect(entries[0].bullets).toEqual(courses);
});
