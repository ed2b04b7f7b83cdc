import {
  choosePlateColor,
  getLogoSize,
  listInkLuminances,
} from '../../../app/screens/myCard/card/logoPlacement';

const TRANSPARENT = [0, 0, 0, 0];
const NAVY = [30, 58, 138, 255];
const WHITE = [255, 255, 255, 255];
const GOLD = [227, 199, 126, 255];

test.each([
  ['navy ink on a dark card', [NAVY, TRANSPARENT], '#26231F', '#FFFFFF'],
  ['white ink on a light card', [WHITE, TRANSPARENT], '#FFFDF6', '#111827'],
  ['gold ink on a dark card', [GOLD, TRANSPARENT], '#26231F', null],
  ['navy ink on a light card', [NAVY, TRANSPARENT], '#FFFDF6', null],
  ['an opaque image', [WHITE, WHITE, NAVY], '#FFFDF6', null],
])('chooses the plate for %s', (_, pixels, backgroundColor, expectedColor) => {
  expect(choosePlateColor(listInkLuminances(pixels.flat()), backgroundColor)).toBe(expectedColor);
});

test.each([
  [12, { width: 120, height: 10 }],
  [0.5, { width: 16, height: 32 }],
])('fits a logo of aspect ratio %d whole', (aspectRatio, expectedSize) => {
  expect(getLogoSize(aspectRatio, 42, false).size).toEqual(expectedSize);
});
