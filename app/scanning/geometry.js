import { getRatio } from '../utils/numbers';

// A point is [x, y]. Corners are four points, clockwise from top-left. A matrix is a row-major
// 3 × 3 projective transform.

export const UNIT_SIZE = { width: 1, height: 1 };
/** The proportions of a 3.5 × 2 inch card, for an image whose size is not known. */
export const STANDARD_CARD_SIZE = { width: 350, height: 200 };

export const getDistance = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);

export const interpolatePoint = ([x0, y0], [x1, y1], fraction) => [
  x0 + (x1 - x0) * fraction,
  y0 + (y1 - y0) * fraction,
];

export const getBoxCorners = ({ x, y, width, height }) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const getFullFrameCorners = ({ width, height }) =>
  getBoxCorners({ x: 0, y: 0, width, height });

/** Returns the longer side divided by the shorter. */
export const getElongation = ({ width, height }) => getRatio(width, height);

export const getCenter = (corners) => interpolatePoint(corners[0], corners[2], 0.5);

export function getBoundingBox(points) {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the mean lengths of the quadrilateral's opposite sides. */
export const getSize = ([topLeft, topRight, bottomRight, bottomLeft]) => ({
  width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
  height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
});

/** Returns `size` in whole pixels, scaled down if its longer side exceeds `maxSide`. */
export function fitSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const getCrossProduct = ([x0, y0], [x1, y1], [x2, y2]) =>
  (x1 - x0) * (y2 - y0) - (y1 - y0) * (x2 - x0);

/** Returns true if `corners` are clockwise and enclose a convex area. */
export const isConvex = (corners) =>
  corners.every(
    (corner, index) =>
      getCrossProduct(corner, corners[(index + 1) % 4], corners[(index + 2) % 4]) > 0,
  );

export const containsPoint = (corners, point) =>
  corners.every((corner, index) => getCrossProduct(corner, corners[(index + 1) % 4], point) >= 0);

/** Returns the same quadrilateral with the corner at `startIndex` as its top-left. */
export const shiftCorners = (corners, startIndex) =>
  corners.map((_, index) => corners[(index + startIndex) % 4]);

/** Returns the matrix that maps the rectangle from (0, 0) to (width, height) onto `corners`. */
export function createProjection({ width, height }, corners) {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const perspectiveY = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  return [
    [(x1 - x0 + perspectiveX * x1) / width, (x3 - x0 + perspectiveY * x3) / height, x0],
    [(y1 - y0 + perspectiveX * y1) / width, (y3 - y0 + perspectiveY * y3) / height, y0],
    [perspectiveX / width, perspectiveY / height, 1],
  ].flat();
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export const transformPoints = ([a, b, c, d, e, f, g, h, i], points) =>
  points.map(([x, y]) => {
    const divisor = g * x + h * y + i;
    return [(a * x + b * y + c) / divisor, (d * x + e * y + f) / divisor];
  });

/** Rotates `points` about `center` by `angle` radians, clockwise on the screen. */
export function rotatePoints(points, angle, [centerX, centerY] = [0, 0]) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return points.map(([x, y]) => [
    centerX + (x - centerX) * cosine - (y - centerY) * sine,
    centerY + (x - centerX) * sine + (y - centerY) * cosine,
  ]);
}

/** Returns the direction from the top-left to the top-right corner, in radians. */
export const getAngle = ([[x0, y0], [x1, y1]]) => Math.atan2(y1 - y0, x1 - x0);

export const expandBox = ({ x, y, width, height }, marginX, marginY = marginX) => ({
  x: x - marginX,
  y: y - marginY,
  width: width + 2 * marginX,
  height: height + 2 * marginY,
});

export function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

export const roundBox = ({ x, y, width, height }) => ({
  x: Math.round(x),
  y: Math.round(y),
  width: Math.round(width),
  height: Math.round(height),
});
