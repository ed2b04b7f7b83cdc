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
const SCANLINE_SPACING_PX = 7;
const EDGE_SPAN_PX = 4;
// A smaller change of brightness across EDGE_SPAN_PX is noise or paper texture.
const MIN_EDGE_CONTRAST = 16;
const MIN_EDGE_PIXEL_COUNT = 20;
// A Gaussian blur of about 0.13 mm on the card. Small print fails from about twice that.
const MIN_SHARPNESS = 0.38;

/**
 * Returns the share of an edge's contrast that falls on one pixel along the scanlines, or 1
 * without edges. Fourth powers weight the result toward print and away from shadows.
 */
function measureScanlines(data, { lineCount, lineStride, pixelCount, pixelStride }) {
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
      if (span > MIN_EDGE_CONTRAST || span < -MIN_EDGE_CONTRAST) edgePixelCount += 1;
    }
  }
  return edgePixelCount < MIN_EDGE_PIXEL_COUNT ? 1 : (stepEnergy / spanEnergy) ** 0.25;
}

/**
 * Returns the sharpness of the card at `corners`: about 0.6 for crisp print, and down to 0.25 with
 * blur, whatever the contrast. The worse axis counts, since a shake blurs in one direction.
 */
export function measureSharpness(image, corners) {
  const projection = createProjection(UNIT_SIZE, corners);
  const interior = transformPoints(projection, INTERIOR_CORNERS);
  const size = fitSize(getSize(interior), SAMPLE_SIDE_PX);
  const { data, width, height } = image.readPixels({ corners: interior, ...size });
  const rowStride = width * BYTES_PER_PIXEL;
  return Math.min(
    measureScanlines(data, {
      lineCount: height,
      lineStride: rowStride,
      pixelCount: width,
      pixelStride: BYTES_PER_PIXEL,
    }),
    measureScanlines(data, {
      lineCount: width,
      lineStride: BYTES_PER_PIXEL,
      pixelCount: height,
      pixelStride: rowStride,
    }),
  );
}

export const isBlurred = (image, corners) => measureSharpness(image, corners) < MIN_SHARPNESS;
