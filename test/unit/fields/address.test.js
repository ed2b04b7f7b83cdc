import { classifyRows } from './classifyRows';

test.each([
  ['the United States', ['410 Quarry Road, Suite 220', 'Salem, OR 97301-1184', 'USA']],
  ['the United Kingdom', ['Trinity House', 'Dock Approach', 'Harbury', 'Suffolk IP11 3SY']],
  ['Germany', ['Am Mühlgraben 14', 'D-73479 Ellwangen']],
  ['France', ['Immeuble Le Cristal', '45, avenue Jean Jaurès', '69364 Lyon Cedex 07']],
  ['Spain', ['C/ Núñez de Arce, 23', '47002 Valladolid']],
  ['Brazil', ['Rua das Flores, 184 - Sala 3', 'CEP 13560-230 - São Carlos - SP']],
  ['Italy', ['Via dei Servi, 41', '50122 Firenze']],
  ['the Netherlands', ['Ambachtsweg 8', '8263 AJ Kampen']],
  ['Poland', ['31-150 Kraków', 'ul. Długa 9/2']],
  ['Turkey', ['Yenişehir Mah. Gül Sok. No: 14', 'Pendik / İstanbul']],
  ['Norway', ['Strandgata 27', '9008 Tromsø']],
  ['India', ['Plot No. 41, Gandhi Nagar', 'Opp. Bus Stand', 'Madurai - 625 020']],
  ['Malaysia', ['Lot 18, Jalan Utama 2/4', '47100 Puchong, Selangor']],
  ['China', ['杭州市西湖区文三路55号3楼']],
])('joins the lines of an address in %s', (country, rows) => {
  expect(classifyRows(rows).address).toBe(rows.join(', '));
});

test('keeps the address apart from the column beside it', () => {
  const fields = classifyRows(
    ['410 Quarry Road', 'Salem, OR 97301'],
    ['503-555-0142', 'By appointment'],
  );
  expect(fields.address).toBe('410 Quarry Road, Salem, OR 97301');
});

test.each(['Address: ', 'Regd. Office : ', 'Sede legale: ', 'Q '])(
  'removes the prefix "%s"',
  (prefix) => {
    expect(classifyRows([`${prefix}41 Mill Road, Leeds`]).address).toBe('41 Mill Road, Leeds');
  },
);

test('leaves out the name and department above it', () => {
  const rows = ['Madison Clark', 'Department of Physics', '410 Quarry Road', 'Salem, OR 97301'];
  expect(classifyRows(rows).address).toBe('410 Quarry Road, Salem, OR 97301');
});

test('leaves out a registration number below it', () => {
  expect(classifyRows(['Ambachtsweg 8', '8263 AJ Kampen', 'KvK 555012']).address).toBe(
    'Ambachtsweg 8, 8263 AJ Kampen',
  );
});

test('separates the company from the address on its line', () => {
  expect(classifyRows(['Tidewell GmbH, Hafenstraße 4, 24103 Kiel'])).toMatchObject({
    company: 'Tidewell GmbH',
    address: 'Hafenstraße 4, 24103 Kiel',
  });
});

test('moves a second office to the notes', () => {
  expect(classifyRows(['Hafenstraße 4', '24103 Kiel', 'Marktplatz 9', '89073 Ulm'])).toMatchObject({
    address: 'Hafenstraße 4, 24103 Kiel',
    notes: 'Marktplatz 9\n89073 Ulm',
  });
});

test.each([
  ['410 Quarry Road,Salem,OR 97301', '410 Quarry Road, Salem, OR 97301'],
  ['4 Mill Lane, York Y{0|O}31 5QT', '4 Mill Lane, York YO31 5QT'],
  ['P.{0|O}. Box 41, Ottawa K2K 3E7', 'P.O. Box 41, Ottawa K2K 3E7'],
])('repairs "%s"', (row, address) => {
  expect(classifyRows([row]).address).toBe(address);
});

test.each(['Open Mon-Fri 9:00-17:00', 'Serving Boston since 1984', 'Main Street Bakery'])(
  'finds no address in "%s"',
  (row) => {
    expect(classifyRows([row]).address).toBe('');
  },
);

test('keeps the words before a Japanese postcode that ends the address', () => {
  expect(classifyRows(['東京都港区 〒105-0001']).address).toBe('東京都港区 〒105-0001');
});

test('keeps a numbered building before a colon', () => {
  const address = 'Tower 2: 14 Lake Road, Leeds LS1 4AB';
  expect(classifyRows([address]).address).toBe(address);
});

test.each(['8 Bayview Street, Camden', '8 Victoria Gardens', '9 21st Street, Brooklyn'])(
  'the house number of "%s" is no icon',
  (row) => {
    expect(classifyRows([row, 'NY 11232']).address).toBe(`${row}, NY 11232`);
  },
);

test.each(['Shop 6, Charkop Sector 2, Kandivli (W)', '14 Mall Road, Solan (H.P.)'])(
  'keeps the abbreviation that ends "%s"',
  (row) => {
    expect(classifyRows([row]).address).toBe(row);
  },
);

test('a heading that formatting removes is kept in the notes', () => {
  const row = '桜館〒530-0001 大阪市北区梅田1-2-3';
  expect(classifyRows([row]).notes).toBe(row);
});
