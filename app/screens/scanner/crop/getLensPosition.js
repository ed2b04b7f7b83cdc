export const LENS_SIZE = 120;

const FINGER_CLEARANCE = 40;

/**
 * Returns the top-left point of the magnifier for a finger at [x, y]. It is above the finger, or
 * beside it near the top edge, and never below, where the hand would cover it.
 */
export function getLensPosition([x, y], areaWidth) {
  'worklet';
  const top = y - FINGER_CLEARANCE - LENS_SIZE;
  const leftBesideFinger =
    x > areaWidth / 2 ? x - FINGER_CLEARANCE - LENS_SIZE : x + FINGER_CLEARANCE;
  const left = top >= 0 ? x - LENS_SIZE / 2 : leftBesideFinger;
  return [Math.min(Math.max(left, 0), areaWidth - LENS_SIZE), Math.max(top, 0)];
}
