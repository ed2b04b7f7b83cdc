import './support/nativeModules';

import { File } from 'expo-file-system';

import { files } from '../../app/services/files';
import { createCacheFile } from './support/cacheFiles';

test('a write creates the parent directories', async () => {
  const uri = files.getDocumentUri('a/b/c.txt');
  await files.writeText(uri, 'Zoë');
  expect(await files.readText(uri)).toBe('Zoë');
});

test('base64 is decoded when written', async () => {
  const uri = files.getCacheUri('decoded');
  await files.writeBase64(uri, '/9j/');
  expect([...(await files.readBytes(uri))]).toEqual([0xff, 0xd8, 0xff]);
});

test('bytes are encoded when read as base64', async () => {
  const uri = files.getCacheUri('encoded');
  await files.writeBytes(uri, Uint8Array.of(0xff, 0xd8, 0xff));
  expect(await files.readBase64(uri)).toBe('/9j/');
});

test('appendText creates a file and then extends it', async () => {
  const uri = files.getCacheUri('appended/file.txt');
  await files.appendText(uri, 'a');
  await files.appendText(uri, 'b');
  expect(await files.readText(uri)).toBe('ab');
});

test('appendText encodes UTF-8', async () => {
  const uri = await createCacheFile('encodedText', 'é');
  await files.appendText(uri, '名😀');
  expect(await files.readText(uri)).toBe('é名😀');
});

test('appendText rejects on a full disk and closes its handle', async () => {
  const handle = {
    writeBytes: () => {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
  await expect(files.appendText(files.getCacheUri('full'), 'a')).rejects.toThrow('No space left');
  expect(handle.close).toHaveBeenCalled();
});

test('readChunks yields the whole file in several chunks', async () => {
  const uri = await createCacheFile('large', 'x'.repeat(600_000));
  const lengths = [];
  for await (const chunk of files.readChunks(uri)) lengths.push(chunk.length);
  expect(lengths).toEqual([262_144, 262_144, 75_712]);
});

test('a URI escapes the characters that Android rejects', () => {
  expect(files.getCacheUri('shared/CV [1] 50%#?.pdf')).toMatch(
    /\/shared\/CV%20%5B1%5D%2050%25%23%3F\.pdf$/,
  );
});

test('list returns unescaped names', async () => {
  await createCacheFile('listed/CV [é] 50%.pdf');
  expect(await files.list(files.getCacheUri('listed'))).toEqual(['CV [é] 50%.pdf']);
});

test('a missing directory lists as empty', async () => {
  expect(await files.list(files.getCacheUri('missing'))).toEqual([]);
});

test('a missing file has a null size', async () => {
  expect(await files.getSize(files.getCacheUri('missing'))).toBeNull();
});

test('copy replaces the destination', async () => {
  const destinationUri = await createCacheFile('destination', 'old');
  await files.copy(await createCacheFile('source', 'new'), destinationUri);
  expect(await files.readText(destinationUri)).toBe('new');
});

test('move leaves no source file', async () => {
  const sourceUri = await createCacheFile('moved');
  await files.move(sourceUri, files.getDocumentUri('new/moved'));
  expect(await files.getSize(sourceUri)).toBeNull();
});

test.each(['removed', 'removed/file'])('remove of "%s" deletes the file', async (relativePath) => {
  const uri = await createCacheFile('removed/file');
  await files.remove(files.getCacheUri(relativePath));
  expect(await files.getSize(uri)).toBeNull();
});

test('remove accepts a missing file', async () => {
  await expect(files.remove(files.getCacheUri('missing'))).resolves.toBeUndefined();
});
