import { MIN_SEED_SCORE, growBlock, isSeed } from './addressBlock';
import { getAddressSignals } from './addressSignals';
import { formatAddress } from './formatAddress';
import { getLineGap } from './layout';

const MIN_ADDRESS_SCORE = 3;
const MIN_USUAL_SCORE = 4.25;
const MIN_CERTAIN_SCORE = 6;

const isCjkText = ({ text }) => /[\u3040-\u9fff]{2}/.test(text);

/** A block lists another office where a street or a label follows a complete address. */
function splitOffices(block, getSignals) {
  const hasSignal = (segments, name) => segments.some((segment) => getSignals(segment)[name]);
  const isComplete = (segments) =>
    hasSignal(segments, 'hasPostcode') && hasSignal(segments, 'hasStreet');
  const isAddress = (segments) =>
    segments.some((segment) => getSignals(segment).score >= MIN_SEED_SCORE);
  const index = block.findIndex((segment, position) => {
    if (position === 0) return false;
    const signals = getSignals(segment);
    if (segment.hasAddressLabel) return true;
    if (isCjkText(segment) !== isCjkText(block[position - 1])) {
      return isAddress(block.slice(0, position)) && isAddress(block.slice(position));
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
  const endsWithName =
    signals[0].hasHouseNumber && signals[0].hasStreet && !signals.at(-1).hasNumber;
  return {
    segments,
    score: signals.reduce((total, { score }) => total + score, 0),
    hasNumber: hasSignal('hasNumber'),
    hasNumberedLine: signals.some(
      ({ hasHouseNumber, hasPostcode }) => hasHouseNumber && !hasPostcode,
    ),
    hasStreet: hasSignal('hasStreet'),
    hasPostcode: hasSignal('hasPostcode'),
    hasTown:
      hasSignal('hasPostcode') || hasSignal('hasPlace') || hasSignal('hasCountry') || endsWithName,
    isCjk: segments.some(isCjkText),
  };
}

const getCompleteness = ({ hasStreet, hasTown, isCjk, score }) =>
  Number(hasStreet) + Number(hasTown) + Number(score >= MIN_USUAL_SCORE) - 0.5 * isCjk;

/**
 * Returns { value, segments, isDoubtful, otherSegments } for the first complete address.
 * `otherSegments` holds the lines of further offices. `value` is '' when the card has no address.
 */
export function findAddress(textSegments, neighborsBySegment, stems) {
  const signalsBySegment = new Map(
    textSegments.map((segment) => [segment, getAddressSignals(segment, stems)]),
  );
  const getSignals = (segment) => signalsBySegment.get(segment);
  const context = {
    textSegments,
    getSignals,
    neighborsBySegment,
    lineGap: getLineGap(neighborsBySegment),
  };
  const offices = [];
  const usedSegments = new Set();
  for (const seed of textSegments) {
    if (usedSegments.has(seed) || !isSeed(seed, context)) continue;
    const block = growBlock(seed, context).filter((segment) => !usedSegments.has(segment));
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
  const missingPart = others
    .filter(({ isCjk }) => isCjk === best.isCjk)
    .find((other) =>
      best.hasStreet
        ? !other.hasStreet &&
          (other.hasPostcode ? !best.hasPostcode : other.hasTown && !best.hasTown)
        : other.hasStreet && !other.hasPostcode && !best.hasNumberedLine,
    );
  const parts = [best, missingPart ?? []]
    .flat()
    .sort((first, second) => second.hasStreet - first.hasStreet);
  const address = describeOffice(
    parts.flatMap(({ segments }) => segments),
    getSignals,
  );
  if (!address.hasTown && (address.score < MIN_ADDRESS_SCORE || !address.hasNumber)) {
    return { value: '', segments: [], isDoubtful: false, otherSegments: [] };
  }
  const otherOffices = others.filter(
    (other) => other !== missingPart && other.score >= MIN_CERTAIN_SCORE,
  );
  return {
    value: formatAddress(address.segments),
    segments: address.segments,
    isDoubtful:
      address.score < MIN_USUAL_SCORE ||
      !address.hasTown ||
      Boolean(missingPart) ||
      otherOffices.length > 0,
    otherSegments: otherOffices.flatMap(({ segments }) => segments),
  };
}
