import { Buffer } from 'node:buffer';
import { zipSync } from 'fflate';
import { importResumeFile } from '../../../app/resumes/imports/importResumeFile';
import { formatEntryDates } from '../../../app/resumes/months';

const JSON_TEXT = '{"basics":{"name":"Zoë Ångström"}}';
const PROFILE = `First Name,Last Name,Address,Birth Date,Headline,Summary,Geo Location,Websites
Ines,Carvalho,12 Private Road,"Mar 3, 1990",Pastry chef,Bakes at dawn.,"Porto, Portugal","[PORTFOLIO:https://ines.example.com],[BLOG:blog.example.com]"`;
const POSITIONS = `Company Name,Title,Description,Location,Started On,Finished On
Crust,Head baker,Ran the ovens.  • Hired four  • Cut waste,Porto,Mar 2021,
Crumb,Baker,,,2016,2020`;

const createArchive = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, new Uint8Array(Buffer.from(text))]),
    ),
  );
const importArchive = (files) => importResumeFile(createArchive(files)).imported;

test.each([
  ['Windows-1252', Buffer.from(JSON_TEXT, 'latin1'), 'Windows-1252'],
  ['UTF-16', Buffer.from(`\ufeff${JSON_TEXT}`, 'utf16le'), 'now in UTF-16'],
  ['UTF-16 without a byte order mark', Buffer.from('{"basics":{}}', 'utf16le'), 'now in UTF-16'],
  ['an image', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 'doesn’t hold text'],
  ['an empty file', Buffer.from(' \n'), 'is empty'],
  ['a PDF', Buffer.from('%PDF-1.7'), 'select all of its text'],
  ['a Word file', createArchive({ 'word/document.xml': '<a/>' }), 'copy its text'],
  ['another archive', createArchive({ 'notes.txt': 'a' }), 'no LinkedIn profile'],
  ['a truncated archive', createArchive({ 'Profile.csv': PROFILE }).slice(0, 60), 'is damaged'],
  ['an oversized table', createArchive({ 'Skills.csv': 'a'.repeat(1_000_001) }), 'limit of 1 MB'],
  ['an oversized archive', new Uint8Array(50_000_001), 'larger than 50 MB'],
])('refuses %s and names the cause', (_, bytes, message) => {
  expect(() => importResumeFile(bytes)).toThrow(message);
});

test('reads JSON Resume after a byte order mark', () => {
  const { imported } = importResumeFile(Buffer.from(`\ufeff${JSON_TEXT}`));
  expect(imported.resume.personal.name).toBe('Zoë Ångström');
});

test('reads JSON Resume inside a code fence', () => {
  const { imported } = importResumeFile(Buffer.from(['```json', JSON_TEXT, '```'].join('\n')));
  expect(imported.resume.personal.name).toBe('Zoë Ångström');
});

test('hands plain text to the review', () => {
  const { parsed } = importResumeFile(Buffer.from('Ines Carvalho\nines@example.com'));
  expect(parsed.personal.name).toBe('Ines Carvalho');
});

describe('a LinkedIn archive', () => {
  test('gives the personal info, without the street address or the birth date', () => {
    const { resume } = importArchive({
      'Export/Profile.csv': PROFILE,
      'Export/Email Addresses.csv':
        'Email Address,Primary\nold@example.com,No\nines@example.com,Yes',
      'Export/PhoneNumbers.csv': 'Extension,Number,Type\n,+351 22 555 0100,Mobile',
    });
    expect(resume.personal).toEqual({
      name: 'Ines Carvalho',
      headline: 'Pastry chef',
      email: 'ines@example.com',
      phone: '+351 22 555 0100',
      location: 'Porto, Portugal',
      website: 'https://ines.example.com',
      links: [{ label: '', url: 'blog.example.com' }],
    });
  });

  test('gives each job the precision of its dates', () => {
    const { entries } = importArchive({ 'Positions.csv': POSITIONS });
    expect(entries.map((entry) => formatEntryDates(entry))).toEqual([
      'Mar 2021 – Present',
      '2016 – 2020',
    ]);
  });

  test('splits a description at its list markers', () => {
    expect(importArchive({ 'Positions.csv': POSITIONS }).entries[0]).toMatchObject({
      description: 'Ran the ovens.',
      bullets: ['Hired four', 'Cut waste'],
    });
  });

  test('gives a section for each table that has rows', () => {
    const { resume } = importArchive({
      'Profile.csv': PROFILE,
      'Skills.csv': 'Name\nLaminating',
      'Honors.csv': 'Title,Description,Issued On\nBest loaf,,Jun 2022',
      'Projects.csv': 'Title,Description,Url,Started On,Finished On\n',
    });
    expect(resume.sections.map(({ id }) => id)).toEqual(['skill', 'award']);
  });

  test('may hold a large file that is not needed', () => {
    const files = { 'Profile.csv': PROFILE, 'messages.csv': 'a'.repeat(1_000_001) };
    expect(importArchive(files).resume.summary).toBe('Bakes at dawn.');
  });
});

test('reads the date columns of an older LinkedIn archive', () => {
  const { entries } = importArchive({
    'Profile.csv': PROFILE,
    'Projects.csv': 'Title,Description,Url,Start Date,End Date\nRye Map,,,Aug 2016,Jan 2017',
  });
  expect(entries.map((entry) => formatEntryDates(entry))).toEqual(['Aug 2016 – Jan 2017']);
});

test('reads the patents and test scores of a LinkedIn archive', () => {
  const { entries } = importArchive({
    'Profile.csv': PROFILE,
    'Patents.csv': 'Title,Description,Issued On\nSteam oven door,,May 2020',
    'TestScores.csv': 'Tested On,Name,Description,Score\nJan 2015,IELTS,,8.0',
  });
  expect(entries).toMatchObject([
    { heading: 'Steam oven door' },
    { heading: 'IELTS', subheading: '8.0' },
  ]);
});
