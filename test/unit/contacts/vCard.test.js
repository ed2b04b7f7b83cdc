import fc from 'fast-check';

import { listExportedPhones } from '../../../app/contacts/person';
import { buildUnfoldedVCard, buildVCard, buildVCardFile } from '../../../app/contacts/vCard';
import { buildContact } from '../../fixtures/factories';
import { parseVCard, parseVCardFile } from '../../support/parseVCard';

const EMPTY_FIELDS = {
  jobTitle: '',
  company: '',
  phones: [],
  emails: [],
  website: '',
  socials: [],
  address: '',
};
const buildPerson = (fields) =>
  buildContact({ fullName: 'Dana Reyes', ...EMPTY_FIELDS, ...fields });
const parsePerson = (fields) => parseVCard(buildVCard(buildPerson(fields)));

test('writes every field as vCard 3.0 with CRLF line ends', () => {
  const person = buildPerson({
    jobTitle: 'Product Manager',
    company: 'Co., Ltd.; R&D',
    phones: ['+44 20 7946 0000', '+44 7700 900000'],
    phoneLabels: { '+44 7700 900000': 'mobile' },
    faxes: ['+44 20 7946 0001'],
    emails: ['dana@example.com'],
    website: 'example.com',
    socials: [{ network: 'github', handle: '@dana' }],
    address: '1 High St\nLondon',
  });
  expect(buildVCard(person).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:Reyes;Dana;;;',
    'FN:Dana Reyes',
    String.raw`ORG:Co.\, Ltd.\; R&D`,
    'TITLE:Product Manager',
    'TEL;TYPE=WORK:+44 20 7946 0000',
    'TEL;TYPE=CELL:+44 7700 900000',
    'TEL;TYPE=WORK,FAX:+44 20 7946 0001',
    'EMAIL:dana@example.com',
    'URL:https://example.com',
    String.raw`ADR;TYPE=WORK:;;1 High St\nLondon;;;;`,
    'NOTE:GitHub: https://github.com/dana',
    'END:VCARD',
    '',
  ]);
});

test.each([
  ['the department', { company: 'Tern', department: 'R&D' }, { org: [['Tern', 'R&D']] }],
  ['the name in another script', { alternateName: '雷丹娜' }, { nickname: ['雷丹娜'] }],
  [
    'corrected name parts',
    { nameParts: { givenName: 'Reyes', familyName: 'Dana' } },
    { n: [['Dana', 'Reyes', '', '', '']] },
  ],
  [
    'the parts of an address',
    { address: '12 Elm St, Portland, OR 97201' },
    { adr: [['', '', '12 Elm St', 'Portland', 'OR', '97201', '']] },
  ],
  [
    'an extension as a pause',
    { phones: ['01 99 00 12 34 poste 12'] },
    { tel: ['01 99 00 12 34,12'] },
  ],
  [
    'the first number of a range',
    { phones: ['+44 20 7946 0111-3'] },
    { tel: ['+44 20 7946 0111'] },
  ],
  [
    'digits that cannot be dialled as a note',
    { phones: ['2555 0123 / 24'] },
    { note: ['Phone: 2555 0123 / 24'] },
  ],
  ['a lone surrogate as U+FFFD', { jobTitle: 'a\ud83d' }, { title: ['a\ufffd'] }],
])('writes %s', (_, fields, expectedProperties) => {
  expect(parsePerson(fields)).toMatchObject(expectedProperties);
});

test.each(['javascript:alert(1)', 'file:///card', 'example.com/\ud83d'])(
  'does not write the website %j as a URL',
  (website) => {
    expect(Object.keys(parsePerson({ website }))).toEqual(['version', 'n', 'fn', 'note']);
  },
);

test('omits empty fields', () => {
  expect(Object.keys(parsePerson({}))).toEqual(['version', 'n', 'fn']);
});

test('omits private notes, meeting details and recognized text', () => {
  const person = buildPerson({ notes: 'PRIVATE', metAt: 'PRIVATE', rawText: 'PRIVATE' });
  expect(buildVCard(person)).not.toContain('PRIVATE');
});

test('names a contact without a name after its company', () => {
  expect(parsePerson({ fullName: '', company: 'Northwind' }).fn).toEqual(['Northwind']);
});

test('keeps a social handle that has no URL', () => {
  const socials = [{ network: 'Mastodon', handle: '@dana@example.social' }];
  expect(parsePerson({ socials }).note).toEqual(['Mastodon: @dana@example.social']);
});

test.each(['\r\n', '\r', '\u2028', '\u0085'])('writes the line break %j as one newline', (end) => {
  expect(parsePerson({ jobTitle: `First${end}Second` }).title).toEqual(['First\nSecond']);
});

test('removes control characters', () => {
  expect(parsePerson({ jobTitle: 'Chief\u0000\u001b Editor' }).title).toEqual(['Chief Editor']);
});

describe('with arbitrary text', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
  const syntax = fc.constantFrom(
    ...';,:\\\n "é山😀',
    '\\n',
    '\nTEL:1',
    '\nEND:VCARD\nBEGIN:VCARD\n',
  );
  const createText = (fragment) =>
    fc.array(fragment, { minLength: 1, maxLength: 40 }).map((parts) => `a${parts.join('')}z`);
  const printable = fc
    .fullUnicode()
    .filter((character) => !/[\p{Cc}\p{Zl}\p{Zp}]/u.test(character));
  const printableText = createText(fc.oneof(syntax, printable));
  const anyText = createText(
    fc.oneof(syntax, fc.ascii(), fc.fullUnicode(), fc.constantFrom('\r', '\r\n', '\u2028')),
  );
  const createPerson = (text) =>
    fc
      .record({
        fullName: text,
        jobTitle: text,
        company: text,
        phones: fc.tuple(text),
        emails: fc.tuple(text),
        website: text,
        socials: fc.tuple(fc.record({ network: text, handle: text })),
        address: text,
      })
      .map(buildPerson);

  test.each([buildVCard, buildUnfoldedVCard])('%p preserves the text', (build) => {
    fc.assert(
      fc.property(createPerson(printableText), (person) => {
        expect(parseVCard(build(person))).toMatchObject({
          fn: [person.fullName],
          title: [person.jobTitle],
          org: [person.company],
          email: person.emails,
          adr: [['', '', person.address, '', '', '', '']],
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a file of many contacts reads back unchanged and in order', async () => {
    const phone = fc.stringMatching(/^\+?\d[\d ().,;x-]{4,20}\d$/);
    const contact = fc
      .tuple(createPerson(printableText), fc.array(phone, { minLength: 1, maxLength: 3 }))
      .map(([person, phones]) => ({ ...person, phones }));
    await fc.assert(
      fc.asyncProperty(fc.array(contact, { minLength: 2, maxLength: 12 }), async (contacts) => {
        expect(parseVCardFile(await buildVCardFile(contacts))).toMatchObject(
          contacts.map(({ fullName, company, phones, emails }) => ({
            fn: [fullName],
            org: [company],
            tel: listExportedPhones({ phones }).map(({ number }) => number),
            email: emails,
          })),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });

  test('no text adds a property', () => {
    fc.assert(
      fc.property(createPerson(anyText), (person) => {
        const properties = Object.entries(parseVCard(buildVCard(person)));
        expect(properties.flatMap(([name, values]) => values.map(() => name)).join(' ')).toBe(
          'version n fn org title tel email adr note',
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('folds lines to 75 bytes without splitting a character', () => {
    fc.assert(
      fc.property(createPerson(anyText), (person) => {
        for (const line of buildVCard(person).split('\r\n')) {
          expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
          expect(line.isWellFormed()).toBe(true);
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});
