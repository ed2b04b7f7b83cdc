import { validate } from '@jsonresume/schema';
import fc from 'fast-check';
import { exportJsonResume } from '../../../app/resumes/jsonResume/exportJsonResume';
import { importJsonResume } from '../../../app/resumes/jsonResume/importJsonResume';
import { compactValue } from '../../../app/resumes/jsonResume/sourcePatch';
import { getResumeContent } from '../../../app/resumes/resumeContent';
import { getEntrySectionFields } from '../../../app/resumes/sections';
import { getHighlights } from '../../../app/resumes/highlights';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';
import { INTERNATIONAL_RESUME, MINIMAL_RESUME, TYPICAL_RESUME } from '../../fixtures/resumes';
import { SAMPLE_PATHS, importDocument, importJob, readSample } from './jsonResumeSamples';

const getSchemaErrors = (text) => validate(JSON.parse(text), (errors) => errors);
const exportDocument = (...parameters) => JSON.parse(exportJsonResume(...parameters));

/** Returns an import as the store would hold it. */
const toRecords = ({ resume, entries }) => [
  buildResume(resume),
  entries.map((entry) => buildResumeEntry(entry)),
];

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
    const records = toRecords(importJsonResume(readSample(samplePath)));
    expect(getSchemaErrors(exportJsonResume(...records))).toBeNull();
  });

  test.each(SAMPLE_PATHS)('%s keeps every value', (samplePath) => {
    const text = readSample(samplePath);
    expect(exportDocument(...toRecords(importJsonResume(text)))).toEqual(
      compactValue(JSON.parse(text)),
    );
  });

  test('an edited date replaces the day that the file had', () => {
    const [resume, [job]] = toRecords(importJob({ startDate: '2020-03-15' }));
    const { work } = exportDocument(resume, [{ ...job, startDate: '2021-04' }]);
    expect(work).toEqual([{ position: 'Baker', startDate: '2021-04' }]);
  });

  test('a hidden list of courses is not restored from the file', () => {
    const [resume, [study]] = toRecords(
      importDocument({ education: [{ area: 'Law', courses: ['Tort'] }] }),
    );
    const hiddenBulletIds = getHighlights(study).map(({ id }) => id);
    expect(exportJsonResume(resume, [{ ...study, hiddenBulletIds }])).not.toContain('Tort');
  });

  test('keeps "Present" on an entry without a start date', () => {
    const text = exportJsonResume(buildResume(), [buildResumeEntry({ current: true })]);
    expect(importJsonResume(text).entries[0].current).toBe(true);
  });

  test('keeps what is hidden, as hidden, when asked to', () => {
    const job = buildResumeEntry({
      hidden: true,
      bullets: ['A', 'B'],
      bulletIds: ['a', 'b'],
      hiddenBulletIds: ['b'],
    });
    const [entry] = importJsonResume(
      exportJsonResume(buildResume(), [job], { includesHidden: true }),
    ).entries;
    expect([entry.hidden, ...getHighlights(entry).map(({ hidden }) => hidden)]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('prints the same content for any sections, dates and language', () => {
    const text = fc.constantFrom('', 'Tide', 'A, B', '**x**', 'Żółć 山');
    const month = fc.constantFrom(null, '2019-01', '2020-07', '2021-12');
    const precision = fc.constantFrom('month', 'year');
    const sectionIds = [
      'summary',
      'experience',
      'education',
      'language',
      'certification',
      'project',
      'volunteering',
      'award',
      'publication',
      'interests',
      'talks',
    ];
    const entry = fc.record({
      sectionId: fc.constantFrom(...sectionIds.slice(1)),
      heading: text.filter(Boolean),
      subheading: text,
      place: text,
      level: text,
      description: text,
      url: fc.constantFrom('', 'example.com/a'),
      startDate: month,
      startPrecision: precision,
      endDate: month,
      endPrecision: precision,
      current: fc.boolean(),
      bullets: fc.array(text, { maxLength: 3 }),
    });
    const resumeValues = fc.record({
      language: fc.constantFrom(null, 'de', 'he'),
      sections: fc
        .tuple(fc.shuffledSubarray(sectionIds, { minLength: sectionIds.length }), text)
        .map(([ids, title]) => ids.map((id) => ({ id, title }))),
    });
    const printContent = (resume, entries) =>
      JSON.stringify(getResumeContent(resume, entries), (key, value) =>
        ['id', 'bulletIds'].includes(key) ? undefined : value,
      );
    fc.assert(
      fc.property(resumeValues, fc.array(entry), (values, entryValues) => {
        const resume = buildResume({ summary: 'Baker', ...values });
        const entries = entryValues.map(({ sectionId, ...fields }, order) =>
          buildResumeEntry({ ...fields, ...getEntrySectionFields(sectionId), order }),
        );
        const exportedText = exportJsonResume(resume, entries);
        expect(getSchemaErrors(exportedText)).toBeNull();
        expect(printContent(...toRecords(importJsonResume(exportedText)))).toBe(
          printContent(resume, entries),
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('a list in a job’s summary', () => {
  const summary = 'My duties:\n- Ran the ovens\n- Hired four';

  test('becomes its highlights', () => {
    expect(importJob({ summary }).entries).toMatchObject([
      { description: 'My duties:', bullets: ['Ran the ovens', 'Hired four'] },
    ]);
  });

  test('is exported as it was written', () => {
    expect(exportDocument(...toRecords(importJob({ summary }))).work).toEqual([
      { position: 'Baker', summary },
    ]);
  });
});
