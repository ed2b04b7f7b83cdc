import { createNativeError, turboModules } from './support/nativeModules';

import nativeCrypto from 'expo-crypto/build/ExpoCrypto';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { documentPicker } from '../../app/services/documentPicker';
import { files } from '../../app/services/files';
import { createCacheFile } from './support/cacheFiles';

const { pick, releaseSecureAccess } = turboModules.RNDocumentPicker;
const TEMPORARY_URI = files.getCacheUri('temporary/');

async function queueDocument(text, size = text.length) {
  const uri = await createCacheFile('provider/backup.json', text);
  pick.mockResolvedValue([{ uri, size, name: 'backup.json', type: 'application/json' }]);
  return uri;
}

function refuseSize(byteCount) {
  throw new Error(`Too large: ${byteCount}`);
}

beforeEach(async () => {
  nativeCrypto.randomUUID.mockReturnValue('uuid');
  copyAsync.mockImplementation(({ from, to }) => files.copy(from, to));
  await files.remove(TEMPORARY_URI);
});

test('opens the original, so the system makes no copy', async () => {
  await queueDocument('{}');
  await documentPicker.pickFile();
  expect(pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
});

test('resolves to a copy in the temporary directory', async () => {
  await queueDocument('{}');
  expect(await documentPicker.pickFile()).toEqual({
    uri: `${TEMPORARY_URI}uuid`,
    name: 'backup.json',
  });
  expect(await files.readText(`${TEMPORARY_URI}uuid`)).toBe('{}');
});

test("keeps the user's original", async () => {
  const uri = await queueDocument('{}');
  await documentPicker.pickFile();
  expect(await files.readText(uri)).toBe('{}');
});

test('checks the size before any copy', async () => {
  await queueDocument('{}', 5e9);
  const copy = jest.spyOn(files, 'copy');
  await expect(documentPicker.pickFile({ checkSize: refuseSize })).rejects.toThrow('5000000000');
  expect(copy).not.toHaveBeenCalled();
});

test('copies a document of unknown size', async () => {
  await queueDocument('{}', null);
  expect(await documentPicker.pickFile({ checkSize: refuseSize })).not.toBeNull();
});

test('releases its access to a refused document', async () => {
  const uri = await queueDocument('{}');
  await Promise.allSettled([documentPicker.pickFile({ checkSize: refuseSize })]);
  expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
});

test('removes a partial copy', async () => {
  await queueDocument('{}');
  jest.spyOn(files, 'copy').mockImplementationOnce(async (fromUri, toUri) => {
    await files.writeText(toUri, '{');
    throw new Error('No space left on device');
  });
  await expect(documentPicker.pickFile()).rejects.toThrow('No space left');
  expect(await files.list(TEMPORARY_URI)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('streams from the content URI, which may be a pipe', async () => {
    const uri = 'content://cloud/document/root%3Abackup.json';
    pick.mockResolvedValue([{ uri, size: 2, type: 'application/json' }]);
    copyAsync.mockResolvedValueOnce();
    await documentPicker.pickFile();
    expect(copyAsync).toHaveBeenCalledWith({ from: uri, to: `${TEMPORARY_URI}uuid` });
  });
}

test('resolves to null when cancelled', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  expect(await documentPicker.pickFile()).toBeNull();
});
