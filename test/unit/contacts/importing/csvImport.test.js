import { Buffer } from 'node:buffer';
import { planContent, readLines } from '../../../support/importContacts';

describe('files of other apps', () => {
  test('reads Google Contacts', async () => {
    const [contact] = await readLines(
      'First Name,Last Name,Organization Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - City,Address 2 - Label,Address 2 - City,Event 1 - Label,Event 1 - Value',
      'Ida,Moss,Tern,Press ::: * myContacts,* Work,ida@example.com,Mobile,555 0100 ::: 555 0101,Home,Ulm,Work,Bonn,Anniversary,2010-05-01',
    );
    expect(contact).toMatchObject({
      fullName: 'Ida Moss',
      company: 'Tern',
      tagNames: ['Press'],
      emails: ['ida@example.com'],
      phoneLabels: { '555 0100': 'mobile', '555 0101': 'mobile' },
      address: 'Bonn',
      notes: 'Anniversary: 2010-05-01\nHome address: Ulm',
    });
  });

  test('reads Outlook, without its default values', async () => {
    const [contact] = await readLines(
      'Title,First Name,Last Name,Job Title,Business Street,Business Street 2,Business Fax,Business Phone,Birthday,E-mail Address,E-mail Type,E-mail Display Name,Gender,Categories',
      'Dr.,Ida,Moss,Buyer,1 Elm St,Suite 4,555 0101,555 0100,0/0/00,ida@example.com,SMTP,Ida Moss,Unspecified,Press;VIP',
    );
    expect(contact).toMatchObject({
      fullName: 'Dr. Ida Moss',
      jobTitle: 'Buyer',
      address: '1 Elm St\nSuite 4',
      faxes: ['555 0101'],
      phoneLabels: { '555 0100': 'work' },
      tagNames: ['Press', 'VIP'],
      notes: '',
    });
  });

  test("reads LinkedIn's connections below their notes", async () => {
    const [contact] = await readLines(
      'Notes:',
      '"Some email addresses may be missing, depending on each member\'s settings."',
      '',
      'First Name,Last Name,URL,Email Address,Company,Position,Connected On',
      'Ida,Moss,https://www.linkedin.com/in/idamoss,,Tern,Buyer,03 Oct 2025',
    );
    expect(contact).toMatchObject({
      jobTitle: 'Buyer',
      socials: [{ network: 'linkedin', handle: 'idamoss' }],
      metOn: '2025-10-03',
    });
  });

  test('removes the apostrophes that version 1.0 wrote', async () => {
    const [contact] = await readLines(
      '\ufeff"Full Name","Phone","Notes"',
      `"Ida Moss","'+49 30 5550 1234","'- tea"`,
    );
    expect(contact).toMatchObject({ phones: ['+49 30 5550 1234'], notes: '- tea' });
  });

  test('treats Address as the street beside a City column', async () => {
    const [contact] = await readLines('Name,Address,City', 'Ida Moss,Kade 4,Rotterdam');
    expect(contact.addressParts).toMatchObject({ street: 'Kade 4', city: 'Rotterdam' });
  });
});

test.each([
  ['semicolons', ['Name;Email', 'Ida Moss;ida@example.com']],
  ['tabs', ['Name\tEmail', 'Ida Moss\tida@example.com']],
  ['another letter case', ['FULL_NAME,e-mail', 'Ida Moss,ida@example.com']],
  ['empty rows', ['', 'Name,Email', ',', 'Ida Moss,ida@example.com', '']],
  ['a title', ['Leads, October, 2026', 'Name;Email', 'Ida Moss;ida@example.com']],
  ['a repeated header', ['Name,Email', 'Ida Moss,ida@example.com', 'Name,Email']],
])('a file with %s gives the same contacts', async (_, lines) => {
  expect(await readLines(...lines)).toEqual(
    await readLines('Name,Email', 'Ida Moss,ida@example.com'),
  );
});

test('moves an unmapped value to the notes', async () => {
  expect((await readLines('Name,Booth', 'Ida Moss,C12'))[0].notes).toBe('Booth: C12');
});

test('moves a number that a spreadsheet rounded to the notes, with a warning', async () => {
  const { newRows, warnings } = await planContent('Name,Phone\nIda Moss,4.930555E+11');
  expect(newRows[0].values).toMatchObject({ phones: [], notes: 'Phone: 4.930555E+11' });
  expect(warnings).toHaveLength(1);
});

test('moves a next step without a date to the notes', async () => {
  const [contact] = await readLines('Name,Next Step', 'Ida Moss,Call back');
  expect(contact).toMatchObject({ followUpNote: '', notes: 'Next step: Call back' });
});

describe('dates', () => {
  test.each([
    '2026-03-14',
    '2026/3/14',
    '2026-03-14T09:30:00Z',
    '14.03.2026',
    '3/14/26',
    'March 14, 2026',
    '14-Mar-26',
    '46095',
  ])('reads %s', async (date) => {
    expect((await readLines('Name,Date Met', `Ida Moss,"${date}"`))[0].metOn).toBe('2026-03-14');
  });

  test('takes the order of day and month from another row', async () => {
    const [contact] = await readLines('Name,Date Met', 'Ida Moss,03/04/2026', 'Bo Lind,25/04/2026');
    expect(contact.metOn).toBe('2026-04-03');
  });

  test('keeps a date that does not exist in the notes', async () => {
    const [contact] = await readLines('Name,Date Met', 'Ida Moss,2026-02-30');
    expect(contact).toMatchObject({ metOn: null, notes: 'Date Met: 2026-02-30' });
  });
});

test.each([
  ['No name, company, email or phone', 'Name,Job Title\n,Buyer'],
  ['More values than columns', 'Name,Email\nMoss,Ida,ida@example.com'],
  ['Cut off', 'BEGIN:VCARD\nFN:Ida Moss\nTEL:555 01'],
])('reports the problem "%s"', async (reason, text) => {
  expect(await planContent(text)).toMatchObject({ newRows: [], problems: [{ reason }] });
});

test('reads a vCard file in the charset that it declares', async () => {
  const bytes = Buffer.from('BEGIN:VCARD\nFN;CHARSET=Windows-1252:Zoë\nEND:VCARD', 'latin1');
  expect((await planContent(bytes)).newRows[0].values.fullName).toBe('Zoë');
});

test.each([
  ['an ambiguous date', 'Name,Date Met\nIda Moss,03/04/2026', /“03\/04\/2026” in row 2/],
  ['Windows-1252', Buffer.from('Name\nZoë', 'latin1'), /Windows-1252/],
  ['UTF-16', Buffer.from('\ufeffName\nZoë', 'utf16le'), /UTF-16/],
  ['an open quotation mark', 'Name,Notes\nIda,"tea\nBo,coffee', /quotation mark in row 2/],
  ['no name column', 'Fruit,Price\nApple,3', /No column holds a name/],
  ['only a header', 'Name,Email', /no contacts/],
  ['nothing', '', /no contacts/],
  ['a workbook', 'PK\u0003\u0004', /workbook/],
  ['a backup', '{"format":"app-backup"}', /Restore/],
  ['too many rows', `Name\n${'Ida\n'.repeat(20_001)}`, /more than 20,000/],
  ['too many cards', 'BEGIN:VCARD\n'.repeat(20_001), /more than 20,000/],
])('refuses a file with %s', async (_, content, expectedMessage) => {
  await expect(planContent(content)).rejects.toThrow(expectedMessage);
});

test('reads the Japanese headers of Eight', async () => {
  const [contact] = await readLines(
    '合計 1 件',
    '会社名,部署名,役職,氏名,e-mail,TEL直通,携帯電話,名刺交換日',
    '青葉工業,開発部,課長,森 花,hana@example.jp,03-5550-0100,090-5550-0101,2026/03/04',
  );
  expect(contact).toMatchObject({
    fullName: '森 花',
    company: '青葉工業',
    department: '開発部',
    jobTitle: '課長',
    phoneLabels: { '03-5550-0100': 'work', '090-5550-0101': 'mobile' },
    metOn: '2026-03-04',
  });
});

test('reads Korean headers', async () => {
  const [contact] = await readLines('이름,회사,휴대폰', '박서연,푸른상사,010-5550-0100');
  expect(contact).toMatchObject({ fullName: '박서연', phoneLabels: { '010-5550-0100': 'mobile' } });
});

test('reads a column of further values, as CamCard writes it', async () => {
  const [contact] = await readLines('Name,Mobile1,Mobile(Others)', 'Ida Moss,555 0100,555 0101');
  expect(contact.phones).toEqual(['555 0100', '555 0101']);
});

test('keeps numbered addresses apart', async () => {
  const [contact] = await readLines(
    'Name,Street1,City1,Street2,City2',
    'Ida Moss,1 Quay Street,Leeds,9 Mill Lane,York',
  );
  expect(contact).toMatchObject({
    address: '1 Quay Street, Leeds',
    notes: 'Other address: 9 Mill Lane, York',
  });
});

test('a name with the same LinkedIn profile is one person', async () => {
  const row = 'Ida Moss,https://www.linkedin.com/in/ida-moss';
  expect(await readLines('Name,URL', row, row)).toHaveLength(1);
});

test('colleagues with one name and two LinkedIn profiles stay apart', async () => {
  const contacts = await readLines(
    'Name,Company,URL',
    'Ida Moss,Tern,https://www.linkedin.com/in/ida-moss-12',
    'Ida Moss,Tern,https://www.linkedin.com/in/ida-moss-99',
  );
  expect(contacts).toHaveLength(2);
});

test('drops the asterisk of a group that Google defines', async () => {
  const [contact] = await readLines('Name,Labels', 'Ida Moss,* myContacts ::: * starred');
  expect(contact.tagNames).toEqual(['starred']);
});

test('notes a custom Android label without its prefix', async () => {
  const [contact] = await readLines('BEGIN:VCARD', 'FN:Ida', 'TEL;X-Boat:555 0100', 'END:VCARD');
  expect(contact.notes).toBe('Boat: 555 0100');
});

describe('a file of several chunks', () => {
  const notes = Array.from({ length: 400 }, (_, index) => `${index} ${'"a",\n'.repeat(150)}end`);
  const lines = notes.map((text, index) => `Ida ${index},"${text.replace(/"/g, '""')}"`);

  test('keeps the cells that span two chunks', async () => {
    const contacts = await readLines('Name,Notes', ...lines);
    expect(contacts.map((contact) => contact.notes)).toEqual(notes);
  });

  test('names the row of an open quotation mark in the last chunk', async () => {
    await expect(readLines('Name,Notes', ...lines, 'Bo,"tea')).rejects.toThrow(/mark in row 402/);
  });
});

test('takes credentials out of a last name', async () => {
  const [contact] = await readLines('First Name,Last Name', 'Ida,"Moss, PhD, PMP"');
  expect(contact).toMatchObject({
    fullName: 'Ida Moss, PhD, PMP',
    nameParts: { familyName: 'Moss', suffix: 'PhD, PMP' },
  });
});
