import { detectCardCorners } from './edges/detectCardCorners';
import { MIN_CROPPED_ASPECT_RATIO } from './edges/isSafeCrop';
import {
  containsPoint,
  expandBox,
  fitSize,
  getBoxCorners,
  getFullFrameCorners,
  getSize,
  isConvex,
} from './geometry';
import { createImageView } from './imageView';

// The margin around the center of a photo, as a fraction of its width and height.
const CENTER_MARGIN = 0.2;
// As a fraction of the photo's short side. The first pass is reliable for a larger card.
const MAX_DISTANT_CARD_LENGTH = 0.45;

const clampValue = (value, maximum) => Math.min(Math.max(value, 0), maximum);

function isDistant(corners, image) {
  const { width, height } = getSize(corners);
  return Math.max(width, height) <= MAX_DISTANT_CARD_LENGTH * Math.min(image.width, image.height);
}

function detectInImage(image) {
  const { width, height } = image;
  const corners = detectCardCorners({
    width,
    height,
    readPixels: (maxSide) =>
      image.readPixels({ corners: getFullFrameCorners(image), ...fitSize(image, maxSide) }),
  })?.map(([x, y]) => [clampValue(x, width), clampValue(y, height)]);
  return corners && isConvex(corners) ? corners : null;
}

/** Without zoom, a card in the camera's guide is too small to detect in the whole photo. */
function detectDistantCard(image) {
  const { width, height } = image;
  if (Math.max(width / height, height / width) >= MIN_CROPPED_ASPECT_RATIO) return null;
  const frame = { x: 0, y: 0, width, height };
  const box = expandBox(frame, -CENTER_MARGIN * width, -CENTER_MARGIN * height);
  const view = createImageView(image, { ...box, corners: getBoxCorners(box) });
  const viewCorners = detectInImage(view);
  if (!viewCorners) return null;
  const corners = view.mapToSource(viewCorners);
  const isCentered = containsPoint(corners, [width / 2, height / 2]);
  return isCentered && isDistant(corners, image) ? corners : null;
}

/** Returns the card's `corners` inside `image`: the full frame unless `hasDetectedEdges`. */
export function locateCard(image) {
  const coarseCorners = detectInImage(image);
  const isReliable = coarseCorners !== null && !isDistant(coarseCorners, image);
  const corners = isReliable ? coarseCorners : (detectDistantCard(image) ?? coarseCorners);
  return { corners: corners ?? getFullFrameCorners(image), hasDetectedEdges: corners !== null };
}
