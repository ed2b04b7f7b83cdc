const CARD_WIDTH_MM = 85;
const CARD_ASPECT_RATIO = 1.75;
const MARGIN = 20;
// Main cameras with large sensors, as on Pro iPhones, focus from 150 to 200 mm.
const FOCUS_DISTANCE_MM = 200;
// The short side of a 4:3 photo per distance, for the widest main cameras (23 mm equivalent).
const FIELD_OF_VIEW_RATIO = 26 / 23;
const PHOTO_ASPECT_RATIO = 4 / 3;

/**
 * Returns the box in `area` that a card fills from FOCUS_DISTANCE_MM or further, when the preview
 * covers `area` and magnifies by at least `minZoomFactor`.
 */
export function getGuideFrame(area, minZoomFactor) {
  const previewWidth = Math.max(area.width, area.height / PHOTO_ASPECT_RATIO);
  const fieldWidthMm = (FOCUS_DISTANCE_MM * FIELD_OF_VIEW_RATIO) / minZoomFactor;
  const width = Math.min((previewWidth * CARD_WIDTH_MM) / fieldWidthMm, area.width - 2 * MARGIN);
  const height = width / CARD_ASPECT_RATIO;
  return { x: (area.width - width) / 2, y: (area.height - height) / 2, width, height };
}
