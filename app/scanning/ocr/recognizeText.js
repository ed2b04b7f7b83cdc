import { containsPoint, getAngle, shiftCorners } from '../geometry';
import { detectLines } from './detectLines';
import {
  countCharacters,
  getAspectRatio,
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

const flipBox = (box) => shiftCorners(box, 2);

const getReadingScore = (lines) => countCharacters(lines) * getMeanConfidence(lines) ** 3;

const isClearlyUpright = (lines) =>
  getMeanConfidence(lines) >= MIN_UPRIGHT_CONFIDENCE &&
  countCharacters(lines) >=
    MIN_UPRIGHT_CHARACTERS_PER_HEIGHT * sumBy(lines, ({ corners }) => getAspectRatio(corners));

/** Reads parallel `boxes` in the one of their two directions in which the longest read better. */
async function readParallelLines(read, boxes) {
  const sortedBoxes = [...boxes].sort(
    (first, second) => getAspectRatio(second) - getAspectRatio(first),
  );
  const probeBoxes = sortedBoxes.slice(0, PROBE_LINE_COUNT);
  const otherBoxes = sortedBoxes.slice(PROBE_LINE_COUNT);
  const probeLines = await read(probeBoxes);
  if (!isClearlyUpright(probeLines)) {
    const flippedLines = await read(probeBoxes.map(flipBox));
    if (getReadingScore(flippedLines) > getReadingScore(probeLines)) {
      return [...flippedLines, ...(await read(otherBoxes.map(flipBox)))];
    }
  }
  return [...probeLines, ...(await read(otherBoxes))];
}

const containsCenterLine = (corners, box) =>
  scaleBoxHeight(box, 0).every((point) => containsPoint(corners, point));

/** Detects and reads the lines of `image` in any orientation, except within `excludedCorners`. */
export async function recognizeText(models, image, { excludedCorners } = {}) {
  const isIncluded = (box) => !excludedCorners || !containsCenterLine(excludedCorners, box);
  const { boxes, angle } = await detectLines(models.detection, image, isIncluded);
  const read = (lineBoxes) => readLines(models.recognition, image, lineBoxes);

  // Text along a side of the card can run in either direction, whichever way the rest runs.
  const isCrosswise = (box) => Math.abs(Math.sin(getAngle(box) - angle)) > Math.SQRT1_2;
  const groups = [
    boxes.filter((box) => !isCrosswise(box)),
    ...boxes.filter(isCrosswise).map((box) => [box]),
  ];
  const lines = [];
  for (const group of groups) lines.push(...(await readParallelLines(read, group)));

  const legibleLines = lines.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
  return legibleLines.flatMap((line) => splitLine(line, legibleLines));
}
