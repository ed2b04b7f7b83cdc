import { createFakeStorage, MAX_READABLE_VALUE_BYTES } from '../../fakes/storage';

const ENTRIES = [
  ['a', '1'],
  ['b', '2'],
  ['c', '3'],
];

test('a value above the limit is written but cannot be read', async () => {
  const storage = createFakeStorage();
  await storage.setItems([['a', 'x'.repeat(MAX_READABLE_VALUE_BYTES + 1)]]);
  await expect(storage.getItems(['a'])).rejects.toThrow('Row too big');
});

test.each([
  ['failWrite', ['a', 'c']],
  ['crashFromWrite', ['a']],
])('%s at the second key leaves %j', async (faultName, expectedKeys) => {
  const storage = createFakeStorage();
  storage.faults[faultName](2);
  await expect(storage.setItems(ENTRIES)).rejects.toThrow('No space');
  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});
