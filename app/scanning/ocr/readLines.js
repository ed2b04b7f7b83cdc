import { decodeLines, LINE_HEIGHT_PX, STEP_WIDTH_PX } from './decodeLines';
import { getAspectRatio } from './lineMetrics';

const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 300;

function getLineRegion(corners, widthFactor) {
  const stepCount = Math.round(
    (widthFactor * LINE_HEIGHT_PX * getAspectRatio(corners)) / STEP_WIDTH_PX,
  );
  return {
    corners,
    width: STEP_WIDTH_PX * Math.min(Math.max(stepCount, MIN_STEP_COUNT), MAX_STEP_COUNT),
    height: LINE_HEIGHT_PX,
  };
}

/** Reads each of `boxes`. A line is a result of `decodeLines` with its `corners` and `pixels`. */
export async function readLines(model, image, boxes, widthFactor = 1) {
  const lines = [];
  let pendingLine = null;
  for (const corners of boxes) {
    // Sampled while the previous line is in the model, which runs on another thread.
    const pixels = image.readPixels(getLineRegion(corners, widthFactor));
    await pendingLine;
    pendingLine = model(pixels).then((outputs) => {
      const [line] = decodeLines(outputs);
      lines.push({ ...line, corners, pixels });
    });
  }
  await pendingLine;
  return lines;
}
