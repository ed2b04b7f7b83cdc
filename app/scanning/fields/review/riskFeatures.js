import { distance } from 'fastest-levenshtein';
import { TEXT_FIELDS } from '../choice/listCandidates';
import { DIRECTIONS } from '../labelling/describeCard';
import { describeLinkMatches } from '../labelling/linkFeatures';
import { scaleLogOdds } from '../labelling/network';
import { hasForeignLetter, listCardLetters } from '../repair/languages';
import { hasIrregularShape } from '../repair/scoreReading';
import { filterByKind } from '../segments/splitSegments';
import { getDomainStem } from '../values/domains';
import { getSwitchboard } from '../values/findValues';
import { getTermTags, isAccentedSpelling } from '../vocabulary/lexicon';
import { getScript, splitWords } from '../vocabulary/words';

const WEBMAIL_STEMS = ['gmail', 'hotmail', 'yahoo', 'outlook'];
const MIN_SIMILAR_STEM_LENGTH = 5;
const MAX_STEM_DISTANCE = 2;
const MAX_COMPARED_PHONE_COUNT = 8;
// What remains of a value that its parser did not accept
const REMNANT_PATTERNS = {
  phones: /(?:\d[ ().-]{0,2}){6}(?![\dA-Z])/,
  emails: /@|e-?mail/i,
  website: /www|https?:|\w\.(?:com|net|org)\b/i,
};

const isLink = (fieldName) => fieldName === 'emails' || fieldName === 'website';

/** Returns the probability of the least certain word of a Choice. */
export function getMinProbability({ fieldName, segments }) {
  // Punctuation matters only in a link, and a space only between two words.
  const pattern = isLink(fieldName) ? /\S/g : /[\p{L}\p{N}]+|(?<=[a-zÀ-ӿ]) (?=[a-zÀ-ӿ])/giu;
  const probabilities = segments.flatMap(({ text, readings }) =>
    [...text.matchAll(pattern)].map(({ index }) => readings[index].probability),
  );
  return Math.min(1, ...probabilities);
}

/** A logo beside the legal name, or the same value in another script, is no sign of an error. */
function sumEquivalentProbabilities({ value, segments, alternatives }) {
  const [words, script] = [splitWords(value), getScript(value)];
  const isEquivalent = (other) =>
    !other.segments.some((segment) => segments.includes(segment)) &&
    (getScript(other.value) !== script ||
      words.includes(splitWords(other.value)[0]) ||
      splitWords(other.value).includes(words[0]));
  return alternatives
    .filter((other) => value && other.value && isEquivalent(other))
    .reduce((sum, { probability }) => sum + probability, 0);
}

/** Returns a domain stem of the card or of a webmail service that `link` nearly has, or undefined. */
export function findSimilarStem(link, { stems }) {
  const stem = getDomainStem(link);
  if (stem.length < MIN_SIMILAR_STEM_LENGTH || WEBMAIL_STEMS.includes(stem)) return undefined;
  return (
    stems.find((other) => other !== stem && distance(stem, other) <= MAX_STEM_DISTANCE) ??
    WEBMAIL_STEMS.find((other) => stems.includes(stem) && distance(stem, other) === 1)
  );
}

/** Returns the unused text segments that may hold a value of `fieldName`. */
export function findRemnants(fieldName, unusedSegments, labelling) {
  return unusedSegments.filter(
    (segment) =>
      labelling.get(segment)?.other > 0.5 &&
      REMNANT_PATTERNS[fieldName]?.test(segment.text) &&
      !splitWords(segment.text).some((word) => getTermTags(word).includes('identifier')),
  );
}

/**
 * Returns { describeChoice, describeReading }. They give the Features from which the risks are
 * predicted that a Choice is the wrong text, and that its text is misread.
 */
export function createRiskDescriber({ card, labelling, choices }, unusedSegments) {
  const cardLetters = listCardLetters(card.segments.map(({ text }) => text).join('\n'));
  const phones = filterByKind(card.segments, 'phone').slice(0, MAX_COMPARED_PHONE_COUNT);
  const hasFax = filterByKind(card.segments, 'fax').length > 0;

  function describePhone({ value, segments: [segment] }) {
    const followsSimilarPhone = phones
      .slice(0, Math.max(0, phones.indexOf(segment)))
      .some((phone) => getSwitchboard(phone.value) === getSwitchboard(value));
    return {
      unlabelled: !segment.label,
      mayBeFax: !segment.label && !hasFax && followsSimilarPhone,
      hasEnding: /[/,~]|\p{L}/u.test(value),
    };
  }

  const getLinkCoverage = (text) => {
    const matches = describeLinkMatches(text, card.linkNames);
    return Math.max(matches['stem:coverage'] ?? 0, matches['localPart:coverage'] ?? 0);
  };
  const getSegments = (name) => choices.find(({ path }) => path === name).segments;
  const unusedSet = new Set(unusedSegments);
  const hasUnusedNeighbor = (segments) =>
    segments.some((segment) =>
      DIRECTIONS.some(
        (direction) =>
          card.featuresBySegment.get(segment)[`${direction}:near`] &&
          unusedSet.has(card.neighborsBySegment.get(segment)[direction]),
      ),
    );
  const hasFeature = (segments, name) =>
    segments.some((segment) => card.featuresBySegment.get(segment)[name]);

  /** Whether the card has what usually comes with the field `fieldName`, which is empty. */
  function isExpected(fieldName) {
    const nameSegments = getSegments('fullName');
    if (fieldName === 'fullName')
      return getSegments('jobTitle').length > 0 || card.features.hasLocalPart;
    if (fieldName !== 'jobTitle') return unusedSegments.length > 0;
    return (
      hasUnusedNeighbor(nameSegments) ||
      hasFeature([...nameSegments, ...unusedSegments], 'has:role')
    );
  }

  function describeChoice(choice) {
    const { fieldName, value, segments, probability } = choice;
    const state = value ? 'filled' : 'empty';
    if (probability === undefined) {
      const lineIndexes = segments.flatMap((segment) => segment.lineIndexes);
      return {
        [`${fieldName}:${state}`]: true,
        remnant: !value && findRemnants(fieldName, unusedSegments, labelling).length > 0,
        guess: segments.some(({ isGuess }) => isGuess),
        sharesLine: unusedSegments.some((segment) => lineIndexes.includes(segment.lineIndexes[0])),
        ...(fieldName === 'phones' && value ? describePhone(choice) : {}),
      };
    }
    const labelProbabilities = segments.map((segment) =>
      Math.max(...Object.values(labelling.get(segment))),
    );
    return {
      [fieldName]: true,
      empty: !value,
      expected: !value && isExpected(fieldName),
      unusedLogOdds:
        1.5 +
        scaleLogOdds(
          Math.max(
            0,
            ...unusedSegments.map(
              (segment) => labelling.get(segment)[TEXT_FIELDS[fieldName].label],
            ),
          ),
        ),
      unusedNeighbor: hasUnusedNeighbor(segments),
      unusedCount: Math.log2(1 + unusedSegments.length) / 2,
      mixed: fieldName !== 'jobTitle' && hasFeature(segments, 'has:role'),
      logOdds: scaleLogOdds(probability + sumEquivalentProbabilities(choice)),
      confirmed: getLinkCoverage(value),
      legalForm: hasFeature(segments, 'has:legal'),
      postcode:
        fieldName === 'address' &&
        (hasFeature(segments, 'postcode') || hasFeature(segments, 'letterPostcode')),
      labelLogOdds: scaleLogOdds(Math.min(1, ...labelProbabilities)),
      splitRisk: 2 * Math.max(0, ...segments.map(({ splitRisk = 0 }) => splitRisk)),
      fromDomain: value !== '' && segments.length === 0,
      lineCount: Math.log2(Math.max(1, segments.length)),
    };
  }

  function describeReading(choice) {
    const { fieldName, value, segments } = choice;
    const words = value.match(/[\p{L}\p{N}]+/gu) ?? [];
    const matches = describeLinkMatches(isLink(fieldName) ? '' : value, card.linkNames);
    return {
      logOdds: scaleLogOdds(getMinProbability(choice)),
      confidenceLogOdds: scaleLogOdds(Math.min(...segments.map(({ confidence }) => confidence))),
      isAddress: fieldName === 'address',
      isLink: isLink(fieldName),
      isNumber: fieldName === 'phones' || fieldName === 'faxes',
      foreignLetter: words.some(
        (word) => hasForeignLetter(word, cardLetters) && !isAccentedSpelling(word.toLowerCase()),
      ),
      irregularShape: !isLink(fieldName) && words.some(hasIrregularShape),
      unknownWord:
        !isLink(fieldName) &&
        splitWords(value).some((word) => /^[a-z]{4}/.test(word) && getTermTags(word).length === 0),
      confirmed: isLink(fieldName) ? 0 : getLinkCoverage(value),
      nearlyConfirmed:
        (matches['stem:similar'] > 0.75 &&
          !matches['stem:contains'] &&
          !matches['stem:contained']) ||
        (isLink(fieldName) && findSimilarStem(value, card.linkNames) !== undefined),
    };
  }

  return { describeChoice, describeReading };
}
