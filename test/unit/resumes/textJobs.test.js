import { describeJob, readEntries } from './importLines';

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

test.each([
  ['Crust Bakers Quillville\nHead Baker 2016 – 2020', 'Crust Bakers', 'Quillville'],
  ['Crust Bakers Lake Quill\nHead Baker 2016 – 2020', 'Crust Bakers', 'Lake Quill'],
  ['Crust Bakers\nHead Baker\nQuill\n2016 – 2020', 'Crust Bakers', 'Quill'],
  ['Crust & Quillville\nHead Baker 2016 – 2020', 'Crust & Quillville', ''],
])('tells an unknown town from the employer in %j', (text, subheading, place) => {
  expect(readEntries('Experience', text)).toMatchObject([{ subheading, place }]);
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
