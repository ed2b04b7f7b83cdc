import fc from 'fast-check';
import { getBoxCorners, isConvex } from '../../../app/scanning/geometry';
import { moveCorner } from '../../../app/screens/scanner/crop/moveCorner';

const IMAGE_SIZE = { width: 1000, height: 800 };
const CORNERS = getBoxCorners({ x: 200, y: 200, width: 600, height: 400 });

test('moves only the given corner', () => {
  expect(moveCorner(CORNERS, 0, [150, 180], IMAGE_SIZE)).toEqual([[150, 180], ...CORNERS.slice(1)]);
});

test('stops a corner at the edge of the image', () => {
  expect(moveCorner(CORNERS, 2, [1400, 900], IMAGE_SIZE)[2]).toEqual([1000, 800]);
});

test('no sequence of moves makes the corners cross', () => {
  const coordinate = fc.integer({ min: -200, max: 1200 });
  const moves = fc.array(fc.tuple(fc.nat(3), fc.tuple(coordinate, coordinate)), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(moves, (sequence) => {
      const corners = sequence.reduce(
        (current, [index, point]) => moveCorner(current, index, point, IMAGE_SIZE),
        CORNERS,
      );
      expect(isConvex(corners)).toBe(true);
    }),
    { seed: 1 },
  );
});
