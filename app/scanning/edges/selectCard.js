import { getDistance, getFullFrameCorners, isConvex } from '../geometry';
import { createLine, getOffset, getPixelPoint, getSine } from './lineGeometry';

const MAX_CANDIDATE_COUNT = 30;
const MAX_DETAIL_POINT_COUNT = 200;
/** Points within this many pixels of an outline are on neither side of it. */
const OUTLINE_MARGIN = 2.5;
const MIN_DETAIL_COUNT = 4;

const SIZE_WEIGHT = 0.7;
/** Keeps a few stray points from deciding the score of a sparse card. */
const DETAIL_COUNT_PRIOR = 7;

/** An enclosing outline of this quality, and with this much more detail, makes the best a panel. */
const MIN_ENCLOSING_QUALITY = -2.2;
const MIN_ENCLOSING_DETAIL_RATIO = 1.15;
const MAX_ENCLOSING_SINE = 0.08;

/** With at most this fraction of the detail outside it, a wrong outline cuts off no text. */
const MAX_PLAIN_OUTSIDE_FRACTION = 0.015;
const MIN_QUALITY_ON_PLAIN_BACKGROUND = -3.5;
const MIN_QUALITY_ON_BUSY_BACKGROUND = -2.5;

/** A frame at least this elongated is not a 4:3 photo, and may be a card itself. */
const MIN_CROPPED_ASPECT_RATIO = 1.38;
/** Phones take elongated photos in portrait, so only exact alignment marks a panel there. */
const MAX_PANEL_SINE = { landscape: 0.035, portrait: 0.008 };
/** As a fraction of the frame's diagonal. */
const MAX_FULL_FRAME_DISTANCE = 0.035;

function sampleDetailPoints(detailIndices, width) {
  const spacing = Math.ceil(detailIndices.length / MAX_DETAIL_POINT_COUNT);
  return detailIndices
    .filter((_, index) => index % spacing === 0)
    .map((index) => getPixelPoint(index, width));
}

/** Counts the `points` that are clearly inside and clearly outside the clockwise `corners`. */
function countPoints(corners, points) {
  const [top, right, bottom, left] = corners.map((corner, index) =>
    createLine(corner, corners[(index + 1) % 4]),
  );
  let insideCount = 0;
  let outsideCount = 0;
  for (let index = 0; index < points.length; index += 1) {
    const x = points[index][0];
    const y = points[index][1];
    const depth = Math.min(
      getOffset(top, x, y),
      getOffset(right, x, y),
      getOffset(bottom, x, y),
      getOffset(left, x, y),
    );
    if (depth > OUTLINE_MARGIN) insideCount += 1;
    else if (depth < -OUTLINE_MARGIN) outsideCount += 1;
  }
  return { insideCount, outsideCount };
}

const getOutlineScore = ({ quality, perimeter }) => quality + SIZE_WEIGHT * Math.log(perimeter);

const getScore = (candidate) =>
  getOutlineScore(candidate) + Math.log(candidate.insideCount + DETAIL_COUNT_PRIOR);

const isCardAroundPanel = (card, panel) =>
  card.quality >= MIN_ENCLOSING_QUALITY &&
  card.insideCount > MIN_ENCLOSING_DETAIL_RATIO * panel.insideCount + 1 &&
  countPoints(card.corners, panel.corners).outsideCount === 0 &&
  card.lines.every((line) =>
    panel.lines.some((panelLine) => Math.abs(getSine(line, panelLine)) <= MAX_ENCLOSING_SINE),
  );

function isFullFrame({ corners }, frameSize) {
  const tolerance = MAX_FULL_FRAME_DISTANCE * Math.hypot(frameSize.width, frameSize.height);
  return getFullFrameCorners(frameSize).every((frameCorner) =>
    corners.some((corner) => getDistance(corner, frameCorner) <= tolerance),
  );
}

/** A panel of a cropped card is parallel to the frame; a photographed card rarely is. */
function isPanelOfCroppedCard({ lines }, { width, height }) {
  const maxSine = MAX_PANEL_SINE[width > height ? 'landscape' : 'portrait'];
  return (
    Math.max(width / height, height / width) >= MIN_CROPPED_ASPECT_RATIO &&
    lines.every((line) => Math.min(Math.abs(line.directionX), Math.abs(line.directionY)) <= maxSine)
  );
}

function isSafeCrop(card, frameSize) {
  const { quality, insideCount, outsideCount } = card;
  if (insideCount < MIN_DETAIL_COUNT || isFullFrame(card, frameSize)) return false;
  if (outsideCount <= MAX_PLAIN_OUTSIDE_FRACTION * (insideCount + outsideCount)) {
    return quality >= MIN_QUALITY_ON_PLAIN_BACKGROUND;
  }
  return quality >= MIN_QUALITY_ON_BUSY_BACKGROUND && !isPanelOfCroppedCard(card, frameSize);
}

/** Returns the rated quadrilateral that is the card, or null if the full frame is safer. */
export function selectCard(quadrilaterals, detailIndices, frameSize) {
  const detailPoints = sampleDetailPoints(detailIndices, frameSize.width);
  const candidates = quadrilaterals
    .filter(({ corners }) => isConvex(corners))
    .sort((first, second) => getOutlineScore(second) - getOutlineScore(first))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => ({ ...candidate, ...countPoints(candidate.corners, detailPoints) }))
    .sort((first, second) => getScore(second) - getScore(first));
  const [best] = candidates;
  const card = candidates.find((candidate) => isCardAroundPanel(candidate, best)) ?? best;
  return card && isSafeCrop(card, frameSize) ? card : null;
}
