import { getLensPosition, LENS_SIZE } from '../../../app/screens/scanner/crop/getLensPosition';

const AREA_WIDTH = 320;

test('the magnifier is centered above the finger', () => {
  expect(getLensPosition([160, 300], AREA_WIDTH)).toEqual([100, 140]);
});

test.each([24, 160, 296])('near the top edge it is beside a finger at x = %d', (x) => {
  const [left, top] = getLensPosition([x, 30], AREA_WIDTH);

  expect(top).toBe(0);
  expect(Math.abs(left + LENS_SIZE / 2 - x)).toBeGreaterThan(LENS_SIZE / 2);
});
