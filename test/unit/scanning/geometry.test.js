import fc from 'fast-check';

import {
  createProjection,
  fitSize,
  getFullFrameCorners,
  invertMatrix,
  isConvex,
  transformPoints,
} from '../../../app/scanning/geometry';
import { expectCorners } from './scanSetup';

const SIZE = { width: 350, height: 200 };
const FRAME = getFullFrameCorners(SIZE);

const offset = fc.integer({ min: -45, max: 45 });
const quadrilateral = fc.tuple(
  ...FRAME.map(([x, y]) => fc.tuple(offset, offset).map(([dx, dy]) => [x + dx, y + dy])),
);
const checkQuadrilaterals = (check) => fc.assert(fc.property(quadrilateral, check), { seed: 1 });

test('a projection maps the rectangle onto the corners', () => {
  checkQuadrilaterals((corners) =>
    expectCorners(transformPoints(createProjection(SIZE, corners), FRAME), corners, 1e-6),
  );
});

test('the inverse of a projection maps the corners onto the rectangle', () => {
  checkQuadrilaterals((corners) => {
    const matrix = invertMatrix(createProjection(SIZE, corners));
    expectCorners(transformPoints(matrix, corners), FRAME, 1e-6);
  });
});

test.each([
  ['clockwise', FRAME, true],
  ['counterclockwise', [...FRAME].reverse(), false],
  ['crossed', [FRAME[0], FRAME[2], FRAME[1], FRAME[3]], false],
  ['concave', [FRAME[0], FRAME[1], [50, 50], FRAME[3]], false],
  ['coincident', [FRAME[0], FRAME[0], FRAME[2], FRAME[3]], false],
])('isConvex on %s corners', (_, corners, expected) => {
  expect(isConvex(corners)).toBe(expected);
});

test('fitSize does not scale up', () => {
  expect(fitSize(SIZE, 1000)).toEqual(SIZE);
});

test('fitSize keeps at least one pixel on each side', () => {
  expect(fitSize({ width: 5000, height: 1 }, 100)).toEqual({ width: 100, height: 1 });
});
