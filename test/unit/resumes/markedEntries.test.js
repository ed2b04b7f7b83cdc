import { parseResumeText } from '../../../app/resumes/imports/text/parseResumeText';

const HEADER = 'Ana Reyes\nAnalyst\nana@example.com';
const parseLines = (...lines) => parseResumeText([HEADER, ...lines].join('\n'));
const getEntries = (parsed, sectionId) =>
  parsed.sections.find(({ id }) => id === sectionId).entries;
const getYears = (parsed, sectionId) =>
  getEntries(parsed, sectionId).map(({ startDate }) => startDate?.slice(0, 4));

describe('dates that Poppler copies apart from their entries', () => {
  const JOBS = ['EXPERIENCE', '▪ Larkfield', 'Analyst', '▪ Tern', 'Clerk'];
  const DATES = ['', '2020 – 2022', '', '2016 – 2019'];

  test('are matched in order', () => {
    expect(getYears(parseLines(...JOBS, ...DATES), 'experience')).toEqual(['2020', '2016']);
  });

  test('are no skills', () => {
    const parsed = parseLines(...JOBS, 'SKILLS', 'SQL', ...DATES);
    expect(getEntries(parsed, 'skill').map(({ heading }) => heading)).toEqual(['SQL']);
  });

  test('skip the undated entries of a later section', () => {
    const parsed = parseLines(...JOBS, 'AWARDS', '▪ Gold | 2018', '▪ Silver', '▪ Bronze', ...DATES);
    expect(getYears(parsed, 'award')).toEqual(['2018', undefined, undefined]);
  });

  test('stay unassigned if no entry lacks them', () => {
    expect(parseLines(...JOBS, ...DATES, '', '2011').unassignedLines).toEqual(['2011']);
  });
});

test('a short summary without a heading is the summary', () => {
  const parsed = parseLines(
    'Leeds, UK',
    'linkedin.com/in/ana',
    'Careful with numbers',
    'EXPERIENCE',
    '▪ Tern',
    'Clerk 2020',
  );
  expect(parsed.summary).toBe('Careful with numbers');
});

test("another resume's square bullets stay highlights", () => {
  const parsed = parseLines('EXPERIENCE', 'Analyst, Tern Ltd 2020 – 2022', '▪ Built reports');
  expect(getEntries(parsed, 'experience')).toMatchObject([{ bullets: ['Built reports'] }]);
});

test('dates between an award and its issuer belong to the award', () => {
  expect(getEntries(parseLines('AWARDS', '▪ Gold', '2018', '— BMF'), 'award')).toMatchObject([
    { heading: 'Gold', subheading: 'BMF', startDate: '2018-01' },
  ]);
});

test("a description in brackets does not replace the employer's place", () => {
  const parsed = parseLines('EXPERIENCE', '▪ Tern | Leeds', 'Clerk 2020', '(Part time)');
  expect(getEntries(parsed, 'experience')).toMatchObject([
    { place: 'Leeds', description: '(Part time)' },
  ]);
});
