import { buildQrPayload } from '../../../app/contacts/qrPayload';
import {
  listDetails,
  omitExcludedDetails,
  toggleDetail,
  updateExcludedValues,
} from '../../../app/contacts/sharedDetails';
import { buildProfile } from '../../fixtures/factories';

const PRIVATE_PHONE = '+44 7700 900417';
const WORK_PHONE = '+44 20 7946 0123';

test.each(['+447700900417', '07700 900417', '0044 (0)7700-900-417', '+44 7700 900417 ext. 2'])(
  'an excluded number stays excluded as "%s"',
  (phone) => {
    const card = buildProfile({ phones: [phone, WORK_PHONE], excludedValues: [PRIVATE_PHONE] });
    expect(omitExcludedDetails(card).phones).toEqual([WORK_PHONE]);
  },
);

test('an excluded number is removed from a field that holds two', () => {
  const phones = [`${WORK_PHONE} / ${PRIVATE_PHONE}`];
  const card = buildProfile({ phones, excludedValues: [PRIVATE_PHONE] });
  expect(omitExcludedDetails(card).phones).toEqual([WORK_PHONE]);
});

test('an excluded number stays excluded as a fax', () => {
  const card = buildProfile({ faxes: [PRIVATE_PHONE], excludedValues: [PRIVATE_PHONE] });
  expect(omitExcludedDetails(card).faxes).toEqual([]);
});

test('the code holds only the name when every detail is excluded', () => {
  const card = buildProfile({
    alternateName: 'アレックス',
    jobTitle: 'Director',
    department: 'Product',
    company: 'Larkfield',
    phones: [WORK_PHONE],
    emails: ['alex@example.com'],
    website: 'example.com',
    socials: [{ network: 'linkedin', handle: 'alex' }],
    address: '8 Corder Lane, London',
    addressParts: { street: '8 Corder Lane', city: 'London' },
  });
  const excludedValues = listDetails(card).map(({ value }) => value);
  expect(buildQrPayload({ ...card, excludedValues }).text).toBe(
    buildQrPayload(buildProfile()).text,
  );
});

test('including a number again removes it in every format', () => {
  const excludedValues = ['07700 900417', '+447700900417', 'alex@example.com'];
  const card = buildProfile({ phones: [PRIVATE_PHONE], excludedValues });
  expect(toggleDetail(card, listDetails(card)[0])).toEqual(['alex@example.com']);
});

test('an excluded address stays excluded when it is corrected', () => {
  const card = buildProfile({ address: '8 Corder Lne', excludedValues: ['8 Corder Lne'] });
  expect(updateExcludedValues(card, { address: '8 Corder Lane' })).toContain('8 Corder Lane');
});

test.each([
  ['phones', '+44 7700 900471', PRIVATE_PHONE],
  ['emails', 'alex@exmaple.com', 'alex@example.com'],
])('an excluded item of %s stays excluded when it is corrected', (field, oldValue, newValue) => {
  const card = buildProfile({ [field]: [oldValue], excludedValues: [oldValue] });
  expect(updateExcludedValues(card, { [field]: [newValue] })).toContain(newValue);
});

test('another number in place of an excluded one is shared', () => {
  const card = buildProfile({ phones: [PRIVATE_PHONE], excludedValues: [PRIVATE_PHONE] });
  expect(updateExcludedValues(card, { phones: [WORK_PHONE] })).toEqual([PRIVATE_PHONE]);
});
