import { RESUME_TEMPLATE_IDS } from '../../app/records/resumeSchemas';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import {
  importParsedResume,
  parseResumeText,
} from '../../app/resumes/imports/text/parseResumeText';
import { getResumeContent } from '../../app/resumes/resumeContent';
import { CAREER_RESUME } from '../fixtures/careerResume';
import { buildResume, buildResumeEntry } from '../fixtures/factories';
import { buildSparseResume, IRREGULAR_RESUME } from '../fixtures/irregularResume';
import { TYPICAL_RESUME } from '../fixtures/resumes';
import { ARABIC_RESUME, HEBREW_RESUME } from '../fixtures/rightToLeftResumes';
import { createSeededResume, SEEDED_LANGUAGE_CODES } from '../fixtures/seededResumes';
import { setUpPdfBrowser } from '../support/setUpPdfBrowser';

const SAMPLES = {
  typical: TYPICAL_RESUME,
  career: CAREER_RESUME,
  irregular: IRREGULAR_RESUME,
  Arabic: ARABIC_RESUME,
  Hebrew: HEBREW_RESUME,
  German: { ...CAREER_RESUME, resume: { ...CAREER_RESUME.resume, language: 'de' } },
  ...Object.fromEntries(
    SEEDED_LANGUAGE_CODES.map((languageCode, index) => [
      `seeded ${languageCode}`,
      createSeededResume(index, index + 1, languageCode),
    ]),
  ),
};

const JOB = [
  'experience',
  { heading: 'Buyer', subheading: 'Larkfield', startDate: '2021-02', current: true },
];
const SCHOOL = {
  heading: 'Diploma in Baking and Pastry',
  subheading: 'Instituto Nacional de Panificação',
};
const LONG_PLACE = 'Vila Nova de Arlo, Upper Tern Valley, Portugal';
const repeatAround = (mark) => Array(40).fill('stock').join(mark);
const listSkills = (group, ...headings) => headings.map((heading) => ['skill', { group, heading }]);

const ENTRY_CASES = {
  'a skill with a comma': [
    ...listSkills('Site', 'Health, Safety and Environment', 'First Aid'),
    ...listSkills('Office', 'Budgets up to $250,000', 'Rotas'),
  ],
  'a skill with a comma among many': listSkills(
    'Site',
    'Health, Safety and Environment',
    ...Array.from({ length: 45 }, (_, index) => `Tool ${index}`),
  ),
  'a language with a comma': [
    ['language', { heading: 'Chinese, Mandarin', level: 'Fluent' }],
    ['language', { heading: 'English' }],
  ],
  'long skill group names': [
    ...listSkills('Planning, Budgeting, and Forecasting for Regional Timber Yards', 'Excel', 'SAP'),
    ...listSkills('Customer Relationship Management', 'Salesforce', 'Cold Calling and Prospecting'),
    ...listSkills('Tools', 'Jira', 'Miro'),
  ],
  ...Object.fromEntries(
    ['Final mark: Distinction', 'Abschlussnote: 1,3', 'Mention Très Bien'].map((level) => [
      `the grade "${level}"`,
      [['education', { ...SCHOOL, level, startDate: '2010-09', endDate: '2013-06' }]],
    ]),
  ),
  'undated certifications': [
    ['certification', { heading: 'Manual Handling', subheading: 'ROSPA' }],
    ['certification', { heading: 'Safe Operation of Counterbalance Trucks' }],
    [
      'certification',
      {
        heading: 'Chartered Timber Buyer (Softwood)',
        subheading: 'Northern Guild of Timber Merchants',
      },
    ],
    ['certification', { heading: 'First Aid', subheading: 'Tern Trust', startDate: '2022-06' }],
  ],
  'a job with a short description and no title': [
    ['experience', { subheading: 'Tern Bakery', description: 'Family business' }],
  ],
  'a job with a place and no title': [
    ['experience', { subheading: 'Tern Bakery', place: 'Leeds', description: 'Family business' }],
  ],
  'a further role without a title': [
    ['experience', { subheading: 'Larkfield', description: 'Summer work' }],
  ],
  'a job with a short description and no employer': [
    ['experience', { heading: 'Sales Assistant', description: 'Market stalls' }],
  ],
  'a school with a wrapped place': [
    ['education', { ...SCHOOL, place: LONG_PLACE, startDate: '2010-09', endDate: '2013-06' }],
  ],
  'an undated school with a wrapped place': [['education', { ...SCHOOL, place: LONG_PLACE }]],
  'names that contain marks': [
    ['experience', { heading: 'Lead — Goods ◦ In', subheading: 'Tern ▪ Co — North' }],
    ['certification', { heading: 'Timber Grading Course — Level Two', subheading: 'BMF — North' }],
  ],
  'a highlight that starts with a dash': [
    ['project', { heading: 'Tides', bullets: ['— and back'] }],
  ],
  'wrapped highlights that contain marks': [
    [
      'project',
      { heading: 'Tides', bullets: [' ▪ ', ' ◦', ' — ', ' › ', ' · '].map(repeatAround) },
    ],
  ],
};

const pdfBrowser = setUpPdfBrowser();

/** Returns the printable content without ids. A side column changes the order of the sections. */
function getComparableContent({ resume, entries }) {
  const { sections, ...header } = getResumeContent(resume, entries);
  const content = {
    ...header,
    sections: Object.fromEntries(sections.map((section) => [section.title, section])),
  };
  return JSON.parse(
    JSON.stringify(content, (key, value) =>
      ['id', 'bulletIds'].includes(key) ? undefined : value,
    ),
  );
}

/** Returns the { resume, entries } that the text of the printed sample imports as. */
async function reimportResume({ resume, entries }, template) {
  const resumeDocument = buildResumeDocument({ ...resume, template }, entries, { paperSize: 'a4' });
  const pages = await pdfBrowser.printPages(resumeDocument);
  const imported = importParsedResume(parseResumeText(pages.map(({ text }) => text).join('\n')));
  return {
    resume: buildResume(imported.resume),
    entries: imported.entries.map((entry) => buildResumeEntry(entry)),
  };
}

describe.each(RESUME_TEMPLATE_IDS)('the text of a PDF in the %s template', (template) => {
  test.each(Object.entries(SAMPLES))('gives the %s resume back', async (_, sample) => {
    const imported = await reimportResume(sample, template);
    expect(getComparableContent(imported)).toEqual(getComparableContent(sample));
  });

  test.each(Object.entries(ENTRY_CASES))('gives back %s', async (_, entryValues) => {
    const sample = buildSparseResume([JOB, ...entryValues]);
    const imported = await reimportResume(sample, template);
    expect(getComparableContent(imported)).toEqual(getComparableContent(sample));
  });

  test('keeps an ungrouped skill out of the group before it', async () => {
    const sample = buildSparseResume([
      JOB,
      ['skill', { heading: 'SQL', group: 'Data' }],
      ['skill', { heading: 'Docker' }],
    ]);
    const { entries } = await reimportResume(sample, template);
    expect(entries.find(({ heading }) => heading === 'Docker').group).toBe('');
  });

  test("keeps a description's list in the description", async () => {
    const description = '— Stock\n▪ Tills\n◦ Returns';
    const sample = buildSparseResume([JOB, ['project', { heading: 'Shop', description }]]);
    const { entries } = await reimportResume(sample, template);
    expect(entries.slice(1)).toMatchObject([
      { heading: 'Shop', description: '– Stock\n– Tills\n– Returns' },
    ]);
  });
});
