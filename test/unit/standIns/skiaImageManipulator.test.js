import { createImageProcessor } from '../../../app/scanning/imageProcessor';
import { getFullFrameCorners } from '../../../app/scanning/geometry';
import { renderCard } from '../../../dev/cards/renderCard';
import { loadSkia } from '../../../dev/node/skia';
import { createSkiaImageManipulator } from '../../../dev/skiaImageManipulator';
import { createFakeFiles } from '../../fakes/files';

const SOURCE_URI = 'file:///source.jpg';
const MARK = { x: 0, y: 0, width: 40, height: 20, color: '#000000' };

const files = createFakeFiles();
const { transformImage } = createSkiaImageManipulator({ loadSkia, files, createUuid: () => 'a' });

/** Returns whether each corner pixel is dark, in reading order. */
const readDarkCorners = async ({ uri }) => {
  const processor = createImageProcessor({ skia: await loadSkia() });
  const image = await processor.decodeImage(await files.readBytes(uri));
  const { width, height } = image;
  const { data } = image.readPixels({ corners: getFullFrameCorners(image), width, height });
  const pixelIndexes = [0, width - 1, width * (height - 1), width * height - 1];
  return pixelIndexes.map((pixelIndex) => data[pixelIndex * 4] < 128);
};

beforeAll(async () => {
  await files.writeBytes(SOURCE_URI, await renderCard({ width: 80, height: 40, shapes: [MARK] }));
});

test('rotates clockwise', async () => {
  const result = await transformImage(SOURCE_URI, { rotation: 90 });
  expect(await readDarkCorners(result)).toEqual([false, true, false, false]);
});

test.each([
  [40, { width: 40, height: 20 }],
  [400, { width: 80, height: 40 }],
])('maxSide %i gives %j', async (maxSide, expectedSize) => {
  expect(await transformImage(SOURCE_URI, { maxSide })).toMatchObject(expectedSize);
});

test('rejects a file that is not an image', async () => {
  await files.writeText('file:///text.jpg', 'text');
  await expect(transformImage('file:///text.jpg')).rejects.toThrow('Cannot decode');
});
