import { createNativeError, expoModules } from './support/nativeModules';

import { addressBook } from '../../app/services/addressBook';

const { Contact, requestPermissionsAsync } = expoModules.ExpoContactsNext;

test.each([
  ['granted', { status: 'granted', granted: true, accessPrivileges: 'limited' }],
  ['denied', { status: 'denied', granted: false }],
  ['denied', { status: 'undetermined', granted: false }],
])('reports %s for the response %j', async (expectedStatus, response) => {
  requestPermissionsAsync.mockResolvedValue(response);
  expect(await addressBook.requestPermission()).toBe(expectedStatus);
});

test('creates the contact from the record', async () => {
  const record = { givenName: 'Dana', phones: [{ label: 'work', number: '+44 20 7946 0000' }] };
  await addressBook.addContact(record);
  expect(Contact.create).toHaveBeenCalledWith(record);
});

test('rejects when the address book refuses the contact', async () => {
  Contact.create.mockRejectedValueOnce(createNativeError('ERR_PERMISSION'));
  await expect(addressBook.addContact({})).rejects.toThrow('ERR_PERMISSION');
});
