import { sumBy } from '../../utils/numbers';
import { containsPoint, getCenter, getSize } from '../geometry';
import { analyzeEdges } from './analyzeEdges';
import { countPoints } from './detailPoints';
import { countAnchors, findGroup } from './findGroup';
import { isPanelGroup, touchesOther } from './isPanelGroup';
import { hasCameraFormat, hasTextOutsideCrop } from './isSafeCrop';
import { MAX_PERIMETER_RATIO } from './selectGroup';
import { splitGrid } from './splitGrid';

const FINE_PIXEL_COUNT = 160_000;
/** Counts and pixel sizes of the two passes. Lines stay short, so that neighbors share none. */
const COARSE_LIMITS = {
  maxSegmentCount: 170,
  maxLineCount: 100,
  maxGap: 5,
  minSideLength: 13,
  maxCandidateCount: 80,
  maxDetailPointCount: 200,
  minDetailCount: 1,
  minAnchorQuality: -2.5,
  clusterings: [{ minStrength: 20, cellSize: 1 }],
};
const FINE_LIMITS = {
  maxSegmentCount: 500,
  maxLineCount: 260,
  maxGap: 10,
  minSideLength: 24,
  maxCandidateCount: 600,
  maxDetailPointCount: 800,
  minDetailCount: 3,
  /** At least two members are this good, which chance arrangements of lines are not. */
  minAnchorQuality: -2,
  /** From a plain table, on which every edge belongs to a card, to a grained one. */
  clusterings: [
    { minStrength: 0, cellSize: 2 },
    { minStrength: 12, cellSize: 2 },
    { minStrength: 28, cellSize: 2 },
    { minStrength: 0, cellSize: 5 },
    { minStrength: 20, cellSize: 5 },
  ],
};
/** Clutter and artwork displace the sides of cards from the most prominent lines, and break them. */
const THOROUGH_LIMITS = {
  ...FINE_LIMITS,
  maxSegmentCount: 1200,
  maxLineCount: 500,
  maxGap: 25,
  maxCandidateCount: 2000,
};
/** Of the photo's detail. A group that holds less may have missed a card. */
const MIN_COMPLETE_FRACTION = 0.96;
/** As a fraction of the frame's perimeter. A card that is photographed alone is usually larger. */
const MAX_SMALL_CARD_PERIMETER = 0.35;
const MIN_COVERED_FRACTION = 0.5;
/** A panel beside a block of text has no outline this good. */
const MIN_BEST_QUALITY = -1.5;
/** Of the photo's detail. Keys and labels hold less. */
const MIN_ANCHOR_DETAIL_FRACTION = 0.03;

function mayShowGroup(coarseAnalysis) {
  const { group, detailPoints, pixels } = findGroup(coarseAnalysis, COARSE_LIMITS);
  const maxPerimeter = MAX_SMALL_CARD_PERIMETER * 2 * (pixels.width + pixels.height);
  const suggestsOthers = (card) =>
    hasTextOutsideCrop(card, detailPoints, pixels) ||
    (card.perimeter <= maxPerimeter &&
      card.perimeter >= maxPerimeter / 2 &&
      card.outsideCount > card.insideCount);
  return group.length > 1 || group.some(suggestsOthers);
}

/** True if the larger outline at `singleCorners` holds text that `group`, such as keys and logos, lacks. */
function isOutweighed(group, singleCorners, detailPoints) {
  const { width, height } = getSize(singleCorners);
  if (2 * (width + height) <= MAX_PERIMETER_RATIO * group[0].perimeter) return false;
  const insideMembers = group.filter(({ corners }) =>
    containsPoint(singleCorners, getCenter(corners)),
  );
  const coveredCount = sumBy(insideMembers, ({ insideCount }) => insideCount);
  return coveredCount < MIN_COVERED_FRACTION * countPoints(singleCorners, detailPoints).insideCount;
}

/** The sides of a card seem to run past its corners where a neighbor touches it. */
function getQualityInGroup(member, group) {
  const { quality, overshootPenalty = 0 } = member;
  return touchesOther(member, group) ? quality + overshootPenalty : quality;
}

function isCardGroup({ group, candidates, detailPoints, pixels }, singleCorners) {
  const printedMembers = group.filter(
    ({ insideCount }) => insideCount >= MIN_ANCHOR_DETAIL_FRACTION * detailPoints.length,
  );
  return (
    countAnchors(printedMembers, FINE_LIMITS) >= 2 &&
    printedMembers.some((member) => getQualityInGroup(member, group) >= MIN_BEST_QUALITY) &&
    !(singleCorners && isOutweighed(group, singleCorners, detailPoints)) &&
    !isPanelGroup(group, candidates, { pixels, detailPoints, singleCorners })
  );
}

/** True if the photo has detail outside `group`, and does not show a single card or its panels. */
function mayLackCards(search, singleCorners) {
  const { group, candidates, detailPoints, pixels } = search;
  const coveredCount = sumBy(group, ({ outsideCount }) => detailPoints.length - outsideCount);
  if (group.length === 0 || coveredCount >= MIN_COMPLETE_FRACTION * detailPoints.length)
    return false;
  if (group.length > 1 && isPanelGroup(group, candidates, { pixels, detailPoints, singleCorners }))
    return false;
  const center = [pixels.width / 2, pixels.height / 2];
  return !containsPoint(group[0].corners, center) || isCardGroup(search, singleCorners);
}

/**
 * The finer pass runs only if `coarseAnalysis`, which a single card needs anyway, suggests a group, or
 * if a camera's frame has no outline: clutter can hide every card from the coarse pass.
 */
function detectSeparateCards(image, coarseAnalysis, singleOutline) {
  const lacksOutline = !singleOutline && hasCameraFormat(image);
  if (!lacksOutline && !mayShowGroup(coarseAnalysis)) return [];
  const analysis = analyzeEdges(image, FINE_PIXEL_COUNT);
  const scale = analysis.pixels.width / image.width;
  const singleCorners = singleOutline?.map((corner) => corner.map((value) => value * scale));
  const searches = [findGroup(analysis, FINE_LIMITS)];
  if (mayLackCards(searches[0], singleCorners)) {
    searches.unshift(findGroup(analysis, THOROUGH_LIMITS, searches[0].candidates));
  }
  const group = searches.find((search) => isCardGroup(search, singleCorners))?.group ?? [];
  return group.map(({ corners }) => analysis.mapToImage(corners));
}

/**
 * Returns the corners of each whole card in `image` if it shows several, otherwise an empty list.
 * `singleOutline` is the outline that the image has as a single card, if any.
 */
export function detectCardGroup(image, coarseAnalysis, singleOutline) {
  const scale = coarseAnalysis.pixels.width / image.width;
  const corners = singleOutline?.map((corner) => corner.map((value) => value * scale - 0.5));
  const cells = corners ? splitGrid(coarseAnalysis, corners) : [];
  const separateOutlines = detectSeparateCards(image, coarseAnalysis, singleOutline);
  return cells.length > separateOutlines.length
    ? cells.map(coarseAnalysis.mapToImage)
    : separateOutlines;
}
