import { parseVCards } from '../../../../app/contacts/importing/parseVCard';

const createCard = (version, lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
const parseLines = (version, ...lines) => parseVCards(createCard(version, lines))[0];

describe('version 2.1', () => {
  test('decodes quoted-printable text across a soft line break inside a character', () => {
    const contact = parseLines('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=', '=AB');
    expect(contact.fullName).toBe('Zoë');
  });

  test.each([
    ['Windows-1252', 'M=FCller =80', 'Müller €'],
    ['windows-1251', '=C8=E2=E0=ED', 'Иван'],
    ['SHIFT_JIS', '=8E=52=93=63', '山田'],
  ])('decodes quoted-printable text in %s', (charset, encoded, expected) => {
    const line = `FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:${encoded}`;
    expect(parseLines('2.1', line).fullName).toBe(expected);
  });

  test('keeps bytes that are invalid in their charset out of the field', () => {
    const contact = parseLines('2.1', 'TITLE;CHARSET=UTF-8;QUOTED-PRINTABLE:G=E9rant');
    expect(contact).toMatchObject({ jobTitle: '', notes: 'Title: G=E9rant' });
  });

  test('reads bare parameters as phone labels', () => {
    const contact = parseLines('2.1', 'TEL;CELL;PREF:07700 900123', 'TEL;WORK;FAX:020 7946 0001');
    expect(contact).toMatchObject({
      phoneLabels: { '07700 900123': 'mobile' },
      faxes: ['020 7946 0001'],
    });
  });

  test('keeps a backslash as text', () => {
    expect(parseLines('2.1', 'NOTE:C:\\new').notes).toBe('C:\\new');
  });

  test('skips a photo whose lines are not indented', () => {
    const contact = parseLines('2.1', 'PHOTO;ENCODING=BASE64:AAAA', 'BBBB==', '', 'FN:Ida Moss');
    expect(contact).toMatchObject({ fullName: 'Ida Moss', notes: '' });
  });
});

describe('version 3.0', () => {
  test('unfolds lines and removes escapes', () => {
    const contact = parseLines('3.0', 'NOTE:Tea\\, no mi', ' lk\\nTwo\\; three');
    expect(contact.notes).toBe('Tea, no milk\nTwo; three');
  });

  test('takes a phone label from its group', () => {
    const contact = parseLines('3.0', 'item1.TEL:555 0100', 'item1.X-ABLabel:_$!<Mobile>!$_');
    expect(contact.phoneLabels).toEqual({ '555 0100': 'mobile' });
  });

  test('keeps a custom phone label in the notes', () => {
    const contact = parseLines('3.0', 'item1.TEL:555 0100', 'item1.X-ABLabel:Boat');
    expect(contact).toMatchObject({ phones: ['555 0100'], notes: 'Boat: 555 0100' });
  });

  test('prefers the work address and keeps the other in the notes', () => {
    const contact = parseLines(
      '3.0',
      'ADR;TYPE=HOME:;;2 Elm St;Salem;OR;97301;',
      'ADR;TYPE=WORK:;;Kade 4;Rotterdam;;3011 AA;Netherlands',
    );
    expect(contact).toMatchObject({
      address: 'Kade 4, 3011 AA Rotterdam, Netherlands',
      addressParts: { city: 'Rotterdam' },
      notes: 'Home address: 2 Elm St, Salem, OR 97301',
    });
  });

  test('gives a business no personal name', () => {
    const contact = parseLines('3.0', 'N:;;;;', 'FN:Tern Ltd', 'ORG:Tern Ltd;');
    expect(contact).toMatchObject({ fullName: '', company: 'Tern Ltd' });
  });

  test('builds a missing full name from its parts', () => {
    expect(parseLines('3.0', 'N:Moss;Ida;;Dr.;').fullName).toBe('Dr. Ida Moss');
  });

  test('turns categories into tag names, without the system group', () => {
    const contact = parseLines('3.0', 'CATEGORIES:myContacts,Clients\\, EU,Press');
    expect(contact.tagNames).toEqual(['Clients, EU', 'Press']);
  });

  test('moves a property without a field to the notes', () => {
    expect(parseLines('3.0', 'BDAY:1990-04-02', 'UID:7').notes).toBe('Birthday: 1990-04-02');
  });

  test('reads a social profile', () => {
    const contact = parseLines('3.0', 'X-SOCIALPROFILE;type=twitter:http://twitter.com/idamoss');
    expect(contact.socials).toEqual([{ network: 'x', handle: 'idamoss' }]);
  });
});

test('reads a version 4.0 phone URI with quoted types and an extension', () => {
  const contact = parseLines('4.0', 'TEL;VALUE=uri;TYPE="voice,work":tel:+1-415-555-0100;ext=12');
  expect(contact.phoneLabels).toEqual({ '+1-415-555-0100 ext. 12': 'work' });
});

test('reads lowercase names and bare line feeds', () => {
  expect(parseVCards('begin:vcard\nfn:Ida Moss\nend:vcard')[0].fullName).toBe('Ida Moss');
});

test('returns no contacts for other text', () => {
  expect(parseVCards('https://example.com')).toEqual([]);
});

test('separates the digits of a birthday', () => {
  expect(parseLines('2.1', 'BDAY:19900402').notes).toBe('Birthday: 1990-04-02');
});
