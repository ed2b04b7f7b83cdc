import fc from 'fast-check';
import { ResumeImportError } from '../../../app/resumes/imports/importedResume';
import {
  MAX_RESUME_TEXT_LENGTH,
  parseResumeText,
} from '../../../app/resumes/imports/text/parseResumeText';
import { describeJob, importLines, readEntries } from './importLines';

test('keeps a town that is part of a school’s name', () => {
  const [study] = readEntries('Education', 'University of Leeds', 'BSc Food Science 2012 – 2015');
  expect(study).toMatchObject({ subheading: 'University of Leeds', place: '' });
});

test('takes "Languages:" among skills for a group', () => {
  const entries = readEntries(
    'Education',
    'BSc Food Science',
    'Skills',
    'Languages: Go, SQL (Postgres, MySQL)',
  );
  expect(entries.slice(1).map(({ group, heading }) => [group, heading])).toEqual([
    ['Languages', 'Go'],
    ['Languages', 'SQL (Postgres, MySQL)'],
  ]);
});

test('sets the language from the headings', () => {
  expect(
    importLines('Berufserfahrung', 'Bäckerin 2019 – heute', 'Sprachen', 'Englisch: C1').resume
      .language,
  ).toBe('de');
});

test('refuses text above the limit', () => {
  expect(() => parseResumeText('a'.repeat(MAX_RESUME_TEXT_LENGTH + 1))).toThrow(ResumeImportError);
});

test('drops no word, whatever the order of the lines', () => {
  const templates = [
    ...[
      'EXPERIENCE',
      'Education',
      'SKILLS',
      'Languages',
      'Summary',
      'AWARDS',
      'Contact',
      '2019 – 2021',
      'Leeds, UK',
      'Fluent',
      '•',
    ],
    ...[
      '@',
      '@ @',
      '@:',
      '@: @, @',
      '• @ @',
      '@ | @ | @',
      '@\t@ Mar 2020 – Present',
      'Manager, @ Ltd',
      '@ University Leeds',
      '@ (@)',
      'GPA: @',
      '@ (Expert):',
    ],
    ...[
      'We built a @ for all of the people in the @ team and kept it running.',
      'and then @',
      '@.example.com',
      '@    @    @',
      'Skills: @',
      '@ Leeds, UK',
    ],
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...templates), { minLength: 1, maxLength: 25, size: 'max' }),
      (lines) => {
        const words = [];
        const createWord = () =>
          words[
            words.push(
              `Zq${words.length.toString(10).replace(/\d/g, (digit) => 'abcdefghij'[digit])}x`,
            ) - 1
          ];
        const importedText = JSON.stringify(
          importLines(...lines.map((line) => line.replace(/@/g, createWord))),
        );
        expect(words.filter((word) => !importedText.includes(word))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('takes no word of a school’s name for a town', () => {
  const [study] = readEntries(
    'Education',
    'Larch State University',
    'BSc Food Science 2012 – 2015',
  );
  expect(study.subheading).toBe('Larch State University');
});

test('takes an issuer in capitals for no heading', () => {
  const [award] = readEntries(
    'AWARDS',
    'Best Loaf 2022',
    'WORLD BREAD',
    'Won with a dark rye.',
    'SKILLS',
    'Icing',
  );
  expect(award.subheading).toBe('WORLD BREAD');
});

test('joins a language level that wraps', () => {
  expect(readEntries('Languages', 'French Professional', 'proficiency')).toMatchObject([
    { level: 'Professional proficiency' },
  ]);
});

test('reads a grade that precedes its label', () => {
  const text = 'Aldwick University\nBSc Physics 2010 – 2014\n3.8 GPA';
  expect(readEntries('Education', text)).toMatchObject([{ level: '3.8 GPA' }]);
});

test('reads dates in brackets before a dash', () => {
  const projects = readEntries('Projects', 'Rye Map (Jul – Aug 2024) – Leaflet');
  expect(projects.map(describeJob)).toEqual([['Rye Map – Leaflet', '', '', 'Jul 2024 – Aug 2024']]);
});

test('reads each line of a name, a dash and an issuer as one entry', () => {
  expect(
    readEntries('Certifications', 'Food Hygiene – Aldwick', 'Allergens – Eastmere'),
  ).toHaveLength(2);
});

test('reads a group’s name between two long lists of skills', () => {
  const list = 'Sourdough, Brioche, Croissants, Focaccia, Bagels, Pretzels, Baguettes';
  const skills = readEntries('Skills', 'Bread', '', list, '', 'Office', '', 'Rotas, Ordering');
  expect(skills.at(-1)).toMatchObject({ group: 'Office', heading: 'Ordering' });
});
