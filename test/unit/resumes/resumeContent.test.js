import { formatCompactEntryDates, formatEntryDates } from '../../../app/resumes/months';
import { normalizeBullets } from '../../../app/resumes/highlights';
import { getResumeContent } from '../../../app/resumes/resumeContent';
import { CAREER_RESUME } from '../../fixtures/careerResume';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';

test.each([
  [{ startDate: '2018-06', endDate: '2022-02' }, 'Jun 2018 – Feb 2022'],
  [{ startDate: '2022-03', endDate: '2020-01', current: true }, 'Mar 2022 – Present'],
  [{ startDate: '2022-03', endDate: '2022-03' }, 'Mar 2022'],
  [{ endDate: '2022-12' }, 'Dec 2022'],
  [{ section: 'education', startDate: '2010-09', endDate: '2013-06' }, 'Sep 2010 – Jun 2013'],
  [{ section: 'certification', endDate: '2028-08' }, 'Expires Aug 2028'],
  [{}, ''],
])('prints the dates %j as "%s"', (values, expected) => {
  expect(formatEntryDates(buildResumeEntry(values))).toBe(expected);
});

test.each([
  [{ startDate: '2018-06', endDate: '2022-02' }, '2018–22'],
  [{ startDate: '1998-06', endDate: '2002-02' }, '1998–2002'],
  [{ startDate: '2022-03', current: true }, '2022–now'],
])('abbreviates the dates %j as "%s"', (values, expected) => {
  expect(formatCompactEntryDates(buildResumeEntry(values))).toBe(expected);
});

test('splits a pasted list into bullets without its markers', () => {
  expect(normalizeBullets(['• First\r\n- Second\n\n\uf0b7\tThird'])).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('joins the wrapped lines of a list that was copied from a PDF', () => {
  expect(normalizeBullets(['• Cut the cost\nof support\n• Second'])).toEqual([
    'Cut the cost of support',
    'Second',
  ]);
});

test('keeps the sign of a bullet that starts with a negative number', () => {
  expect(normalizeBullets(['-12% churn'])).toEqual(['-12% churn']);
});

test.each([
  [{ label: 'LinkedIn', url: 'https://www.linkedin.com/in/example/' }, 'linkedin.com/in/example'],
  [{ label: 'Portfolio', url: 'example.com' }, 'Portfolio: example.com'],
  [{ label: '', url: 'example.com' }, 'example.com'],
  [{ label: 'Portfolio on request', url: '' }, 'Portfolio on request'],
])('prints the link %j as "%s"', (link, expected) => {
  const { contactDetails } = getResumeContent(buildResume({ personal: { links: [link] } }), []);
  expect(contactDetails.map(({ text }) => text)).toEqual([expected]);
});

test('sorts the entries of a section by their order', () => {
  const entries = [
    buildResumeEntry({ heading: 'B', order: 1 }),
    buildResumeEntry({ heading: 'A', order: 0 }),
  ];
  const [section] = getResumeContent(buildResume(), entries).sections;
  expect(section.entries.map(({ heading }) => heading)).toEqual(['A', 'B']);
});

const getSection = (resume, entries, kind) =>
  getResumeContent(resume, entries).sections.find((section) => section.kind === kind);

test('prints consecutive roles under one employer', () => {
  const { groups } = getSection(CAREER_RESUME.resume, CAREER_RESUME.entries, 'experience');
  expect(groups.map(({ entries }) => entries.length)).toEqual([2, 1, 1]);
});

test('prints a level that a whole group shares once', () => {
  const skills = ['Rye', 'Spelt'].map((heading) =>
    buildResumeEntry({ section: 'skill', group: 'Bread', heading, level: 'Expert' }),
  );
  expect(getSection(buildResume(), skills, 'skill').groups).toMatchObject([
    { label: 'Bread (Expert)', entries: [{ level: '' }, { level: '' }] },
  ]);
});

test.each([
  ['en', '3.7', 'GPA: 3.7'],
  ['en', 'First class', 'Grade: First class'],
  ['en', 'CGPA 8.1', 'CGPA 8.1'],
  ['en', '2:1', 'Grade: 2:1'],
  ['de', '1.3', 'Note: 1.3'],
])('in %s, prints the grade "%s" as "%s"', (language, level, expected) => {
  const study = buildResumeEntry({ section: 'education', level });
  expect(getSection(buildResume({ language }), [study], 'education').entries[0].grade).toBe(
    expected,
  );
});

test('leaves out a hidden highlight', () => {
  const job = buildResumeEntry({
    bullets: ['A', 'B'],
    bulletIds: ['a', 'b'],
    hiddenBulletIds: ['a'],
  });
  expect(getSection(buildResume(), [job], 'experience').entries[0].bullets).toEqual(['B']);
});

test('prints headings, months and "Present" in the resume’s language', () => {
  const job = buildResumeEntry({ startDate: '2022-10', current: true });
  expect(getSection(buildResume({ language: 'pl' }), [job], 'experience')).toMatchObject({
    title: 'Doświadczenie',
    entries: [{ dates: 'paź 2022 – obecnie' }],
  });
});

test.each([
  ['مهندسة برمجيات تعمل على أنظمة الدفع مع Python', 'ar', 'rtl'],
  ['מהנדסת תוכנה עם ניסיון במערכות תשלומים', 'he', 'rtl'],
  ['برنامه‌نویس با پنج سال تجربه در شرکت‌های بزرگ', 'en', 'rtl'],
  ['Translator who works from العربية into English', 'en', 'ltr'],
])('with the summary "%s", prints in %s and %s', (summary, languageCode, direction) => {
  expect(getResumeContent(buildResume({ summary }), [])).toMatchObject({ languageCode, direction });
});
