import { analyzeEdges } from '../../app/scanning/edges/analyzeEdges';
import { detectCardOutline } from '../../app/scanning/edges/detectCardOutline';
import { getDistance } from '../../app/scanning/geometry';
import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { loadSkia } from '../node/skia';

/** A card counts as found up to this `getCornerError`. */
export const MAX_CORNER_ERROR = 0.04;

/** Resolves to the result of `operation(image)` for the encoded image `bytes`. */
export async function withDecodedImage(bytes, operation) {
  const image = await createImageProcessor({ skia: await loadSkia() }).decodeImage(bytes);
  try {
    return await operation(image);
  } finally {
    image.dispose();
  }
}

/** Runs the edge detector on an encoded image. `durationMs` excludes decoding and downscaling. */
export const detectCornersInImage = (bytes) =>
  withDecodedImage(bytes, (image) => {
    let startTime;
    function readPixels(region) {
      const pixels = image.readPixels(region);
      startTime = performance.now();
      return pixels;
    }
    const corners = detectCardOutline(analyzeEdges({ ...image, readPixels }))?.corners ?? null;
    return { corners, durationMs: performance.now() - startTime };
  });

/** The largest distance from an expected corner to the nearest actual one, over the diagonal. */
export function getCornerError(expectedCorners, actualCorners) {
  if (!actualCorners) return Infinity;
  const distances = expectedCorners.map((expected) =>
    Math.min(...actualCorners.map((actual) => getDistance(expected, actual))),
  );
  return Math.max(...distances) / getDistance(expectedCorners[0], expectedCorners[2]);
}
