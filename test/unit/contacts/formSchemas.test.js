import { contactFormSchema, toContactFormValues } from '../../../app/contacts/formSchemas';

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
