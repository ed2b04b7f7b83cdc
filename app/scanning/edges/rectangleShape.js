import { createProjection } from '../geometry';

/** As a fraction of the photo's long side; typical of a phone's main camera. */
export const FOCAL_LENGTH = 0.85;

/**
 * Undoes the perspective of `corners` in a photo of the given size. Returns the ratio of the long
 * side to the short one, and the cosine of the angle between them, which is 0 for a rectangle.
 */
export function estimateShape(corners, { width, height }) {
  const focalLength = FOCAL_LENGTH * Math.max(width, height);
  const centeredCorners = corners.map((corner) => [corner[0] - width / 2, corner[1] - height / 2]);
  const matrix = createProjection({ width: 1, height: 1 }, centeredCorners);
  const xAxis = [matrix[0], matrix[3], matrix[6] * focalLength];
  const yAxis = [matrix[1], matrix[4], matrix[7] * focalLength];
  const xLength = Math.hypot(...xAxis);
  const yLength = Math.hypot(...yAxis);
  const dotProduct = xAxis[0] * yAxis[0] + xAxis[1] * yAxis[1] + xAxis[2] * yAxis[2];
  return {
    aspectRatio: Math.max(xLength / yLength, yLength / xLength),
    skew: Math.abs(dotProduct) / (xLength * yLength),
  };
}
