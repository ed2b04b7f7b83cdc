import { getRatio } from '../../utils/numbers';
import { containsPoint, expandBox, getBoxCorners, getSize, isConvex } from '../geometry';
import { countPoints, excludePixels, sampleDetailPoints } from './detailPoints';
import { findEdgeClusters } from './findEdgeClusters';
import { findLines } from './findLines';
import { findQuadrilaterals, getLocalReach } from './findQuadrilaterals';
import { leavesOutDetail } from './isSafeCrop';
import { createSideLines } from './lineGeometry';
import { measureSurround } from './measureSurround';
import { getShapePenalty, rateQuadrilateral } from './rateQuadrilateral';
import { extendGroup, MIN_MEMBER_QUALITY, selectGroup } from './selectGroup';

/** Of an outline as it appears in the photo. */
const MIN_ELONGATION = 1.15;
const MAX_ELONGATION = 2.5;
/** A card with a corner nearer to the frame's border, in pixels, may be cut off. */
const MIN_BORDER_DISTANCE = 1.5;
/** Edge pixels this near to a card, in pixels, are its border and shadow. */
const MEMBER_MARGIN = 3;
const MIN_CLEAR_QUALITY = -1.2;
/** For a cluster whose color differs from the table's on every side, and for a mere block of text. */
const SOLID_CLUSTER_PENALTY = 0.6;
const HOLLOW_CLUSTER_PENALTY = 1.7;
const MAX_SOLID_SIMILARITY_RATIO = 0.7;

function hasCardProportions({ elongation }) {
  const ratio = getRatio(elongation, 1);
  return ratio >= MIN_ELONGATION && ratio <= MAX_ELONGATION;
}

function findLineOutlines({ pixels, segments, supportMap }, limits) {
  const lines = findLines(segments, pixels.width, limits);
  return findQuadrilaterals(supportMap, lines, { ...limits, getReach: getLocalReach })
    .filter(hasCardProportions)
    .sort((first, second) => second.support - first.support)
    .slice(0, limits.maxCandidateCount)
    .map((quadrilateral) => rateQuadrilateral(quadrilateral, pixels));
}

function rateCluster(corners, pixels) {
  const { width, height } = getSize(corners);
  const isSolid = measureSurround(pixels, corners).every(
    ({ inside, outside }) => inside < MAX_SOLID_SIMILARITY_RATIO * outside,
  );
  const penalty = isSolid ? SOLID_CLUSTER_PENALTY : HOLLOW_CLUSTER_PENALTY;
  const quality = -penalty - getShapePenalty(corners, pixels);
  return { corners, quality, perimeter: 2 * (width + height), elongation: width / height };
}

/** Returns the rated `outlines` that lie within the frame and hold text, with their `sides`. */
function selectCandidates(outlines, { pixels, detailPoints, limits }) {
  const frameBox = { x: 0, y: 0, width: pixels.width - 1, height: pixels.height - 1 };
  const frame = getBoxCorners(expandBox(frameBox, -MIN_BORDER_DISTANCE));
  return outlines
    .filter(({ quality, corners }) => quality >= MIN_MEMBER_QUALITY && isConvex(corners))
    .filter(({ corners }) => corners.every((corner) => containsPoint(frame, corner)))
    .map((outline) => ({
      ...outline,
      ...countPoints(outline.corners, detailPoints),
      sides: createSideLines(outline.corners),
    }))
    .filter(({ insideCount }) => insideCount >= limits.minDetailCount);
}

/** Lets clusters of the edge pixels outside the clear members of `lineGroup` compete with the others. */
function addClusters(lineGroup, { indices, strengths }, context) {
  const { pixels, limits } = context;
  const isClear = ({ quality }, index) => index === 0 || quality >= MIN_CLEAR_QUALITY;
  const clearMembers = lineGroup.filter(isClear);
  const remainingIndices = clearMembers.reduce(
    (remaining, { corners }) => excludePixels(remaining, pixels.width, corners, MEMBER_MARGIN),
    indices,
  );
  const clusters = limits.clusterings
    .flatMap(({ minStrength, cellSize }) =>
      findEdgeClusters(
        remainingIndices.filter((index) => strengths[index] >= minStrength),
        pixels,
        {
          cellSize,
          minPixelCount: lineGroup[0].perimeter / 2,
        },
      ),
    )
    .map((corners) => rateCluster(corners, pixels))
    .filter(hasCardProportions);
  const weakMembers = lineGroup.filter((member) => !clearMembers.includes(member));
  return extendGroup(
    clearMembers,
    [...weakMembers, ...selectCandidates(clusters, context)],
    pixels,
  );
}

export const countAnchors = (group, limits) =>
  group.filter(({ quality }) => quality >= limits.minAnchorQuality).length;

/**
 * Returns the `group` of outlines that may be cards, with the `candidates` that it was chosen from.
 * Those include the `knownCandidates` of an earlier search of the same `analysis`.
 */
export function findGroup(analysis, limits, knownCandidates = []) {
  const { pixels, detailIndices, supportMap } = analysis;
  const detailPoints = sampleDetailPoints(detailIndices, pixels.width, limits.maxDetailPointCount);
  const context = { pixels, detailPoints, limits };
  const candidates = [
    ...knownCandidates,
    ...selectCandidates(findLineOutlines(analysis, limits), context),
  ];
  const lineGroup = selectGroup(candidates, pixels);
  const mayHaveOthers =
    countAnchors(lineGroup, limits) > 0 && leavesOutDetail(lineGroup[0], detailPoints);
  const group = mayHaveOthers ? addClusters(lineGroup, supportMap, context) : [];
  return { group, candidates, detailPoints, pixels };
}
