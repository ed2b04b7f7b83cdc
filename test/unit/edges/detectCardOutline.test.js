import fc from 'fast-check';

import { analyzeEdges } from '../../../app/scanning/edges/analyzeEdges';
import { detectCardOutline } from '../../../app/scanning/edges/detectCardOutline';
import { getDistance, isConvex } from '../../../app/scanning/geometry';
import { detectCornersInImage, getCornerError } from '../../../dev/cards/measureCorners';
import { createPanelCard } from '../../../dev/cards/randomScene';
import { renderCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';

/** As a fraction of the card's diagonal. */
const MAX_CORNER_ERROR = 0.02;
const WHITE = '#ffffff';
const NAVY = '#1f3a5f';

const createCard = (layout, changes) =>
  createPanelCard({ layout, color: WHITE, panelColor: NAVY, ...changes });

const createScene = (changes) => ({
  card: createCard('plain'),
  width: 480,
  height: 640,
  rotation: 6,
  tilt: 10,
  ...changes,
});

const detectInScene = async (scene) =>
  (await detectCornersInImage(await renderCardPhoto(scene))).corners;

const detectInCard = async (card) => (await detectCornersInImage(await renderCard(card))).corners;

async function measureError(changes) {
  const scene = createScene(changes);
  return getCornerError(getCardCorners(scene), await detectInScene(scene));
}

describe('a photographed card', () => {
  test.each([
    ['on a wooden desk', { background: 'desk' }],
    ['on a light desk', { background: 'lightDesk' }],
    ['on a keyboard', { background: 'keyboard' }],
    ['on clutter', { background: 'clutter' }],
    ['on a printed page', { background: 'document' }],
    ['under two fingers', { isHandHeld: true }],
    ['under a shadow', { shadow: 0.5 }],
    ['in a blurred and noisy photo', { blur: 3, noise: 0.3 }],
    ['turned by 45°', { rotation: 45 }],
    ['turned by 90°', { rotation: 90 }],
    ['in steep perspective', { tilt: 45 }],
    ['at a distance', { scale: 0.45 }],
    ['with rounded corners', { card: { ...createCard('plain'), cornerRadius: 60 } }],
    ['with a corner outside the frame', { rotation: 20, center: [0.6, 0.5] }],
    ['with a thin stripe along its border', { card: SAMPLE_CARD }],
    ['in a vertical format', { card: createCard('plain', { width: 600, height: 1050 }) }],
    ['in a square format', { card: createCard('plain', { width: 800, height: 800 }), scale: 0.7 }],
    [
      'when only its hue differs from the desk',
      { card: createCard('plain', { color: '#f3ecd9' }), background: '#e2ecfa' },
    ],
  ])('is found %s', async (_, changes) => {
    expect(await measureError(changes)).toBeLessThan(MAX_CORNER_ERROR);
  });

  test.each(['header', 'footer', 'bands', 'sidebar', 'inset'])(
    'is found whole when the dark panel of its %s layout stands out more than its border',
    async (layout) => {
      const error = await measureError({ card: createCard(layout), background: 'lightDesk' });
      expect(error).toBeLessThan(MAX_CORNER_ERROR);
    },
  );

  test('ends at the frame when one side is outside the photo', async () => {
    const corners = [
      [-20, 200],
      [380, 200],
      [380, 430],
      [-20, 430],
    ];
    const expectedCorners = [
      [0, 200],
      [380, 200],
      [380, 430],
      [0, 430],
    ];
    const actualCorners = await detectInScene(createScene({ corners, background: '#6b5a48' }));
    expect(getCornerError(expectedCorners, actualCorners)).toBeLessThan(MAX_CORNER_ERROR);
  });

  test('has its corners clockwise from the top-left of the photo', async () => {
    const scene = createScene({ rotation: 170 });
    const [bottomRight, bottomLeft, topLeft, topRight] = getCardCorners(scene);
    const corners = await detectInScene(scene);
    const distances = [topLeft, topRight, bottomRight, bottomLeft].map((expected, index) =>
      getDistance(expected, corners[index]),
    );
    expect(Math.max(...distances)).toBeLessThan(8);
  });
});

describe('the full frame is kept', () => {
  test.each(['plain', 'header', 'bands', 'sidebar', 'inset'])(
    'for a cropped card with the %s layout',
    async (layout) => {
      expect(await detectInCard(createCard(layout))).toBeNull();
    },
  );

  test('for a cropped vertical card with a panel', async () => {
    expect(await detectInCard(createCard('inset', { width: 600, height: 1050 }))).toBeNull();
  });

  test('for a cropped card with a printed border', async () => {
    const border = { x: 12, y: 12, width: 1026, height: 576, strokeWidth: 4, color: NAVY };
    expect(await detectInCard({ ...createCard('plain'), shapes: [border] })).toBeNull();
  });

  test('for a close-up in which only a rectangular logo has an outline', async () => {
    const logo = { x: 60, y: 60, width: 200, height: 120, color: NAVY };
    const plainCard = createCard('plain');
    const logoText = { text: 'LARK', x: 85, y: 140, size: 56, color: WHITE };
    const card = { ...plainCard, shapes: [logo], lines: [...plainCard.lines, logoText] };
    const scene = createScene({
      card,
      width: 640,
      height: 480,
      scale: 1.4,
      background: WHITE,
      rotation: 3,
    });
    expect(await detectInScene(scene)).toBeNull();
  });

  test('when text lies beside a panel and the border of the card is invisible', async () => {
    const card = { ...createCard('inset'), cornerRadius: 300 };
    expect(await detectInScene(createScene({ card, background: WHITE }))).toBeNull();
  });

  test.each(['#d8d4cc', 'desk', 'clutter'])(
    'for the background %s without a card',
    async (background) => {
      expect(await detectInScene(createScene({ card: null, background }))).toBeNull();
    },
  );
});

test('arbitrary pixels of any size give null or convex corners', () => {
  const side = fc.integer({ min: 1, max: 64 });
  const pattern = fc.uint8Array({ minLength: 1, maxLength: 300 });
  fc.assert(
    fc.property(side, side, pattern, (width, height, values) => {
      const data = Uint8Array.from(
        { length: width * height * 4 },
        (_, index) => values[index % values.length],
      );
      const outline = detectCardOutline(
        analyzeEdges({ width, height, readPixels: () => ({ data, width, height }) }),
      );
      expect(outline === null || isConvex(outline.corners)).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});
