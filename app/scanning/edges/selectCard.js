import { isConvex } from '../geometry';
import { countPoints, sampleDetailPoints } from './detailPoints';
import { isSafeCrop, leavesOutDetail } from './isSafeCrop';
import { getSine } from './lineGeometry';
import { getCandidateScore, getOutlineScore } from './outlineScore';

const MAX_CANDIDATE_COUNT = 30;
/** As a fraction of the frame's perimeter; smaller outlines are logos and keys. */
const MIN_PERIMETER = 0.22;

/** An enclosing outline replaces the best one if its quality is fair and it adds text. */
const MIN_ENCLOSING_QUALITY = -2.2;
const MAX_QUALITY_LOSS_FOR_TEXT = 1.5;
const MIN_ENCLOSING_DETAIL_RATIO = 1.15;
const MAX_ENCLOSING_SINE = 0.08;
/** So does one that is nearly as good and adds only a thin stripe along the card's border. */
const MAX_QUALITY_LOSS_FOR_STRIPE = 0.35;
const MAX_STRIPE_PERIMETER_RATIO = 1.025;

const isEnclosing = (outer, inner) =>
  countPoints(outer.corners, inner.corners).outsideCount === 0 &&
  countPoints(inner.corners, outer.corners).outsideCount >= 2 &&
  outer.lines.every((line) =>
    inner.lines.some((innerLine) => Math.abs(getSine(line, innerLine)) <= MAX_ENCLOSING_SINE),
  );

const addsText = (outer, inner) =>
  outer.insideCount > MIN_ENCLOSING_DETAIL_RATIO * inner.insideCount + 1 &&
  outer.quality >= Math.max(MIN_ENCLOSING_QUALITY, inner.quality - MAX_QUALITY_LOSS_FOR_TEXT);

const addsStripe = (outer, inner) =>
  outer.perimeter <= MAX_STRIPE_PERIMETER_RATIO * inner.perimeter &&
  outer.quality >= inner.quality - MAX_QUALITY_LOSS_FOR_STRIPE;

const isCardAroundPanel = (card, panel) =>
  (addsText(card, panel) || addsStripe(card, panel)) && isEnclosing(card, panel);

/** Returns the rated quadrilateral that is the card, or null if the full frame is safer. */
export function selectCard(quadrilaterals, detailIndices, frameSize) {
  const detailPoints = sampleDetailPoints(detailIndices, frameSize.width);
  const minPerimeter = MIN_PERIMETER * 2 * (frameSize.width + frameSize.height);
  const candidates = quadrilaterals
    .filter(({ corners, perimeter }) => perimeter >= minPerimeter && isConvex(corners))
    .sort((first, second) => getOutlineScore(second) - getOutlineScore(first))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => ({ ...candidate, ...countPoints(candidate.corners, detailPoints) }))
    .sort((first, second) => getCandidateScore(second) - getCandidateScore(first));
  const [best] = candidates;
  const card = candidates.find((candidate) => isCardAroundPanel(candidate, best)) ?? best;
  if (!card || !isSafeCrop(card, detailPoints, frameSize)) return null;
  return { ...card, leavesOutDetail: leavesOutDetail(card, detailPoints) };
}
