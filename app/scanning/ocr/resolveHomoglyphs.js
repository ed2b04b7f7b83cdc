import { sumBy } from '../../utils/numbers';
import { selectAlternatives } from './decodeCharacters';
import { getHomoglyph, isVietnameseLetter } from './homoglyphs';
import { getText } from './words';

// Keeps a letter that has no reading in a script from ruling that script out altogether.
const MIN_SHAPE_PROBABILITY = 0.001;
// Tie breakers for a word that fits both alphabets, in units of log probability. The recognizer's
// own choice wins unless the rest of the line is in the card's alphabet.
const RECOGNIZER_WEIGHT = 0.5;
const LINE_WEIGHT = 0.4;
const CARD_WEIGHT = 0.2;
// Russian and Bulgarian lack these letters, so they stand for Latin ones more often than not.
const RARE_LETTER_PATTERN = /[ІЈіј]/;
const RARE_LETTER_WEIGHT = -0.3;
const INTERNET_ADDRESS_PATTERN = /@|:\/\/|www\./;

// Katakana, each followed by the Han character of the same shape.
const KATAKANA_PAIRS = ['カ力', 'エ工', 'ロ口', 'タ夕', 'ニ二', 'ト卜', 'ハ八', 'ナ十', 'ー一'];
// Standard spelling has no use for these. Each precedes its full-size form in Unicode.
const SMALL_HIRAGANA = 'ぁぃぅぇぉゎ';
const KATAKANA_PATTERN = /[ァ-ー]/;
const KANA_PATTERN = /[ぁ-ー]/;
const HAN_PATTERN = /[\u4E00-\u9FFF]/;

function getAlphabet(letter) {
  if (/^[A-Za-zÀ-ɏḀ-ỿ]/.test(letter)) return 'latin';
  if (/^[Ѐ-ӿ]/.test(letter)) return 'cyrillic';
  return /^[Ά-ώ]/.test(letter) ? 'greek' : undefined;
}

const convertLetter = (letter, alphabet) =>
  getAlphabet(letter) === alphabet ? letter : getHomoglyph(letter, alphabet);

const isDistinctLetter = ({ text }, alphabet) =>
  getAlphabet(text) === alphabet && !getHomoglyph(text, 'latin');

/** Returns the character with only its readings in `alphabet`, or undefined if it has none. */
function convertCharacter(character, alphabet) {
  const probabilityByText = new Map();
  for (const { text, probability } of [character, ...character.alternatives]) {
    const converted = getAlphabet(text) && text.length === 1 ? convertLetter(text, alphabet) : text;
    if (converted === undefined) continue;
    probabilityByText.set(converted, (probabilityByText.get(converted) ?? 0) + probability);
  }
  const readings = [...probabilityByText]
    .map(([text, probability]) => ({ text, probability: Math.min(1, probability) }))
    .sort((first, second) => second.probability - first.probability);
  const best = readings.find(({ text }) => text.length === 1 && getAlphabet(text));
  const alternatives = selectAlternatives(readings.filter((reading) => reading !== best));
  return best && { ...character, ...best, alternatives };
}

function convertLetters(letters, alphabet, bonus) {
  const converted = letters.map((letter) => convertCharacter(letter, alphabet));
  const chosenCount = letters.filter(({ text }) => getAlphabet(text) === alphabet).length;
  return {
    letters: converted.map((letter, index) => letter ?? letters[index]),
    score:
      sumBy(converted, (letter) => Math.log(letter?.probability ?? MIN_SHAPE_PROBABILITY)) +
      (RECOGNIZER_WEIGHT * chosenCount) / letters.length +
      sumBy(converted, (letter) =>
        RARE_LETTER_PATTERN.test(letter?.text) ? RARE_LETTER_WEIGHT : 0,
      ) +
      bonus,
  };
}

/** Most Cyrillic capitals differ from their lowercase form in size only, so a word can mix them up. */
function unifyCase(letters) {
  const isUppercase = ({ text }) => text !== text.toLowerCase();
  const uppercaseCount = letters.filter(isUppercase).length;
  const isMostlyUppercase = letters.length > 3 && uppercaseCount > letters.length / 2;
  return letters.map((letter, index) => {
    const text = isMostlyUppercase ? letter.text.toUpperCase() : letter.text.toLowerCase();
    const alternative = letter.alternatives.find((reading) => reading.text === text);
    const isKept = !alternative || (!isMostlyUppercase && (index === 0 || letters.length <= 3));
    if (isKept) return letter;
    return {
      ...letter,
      text,
      probability: letter.probability + alternative.probability,
      alternatives: letter.alternatives.filter((reading) => reading !== alternative),
    };
  });
}

/** Applies `convertRun` to each run of letters in `characters`. */
function mapLetterRuns(characters, convertRun) {
  const runs = [];
  characters.forEach((character, index) => {
    const continuesRun =
      index > 0 && getAlphabet(character.text) && getAlphabet(characters[index - 1].text);
    if (continuesRun) runs[runs.length - 1].push(character);
    else runs.push([character]);
  });
  return runs.flatMap((run) => (getAlphabet(run[0].text) ? convertRun(run) : run));
}

function resolveKana(character, index, characters) {
  if (SMALL_HIRAGANA.includes(character.text)) {
    return { ...character, text: String.fromCodePoint(character.text.codePointAt(0) + 1) };
  }
  const [before, after] = [index - 1, index + 1].map(
    (neighbor) => characters[neighbor]?.text ?? '',
  );
  const isLongVowel =
    'ー一-'.includes(character.text) &&
    KATAKANA_PATTERN.test(before) &&
    !/[\d\u4E00-\u9FFFA-Za-z]/.test(after);
  if (isLongVowel) return { ...character, text: 'ー' };
  if (character.text === 'ー' && /\d/.test(before)) return { ...character, text: '-' };
  const [katakana, han] = KATAKANA_PAIRS.find((pair) => pair.includes(character.text)) ?? '';
  if (!han) return character;
  if (KATAKANA_PATTERN.test(before) && KATAKANA_PATTERN.test(after))
    return { ...character, text: katakana };
  // One katakana is no word, but ー also lengthens a hiragana.
  const excludedPattern = katakana === 'ー' ? KANA_PATTERN : KATAKANA_PATTERN;
  const isAmongHan = HAN_PATTERN.test(before + after) && !excludedPattern.test(before + after);
  return isAmongHan ? { ...character, text: han } : character;
}

/** Returns the alphabet with the most letters of its own in `words`; Vietnamese ones are 'latin'. */
export function findCardAlphabet(words) {
  const characters = words.flatMap((word) => word.characters);
  const [cyrillicCount, greekCount] = ['cyrillic', 'greek'].map(
    (alphabet) => characters.filter((character) => isDistinctLetter(character, alphabet)).length,
  );
  const vietnameseCount = characters.filter(({ text }) => isVietnameseLetter(text)).length;
  if (Math.max(cyrillicCount, greekCount) <= vietnameseCount) return 'latin';
  return cyrillicCount >= greekCount ? 'cyrillic' : 'greek';
}

/**
 * Puts each run of letters in the `words` of one line wholly into Latin or into `cardAlphabet`, and
 * chooses between katakana and Han characters of one shape by their neighbors.
 */
export function resolveHomoglyphs(words, cardAlphabet) {
  const isLineInAlphabet = words.some(({ characters }) =>
    characters.some((character) => isDistinctLetter(character, cardAlphabet)),
  );
  return words.map((word) => {
    const isAddress = INTERNET_ADDRESS_PATTERN.test(getText(word.characters));
    const bonus = isAddress ? -1 : CARD_WEIGHT + (isLineInAlphabet ? LINE_WEIGHT : 0);
    const characters = mapLetterRuns(word.characters, (letters) => {
      const latin = convertLetters(letters, 'latin', 0);
      const other = convertLetters(letters, cardAlphabet, bonus);
      return other.score > latin.score && cardAlphabet !== 'latin'
        ? unifyCase(other.letters)
        : latin.letters;
    });
    return { ...word, characters: characters.map(resolveKana) };
  });
}
