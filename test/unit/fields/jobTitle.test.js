import { classifyRows } from './classifyRows';

const readTitle = (rows) => classifyRows(['## Nora Lindqvist', ...rows, '', '555-0134']).jobTitle;

test.each([
  ['Director of Global', 'Business Development'],
  ['PROFESSOR OF PHYSICS', 'AND ASTRONOMY'],
  ['Adjointe au Maire', 'chargée de la culture'],
  ['Volunteer Programs', 'Coordinator'],
])('a title wraps after "%s"', (...rows) => {
  expect(readTitle(rows)).toBe(rows.join(' '));
});

test.each(['Senior Engineer / Ph.D', 'Senior Engineer, PE, PMP'])(
  '"%s" loses its degrees',
  (row) => {
    expect(readTitle([row])).toBe('Senior Engineer');
  },
);

test.each([
  'Chief, Plans and Programs Division',
  'Senior Consultant - Interventional Cardiology',
  'Director, Imaging Technology',
  'C.E.O.',
])('"%s" is one title', (row) => {
  expect(readTitle([row])).toBe(row);
});

test('an area above the name stands in for the title', () => {
  expect(classifyRows(['Guest Relations', '## Nora Lindqvist']).jobTitle).toBe('Guest Relations');
});

test('a second person is no title', () => {
  expect(readTitle(['Peter Lindqvist'])).toBe('');
});

test('a standard title is kept when the name is unreadable', () => {
  expect(classifyRows(['# Tidewell Ltd', '', 'Senior Account Manager']).jobTitle).toBe(
    'Senior Account Manager',
  );
});

test('a title wraps inside its second role', () => {
  expect(readTitle(['Founder and Chief', 'Executive Officer'])).toBe(
    'Founder and Chief Executive Officer',
  );
});

test('an advertisement with a role word is no title', () => {
  const rows = ['Specialist in All Types of Pumps', '## Nora Lindqvist', '555-0134'];
  expect(classifyRows(rows).jobTitle).toBe('');
});

test('a Spanish directorate below the title is no part of it', () => {
  expect(readTitle(['Gerente', 'Dirección de Ingeniería'])).toBe('Gerente');
});

test('an area that starts with a type of institution stays in the title', () => {
  expect(readTitle(['Manager, University Relations'])).toBe('Manager, University Relations');
});

test('a role word in a sign far larger than the name is no title', () => {
  const rows = ['# The Merry Gardener', 'Nora Lindqvist', '', '555-0134', '555-0135'];
  expect(classifyRows(rows)).toMatchObject({ jobTitle: '', company: 'The Merry Gardener' });
});
