import { sumBy } from '../../utils/numbers';
import {
  createProjection,
  getElongation,
  getFullFrameCorners,
  getSize,
  invertMatrix,
  transformPoints,
} from '../geometry';
import { countPoints } from './detailPoints';
import { MIN_CROPPED_ASPECT_RATIO } from './isSafeCrop';
import { createSideLines, getAxisSine } from './lineGeometry';
import { getGap } from './selectGroup';
import { hasCardFormat } from './splitGrid';

/** In pixels. */
const MAX_TOUCHING_GAP = 1;
const MIN_ENCLOSURE_QUALITY = -2;
export const MAX_CROPPED_ASPECT_RATIO = 2.1;
/** Printed panels are this parallel to their card. Cards that are laid out by hand are not. */
const MAX_PANEL_SINE = 0.014;
const MIN_PANEL_COVERAGE = 0.7;
const MIN_OUTSIDE_TEXT_FRACTION = 0.05;

export const touchesOther = (member, group) =>
  group.some((other) => other !== member && getGap(member, other) <= MAX_TOUCHING_GAP);

function areParallelTo(enclosure, group) {
  const matrix = invertMatrix(createProjection(getSize(enclosure), enclosure));
  const sides = group.flatMap(({ corners }) => createSideLines(transformPoints(matrix, corners)));
  return sumBy(sides, getAxisSine) / sides.length <= MAX_PANEL_SINE;
}

function getArea(corners) {
  const { width, height } = getSize(corners);
  return width * height;
}

/** True if `group` is printed on the card at `enclosure`: beside its text, or tiling it. */
function arePanelsOf(enclosure, group, detailPoints) {
  const memberCorners = group.flatMap(({ corners }) => corners);
  const { insideCount, outsideCount } = countPoints(enclosure, memberCorners);
  if (outsideCount > 0 || !areParallelTo(enclosure, group)) return false;
  const detailCount = countPoints(enclosure, detailPoints).insideCount;
  const getCoveredCount = ({ outsideCount: count }) => detailPoints.length - count;
  const hasOwnText =
    detailCount - sumBy(group, getCoveredCount) > MIN_OUTSIDE_TEXT_FRACTION * detailCount;
  const isTiled =
    sumBy(group, ({ corners }) => getArea(corners)) >= MIN_PANEL_COVERAGE * getArea(enclosure);
  const hasMargin = insideCount === memberCorners.length;
  const hasAdjacentPanels =
    group.some((member) => touchesOther(member, group)) &&
    !group.every(({ corners }) => hasCardFormat(getSize(corners)));
  return hasOwnText || hasAdjacentPanels || (isTiled && hasMargin);
}

function listEnclosures(candidates, frameSize) {
  const aspectRatio = getElongation(frameSize);
  const mayBeCard =
    aspectRatio >= MIN_CROPPED_ASPECT_RATIO && aspectRatio <= MAX_CROPPED_ASPECT_RATIO;
  return [
    ...candidates
      .filter(({ quality }) => quality >= MIN_ENCLOSURE_QUALITY)
      .map(({ corners }) => corners),
    ...(mayBeCard ? [getFullFrameCorners(frameSize)] : []),
  ];
}

/** True if `group` is the panels of one card, which is among `candidates`, is at `singleCorners` or fills the frame. */
export const isPanelGroup = (group, candidates, { pixels, detailPoints, singleCorners }) =>
  [...listEnclosures(candidates, pixels), singleCorners]
    .filter(Boolean)
    .some((enclosure) => arePanelsOf(enclosure, group, detailPoints));
