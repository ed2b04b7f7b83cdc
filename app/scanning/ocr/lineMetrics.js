import { getSize, interpolatePoint } from '../geometry';

export function getAspectRatio(box) {
  const { width, height } = getSize(box);
  return width / height;
}

/** Returns `box` with its height multiplied by `factor`, about its center line. */
export function scaleBoxHeight([topLeft, topRight, bottomRight, bottomLeft], factor) {
  const inset = (1 - factor) / 2;
  return [
    interpolatePoint(topLeft, bottomLeft, inset),
    interpolatePoint(topRight, bottomRight, inset),
    interpolatePoint(bottomRight, topRight, inset),
    interpolatePoint(bottomLeft, topLeft, inset),
  ];
}
