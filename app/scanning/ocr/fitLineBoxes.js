import { getBoundingBox, getBoxCorners, rotatePoints } from '../geometry';

const MIN_AREA_PX = 12;
// The dominant direction is found among this many components, since each is compared with all.
const MAX_COMPARED_COUNT = 80;
// Below this ratio of length to thickness, the direction of a component is noise.
const MIN_DIRECTED_ELONGATION = 2.5;
const PARALLEL_TOLERANCE_RADIANS = 0.2;
// A component follows the dominant direction if it drifts from it by fewer thicknesses than this.
const MAX_SNAPPED_DRIFT = 0.5;
// The model marks a shrunken core of each line. Its margin is restored as area / half perimeter,
// times this factor vertically. The core of small text is disproportionately thick.
const VERTICAL_EXPANSION = 1.25;
const HEIGHT_BIAS_PX = 3;
const MIN_HEIGHT_PX = 4;

/** Returns the area, principal direction and elongation of a component from its moments. */
function measureComponent(runs) {
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { y, start, end } of runs) {
    const length = end - start;
    const x = (start + end) / 2;
    area += length;
    sumX += length * x;
    sumY += length * y;
    sumXX += length * (x * x + (length * length) / 12);
    sumXY += length * x * y;
    sumYY += length * (y * y + 1 / 12);
  }
  const varianceX = sumXX / area - (sumX / area) ** 2;
  const varianceY = sumYY / area - (sumY / area) ** 2;
  const covariance = sumXY / area - (sumX / area) * (sumY / area);
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    runs,
    area,
    centroid: [sumX / area, sumY / area + 0.5],
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread)),
  };
}

/** Returns the smallest rotation from the undirected `referenceAngle` to `angle`. */
const getAxisOffset = (angle, referenceAngle) => Math.atan(Math.tan(angle - referenceAngle));

/** Returns the mean direction of the largest group of parallel components. */
function findDominantAngle(components) {
  let best = { angle: 0, weight: 0 };
  for (const { angle } of components) {
    let [weight, offsetSum] = [0, 0];
    for (const other of components) {
      const offset = getAxisOffset(other.angle, angle);
      if (Math.abs(offset) < PARALLEL_TOLERANCE_RADIANS) {
        weight += other.elongation;
        offsetSum += other.elongation * offset;
      }
    }
    if (weight > best.weight) best = { angle: angle + offsetSum / weight, weight };
  }
  return best.angle;
}

function chooseAngle({ angle, elongation }, dominantAngle) {
  const offset = getAxisOffset(angle, dominantAngle);
  const isNoise =
    elongation < MIN_DIRECTED_ELONGATION || Math.abs(offset) * elongation < MAX_SNAPPED_DRIFT;
  return isNoise ? dominantAngle : dominantAngle + offset;
}

function fitCorners({ runs, area, centroid }, angle) {
  const endpoints = runs.flatMap(({ y, start, end }) => [
    [start, y + 0.5],
    [end, y + 0.5],
  ]);
  const { x, width } = getBoundingBox(rotatePoints(endpoints, -angle, centroid));
  const thickness = area / width;
  const margin = (width * thickness) / (width + thickness);
  const height = Math.max(
    MIN_HEIGHT_PX,
    thickness + 2 * VERTICAL_EXPANSION * margin - HEIGHT_BIAS_PX,
  );
  const box = { x: x - margin, y: centroid[1] - height / 2, width: width + 2 * margin, height };
  return rotatePoints(getBoxCorners(box), angle, centroid);
}

/** Returns the corners of a text line around each component, and their dominant `angle`. */
export function fitLineBoxes(componentRuns) {
  const components = componentRuns.map(measureComponent).filter(({ area }) => area >= MIN_AREA_PX);
  const angle = findDominantAngle(
    components
      .filter(({ elongation }) => elongation >= MIN_DIRECTED_ELONGATION)
      .sort((first, second) => second.area - first.area)
      .slice(0, MAX_COMPARED_COUNT),
  );
  const boxes = components.map((component) => fitCorners(component, chooseAngle(component, angle)));
  return { angle, boxes };
}
