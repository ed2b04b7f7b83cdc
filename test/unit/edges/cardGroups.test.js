import { getBoxCorners } from '../../../app/scanning/geometry';
import { locateCard } from '../../../app/scanning/locateCard';
import {
  getCornerError,
  MAX_CORNER_ERROR,
  withDecodedImage,
} from '../../../dev/cards/measureCorners';
import { createPanelCard } from '../../../dev/cards/randomScene';
import { renderCard } from '../../../dev/cards/renderCard';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';
import { createTableScene } from '../../../dev/cards/tableScene';

const CARD = createPanelCard({ layout: 'header', color: '#ffffff', panelColor: '#1f3a5f' });

const findOutlines = async (bytes) => (await withDecodedImage(bytes, locateCard)).groupOutlines;

const createGridScene = (origins) => ({
  width: 800,
  height: 600,
  placements: origins.map(([x, y]) => ({
    card: CARD,
    corners: getBoxCorners({ x, y, width: 280, height: 160 }),
  })),
});

/** A card with four boxes of a card's own shape, each with text. */
function createTiledCard() {
  const origins = [
    [30, 20],
    [535, 20],
    [30, 310],
    [535, 310],
  ];
  return {
    color: '#16181d',
    shapes: origins.map(([x, y]) => ({ x, y, width: 485, height: 270, color: '#f3ecd9' })),
    lines: origins.flatMap(([x, y]) =>
      [100, 180].map((offset) => ({ text: 'Larkspur Studio', x: x + 40, y: y + offset, size: 48 })),
    ),
  };
}

test.each([
  [2, 'desk'],
  [5, 'lightDesk'],
  [8, 'desk'],
])('%i cards on a %s are all found', async (count, background) => {
  const scene = createTableScene(count, { cards: Array(count).fill(CARD), background });

  const outlines = await findOutlines(await renderCardPhoto(scene));

  const isFound = ({ corners }) =>
    outlines.some((outline) => getCornerError(corners, outline) <= MAX_CORNER_ERROR);
  expect([outlines.length, scene.placements.filter(isFound).length]).toEqual([count, count]);
});

test.each([
  ['that hides them from the coarse pass', 11],
  ['that misleads the thorough search', 10],
])('cards among clutter %s are found', async (_, seed) => {
  const scene = { ...createTableScene(seed, { background: 'clutter' }), noise: 0, blur: 0 };

  expect(await findOutlines(await renderCardPhoto(scene))).toHaveLength(scene.placements.length);
});

test('a close grid of four cards is not one card, and is listed in reading order', async () => {
  const scene = createGridScene([
    [110, 130],
    [402, 130],
    [110, 302],
    [402, 302],
  ]);

  const outlines = await findOutlines(await renderCardPhoto(scene));

  const errors = scene.placements.map(({ corners }, index) =>
    getCornerError(corners, outlines[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_CORNER_ERROR);
});

test.each([
  [
    2,
    [
      [260, 140],
      [260, 300],
    ],
  ],
  [
    4,
    [
      [120, 140],
      [400, 140],
      [120, 300],
      [400, 300],
    ],
  ],
])('%i cards that touch are separated', async (count, origins) => {
  const scene = createGridScene(origins);
  // Two cards of one design have no visible seam.
  const placements = scene.placements.map((placement, index) =>
    index % 3 === 0 ? placement : { ...placement, card: { ...SAMPLE_CARD, color: '#f3dca0' } },
  );

  expect(await findOutlines(await renderCardPhoto({ ...scene, placements }))).toHaveLength(count);
});

test('a single card beside the center of a photo with more text may have others', async () => {
  const scene = createGridScene([
    [60, 80],
    [550, 300],
  ]);

  const location = await withDecodedImage(await renderCardPhoto(scene), locateCard);

  expect(location).toMatchObject({ groupOutlines: [], mayHaveOtherCards: true });
});

test('a card that the frame cuts off is not taken', async () => {
  const scene = createGridScene([
    [60, 80],
    [60, 330],
    [550, 200],
  ]);

  expect(await findOutlines(await renderCardPhoto(scene))).toHaveLength(2);
});

test.each([
  [
    'a plain card on a keyboard',
    () => renderCardPhoto({ card: SAMPLE_CARD, background: 'keyboard', width: 640, height: 480 }),
  ],
  [
    'a photo of a card with boxes',
    () => renderCardPhoto({ card: createTiledCard(), rotation: 7, width: 640, height: 480 }),
  ],
  ['a scan of a card with boxes', () => renderCard(createTiledCard())],
])('%s is not split', async (_, renderImage) => {
  expect(await findOutlines(await renderImage())).toEqual([]);
});
