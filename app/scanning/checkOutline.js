import { getMedian } from '../utils/numbers';
import { getColorDistance } from './edges/measureSurround';
import { hasCameraFormat, MIN_CROPPED_ASPECT_RATIO } from './edges/isSafeCrop';
import { MAX_CROPPED_ASPECT_RATIO } from './edges/isPanelGroup';
import {
  containsPoint,
  createProjection,
  expandBox,
  getBoundingBox,
  getBoxCorners,
  getElongation,
  getFullFrameCorners,
  getSize,
  intersectBoxes,
  roundBox,
  shiftCorners,
  transformPoints,
  UNIT_SIZE,
} from './geometry';
import { BYTES_PER_PIXEL } from './pixelFormat';

/** In median line heights. A longer frame shows more than the card, as a 4:3 one nearly always does. */
const MAX_CLOSE_UP_LENGTHS = { elongated: 32, compact: 24 };

/** An outline whose shorter side, in median line heights, and line count both reach these spans two cards. */
const MIN_BLOCK_HEIGHT = 18.5;
const MIN_BLOCK_LINE_COUNT = 12;

/** The box of a line that is cut ends within this fraction of its height from the cut. */
const SIDE_CLEARANCE = 0.1;

/** A strip along a side, as fractions of the outline, and its size and rows in pixels. */
const STRIP_BOX = { x: 0.05, y: -0.2, width: 0.9, height: 0.25 };
const STRIP_SIZE = { width: 96, height: 30 };
const BOUNDARY_ROWS = { first: 20, last: 28 };
/** Color distances, summed over the channels. */
const MAX_PAPER_DISTANCE = 20;
const MIN_INK_DISTANCE = 120;
/** More than a thumb across the side. */
const MIN_CONTINUOUS_SHARE = 0.3;
const MIN_INK_SHARE = 0.015;

/** True if the paper runs across a part of the side without an edge, and there is ink beyond. */
function isPrintedAcross({ data, width }) {
  const getOffset = (column, row) => (row * width + column) * BYTES_PER_PIXEL;
  function isContinuous(column) {
    for (let row = BOUNDARY_ROWS.first; row < BOUNDARY_ROWS.last; row += 1) {
      const distance = getColorDistance(
        data,
        getOffset(column, row),
        getOffset(column, BOUNDARY_ROWS.last),
      );
      if (distance > MAX_PAPER_DISTANCE) return false;
    }
    return true;
  }
  const columns = Array.from({ length: width }, (_, column) => column).filter(isContinuous);
  if (columns.length < MIN_CONTINUOUS_SHARE * width) return false;
  const paperOffset = getOffset(columns[Math.floor(columns.length / 2)], BOUNDARY_ROWS.last);
  const pixelCount = width * BOUNDARY_ROWS.first;
  let inkCount = 0;
  for (let index = 0; index < pixelCount; index += 1) {
    if (getColorDistance(data, index * BYTES_PER_PIXEL, paperOffset) >= MIN_INK_DISTANCE)
      inkCount += 1;
  }
  return inkCount >= MIN_INK_SHARE * pixelCount;
}

/** True if a side of `outline` runs through the card, with print beyond it. */
export const hasPrintBeyondOutline = (image, outline) =>
  outline.some((_, index) => {
    const projection = createProjection(UNIT_SIZE, shiftCorners(outline, index));
    const corners = transformPoints(projection, getBoxCorners(STRIP_BOX));
    return isPrintedAcross(image.readPixels({ corners, ...STRIP_SIZE }));
  });

const isFullFrame = ({ image, corners }) => String(corners) === String(getFullFrameCorners(image));

/** True if `photo` is read whole and has a card's format that no camera has. */
function isCroppedCard(photo) {
  const aspectRatio = getElongation(photo.image);
  return (
    isFullFrame(photo) &&
    aspectRatio >= MIN_CROPPED_ASPECT_RATIO &&
    aspectRatio <= MAX_CROPPED_ASPECT_RATIO &&
    !hasCameraFormat(photo.image)
  );
}

/** True if ink of the line at `lineCorners` lies on the outermost pixels of `image`. */
function hasInkOnBorder(image, lineCorners) {
  const { width, height } = image;
  const borders = [
    { x: 0, y: 0, width, height: 1 },
    { x: 0, y: height - 1, width, height: 1 },
    { x: 0, y: 0, width: 1, height },
    { x: width - 1, y: 0, width: 1, height },
  ];
  const lineBox = roundBox(getBoundingBox(lineCorners));
  return borders
    .map((border) => intersectBoxes(border, lineBox))
    .filter((box) => box.width > 0 && box.height > 0)
    .map((box) => image.readPixels({ ...box, corners: getBoxCorners(box) }))
    .some(({ data }) =>
      data.some(
        (_, offset) =>
          offset % BYTES_PER_PIXEL === 0 && getColorDistance(data, offset, 0) >= MIN_INK_DISTANCE,
      ),
    );
}

/**
 * True if the line at `lineCorners` touches the outline of `photo` or its frame. On a cropped card,
 * text can end close to the frame, so there its ink has to touch.
 */
export function isLineCut(photo, lineCorners) {
  const size = getSize(lineCorners);
  const box = expandBox({ x: 0, y: 0, ...size }, SIDE_CLEARANCE * size.height, 0);
  const corners = transformPoints(createProjection(size, lineCorners), getBoxCorners(box));
  const isWithin = (outline) => corners.every((corner) => containsPoint(outline, corner));
  if (isWithin(photo.corners) && isWithin(getFullFrameCorners(photo.image))) return false;
  return !isCroppedCard(photo) || hasInkOnBorder(photo.image, corners);
}

const getLineHeight = (lines) => getMedian(lines.map(({ corners }) => getSize(corners).height));

/** True if `photo` is a whole camera frame, and its `lines` are too small for a card that fills it. */
function includesSurroundings(photo, lines) {
  if (lines.length === 0 || !isFullFrame(photo) || isCroppedCard(photo)) return false;
  const lineHeight = getLineHeight(lines);
  const shape = getElongation(photo.image) >= MIN_CROPPED_ASPECT_RATIO ? 'elongated' : 'compact';
  return Math.max(photo.image.width, photo.image.height) > MAX_CLOSE_UP_LENGTHS[shape] * lineHeight;
}

/** True if the outline of `photo` has room for more `lines` than a card, as around touching cards. */
function spansSeveralCards(photo, lines) {
  if (lines.length < MIN_BLOCK_LINE_COUNT || isCroppedCard(photo)) return false;
  const { width, height } = getSize(photo.corners);
  return Math.min(width, height) >= MIN_BLOCK_HEIGHT * getLineHeight(lines);
}

/**
 * Returns 'surroundings' or 'severalCards' if the `lines` within the outline of `photo` may not all
 * be the card's, 'cutOff' if they may not be all of the card's, and otherwise null.
 */
export function findOutlineFault(photo, lines) {
  if (includesSurroundings(photo, lines)) return 'surroundings';
  if (spansSeveralCards(photo, lines)) return 'severalCards';
  const mayBeCut =
    photo.hasWeakOutline ||
    lines.some(({ isCut }) => isCut) ||
    (!isFullFrame(photo) && hasPrintBeyondOutline(photo.image, photo.corners));
  return mayBeCut ? 'cutOff' : null;
}

/** Returns `fieldEvidence` with a reason for each unflagged field that a line with `isCut` holds. */
export function flagCutFields(fieldEvidence, lines) {
  const flagEvidence = (evidence) =>
    !evidence.reason &&
    evidence.source !== 'qr' &&
    evidence.lineIndexes.some((index) => lines[index].isCut)
      ? { ...evidence, reason: 'cutOff' }
      : evidence;
  return Object.fromEntries(
    Object.entries(fieldEvidence).map(([path, evidence]) => [path, flagEvidence(evidence)]),
  );
}
