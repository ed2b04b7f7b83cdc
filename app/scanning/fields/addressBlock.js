import {
  getHorizontalGap,
  getSizeRatio,
  getVerticalGap,
  groupIntoRows,
  isAligned,
  isSameRow,
} from './layout';
import { hasLegalForm, hasRole, isCommonWord, isGivenName, isPlace } from './lexicon';
import { isSameLine } from './segments';
import { COUNTRIES } from './vocabulary/places';
import { CJK_PATTERN } from './words';

/** A segment with this score is an address line whatever its neighbors are. */
export const MIN_SEED_SCORE = 2.5;
const MIN_MEMBER_SCORE = 1;
const MAX_LINE_GAP_LINES = 1.4;
const MAX_TIGHT_LINE_GAP_LINES = 0.85;
const LINE_GAP_TOLERANCE = 1.35;
const MAX_ROW_GAP_LINES = 1.6;
const MAX_WORD_GAP_LINES = 0.9;
const MAX_SIZE_RATIO = 1.7;
const MAX_TIGHT_SIZE_RATIO = 1.4;
const MAX_PROPER_NAME_WORD_COUNT = 3;
const DIRECTIONS = ['right', 'below', 'left', 'above'];

const isPersonLine = ({ words }) =>
  words.length > 1 &&
  isGivenName(words[0]) &&
  !isCommonWord(words.at(-1)) &&
  !isPlace(words.join('_'));

const isProperName = (segment) =>
  segment.words.length <= MAX_PROPER_NAME_WORD_COUNT &&
  !/(?:^| )\p{Ll}{4}/u.test(segment.text) &&
  !CJK_PATTERN.test(segment.text) &&
  (segment.words[0] === 'the' || !segment.words.some(isCommonWord)) &&
  !isPersonLine(segment);

function isAdjacent(segment, neighbor, direction, { lineGap }) {
  if (isSameLine(segment, neighbor)) return true;
  if (getSizeRatio(segment, neighbor) > MAX_SIZE_RATIO) return false;
  return direction === 'left' || direction === 'right'
    ? getHorizontalGap(segment, neighbor) < MAX_ROW_GAP_LINES
    : getVerticalGap(segment, neighbor) <
        Math.max(MAX_LINE_GAP_LINES, LINE_GAP_TOLERANCE * lineGap);
}

function isTight(segment, neighbor, { lineGap }) {
  const maxGap = Math.max(MAX_TIGHT_LINE_GAP_LINES, LINE_GAP_TOLERANCE * lineGap);
  return (
    isSameLine(segment, neighbor) ||
    (getVerticalGap(segment, neighbor) < maxGap &&
      getSizeRatio(segment, neighbor) < MAX_TIGHT_SIZE_RATIO &&
      isAligned(segment, neighbor))
  );
}

/** Whether `next`, which has few address signals, is a district, town or country. */
function followsAddressLine(segment, next, isEnclosed, context) {
  const { getSignals } = context;
  const { hasPostcode, hasCountry, hasPlace } = getSignals(segment);
  const isComplete = hasPostcode || hasCountry;
  const { score, hasNumber, hasPlace: isTown, hasCountry: isCountry } = getSignals(next);
  if (isComplete && !(hasNumber || isTown || isCountry || segment.text.endsWith(','))) return false;
  if (score > MIN_MEMBER_SCORE) return true;
  if (score === MIN_MEMBER_SCORE) return !isComplete || !isPersonLine(next);
  if (!isTight(segment, next, context)) return false;
  if (segment.text.endsWith(',')) return true;
  const mayBeTown =
    !hasPlace && score >= 0 && !next.words.every(isCommonWord) && !isPersonLine(next);
  return !isComplete && (isEnclosed || mayBeTown);
}

/** Whether `previous`, which has few address signals, is a building or a street. */
function precedesAddressLine(segment, previous, isEnclosed, context) {
  const { getSignals } = context;
  const { score, hasNumber, hasLocality, hasPlace, hasHouseNumber } = getSignals(previous);
  if (hasNumber && score >= MIN_MEMBER_SCORE) return true;
  if (score < 0 || !isTight(segment, previous, context)) return false;
  const lacksStreet = !getSignals(segment).hasStreet;
  // A country above a street is the heading of one office.
  if (!lacksStreet && COUNTRIES.has(previous.words.join('_'))) return false;
  return (
    hasLocality ||
    score > MIN_MEMBER_SCORE ||
    isEnclosed ||
    previous.text.endsWith(',') ||
    (lacksStreet && (hasNumber || hasHouseNumber) && previous.words.length > 1) ||
    (lacksStreet && hasPlace && isPlace(previous.words.join('_')))
  );
}

/** Whether `neighbor`, found in `direction` from the address line `segment`, continues it. */
function continuesAddress(segment, neighbor, direction, context) {
  const { getSignals, neighborsBySegment } = context;
  const signals = getSignals(neighbor);
  if (!signals || signals.score < -1 || !isAdjacent(segment, neighbor, direction, context))
    return false;
  if (signals.score >= MIN_SEED_SCORE) return true;
  if (neighbor.text.endsWith(':')) return false;
  if (!signals.hasNumber && !signals.hasRegion && (hasRole(neighbor) || hasLegalForm(neighbor)))
    return false;
  const isNextWord =
    !isSameLine(segment, neighbor) &&
    isSameRow(segment, neighbor) &&
    getHorizontalGap(segment, neighbor) < MAX_WORD_GAP_LINES;
  if (isNextWord && signals.score >= 0 && getSizeRatio(segment, neighbor) < MAX_TIGHT_SIZE_RATIO)
    return true;
  const outer = neighborsBySegment.get(neighbor)[direction];
  const isEnclosed =
    getSignals(outer)?.score >= MIN_SEED_SCORE && isAdjacent(neighbor, outer, direction, context);
  if (direction === 'right' || direction === 'below') {
    return followsAddressLine(segment, neighbor, isEnclosed, context);
  }
  if (segment.hasAddressLabel) return false;
  const isBelowStreet =
    !getSignals(segment).hasStreet &&
    getSignals(outer)?.score >= MIN_MEMBER_SCORE &&
    isTight(neighbor, outer, context) &&
    !isPersonLine(outer);
  // A name between the legal name and the street is a building or a village.
  const isBelowCompany =
    outer && hasLegalForm(outer) && isTight(neighbor, outer, context) && isProperName(neighbor);
  if (isBelowCompany && signals.score >= 0 && isTight(segment, neighbor, context)) return true;
  return precedesAddressLine(
    segment,
    neighbor,
    (isEnclosed || isBelowStreet) && !getSignals(outer).hasPostcode,
    context,
  );
}

/** Whether `segment` is an address line by itself, or a house number above a town. */
export function isSeed(segment, context) {
  const { score, hasHouseNumber } = context.getSignals(segment);
  if (score >= MIN_SEED_SCORE) return true;
  const { below } = context.neighborsBySegment.get(segment);
  const town = context.getSignals(below);
  return (
    hasHouseNumber &&
    score > MIN_MEMBER_SCORE &&
    town?.hasPlace &&
    town.score > MIN_MEMBER_SCORE &&
    isTight(segment, below, context)
  );
}

/** Collects the address lines that are connected to `seed`, in reading order. */
export function growBlock(seed, context) {
  const block = new Set([seed]);
  for (const segment of block) {
    for (const direction of DIRECTIONS) {
      const neighbor = context.neighborsBySegment.get(segment)[direction];
      if (!neighbor) continue;
      // Any part of the line above or below may be the one that continues the address.
      const isVertical = direction === 'above' || direction === 'below';
      const parts = isVertical
        ? context.textSegments.filter((other) => isSameLine(other, neighbor))
        : [neighbor];
      for (const part of parts) {
        if (continuesAddress(segment, part, direction, context)) block.add(part);
      }
    }
  }
  return groupIntoRows([...block]).flat();
}
