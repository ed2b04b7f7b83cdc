import { clamp } from '../../utils/numbers';
import { interpolatePoint } from '../geometry';
import { decodeCharacters } from './decodeCharacters';
import { getAspectRatio } from './lineMetrics';
import {
  BOTTOM_PADDING,
  createPixelInputs,
  LINE_HEIGHT_PX,
  STEP_WIDTH_PX,
  TOP_PADDING,
} from './modelFormat';
import { decodeLine } from './readScripts';

const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 300;

function getLineRegion(corners, widthFactor) {
  const stepCount = Math.round(
    (widthFactor * LINE_HEIGHT_PX * getAspectRatio(corners)) / STEP_WIDTH_PX,
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    corners: [
      interpolatePoint(topLeft, bottomLeft, -TOP_PADDING),
      interpolatePoint(topRight, bottomRight, -TOP_PADDING),
      interpolatePoint(bottomRight, topRight, -BOTTOM_PADDING),
      interpolatePoint(bottomLeft, topLeft, -BOTTOM_PADDING),
    ],
    width: STEP_WIDTH_PX * clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT),
    height: LINE_HEIGHT_PX,
  };
}

/** Resolves to the characters that the Latin head alone reads in the box at `corners`. */
export async function readLatinCharacters(runModel, image, corners) {
  const pixels = image.readPixels(getLineRegion(corners, 1));
  return decodeCharacters(await runModel('recognition', createPixelInputs(pixels)));
}

/** Reads each of `boxes`. A line is a result of `decodeLine` with its `corners` and `pixels`. */
export async function readLines(runModel, image, boxes, widthFactor = 1) {
  const samplePixels = (corners) =>
    corners && image.readPixels(getLineRegion(corners, widthFactor));
  const lines = [];
  let pixels = samplePixels(boxes[0]);
  for (const [index, corners] of boxes.entries()) {
    // The next line is sampled while this one is in the model, which runs on another thread.
    const [outputs, nextPixels] = await Promise.all([
      runModel('recognition', createPixelInputs(pixels)),
      Promise.resolve(boxes[index + 1]).then(samplePixels),
    ]);
    lines.push(await decodeLine(runModel, { corners, pixels, outputs }));
    pixels = nextPixels;
  }
  return lines;
}
