import { sumBy } from '../utils/numbers';
import {
  createProjection,
  fitSize,
  getAngle,
  getCenter,
  getFullFrameCorners,
  getSize,
  invertMatrix,
  rotatePoints,
  shiftCorners,
  transformPoints,
} from './geometry';

// About 300 pixels per inch on a standard card.
const CARD_MAX_SIDE_PX = 1080;
// A full frame up to this size keeps its pixels, since such a slight scaling would only blur it.
const MAX_UNSCALED_SIDE_PX = 1280;
const QUARTER_TURN_RADIANS = Math.PI / 2;

const getGlyphAngle = ({ corners, isVertical }) =>
  getAngle(corners) - (isVertical ? QUARTER_TURN_RADIANS : 0);

/** Returns the direction of the median character's baseline, in radians; 0 without text. */
function getTextAngle(lines) {
  const angles = lines.flatMap((line) => Array(line.text.length).fill(getGlyphAngle(line)));
  const meanAngle = Math.atan2(sumBy(angles, Math.sin), sumBy(angles, Math.cos));
  const offsets = angles
    .map((angle) => Math.atan2(Math.sin(angle - meanAngle), Math.cos(angle - meanAngle)))
    .sort((first, second) => first - second);
  return meanAngle + (offsets[Math.floor(offsets.length / 2)] ?? 0);
}

function getCardSize(cardCorners) {
  const size = getSize(cardCorners);
  const isUnscaled =
    Math.max(size.width, size.height) <= MAX_UNSCALED_SIDE_PX &&
    String(cardCorners) === String(getFullFrameCorners(size));
  return fitSize(size, isUnscaled ? MAX_UNSCALED_SIDE_PX : CARD_MAX_SIDE_PX);
}

function projectOntoCard(cardCorners, photoLines) {
  const size = getCardSize(cardCorners);
  const matrix = invertMatrix(createProjection(size, cardCorners));
  const lines = photoLines.map((line) => ({
    ...line,
    corners: transformPoints(matrix, line.corners),
  }));
  return { size, lines, textAngle: getTextAngle(lines) };
}

function getDeskewedBox(corners, textAngle, cardSize) {
  const cardCenter = [cardSize.width / 2, cardSize.height / 2];
  const [[centerX, centerY]] = rotatePoints([getCenter(corners)], -textAngle, cardCenter);
  const size = getSize(corners);
  const isSideways = Math.abs(Math.sin(getAngle(corners) - textAngle)) > Math.SQRT1_2;
  const [width, height] = isSideways ? [size.height, size.width] : [size.width, size.height];
  return {
    x: Math.round(centerX - width / 2),
    y: Math.round(centerY - height / 2),
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
}

const getInkArea = (lines) => sumBy(lines, ({ box }) => box.width * box.height);

/**
 * Returns the lines of a vertical card as they would lie on a horizontal one: its columns as rows,
 * from the rightmost down, and then its other lines. `imageBox` keeps their position in the image.
 */
function arrangeColumns(lines, cardSize) {
  const columns = lines.filter(({ isVertical }) => isVertical);
  const rows = lines.filter(({ isVertical }) => !isVertical);
  if (getInkArea(columns) <= getInkArea(rows)) return lines;
  const turnBox = ({ x, y, width, height }) => ({
    x: y,
    y: cardSize.width - x - width,
    width: height,
    height: width,
  });
  const rowOffset = cardSize.width - Math.min(...rows.map(({ box }) => box.y));
  return lines.map(({ box, ...line }) => ({
    ...line,
    box: line.isVertical ? turnBox(box) : { ...box, y: box.y + rowOffset },
    imageBox: box,
  }));
}

/**
 * Turns the card at `cardCorners` so that its text is upright. Returns its reordered `corners`,
 * the `size` of its image, and `photoLines` with a `box` in that image, from top to
 * bottom. If the text is skewed on the card, the boxes are rotated about the card's center so that
 * rows and columns line up.
 */
export function layOutCard(cardCorners, photoLines) {
  const turnCount = projectOntoCard(cardCorners, photoLines).textAngle / QUARTER_TURN_RADIANS;
  const corners = shiftCorners(cardCorners, Math.round(turnCount) + 4);
  const { size, lines, textAngle } = projectOntoCard(corners, photoLines);
  const boxedLines = lines.map(({ corners: lineCorners, ...line }) => ({
    ...line,
    box: getDeskewedBox(lineCorners, textAngle, size),
  }));
  const sortedLines = arrangeColumns(boxedLines, size).sort(
    (first, second) => first.box.y - second.box.y || first.box.x - second.box.x,
  );
  return { corners, size, lines: sortedLines };
}
