import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { buildCsv } from '../../../app/contacts/csv';
import { buildContact, buildTag } from '../../fixtures/factories';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FORMULA_START_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const exportRows = (contacts, tags = []) =>
  parse(buildCsv(contacts, tags), { bom: true, columns: true });
const textArbitrary = fc
  .array(
    fc.oneof(
      fc.fullUnicodeString(),
      fc.constantFrom('=', '+', '-', '@', '"', ',', ';', '\n', '\r\n', '\t', ' '),
    ),
    { maxLength: 5 },
  )
  .map((parts) => parts.join(''));

test('uses conventional column names', () => {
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

  expect(exportRows([contact], [tag])[0]).toMatchObject({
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

test('has a column for every phone of the longest list', () => {
  const rows = exportRows([buildContact(), buildContact({ phones: ['101', '102', '103'] })]);

  expect(rows.map((row) => row['Phone 3'])).toEqual(['', '103']);
});

test('starts with the byte order mark that Excel needs for accents', () => {
  expect(buildCsv([buildContact()], []).codePointAt(0)).toBe(0xfeff);
});

test('escapes an international phone number', () => {
  expect(exportRows([buildContact({ phones: ['+44 20 7946 0000'] })])[0].Phone).toBe(
    "'+44 20 7946 0000",
  );
});

test('no cell starts a formula', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const [row] = exportRows([buildContact({ fullName: text, notes: text, phones: [text] })]);
      for (const cell of Object.values(row)) expect(cell).not.toMatch(FORMULA_START_PATTERN);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an independent parser reads any text back unchanged, apart from the formula escape', () => {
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
  fc.assert(
    fc.property(fc.array(valuesArbitrary, { minLength: 1, maxLength: 3 }), (valuesList) => {
      const rows = exportRows(valuesList.map(buildContact));
      const toCell = (text) => (FORMULA_START_PATTERN.test(text) ? `'${text}` : text);
      const toRow = (values) =>
        Object.fromEntries(
          Object.entries(columns).map(([name, title]) => [title, toCell(values[name])]),
        );
      expect(rows).toMatchObject(valuesList.map(toRow));
    }),
    PROPERTY_OPTIONS,
  );
});
