import { turboModules } from './support/nativeModules';

import { storage } from '../../app/services/storage';

const { getAllKeys, multiGet, multiSet, multiRemove } = turboModules.RNCAsyncStorage;

test('lists the keys', async () => {
  getAllKeys.mockImplementation((callback) => callback(null, ['a']));
  expect(await storage.getAllKeys()).toEqual(['a']);
});

test('returns values in the order of the keys, with null for a missing one', async () => {
  multiGet.mockImplementation((_keys, callback) =>
    callback(null, [
      ['b', '2'],
      ['a', null],
    ]),
  );
  expect(await storage.getItems(['a', 'b'])).toEqual([
    ['a', null],
    ['b', '2'],
  ]);
});

test('rejects a failed read', async () => {
  multiGet.mockImplementation((_keys, callback) => callback({ message: 'Row too big' }));
  await expect(storage.getItems(['a'])).rejects.toThrow('Row too big');
});

test('writes all entries in one native call', async () => {
  multiSet.mockImplementation((_entries, callback) => callback());
  const entries = [
    ['a', '1'],
    ['b', '2'],
  ];
  await storage.setItems(entries);
  expect(multiSet.mock.calls).toEqual([[entries, expect.any(Function)]]);
});

test('accepts an empty list of entries', async () => {
  await expect(storage.setItems([])).resolves.toBeUndefined();
});

test('rejects a failed write with one Error', async () => {
  multiSet.mockImplementation((_entries, callback) => callback([{ message: 'Disk full' }]));
  await expect(storage.setItems([['a', '1']])).rejects.toMatchObject({ message: 'Disk full' });
});

test('rejects a failed removal with one Error', async () => {
  multiRemove.mockImplementation((_keys, callback) => callback({ message: 'Locked' }));
  await expect(storage.removeItems(['a'])).rejects.toMatchObject({ message: 'Locked' });
});
