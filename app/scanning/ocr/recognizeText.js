import {
  createProjection,
  getFullFrameCorners,
  getSize,
  shiftCorners,
  transformPoints,
} from '../geometry';
import { decodeLines, LINE_HEIGHT_PX, STEP_WIDTH_PX } from './decodeLines';
import { findComponents } from './findComponents';
import { fitLineBoxes } from './fitLineBoxes';
import { T } from './tuning';

const roundToMultiple = (value, step) => Math.max(1, Math.round(value / step)) * step;

async function detectLines(models, image, corners) {
  const size = getSize(corners);
  const scale = T.side / Math.max(size.width, size.height);
  const region = {
    corners,
    width: roundToMultiple(size.width * scale, 32),
    height: roundToMultiple(size.height * scale, 32),
  };
  const { mask } = await models.detect(image.readPixels(region));
  const { boxes, angle } = fitLineBoxes(findComponents(mask.data, region.width));
  const projection = createProjection(region, corners);
  return { angle, boxes: boxes.map((box) => transformPoints(projection, box)) };
}

async function readLine(models, image, corners) {
  const size = getSize(corners);
  const width = roundToMultiple((T.sx * LINE_HEIGHT_PX * size.width) / size.height, STEP_WIDTH_PX);
  const [line] = decodeLines(
    await models.recognize(
      image.readPixels({ corners, width: Math.max(32, width), height: LINE_HEIGHT_PX }),
    ),
  );
  return { ...line, corners };
}

async function readLines(models, image, boxes) {
  const lines = [];
  for (const box of boxes) lines.push(await readLine(models, image, box));
  return lines;
}
const score = (lines) => lines.reduce((s, l) => s + l.confidence, 0) / lines.length;

export async function recognizeText(models, image) {
  let { boxes } = await detectLines(models, image, getFullFrameCorners(image));
  boxes.sort((a, b) => getSize(b).width - getSize(a).width);
  let probe = await readLines(models, image, boxes.slice(0, 3));
  if (score(probe) < 0.9) {
    const flipped = boxes.map((box) => shiftCorners(box, 2));
    const other = await readLines(models, image, flipped.slice(0, 3));
    if (score(other) > score(probe)) [probe, boxes] = [other, flipped];
  }
  return [...probe, ...(await readLines(models, image, boxes.slice(3)))].filter(
    (l) => l.confidence >= T.minc,
  );
}
