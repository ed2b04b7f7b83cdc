import { TEXT_FIELDS } from '../choice/listCandidates';
import { DIRECTIONS } from '../labelling/describeCard';
import { getLinkCoverage } from '../labelling/linkFeatures';
import { scaleLogOdds } from '../labelling/network';
import { filterByKind } from '../segments/splitSegments';
import { getSwitchboard } from '../values/findValues';
import { getTermTags } from '../vocabulary/lexicon';
import { getScript, splitWords } from '../vocabulary/words';

const MAX_USUAL_NAME_WORD_COUNT = 3;
const MAX_COMPARED_PHONE_COUNT = 8;
// What remains of a value that its parser did not accept
const REMNANT_PATTERNS = {
  phones: /(?:\d[ ().-]{0,2}){6}(?![\dA-Z])|^(?:tel|phone)\b|^電話/i,
  emails: /@|e-?mail/i,
  website: /www|https?:|\w\.(?:com|net|org)\b|^[a-z]{8,}com$/i,
};

const getSplitRisk = (segments) =>
  2 * Math.max(0, ...segments.map(({ splitRisk = 0 }) => splitRisk));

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

/** Returns the unused text segments that may hold a value of `fieldName`. */
export function findRemnants(fieldName, unusedSegments, labelling) {
  return unusedSegments.filter(
    (segment) =>
      labelling.get(segment)?.other > 0.5 &&
      REMNANT_PATTERNS[fieldName]?.test(segment.text) &&
      !splitWords(segment.text).some((word) => getTermTags(word).includes('identifier')),
  );
}

/** Returns a function from a Choice to the Features that predict whether it is the wrong text. */
export function createChoiceDescriber({ card, labelling, choices }, unusedSegments) {
  const phones = filterByKind(card.segments, 'phone').slice(0, MAX_COMPARED_PHONE_COUNT);
  const hasFax = filterByKind(card.segments, 'fax').length > 0;

  function describePhone({ value, segments: [segment] }) {
    const followsSimilarPhone = phones
      .slice(0, Math.max(0, phones.indexOf(segment)))
      .some((phone) => getSwitchboard(phone.value) === getSwitchboard(value));
    return {
      unlabelled: !segment.label,
      mayBeFax: !segment.label && !hasFax && followsSimilarPhone,
      onlyUnlabelled: !segment.label && phones.some(({ label }) => label),
      mayBeIdentifier: segment.isGuess && /^\d{7,9}$/.test(value),
      unbroken: /^\d+$/.test(value),
      strayDigit: / \d$/.test(value),
      hasEnding: /[/,~]|\p{L}/u.test(value),
    };
  }

  const getSegments = (name) => choices.find(({ path }) => path === name).segments;
  const unusedSet = new Set(unusedSegments);
  const listUnusedNeighbors = (segments) =>
    segments.flatMap((segment) =>
      DIRECTIONS.filter((direction) => card.featuresBySegment.get(segment)[`${direction}:near`])
        .map((direction) => card.neighborsBySegment.get(segment)[direction])
        .filter((neighbor) => unusedSet.has(neighbor)),
    );
  const getMaxProbability = (segments, fieldName) =>
    Math.max(0, ...segments.map((segment) => labelling.get(segment)[TEXT_FIELDS[fieldName].label]));
  const hasFeature = (segments, name) =>
    segments.some((segment) => card.featuresBySegment.get(segment)[name]);

  /** Whether the card has what usually comes with the field `fieldName`, which is empty. */
  function isExpected(fieldName) {
    const nameSegments = getSegments('fullName');
    if (fieldName === 'fullName')
      return getSegments('jobTitle').length > 0 || card.features.hasLocalPart;
    if (fieldName !== 'jobTitle') return unusedSegments.length > 0;
    return (
      listUnusedNeighbors(nameSegments).length > 0 ||
      hasFeature([...nameSegments, ...unusedSegments], 'has:role')
    );
  }

  return (choice) => {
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
    const sizes = segments.map(({ size }) => size);
    const labelProbabilities = segments.map((segment) =>
      Math.max(...Object.values(labelling.get(segment))),
    );
    return {
      [fieldName]: true,
      empty: !value,
      expected: !value && isExpected(fieldName),
      unusedLogOdds: 1.5 + scaleLogOdds(getMaxProbability(unusedSegments, fieldName)),
      unusedNeighbor: listUnusedNeighbors(segments).length > 0,
      neighborProbability: getMaxProbability(listUnusedNeighbors(segments), fieldName),
      unusedCount: Math.log2(1 + unusedSegments.length) / 2,
      mixed: fieldName !== 'jobTitle' && hasFeature(segments, 'has:role'),
      [value ? 'logOdds' : 'emptyLogOdds']: scaleLogOdds(
        probability + sumEquivalentProbabilities(choice),
      ),
      [`${fieldName}:empty`]: !value,
      dangling: /[&,-]$|^&/.test(value) || card.describeText(value)['last:connector'],
      colon: fieldName !== 'address' && value.includes(':'),
      longName: fieldName === 'fullName' && value.split(' ').length > MAX_USUAL_NAME_WORD_COUNT,
      mixedSizes: Math.log2(Math.max(1, ...sizes) / Math.min(Math.max(1, ...sizes), ...sizes)),
      otherSplitRisk: value ? 0 : getSplitRisk(card.textSegments),
      confirmed: getLinkCoverage(value, card.linkNames),
      legalForm: hasFeature(segments, 'has:legal'),
      postcode:
        fieldName === 'address' &&
        (hasFeature(segments, 'postcode') || hasFeature(segments, 'letterPostcode')),
      labelLogOdds: scaleLogOdds(Math.min(1, ...labelProbabilities)),
      splitRisk: getSplitRisk(segments),
      fromDomain: value !== '' && segments.length === 0,
      lineCount: Math.log2(Math.max(1, segments.length)),
    };
  };
}
