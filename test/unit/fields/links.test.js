import { classifyRows } from './classifyRows';

describe('emails', () => {
  test.each([
    ['a label', 'E-mail: mara.quist@example.com'],
    ['a glued label', 'Emailmara.quist@example.com'],
    ['stray spaces', 'mara. quist @ example. com'],
    ['commas for dots', 'mara,quist@example,com'],
    ['a missing dot', 'mara.quist@examplecom'],
    ['a misread top-level domain', 'mara.quist@example.co{n|m}'],
    ['a spelled-out at sign', 'mara.quist(at)example.com'],
    ['uppercase letters', 'MARA.QUIST@EXAMPLE.COM'],
    ['a phone number before it', '555-0134 mara.quist@example.com'],
    ['a glued website', 'mara.quist@example.comwww.example.com'],
  ])('reads an address with %s', (description, row) => {
    expect(classifyRows([row]).emails).toEqual(['mara.quist@example.com']);
  });

  test('splits a list', () => {
    expect(classifyRows(['ana@example.org, sales@example.co.uk']).emails).toEqual([
      'ana@example.org',
      'sales@example.co.uk',
    ]);
  });

  test('joins an address that wraps at the at sign', () => {
    expect(classifyRows(['mara.quist@', 'example.com']).emails).toEqual(['mara.quist@example.com']);
  });

  test('removes an icon that was read as the first letter', () => {
    expect(classifyRows(['## Mara Quist', '{O|}mara.quist@example.com']).emails).toEqual([
      'mara.quist@example.com',
    ]);
  });

  test('keeps an initial that the name does not show', () => {
    expect(classifyRows(['## Mara Quist', 'equist@example.com']).emails).toEqual([
      'equist@example.com',
    ]);
  });

  test('repairs look-alike characters from the name', () => {
    expect(classifyRows(['## Lena Marsh', '{1|l}.{n|m}arsh@example.com']).emails).toEqual([
      'l.marsh@example.com',
    ]);
  });

  test('repairs a webmail domain', () => {
    expect(classifyRows(['mara@gmai{1|l}.com']).emails).toEqual(['mara@gmail.com']);
  });

  test('takes the spelling of the domain that the card confirms', () => {
    const rows = ['Tidewell Ltd', 'mara@tide{v|w}ell.com', 'www.tidewell.com'];
    expect(classifyRows(rows).emails).toEqual(['mara@tidewell.com']);
  });

  test('keeps a domain that differs from the website by a hyphen', () => {
    const rows = ['Tidewell Ltd', 'mara@tide-well.com', 'www.tidewell.com'];
    expect(classifyRows(rows).emails).toEqual(['mara@tide-well.com']);
  });
});

describe('website', () => {
  test.each([
    ['Web: www.example.com', 'www.example.com'],
    ['https://example.com/Team', 'https://example.com/Team'],
    ['example.co.uk', 'example.co.uk'],
    ['www. example. com', 'www.example.com'],
    ['wwwexample.com', 'www.example.com'],
    ['Wwww.example.com', 'www.example.com'],
    ['http:/www.example,com', 'http://www.example.com'],
    ['example.com / 555-0134', 'example.com'],
  ])('reads "%s"', (row, website) => {
    expect(classifyRows([row]).website).toBe(website);
  });

  test.each(['Tidewell Pvt.Ltd', 'Dipl.Ing', 'M.Sc', 'St.Louis'])('ignores "%s"', (row) => {
    expect(classifyRows([row]).website).toBe('');
  });

  test("prefers the email's domain and notes the other site", () => {
    expect(
      classifyRows(['www.example.org', 'www.tidewell.com', 'mara@tidewell.com']),
    ).toMatchObject({
      website: 'www.tidewell.com',
      notes: 'www.example.org',
    });
  });
});

describe('socials', () => {
  test.each([
    ['linkedin.com/in/maraquist', { network: 'linkedin', handle: 'maraquist' }],
    ['Twitter: @maraquist', { network: 'x', handle: 'maraquist' }],
    ['@mara.makes', { network: 'other', handle: '@mara.makes' }],
  ])('reads "%s"', (row, social) => {
    expect(classifyRows([row])).toMatchObject({ socials: [social], website: '', emails: [] });
  });
});

test.each(['tidewell.com', 'www.tidewell.org', 'Skype: nquist', 'epost', 'mailto'])(
  'does not join "%s" to the email address after it',
  (text) => {
    expect(classifyRows([`${text} nora@tidewell.com`]).emails).toEqual(['nora@tidewell.com']);
  },
);
