import { expandBox, getBoundingBox, getBoxCorners, rotatePoints } from '../geometry';
import { T } from './tuning';

const MIN_AREA_PX = 12;
// Below this ratio of length to thickness, a component's own direction is noise.
const MIN_DIRECTED_ELONGATION = 2.5;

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
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread)),
  };
}

function findDominantAngle(components) {
  const getSupport = (angle) =>
    components.reduce(
      (sum, o) => sum + (Math.abs(Math.sin(o.angle - angle)) < 0.2 ? o.elongation : 0),
      0,
    );
  let best = { angle: 0, support: 0 };
  for (const { angle, elongation } of components) {
    const support = getSupport(angle) + elongation / 100;
    if (support > best.support) best = { angle, support };
  }
  return best.angle;
}

function fitCorners({ runs, area }, angle) {
  const points = runs.flatMap(({ y, start, end }) => [
    [start + 0.5, y + 0.5],
    [end - 0.5, y + 0.5],
  ]);
  const box = expandBox(getBoundingBox(rotatePoints(points, -angle)), 0.5);
  const thickness = T.mean ? area / box.width : box.height;
  const margin = (box.width * thickness) / (box.width + thickness);
  const marginY = T.my * margin + (T.mean === 2 ? (thickness - box.height) / 2 : 0);
  return rotatePoints(getBoxCorners(expandBox(box, T.mx * margin, marginY)), angle);
}

export function fitLineBoxes(componentRuns) {
  const components = componentRuns.map(measureComponent).filter(({ area }) => area >= MIN_AREA_PX);
  const isDirected = ({ elongation }) => elongation >= MIN_DIRECTED_ELONGATION;
  const dominantAngle = findDominantAngle(components.filter(isDirected));
  const alignAngle = (angle) => (Math.cos(angle - dominantAngle) < 0 ? angle + Math.PI : angle);
  return {
    angle: dominantAngle,
    boxes: components.map((component) =>
      fitCorners(component, isDirected(component) ? alignAngle(component.angle) : dominantAngle),
    ),
  };
}
