import nativeCrypto from 'expo-crypto/build/ExpoCrypto';

import { device } from '../../app/services/device';

test('a UUID comes from the native module', () => {
  nativeCrypto.randomUUID.mockReturnValue('native-uuid');
  expect(device.createUuid()).toBe('native-uuid');
});

test("the region is that of the first locale in the library's native mock", () => {
  expect(device.getRegionCode()).toBe('US');
});
