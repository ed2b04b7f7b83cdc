import { BACK_HEIGHT, CARD_WIDTH, FRONT_HEIGHT } from '../card/dimensions';

const HORIZONTAL_MARGIN = 20;
const VERTICAL_MARGIN = 12;
const MAX_SCALE = 1.1;
// A smaller QR code would scan poorly, so the screen scrolls instead.
const MIN_SCALE = 0.72;

/**
 * Fits each face into the part of `viewport` ({ width, height }) above that side's controls.
 * Returns { front, back }; a side is { scale, width, height, centerY, contentHeight }.
 * `contentHeight` exceeds the viewport's height when that side has to scroll.
 */
export function getStageLayout(viewport, frontControlsHeight, backControlsHeight) {
  const widthScale = Math.min((viewport.width - 2 * HORIZONTAL_MARGIN) / CARD_WIDTH, MAX_SCALE);
  const [front, back] = [
    [FRONT_HEIGHT, frontControlsHeight],
    [BACK_HEIGHT, backControlsHeight],
  ].map(([faceHeight, controlsHeight]) => {
    const heightScale = (viewport.height - controlsHeight - 2 * VERTICAL_MARGIN) / faceHeight;
    const scale = Math.min(widthScale, Math.max(heightScale, MIN_SCALE));
    const height = faceHeight * scale;
    const contentHeight = Math.max(
      viewport.height,
      Math.floor(height + controlsHeight + 2 * VERTICAL_MARGIN),
    );
    const centerY = (contentHeight - controlsHeight) / 2;
    return { scale, width: CARD_WIDTH * scale, height, centerY, contentHeight };
  });
  return { front, back };
}
