import './support/nativeModules';

import nativeCrypto from 'expo-crypto/build/ExpoCrypto';
import * as legacyFileSystem from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';

import { files } from '../../app/services/files';
import { openedFiles } from '../../app/services/openedFiles';
import { yieldToEventLoop } from '../../app/utils/timeSlices';
import { createCacheFile } from './support/cacheFiles';

const isIos = Platform.OS === 'ios';
const createFileUrl = (name) => (isIos ? `file:///Inbox/${name}` : `content://mail/${name}`);

async function subscribeAfterLaunch(initialUrl) {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  openedFiles.subscribe(listener);
  await yieldToEventLoop();
  return listener;
}

function refuseSize(byteCount) {
  throw new Error(`Too large: ${byteCount}`);
}

beforeEach(() => {
  nativeCrypto.randomUUID.mockReturnValue('uuid');
  legacyFileSystem.copyAsync.mockImplementation(({ from, to }) => files.copy(from, to));
  legacyFileSystem.getInfoAsync.mockImplementation(async (uri) => ({
    size: await files.getSize(uri),
  }));
});

test('reports the file that started the app', async () => {
  const listener = await subscribeAfterLaunch(createFileUrl('first.vcf'));
  expect(listener).toHaveBeenCalledWith(createFileUrl('first.vcf'));
});

test('does not report that file to a later listener', async () => {
  await subscribeAfterLaunch(createFileUrl('second.vcf'));
  expect(await subscribeAfterLaunch(createFileUrl('second.vcf'))).not.toHaveBeenCalled();
});

test('reports a file that opens while the app runs', async () => {
  const listener = await subscribeAfterLaunch(null);
  Linking.addEventListener.mock.lastCall[1]({ url: createFileUrl('third.vcf') });
  expect(listener).toHaveBeenCalledWith(createFileUrl('third.vcf'));
});

test('ignores other URLs', async () => {
  expect(await subscribeAfterLaunch('exp+deckle://start')).not.toHaveBeenCalled();
});

test('resolves to a copy', async () => {
  const uri = await createCacheFile('Inbox/card.vcf', 'text');
  const copyUri = await openedFiles.takeFile(uri, { checkSize: jest.fn() });
  expect(await files.readText(copyUri)).toBe('text');
});

test('passes the size to checkSize', async () => {
  const uri = await createCacheFile('Inbox/card.vcf', 'text');
  await expect(openedFiles.takeFile(uri, { checkSize: refuseSize })).rejects.toThrow(
    'Too large: 4',
  );
});

test('deletes the Inbox copy of a refused file on iOS only', async () => {
  const uri = await createCacheFile('Inbox/card.vcf', 'text');
  await Promise.allSettled([openedFiles.takeFile(uri, { checkSize: refuseSize })]);
  expect(await files.getSize(uri)).toBe(isIos ? null : 4);
});
