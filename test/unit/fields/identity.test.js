import { classifyRows } from './classifyRows';

describe('full name', () => {
  test('is not the largest text when that is a logo', () => {
    expect(classifyRows(['# Blue Harbor', '', 'Nora Lindqvist', 'Accountant']).fullName).toBe(
      'Nora Lindqvist',
    );
  });

  test("is identified by the email's local part", () => {
    const rows = ['# Zelvo Karmo', '', 'Ixchel Tzoc', '', 'itzoc@example.com'];
    expect(classifyRows(rows).fullName).toBe('Ixchel Tzoc');
  });

  test.each([
    ['Prof. Dr.-Ing. Ulrike Brandt', 'Ulrike Brandt'],
    ['mgr inż. Łucja Gąsior', 'Łucja Gąsior'],
    ['Anjali R. Menon, M.D., FAAP', 'Anjali R. Menon'],
    ['Nigel Payne BSc (Hons)', 'Nigel Payne'],
    ['Robert Lind, Jr.', 'Robert Lind, Jr.'],
    ['Aurélie DUCHÊNE', 'Aurélie Duchêne'],
    ['Sjoerd van der Veldt', 'Sjoerd van der Veldt'],
    ['K. S. Raghavendra', 'K. S. Raghavendra'],
    ['Jun Hao Ma', 'Jun Hao Ma'],
    ['NOR{A|A }WILSON', 'Nora Wilson'],
    ['{l|I}ngrid Berg', 'Ingrid Berg'],
  ])('is read from "%s"', (row, fullName) => {
    expect(classifyRows([`## ${row}`, 'Consultant', '', '555-0134']).fullName).toBe(fullName);
  });

  test('keeps its honorific in the notes', () => {
    expect(classifyRows(['## Dr. Nora Lindqvist', '555-0134']).notes).toBe('Dr. Nora Lindqvist');
  });

  test('may take two lines', () => {
    expect(classifyRows(['# NORA', '# LINDQVIST', 'Architect']).fullName).toBe('Nora Lindqvist');
  });

  test('is empty on a shop card', () => {
    const rows = ['# Rose Garden', 'Seafood Restaurant', '', '555-0134'];
    expect(classifyRows(rows)).toMatchObject({ fullName: '', company: 'Rose Garden' });
  });
});

describe('job title', () => {
  test.each([
    'Nora Lindqvist, Sales Director',
    'Nora Lindqvist | Sales Director',
    'Nora Lindqvist (Sales Director)',
    'Nora Lindqvist Sales Director',
    'Sales Director: Nora Lindqvist',
  ])('is separated from the name in "%s"', (row) => {
    expect(classifyRows([row])).toMatchObject({
      fullName: 'Nora Lindqvist',
      jobTitle: 'Sales Director',
    });
  });

  test.each([
    'Gebietsverkaufsleiterin',
    'Chargée de clientèle',
    'Jefa de Compras',
    'Satış Müdürü',
    'Prezes Zarządu',
  ])('is found above the name: %s', (jobTitle) => {
    expect(classifyRows([jobTitle, '## Nora Lindqvist']).jobTitle).toBe(jobTitle);
  });

  test.each([
    ['Vice President of', 'Business Development'],
    ['Senior Technical', 'Account Manager'],
  ])('wraps after "%s"', (...rows) => {
    expect(classifyRows(['## Nora Lindqvist', ...rows]).jobTitle).toBe(rows.join(' '));
  });

  test('excludes the department', () => {
    expect(classifyRows(['## Nora Lindqvist', 'Engineer', 'Research Department'])).toMatchObject({
      jobTitle: 'Engineer',
      department: 'Research Department',
    });
  });

  test('is the line below the name when no role word is known', () => {
    expect(classifyRows(['## Nora Lindqvist', 'Falconer', '', 'nora@example.com']).jobTitle).toBe(
      'Falconer',
    );
  });

  test('is separated from the company on its line', () => {
    expect(classifyRows(['## Nora Lindqvist', 'Director, Tidewell Ltd'])).toMatchObject({
      jobTitle: 'Director',
      company: 'Tidewell Ltd',
    });
  });
});

describe('company', () => {
  test('is the legal name rather than the logo', () => {
    const rows = ['# TIDEWELL', '', 'Tidewell Marine GmbH', 'info@tidewell.de'];
    expect(classifyRows(rows).company).toBe('Tidewell Marine GmbH');
  });

  test.each([
    ['## University of', '## Eastmoor'],
    ['# TIDEWELL', 'Solutions Pvt. Ltd.'],
    ['# Velavan', '## Traders'],
  ])('continues after "%s"', (...rows) => {
    expect(classifyRows([...rows, '', '555-0134']).company).toBe(
      rows.join(' ').replace(/#+ /g, ''),
    );
  });

  test('excludes a slogan', () => {
    expect(classifyRows(['# Tidewell', 'We move your business', '', '555-0134'])).toMatchObject({
      company: 'Tidewell',
      notes: 'We move your business',
    });
  });

  test('falls back to the domain stem', () => {
    expect(classifyRows(['## Nora Lindqvist', 'nora@blue-harbor.co.uk']).company).toBe(
      'Blue Harbor',
    );
  });

  test.each(['nora@gmail.com', 'nora@t-online.de', 'hello@noralindqvist.com'])(
    'is not taken from %s',
    (email) => {
      expect(classifyRows(['## Nora Lindqvist', email]).company).toBe('');
    },
  );

  test("takes the domain's spelling of a misread logo", () => {
    expect(classifyRows(['# TIDE{V|W}ELL', '', 'www.tidewell.com', '555-0134']).company).toBe(
      'TIDEWELL',
    );
  });
});

describe('Chinese cards', () => {
  test('are read', () => {
    expect(classifyRows(['## 杭州潮汐科技有限公司', '', '# 王小明', '销售经理'])).toMatchObject({
      fullName: '王小明',
      jobTitle: '销售经理',
      company: '杭州潮汐科技有限公司',
    });
  });

  test('give the Latin text when bilingual', () => {
    const rows = [
      '潮汐科技有限公司',
      'Tidewell Technology Co., Ltd.',
      '',
      '## 王小明 Kevin Wang',
      '销售经理 Sales Manager',
    ];
    expect(classifyRows(rows)).toMatchObject({
      fullName: 'Kevin Wang',
      jobTitle: 'Sales Manager',
      company: 'Tidewell Technology Co., Ltd.',
    });
  });
});

test('splits a line that holds the name, the title and the company', () => {
  expect(classifyRows(['Nora Lindqvist, Teacher, Lakeside School'])).toMatchObject({
    fullName: 'Nora Lindqvist',
    jobTitle: 'Teacher',
    company: 'Lakeside School',
  });
});
