import { sumBy } from '../utils/numbers';
import {
  createProjection,
  fitSize,
  getAngle,
  getCenter,
  getSize,
  invertMatrix,
  rotatePoints,
  shiftCorners,
  transformPoints,
} from './geometry';

// About 300 pixels per inch on a standard card.
const CARD_MAX_SIDE_PX = 1080;
const QUARTER_TURN_RADIANS = Math.PI / 2;

/** Returns the reading direction of the median character, in radians; 0 without text. */
function getTextAngle(lines) {
  const angles = lines.flatMap(({ text, corners }) => Array(text.length).fill(getAngle(corners)));
  const meanAngle = Math.atan2(sumBy(angles, Math.sin), sumBy(angles, Math.cos));
  const offsets = angles
    .map((angle) => Math.atan2(Math.sin(angle - meanAngle), Math.cos(angle - meanAngle)))
    .sort((first, second) => first - second);
  return meanAngle + (offsets[Math.floor(offsets.length / 2)] ?? 0);
}

function projectOntoCard(cardCorners, photoLines) {
  const size = fitSize(getSize(cardCorners), CARD_MAX_SIDE_PX);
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
  const boxedLines = lines
    .map(({ corners: lineCorners, ...line }) => ({
      ...line,
      box: getDeskewedBox(lineCorners, textAngle, size),
    }))
    .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x);
  return { corners, size, lines: boxedLines };
}
