import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { validate } from '@jsonresume/schema';
import fc from 'fast-check';
import { exportJsonResume } from '../../../app/resumes/jsonResume/exportJsonResume';
import {
  importJsonResume,
  MAX_IMPORT_BYTE_COUNT,
  ResumeImportError,
} from '../../../app/resumes/jsonResume/importJsonResume';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';
import { INTERNATIONAL_RESUME, MINIMAL_RESUME, TYPICAL_RESUME } from '../../fixtures/resumes';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('@jsonresume/schema'));
const SAMPLE_PATHS = [
  'sample.resume.json',
  ...readdirSync(path.join(PACKAGE_DIRECTORY, 'examples')).map((name) => `examples/${name}`),
];

const readSample = (samplePath) => readFileSync(path.join(PACKAGE_DIRECTORY, samplePath), 'utf8');
const getSchemaErrors = (text) => validate(JSON.parse(text), (errors) => errors);
const importDocument = (jsonResume) => importJsonResume(JSON.stringify(jsonResume));
const importJob = (job) => importDocument({ work: [{ position: 'Baker', ...job }] });

describe('export', () => {
  test.each(Object.entries({ MINIMAL_RESUME, TYPICAL_RESUME, INTERNATIONAL_RESUME }))(
    '%s follows the schema',
    (_, { resume, entries }) => {
      expect(getSchemaErrors(exportJsonResume(resume, entries))).toBeNull();
    },
  );

  test('leaves out a hidden entry', () => {
    const text = exportJsonResume(buildResume(), [buildResumeEntry({ hidden: true })]);
    expect(JSON.parse(text)).toEqual({ basics: { name: 'Alex Morgan' } });
  });

  test("keeps a skill's subheading as a keyword", () => {
    const entries = [buildResumeEntry({ section: 'skill', heading: 'Cloud', subheading: 'AWS' })];
    expect(JSON.parse(exportJsonResume(buildResume(), entries)).skills).toEqual([
      { name: 'Cloud', keywords: ['AWS'] },
    ]);
  });

  test('does not turn a finished job without an end date into a current one', () => {
    const text = exportJsonResume(buildResume(), [buildResumeEntry({ startDate: '2020-05' })]);
    expect(importJsonResume(text).entries[0].current).toBe(false);
  });
});

describe('round trip', () => {
  test('keeps every entry of a typical resume', () => {
    const { resume, entries } = TYPICAL_RESUME;
    expect(importJsonResume(exportJsonResume(resume, entries))).toMatchObject({
      entries: entries.map(({ id, ...entry }) => entry),
      notices: [],
    });
  });

  test('keeps any text of a job', () => {
    const texts = fc
      .fullUnicodeString({ minLength: 1 })
      .map((text) => `a${text.replace(/[\r\n]/g, '')}z`);
    fc.assert(
      fc.property(
        fc.record({ heading: texts, subheading: texts, place: texts, bullets: fc.array(texts) }),
        (job) => {
          const text = exportJsonResume(buildResume(), [buildResumeEntry(job)]);
          expect(importJsonResume(text).entries).toMatchObject([job]);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });

  test.each(SAMPLE_PATHS)('%s is valid after an import and an export', (samplePath) => {
    const { resume, entries } = importJsonResume(readSample(samplePath));
    expect(getSchemaErrors(exportJsonResume(resume, entries))).toBeNull();
  });
});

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
      awards: [{ title: 'Best' }],
      projects: [],
      meta: { version: '1' },
    });
    expect(notices).toEqual(['Personal info: photo', 'Awards (1 entry)']);
  });

  test.each(['2020-03-15', '2020-03', '2020/3', '03/2020', 'March 2020', '2020-03-01T00:00:00Z'])(
    'reads the date %s',
    (startDate) => {
      expect(importJob({ startDate }).entries[0].startDate).toBe('2020-03');
    },
  );

  test.each([undefined, null, '', 'Present'])('reads the end date %p as current', (endDate) => {
    expect(importJob({ startDate: '2020-03', endDate }).entries[0].current).toBe(true);
  });

  test.each([
    [{ startDate: '01/02/2020' }, 'Baker: the start date “01/02/2020” isn’t in the form YYYY-MM'],
    [{ startDate: 2020 }, 'Baker: the start date 2020 has no month and was set to Jan'],
    [
      { startDate: '2020-03', endDate: '2019-03' },
      'Baker: the end date 2019-03 is before the start date',
    ],
  ])('reports the dates %j', (dates, expected) => {
    expect(importJob(dates).notices).toEqual([expected]);
  });

  test('reports the month that it gives to a year of education', () => {
    expect(importDocument({ education: [{ area: 'Law', endDate: '2020' }] }).notices).toEqual([
      'Law: the end date 2020 has no month and was set to Dec',
    ]);
  });

  test('makes one skill of each keyword, without repeats', () => {
    const { entries } = importDocument({
      skills: [{ name: 'Web', keywords: ['CSS', 'SQL'] }, { name: 'SQL' }],
    });
    expect(entries.map(({ heading }) => heading)).toEqual(['Web', 'CSS', 'SQL']);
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
    ['a PDF', '%PDF-1.7', 'isn’t valid JSON'],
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
      JSON.stringify({ work: Array(301).fill({ name: 'A' }) }),
      'The limit is 300',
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
