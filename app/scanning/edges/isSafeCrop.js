import { getRatio } from '../../utils/numbers';
import {
  createProjection,
  expandBox,
  getBoxCorners,
  getDistance,
  getElongation,
  getFullFrameCorners,
  getSize,
  transformPoints,
} from '../geometry';
import { countPoints } from './detailPoints';
import { getAxisSine } from './lineGeometry';

const MIN_DETAIL_COUNT = 4;
/** As a fraction of the frame's diagonal. */
const MAX_FULL_FRAME_DISTANCE = 0.035;

/** With at most this fraction of the detail outside it, even a wrong outline loses no text. */
const MAX_PLAIN_OUTSIDE_FRACTION = 0.015;
const MIN_QUALITY_ON_PLAIN_BACKGROUND = -3.5;
const MIN_QUALITY_ON_BUSY_BACKGROUND = -2.5;

const CAMERA_ASPECT_RATIOS = [4 / 3, 3 / 2, 16 / 9];
const MAX_ASPECT_RATIO_ERROR = 0.008;
/** A frame at least this elongated is not a 4:3 photo, and may be a card itself. */
export const MIN_CROPPED_ASPECT_RATIO = 1.38;
/** Phones take elongated photos in portrait, so a landscape frame is the more suspect. */
const CROPPED_FRAME_LIMITS = {
  landscape: { maxPanelSine: 0.035, minCardQuality: -2 },
  portrait: { maxPanelSine: 0.004, minCardQuality: -Infinity },
};

/** The periphery is this fraction of the frame's width or height at each border. */
const PERIPHERY_FRACTION = 0.1;
const MAX_PERIPHERAL_SHARE = 0.03;
const MIN_OUTSIDE_TEXT_FRACTION = 0.08;

/** An outline this close to a perfect card, with most of the text, is no panel of a larger card. */
export const MIN_CERTAIN_QUALITY = -0.5;
const MIN_CERTAIN_DETAIL_RATIO = 1.5;

/** The margin of a card around its panel, as a fraction of the panel's short side. */
const PANEL_MARGIN = 0.35;
/** As a fraction of the frame's perimeter. The card around a larger panel would not fit. */
const MAX_PANEL_PERIMETER = 0.5;
const MIN_MARGIN_DETAIL_RATIO = 0.33;
const MIN_MARGIN_DENSITY_RATIO = 6;

export const hasCameraFormat = (frameSize) =>
  CAMERA_ASPECT_RATIOS.some(
    (ratio) => Math.abs(ratio - getElongation(frameSize)) <= MAX_ASPECT_RATIO_ERROR,
  );

const isCertainCard = ({ quality, insideCount, outsideCount }) =>
  quality >= MIN_CERTAIN_QUALITY && insideCount >= MIN_CERTAIN_DETAIL_RATIO * outsideCount;

function isFullFrame({ corners }, frameSize) {
  const tolerance = MAX_FULL_FRAME_DISTANCE * Math.hypot(frameSize.width, frameSize.height);
  return getFullFrameCorners(frameSize).every((frameCorner) =>
    corners.some((corner) => getDistance(corner, frameCorner) <= tolerance),
  );
}

/** A panel of a cropped card is parallel to the frame; a photographed card rarely is. */
function isPartOfCroppedCard({ lines, quality }, { width, height }) {
  if (getRatio(width, height) < MIN_CROPPED_ASPECT_RATIO) return false;
  const { maxPanelSine, minCardQuality } =
    CROPPED_FRAME_LIMITS[width > height ? 'landscape' : 'portrait'];
  return quality < minCardQuality || lines.every((line) => getAxisSine(line) <= maxPanelSine);
}

/** A busy background reaches the frame's periphery. Detail that does not is the card's own text. */
export function hasTextOutsideCrop({ outsideCount }, detailPoints, { width, height }) {
  const interior = getBoxCorners({
    x: PERIPHERY_FRACTION * width,
    y: PERIPHERY_FRACTION * height,
    width: (1 - 2 * PERIPHERY_FRACTION) * width,
    height: (1 - 2 * PERIPHERY_FRACTION) * height,
  });
  return (
    outsideCount >= MIN_OUTSIDE_TEXT_FRACTION * detailPoints.length &&
    countPoints(interior, detailPoints).outsideCount <= MAX_PERIPHERAL_SHARE * outsideCount
  );
}

/** True if an outline of `size` is small enough to be a panel of a card within the frame. */
export const fitsInCard = (size, frameSize) =>
  size.width + size.height <= MAX_PANEL_PERIMETER * (frameSize.width + frameSize.height);

/** True if detail is far denser just outside `corners` than elsewhere, as around a card's panel. */
export function hasTextInMargin(corners, detailPoints, frameSize) {
  const size = getSize(corners);
  if (!fitsInCard(size, frameSize)) return false;
  const box = expandBox({ x: 0, y: 0, ...size }, PANEL_MARGIN * Math.min(size.width, size.height));
  const marginCorners = transformPoints(createProjection(size, corners), getBoxCorners(box));
  const { insideCount, outsideCount } = countPoints(corners, detailPoints);
  const farCount = countPoints(marginCorners, detailPoints).outsideCount;
  const marginCount = outsideCount - farCount;
  const marginArea = box.width * box.height - size.width * size.height;
  const farArea = frameSize.width * frameSize.height - box.width * box.height;
  return (
    marginCount >= Math.max(MIN_DETAIL_COUNT, MIN_MARGIN_DETAIL_RATIO * insideCount) &&
    marginCount * farArea > MIN_MARGIN_DENSITY_RATIO * farCount * marginArea
  );
}

export const leavesOutDetail = ({ outsideCount }, detailPoints) =>
  outsideCount > MAX_PLAIN_OUTSIDE_FRACTION * detailPoints.length;

/** Returns true if cropping to `candidate` removes a background and is unlikely to remove text. */
export function isSafeCrop(candidate, detailPoints, frameSize) {
  const { quality, insideCount } = candidate;
  if (insideCount < MIN_DETAIL_COUNT || isFullFrame(candidate, frameSize)) return false;
  if (!leavesOutDetail(candidate, detailPoints)) return quality >= MIN_QUALITY_ON_PLAIN_BACKGROUND;
  return (
    quality >= MIN_QUALITY_ON_BUSY_BACKGROUND &&
    !isPartOfCroppedCard(candidate, frameSize) &&
    (isCertainCard(candidate) || !hasTextOutsideCrop(candidate, detailPoints, frameSize))
  );
}
