import { RESUME_TEMPLATE_IDS } from '../../../app/records/resumeSchemas';
import { ACCENTS } from '../../../app/resumes/design';
import { getEntrySectionId } from '../../../app/resumes/sections';
import { buildResumeEntry } from '../../fixtures/factories';
import { LONG_RESUME, OVERSIZED_RESUME } from '../../fixtures/resumes';
import { createSeededResume } from '../../fixtures/seededResumes';
import { getItems, getTexts, layOut } from './layoutItems';

const A4_HEIGHT = 1122;
const SEEDED_RESUMES = Array.from({ length: 25 }, (_, seed) => createSeededResume(seed, 10));

const findText = (pages, text) => getItems(pages, 'text').find((item) => item.text === text);
const buildEntries = (entryValues) =>
  entryValues.map((values, order) => buildResumeEntry({ order, ...values }));
const buildSkills = (count) =>
  buildEntries(
    Array.from({ length: count }, (_, index) => ({ section: 'skill', heading: `Skill${index}` })),
  );

function findOverlaps(page) {
  const texts = getItems([page], 'text');
  const isOverlapping = (first, second) =>
    Math.abs(first.y - second.y) < Math.min(first.style.size, second.style.size) &&
    first.x < second.x + second.width &&
    second.x < first.x + first.width;
  return texts.filter((item, index) =>
    texts.slice(0, index).some((other) => isOverlapping(item, other)),
  );
}

describe.each(RESUME_TEMPLATE_IDS)('the %s template', (template) => {
  test.each([
    { textSize: 9.5, spacing: 'tight' },
    { textSize: 12, spacing: 'roomy', photoUri: 'images/a.jpg' },
  ])('overlaps no text with %j', (design) => {
    for (const { resume, entries } of [createSeededResume(1, 8), OVERSIZED_RESUME])
      expect(layOut({ ...resume, ...design, template }, entries).flatMap(findOverlaps)).toEqual([]);
  });

  test('leaves no page but the last more than a fifth empty', () => {
    for (const { resume, entries } of SEEDED_RESUMES) {
      for (const page of layOut({ ...resume, template }, entries).slice(0, -1)) {
        const lowestBaseline = Math.max(...getItems([page], 'text').map(({ y }) => y));
        expect(lowestBaseline).toBeGreaterThan(0.8 * A4_HEIGHT);
      }
    }
  });

  test.each(['maria.oconnor@example.com', 'wolfgang.wimmer-mommsen@mwm-maschinenbau.example.com'])(
    'keeps %s on one line',
    (email) => {
      expect(getTexts(layOut({ template, personal: { name: 'Maria', email } }))).toContain(email);
    },
  );

  test('keeps the place of each role when they differ', () => {
    const entries = buildEntries(
      ['Leeds', 'York'].map((place) => ({ subheading: 'Larkfield', place })),
    );
    expect(getTexts(layOut({ template }, entries)).join(' ')).toMatch(/Leeds.*York/);
  });

  test('prints the label of a skill group before its skills', () => {
    const entries = buildEntries([{}, { section: 'skill', heading: 'SQL', group: 'Tools' }]);
    expect(getTexts(layOut({ template }, entries)).join(' ')).toMatch(/ Tools: (?:› )?SQL$/);
  });

  test('prints the dates of a job without a title below its employer', () => {
    const entries = buildEntries([
      { heading: '', subheading: 'Larkfield', startDate: '2021-02', current: true },
    ]);
    const pages = layOut({ template }, entries);
    expect(findText(pages, 'Feb 2021 – Present').x).toBe(findText(pages, 'Larkfield').x);
  });

  test('links the address of an entry', () => {
    const entries = buildEntries([{ extraSectionId: 'project', url: 'https://example.org/tides' }]);
    expect(findText(layOut({ template }, entries), 'example.org/tides').url).toBe(
      'https://example.org/tides',
    );
  });

  test('puts the marker of a Hebrew highlight at its right', () => {
    const pages = layOut({ template, language: 'he' }, buildEntries([{ bullets: ['ניהול צוות'] }]));
    const { x, width } = findText(pages, 'ניהול צוות');
    expect(findText(pages, '•').x).toBeGreaterThan(x + width);
  });

  test('keeps a phone number left to right in an Arabic resume', () => {
    const personal = { name: 'ليلى', phone: '+971 4 555 0100' };
    const pages = layOut({ template, language: 'ar', personal });
    expect(findText(pages, personal.phone).direction).toBe('ltr');
  });
});

test('Modern has a full sidebar on every page', () => {
  const pages = layOut({ template: 'modern', accent: 'blue' }, LONG_RESUME.entries);
  const sidebar = { x: 0, y: 0, height: A4_HEIGHT, color: ACCENTS.blue.dark };
  expect(pages.map(({ items }) => items[0])).toMatchObject([sidebar, sidebar, sidebar]);
});

test.each(['modern', 'executive'])('%s adds no page for 60 skills', (template) => {
  expect(layOut({ template }, [buildResumeEntry(), ...buildSkills(60)])).toHaveLength(1);
});

test.each(['ats', 'classic'])('%s starts no job in the first two lines of a page', (template) => {
  for (const { resume, entries } of SEEDED_RESUMES) {
    const jobs = entries.filter((entry) => getEntrySectionId(entry) === 'experience');
    const employers = jobs.map(({ subheading }) => subheading);
    for (const page of layOut({ ...resume, template }, entries)) {
      const firstTexts = getTexts([page])
        .filter((text) => text !== '•')
        .slice(0, 2);
      expect(firstTexts.filter((text) => employers.includes(text))).toEqual([]);
    }
  }
});

test('Executive prints education in the main column when there is no experience', () => {
  const pages = layOut({ template: 'executive' }, buildEntries([{ section: 'education' }]));
  expect(findText(pages, 'EDUCATION').x).toBe(getItems(pages, 'text')[0].x);
});

describe('consecutive roles at one employer', () => {
  const entries = buildEntries(
    ['Director', 'Manager'].map((heading) => ({
      heading,
      subheading: 'Larkfield',
      place: 'Leeds',
    })),
  );

  test.each(['modern', 'clean', 'executive'])('print under one name in %s', (template) => {
    expect(getTexts(layOut({ template }, entries)).slice(-6)).toEqual([
      'Larkfield',
      '|',
      'Leeds',
      'Director',
      '◦',
      'Manager',
    ]);
  });

  test.each(['ats', 'classic'])('name it again beside the title in %s, for parsers', (template) => {
    expect(getTexts(layOut({ template }, entries)).slice(-8).join(' ')).toBe(
      'Larkfield | Leeds Director ◦ Manager | Larkfield',
    );
  });

  test('repeat it above a title that leaves no room', () => {
    const heading =
      'Regional Manager of Warehousing, Distribution and Returns for Northern England and Wales';
    const pages = layOut({ template: 'ats' }, [entries[0], { ...entries[1], heading }]);
    expect(getTexts(pages).slice(-4)).toEqual(['Larkfield', '|', 'Leeds', heading]);
  });

  test('print a link that they share once, beside the name', () => {
    const linkedEntries = entries.map((entry) => ({ ...entry, url: 'https://larkfield.example' }));
    expect(
      getTexts(layOut({ template: 'modern' }, linkedEntries))
        .slice(-8)
        .join(' '),
    ).toBe('Larkfield | Leeds | larkfield.example Director ◦ Manager');
  });
});

test('a long place does not wrap the name of its employer', () => {
  const subheading = 'Larkfield Telecommunications Group';
  const entries = buildEntries([
    { subheading, place: '5120 Harbour Street West, Toronto, Ontario, Canada' },
  ]);
  expect(getTexts(layOut({ template: 'modern' }, entries))).toContain(subheading);
});

test('entries with nothing but a name print as a list', () => {
  const entries = buildEntries(
    ['Chess', 'Rowing'].map((heading) => ({
      section: 'certification',
      extraSectionId: 'hobbies',
      heading,
      subheading: '',
      place: '',
    })),
  );
  expect(getTexts(layOut({ template: 'ats' }, entries)).slice(-4)).toEqual([
    '•',
    'Chess',
    '•',
    'Rowing',
  ]);
});

test.each(['NHS', 'Larkfield Education', 'The Worshipful Company of Bakers of the City'])(
  'ATS-Friendly does not leave %s alone on its line',
  (subheading) => {
    const entries = buildEntries([{ subheading, place: '', startDate: '2019-03', current: true }]);
    const pages = layOut({ template: 'ats' }, entries);
    expect(findText(pages, '▪').y).toBe(findText(pages, subheading).y);
  },
);

test('dates follow their titles in a section that has an undated entry', () => {
  const entries = buildEntries([
    { heading: 'Director', subheading: 'Larkfield', startDate: '2019-03', current: true },
    { heading: 'Tutor', subheading: 'Self-employed', startDate: null, endDate: null },
  ]);
  expect(getTexts(layOut({ template: 'ats' }, entries)).join(' ')).toContain(
    'Director | Mar 2019 – Present',
  );
});
