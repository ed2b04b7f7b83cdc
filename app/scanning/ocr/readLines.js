import { getSize } from '../geometry';
import { decodeLines, LINE_HEIGHT_PX, STEP_WIDTH_PX } from './decodeLines';
import { T } from './tuning';

const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 300;

function stretch(p) {
  const d = p.data;
  let lo = 255,
    hi = 0;
  if (T.gray)
    for (let i = 0; i < d.length; i += 4)
      d[i] = d[i + 1] = d[i + 2] = (d[i] + d[i + 1] + d[i + 2]) / 3;
  for (let i = 0; i < d.length; i++)
    if (i % 4 < 3) {
      if (d[i] < lo) lo = d[i];
      if (d[i] > hi) hi = d[i];
    }
  for (let i = 0; i < d.length; i++)
    if (i % 4 < 3) d[i] = ((d[i] - lo) * 255) / Math.max(20, hi - lo);
  return p;
}

function getLineRegion(corners, horizontalScale) {
  const { width, height } = getSize(corners);
  const stepCount = Math.round((horizontalScale * LINE_HEIGHT_PX * width) / height / STEP_WIDTH_PX);
  return {
    corners,
    width: STEP_WIDTH_PX * Math.min(Math.max(stepCount, MIN_STEP_COUNT), MAX_STEP_COUNT),
    height: LINE_HEIGHT_PX,
  };
}

/** Reads the text in each of `boxes`, as {text, confidence, words, stepCount, corners}. */
export async function readLines(model, image, boxes, horizontalScale) {
  const lines = [];
  let pendingLine = null;
  for (const corners of boxes) {
    // Sampled while the previous line is in the model, which runs on another thread.
    const pixels = image.readPixels(getLineRegion(corners, horizontalScale));
    await pendingLine;
    pendingLine = model(T.stretch ? stretch(pixels) : pixels).then((outputs) => {
      const [line] = decodeLines(outputs);
      lines.push({ ...line, stepCount: pixels.width / STEP_WIDTH_PX, corners });
    });
  }
  await pendingLine;
  return lines;
}
