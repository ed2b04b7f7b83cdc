import { isEmail, parseWebsite } from '../../../contacts/links';
import { isPossiblePhone } from '../../../contacts/phoneDialling';
import { TEXT_FIELDS } from '../choice/listCandidates';
import { predictProbability } from '../labelling/network';
import { getDomainStem, isPublicHost } from '../values/domains';
import { createChoiceDescriber, findRemnants } from './choiceFeatures';
import { findCardProblem } from './findCardProblem';
import {
  createReadingDescriber,
  findSimilarStem,
  getMinProbability,
  isLink,
} from './readingFeatures';

/** A field is flagged if it is wrong with at least this probability. */
const FLAG_RISK = 0.2;
/** If some field of a card is wrong with this probability, at least its riskiest one is flagged. */
const CARD_FLAG_RISK = 0.3;

const MIN_ALTERNATIVE_PROBABILITY = 0.05;
const MAX_UNUSED_ADDRESS_PROBABILITY = 0.9;
const MAX_ALTERNATIVE_COUNT = 3;
const MIN_UNREADABLE_LABEL_PROBABILITY = 0.3;
// No labelled cards exist to fit the choice of these, so only their reading is judged.
const SECONDARY_FIELD_NAMES = ['department', 'alternateName', 'faxes', 'socials'];
const VALIDATORS = {
  emails: (email) => isEmail(email) && isPublicHost(email),
  website: (url) => parseWebsite(url) !== null && isPublicHost(url),
  phones: isPossiblePhone,
};

const getLineIndexes = (segments) => [
  ...new Set(segments.flatMap(({ lineIndexes }) => lineIndexes)),
];

/** Returns the value with its least certain word read differently, and with a similar domain. */
function listRereadings({ fieldName, value, segments }, linkNames) {
  if (typeof value !== 'string') return [];
  const similarStem = isLink(fieldName) && findSimilarStem(value, linkNames);
  const rereadings = similarStem
    ? [value.replace(`${getDomainStem(value)}.`, `${similarStem}.`)]
    : [];
  for (const { text, readings } of segments) {
    for (const reading of new Set(readings)) {
      if (!reading.alternativeWord || reading.probability > 1 - MIN_ALTERNATIVE_PROBABILITY)
        continue;
      const word = text.slice(readings.indexOf(reading), readings.lastIndexOf(reading) + 1);
      const start = value.toLowerCase().indexOf(word.toLowerCase());
      if (start === -1) continue;
      // The alternative takes the value's letter case.
      const letters = [...reading.alternativeWord].map((letter, index) =>
        /\p{Ll}/u.test(value.charAt(start + index)) ? letter.toLowerCase() : letter,
      );
      rereadings.push(value.slice(0, start) + letters.join('') + value.slice(start + word.length));
    }
  }
  return rereadings;
}

/** Returns the unreadable segments by the name of the field that each most probably holds. */
function assignUnreadableSegments({ card, labelling, choices }) {
  const segmentsByField = new Map();
  const isEmpty = (name) =>
    choices.some(({ path, segments }) => path === name && segments.length === 0);
  for (const segment of card.textSegments.filter(({ isUnreadable }) => isUnreadable)) {
    const getOdds = (name) =>
      (isEmpty(name) ? 1 : MIN_UNREADABLE_LABEL_PROBABILITY) *
      labelling.get(segment)[TEXT_FIELDS[name].label];
    const [fieldName] = Object.keys(TEXT_FIELDS).sort(
      (first, second) => getOdds(second) - getOdds(first),
    );
    segmentsByField.set(fieldName, [...(segmentsByField.get(fieldName) ?? []), segment]);
  }
  // A contact needs a name, and the largest line is the likeliest one.
  if (segmentsByField.size > 0 && isEmpty('fullName') && !segmentsByField.has('fullName')) {
    const segments = [...segmentsByField.values()].flat();
    segmentsByField.set(
      'fullName',
      segments.sort((first, second) => second.size - first.size).slice(0, 1),
    );
  }
  return segmentsByField;
}

/**
 * Returns each Choice of `analysis` with its `choiceFeatures` and `readingFeatures`, and an empty
 * Choice for the items that a list may lack.
 */
export function describeRisks({ card, labelling, choices }) {
  const usedSegments = new Set(choices.flatMap(({ segments }) => segments));
  const unusedSegments = card.textSegments.filter((segment) => !usedSegments.has(segment));
  const describeChoice = createChoiceDescriber({ card, labelling, choices }, unusedSegments);
  const describeReading = createReadingDescriber(card);
  const missingItems = ['phones', 'emails'].map((fieldName) => ({
    fieldName,
    path: fieldName,
    value: '',
    segments: [],
    alternatives: [],
  }));
  return [...choices, ...missingItems].map((choice) => ({
    ...choice,
    remnants: choice.value ? [] : findRemnants(choice.fieldName, unusedSegments, labelling),
    choiceFeatures: SECONDARY_FIELD_NAMES.includes(choice.fieldName)
      ? null
      : describeChoice(choice),
    readingFeatures:
      choice.segments.length > 0 && typeof choice.value === 'string'
        ? describeReading(choice)
        : null,
  }));
}

/** Few cards show these cases, so a fitted weight for them would not be reliable. */
function isAlwaysAmbiguous(fieldName, { mayBeFax, mayBeIdentifier, guess, neighborProbability }) {
  if (fieldName === 'emails') return guess;
  if (fieldName === 'address') return neighborProbability > MAX_UNUSED_ADDRESS_PROBABILITY;
  return mayBeFax || mayBeIdentifier;
}

/** Returns `choice` with its probabilities of being the wrong text, misread, and either. */
function addRisks(choice, weights) {
  const { choiceFeatures, readingFeatures } = choice;
  const choiceRisk = choiceFeatures ? predictProbability(weights.choiceRisk, choiceFeatures) : 0;
  // One wrong character makes a number or a link useless, so its probability bounds the risk.
  const mustBeExact = readingFeatures?.isNumber || readingFeatures?.isLink;
  const minReadingRisk = mustBeExact ? 1 - getMinProbability(choice) : 0;
  const readingRisk = readingFeatures
    ? Math.max(predictProbability(weights.readingRisk, readingFeatures), minReadingRisk)
    : 0;
  return { ...choice, choiceRisk, readingRisk, risk: 1 - (1 - choiceRisk) * (1 - readingRisk) };
}

/** Returns the risk from which a field is flagged on a card whose fields have `risks`. */
function getFlagRisk(risks) {
  const cardRisk = 1 - risks.reduce((probability, risk) => probability * (1 - risk), 1);
  return cardRisk < CARD_FLAG_RISK ? FLAG_RISK : Math.min(FLAG_RISK, Math.max(...risks));
}

function evaluateChoice(choice, linkNames, flagRisk) {
  const { fieldName, value, segments, remnants, choiceFeatures, choiceRisk, readingRisk, risk } =
    choice;
  const candidates = choice.alternatives.filter(
    (candidate) => candidate.value && !(candidate.probability < MIN_ALTERNATIVE_PROBABILITY),
  );
  const otherValues = [
    candidates.map((candidate) => candidate.value),
    listRereadings(choice, linkNames),
  ];
  if (readingRisk > choiceRisk) otherValues.reverse();
  const evidence = {
    lineIndexes: getLineIndexes(value ? segments : (candidates[0]?.segments ?? remnants)),
    alternatives: [...new Set(otherValues.flat())]
      .filter((other) => other !== value)
      .slice(0, MAX_ALTERNATIVE_COUNT),
    risk,
  };
  if (value && VALIDATORS[fieldName]?.(value) === false) return { ...evidence, reason: 'invalid' };
  if (choiceFeatures && isAlwaysAmbiguous(fieldName, choiceFeatures))
    return { ...evidence, reason: 'ambiguous' };
  if (risk < flagRisk) return evidence;
  if (!value) return { ...evidence, reason: 'missing' };
  return { ...evidence, reason: readingRisk > choiceRisk ? 'misread' : 'ambiguous' };
}

/** Returns the `fieldEvidence`, `flaggedFields` and `isReady` of a Classification. */
export function reviewChoices(analysis, weights) {
  const choices = describeRisks(analysis).map((choice) => addRisks(choice, weights));
  const flagRisk = getFlagRisk(choices.map(({ risk }) => risk));
  const fieldEvidence = Object.fromEntries(
    choices.map((choice) => [
      choice.path,
      evaluateChoice(choice, analysis.card.linkNames, flagRisk),
    ]),
  );
  const flagField = (path, properties) => Object.assign(fieldEvidence[path], properties);
  const isFilled = (name) => analysis.choices.some(({ path, value }) => path === name && value);
  if (!isFilled('fullName') && !isFilled('company')) flagField('fullName', { reason: 'missing' });
  for (const [fieldName, segments] of assignUnreadableSegments(analysis)) {
    flagField(fieldName, { reason: 'unreadableScript', lineIndexes: getLineIndexes(segments) });
  }
  const cardProblem = findCardProblem(analysis);
  if (cardProblem) flagField('fullName', { reason: cardProblem });
  const flaggedFields = Object.keys(fieldEvidence).filter((path) => fieldEvidence[path].reason);
  return { fieldEvidence, flaggedFields, isReady: flaggedFields.length === 0 };
}
