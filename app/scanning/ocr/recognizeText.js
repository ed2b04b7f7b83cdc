import { containsPoint, getAngle, getSize, interpolatePoint, shiftCorners } from '../geometry';
import { detectLines } from './detectLines';
import { readLines } from './readLines';
import { splitLine } from './splitLine';
import { T } from './tuning';

const PROBE_LINE_COUNT = 3;

const flipBox = (corners) => shiftCorners(corners, 2);
const getAspectRatio = (corners) => getSize(corners).width / getSize(corners).height;
const sum = (values) => values.reduce((total, value) => total + value, 0);

const getReadingScore = (lines) =>
  sum(lines.map(({ text, confidence }) => confidence ** 3 * text.length));

const isLegible = (lines) =>
  sum(lines.map(({ text, confidence }) => confidence * text.length)) >=
    (T.leg ?? 0.92) * sum(lines.map(({ text }) => text.length)) &&
  sum(lines.map(({ text }) => text.length)) >=
    0.7 * sum(lines.map(({ corners }) => getAspectRatio(corners)));

/** Reads parallel `boxes`, in the one of their two directions in which the longest read better. */
async function readParallelLines(read, boxes) {
  const sortedBoxes = [...boxes].sort(
    (first, second) => getAspectRatio(second) - getAspectRatio(first),
  );
  const probeBoxes = sortedBoxes.slice(0, PROBE_LINE_COUNT);
  const otherBoxes = sortedBoxes.slice(PROBE_LINE_COUNT);
  const probeLines = await read(probeBoxes);
  if (!isLegible(probeLines)) {
    const flippedLines = await read(probeBoxes.map(flipBox));
    if (getReadingScore(flippedLines) > getReadingScore(probeLines)) {
      return [...flippedLines, ...(await read(otherBoxes.map(flipBox)))];
    }
  }
  return [...probeLines, ...(await read(otherBoxes))];
}

function trimBox([topLeft, topRight, bottomRight, bottomLeft], fraction) {
  return [
    interpolatePoint(topLeft, bottomLeft, fraction),
    interpolatePoint(topRight, bottomRight, fraction),
    interpolatePoint(bottomRight, topRight, fraction),
    interpolatePoint(bottomLeft, topLeft, fraction),
  ];
}

async function improveLine(read, line) {
  const worst = Math.min(...line.words.map((w) => w.confidence));
  const isCrowded = line.text.length / line.stepCount > (T.crowd ?? 0.45);
  if (line.text.length < 4 || (!isCrowded && line.confidence >= (T.retry ?? 0.93))) return line;
  const [other] = await read([trimBox(line.corners, T.trim ?? 0.06)], T.sx2 ?? 1.15);
  if (T.logretry)
    console.log(
      '  RETRY',
      isCrowded,
      worst.toFixed(2),
      line.confidence.toFixed(2),
      line.text,
      '=>',
      other.confidence.toFixed(2),
      other.text,
    );
  return getReadingScore([other]) > getReadingScore([line])
    ? { ...other, corners: line.corners }
    : line;
}

function isWithin(corners, box) {
  const [topLeft, topRight, bottomRight, bottomLeft] = box;
  const ends = [
    interpolatePoint(topLeft, bottomLeft, 0.5),
    interpolatePoint(topRight, bottomRight, 0.5),
  ];
  return ends.every((point) => containsPoint(corners, point));
}

export async function recognizeText(models, image, { excludedCorners } = {}) {
  const isIncluded = (box) => !excludedCorners || !isWithin(excludedCorners, box);
  const { boxes: allBoxes, angle } = await detectLines(models.detection, image, isIncluded);
  const boxes = allBoxes.filter(isIncluded);
  const read = (lineBoxes, scale = T.sx) => readLines(models.recognition, image, lineBoxes, scale);
  const isCrosswise = (box) => Math.abs(Math.sin(getAngle(box) - angle)) > Math.SQRT1_2;
  const drafts = await readParallelLines(
    read,
    boxes.filter((box) => !isCrosswise(box)),
  );
  for (const box of boxes.filter(isCrosswise))
    drafts.push(...(await readParallelLines(read, [box])));
  const lines = [];
  for (const draft of drafts) lines.push(await improveLine(read, draft));
  const legibleLines = lines.filter(({ confidence }) => confidence >= T.minc);
  return legibleLines.flatMap((line) => splitLine(line, legibleLines));
}
