import { getHorizontalGap, getSizeRatio, getVerticalGap, groupIntoRows, isAligned } from './layout';
import { hasLegalForm, hasRole, isCommonWord, isGivenName } from './lexicon';
import { isSameLine } from './segments';

/** A segment with this score is an address line whatever its neighbors are. */
export const MIN_SEED_SCORE = 2.5;
const MIN_MEMBER_SCORE = 1;
const MAX_LINE_GAP_LINES = 1.4;
const MAX_TIGHT_LINE_GAP_LINES = 0.85;
const MAX_ROW_GAP_LINES = 1.6;
const MAX_SIZE_RATIO = 1.7;
const MAX_TIGHT_SIZE_RATIO = 1.4;
const DIRECTIONS = ['right', 'below', 'left', 'above'];

const isPersonLine = ({ words }) =>
  words.length > 1 && isGivenName(words[0]) && !isCommonWord(words.at(-1));

function isAdjacent(segment, neighbor, direction) {
  if (isSameLine(segment, neighbor)) return true;
  if (getSizeRatio(segment, neighbor) > MAX_SIZE_RATIO) return false;
  return direction === 'left' || direction === 'right'
    ? getHorizontalGap(segment, neighbor) < MAX_ROW_GAP_LINES
    : getVerticalGap(segment, neighbor) < MAX_LINE_GAP_LINES;
}

function isTight(segment, neighbor) {
  return (
    isSameLine(segment, neighbor) ||
    (getVerticalGap(segment, neighbor) < MAX_TIGHT_LINE_GAP_LINES &&
      getSizeRatio(segment, neighbor) < MAX_TIGHT_SIZE_RATIO &&
      isAligned(segment, neighbor))
  );
}

/** Whether `next`, which has few address signals, is a district, town or country. */
function followsAddressLine(segment, next, isEnclosed, getSignals) {
  const { hasPostcode, hasCountry, hasPlace } = getSignals(segment);
  const isComplete = hasPostcode || hasCountry;
  const { score, hasNumber, hasPlace: isTown, hasCountry: isCountry } = getSignals(next);
  if (isComplete && !(hasNumber || isTown || isCountry || segment.text.endsWith(','))) return false;
  if (score > MIN_MEMBER_SCORE) return true;
  if (score === MIN_MEMBER_SCORE) return !isComplete || !isPersonLine(next);
  if (!isTight(segment, next)) return false;
  if (segment.text.endsWith(',')) return true;
  const mayBeTown =
    !hasPlace && score >= 0 && !next.words.every(isCommonWord) && !isPersonLine(next);
  return !isComplete && (isEnclosed || mayBeTown);
}

/** Whether `previous`, which has few address signals, is a building or a street. */
function precedesAddressLine(segment, previous, isEnclosed, getSignals) {
  const { score, hasNumber, hasLocality } = getSignals(previous);
  if (hasNumber && score >= MIN_MEMBER_SCORE) return true;
  if (score < 0 || !isTight(segment, previous)) return false;
  const lacksStreet = !getSignals(segment).hasStreet;
  return (
    hasLocality ||
    score > MIN_MEMBER_SCORE ||
    isEnclosed ||
    previous.text.endsWith(',') ||
    (lacksStreet && hasNumber && previous.words.length > 1)
  );
}

/** Whether `neighbor`, found in `direction` from the address line `segment`, continues it. */
function continuesAddress(segment, neighbor, direction, { getSignals, neighborsBySegment }) {
  const signals = getSignals(neighbor);
  if (!signals || signals.score < -1 || !isAdjacent(segment, neighbor, direction)) return false;
  if (signals.score >= MIN_SEED_SCORE) return true;
  if (neighbor.text.endsWith(':')) return false;
  if (!signals.hasNumber && (hasRole(neighbor) || hasLegalForm(neighbor))) return false;
  const outer = neighborsBySegment.get(neighbor)[direction];
  const isEnclosed =
    getSignals(outer)?.score >= MIN_SEED_SCORE && isAdjacent(neighbor, outer, direction);
  if (direction === 'right' || direction === 'below') {
    return followsAddressLine(segment, neighbor, isEnclosed, getSignals);
  }
  if (segment.hasAddressLabel) return false;
  const isBelowStreet =
    !getSignals(segment).hasStreet &&
    getSignals(outer)?.score >= MIN_MEMBER_SCORE &&
    isTight(neighbor, outer) &&
    !isPersonLine(outer);
  return precedesAddressLine(
    segment,
    neighbor,
    (isEnclosed || isBelowStreet) && !getSignals(outer).hasPostcode,
    getSignals,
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
