import { Buffer } from 'node:buffer';

import { buildContact } from '../../fixtures/factories';
import { buildBackup, createJpegBytes, createTestStore } from '../../support/testStore';

function createJpegHeader(width, height) {
  const bytes = Buffer.from('ffd8ffc0000708' + '00000000' + 'ffda0002ffd9', 'hex');
  bytes.writeUInt16BE(height, 7);
  bytes.writeUInt16BE(width, 9);
  return bytes;
}

function createPngHeader(width, height) {
  const bytes = Buffer.from(
    `\x89PNG\r\n\x1a\n\0\0\0\rIHDR${'\0'.repeat(8)}IEND\xaeB\x60\x82`,
    'latin1',
  );
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

let app;
const transformImage = jest.fn();
beforeEach(async () => {
  app = await createTestStore({ imageManipulator: { transformImage } });
  transformImage.mockImplementation(async () => ({ uri: await app.writeImage('downscaled') }));
});

const restoreImage = (bytes) =>
  app.replaceWithFile(
    buildBackup({ contacts: [buildContact({ cardImageUri: bytes.toString('base64') })] }),
  );
const readStoredImages = () => app.listImages().map((uri) => app.files.contents.get(uri));

test.each([
  ['a 48-megapixel JPEG', createJpegHeader(8064, 6048)],
  ['a 200-megapixel PNG', createPngHeader(16320, 12240)],
])('only a downscaled copy of %s is stored', async (_, bytes) => {
  await restoreImage(bytes);
  expect(readStoredImages()).toEqual([createJpegBytes('downscaled')]);
});

test('a 12-megapixel JPEG is stored unchanged', async () => {
  const bytes = createJpegHeader(4032, 3024);
  await restoreImage(bytes);
  expect(readStoredImages()).toEqual([new Uint8Array(bytes)]);
});

test('an oversized image that cannot be decoded refuses the file and leaves no image', async () => {
  transformImage.mockRejectedValue(new Error('Cannot decode'));
  await expect(restoreImage(createJpegHeader(8064, 6048))).rejects.toThrow('very large image');
  expect(app.listImages()).toEqual([]);
});
