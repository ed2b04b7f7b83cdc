import { memoize } from '../../utils/memoize';
import { sumBy } from '../../utils/numbers';
import { yieldToEventLoop } from '../../utils/timeSlices';
import { getAngle, getSize, shiftCorners } from '../geometry';
import { addIcon } from './addIcon';
import { detectLines } from './detectLines';
import { getAspectRatio } from './lineMetrics';
import { readColumns } from './readColumns';
import { readLatinCharacters, readLine } from './readLine';
import { reviseScripts } from './readScripts';
import { splitLine } from './splitLine';
import { countCharacters, getCharacterPitch, getConfidence, getText, joinWords } from './words';

const MIN_LINE_CONFIDENCE = 0.5;
const PROBE_LINE_COUNT = 3;
// These keep the model busy while the probe is judged. They are wasted if the text is upside down.
const READ_AHEAD_LINE_COUNT = 4;
// Upside-down text reads as few characters, or as characters of low confidence.
const MIN_UPRIGHT_CONFIDENCE = 0.9;
const MIN_UPRIGHT_CHARACTERS_PER_HEIGHT = 0.7;
// In steps per character. CTC needs a blank step between equal characters, or "555" reads as "5".
const MIN_PITCH_STEPS = 2.05;
// Down to this pitch, a dropped character shows in the probabilities.
const MIN_CERTAIN_PITCH_STEPS = 1.8;
const MIN_CERTAIN_PROBABILITY = 0.97;
const RESCALED_PITCH_STEPS = 2.4;
const MAX_WIDTH_FACTOR = 1.6;
// The limits of one image, which a page of text exceeds. The length is in line heights.
const MAX_LINE_COUNT = 60;
const MAX_TOTAL_LENGTH = 800;

const flipBox = (box) => shiftCorners(box, 2);
const listWords = (lines) => lines.flatMap(({ words }) => words);

const getReadingScore = (lines) =>
  countCharacters(listWords(lines)) * getConfidence(listWords(lines)) ** 3;

const isUprightReading = (lines) =>
  getConfidence(listWords(lines)) >= MIN_UPRIGHT_CONFIDENCE &&
  countCharacters(listWords(lines)) >=
    MIN_UPRIGHT_CHARACTERS_PER_HEIGHT * sumBy(lines, ({ corners }) => getAspectRatio(corners));

/**
 * Reads the longest of parallel `boxes` in the one of their two directions in which they read
 * better. Resolves to those `lines` and the `remainingBoxes`, turned in that direction. Unreadable
 * lines show no direction, so further lines are compared in their place.
 */
async function probeDirection(readBox, boxes) {
  const readBoxes = (lineBoxes) => Promise.all(lineBoxes.map(readBox));
  const remainingBoxes = [...boxes].sort(
    (first, second) => getAspectRatio(second) - getAspectRatio(first),
  );
  // `readBox` is memoized, so the step that awaits one of these lines gets its result or error.
  Promise.allSettled(
    remainingBoxes.slice(0, PROBE_LINE_COUNT + READ_AHEAD_LINE_COUNT).map(readBox),
  );
  const lines = [];
  const getProbeLines = () => lines.filter(({ isUnreadable }) => !isUnreadable);
  while (remainingBoxes.length > 0 && getProbeLines().length < PROBE_LINE_COUNT) {
    lines.push(
      ...(await readBoxes(remainingBoxes.splice(0, PROBE_LINE_COUNT - getProbeLines().length))),
    );
  }
  if (!isUprightReading(getProbeLines())) {
    const flippedLines = await readBoxes(lines.map(({ corners }) => flipBox(corners)));
    if (getReadingScore(flippedLines) > getReadingScore(lines)) {
      return { lines: flippedLines, remainingBoxes: remainingBoxes.map(flipBox) };
    }
  }
  return { lines, remainingBoxes };
}

/** Reads a line of narrow characters again, stretched horizontally, and keeps the better result. */
async function rescaleNarrowLine(readBox, line) {
  const pitch = getCharacterPitch(line.words);
  const isCertain = joinWords(line.words).every(
    ({ probability }) => probability >= MIN_CERTAIN_PROBABILITY,
  );
  const minPitch = isCertain ? MIN_CERTAIN_PITCH_STEPS : MIN_PITCH_STEPS;
  if (line.isUnreadable || Number.isNaN(pitch) || pitch >= minPitch) return line;
  const widthFactor = Math.min(RESCALED_PITCH_STEPS / pitch, MAX_WIDTH_FACTOR);
  const rescaledLine = await readBox(line.corners, widthFactor);
  return getReadingScore([rescaledLine]) > getReadingScore([line]) ? rescaledLine : line;
}

/** Reads parallel `boxes`. `onFirstLines` runs while most of them are in the model. */
async function readParallelLines(readBox, boxes, onFirstLines) {
  const readBoxOnce = memoize((box) => readBox(box));
  const { lines, remainingBoxes } = await probeDirection(readBoxOnce, boxes);
  const rescaleLine = (line) => rescaleNarrowLine(readBox, line);
  const toFirstLine = ({ words, corners }) => ({ text: getText(joinWords(words)), corners });
  const [readings] = await Promise.all([
    Promise.all([
      ...lines.map(rescaleLine),
      ...remainingBoxes.map((box) => readBoxOnce(box).then(rescaleLine)),
    ]),
    // A queued run starts asynchronously, so a synchronous call would delay all of them.
    onFirstLines && yieldToEventLoop().then(() => onFirstLines(lines.map(toFirstLine))),
  ]);
  return readings;
}

/** Returns all of `boxes` if they fit the limits, and else the tallest that fit half of them. */
function limitBoxes(boxes) {
  if (boxes.length <= MAX_LINE_COUNT && sumBy(boxes, getAspectRatio) <= MAX_TOTAL_LENGTH)
    return boxes;
  let totalLength = 0;
  return [...boxes]
    .sort((first, second) => getSize(second).height - getSize(first).height)
    .slice(0, MAX_LINE_COUNT / 2)
    .filter((box) => (totalLength += getAspectRatio(box)) <= MAX_TOTAL_LENGTH / 2);
}

/** Detects and reads the lines of `image` in any orientation. */
export async function recognizeText(runModel, image, onFirstLines) {
  const { boxes: detectedBoxes, angle } = await detectLines(runModel, image);
  const boxes = limitBoxes(detectedBoxes);
  const skippedLineCount = detectedBoxes.length - boxes.length;
  const readBox = (box, widthFactor) => readLine(runModel, image, box, widthFactor);

  // Text along a side of the card can run in either direction, whichever way the rest runs.
  const isCrosswise = (box) => Math.abs(Math.sin(getAngle(box) - angle)) > Math.SQRT1_2;
  const mainBoxes = boxes.filter((box) => !isCrosswise(box));
  const readings = await Promise.all([
    readParallelLines(readBox, mainBoxes, onFirstLines),
    ...boxes.filter(isCrosswise).map((box) => readParallelLines(readBox, [box])),
  ]);
  const groups = await Promise.all(readings.map((group) => readColumns(runModel, image, group)));
  const lines = (await reviseScripts(runModel, groups.flat())).filter(
    ({ words, isUnreadable }) => isUnreadable || getConfidence(words) >= MIN_LINE_CONFIDENCE,
  );
  const readIconBox = (corners) => readLatinCharacters(runModel, image, corners);
  const parts = lines.flatMap((line) =>
    splitLine(line, lines).map((part) => (line.isVertical ? { ...part, isVertical: true } : part)),
  );
  if (skippedLineCount > 0) return { lines: parts, skippedLineCount };
  return {
    lines: await Promise.all(parts.map((part) => addIcon(readIconBox, part))),
    skippedLineCount,
  };
}
