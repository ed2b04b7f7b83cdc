import { parseResumeText } from '../../../app/resumes/imports/text/parseResumeText';
import { describeJob, importLines, readEntries } from './importLines';

test('separates two columns that spaces keep side by side', () => {
  const entries = readEntries(
    'SKILLS                    EXPERIENCE',
    'Laminating                Head Baker, Crust Ltd    2019 – 2023',
    'Icing                     • Ran the ovens',
  );
  expect(entries.map(({ section, heading }) => [section, heading])).toEqual([
    ['skill', 'Laminating'],
    ['skill', 'Icing'],
    ['experience', 'Head Baker'],
  ]);
});

describe('columns that alternate between blank lines', () => {
  const blocks = [
    'EXPERIENCE',
    'Crust Ltd\nHead Baker',
    'SKILLS',
    'Mar 2021 – Present',
    'Sourdough',
    '• Ran the ovens for three shops and a market stall.',
    'Lamination',
    'Crumb Inc.',
    'LANGUAGES',
    'Pastry Chef',
    'French',
    'Fluent',
    '2016 – 2020',
    '• Made soup.',
  ];
  const readSection = (section) =>
    readEntries(blocks.join('\n\n')).filter((entry) => entry.section === section);

  test('give the jobs of the main column', () => {
    expect(readSection('experience').map(describeJob)).toEqual([
      ['Head Baker', 'Crust Ltd', '', 'Mar 2021 – Present'],
      ['Pastry Chef', 'Crumb Inc.', '', '2016 – 2020'],
    ]);
  });

  test('give the phone number that follows the first heading', () => {
    const { resume } = importLines('EXPERIENCE\n\nCrust Ltd\n\n+351 21 555 0123\n\nHead Baker');
    expect(resume.personal.phone).toBe('+351 21 555 0123');
  });

  test('give the lists of the side column', () => {
    expect([...readSection('skill'), ...readSection('language')]).toMatchObject([
      { heading: 'Sourdough' },
      { heading: 'Lamination' },
      { heading: 'French', level: 'Fluent' },
    ]);
  });
});

describe('the marked side column of our templates, copied between the jobs', () => {
  const text = [
    'Ana Reis\nEXPERIENCE',
    'EDUCATION',
    'Crust Ltd | Arlobury\nHead Baker | Mar 2021 – Present',
    '› Arlo College\n2014',
    'SKILLS',
    '› Instituto de\nPanificação\n2010 – 2013,\nNova Arlo\nDiploma in Baking and\nPastry',
    'Bread and\nPastry:\n› Sourdough\n› Cold Fermentation and\nProofing',
    'Oakmere\nPastry Chef | 2016 – 2020',
  ].join('\n\n');
  const readSection = (sectionId) =>
    parseResumeText(text).sections.find(({ id }) => id === sectionId).entries;

  test('leaves the jobs whole', () => {
    expect(readSection('experience')).toMatchObject([
      { heading: 'Head Baker', subheading: 'Crust Ltd', place: 'Arlobury', current: true },
      { heading: 'Pastry Chef', subheading: 'Oakmere', place: '', startDate: '2016-01' },
    ]);
  });

  test('joins wrapped skills and labels', () => {
    expect(readSection('skill')).toMatchObject([
      { heading: 'Sourdough', group: 'Bread and Pastry' },
      { heading: 'Cold Fermentation and Proofing', group: 'Bread and Pastry' },
    ]);
  });

  test('returns an entry that follows the next heading to its section', () => {
    expect(readSection('education')).toMatchObject([
      { subheading: 'Arlo College' },
      {
        heading: 'Diploma in Baking and Pastry',
        subheading: 'Instituto de Panificação',
        place: 'Nova Arlo',
      },
    ]);
  });
});

test('a date copied two sections late goes to the nearest entry without one', () => {
  const { sections } = parseResumeText(
    'PROJECTS\nBread Atlas\nAWARDS\nGolden Loaf\nSKILLS\nSourdough, Rye\n\nAug 2020',
  );
  expect(sections.map(({ entries: [entry] }) => entry.startDate ?? null)).toEqual([
    null,
    '2020-08',
    null,
  ]);
});

test("a side heading that is joined to the main column's last line starts its section", () => {
  const { sections } = parseResumeText('Ana Reis\nSUMMARY\nI bake rye bread.SKILLS\n› Sourdough');
  expect(sections.at(-1)).toMatchObject({ id: 'skill', entries: [{ heading: 'Sourdough' }] });
});
