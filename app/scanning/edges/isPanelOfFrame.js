import { containsPoint, getElongation } from '../geometry';
import { MAX_CROPPED_ASPECT_RATIO } from './isPanelGroup';
import { hasCameraFormat, MIN_CERTAIN_QUALITY } from './isSafeCrop';
import { getAxisSine } from './lineGeometry';

/** Above the ratio of an A4 page, on which a card can lie beside other print. */
const MIN_CARD_ASPECT_RATIO = 1.45;
/** A scan can be slightly rotated, and one side of a panel can be implied or merge with text. */
const MAX_PANEL_SINE = 0.05;
const MIN_PARALLEL_SIDE_COUNT = 3;
/** In pixels from the frame's border. A card's text stays out of this margin; a background does not. */
const MARGIN_WIDTH = 4;
const MAX_MARGIN_DETAIL_SHARE = 0.04;
/** An outline with more of the frame's perimeter, and less quality, follows a card's artwork. */
const MAX_POOR_OUTLINE_PERIMETER = 0.9;
const MIN_LARGE_OUTLINE_QUALITY = -2.5;

const hasCardFormat = (frameSize) =>
  getElongation(frameSize) >= MIN_CARD_ASPECT_RATIO &&
  getElongation(frameSize) <= MAX_CROPPED_ASPECT_RATIO;

const isParallelToFrame = ({ lines }) =>
  lines.filter((line) => getAxisSine(line) <= MAX_PANEL_SINE).length >= MIN_PARALLEL_SIDE_COUNT;

const countMarginPoints = (points, { width, height }) =>
  points.filter(([x, y]) => Math.min(x, y, width - 1 - x, height - 1 - y) < MARGIN_WIDTH).length;

/** Some cards have a camera's format. There, a central or nearly perfect outline is the card. */
const mayBePhotographedCard = ({ corners, quality }, frameSize) =>
  hasCameraFormat(frameSize) &&
  (quality >= MIN_CERTAIN_QUALITY ||
    containsPoint(corners, [frameSize.width / 2, frameSize.height / 2]));

const leavesOutMostText = (candidate, detailPoints, frameSize) =>
  candidate.outsideCount > candidate.insideCount &&
  isParallelToFrame(candidate) &&
  !mayBePhotographedCard(candidate, frameSize) &&
  countMarginPoints(detailPoints, frameSize) <= MAX_MARGIN_DETAIL_SHARE * candidate.outsideCount;

/** Such an outline removes almost no background, and can cut large letters, which are not detail. */
const isLargeAndPoor = ({ perimeter, quality }, { width, height }) =>
  quality < MIN_LARGE_OUTLINE_QUALITY &&
  perimeter > MAX_POOR_OUTLINE_PERIMETER * 2 * (width + height);

/** True if the frame is itself the card, and `candidate` is a part of it, such as a QR code's tile. */
export const isPanelOfFrame = (candidate, detailPoints, frameSize) =>
  hasCardFormat(frameSize) &&
  (leavesOutMostText(candidate, detailPoints, frameSize) || isLargeAndPoor(candidate, frameSize));
