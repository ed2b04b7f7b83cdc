import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { getExportFormat } from '../../../../app/contacts/exporting/exportFormats';
import { buildContact, buildTag } from '../../../fixtures/factories';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FORMULA_START_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const buildCsv = getExportFormat('csv').buildContent;
const exportRows = async (contacts, tags = []) =>
  parse(await buildCsv(contacts, tags), { bom: true, columns: true });
const textArbitrary = fc
  .array(
    fc.oneof(
      fc.fullUnicodeString(),
      fc.constantFrom('=', '+', '-', '@', '"', ',', ';', '\n', '\r\n', '\t', ' '),
    ),
    { maxLength: 5 },
  )
  .map((parts) => parts.join(''));

test('uses conventional column names', async () => {
  const tag = buildTag();
  const contact = buildContact({
    fullName: 'Ana de la Cruz',
    company: 'Northwind',
    jobTitle: 'Buyer',
    emails: ['ana@example.com'],
    phones: ['020 7946 0000'],
    metAt: 'Summit',
    metOn: '2026-10-13',
    tagIds: [tag.id],
    notes: 'Likes tea',
  });

  expect((await exportRows([contact], [tag]))[0]).toMatchObject({
    'First Name': 'Ana',
    'Last Name': 'de la Cruz',
    Company: 'Northwind',
    'Job Title': 'Buyer',
    Email: 'ana@example.com',
    Phone: '020 7946 0000',
    Event: 'Summit',
    'Date Met': '2026-10-13',
    Tags: 'Investor',
    Notes: 'Likes tea',
  });
});

test('has a column for every phone of the longest list', async () => {
  const rows = await exportRows([buildContact(), buildContact({ phones: ['101', '102', '103'] })]);

  expect(rows.map((row) => row['Phone 3'])).toEqual(['', '103']);
});

test('starts with the byte order mark that Excel needs for accents', async () => {
  expect((await buildCsv([buildContact()], [])).codePointAt(0)).toBe(0xfeff);
});

test.each([
  ['+44 20 7946 0000', '+44 20 7946 0000'],
  ['+1-212-555-0147', '+1 212 555 0147'],
  ['+442079460000', '+44 20 7946 0000'],
  ['+44 (0)20 7946 0000', '+44 20 7946 0000'],
  ['+44 020 7946 0000', '+44 20 7946 0000'],
  ['0044 20 7946 0000', '+44 20 7946 0000'],
  ['+1 (212) 555-0147 x12', '+1 212 555 0147 ext. 12'],
  ['(212) 555-0147', '(212) 555-0147'],
])('writes the phone %s as %s', async (phone, expectedCell) => {
  const [row] = await exportRows([buildContact({ phones: [phone] })]);

  expect(row.Phone).toBe(expectedCell);
});

test.each([
  ['+44 20 7946 0000+A1', '+44 20 7946 0000'],
  ['020 7946 0000 (reception)', '020 7946 0000'],
  ['+44 20', ''],
  ['=HYPERLINK("x")', ''],
])('keeps the phone text %s in the notes', async (phone, expectedCell) => {
  const [row] = await exportRows([buildContact({ phones: [phone] })]);

  expect(row).toMatchObject({ Phone: expectedCell, Notes: `Phone: ${phone}` });
});

test.each([
  ['a single name', { fullName: 'Wulandari' }, { 'First Name': '', 'Last Name': 'Wulandari' }],
  [
    'phone labels',
    { phones: ['101', '102'], phoneLabels: { 102: 'home' } },
    { 'Phone Label': '', 'Phone Label 2': 'Home' },
  ],
  ['a fax', { faxes: ['103'] }, { Phone: '', Fax: '103' }],
  [
    'address parts',
    { address: 'Lindenweg 1, 89073 Ulm' },
    { Street: 'Lindenweg 1', City: 'Ulm', 'Postal Code': '89073' },
  ],
])('has columns for %s', async (_, values, expectedCells) => {
  const [row] = await exportRows([buildContact(values)]);

  expect(row).toMatchObject(expectedCells);
});

test('no cell starts a formula', async () => {
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const [row] = await exportRows([
        buildContact({ fullName: text, notes: text, phones: [text] }),
      ]);
      for (const cell of Object.values(row)) expect(cell).not.toMatch(FORMULA_START_PATTERN);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an independent parser reads any text back unchanged, apart from the formula escape', async () => {
  const columns = {
    fullName: 'Full Name',
    company: 'Company',
    address: 'Address',
    metAt: 'Event',
    notes: 'Notes',
  };
  const valuesArbitrary = fc.record(
    Object.fromEntries(Object.keys(columns).map((name) => [name, textArbitrary])),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(valuesArbitrary, { minLength: 1, maxLength: 3 }),
      async (valuesList) => {
        const rows = await exportRows(valuesList.map(buildContact));
        const toCell = (text) =>
          FORMULA_START_PATTERN.test(text.replace(/^'+/, '')) ? `'${text}` : text;
        const toRow = (values) =>
          Object.fromEntries(
            Object.entries(columns).map(([name, title]) => [title, toCell(values[name])]),
          );
        expect(rows).toMatchObject(valuesList.map(toRow));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['030 5550 1234', 'Torstraße 1, 10119 Berlin, Deutschland', '+49 30 55501234'],
  ['020 7946 0111 ext. 4', '48 Quay Street, London SW1A 1AA', '+44 20 7946 0111 ext. 4'],
  ['(503) 555-0142', '12 Main St, Portland, OR 97201', '+1 503 555 0142'],
  ['1-800-555-0142', '12 Main St, Portland, OR 97201, USA', '+1 800 555 0142'],
  ['02 5550 1234', 'Via Roma 1, 20121 Milano, Italia', '+39 02 5550 1234'],
])('adds the country code to %s at %s', async (phone, address, expectedCell) => {
  const [row] = await exportRows([buildContact({ phones: [phone], address, notes: '' })]);
  expect(row).toMatchObject({ Phone: expectedCell, Notes: '' });
});

test.each([
  ['(415) 555-0142', 'Torstraße 1, 10119 Berlin, Germany'],
  ['7946 0111', '48 Quay Street, London SW1A 1AA'],
  ['347 555 0142', 'Via Roma 1, Milano, MI 20121'],
  ['030 5550 1234', 'Torstraße 1'],
])('adds no country code to %s at %s', async (phone, address) => {
  const [row] = await exportRows([buildContact({ phones: [phone], address })]);
  expect(row.Phone).toBe(phone);
});
