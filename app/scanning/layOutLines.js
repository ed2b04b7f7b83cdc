import {
  createProjection,
  getAngle,
  getCenter,
  getFullFrameCorners,
  getSize,
  invertMatrix,
  rotatePoints,
  shiftCorners,
  transformPoints,
} from './geometry';

const QUARTER_TURN = Math.PI / 2;

/** Returns the reading direction of the median character, in radians. */
function getTextAngle(lines) {
  const angles = lines.flatMap(({ text, corners }) => Array(text.length).fill(getAngle(corners)));
  const sum = (operation) => angles.reduce((total, angle) => total + operation(angle), 0);
  const meanAngle = Math.atan2(sum(Math.sin), sum(Math.cos));
  const offsets = angles
    .map((angle) => Math.atan2(Math.sin(angle - meanAngle), Math.cos(angle - meanAngle)))
    .sort((first, second) => first - second);
  return meanAngle + (offsets[Math.floor(offsets.length / 2)] ?? 0);
}

/** Returns the index of the card's corner that is top-left for a reader of `lines`. */
export const findTopLeftIndex = (lines) => (Math.round(getTextAngle(lines) / QUARTER_TURN) + 4) % 4;

/**
 * Converts recognized `lines` from an image of `sourceSize` to {text, confidence, box} in the card
 * image, which starts at the corner `topLeftIndex` and has `cardSize`. If the text is skewed on the
 * card, the boxes are rotated about its center so that rows and columns line up.
 */
export function layOutLines(lines, { sourceSize, topLeftIndex, cardSize }) {
  const uprightCorners = shiftCorners(getFullFrameCorners(sourceSize), topLeftIndex);
  const toCard = invertMatrix(createProjection(cardSize, uprightCorners));
  const cardLines = lines.map((line) => ({
    ...line,
    corners: transformPoints(toCard, line.corners),
  }));
  const skewAngle = getTextAngle(cardLines);
  const cardCenter = getCenter(getFullFrameCorners(cardSize));

  return cardLines
    .map(({ text, confidence, corners }) => {
      const [[centerX, centerY]] = rotatePoints([getCenter(corners)], -skewAngle, cardCenter);
      const size = getSize(corners);
      const isSideways = Math.abs(Math.sin(getAngle(corners) - skewAngle)) > Math.SQRT1_2;
      const [width, height] = isSideways ? [size.height, size.width] : [size.width, size.height];
      const box = {
        x: Math.round(centerX - width / 2),
        y: Math.round(centerY - height / 2),
        width: Math.round(width),
        height: Math.round(height),
      };
      return { text, confidence, box };
    })
    .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x);
}
