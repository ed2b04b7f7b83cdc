import { sumBy } from '../../utils/numbers';
import { decodeCharacters, listCandidates, selectAlternatives } from './decodeCharacters';
import { getHomoglyph, isVietnameseLetter } from './homoglyphs';
import { CJK } from './modelFormat';
import { findCardAlphabet, resolveHomoglyphs } from './resolveHomoglyphs';
import { getConfidence, getEndStep, getStartStep, getText, splitWords } from './words';

// In expected steps of UNKNOWN from the Latin head. The script head reads a line from the first
// value, and on a card with text in another script from the second.
const MIN_UNKNOWN_STEPS = 0.7;
const MIN_UNKNOWN_STEPS_ON_SCRIPT_CARD = 0.05;
// In letters outside the Latin head's alphabet, weighted by the certainty of both heads.
const MIN_LINE_EVIDENCE = 0.8;
const MIN_CARD_EVIDENCE = 3;
// A blurred or cut Latin letter can resemble another script's, so one such letter is not enough.
const OTHER_SCRIPT_WEIGHT = 0.65;
// Letters that look like a digit, or Latin in either case, are weaker still.
const HOMOGLYPH_WEIGHT = 0.15;
const DIGIT_LIKE_LETTERS = 'ЗзбЧΘθ';
const LATIN_DOMAIN_PATTERN = /^(www\.|[!-~]+@).*\.[a-z]{2,}$/;
// From this share of UNKNOWN steps, the Latin reading is never used.
const MIN_UNKNOWN_SHARE = 0.6;
// In expected steps of UNKNOWN from the script head. A line is six steps high.
const MIN_UNREADABLE_STEPS = 6;
// Unreadable lines are artwork unless the card has this many such steps, or one of the lines has
// this share of them or holds a readable word.
const MIN_CARD_UNREADABLE_STEPS = 15;
const MIN_UNREADABLE_SHARE = 0.8;
// The words that an unreadable line keeps.
const MIN_KEPT_CONFIDENCE = 0.9;
const MAX_KEPT_UNKNOWN_PROBABILITY = 0.75;
const KEPT_WORD_PATTERN = /^(?=.*\d|.{3})[!-~]+$/;
// The letters that the Latin head lacks.
const SCRIPT_LETTER_PATTERN = /[ƠơƯưĨĩŨũΆ-ӿẠ-ỹぁ-ー\u4E00-\u9FFF가-힣]/;

const isScriptLetter = ({ text }) => SCRIPT_LETTER_PATTERN.test(text);
const listScriptLetters = (words) =>
  words.flatMap(({ characters }) => characters.filter(isScriptLetter));
const countUnknownSteps = ({ unknownProbabilities }) =>
  unknownProbabilities.data.reduce((sum, probability) => sum + probability);

/** Returns the highest probability of UNKNOWN within one step of `step`. */
const getUnknownProbability = ({ unknownProbabilities }, step) =>
  Math.max(...unknownProbabilities.data.subarray(Math.max(0, step - 1), step + 2));

function getEvidenceWeight(letter) {
  const isHomoglyph =
    DIGIT_LIKE_LETTERS.includes(letter) || getHomoglyph(letter.toUpperCase(), 'latin');
  if (isHomoglyph) return HOMOGLYPH_WEIGHT;
  return isVietnameseLetter(letter) ? 1 : OTHER_SCRIPT_WEIGHT;
}

async function identifyCjkCharacters(runModel, characters, inputs) {
  const cjkCharacters = characters.filter(({ text }) => text === CJK);
  if (cjkCharacters.length === 0) return characters;
  const data = Int32Array.from(cjkCharacters, ({ step }) => step);
  const outputs = await runModel('cjk', {
    ...inputs,
    steps: { type: 'int32', data, dims: [data.length] },
  });
  return characters.map((character) => {
    if (character.text !== CJK) return character;
    const [best, ...others] = listCandidates(outputs, cjkCharacters.indexOf(character)).map(
      ({ text, probability }) => ({ text, probability: probability * character.probability }),
    );
    return {
      ...character,
      ...best,
      alternatives: selectAlternatives([...others, ...character.alternatives]),
    };
  });
}

/** The Latin head reads Latin words better, so its addresses and more probable words are kept. */
function preferLatinWord(word, latinWords) {
  const latinWord = latinWords.find(
    (other) =>
      Math.abs(getStartStep(other) - getStartStep(word)) <= 1 &&
      Math.abs(getEndStep(other) - getEndStep(word)) <= 1,
  );
  if (!latinWord) return word;
  const isBetter = word.characters.some(isScriptLetter)
    ? LATIN_DOMAIN_PATTERN.test(getText(word.characters))
    : getConfidence([latinWord]) > getConfidence([word]);
  return isBetter ? { ...word, characters: latinWord.characters } : word;
}

const isKeptWord = (word, { unknownProbabilities }) =>
  KEPT_WORD_PATTERN.test(getText(word.characters)) &&
  getConfidence([word]) >= MIN_KEPT_CONFIDENCE &&
  word.characters.every(
    ({ step }) => unknownProbabilities.data[step] < MAX_KEPT_UNKNOWN_PROBABILITY,
  );

/** Resolves to the script head's `{ words, evidence, isUnreadable }` for a line with Latin words. */
async function readWithScriptHead(runModel, { outputs: latinOutputs, words: latinWords }) {
  const { features, encodings } = latinOutputs;
  const outputs = await runModel('scripts', { features });
  const decoded = decodeCharacters(outputs);
  if (
    Math.min(countUnknownSteps(outputs), countUnknownSteps(latinOutputs)) >= MIN_UNREADABLE_STEPS
  ) {
    const words = splitWords(decoded).filter((word) => isKeptWord(word, outputs));
    return { words, evidence: 0, isUnreadable: true };
  }
  const characters = await identifyCjkCharacters(runModel, decoded, {
    encodings,
    embeddings: outputs.embeddings,
  });
  const words = splitWords(characters).map((word) => preferLatinWord(word, latinWords));
  const evidence = sumBy(
    listScriptLetters(words),
    ({ text, probability, step }) =>
      getEvidenceWeight(text) * probability ** 2 * getUnknownProbability(latinOutputs, step),
  );
  return { words, evidence, isUnreadable: false };
}

const getUnknownShare = ({ outputs }) =>
  countUnknownSteps(outputs) / outputs.unknownProbabilities.data.length;

function hasUnreadableText(lines) {
  const unreadableLines = lines.filter(({ isUnreadable }) => isUnreadable);
  return (
    sumBy(unreadableLines, ({ outputs }) => countUnknownSteps(outputs)) >=
      MIN_CARD_UNREADABLE_STEPS ||
    unreadableLines.some(
      (line) => line.words.length > 0 || getUnknownShare(line) >= MIN_UNREADABLE_SHARE,
    )
  );
}

const applyScriptReading = (line, { words, isUnreadable }) => ({
  ...line,
  words,
  isUnreadable,
  isScript: true,
});

/**
 * Decodes the `outputs` that the model `recognition` gave for `line`, and reads it with the script
 * head if needed. Resolves to `line` with its `words`.
 */
export async function decodeLine(runModel, line) {
  const latinLine = { ...line, words: splitWords(decodeCharacters(line.outputs)) };
  if (countUnknownSteps(line.outputs) < MIN_UNKNOWN_STEPS) return latinLine;
  const scriptReading = await readWithScriptHead(runModel, latinLine);
  const isScript =
    scriptReading.isUnreadable ||
    scriptReading.evidence >= MIN_LINE_EVIDENCE ||
    getUnknownShare(line) >= MIN_UNKNOWN_SHARE;
  return {
    ...(isScript ? applyScriptReading(latinLine, scriptReading) : latinLine),
    scriptReading,
  };
}

async function reviseLatinLine(runModel, line) {
  if (countUnknownSteps(line.outputs) < MIN_UNKNOWN_STEPS_ON_SCRIPT_CARD) return line;
  const reading = line.scriptReading ?? (await readWithScriptHead(runModel, line));
  return listScriptLetters(reading.words).length > 0 ? applyScriptReading(line, reading) : line;
}

/**
 * Resolves to the `lines` of one card from `decodeLine`, revised with what the other lines show: a
 * word such as "MAPIA" is Greek on a Greek card.
 */
export async function reviseScripts(runModel, lines) {
  const scriptLines = lines.filter(({ isScript }) => isScript);
  const isScriptCard =
    sumBy(scriptLines, ({ scriptReading }) => scriptReading.evidence) >= MIN_CARD_EVIDENCE;
  const cardAlphabet = findCardAlphabet(scriptLines.flatMap(({ words }) => words));
  const reportsUnreadableLines = hasUnreadableText(lines);
  const revisedLines = [];
  for (const line of lines) {
    const revisedLine =
      isScriptCard && !line.isScript ? await reviseLatinLine(runModel, line) : line;
    const words = revisedLine.isScript
      ? resolveHomoglyphs(revisedLine.words, cardAlphabet)
      : revisedLine.words;
    revisedLines.push({
      ...revisedLine,
      words,
      isUnreadable: reportsUnreadableLines && revisedLine.isUnreadable,
    });
  }
  return revisedLines;
}
