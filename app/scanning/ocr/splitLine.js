import { getAngle, getSize, interpolatePoint, rotatePoints } from '../geometry';
import { scaleBoxHeight } from './lineMetrics';
import { measureBlankWidth, measureTextHeight } from './measureInk';
import { STEP_WIDTH_PX } from './modelFormat';
import {
  getCharacterPitch,
  getConfidence,
  getEndStep,
  getStartStep,
  getText,
  joinWords,
} from './words';
import { isIcon } from './icons';

// Distances between two words' nearest characters, in character pitches. A space is about 2.
const MIN_COLUMN_DISTANCE = 4.5;
const MIN_ALIGNED_COLUMN_DISTANCE = 2.15;
// In line heights.
const MIN_ALIGNED_BLANK_WIDTH = 0.7;
const MAX_COLUMN_INDENT = 0.6;
const MAX_ROW_DISTANCE = 2.5;

const getStepFraction = ({ pixels }, step) => (step * STEP_WIDTH_PX) / pixels.width;

/** Returns true if another of `lines` starts just above or below `step` of `line`. */
function isColumnStart(line, step, lines) {
  const [topLeft, topRight] = line.corners;
  const { height } = getSize(line.corners);
  const [startX, startY] = interpolatePoint(topLeft, topRight, getStepFraction(line, step));
  const offsets = lines
    .filter((other) => other !== line)
    .map(({ corners: [[x, y]] }) => [x - startX, y - startY]);
  return rotatePoints(offsets, -getAngle(line.corners)).some(
    ([x, y]) => Math.abs(x) < MAX_COLUMN_INDENT * height && Math.abs(y) < MAX_ROW_DISTANCE * height,
  );
}

function createPart(line, words, stepRange) {
  const [topLeft, topRight, bottomRight, bottomLeft] = line.textCorners;
  const [start, end] = stepRange.map((step) => getStepFraction(line, step));
  const characters = joinWords(words).map(({ text, probability, alternatives }) => ({
    text,
    probability,
    alternatives,
  }));
  const probabilities = words.flatMap((word) =>
    word.characters.map(({ probability }) => probability),
  );
  return {
    text: getText(characters),
    characters,
    confidence: getConfidence(words),
    minConfidence: words.length > 0 ? Math.min(...probabilities) : 0,
    corners: [
      interpolatePoint(topLeft, topRight, start),
      interpolatePoint(topLeft, topRight, end),
      interpolatePoint(bottomLeft, bottomRight, end),
      interpolatePoint(bottomLeft, bottomRight, start),
    ],
  };
}

/**
 * Splits `line`, one of `lines` from `readLine`, where it bridges two columns. Returns its parts
 * as RecognizedLine objects, each as tall as the text.
 */
export function splitLine(line, lines) {
  const { words, pixels } = line;
  const pitch = getCharacterPitch(words);
  const textHeight = measureTextHeight(pixels);
  const textLine = { pixels, textCorners: scaleBoxHeight(line.corners, textHeight) };
  const stepCount = pixels.width / STEP_WIDTH_PX;
  if (line.isUnreadable)
    return [{ ...createPart(textLine, words, [0, stepCount]), isUnreadable: true }];
  // A part starts before its first character by the same margin as the whole line does.
  const getPartStart = (word) => getStartStep(word) - Math.min(getStartStep(words[0]), pitch);

  function isColumnBreak(word, nextWord) {
    if (isIcon(word.characters[0].text)) return false;
    const distance = (getStartStep(nextWord) - getEndStep(word)) / pitch;
    if (distance >= MIN_COLUMN_DISTANCE) return true;
    const xRange = [getEndStep(word), getStartStep(nextWord) + 1].map(
      (step) => step * STEP_WIDTH_PX,
    );
    return (
      distance >= MIN_ALIGNED_COLUMN_DISTANCE &&
      isColumnStart(line, getPartStart(nextWord), lines) &&
      measureBlankWidth(pixels, ...xRange) >= MIN_ALIGNED_BLANK_WIDTH * textHeight
    );
  }

  const parts = [];
  let [firstIndex, startStep] = [0, 0];
  for (let index = 1; index < words.length; index += 1) {
    if (isColumnBreak(words[index - 1], words[index])) {
      const stepRange = [startStep, getEndStep(words[index - 1]) + 1];
      parts.push(createPart(textLine, words.slice(firstIndex, index), stepRange));
      [firstIndex, startStep] = [index, getPartStart(words[index])];
    }
  }
  const lastRange = [startStep, stepCount];
  return [...parts, createPart(textLine, words.slice(firstIndex), lastRange)];
}
