import nativeCrypto from 'expo-crypto/build/ExpoCrypto';
import { getLocales } from 'expo-localization';

import { device } from '../../app/services/device';

test('a UUID comes from the native module', () => {
  nativeCrypto.randomUUID.mockReturnValue('native-uuid');
  expect(device.createUuid()).toBe('native-uuid');
});

test("the region is that of the user's first locale, not of its language", () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'DE' },
    { languageTag: 'fr-FR', languageRegionCode: 'FR', regionCode: 'FR' },
  ]);
  expect(device.getRegionCode()).toBe('DE');
});

test('the region follows a change of the system setting', () => {
  getLocales
    .mockReturnValueOnce([{ regionCode: 'DE' }])
    .mockReturnValueOnce([{ regionCode: 'JP' }]);
  expect([device.getRegionCode(), device.getRegionCode()]).toEqual(['DE', 'JP']);
});
