import { sampleDetailPoints } from './detailPoints';
import { findImpliedLines, getBorderLines } from './findImpliedLines';
import { findLines } from './findLines';
import { findQuadrilaterals, getLocalReach } from './findQuadrilaterals';
import { isPanelOfFrame } from './isPanelOfFrame';
import { hasTextInMargin, MIN_CERTAIN_QUALITY } from './isSafeCrop';
import { rateQuadrilateral } from './rateQuadrilateral';
import { selectCard } from './selectCard';
import { hasAdjacentBand, widenOutline } from './widenOutline';

const QUICK_LIMITS = {
  maxSegmentCount: 200,
  maxLineCount: 44,
  maxGap: Infinity,
  maxImpliedLineCount: 14,
  minSideLength: 26,
  getReach: () => Infinity,
  maxQuadrilateralCount: 60,
};
/** On a busy background, a card's sides can be missing from the most prominent lines. */
const THOROUGH_LIMITS = {
  ...QUICK_LIMITS,
  maxSegmentCount: 400,
  maxLineCount: 130,
  maxGap: 30,
  maxImpliedLineCount: 30,
  getReach: getLocalReach,
  maxQuadrilateralCount: 200,
};
/** A weaker outline with detail outside it is searched for again. */
const MIN_TRUSTED_QUALITY = -1.2;
/** If it stays weaker than this, it often follows a panel of the card or the background. */
const MIN_UNCHECKED_QUALITY = -1.5;
/** The sides of such an outline run past its corners. Those of a faint or hand-held card end there. */
const MAX_UNCHECKED_OVERSHOOT = 0.15;

function findOutlines({ pixels, segments, supportMap }, limits) {
  const visibleLines = findLines(segments, pixels.width, limits);
  const lines = [
    ...visibleLines,
    ...findImpliedLines(visibleLines, limits.maxImpliedLineCount),
    ...getBorderLines(pixels),
  ];
  return findQuadrilaterals(supportMap, lines, limits)
    .sort((first, second) => second.support * second.perimeter - first.support * first.perimeter)
    .slice(0, limits.maxQuadrilateralCount)
    .map((quadrilateral) => rateQuadrilateral(quadrilateral, pixels));
}

function findCard(analysis) {
  const { pixels, detailIndices } = analysis;
  const outlines = findOutlines(analysis, QUICK_LIMITS);
  const card = selectCard(outlines, detailIndices, pixels);
  if (!card || card.quality >= MIN_TRUSTED_QUALITY || !card.leavesOutDetail) return card;
  return selectCard(
    [...outlines, ...findOutlines(analysis, THOROUGH_LIMITS)],
    detailIndices,
    pixels,
  );
}

/**
 * Returns { corners, isWeak, leavesOutDetail }, or null if no card stands out from a background. The corners are in
 * pixels of the image, clockwise from top-left, and can be outside the frame.
 * @param {import('./analyzeEdges').EdgeAnalysis} analysis
 */
export function detectCardOutline(analysis) {
  const card = findCard(analysis);
  if (!card) return null;
  const detailPoints = sampleDetailPoints(analysis.detailIndices, analysis.pixels.width);
  if (isPanelOfFrame(card, detailPoints, analysis.pixels)) return null;
  const isCertain = card.quality >= MIN_CERTAIN_QUALITY;
  const corners = isCertain ? card.corners : widenOutline(card.corners, analysis.pixels);
  // Such an outline is not widened, since a card on a flyer looks the same.
  const mayBePanel =
    hasTextInMargin(corners, detailPoints, analysis.pixels) ||
    (isCertain && card.leavesOutDetail && hasAdjacentBand(corners, analysis.pixels));
  const isPoorFit =
    card.leavesOutDetail &&
    card.quality < MIN_UNCHECKED_QUALITY &&
    card.overshootPenalty > MAX_UNCHECKED_OVERSHOOT;
  return {
    corners: analysis.mapToImage(corners),
    isWeak: isPoorFit || mayBePanel,
    leavesOutDetail: card.leavesOutDetail,
  };
}
