import { detectCardCorners } from '../../app/scanning/edges/detectCardCorners';
import { fitSize, getDistance, getFullFrameCorners } from '../../app/scanning/geometry';
import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { loadSkia } from '../node/skia';

/** Runs the edge detector on an encoded image. `durationMs` excludes decoding and downscaling. */
export async function detectCornersInImage(bytes) {
  const image = await createImageProcessor({ skia: await loadSkia() }).decodeImage(bytes);
  let startTime;
  const corners = detectCardCorners({
    width: image.width,
    height: image.height,
    readPixels(maxSide) {
      const pixels = image.readPixels({
        corners: getFullFrameCorners(image),
        ...fitSize(image, maxSide),
      });
      startTime = performance.now();
      return pixels;
    },
  });
  const durationMs = performance.now() - startTime;
  image.dispose();
  return { corners, durationMs };
}

/** The largest distance from an expected corner to the nearest actual one, over the diagonal. */
export function getCornerError(expectedCorners, actualCorners) {
  if (!actualCorners) return Infinity;
  const distances = expectedCorners.map((expected) =>
    Math.min(...actualCorners.map((actual) => getDistance(expected, actual))),
  );
  return Math.max(...distances) / getDistance(expectedCorners[0], expectedCorners[2]);
}
