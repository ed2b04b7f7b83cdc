import { getBoxCorners, getFullFrameCorners } from '../../../app/scanning/geometry';
import { createImageProcessor } from '../../../app/scanning/imageProcessor';
import { UnreadableImageError } from '../../../app/scanning/UnreadableImageError';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_PHOTO } from '../../../dev/cards/sampleCard';
import { createFixedTextRecognizer } from '../../../dev/fixedTextRecognizer';
import { loadSkia } from '../../../dev/node/skia';
import { expectCorners, SAMPLE_FIELDS, setUpScanning } from './scanSetup';

const SCENE = { ...SAMPLE_PHOTO, width: 300, height: 400 };

const context = setUpScanning();
const textRecognizer = createFixedTextRecognizer();
const failingRecognizer = { recognize: () => Promise.reject(new Error('No model')) };
let photoBytes;

beforeAll(async () => {
  photoBytes = await renderCardPhoto(SCENE);
});

/** Returns an image processor and the set of Skia objects that it has not disposed of. */
async function createTrackedProcessor() {
  const skia = await loadSkia();
  const liveObjects = new Set();
  const trackResult =
    (create) =>
    (...parameters) => {
      const object = create(...parameters);
      const dispose = object.dispose.bind(object);
      liveObjects.add(object);
      object.dispose = () => {
        liveObjects.delete(object);
        dispose();
      };
      object.makeImageSnapshot &&= trackResult(object.makeImageSnapshot.bind(object));
      return object;
    };
  const trackedSkia = {
    Data: { fromBytes: trackResult((bytes) => skia.Data.fromBytes(bytes)) },
    Image: { MakeImageFromEncoded: trackResult((data) => skia.Image.MakeImageFromEncoded(data)) },
    Surface: { Make: trackResult((width, height) => skia.Surface.Make(width, height)) },
  };
  return { imageProcessor: createImageProcessor({ skia: trackedSkia }), liveObjects };
}

test('classifies the lines of the fixed recognizer', async () => {
  const { fields } = await context.scanBytes(photoBytes, { textRecognizer });
  expect(fields).toMatchObject(SAMPLE_FIELDS);
});

test.each([
  ['an empty file', []],
  ['a text file', [...Buffer.from('BEGIN:VCARD')]],
  ['a corrupt JPEG', [0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4]],
])('rejects %s as unreadable', async (_, byteValues) => {
  await expect(context.scanBytes(Uint8Array.from(byteValues))).rejects.toThrow(
    UnreadableImageError,
  );
});

test('rejects a missing file as unreadable', async () => {
  const uri = context.services.files.getCacheUri('missing.jpg');
  await expect(context.createDraft().openPhoto(uri)).rejects.toThrow(UnreadableImageError);
});

test('returns the card image and the error when recognition fails', async () => {
  const result = await context.scanBytes(photoBytes, { textRecognizer: failingRecognizer });
  expect(result).toMatchObject({ lines: [], recognitionError: 'No model' });
  expect(await context.services.files.getSize(result.cardImage.uri)).toBeGreaterThan(0);
});

async function openPhoto(overrides) {
  const draft = context.createDraft({ textRecognizer, ...overrides });
  return { draft, photo: await draft.openPhoto(await context.writeFile(photoBytes)) };
}

test('rejects corners that cross', async () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = getFullFrameCorners(SCENE);
  const corners = [topLeft, bottomRight, topRight, bottomLeft];
  const { draft, photo } = await openPhoto();
  await expect(draft.readCard({ ...photo, corners })).rejects.toThrow('convex');
});

test('opens a copy, so that the caller can delete the source', async () => {
  const sourceUri = await context.writeFile(photoBytes);
  const { imageUri } = await context.createDraft().openPhoto(sourceUri);
  await context.services.files.remove(sourceUri);
  expect(await context.services.files.readBytes(imageUri)).toEqual(photoBytes);
});

test('scales a large photo down before it decodes it, however small the file is', async () => {
  const bytes = await renderCardPhoto({ width: 4800, height: 100, background: '#808080' });
  const decodeImage = jest.fn(context.services.imageProcessor.decodeImage);
  const draft = context.createDraft({ imageProcessor: { decodeImage } });
  await draft.openPhoto(await context.writeFile(bytes));
  const images = await Promise.all(decodeImage.mock.results.map(({ value }) => value));
  expect(images).toMatchObject([{ width: 2400, height: 50 }]);
});

test('rotates the corners with the photo', async () => {
  const corners = getBoxCorners({ x: 10, y: 20, width: 200, height: 100 });
  const { draft, photo } = await openPhoto();
  const rotatedPhoto = await draft.rotatePhoto({ ...photo, corners });
  expect(rotatedPhoto).toMatchObject({ width: 400, height: 300 });
  expectCorners(
    rotatedPhoto.corners,
    getBoxCorners({ x: 280, y: 10, width: 100, height: 200 }),
    0.1,
  );
});

test.each([
  [0, true],
  [1, false],
])('with %i skipped lines, a complete card has isReady %s', async (skippedLineCount, isReady) => {
  const recognize = async (view) => ({
    ...(await textRecognizer.recognize(view)),
    skippedLineCount,
  });
  const scan = await context.scanBytes(photoBytes, { textRecognizer: { recognize } });
  expect(scan.isReady).toBe(isReady);
});

test('recognizes one crop at a time', async () => {
  const events = [];
  async function recognize() {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 50));
    events.push('end');
    return { lines: [], skippedLineCount: 0 };
  }
  const { draft, photo } = await openPhoto({ textRecognizer: { recognize } });
  const corners = getBoxCorners({ x: 10, y: 20, width: 200, height: 100 });
  await Promise.all([draft.readCard(photo), draft.readCard({ ...photo, corners })]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('reads the same crop again after a recognition error', async () => {
  const recognize = jest.fn(textRecognizer.recognize).mockRejectedValueOnce('Out of memory');
  const { draft, photo } = await openPhoto({ textRecognizer: { recognize } });
  await draft.readCard(photo);
  expect((await draft.readCard(photo)).fields).toMatchObject(SAMPLE_FIELDS);
});

test('reads the same crop again after a failed write', async () => {
  const writeBytes = jest.fn(context.services.files.writeBytes);
  const { draft, photo } = await openPhoto({ files: { ...context.services.files, writeBytes } });
  writeBytes.mockRejectedValueOnce(new Error('Disk full'));
  await expect(draft.readCard(photo)).rejects.toThrow('Disk full');
  expect((await draft.readCard(photo)).fields).toMatchObject(SAMPLE_FIELDS);
});

test.each([
  ['succeeds', {}],
  ['fails', { textRecognizer: failingRecognizer }],
])('disposes of every Skia object when recognition %s', async (_, overrides) => {
  const { imageProcessor, liveObjects } = await createTrackedProcessor();
  await context.scanBytes(photoBytes, { imageProcessor, ...overrides });
  await context.disposeDrafts();
  expect(liveObjects.size).toBe(0);
});

test('disposes of every Skia object when a file cannot be written', async () => {
  const { imageProcessor, liveObjects } = await createTrackedProcessor();
  const writeBytes = () => Promise.reject(new Error('Disk full'));
  const files = { ...context.services.files, writeBytes };
  await expect(context.scanBytes(photoBytes, { imageProcessor, files })).rejects.toThrow(
    'Disk full',
  );
  await context.disposeDrafts();
  expect(liveObjects.size).toBe(0);
});
