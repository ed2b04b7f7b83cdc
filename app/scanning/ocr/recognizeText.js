import { containsPoint, getAngle, shiftCorners } from '../geometry';
import { detectLines } from './detectLines';
import {
  countCharacters,
  getAspectRatio,
  getCharacterPitch,
  getMeanConfidence,
  scaleBoxHeight,
  sumBy,
} from './lineMetrics';
import { readLines } from './readLines';
import { splitLine } from './splitLine';

const MIN_LINE_CONFIDENCE = 0.5;
const PROBE_LINE_COUNT = 3;
// Upside-down text reads as few characters, or as characters of low confidence.
const MIN_UPRIGHT_CONFIDENCE = 0.95;
const MIN_UPRIGHT_CHARACTERS_PER_HEIGHT = 0.9;
// In steps per character. CTC needs a blank step between equal characters, or "555" reads as "5".
const MIN_PITCH_STEPS = 2.05;
const WIDENED_PITCH_STEPS = 2.4;
const MAX_WIDTH_FACTOR = 1.6;

const flipBox = (box) => shiftCorners(box, 2);

const getReadingScore = (lines) => countCharacters(lines) * getMeanConfidence(lines) ** 3;

const isClearlyUpright = (lines) =>
  getMeanConfidence(lines) >= MIN_UPRIGHT_CONFIDENCE &&
  countCharacters(lines) >=
    MIN_UPRIGHT_CHARACTERS_PER_HEIGHT * sumBy(lines, ({ corners }) => getAspectRatio(corners));

/** Reads parallel `boxes` in the one of their two directions in which the longest read better. */
async function readParallelLines(readBoxes, boxes) {
  const sortedBoxes = [...boxes].sort(
    (first, second) => getAspectRatio(second) - getAspectRatio(first),
  );
  const probeBoxes = sortedBoxes.slice(0, PROBE_LINE_COUNT);
  const otherBoxes = sortedBoxes.slice(PROBE_LINE_COUNT);
  const probeLines = await readBoxes(probeBoxes);
  if (!isClearlyUpright(probeLines)) {
    const flippedLines = await readBoxes(probeBoxes.map(flipBox));
    if (getReadingScore(flippedLines) > getReadingScore(probeLines)) {
      return [...flippedLines, ...(await readBoxes(otherBoxes.map(flipBox)))];
    }
  }
  return [...probeLines, ...(await readBoxes(otherBoxes))];
}

/** Reads a line of narrow characters again, stretched horizontally, and keeps the better result. */
async function widenCrowdedLine(readBoxes, line) {
  const pitch = getCharacterPitch(line.words);
  if (Number.isNaN(pitch) || pitch >= MIN_PITCH_STEPS) return line;
  const widthFactor = Math.min(WIDENED_PITCH_STEPS / pitch, MAX_WIDTH_FACTOR);
  const [widenedLine] = await readBoxes([line.corners], widthFactor);
  return getReadingScore([widenedLine]) > getReadingScore([line]) ? widenedLine : line;
}

const containsCenterLine = (corners, box) =>
  scaleBoxHeight(box, 0).every((point) => containsPoint(corners, point));

/** Detects and reads the lines of `image` in any orientation, except within `excludedCorners`. */
export async function recognizeText(models, image, { excludedCorners } = {}) {
  const isIncluded = (box) => !excludedCorners || !containsCenterLine(excludedCorners, box);
  const { boxes, angle } = await detectLines(models.detection, image, isIncluded);
  const readBoxes = (lineBoxes, widthFactor) =>
    readLines(models.recognition, image, lineBoxes, widthFactor);

  // Text along a side of the card can run in either direction, whichever way the rest runs.
  const isCrosswise = (box) => Math.abs(Math.sin(getAngle(box) - angle)) > Math.SQRT1_2;
  const groups = [
    boxes.filter((box) => !isCrosswise(box)),
    ...boxes.filter(isCrosswise).map((box) => [box]),
  ];
  const lines = [];
  for (const group of groups) {
    for (const line of await readParallelLines(readBoxes, group)) {
      if (line.confidence >= MIN_LINE_CONFIDENCE)
        lines.push(await widenCrowdedLine(readBoxes, line));
    }
  }
  return lines.flatMap((line) => splitLine(line, lines));
}
