import { getRatio } from '../../utils/numbers';
import { createProjection, isConvex, UNIT_SIZE } from '../geometry';
import { getCrossingPosition, getPointAt } from './lineGeometry';
import { getVisibleSupport } from './lineSupport';

/** As a fraction of the photo's long side; typical of a phone's main camera. */
const FOCAL_LENGTH = 0.85;
/** From 85 × 55 mm to 90 × 50 mm. Other formats lose quality gradually. */
const MIN_ASPECT_RATIO = 1.52;
const MAX_ASPECT_RATIO = 1.8;
/** The range, in pixels beyond a corner, in which a card's side is expected to have ended. */
const OVERSHOOT_START = 1;
export const OVERSHOOT_END = 9;

const ASPECT_RATIO_PENALTY = 5;
/** Square cards exist, but are rarer than square panels and photos. */
const SQUARE_FORMAT_PENALTY = 1.2;
const SKEW_PENALTY = 8;
const OVERSHOOT_PENALTY = 0.25;
const CONTINUATION_PENALTY = 1;

/** Undoes the perspective, and rates how far the result is from a rectangle of a card's format. */
export function getShapePenalty(corners, { width, height }) {
  const focalLength = FOCAL_LENGTH * Math.max(width, height);
  const centeredCorners = corners.map(([x, y]) => [x - width / 2, y - height / 2]);
  const matrix = createProjection(UNIT_SIZE, centeredCorners);
  const xAxis = [matrix[0], matrix[3], matrix[6] * focalLength];
  const yAxis = [matrix[1], matrix[4], matrix[7] * focalLength];
  const xLength = Math.hypot(...xAxis);
  const yLength = Math.hypot(...yAxis);
  const dotProduct = xAxis[0] * yAxis[0] + xAxis[1] * yAxis[1] + xAxis[2] * yAxis[2];
  const skew = Math.abs(dotProduct) / (xLength * yLength);
  const aspectRatio = getRatio(xLength, yLength);
  const aspectError = Math.max(1, MIN_ASPECT_RATIO / aspectRatio, aspectRatio / MAX_ASPECT_RATIO);
  const formatPenalty = Math.min(
    ASPECT_RATIO_PENALTY * Math.log(aspectError),
    ASPECT_RATIO_PENALTY * Math.log(aspectRatio) + SQUARE_FORMAT_PENALTY,
  );
  return formatPenalty + SKEW_PENALTY * skew;
}

/** Support of `line` past the corner at `position`, away from the corner at `otherPosition`. */
function getOvershoot(line, position, otherPosition) {
  if (line.isImplied) return 0;
  const sign = Math.sign(position - otherPosition);
  return getVisibleSupport(
    line,
    position + sign * OVERSHOOT_START,
    position + sign * OVERSHOOT_END,
  );
}

/** Sides that run past a corner suggest a background; two that pass one side suggest a panel. */
function getOvershootPenalty(sides) {
  const before = sides.map(({ line, from, to }) => getOvershoot(line, from, to));
  const after = sides.map(({ line, from, to }) => getOvershoot(line, to, from));
  const overshoot = sides.reduce((sum, _, index) => sum + before[index] + after[index], 0);
  const continuations = sides.map((_, index) => Math.min(after[index], before[(index + 2) % 4]));
  return OVERSHOOT_PENALTY * overshoot + CONTINUATION_PENALTY * Math.max(...continuations);
}

/** Adds the clockwise `corners`, and `quality`: 0 for a perfect card outline, and lower otherwise. */
export function rateQuadrilateral({ lines, support, perimeter }, frameSize) {
  const sides = lines.map((line, index) => ({
    line,
    from: getCrossingPosition(line, lines[(index + 3) % 4]),
    to: getCrossingPosition(line, lines[(index + 1) % 4]),
  }));
  const points = sides.map(({ line, from }) => getPointAt(line, from));
  const corners = isConvex(points) ? points : points.reverse();
  const overshootPenalty = getOvershootPenalty(sides);
  const quality = Math.log(support) - getShapePenalty(corners, frameSize) - overshootPenalty;
  return { lines, perimeter, corners, quality, overshootPenalty };
}
