import { clamp } from '../../../utils/numbers';
import {
  findNeighbors,
  getBodySize,
  getBoundingBox,
  getHorizontalGap,
  getLineGap,
  getVerticalGap,
  isAligned,
} from '../segments/layout';
import { filterByKind, isSameLine } from '../segments/splitSegments';
import { getTermTags } from '../vocabulary/lexicon';
import { VIETNAMESE_PATTERN, getScript, isUppercase, splitWords } from '../vocabulary/words';
import { describeLinkMatches } from './linkFeatures';
import { addFeatures } from './network';

/**
 * @typedef {object} Card The segments of a card and what the networks know about them.
 * @property {Segment[]} segments In reading order.
 * @property {Segment[]} textSegments
 * @property {Map<Segment, { above, below, left, right }>} neighborsBySegment
 * @property {Map<Segment, Features>} featuresBySegment For the text segments.
 * @property {Features} features Of the whole card.
 * @property {number} lineGap
 * @property {(text: string) => Features} describeText
 * @property {{ localParts: string[], stems: string[] }} linkNames
 */

export const DIRECTIONS = ['above', 'below', 'left', 'right'];

const NEIGHBOR_FEATURE_NAMES =
  `has:role last:role last:organization generic has:legal has:organization has:department has:street
  has:degree all:properName postcode endsWithComma last:connector first:connector last:openModifier
  last:patronymic`.split(/\s+/);
const MIN_DISTINCTIVE_LENGTH = 3;
const MAX_SIZE_RANK = 3;

const getSizeFeature = (size, otherSize) => clamp(Math.log2(size / otherSize), -2, 2);

/** Returns the Features of how `neighbor` stands to `segment` in `direction`. */
export function describeNeighbor(segment, neighbor, direction, lineGap) {
  if (!neighbor) return { none: true };
  const isVertical = direction === 'above' || direction === 'below';
  const gap = isVertical
    ? getVerticalGap(segment, neighbor) - lineGap
    : getHorizontalGap(segment, neighbor) / 4;
  const size = getSizeFeature(neighbor.size, segment.size);
  return {
    [`kind:${neighbor.kind}`]: true,
    gap: Math.log2(1 + clamp(gap, -0.3, 4)),
    near: gap < 0.3,
    size,
    sizeDifference: Math.abs(size),
    aligned: isVertical && isAligned(segment, neighbor),
    sameLine: isSameLine(segment, neighbor),
    sameCase: isUppercase(segment.text) === isUppercase(neighbor.text),
    otherLanguage: VIETNAMESE_PATTERN.test(segment.text) !== VIETNAMESE_PATTERN.test(neighbor.text),
    otherScript: getScript(segment.text) !== getScript(neighbor.text),
  };
}

function listDistinctiveWords({ text }) {
  const isGeneric = (word) =>
    getTermTags(word).some((tag) => /legal|connector|^organization/i.test(tag));
  const words = splitWords(text).filter((word) => word.length >= MIN_DISTINCTIVE_LENGTH);
  return [...new Set(words.filter((word) => !isGeneric(word)))];
}

const getInitials = ({ text }) =>
  splitWords(text)
    .filter((word) => !getTermTags(word).includes('connector'))
    .slice(0, MIN_DISTINCTIVE_LENGTH)
    .map((word) => word[0])
    .join('');

/** Returns a function from a segment to the Features of what the card's other text repeats of it. */
function createRepetitionDescriber(textSegments) {
  const wordCounts = new Map();
  for (const word of textSegments.flatMap(listDistinctiveWords)) {
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }
  const getAcronym = ({ text }) => /^[A-Z]{3,6}$/.exec(text)?.[0].slice(0, 3).toLowerCase();
  const allInitials = new Set(textSegments.map(getInitials));
  const acronyms = new Set(textSegments.map(getAcronym));
  return (segment) => {
    const repetitions = listDistinctiveWords(segment).map((word) => wordCounts.get(word) > 1);
    return {
      firstWordRepeated: repetitions[0] ?? false,
      allWordsRepeated: repetitions.length > 0 && repetitions.every(Boolean),
      abbreviatesOther: allInitials.has(getAcronym(segment)),
      isAbbreviated: acronyms.has(getInitials(segment)),
    };
  };
}

/** @returns {Card} */
export function describeCard(segments, { describeText, linkNames }) {
  const textSegments = filterByKind(segments, 'text');
  const neighborsBySegment = findNeighbors(segments);
  const lineGap = getLineGap(neighborsBySegment);
  const bodySize = getBodySize(segments);
  const bounds = getBoundingBox(segments);
  const sizes = textSegments.map(({ size }) => size).sort((first, second) => second - first);
  const describeRepetition = createRepetitionDescriber(textSegments);
  const countWith = (name) => textSegments.filter(({ text }) => describeText(text)[name]).length;
  const cardFeatures = {
    textCount: Math.log2(1 + textSegments.length) / 2 - 1.5,
    noValues: textSegments.length === segments.length,
    hasLocalPart: linkNames.localParts.length > 0,
    hasStem: linkNames.stems.length > 0,
    hasRole: countWith('has:role') > 0,
    hasLegalForm: countWith('has:legal') > 0,
    latinShare: countWith('script:latin') / Math.max(1, textSegments.length),
  };

  function describeSegment(segment) {
    const { text, box, size, confidence, prefix } = segment;
    const sizeRank = sizes.slice(0, MAX_SIZE_RANK).indexOf(size);
    const features = {
      // What an unreadable line is read as says nothing about it.
      ...(segment.isUnreadable
        ? {}
        : { ...describeText(text), ...describeLinkMatches(text, linkNames) }),
      ...describeRepetition(segment),
      [`prefix:${prefix}`]: Boolean(prefix),
      [`sizeRank:${sizeRank}`]: true,
      size: getSizeFeature(size, bodySize),
      scriptShare:
        (describeText(text)['script:latin']
          ? cardFeatures.latinShare
          : 1 - cardFeatures.latinShare) - 1,
      sizeToLargest: getSizeFeature(size, sizes[0]),
      y: (2 * (box.y - bounds.y + box.height / 2)) / Math.max(1, bounds.height) - 1,
      offCenter: Math.abs((2 * (box.x - bounds.x) + box.width) / Math.max(1, bounds.width) - 1),
      uncertainty: segment.isUnreadable ? 0 : Math.min(1.5, 5 * (1 - confidence)),
    };
    for (const direction of DIRECTIONS) {
      const neighbor = neighborsBySegment.get(segment)[direction];
      addFeatures(
        features,
        `${direction}:`,
        describeNeighbor(segment, neighbor, direction, lineGap),
      );
      if (neighbor?.kind !== 'text' || (direction !== 'above' && direction !== 'below')) continue;
      const neighborFeatures = describeText(neighbor.text);
      for (const name of NEIGHBOR_FEATURE_NAMES) {
        if (neighborFeatures[name]) features[`${direction}:${name}`] = neighborFeatures[name];
      }
    }
    return addFeatures(features, 'card:', cardFeatures);
  }

  return {
    segments,
    textSegments,
    neighborsBySegment,
    featuresBySegment: new Map(textSegments.map((segment) => [segment, describeSegment(segment)])),
    features: cardFeatures,
    lineGap,
    describeText,
    linkNames,
  };
}
