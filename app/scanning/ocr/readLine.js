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

/** Resolves to a result of `decodeLine` with the line's `corners` and `pixels`. */
export async function readLine(runModel, image, corners, widthFactor = 1) {
  const pixels = image.readPixels(getLineRegion(corners, widthFactor));
  const outputs = await runModel('recognition', createPixelInputs(pixels));
  return decodeLine(runModel, { corners, pixels, outputs });
}
