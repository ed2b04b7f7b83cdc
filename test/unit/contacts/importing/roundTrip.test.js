import fc from 'fast-check';
import { getExportFormat } from '../../../../app/contacts/exporting/exportFormats';
import { parseVCards } from '../../../../app/contacts/importing/parseVCard';
import { toPhoneFields } from '../../../../app/contacts/person';
import { collapseWhitespace } from '../../../../app/utils/text';
import { buildContact, buildTag } from '../../../fixtures/factories';
import { planContent } from '../../../support/importContacts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const PIECES = [
  'Ida',
  'é',
  '山',
  '😀',
  ' ',
  ',',
  ';',
  ':',
  '"',
  "'",
  '\\',
  'n',
  '=',
  '+',
  '-',
  '@',
];

const createTextArbitrary = (pieces) =>
  fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 })
    .map((parts) => parts.join('').trim())
    .filter(Boolean);
const line = createTextArbitrary(PIECES).map(collapseWhitespace);
const paragraph = createTextArbitrary([...PIECES, '\n']);
const date = fc.integer({ min: 10, max: 28 }).map((day) => `2026-10-${day}`);
const createRecordArbitrary = (names) =>
  fc.record(Object.fromEntries(names.map((name) => [name, line])));

const phoneFields = fc
  .shuffledSubarray(['mobile', 'work', 'home', 'fax'])
  .map((labels) =>
    toPhoneFields(labels.map((label, index) => ({ label, number: `+44 20 7946 000${index}` }))),
  );
const person = fc
  .tuple(
    fc.record({
      fullName: line,
      nameParts: createRecordArbitrary([
        'prefix',
        'givenName',
        'middleName',
        'familyName',
        'suffix',
      ]),
      addressParts: createRecordArbitrary(['street', 'city', 'region', 'postalCode', 'country']),
      alternateName: line,
      company: line,
      department: line,
      jobTitle: line,
      emails: fc.shuffledSubarray(['ida@example.com', "o'neil+a@example.org"]),
      website: fc.constantFrom('', 'https://example.com/a,b'),
      socials: fc.shuffledSubarray([
        { network: 'linkedin', handle: 'ida-moss' },
        { network: 'other', handle: 'https://example.org/ida' },
      ]),
    }),
    phoneFields,
  )
  .map(([values, phones]) => ({ ...values, ...phones }));
const privateDetails = fc.record({
  address: paragraph,
  notes: paragraph,
  metAt: line,
  metOn: date,
  followUpOn: date,
  followUpNote: line,
  activities: fc.array(
    fc.record({
      type: fc.constantFrom('meeting', 'call', 'email', 'note', 'nextStep'),
      date,
      text: paragraph,
    }),
    { maxLength: 3 },
  ),
  tagNames: fc.uniqueArray(line, { maxLength: 3 }),
});

async function exportAndImport(formatId, { tagNames = [], activities = [], ...values }) {
  const tags = tagNames.map((name) => buildTag({ name }));
  const contact = buildContact({
    ...values,
    tagIds: tags.map(({ id }) => id),
    activities: activities.map((activity, index) => ({ ...activity, id: `a${index}` })),
  });
  const { newRows } = await planContent(
    await getExportFormat(formatId).buildContent([contact], tags),
  );
  return newRows[0].values;
}

const assertRoundTrip = (formatId, arbitrary, getExpected = (values) => values) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async (values) => {
      expect(await exportAndImport(formatId, values)).toMatchObject(getExpected(values));
    }),
    PROPERTY_OPTIONS,
  );

const contact = fc.tuple(person, privateDetails).map((parts) => Object.assign({}, ...parts));

test('a .vcf file gives back every detail of the person', () => assertRoundTrip('vcf', person));

test("a .vcf file gives back a number's remark", async () => {
  const phones = ['020 7946 0000 (reception)'];
  expect(await exportAndImport('vcf', { phones })).toMatchObject({ phones, notes: '' });
});

test('the general CSV gives back the whole contact', () => assertRoundTrip('csv', contact));

test.each(['google', 'outlook', 'hubspot', 'salesforce'])(
  'the %s CSV gives back the values of its columns',
  (formatId) =>
    assertRoundTrip(
      formatId,
      contact,
      ({ nameParts, company, jobTitle, faxes, addressParts, website }) => ({
        nameParts: { givenName: nameParts.givenName, familyName: nameParts.familyName },
        addressParts: { street: addressParts.street, city: addressParts.city },
        company,
        jobTitle,
        faxes,
        website,
      }),
    ),
);

test.each(['google', 'outlook'])('the %s CSV gives back the tags', (formatId) =>
  assertRoundTrip(formatId, contact, ({ tagNames }) => ({ tagNames })),
);

test('the vCard parser accepts any text inside a card', () => {
  const piece = fc.oneof(
    fc.fullUnicodeString(),
    fc.constantFrom(
      '\n',
      '\n ',
      '\nN:',
      '\nTEL;',
      '\nADR:',
      '\nNOTE:',
      '\nX-ANDROID-CUSTOM:',
      'QUOTED-PRINTABLE:',
      '=',
      ';',
      '\\',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(parseVCards(`BEGIN:VCARD\n${pieces.join('')}`)).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});
