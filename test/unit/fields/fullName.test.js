import { classifyRows } from './classifyRows';

const readName = (row) => classifyRows([`## ${row}`, 'Consultant', '', '555-0134']).fullName;

test.each([
  ['a nickname', 'Nattaporn Srisawat (Noon)', 'Nattaporn Srisawat'],
  ['a form of address', 'Dang Tran Phuong (Mr.)', 'Dang Tran Phuong'],
  ['a rank', 'DEREK J. OSTROWSKI, Lt Col, USAF', 'Derek J. Ostrowski'],
  ['a badge number', 'Rosa Delgado #1842', 'Rosa Delgado'],
  ['a degree with no comma', 'Wen-Hsiang Tsao Ph.D.', 'Wen-Hsiang Tsao'],
  ['an unlisted decoration', 'Lee Chong Hin DPMS', 'Lee Chong Hin'],
  ['a chain of honorifics', 'prof. dr hab. n. med. Jerzy Wolak', 'Jerzy Wolak'],
  ['a Mexican professional title', 'C.P. Rocío Ramírez Luna', 'Rocío Ramírez Luna'],
  ['an icon read as a digit', '8 Natalia Orlova', 'Natalia Orlova'],
  ['its Chinese spelling', 'Shawn Lei 雷小明 Ph.D.', 'Shawn Lei'],
  ['a class year', "Beatrix Olander '25", 'Beatrix Olander'],
  ['an unlisted credential in capitals', 'ARMANDO TEJEDA, RTRP', 'Armando Tejeda'],
  ['an unlisted degree with full stops', 'Declan Fogarty B.Agr.Sc.', 'Declan Fogarty'],
  ['the title of a chartered accountant', 'CA Neha Toshniwal', 'Neha Toshniwal'],
  ['a clerical style', 'The Rev. Solveig Amundson', 'Solveig Amundson'],
  ['a misread comma and a credential', 'Indranil Basu.FCA', 'Indranil Basu'],
  ['a Vietnamese title', 'Bs. Dương Quốc Bảo', 'Dương Quốc Bảo'],
  ['pronouns', 'Fatima Abdi she/her', 'Fatima Abdi'],
  ['a spaced label', 'Prop : Irfan Ansari', 'Irfan Ansari'],
  ['a request to call', 'Call Steve Novak', 'Steve Novak'],
])('a name is separated from %s', (description, row, fullName) => {
  expect(readName(row)).toBe(fullName);
});

test.each([
  'Tan Wei Ming, Alvin',
  'Ann Goldsmith',
  'Robert "Skip" Lanier',
  'Yifan (Ivy) Zhang',
  'Walter Szymanski, III',
  'Justice Okafor',
  'Maj Britt Jensen',
  'Kumaresan a/l Subramaniam',
  "Joost van 't Hof",
  'Pascal et Marie Rigaud',
])('"%s" is kept as printed', (row) => {
  expect(readName(row)).toBe(row);
});

test('a surname before a comma stays first', () => {
  expect(readName('KIM, Dae-hyun')).toBe('Kim, Dae-hyun');
});

test('a short uppercase name before a degree is no list of degrees', () => {
  expect(readName('LIM JOO HAN, PHD')).toBe('Lim Joo Han');
});

test('a removed nickname is kept in the notes', () => {
  expect(classifyRows(['## Nora Lindqvist (Nono)', '555-0134']).notes).toBe(
    'Nora Lindqvist (Nono)',
  );
});

test('a name that no list holds is found without a title', () => {
  const rows = ['# Tidewell Ltd', '', '## Oritse Ekpenyobi', '', 'info@tidewell.com'];
  expect(classifyRows(rows).fullName).toBe('Oritse Ekpenyobi');
});

test('a line of degrees identifies the name above it', () => {
  const rows = [
    '# Tidewell Hospital',
    '',
    'Golden Ekpenyobi',
    'M.B.B.S., M.S. (Ortho)',
    '',
    '555-0134',
  ];
  expect(classifyRows(rows)).toMatchObject({ fullName: 'Golden Ekpenyobi', jobTitle: '' });
});

test('a romanized name is preferred to the Chinese name beside it', () => {
  const rows = ['## ZHANG Xiaofeng 张晓峰', 'Vice General Manager 副总经理', '', 'zxf@example.cn'];
  expect(classifyRows(rows).fullName).toBe('Zhang Xiaofeng');
});

test.each(['李晓燕 总经理', '李晓燕总经理', '总经理 李晓燕'])(
  '"%s" holds a name and a title',
  (row) => {
    expect(classifyRows([row])).toMatchObject({ fullName: '李晓燕', jobTitle: '总经理' });
  },
);

test('a given name alone is separated from the title on its line', () => {
  expect(classifyRows(['Kevin Regional Sales Manager'])).toMatchObject({
    fullName: 'Kevin',
    jobTitle: 'Regional Sales Manager',
  });
});

test('a freelancer is a person although the domain repeats the name', () => {
  const rows = ['# ALEX RIVERS', 'PHOTOGRAPHER', '', 'www.alexrivers.com', '555-0134'];
  expect(classifyRows(rows)).toMatchObject({ fullName: 'Alex Rivers', company: '' });
});

test.each([
  ['above a type of business', ['# Maria Bonita', 'Grill & Cantina', '', 'www.mariabonita.com']],
  ['on the first line of a sign', ['# SHIV SHAKTI', '# MOBILE POINT', '', 'Recharge']],
  ['in a domain with a type of business', ['## Mei Lan', '', 'www.meilanbakery.com']],
])('a personal name %s names a shop', (description, rows) => {
  expect(classifyRows([...rows, '555-0134', '555-0135']).fullName).toBe('');
});

test.each(['Maj Larsson', 'Ing Chen'])('"%s" does not start with an honorific', (row) => {
  expect(readName(row)).toBe(row);
});
