import {
  createProjection,
  fitSize,
  getBoxCorners,
  getSize,
  transformPoints,
  UNIT_SIZE,
} from './geometry';
import { BYTES_PER_PIXEL, GREEN_OFFSET } from './pixelFormat';

const SAMPLE_SIDE_PX = 480;
// The part of the card that is measured, as fractions of its size. It leaves out the card's edges.
const INTERIOR_CORNERS = getBoxCorners({ x: 0.04, y: 0.06, width: 0.92, height: 0.88 });
// A quarter of the interior, which settles most sharp photos.
const CENTER_CORNERS = getBoxCorners({ x: 0.2, y: 0.33, width: 0.6, height: 0.34 });
const SCANLINE_SPACING_PX = 7;
const EDGE_SPAN_PX = 4;
// A smaller change of brightness across EDGE_SPAN_PX is noise or paper texture.
const MIN_EDGE_CONTRAST = 16;
const MIN_EDGE_PIXEL_COUNT = 20;
// A Gaussian blur of about 0.13 mm on the card. Small print fails from about twice that.
const MIN_SHARPNESS = 0.38;
// The center suffices if it is this sharp, with edges whose contrast no noise has.
const MIN_CENTER_SHARPNESS = 0.47;
const MIN_PRINT_CONTRAST = 60;

/**
 * Returns the share of an edge's contrast that falls on one pixel along the scanlines, or NaN
 * without edges of `minContrast`. Fourth powers weight the result toward print and away from shadows.
 */
function measureScanlines(data, { lineCount, lineStride, pixelCount, pixelStride }, minContrast) {
  const spanStride = EDGE_SPAN_PX * pixelStride;
  let stepEnergy = 0;
  let spanEnergy = 0;
  let edgePixelCount = 0;
  for (let line = 0; line < lineCount; line += SCANLINE_SPACING_PX) {
    const start = line * lineStride + GREEN_OFFSET;
    const end = start + pixelCount * pixelStride - spanStride;
    for (let offset = start; offset < end; offset += pixelStride) {
      const value = data[offset];
      const span = data[offset + spanStride] - value;
      const step = data[offset + pixelStride] - value;
      stepEnergy += step * step * step * step;
      spanEnergy += span * span * span * span;
      if (span > minContrast || span < -minContrast) edgePixelCount += 1;
    }
  }
  return edgePixelCount < MIN_EDGE_PIXEL_COUNT ? NaN : (stepEnergy / spanEnergy) ** 0.25;
}

/** Returns the sharpness along the rows and the columns of `part` of the card at `corners`. */
function measurePart(image, corners, part, minContrast) {
  const projection = createProjection(UNIT_SIZE, corners);
  const interiorSize = getSize(transformPoints(projection, INTERIOR_CORNERS));
  const scale = Math.min(1, SAMPLE_SIDE_PX / Math.max(interiorSize.width, interiorSize.height));
  const partCorners = transformPoints(projection, part);
  const partSize = getSize(partCorners);
  const size = fitSize(partSize, scale * Math.max(partSize.width, partSize.height));
  const { data, width, height } = image.readPixels({ corners: partCorners, ...size });
  const rowStride = width * BYTES_PER_PIXEL;
  return [
    { lineCount: height, lineStride: rowStride, pixelCount: width, pixelStride: BYTES_PER_PIXEL },
    { lineCount: width, lineStride: BYTES_PER_PIXEL, pixelCount: height, pixelStride: rowStride },
  ].map((scanlines) => measureScanlines(data, scanlines, minContrast));
}

/**
 * True if the card at `corners` is blurred. Sharpness is about 0.6 for crisp print, and down to 0.25
 * with blur, whatever the contrast. Either axis counts, since a shake blurs in one direction.
 */
export function isBlurred(image, corners) {
  const center = measurePart(image, corners, CENTER_CORNERS, MIN_PRINT_CONTRAST);
  if (center.every((sharpness) => sharpness >= MIN_CENTER_SHARPNESS)) return false;
  const interior = measurePart(image, corners, INTERIOR_CORNERS, MIN_EDGE_CONTRAST);
  return interior.some((sharpness) => sharpness < MIN_SHARPNESS);
}
