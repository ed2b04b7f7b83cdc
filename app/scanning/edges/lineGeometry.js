// A line is a midpoint {x, y}, a unit direction {directionX, directionY} and a halfLength. A position
// is a signed distance from the midpoint along the direction.

export const getPointAt = (line, position) => [
  line.x + position * line.directionX,
  line.y + position * line.directionY,
];

export const getPosition = (line, x, y) =>
  (x - line.x) * line.directionX + (y - line.y) * line.directionY;

/** Signed distance from the line; positive to the right of its direction, as the image is viewed. */
export const getOffset = (line, x, y) =>
  (y - line.y) * line.directionX - (x - line.x) * line.directionY;

/** Sine of the angle from `line` to `otherLine`. */
export const getSine = (line, otherLine) =>
  line.directionX * otherLine.directionY - line.directionY * otherLine.directionX;

/** Position on `line` of its intersection with `otherLine`. */
export const getCrossingPosition = (line, otherLine) =>
  getOffset(otherLine, line.x, line.y) / getSine(line, otherLine);

export function createLine([startX, startY], [endX, endY]) {
  const length = Math.hypot(endX - startX, endY - startY);
  return {
    x: (startX + endX) / 2,
    y: (startY + endY) / 2,
    directionX: (endX - startX) / length,
    directionY: (endY - startY) / length,
    halfLength: length / 2,
  };
}

/** Returns the sides of a polygon, each from one of `corners` to the next. */
export const createSideLines = (corners) =>
  corners.map((corner, index) => createLine(corner, corners[(index + 1) % corners.length]));

export const getPixelPoint = (index, width) => [index % width, Math.floor(index / width)];

/** Total least squares line through the pixels at `indices`. */
export function fitLine(indices, width) {
  const count = indices.length;
  let sumX = 0;
  let sumY = 0;
  let sumOfDifferences = 0;
  let sumOfProducts = 0;
  for (let member = 0; member < count; member += 1) {
    const x = indices[member] % width;
    const y = (indices[member] - x) / width;
    sumX += x;
    sumY += y;
    sumOfDifferences += x * x - y * y;
    sumOfProducts += x * y;
  }
  const x = sumX / count;
  const y = sumY / count;
  const cosine = sumOfDifferences / count - x * x + y * y;
  const sine = 2 * (sumOfProducts / count - x * y);
  const angle = Math.atan2(sine, cosine) / 2;
  // A uniform distribution of length L has a variance of L² / 12.
  const halfLength = Math.sqrt(3 * Math.hypot(cosine, sine));
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle), halfLength };
}

/** Returns the sine of the angle between `line` and the nearest image axis. */
export const getAxisSine = (line) => Math.min(Math.abs(line.directionX), Math.abs(line.directionY));
