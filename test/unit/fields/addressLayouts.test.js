import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { classifyRows, createColumn } from './classifyRows';

const ADDRESS_ROWS = ['410 Quarry Road', 'Salem, OR 97301'];
const ADDRESS = ADDRESS_ROWS.join(', ');

const getAddress = (lines) => classifyLines(lines).fields.address;

test.each([
  ['a mail stop', ['M/S 238-420', ...ADDRESS_ROWS]],
  ['a spelled-out house number', ['One Harborview', 'San Diego', 'California 92101']],
  ['a street without a street type', ['301 W. Church', 'Ozark, Missouri']],
  ['a state code that is also a legal form', ['410 Quarry Road', 'Denver CO']],
  ['an industrial zone', ['Z.I. Les Paluds', '245 av. du Douard', '13400 Aubagne']],
])('includes %s', (description, rows) => {
  expect(classifyRows(rows).address).toBe(rows.join(', '));
});

test('includes a building between the company and the street', () => {
  const rows = ['The Old Granary', 'Mill Lane', 'Telford TF6 5BB'];
  expect(classifyRows(['Tidewell Ltd', ...rows]).address).toBe(rows.join(', '));
});

test.each([
  'City of Salem',
  'Tidewell Research Center',
  "St. Anne's Hospital",
  'Niederlassung Nord',
  'USA',
  '(55512-K)',
])('leaves out "%s" above it', (row) => {
  expect(classifyRows([row, ...ADDRESS_ROWS]).address).toBe(ADDRESS);
});

test.each(['Fax - 29', 'Extn 51234', 'BP 12 1020 2892 0000 5555 0123 4567'])(
  'leaves out "%s" below it',
  (row) => {
    expect(classifyRows([...ADDRESS_ROWS, row]).address).toBe(ADDRESS);
  },
);

test('leaves out a line in an unsupported script', () => {
  const unreadableLines = createColumn(['410 nuuaunin nsoinw 97301'], { y: 7 }).map((line) => ({
    ...line,
    isUnreadable: true,
  }));
  expect(getAddress([...unreadableLines, ...createColumn(ADDRESS_ROWS)])).toBe(ADDRESS);
});

test('chooses the romanized one of two versions', () => {
  const row = '1-2-3 Umeda, Kita-ku, Osaka 530-0001';
  expect(classifyRows(['〒530-0001 大阪市北区梅田1-2-3', row]).address).toBe(row);
});

test('takes no street from another office', () => {
  const rows = ['123 Nguyen Hue, District 1', 'Ho Chi Minh City, Vietnam'];
  expect(classifyRows([...rows, '', '', '45 Trang Thi St.']).address).toBe(rows.join(', '));
});

test('removes an unknown heading', () => {
  expect(classifyRows([`Northern Depot: ${ADDRESS}`]).address).toBe(ADDRESS);
});

test('joins widely spaced lines', () => {
  const rows = ['Trinity House', 'Dock Road', 'Harbury', 'Suffolk IP11 3SY'];
  const lines = rows.flatMap((row, index) => createColumn([row], { y: 75 * index }));
  expect(getAddress(lines)).toBe(rows.join(', '));
});

test('joins a line that was detected in two parts', () => {
  const lines = [
    ...createColumn(['410 Quarry Road', 'Salem, OR']),
    ...createColumn(['97301-1184'], { x: 175, y: 73 }),
  ];
  expect(getAddress(lines)).toBe('410 Quarry Road, Salem, OR 97301-1184');
});

test.each([
  ['88 Pearl St, Boulder CO 8{O|0}3{O|0}2', '88 Pearl St, Boulder CO 80302'],
  ['7 Oak St, Sa{ł|l}em, OR 97301', '7 Oak St, Salem, OR 97301'],
  ['7 Oak St, Elkhart,{l|I}N 46516', '7 Oak St, Elkhart, IN 46516'],
  ['0 Marktplatz 9, 63065 {0|O}ffenbach', 'Marktplatz 9, 63065 Offenbach'],
])('repairs "%s"', (row, address) => {
  expect(classifyRows([row]).address).toBe(address);
});

test('a line of the column beside it is not joined to its street', () => {
  const [logoLine] = createColumn(['Wealth Partners']);
  const { x, width, height } = logoLine.box;
  const addressLines = createColumn(ADDRESS_ROWS, { x: x + width + 0.7 * height });
  expect(getAddress([logoLine, ...addressLines])).toBe(ADDRESS);
});
