import { isConvex } from '../geometry';
import { getIntersections } from './lineGeometry';
import { getSupport } from './lineSupport';
import { estimateShape } from './rectangleShape';

const MIN_CARD_ASPECT_RATIO = 1.5;
const MAX_CARD_ASPECT_RATIO = 1.85;

export function scoreQuadrilateral(sides, frame) {
  const points = getIntersections(sides.map(({ line }) => line));
  const corners = isConvex(points) ? points : points.reverse();
  const { aspectRatio, skew } = estimateShape(corners, frame);
  const aspectError = Math.log(
    Math.max(1, MIN_CARD_ASPECT_RATIO / aspectRatio, aspectRatio / MAX_CARD_ASPECT_RATIO),
  );
  let support = 1,
    overshoot = 0,
    perimeter = 0;
  for (const side of sides) {
    const a = Math.min(side.from, side.to),
      b = Math.max(side.from, side.to);
    support *= side.support;
    perimeter += side.length;
    overshoot += getSupport(side.line, a - 12, a - 2) + getSupport(side.line, b + 2, b + 12);
  }
  const size = perimeter / (2 * (frame.width + frame.height));
  const score = Math.log(support) + Math.log(size) - 0.2 * overshoot - 4 * aspectError - 3 * skew;
  return { sides, corners, score, support, overshoot, aspectRatio, skew, size };
}
