import { sumBy } from '../../../utils/numbers';
import { extractDigits, foldText } from '../../../utils/text';
import { listCardLetters } from './languages';
import { isInLink, scoreReading } from './scoreReading';

// A repair only chooses among the readings that the recognizer found plausible.

const MAX_READING_COUNT = 12;
// A word with an uncertain character must not become regular just by losing it.
const DELETION_ODDS = 0.2;
const MAX_DELETED_PROBABILITY = 0.9;
const MIN_REPEATED_WORD_PROBABILITY = 0.8;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;
const WORDS_PATTERN = /^[\p{L}\p{M}\p{N}]+(?: [\p{L}\p{M}\p{N}]+)*$/u;
const EMAIL_WITHOUT_AT_SIGN_PATTERN =
  /^(?!.*(?:@|www|\/))(?:.*[ :])?[\w.-]{2,}\n[a-z\d-]{2,}(?:\.[a-z]{2,})+$/is;

const joinTexts = (characters) => characters.map(({ text }) => text).join('');
const getMinProbability = (characters) =>
  Math.min(...characters.map(({ probability }) => probability));
const isCertain = (characters) => getMinProbability(characters) >= MIN_REPEATED_WORD_PROBABILITY;

/**
 * Returns a key that is equal for readings of the same value. It omits letter case, punctuation
 * outside a link, and the spaces in a number.
 */
function getReadingKey(text, context) {
  if (isInLink(context)) return text.toLowerCase();
  if (!/\p{L}/u.test(text)) return extractDigits(text);
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function normalizeText(text) {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .replace(/\s/g, ' ');
}

/** A line without `characters` has no alternatives, and one probability for all its text. */
function listCharacters({ text, characters, confidence = 1, minConfidence = 1 }) {
  if (characters) return characters;
  return [...text.normalize('NFC')].map((character) => ({
    text: character,
    probability: Math.min(confidence, minConfidence),
    alternatives: [],
  }));
}

/** Chooses "@" for a character in whose position it is plausible and completes an email address. */
function restoreAtSign(characters) {
  return characters.map((character, index) => {
    const atSign = character.alternatives.find(({ text }) => text === '@');
    if (!atSign || character.text === '.') return character;
    const text = `${joinTexts(characters.slice(0, index))}\n${joinTexts(characters.slice(index + 1))}`;
    return EMAIL_WITHOUT_AT_SIGN_PATTERN.test(text) ? { ...atSign, alternatives: [] } : character;
  });
}

/** Returns runs of letters and digits, and each other character alone. */
function groupIntoWords(characters) {
  const groups = [];
  let isInWord = false;
  for (const character of characters) {
    const isWordCharacter = WORD_CHARACTER_PATTERN.test(character.text);
    if (isWordCharacter && isInWord) groups.at(-1).push(character);
    else groups.push([character]);
    isInWord = isWordCharacter;
  }
  return groups;
}

/** Returns the readings of `character`. Context cannot delete a probable one. */
function listCharacterReadings(character) {
  const isDeletable = character.probability <= MAX_DELETED_PROBABILITY;
  return [character, ...character.alternatives.filter(({ text }) => text || isDeletable)];
}

/** Returns the most probable { text, probability } readings of a word. */
function listReadings(characters) {
  return characters.reduce(
    (readings, character) =>
      readings
        .flatMap((reading) =>
          listCharacterReadings(character).map(({ text, probability }) => ({
            text: reading.text + text,
            probability: reading.probability * probability,
          })),
        )
        .sort((first, second) => second.probability - first.probability)
        .slice(0, MAX_READING_COUNT),
    [{ text: '', probability: 1 }],
  );
}

/** Returns { text, probability, alternativeWord } for the reading that fits `context` best. */
function chooseReading(characters, context) {
  const isCamelCase = /\p{Ll}\p{Lu}/u.test(joinTexts(characters));
  const readings = listReadings(characters).map(({ text, probability }, index) => {
    const isEligible =
      index === 0 || (WORDS_PATTERN.test(text) && !(isCamelCase && text.includes(' ')));
    const score = isEligible ? scoreReading(text, context) : 0;
    const deletionOdds = text.length < characters.length ? DELETION_ODDS : 1;
    return { text, probability, isEligible, odds: probability * Math.exp(score) * deletionOdds };
  });
  readings.sort((first, second) => second.odds - first.odds);
  const best = readings.find(({ isEligible }) => isEligible);
  const bestKey = getReadingKey(best.text, context);
  const conflicting = readings.filter(({ text }) => getReadingKey(text, context) !== bestKey);
  // The readings that are not listed count as one without any evidence.
  const unlistedOdds = Math.max(0, 1 - sumBy(readings, ({ probability }) => probability));
  const totalOdds = sumBy(readings, ({ odds }) => odds) + unlistedOdds;
  return {
    text: best.text,
    probability: 1 - (sumBy(conflicting, ({ odds }) => odds) + unlistedOdds) / totalOdds,
    alternativeWord: conflicting.find(({ isEligible }) => isEligible)?.text,
  };
}

function repairLine(line, cardContext) {
  const characters = restoreAtSign(listCharacters(line));
  let textAfter = joinTexts(characters);
  let text = '';
  const readings = [];
  for (const group of groupIntoWords(characters)) {
    const word = joinTexts(group);
    textAfter = textAfter.slice(word.length);
    const isChoice =
      WORD_CHARACTER_PATTERN.test(word) &&
      group.some(({ alternatives }) => alternatives.length > 0);
    const ownTerm = isCertain(group) && foldText(word);
    const isRepeated = (term) => cardContext.countWord(term) > (term === ownTerm ? 1 : 0);
    const { text: choice, ...reading } = isChoice
      ? chooseReading(group, { ...cardContext, textBefore: text, textAfter, isRepeated })
      : { text: word, probability: getMinProbability(group) };
    const normalizedText = normalizeText(choice);
    if (normalizedText === ' ' && (text === '' || text.endsWith(' '))) continue;
    text += normalizedText;
    while (readings.length < text.length) readings.push(reading);
  }
  const { length } = text.trimEnd();
  return { ...line, text: text.slice(0, length), readings: readings.slice(0, length) };
}

/**
 * Returns `lines` with the `text` that context finds most likely, and with the `readings` of a
 * Segment.
 */
export function repairLines(lines) {
  const cardText = lines.map(({ text }) => text).join('\n');
  const wordCounts = new Map();
  for (const characters of lines.map(listCharacters).flatMap(groupIntoWords).filter(isCertain)) {
    const word = foldText(joinTexts(characters));
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }
  const cardContext = {
    cardLetters: listCardLetters(cardText),
    countWord: (word) => wordCounts.get(word) ?? 0,
  };
  return lines.map((line) => repairLine(line, cardContext));
}
