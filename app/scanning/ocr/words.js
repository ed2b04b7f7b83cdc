import { sumBy } from '../../utils/numbers';
import { isIcon } from './icons';

// A word is { characters, space }: results of `decodeCharacters`, and the space after them or null.

const isSpace = ({ text }) => text === ' ';
const createSpace = ({ step }) => ({ text: ' ', probability: 1, alternatives: [], step });

export const getText = (characters) => characters.map(({ text }) => text).join('');

/** Splits `characters` at spaces and around icons. */
export function splitWords(characters) {
  const words = [];
  characters.forEach((character, index) => {
    const word = words[words.length - 1];
    if (isSpace(character)) {
      if (word && !word.space) word.space = character;
    } else if (
      !word ||
      word.space ||
      isIcon(character.text) ||
      isIcon(characters[index - 1].text)
    ) {
      words.push({ characters: [character], space: null });
    } else {
      word.characters.push(character);
    }
  });
  return words;
}

/** Returns the characters of `words`, with one space between two words. */
export const joinWords = (words) =>
  words.flatMap(({ characters, space }, index) =>
    index === words.length - 1
      ? characters
      : [...characters, space ?? createSpace(characters[characters.length - 1])],
  );

export const getStartStep = ({ characters }) => characters[0].step;
export const getEndStep = ({ characters }) => characters[characters.length - 1].step;

export const countCharacters = (words) => sumBy(words, ({ characters }) => characters.length);

/** Returns the mean probability of the characters of `words`; 0 without any. */
export const getConfidence = (words) =>
  sumBy(words, ({ characters }) => sumBy(characters, ({ probability }) => probability)) /
  Math.max(1, countCharacters(words));

/** Returns the mean number of steps between two characters of a word; NaN without such a pair. */
export const getCharacterPitch = (words) =>
  sumBy(words, (word) => getEndStep(word) - getStartStep(word)) /
  (countCharacters(words) - words.length);
