// These functions are worklets, because a drag runs them on the UI thread.

// The least distance between a corner and the line through its neighbors, per longer image side.
const MIN_CLEARANCE_FRACTION = 0.02;

/** A detected corner can start outside the image, and then cannot move further out. */
function clampPoint([x, y], [startX, startY], { width, height }) {
  'worklet';
  return [
    Math.min(Math.max(x, Math.min(0, startX)), Math.max(width, startX)),
    Math.min(Math.max(y, Math.min(0, startY)), Math.max(height, startY)),
  ];
}

/** Returns the least clearance of any corner. It is negative when the outline is not convex. */
function getMinClearance(corners) {
  'worklet';
  const clearances = corners.map(([x, y], index) => {
    const [previousX, previousY] = corners[(index + 3) % 4];
    const [nextX, nextY] = corners[(index + 1) % 4];
    const crossProduct =
      (x - previousX) * (nextY - previousY) - (y - previousY) * (nextX - previousX);
    return crossProduct / Math.hypot(nextX - previousX, nextY - previousY);
  });
  return Math.min(...clearances);
}

/** Moves the corner at `index` to `point`, inside the image. A move that crosses corners is ignored. */
export function moveCorner(corners, index, point, imageSize) {
  'worklet';
  const movedCorners = corners.slice();
  movedCorners[index] = clampPoint(point, corners[index], imageSize);
  const minClearance = MIN_CLEARANCE_FRACTION * Math.max(imageSize.width, imageSize.height);
  const requiredClearance = Math.min(minClearance, getMinClearance(corners));
  return getMinClearance(movedCorners) >= requiredClearance ? movedCorners : corners;
}
