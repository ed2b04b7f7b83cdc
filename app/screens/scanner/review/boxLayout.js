import { getBoundingBox, getBoxCorners } from '../../../scanning/geometry';
import { clamp } from '../../../utils/numbers';

const ZOOM_PADDING = 4;
const CONTEXT_LINE_HEIGHT = 32;

/** Returns the style that positions `box` in a view that shows an area of `areaSize`. */
export function getRelativeBoxStyle({ x, y, width, height }, areaSize) {
  const toPercent = (length, total) => `${(100 * length) / total}%`;
  return {
    position: 'absolute',
    left: toPercent(x, areaSize.width),
    top: toPercent(y, areaSize.height),
    width: toPercent(width, areaSize.width),
    height: toPercent(height, areaSize.height),
  };
}

/**
 * Returns the `size` of the bounding box of a photo's corners, and the `photoStyle` that positions
 * the whole photo in a view of that box.
 */
export function getCropLayout({ corners, width, height }) {
  const { x, y, ...size } = getBoundingBox(corners);
  return { size, photoStyle: getRelativeBoxStyle({ x: -x, y: -y, width, height }, size) };
}

/** Returns the box around the `lines` at `lineIndexes`, or null without any. */
export function getLinesBox(lines, lineIndexes) {
  const corners = lineIndexes.flatMap((index) =>
    lines[index] ? getBoxCorners(lines[index].imageBox ?? lines[index].box) : [],
  );
  return corners.length > 0 ? getBoundingBox(corners) : null;
}

function getZoomScale(frame, card, box, zoom) {
  const getFitScale = ({ width, height }, padding) =>
    Math.min((frame.width - 2 * padding) / width, (frame.height - 2 * padding) / height);
  if (!box || zoom === 'card') return getFitScale(card, ZOOM_PADDING);
  const lineScale = getFitScale(box, ZOOM_PADDING);
  const contextScale = Math.max(frame.width / card.width, CONTEXT_LINE_HEIGHT / box.height);
  return zoom === 'line' ? lineScale : Math.min(lineScale, contextScale);
}

/** Returns the position and size of `card` in `frame` that centers `box`, within the card's edges. */
export function getZoomLayout(frame, card, box, zoom) {
  const scale = getZoomScale(frame, card, box, zoom);
  const getOffset = (start, length) => {
    const freeLength = frame[length] - scale * card[length];
    if (freeLength >= 0) return freeLength / 2;
    const offset = frame[length] / 2 - scale * (box[start] + box[length] / 2);
    return clamp(offset, freeLength, 0);
  };
  return {
    left: getOffset('x', 'width'),
    top: getOffset('y', 'height'),
    width: scale * card.width,
    height: scale * card.height,
  };
}
