import { contactFormSchema, toContactFormValues } from '../../../app/contacts/formSchemas';
import { buildContact } from '../../fixtures/factories';

const parseForm = (values) =>
  contactFormSchema.safeParse(toContactFormValues({ fullName: 'Dana Reyes', ...values }));
const getErrorPaths = (values) => parseForm(values).error.issues.map(({ path }) => path.join('.'));

test.each([
  ' dana@example.com ',
  'Dana@Example.COM',
  'dana＠example.com',
  'mailto:dana@example.com',
  'MAILTO:dana@example.com?subject=Hi',
  'Dana Reyes <dana@example.com>',
  '\u200bdana@example.com.',
])('accepts the email %j', (email) => {
  expect(parseForm({ emails: [email] }).data.emails).toEqual(['dana@example.com']);
});

test.each([' example.com ', 'Example.COM'])('accepts the website %j', (website) => {
  expect(parseForm({ website }).data.website).toBe('example.com');
});

test.each([
  'dana-reyes',
  '@dana-reyes',
  'linkedin.com/in/dana-reyes',
  'https://uk.LinkedIn.com/in/dana-reyes/?utm_source=share',
])('accepts the profile %j', (handle) => {
  const { socials } = parseForm({ socials: [{ network: 'linkedin', handle }] }).data;

  expect(socials).toEqual([{ network: 'linkedin', handle: 'dana-reyes' }]);
});

test('a pasted profile URL selects its own network', () => {
  const { socials } = parseForm({
    socials: [{ network: 'linkedin', handle: 'github.com/dana' }],
  }).data;

  expect(socials).toEqual([{ network: 'github', handle: 'dana' }]);
});

test('a company page stays a whole link', () => {
  const handle = 'linkedin.com/company/northwind';

  expect(parseForm({ socials: [{ network: 'other', handle }] }).data.socials).toEqual([
    { network: 'linkedin', handle },
  ]);
});

test('trims and collapses the spaces in a name', () => {
  expect(parseForm({ fullName: '  Dana   Reyes ' }).data.fullName).toBe('Dana Reyes');
});

test('drops empty and repeated rows', () => {
  expect(parseForm({ phones: ['555 0147', ' ', '555 0147'] }).data.phones).toEqual(['555 0147']);
});

test.each(['＋４４ ２０ ７９４６', '+٤٤ ٢٠ ٧٩٤٦', 'tel:+44 20 7946'])(
  'accepts the phone %j',
  (phone) => {
    expect(parseForm({ phones: [phone] }).data.phones).toEqual(['+44 20 7946']);
  },
);

test('a company alone is enough', () => {
  expect(parseForm({ fullName: '', company: 'Northwind' }).success).toBe(true);
});

test('reports every invalid field at once', () => {
  const values = {
    fullName: ' ',
    emails: ['a@example.com', 'dana@example'],
    website: 'not a site',
  };

  expect(getErrorPaths(values).sort()).toEqual(['emails.1.value', 'fullName', 'website']);
});

test('keeps phone labels and faxes', () => {
  const values = { phones: ['555 0147'], phoneLabels: { '555 0147': 'home' }, faxes: ['555 0148'] };

  expect(parseForm(values).data).toMatchObject(values);
});

test('stores two numbers typed in one field as two', () => {
  const { phones } = parseForm({ phones: ['020 7946 0111 / 020 7946 0112'] }).data;

  expect(phones).toEqual(['020 7946 0111', '020 7946 0112']);
});

test('refuses a sentence as a phone', () => {
  expect(getErrorPaths({ phones: ['call me 123 maybe'] })).toEqual(['phones.0.value']);
});

test('a stored phone that is no longer accepted does not block an edit', () => {
  const contact = buildContact({ phones: ['call me 123 maybe'] });

  expect(parseForm(contact).data.phones).toEqual(contact.phones);
});

describe.each([
  ['fullName', 'nameParts', { givenName: 'Reyes', laterKey: 1 }],
  ['address', 'addressParts', { city: 'Ulm', laterKey: 1 }],
])('the parts of %s', (textName, partsName, parts) => {
  const formValues = toContactFormValues({
    fullName: 'Dana Reyes',
    address: 'Ulm',
    [partsName]: parts,
  });

  test('survive an edit of another field', () => {
    expect(contactFormSchema.parse({ ...formValues, company: 'Tern' })[partsName]).toEqual(parts);
  });

  test('are cleared by an edit of the text', () => {
    expect(contactFormSchema.parse({ ...formValues, [textName]: 'Other' })[partsName]).toBeNull();
  });
});

test('keeps unknown keys of a social link', () => {
  const socials = [{ network: 'github', handle: 'dana', laterKey: 1 }];

  expect(parseForm({ socials }).data.socials).toEqual(socials);
});

describe('social links', () => {
  const parseSocial = (network, handle) =>
    contactFormSchema.safeParse(
      toContactFormValues({ fullName: 'Dana Reyes', socials: [{ network, handle }] }),
    );

  test('a name with spaces is not a LinkedIn handle', () => {
    expect(parseSocial('linkedin', 'Zoe O Brien').error.issues[0].path).toEqual([
      'socials',
      0,
      'handle',
    ]);
  });

  test.each([
    ['linkedin', 'www.bobsblog.com'],
    ['linkedin', 'bobsblog.com'],
    ['linkedin', 'https://medium.com/@zoe'],
    ['instagram', 'www.bobsblog.com'],
  ])('a link to another site loses the network %s: %s', (network, handle) => {
    expect(parseSocial(network, handle).data.socials).toEqual([{ network: 'other', handle }]);
  });

  test.each([
    ['instagram', 'dana.reyes'],
    ['bluesky', 'dana.example.com'],
    ['linkedin', 'dana-reyes'],
  ])('a %s user name stays one: %s', (network, handle) => {
    expect(parseSocial(network, handle).data.socials).toEqual([{ network, handle }]);
  });
});

test('a next step without a date loses its text', () => {
  const formValues = toContactFormValues({ fullName: 'Ida Moss', followUpNote: 'Call' });
  expect(contactFormSchema.parse(formValues).followUpNote).toBe('');
});
