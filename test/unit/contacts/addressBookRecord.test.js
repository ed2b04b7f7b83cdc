import { buildAddressBookRecord } from '../../../app/contacts/addressBookRecord';
import { buildContact } from '../../fixtures/factories';

const buildRecord = (values) => buildAddressBookRecord(buildContact(values));

test('labels phones and faxes', () => {
  const { phones } = buildRecord({
    phones: ['101', '102'],
    phoneLabels: { 101: 'mobile' },
    faxes: ['103'],
  });

  expect(phones.map(({ label }) => label)).toEqual(['mobile', 'work', 'faxWork']);
});

test('splits the address', () => {
  expect(buildRecord({ address: 'Lindenweg 1, 89073 Ulm' }).addresses).toEqual([
    { label: 'work', street: 'Lindenweg 1', postcode: '89073', city: 'Ulm' },
  ]);
});

test('exports only web URLs', () => {
  const handle = 'javascript:alert(1)';

  expect(buildRecord({ website: handle, socials: [{ handle }] }).urlAddresses).toEqual([]);
});
