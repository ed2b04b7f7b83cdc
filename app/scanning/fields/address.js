import { getAddressSignals } from './addressSignals';
import { formatAddress } from './formatAddress';
import { getHorizontalGap, getSizeRatio, getVerticalGap, groupIntoRows, isAligned } from './layout';
import { hasLegalForm, hasRole, isCommonWord, isGivenName } from './lexicon';
import { isSameLine } from './segments';

const MIN_SEED_SCORE = 2.5;
const MIN_MEMBER_SCORE = 1;
const MIN_ADDRESS_SCORE = 3;
const MIN_CERTAIN_SCORE = 6;
const MAX_LINE_GAP_LINES = 1.2;
const MAX_TIGHT_LINE_GAP_LINES = 0.5;
const MAX_ROW_GAP_LINES = 1.6;
const MAX_SIZE_RATIO = 1.7;
const MAX_TIGHT_SIZE_RATIO = 1.3;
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
function growBlock(seed, context) {
  const block = new Set([seed]);
  for (const segment of block) {
    for (const direction of DIRECTIONS) {
      const neighbor = context.neighborsBySegment.get(segment)[direction];
      if (neighbor && continuesAddress(segment, neighbor, direction, context)) block.add(neighbor);
    }
  }
  return groupIntoRows([...block]).flat();
}

/** A block lists another office where a street or a label follows a complete address. */
function splitOffices(block, getSignals) {
  const hasSignal = (segments, name) => segments.some((segment) => getSignals(segment)[name]);
  const isComplete = (segments) =>
    hasSignal(segments, 'hasPostcode') && hasSignal(segments, 'hasStreet');
  const index = block.findIndex((segment, position) => {
    if (position === 0) return false;
    const signals = getSignals(segment);
    if (segment.hasAddressLabel) return true;
    if (signals.isCjkAddress !== getSignals(block[position - 1]).isCjkAddress) {
      return signals.hasStreet && hasSignal(block.slice(0, position), 'hasStreet');
    }
    const startsAddress = signals.hasStreet || signals.hasNumber || signals.hasLocality;
    return (
      startsAddress && isComplete(block.slice(0, position)) && isComplete(block.slice(position))
    );
  });
  if (index === -1) return [block];
  return [block.slice(0, index), ...splitOffices(block.slice(index), getSignals)];
}

function describeOffice(segments, getSignals) {
  const signals = segments.map(getSignals);
  const hasSignal = (name) => signals.some((signal) => signal[name]);
  return {
    segments,
    score: signals.reduce((total, { score }) => total + score, 0),
    hasStreet: hasSignal('hasStreet'),
    hasPostcode: hasSignal('hasPostcode'),
    hasTown: hasSignal('hasPostcode') || hasSignal('hasPlace') || hasSignal('hasCountry'),
    isCjk: hasSignal('isCjkAddress'),
  };
}

const getCompleteness = ({ hasStreet, hasTown, isCjk, score }) =>
  Number(hasStreet) + Number(hasTown) + Number(score > MIN_ADDRESS_SCORE + 1) - 0.5 * isCjk;

/**
 * Returns { value, segments, isDoubtful, otherSegments } for the first complete address.
 * `otherSegments` holds the lines of further offices. `value` is '' when the card has no address.
 */
export function findAddress(textSegments, neighborsBySegment) {
  const signalsBySegment = new Map(
    textSegments.map((segment) => [segment, getAddressSignals(segment)]),
  );
  const getSignals = (segment) => signalsBySegment.get(segment);
  const offices = [];
  const usedSegments = new Set();
  for (const seed of textSegments) {
    if (usedSegments.has(seed) || getSignals(seed).score < MIN_SEED_SCORE) continue;
    const block = growBlock(seed, { getSignals, neighborsBySegment }).filter(
      (segment) => !usedSegments.has(segment),
    );
    block.forEach((segment) => usedSegments.add(segment));
    offices.push(
      ...splitOffices(block, getSignals).map((segments) => describeOffice(segments, getSignals)),
    );
  }
  const [best, ...others] = [...offices].sort(
    (first, second) => getCompleteness(second) - getCompleteness(first),
  );
  if (!best) return { value: '', segments: [], isDoubtful: false, otherSegments: [] };
  // The street and the town of one address may be set apart.
  const missingPart = others.find((other) =>
    best.hasStreet
      ? !other.hasStreet && (other.hasPostcode ? !best.hasPostcode : other.hasTown && !best.hasTown)
      : other.hasStreet && !other.hasPostcode,
  );
  const parts = [best, missingPart ?? []]
    .flat()
    .sort((first, second) => second.hasStreet - first.hasStreet);
  const address = describeOffice(
    parts.flatMap(({ segments }) => segments),
    getSignals,
  );
  if (address.score < MIN_ADDRESS_SCORE && !address.hasTown) {
    return { value: '', segments: [], isDoubtful: false, otherSegments: [] };
  }
  const otherOffices = others.filter(
    (other) => other !== missingPart && other.score >= MIN_CERTAIN_SCORE,
  );
  return {
    value: formatAddress(address.segments),
    segments: address.segments,
    isDoubtful:
      address.score < MIN_CERTAIN_SCORE ||
      !address.hasTown ||
      Boolean(missingPart) ||
      otherOffices.length > 0,
    otherSegments: otherOffices.flatMap(({ segments }) => segments),
  };
}
