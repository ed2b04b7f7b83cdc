import { sumBy } from '../../utils/numbers';
import {
  createProjection,
  expandBox,
  getAngle,
  getBoundingBox,
  getBoxCorners,
  getFullFrameCorners,
  getSize,
  intersectBoxes,
  rotatePoints,
  transformPoints,
  UNIT_SIZE,
} from '../geometry';
import { findComponents } from './findComponents';
import { fitLineBoxes } from './fitLineBoxes';
import { joinLineBoxes } from './joinLineBoxes';
import { getAspectRatio } from './lineMetrics';
import { createPixelInputs } from './modelFormat';

const INPUT_STEP_PX = 32;
const OVERVIEW_SIDE_PX = 544;
const MAX_DETAIL_AREA_PX = 600_000;
// Box heights in the model's input. Below the minimum, the model loses and merges lines.
const MIN_LINE_HEIGHT_PX = 13;
const TARGET_LINE_HEIGHT_PX = 19;
const SMALL_TEXT_QUANTILE = 0.35;
const MAX_SKEW_RADIANS = 0.07;
// Fewer lines than this suggest that the overview saw only the headings.
const MIN_EXPECTED_LINE_COUNT = 4;
// More lines than this are a page of text, most of which will not be read.
const MAX_DETAIL_LINE_COUNT = 100;
// Margins around the known text, as fractions of the image's longer side.
const DETAIL_MARGIN = 0.12;
const SPARSE_DETAIL_MARGIN = 0.3;
const MIN_DETAIL_LENGTH_RATIO = 0.8;

const roundInputSide = (side) => Math.max(1, Math.round(side / INPUT_STEP_PX)) * INPUT_STEP_PX;

const getTotalLength = ({ boxes }) => sumBy(boxes, (box) => getSize(box).width);

async function detectInRegion(runModel, image, { corners, scale }) {
  const size = getSize(corners);
  const width = roundInputSide(size.width * scale);
  const height = roundInputSide(size.height * scale);
  const { mask } = await runModel(
    'detection',
    createPixelInputs(image.readPixels({ corners, width, height })),
  );
  const { boxes, angle } = fitLineBoxes(findComponents(mask.data, width));
  const projection = createProjection({ width, height }, corners);
  const direction = rotatePoints(getFullFrameCorners(UNIT_SIZE), angle);
  return {
    angle: getAngle(transformPoints(projection, direction)),
    boxes: joinLineBoxes(boxes).map((box) => transformPoints(projection, box)),
  };
}

/** Returns the box height that SMALL_TEXT_QUANTILE of the characters do not exceed. */
function getSmallTextHeight(boxes) {
  const heights = boxes
    .flatMap((box) => Array(Math.ceil(getAspectRatio(box))).fill(getSize(box).height))
    .sort((first, second) => first - second);
  return heights[Math.floor(heights.length * SMALL_TEXT_QUANTILE)];
}

/** Returns the region and scale of a second pass, or null if the overview is good enough. */
function planDetailPass(image, { boxes, angle }) {
  const longerSide = Math.max(image.width, image.height);
  const overviewScale = OVERVIEW_SIDE_PX / longerSide;
  const textHeight = getSmallTextHeight(boxes);
  const isSparse = boxes.length < MIN_EXPECTED_LINE_COUNT;
  const isSmall = textHeight * overviewScale < MIN_LINE_HEIGHT_PX;
  if (!isSparse && !isSmall && Math.abs(angle) < MAX_SKEW_RADIANS) return null;

  const getAlignedBox = (points) => getBoundingBox(rotatePoints(points, -angle));
  const margin = longerSide * (isSparse ? SPARSE_DETAIL_MARGIN : DETAIL_MARGIN);
  const box = intersectBoxes(
    expandBox(getAlignedBox(boxes.flat()), margin),
    getAlignedBox(getFullFrameCorners(image)),
  );
  const maxScale = Math.sqrt(MAX_DETAIL_AREA_PX / (box.width * box.height));
  const scale = isSparse ? maxScale : Math.max(overviewScale, TARGET_LINE_HEIGHT_PX / textHeight);
  return { corners: rotatePoints(getBoxCorners(box), angle), scale: Math.min(scale, maxScale) };
}

/**
 * Resolves to the `boxes` (corners) of the lines, and their dominant
 * `angle`, which may be off by a half turn. Small or skewed text is detected a second time, zoomed
 * in and level, unless `isSinglePass`.
 */
export async function detectLines(runModel, image, { isSinglePass = false } = {}) {
  const overview = await detectInRegion(runModel, image, {
    corners: getFullFrameCorners(image),
    scale: OVERVIEW_SIDE_PX / Math.max(image.width, image.height),
  });
  const plan =
    !isSinglePass &&
    overview.boxes.length > 0 &&
    overview.boxes.length <= MAX_DETAIL_LINE_COUNT &&
    planDetailPass(image, overview);
  const detail = plan && (await detectInRegion(runModel, image, plan));
  const isDetailUsable =
    detail && getTotalLength(detail) >= MIN_DETAIL_LENGTH_RATIO * getTotalLength(overview);
  return isDetailUsable ? detail : overview;
}
