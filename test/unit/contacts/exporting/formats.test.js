import { Buffer } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { getExportFormat } from '../../../../app/contacts/exporting/exportFormats';
import { buildContact, buildTag } from '../../../fixtures/factories';

const APP_FORMAT_IDS = ['google', 'outlook', 'hubspot', 'salesforce'];
const TAG = buildTag({ name: 'Supplier' });
const CONTACT = buildContact({
  fullName: 'Dr. Ida Rose Moss Jr. (she/her)',
  alternateName: 'Ида Мосс',
  company: 'Tern GmbH',
  department: 'Purchasing',
  jobTitle: 'Buyer',
  phones: ['+49 171 555 0123', '+49 30 5550 1234', '+49 30 5550 9999'],
  phoneLabels: { '+49 171 555 0123': 'mobile', '+49 30 5550 9999': 'home' },
  faxes: ['+49 30 5550 1235'],
  emails: ['ida@example.com', 'b@example.com', 'c@example.com', 'd@example.com'],
  website: 'tern.example',
  socials: [{ network: 'github', handle: 'idamoss' }],
  address: 'Lindenweg 1, 89073 Ulm, Germany',
  metAt: 'Harbour Summit',
  metOn: '2026-10-13',
  followUpOn: '2026-11-02',
  followUpNote: 'Send the quote',
  activities: [{ id: 'a', type: 'call', date: '2026-10-14', text: 'Needs 40 seats' }],
  tagIds: [TAG.id],
  notes: 'Likes tea',
});

const exportContacts = (formatId, contacts) =>
  getExportFormat(formatId).buildContent(contacts, [TAG]);
const exportRow = async (formatId, contact) =>
  parse(await exportContacts(formatId, [contact]), { bom: true, columns: true })[0];
const exportSheet = async (contacts) =>
  readXlsxFile(Buffer.from(await exportContacts('xlsx', contacts)), { trim: false });

test.each([
  [
    'google',
    {
      'Organization Name': 'Tern GmbH',
      'Phone 1 - Label': 'Mobile',
      'Phone 1 - Value': '+49 171 555 0123',
      'Phone 4 - Label': 'Work Fax',
      'Address 1 - City': 'Ulm',
      Labels: 'Supplier',
    },
  ],
  [
    'outlook',
    {
      'Mobile Phone': '+49 171 555 0123',
      'Business Phone': '+49 30 5550 1234',
      'Business Fax': '+49 30 5550 1235',
      'Business City': 'Ulm',
    },
  ],
  [
    'hubspot',
    {
      'Mobile Phone Number': '+49 171 555 0123',
      'Phone Number': '+49 30 5550 1234',
      'Fax Number': '+49 30 5550 1235',
      City: 'Ulm',
    },
  ],
  [
    'salesforce',
    {
      'Mobile Phone': '+49 171 555 0123',
      Phone: '+49 30 5550 1234',
      Fax: '+49 30 5550 1235',
      City: 'Ulm',
    },
  ],
])('%s has its own columns for each phone and address part', async (formatId, expectedCells) => {
  expect(await exportRow(formatId, CONTACT)).toMatchObject(expectedCells);
});

test.each([...APP_FORMAT_IDS, 'csv'])('%s holds every value of a contact', async (formatId) => {
  const text = Object.values(await exportRow(formatId, CONTACT)).join('\n');
  const values = [
    ...['fullName', 'alternateName', 'company', 'department', 'jobTitle', 'website'],
    ...['phones', 'faxes', 'emails', 'metAt', 'metOn', 'followUpOn', 'followUpNote', 'notes'],
  ].flatMap((name) => CONTACT[name]);
  const parts = ['idamoss', 'Lindenweg 1', '89073', 'Ulm', 'Germany', 'Needs 40 seats', 'Supplier'];

  expect([...values, ...parts].filter((value) => !text.includes(value))).toEqual([]);
});

test.each([
  ['+49 171 555 0123', 'Mobile Phone'],
  ['+49 30 5550 1234', 'Business Phone'],
  ['+1 212 555 0147', 'Business Phone'],
])('the unlabelled number %s goes to the column %s', async (phone, header) => {
  expect((await exportRow('outlook', buildContact({ phones: [phone] })))[header]).toBe(phone);
});

test.each(APP_FORMAT_IDS)('%s escapes a formula', async (formatId) => {
  const row = await exportRow(formatId, buildContact({ company: '=1+1' }));

  expect(Object.values(row)).toContain("'=1+1");
});

test.each([
  [
    { fullName: '', company: 'Tern' },
    { 'Last Name': '[not provided]', Company: 'Tern' },
  ],
  [
    { fullName: 'Ida Moss', company: '' },
    { 'Last Name': 'Moss', Company: '[not provided]' },
  ],
])('salesforce fills its required fields for %j', async (values, expectedCells) => {
  expect(await exportRow('salesforce', buildContact(values))).toMatchObject(expectedCells);
});

test('salesforce moves a value that is too long for its field to the description', async () => {
  const jobTitle = 'a'.repeat(129);

  expect(await exportRow('salesforce', buildContact({ jobTitle }))).toMatchObject({
    Title: '',
    Description: `Job title: ${jobTitle}`,
  });
});

describe('notes that Salesforce would refuse', () => {
  test('continue in another column', async () => {
    const notes = `${'a'.repeat(31_998)}😀 and more`;

    expect(await exportRow('salesforce', buildContact({ notes }))).toMatchObject({
      Description: 'a'.repeat(31_998),
      'Description (continued)': '😀 and more',
    });
  });

  test('leave that column empty for other contacts', async () => {
    const contacts = [buildContact({ notes: 'a'.repeat(40_000) }), buildContact()];

    const rows = parse(await exportContacts('salesforce', contacts), { columns: true });

    expect(rows[1]['Description (continued)']).toBe('');
  });
});

describe('xlsx', () => {
  test('holds the cells of the general CSV', async () => {
    const rows = parse(await exportContacts('csv', [CONTACT]), { bom: true });

    expect(await exportSheet([CONTACT])).toEqual(
      rows.map((cells) => cells.map((cell) => cell || null)),
    );
  });

  test('has only text cells', async () => {
    const parts = unzipSync(
      await exportContacts('xlsx', [buildContact({ notes: '=1+1', phones: ['0123'] })]),
    );
    const cellTags = strFromU8(parts['xl/worksheets/sheet1.xml']).match(/<c [^>]*>/g);

    expect(cellTags.filter((tag) => !tag.includes('t="s"'))).toEqual([]);
  });

  test('an independent reader gets any text back, without an apostrophe', async () => {
    const textArbitrary = fc
      .array(
        fc.oneof(
          fc.fullUnicodeString(),
          fc.constantFrom('=', '<', '&', '"', '\n', '\r', '\v', '_x0041_'),
        ),
        { minLength: 1 },
      )
      .map((parts) => parts.join(''))
      .filter(Boolean);
    // The reader leaves the format's own escapes, such as _x000B_, to its caller.
    const decodeEscapes = (text) =>
      text.replace(/_x([\dA-F]{4})_/g, (escape, hex) => String.fromCharCode(parseInt(hex, 16)));
    await fc.assert(
      fc.asyncProperty(textArbitrary, async (notes) => {
        const [headers, cells] = await exportSheet([buildContact({ notes })]);
        expect(decodeEscapes(cells[headers.indexOf('Notes')])).toBe(notes);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test("continues text past Excel's cell limit in further cells", async () => {
    const [, cells] = await exportSheet([buildContact({ notes: '§'.repeat(40_000) })]);

    expect(cells.filter((cell) => cell?.startsWith('§')).map(({ length }) => length)).toEqual([
      16_000, 16_000, 8000,
    ]);
  });
});
