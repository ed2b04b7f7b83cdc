import { getBoundingBox } from '../../../scanning/geometry';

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
