import {
  createProjection,
  expandBox,
  getBoundingBox,
  getBoxCorners,
  getFullFrameCorners,
  getSize,
  rotatePoints,
  transformPoints,
} from '../geometry';
import { findComponents } from './findComponents';
import { fitLineBoxes } from './fitLineBoxes';
import { joinLineBoxes } from './joinLineBoxes';
import { T } from './tuning';

const SIZE_STEP_PX = 32;

const roundSize = (size) => Math.max(1, Math.round(size / SIZE_STEP_PX)) * SIZE_STEP_PX;

async function detectInRegion(model, image, corners, scale) {
  const size = getSize(corners);
  const region = {
    corners,
    width: roundSize(size.width * scale),
    height: roundSize(size.height * scale),
  };
  const { mask } = await model(image.readPixels(region));
  const { boxes, angle } = fitLineBoxes(findComponents(mask.data, region.width));
  const projection = createProjection(region, corners);
  const [[x0, y0], [x1, y1]] = transformPoints(projection, [
    [0, 0],
    [Math.cos(angle), Math.sin(angle)],
  ]);
  return {
    angle: Math.atan2(y1 - y0, x1 - x0),
    boxes: joinLineBoxes(boxes).map((box) => transformPoints(projection, box)),
  };
}

function getSmallTextHeight(boxes) {
  const sizes = boxes.map(getSize).sort((a, b) => a.height - b.height);
  let remaining = sizes.reduce((s, z) => s + z.width / z.height, 0) * (T.q ?? 0.35);
  return sizes.find((z) => (remaining -= z.width / z.height) <= 0).height;
}

function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

export async function detectLines(model, image, isIncluded) {
  const frame = getFullFrameCorners(image);
  const detect = (corners, scale) => detectInRegion(model, image, corners, scale);
  const scale = T.side / Math.max(image.width, image.height);
  const overview = await detect(frame, scale);
  const { boxes, angle } = overview;
  if (!boxes.some(isIncluded)) return overview;
  const textHeight = getSmallTextHeight(boxes);
  if (T.log) console.log('  h', (textHeight * scale).toFixed(1), angle.toFixed(2));
  const isSparse = boxes.length < (T.few ?? 5);
  if (!isSparse && textHeight * scale >= T.small && Math.abs(angle) < T.skew) return overview;

  const textBox = getBoundingBox(rotatePoints(boxes.flat(), -angle));
  const box = intersectBoxes(
    expandBox(textBox, ((isSparse ? 0.3 : (T.zm ?? 0.12)) * T.side) / scale),
    getBoundingBox(rotatePoints(frame, -angle)),
  );
  const maxZoom = Math.sqrt(T.maxA / (box.width * box.height));
  const zoom = isSparse ? maxZoom : Math.min(Math.max(scale, T.target / textHeight), maxZoom);
  const detail = await detect(rotatePoints(getBoxCorners(box), angle), zoom);
  const getLength = (result) =>
    result.boxes.reduce((sum, corners) => sum + getSize(corners).width, 0);
  return getLength(detail) >= 0.8 * getLength(overview) ? detail : overview;
}
