import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

export const device = {
  createUuid: () => randomUUID(),
  getRegionCode: () => getLocales()[0].regionCode,
};
