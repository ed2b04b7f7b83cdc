import { readFileSync } from 'node:fs';

import {
  createProjection,
  getAngle,
  getBoxCorners,
  getFullFrameCorners,
  transformPoints,
} from '../../../app/scanning/geometry';
import { renderCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD, SAMPLE_PHOTO } from '../../../dev/cards/sampleCard';
import { addExifOrientation, expectCorners, SAMPLE_FIELDS, setUpScanning } from './scanSetup';

const SMALL_PHOTO = { ...SAMPLE_PHOTO, width: 750, height: 1000 };

const context = setUpScanning();
const { scanBytes } = context;

const getTexts = ({ lines }) => lines.map(({ text }) => text);

async function readCrop(bytes, crop) {
  const draft = context.createDraft();
  const photo = await draft.openPhoto(await context.writeFile(bytes));
  return draft.readCard({ ...photo, ...crop });
}

test('reads the fields of a card that lies at an angle on a desk', async () => {
  const { fields } = await scanBytes(await renderCardPhoto(SAMPLE_PHOTO));
  expect(fields).toMatchObject(SAMPLE_FIELDS);
});

test('finds no text and no edges on a blank wall', async () => {
  const wall = await renderCardPhoto({
    width: 640,
    height: 480,
    background: '#d8d4cc',
    noise: 0.1,
  });
  const result = await scanBytes(wall);
  expect(result).toMatchObject({ lines: [], photo: { hasDetectedEdges: false } });
  expect(result.recognitionError).toBeNull();
});

describe.each([90, 180, 270])('a card photographed at %i°', (rotation) => {
  let result;
  beforeAll(async () => {
    result = await scanBytes(await renderCardPhoto({ ...SMALL_PHOTO, rotation }));
  });

  test('gives the same fields', () => {
    expect(result.fields).toMatchObject(SAMPLE_FIELDS);
  });

  test('is stored upright', async () => {
    const storedBytes = await context.services.files.readBytes(result.cardImage.uri);
    const [line] = await context.recognizeBytes(storedBytes);
    expect(getAngle(line.corners)).toBeCloseTo(0, 1);
  });
});

test('keeps a vertical card vertical', async () => {
  const lines = SAMPLE_CARD.lines.map((line) => ({ ...line, y: 1.8 * line.y }));
  const card = { width: 600, height: 1050, lines };
  const { cardImage, fields } = await scanBytes(
    await renderCardPhoto({ ...SMALL_PHOTO, card, rotation: 94 }),
  );
  expect(cardImage.height).toBeGreaterThan(cardImage.width);
  expect(fields).toMatchObject(SAMPLE_FIELDS);
});

test('applies the EXIF orientation before it finds the corners', async () => {
  const sideways = { ...SMALL_PHOTO, rotation: -85 };
  const { photo } = await scanBytes(addExifOrientation(await renderCardPhoto(sideways), 6));
  const expectedCorners = getCardCorners(sideways).map(([x, y]) => [sideways.height - y, x]);
  expectCorners(photo.corners, expectedCorners, 15);
});

test('reads a small, oblique card without its corners', async () => {
  const scene = { ...SAMPLE_PHOTO, rotation: 143, scale: 0.4 };
  const corners = getFullFrameCorners(scene);
  const { fields } = await readCrop(await renderCardPhoto(scene), { corners });
  expect(fields).toMatchObject(SAMPLE_FIELDS);
});

test('reads a dim, blurred photo', async () => {
  const lines = SAMPLE_CARD.lines.map((line) => ({ ...line, color: '#26241f' }));
  const scene = { card: { color: '#4a463e', lines }, background: '#151310', blur: 1, noise: 0.03 };
  const { fields } = await scanBytes(await renderCardPhoto({ ...SMALL_PHOTO, ...scene }));
  expect(fields).toMatchObject(SAMPLE_FIELDS);
});

test('reads Chinese', async () => {
  const bytes = new Uint8Array(readFileSync('test/fixtures/chineseCard.jpg'));
  expect(getTexts(await scanBytes(bytes))).toEqual(
    expect.arrayContaining(['林晓雯', '产品经理', '青禾远山科技有限公司']),
  );
});

test('reads a single line that runs from bottom to top', async () => {
  const lines = [{ text: 'Established 1987', x: 20, y: 50, size: 36 }];
  const label = { card: { width: 380, height: 80, lines }, width: 100, height: 400 };
  const corners = [
    [10, 390],
    [10, 10],
    [90, 10],
    [90, 390],
  ];
  const bytes = await renderCardPhoto({ ...label, corners, background: '#fbfaf7' });
  expect(getTexts({ lines: await context.recognizeBytes(bytes) })).toEqual(['Established 1987']);
});

test('separates two columns that are close together', async () => {
  const rows = [
    ['Unit 4', 'Tel 020 7946 0000'],
    ['128 Harbour View Road', 'Fax 020 7946 0001'],
    ['Leeds', 'user@example.com'],
  ];
  const lines = rows.flatMap((texts, rowIndex) =>
    texts.map((text, index) => ({ text, x: 60 + 362 * index, y: 300 + 40 * rowIndex, size: 30 })),
  );
  expect(getTexts(await scanBytes(await renderCard({ lines }))).sort()).toEqual(rows.flat().sort());
});

test('keeps repeated digits in a narrow typeface', async () => {
  const card = { lines: [{ text: 'Mobile: (480) 555-1117', x: 60, y: 300, size: 56 }] };
  const corners = getBoxCorners({ x: 0, y: 0, width: 560, height: 600 });
  const bytes = await renderCardPhoto({ card, corners, width: 560, height: 600 });
  expect(getTexts({ lines: await context.recognizeBytes(bytes) })).toEqual([card.lines[0].text]);
});

test('gives boxes whose heights follow the font sizes', async () => {
  const { lines } = await scanBytes(await renderCard(SAMPLE_CARD));
  const ratios = SAMPLE_CARD.lines.map(({ size }, index) => lines[index].box.height / size);
  expect(Math.max(...ratios) / Math.min(...ratios)).toBeLessThan(1.35);
});

test('reads nothing outside the corners', async () => {
  const projection = createProjection({ width: 1, height: 1 }, getCardCorners(SMALL_PHOTO));
  const corners = transformPoints(projection, getBoxCorners({ x: 0, y: 0, width: 1, height: 0.6 }));
  const result = await readCrop(await renderCardPhoto(SMALL_PHOTO), { corners });
  expect(getTexts(result)).toEqual(['Dana Reyes', 'Product Manager', 'Northwind Ltd']);
});

describe('a card that is ready in an intact photo', () => {
  const lines = SAMPLE_CARD.lines.map((line) => ({
    ...line,
    text: line.text.replace('user@example', 'dana.reyes@northwind'),
  }));
  const scene = { ...SMALL_PHOTO, card: { ...SAMPLE_CARD, lines } };

  test('is ready', async () => {
    expect((await scanBytes(await renderCardPhoto(scene))).isReady).toBe(true);
  });

  test('is not ready if the file is truncated', async () => {
    const bytes = await renderCardPhoto(scene);
    expect(await scanBytes(bytes.slice(0, -200))).toMatchObject({
      isReady: false,
      photo: { defect: 'truncated' },
    });
  });

  test('is not ready if it is blurred', async () => {
    expect(await scanBytes(await renderCardPhoto({ ...scene, blur: 1.6 }))).toMatchObject({
      isReady: false,
      photo: { defect: 'blurred' },
    });
  });
});
