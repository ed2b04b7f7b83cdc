import { parseResumeText } from '../../../app/resumes/imports/text/parseResumeText';

const HEADER = 'Ines Carvalho\nines@example.com';
const FIRST_JOB = ['Experience', 'Crust Ltd | Porto', 'Head Baker 2021 – 2023'];

const readEntries = (...lines) =>
  parseResumeText([HEADER, ...lines].join('\n')).sections[0].entries;

describe('a job', () => {
  test('has a description of two words', () => {
    expect(readEntries(...FIRST_JOB, 'Night shift', '• Ran the ovens')).toMatchObject([
      { description: 'Night shift', bullets: ['Ran the ovens'] },
    ]);
  });

  test('keeps a highlight that ends in a date range', () => {
    const start = 'Ran the ovens and the proofing room, and covered the whole night shift';
    expect(readEntries(...FIRST_JOB, `• ${start}`, 'from Jan 2021 – Dec 2022')).toMatchObject([
      { bullets: [`${start} from Jan 2021 – Dec 2022`] },
    ]);
  });

  test('keeps a capitalized description above the next employer', () => {
    const jobs = readEntries(...FIRST_JOB, 'Pastry Section', 'Crumb', 'Cook 2016 – 2020');
    expect(jobs).toMatchObject([{ description: 'Pastry Section' }, { subheading: 'Crumb' }]);
  });

  test('keeps a description that ends in a company’s name', () => {
    const description = 'Daily Bread Deliveries to Aldwick Hotel & Company.';
    const jobs = readEntries(...FIRST_JOB, description, 'Crumb | Lisbon', 'Cook 2016 – 2020');
    expect(jobs).toMatchObject([{ description }, { subheading: 'Crumb' }]);
  });

  test('keeps its description when the dates are copied last', () => {
    const lines = ['Crust Ltd | Porto', 'Head Baker', 'Pastry Section', 'Crumb | Lisbon', 'Cook'];
    expect(readEntries('Experience', ...lines, '2021 – 2023', '2016 – 2020')).toMatchObject([
      { description: 'Pastry Section' },
      { heading: 'Cook', subheading: 'Crumb' },
    ]);
  });

  test('starts after a further role that has no text', () => {
    const jobs = readEntries(...FIRST_JOB, 'Glazer 2020 – 2021', 'Crumb', 'Packer 2016 – 2020');
    expect(jobs.map(({ subheading }) => subheading)).toEqual(['Crust Ltd', 'Crust Ltd', 'Crumb']);
  });

  test('is read with its dates beside the employer', () => {
    const lines = ['Crumb Education 2016 – 2020', 'Cook', 'School meals', '• Made soup'];
    expect(readEntries(...FIRST_JOB, ...lines)[1]).toMatchObject({
      heading: 'Cook',
      subheading: 'Crumb Education',
      description: 'School meals',
    });
  });
});

describe('an award', () => {
  test('has a title of three lines', () => {
    const lines = [
      'Aldwick Guild Prize for the Best Sourdough by a Young',
      'Baker in the Northern Counties and Islands (joint',
      'winner)',
    ];
    expect(readEntries('Awards', `${lines.join('\n')} 2023`, 'Aldwick Guild')).toMatchObject([
      { heading: lines.join(' '), subheading: 'Aldwick Guild' },
    ]);
  });

  test('keeps a short description above the next award', () => {
    const lines = ['Gold Loaf 2021', 'Aldwick Guild', 'Chosen by Customers', 'Silver Loaf 2020'];
    expect(readEntries('Awards', ...lines)).toMatchObject([
      { description: 'Chosen by Customers' },
      { heading: 'Silver Loaf' },
    ]);
  });

  test('without dates does not take those of the next award', () => {
    const lines = ['Gold Loaf 2021', 'Aldwick Guild', 'Baker of the Month', 'Silver Loaf 2020'];
    expect(readEntries('Awards', ...lines).map(({ heading }) => heading)).toEqual([
      'Gold Loaf',
      'Baker of the Month',
      'Silver Loaf',
    ]);
  });

  test('has an acronym as its issuer', () => {
    const lines = ['Gold Loaf 2021', 'NAMBA', 'Silver Loaf 2020', 'SKILLS', 'Rye'];
    expect(readEntries('AWARDS', ...lines)).toMatchObject([{ subheading: 'NAMBA' }, {}]);
  });
});

test('joins a wrapped headline', () => {
  const text = 'Ines Carvalho\nHead Baker and Manager of Night\nProduction\nines@example.com';
  expect(parseResumeText(text).personal.headline).toBe(
    'Head Baker and Manager of Night Production',
  );
});

test('a place beside the dates is no third name of a job', () => {
  const jobs = readEntries(
    'Experience',
    ...['Crust Ltd', 'Head Baker', '2021 – 2023 | Porto', '• Ran the ovens'],
    ...['Crumb', 'Sous Chef', '2016 – 2020 | Lisbon'],
  );
  expect(jobs[1]).toMatchObject({ heading: 'Sous Chef', subheading: 'Crumb' });
});

test('a further role keeps a title with a bar', () => {
  const jobs = readEntries(...FIRST_JOB, 'Baker | Pastry | Crust Ltd 2019 – 2021');
  expect(jobs[1]).toMatchObject({ heading: 'Baker | Pastry', subheading: 'Crust Ltd' });
});

test('a wrapped list of courses is no school', () => {
  const courses = 'Courses: Food Chemistry, Milling, Fermentation, Bakery Management, Food';
  const lines = ['Aldwick College', 'BSc, Baking 2014 – 2017', `• ${courses}`, 'Safety'];
  expect(readEntries('Education', ...lines, 'Eastmere', 'Diploma 2012 – 2014')).toMatchObject([
    { bullets: [`${courses} Safety`] },
    { subheading: 'Eastmere' },
  ]);
});

test('a grade keeps the label CGPA', () => {
  const lines = ['Aldwick College', 'BSc, Baking 2014 – 2017', 'CGPA: 8.1/10'];
  expect(readEntries('Education', ...lines)).toMatchObject([{ level: 'CGPA: 8.1/10' }]);
});

test('a group of skills has a comma in its name', () => {
  expect(readEntries('Skills', 'Bread, Cakes and Pies: Rye')).toMatchObject([
    { group: 'Bread, Cakes and Pies', heading: 'Rye' },
  ]);
});

test('a skill with a long list in brackets is no sentence', () => {
  const heading = 'Flour (Rye, Spelt, Wheat, Oat, Corn, Rice, Teff, Barley)';
  expect(readEntries('Skills', heading)).toMatchObject([{ heading }]);
});
