import { widenOutline } from '../../../app/scanning/edges/widenOutline';
import { getBoxCorners } from '../../../app/scanning/geometry';
import { getCornerError } from '../../../dev/cards/measureCorners';

const SIDE = 200;
const PANEL = { x: 40, y: 80, width: 120, height: 54 };
const BAND = { x: 40, y: 62, width: 120, height: 18 };
const LETTERS = [60, 70, 80, 90, 100, 110].map((x) => ({ x, y: 68, width: 4, height: 6 }));

/** Draws the white PANEL on a gray desk, and then each of `layers`, a [brightness, boxes] pair. */
function drawPixels(...layers) {
  const data = new Uint8Array(SIDE * SIDE * 4).fill(120);
  for (const [brightness, boxes] of [[250, [PANEL]], ...layers]) {
    for (const { x, y, width, height } of boxes) {
      for (let row = y; row < y + height; row += 1) {
        data.fill(brightness, (row * SIDE + x) * 4, (row * SIDE + x + width) * 4);
      }
    }
  }
  return { data, width: SIDE, height: SIDE };
}

const getErrorFrom = (box, pixels) =>
  getCornerError(getBoxCorners(box), widenOutline(getBoxCorners(PANEL), pixels));

test('takes in a band that holds text', () => {
  const card = { ...BAND, height: BAND.height + PANEL.height };
  expect(getErrorFrom(card, drawPixels([30, [BAND]], [250, LETTERS]))).toBeLessThan(0.01);
});

test('leaves out a band without text, such as a shadow', () => {
  expect(getErrorFrom(PANEL, drawPixels([30, [BAND]]))).toBeCloseTo(0);
});

test('leaves out text on the background', () => {
  expect(getErrorFrom(PANEL, drawPixels([250, LETTERS]))).toBeCloseTo(0);
});
