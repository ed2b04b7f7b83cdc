import fc from 'fast-check';
import { ResumeImportError } from '../../../app/resumes/imports/importedResume';
import {
  importParsedResume,
  MAX_RESUME_TEXT_LENGTH,
  parseResumeText,
} from '../../../app/resumes/imports/text/parseResumeText';
import { formatEntryDates } from '../../../app/resumes/months';

const HEADER = 'Ines Carvalho\nines@example.com';

const importLines = (...lines) =>
  importParsedResume(parseResumeText([HEADER, ...lines].join('\n')));
const readEntries = (...lines) => importLines(...lines).entries;
const describeJob = (job) => [job.heading, job.subheading, job.place, formatEntryDates(job)];

describe('two jobs', () => {
  test.each(
    Object.entries({
      'employer first, with a right margin': `Crust Ltd Porto\nHead Baker Mar 2021 – Present\n• Ran the ovens\nCrumb Inc. Austin, TX\nCook 2016 – 2020\n• Made soup`,
      'title first, with a right margin': `Head Baker March 2021 - present\nCrust Ltd Porto\n• Ran the ovens\nCook 2016-2020\nCrumb Inc. Austin, TX\n• Made soup`,
      'one line with a tab, as from Word': `Head Baker, Crust Ltd, Porto\t03/2021 to now\n\uf0b7\tRan the ovens\nCook at Crumb Inc., Austin, TX\t2016–20\n\uf0b7\tMade soup`,
      'separated by bars': `Head Baker | Crust Ltd | Porto | Mar 2021 – Present\n- Ran the ovens\nCook | Crumb Inc. | Austin, TX | 2016 – 2020\n- Made soup`,
      'dates first': `2021-03 – today\nHead Baker\nCrust Ltd, Porto\n* Ran the ovens\n2016 – 2020\nCook\nCrumb Inc., Austin, TX\n* Made soup`,
      'stacked, with durations': `Crust Ltd\nHead Baker\nMarch 2021 - Present (3 years 2 months)\nPorto\n•\nRan the ovens\nCrumb Inc.\nCook\n2016 - 2020 (4 years)\nAustin, TX\n•\nMade soup`,
      'with the right margin copied last': `Crust Ltd\nHead Baker\n• Ran the ovens\nCrumb Inc.\nCook\n• Made soup\nPorto\nMar 2021 – Present\nAustin, TX\n2016 – 2020`,
    }),
  )('are read %s', (_, text) => {
    expect(
      readEntries('Work Experience', text).map((job) => [...describeJob(job), job.bullets]),
    ).toEqual([
      ['Head Baker', 'Crust Ltd', 'Porto', 'Mar 2021 – Present', ['Ran the ovens']],
      ['Cook', 'Crumb Inc.', 'Austin, TX', '2016 – 2020', ['Made soup']],
    ]);
  });
});

test('gives a further role the employer above it', () => {
  const jobs = readEntries(
    'Experience',
    'Crust Ltd',
    'Head Baker 2021 – 2023',
    'Baker 2019 – 2021',
  );
  expect(jobs.map(({ subheading }) => subheading)).toEqual(['Crust Ltd', 'Crust Ltd']);
});

test('reads a town that no list has from its position', () => {
  const [job] = readEntries('Experience', 'Crust Ltd', 'Quillmarsh', 'Head Baker', '2021 – 2023');
  expect(describeJob(job)).toEqual(['Head Baker', 'Crust Ltd', 'Quillmarsh', '2021 – 2023']);
});

test('keeps a town that is part of a school’s name', () => {
  const [study] = readEntries('Education', 'University of Leeds', 'BSc Food Science 2012 – 2015');
  expect(study).toMatchObject({ subheading: 'University of Leeds', place: '' });
});

test('joins a wrapped highlight that ends in a year', () => {
  const [job] = readEntries(
    'Experience',
    'Baker, Crust Ltd 2019 – 2023',
    '• Doubled the output of the night shift and won a prize for the',
    'best rye in 2022',
  );
  expect(job.bullets).toEqual([
    'Doubled the output of the night shift and won a prize for the best rye in 2022',
  ]);
});

test('reads contact details with labels and separators', () => {
  const text =
    'RESUME\nINES O’NEILL\n12 Mill Lane, Dayton, OH 45402\nPhone: (937) 555-0188 • Email: ines@example.com • github.com/ines';
  expect(parseResumeText(text).personal).toMatchObject({
    name: 'Ines O’Neill',
    location: '12 Mill Lane, Dayton, OH 45402',
    phone: '(937) 555-0188',
    email: 'ines@example.com',
    links: [{ label: 'GitHub', url: 'github.com/ines' }],
  });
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

test.each(['Seán McAllister', 'Anne-Marie van der Berg', 'Zoë O’Neill III'])(
  'restores %s from capitals',
  (name) => {
    expect(parseResumeText(`${name.toUpperCase()}\nines@example.com`).personal.name).toBe(name);
  },
);

test.each([
  ['Crust Bakers Quillville\nHead Baker 2016 – 2020', 'Crust Bakers', 'Quillville'],
  ['Crust Bakers Lake Quill\nHead Baker 2016 – 2020', 'Crust Bakers', 'Lake Quill'],
  ['Crust Bakers\nHead Baker\nQuill\n2016 – 2020', 'Crust Bakers', 'Quill'],
  ['Crust & Quillville\nHead Baker 2016 – 2020', 'Crust & Quillville', ''],
])('tells an unknown town from the employer in %j', (text, subheading, place) => {
  expect(readEntries('Experience', text)).toMatchObject([{ subheading, place }]);
});

test('reads a grade that precedes its label', () => {
  const text = 'Aldwick University\nBSc Physics 2010 – 2014\n3.8 GPA';
  expect(readEntries('Education', text)).toMatchObject([{ level: '3.8 GPA' }]);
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
  const readEntries = (sectionId) =>
    parseResumeText(text).sections.find(({ id }) => id === sectionId).entries;

  test('leaves the jobs whole', () => {
    expect(readEntries('experience')).toMatchObject([
      { heading: 'Head Baker', subheading: 'Crust Ltd', place: 'Arlobury', current: true },
      { heading: 'Pastry Chef', subheading: 'Oakmere', place: '', startDate: '2016-01' },
    ]);
  });

  test('joins wrapped skills and labels', () => {
    expect(readEntries('skill')).toMatchObject([
      { heading: 'Sourdough', group: 'Bread and Pastry' },
      { heading: 'Cold Fermentation and Proofing', group: 'Bread and Pastry' },
    ]);
  });

  test('returns an entry that follows the next heading to its section', () => {
    expect(readEntries('education')).toMatchObject([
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

describe('contact details that are copied after the first heading', () => {
  const details = { email: 'ana@example.com', phone: '415-555-0142', location: 'Oakland, CA' };

  test.each([
    [
      'between blank lines',
      'Ana Reis\nana@example.com\nSKILLS\nRye\n\n415-555-0142\n\nOakland, CA\n',
    ],
    [
      'beside the text',
      [
        '                   Ana Reis',
        '                   SKILLS',
        'ana@example.com    Rye',
        '415-555-0142',
        'Oakland, CA',
      ].join('\n'),
    ],
  ])('are found %s', (_, text) => {
    expect(parseResumeText(text).personal).toMatchObject(details);
  });

  test("do not include a referee's", () => {
    const text = 'Ana Reis\nSKILLS\nRye\nREFERENCES\nRui Melo\nrui@example.com\n';
    expect(parseResumeText(text).personal.email).toBe('');
  });
});

test("a side heading that is joined to the main column's last line starts its section", () => {
  const { sections } = parseResumeText('Ana Reis\nSUMMARY\nI bake rye bread.SKILLS\n› Sourdough');
  expect(sections.at(-1)).toMatchObject({ id: 'skill', entries: [{ heading: 'Sourdough' }] });
});

describe('an employer with two roles and a link', () => {
  const readJobs = () =>
    readEntries(
      'Experience',
      'Crust Ltd | Porto | crust.example.com',
      'Head Baker 2021 – 2023',
      '• Ran the ovens',
      'Baker | Crust Ltd 2019 – 2021',
    );

  test('gives each role its title, employer and place', () => {
    expect(readJobs().map(describeJob)).toEqual([
      ['Head Baker', 'Crust Ltd', 'Porto', '2021 – 2023'],
      ['Baker', 'Crust Ltd', 'Porto', '2019 – 2021'],
    ]);
  });

  test('gives each role the link', () => {
    expect(readJobs().map(({ url }) => url)).toEqual(['crust.example.com', 'crust.example.com']);
  });
});

test('reads a description in title case as no further job', () => {
  const description = 'Wholesale Bread and Pastry, including Sourdough, Brioche and Rye';
  const jobs = readEntries(
    'Experience',
    'Crust Ltd',
    'Head Baker 2021 – 2023',
    description,
    '• Ran the ovens',
  );
  expect(jobs).toMatchObject([{ heading: 'Head Baker', description }]);
});

test('keeps a link’s label of two words', () => {
  const { resume } = importLines('ines.example.com Recipe Archive: recipes.example.com/ines');
  expect(resume.personal.links).toEqual([
    { label: 'Recipe Archive', url: 'recipes.example.com/ines' },
  ]);
});

test('does not take a town above the name for the name', () => {
  const { personal } = parseResumeText('ines@example.com\nPorto, Portugal\nInes Carvalho');
  expect(personal).toMatchObject({ name: 'Ines Carvalho', location: 'Porto, Portugal' });
});

test('does not take a date of birth for the phone number', () => {
  const { resume } = importLines('Born: 14-04-1995', 'M: +351 22 555 0100');
  expect(resume.personal.phone).toBe('+351 22 555 0100');
});

test('reads a label above a job’s highlights as no further job', () => {
  const jobs = readEntries(
    'Experience',
    'Crust Ltd',
    'Head Baker',
    '2021 – 2023',
    'Key Achievements:',
    '- Cut waste',
  );
  expect(jobs).toMatchObject([{ heading: 'Head Baker', bullets: ['Cut waste'] }]);
});

test('keeps a title with a bar whole', () => {
  const jobs = readEntries('Experience', 'Crust Ltd | Porto', 'Head Baker | Team Lead 2021 – 2023');
  expect(jobs.map(describeJob)).toEqual([
    ['Head Baker | Team Lead', 'Crust Ltd', 'Porto', '2021 – 2023'],
  ]);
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
