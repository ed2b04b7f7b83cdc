import { BYTES_PER_PIXEL, GREEN_OFFSET } from '../pixelFormat';
import { BOTTOM_PADDING, TOP_PADDING } from './modelFormat';

const SAMPLE_COLUMN_COUNT = 120;
const MIN_COLUMN_SPACING_PX = 3;
// Fractions of the strongest row's contrast. Ascenders count as text height; descenders do not.
const ASCENDER_CONTRAST = 0.12;
const BASELINE_CONTRAST = 0.35;
// The share of a correct box that lies between the baseline and the ascenders.
const TYPICAL_INK_SHARE = 0.68;
// Rules and textures mislead the measurement, so it is bounded and blended with the box's height.
const MIN_INK_SHARE = 0.45;
const INK_WEIGHT = 0.7;
// A column is blank below this fraction of the strongest column's contrast.
const BLANK_CONTRAST = 0.3;
const COLUMN_INSET = 0.25;

/** Returns, for each row, the sum of the differences in green between sampled columns. */
function getRowContrasts({ data, width, height }) {
  const stride =
    BYTES_PER_PIXEL * Math.max(MIN_COLUMN_SPACING_PX, Math.round(width / SAMPLE_COLUMN_COUNT));
  const rowLength = BYTES_PER_PIXEL * width;
  return Array.from({ length: height }, (_, y) => {
    const end = (y + 1) * rowLength;
    let sum = 0;
    for (let index = y * rowLength + GREEN_OFFSET + stride; index < end; index += stride) {
      sum += Math.abs(data[index] - data[index - stride]);
    }
    return sum;
  });
}

/**
 * Returns the height of the text in the `pixels` of one line, relative to its detected box. The
 * detector alone understates large text, and size is a main signal for names.
 */
export function measureTextHeight(pixels) {
  const contrasts = getRowContrasts(pixels);
  const middle = contrasts.slice(pixels.height / 3, (2 * pixels.height) / 3);
  const peak = Math.max(...middle);
  const floor = Math.min(...contrasts);
  const isInk = (y, level) => contrasts[y] > floor + level * (peak - floor);
  let top = pixels.height / 3 + middle.indexOf(peak);
  let baseline = top;
  while (isInk(top - 1, ASCENDER_CONTRAST)) top -= 1;
  while (isInk(baseline + 1, BASELINE_CONTRAST)) baseline += 1;
  const boxHeight = pixels.height / (1 + TOP_PADDING + BOTTOM_PADDING);
  const inkShare = Math.max(MIN_INK_SHARE, (baseline + 1 - top) / boxHeight);
  return (inkShare / TYPICAL_INK_SHARE) ** INK_WEIGHT;
}

/** Returns the range of green in the middle rows of the column at `x`. */
function getColumnContrast({ data, width, height }, x) {
  let [minimum, maximum] = [255, 0];
  for (let y = height * COLUMN_INSET; y < height * (1 - COLUMN_INSET); y += 2) {
    const value = data[BYTES_PER_PIXEL * (y * width + x) + GREEN_OFFSET];
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  return maximum - minimum;
}

/** Returns the widest blank between `startX` and `endX` of a line's `pixels`, in box heights. */
export function measureBlankWidth(pixels, startX, endX) {
  const contrasts = Array.from({ length: endX - startX }, (_, offset) =>
    getColumnContrast(pixels, startX + offset),
  );
  const threshold = BLANK_CONTRAST * Math.max(...contrasts);
  let [runWidth, maxRunWidth] = [0, 0];
  for (const contrast of contrasts) {
    runWidth = contrast < threshold ? runWidth + 1 : 0;
    maxRunWidth = Math.max(maxRunWidth, runWidth);
  }
  return maxRunWidth / pixels.height;
}
