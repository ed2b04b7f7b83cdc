import { distance } from 'fastest-levenshtein';
import { isCommonWord, isGenericWord, isLegalWord } from './lexicon';
import { CONNECTORS } from './vocabulary/functionWords';
import { toShapes } from './words';

const LETTERS_PER_ERROR = 5;
const MIN_STEM_PART_LENGTH = 3;

/** Whether the folded `text` equals the domain `stem` except for a few misread letters. */
export function isNearStem(text, stem) {
  return (
    stem.length >= LETTERS_PER_ERROR &&
    distance(toShapes(text), toShapes(stem)) <= stem.length / LETTERS_PER_ERROR
  );
}

export function getInitials(words) {
  return words
    .filter((word) => !CONNECTORS.has(word))
    .map((word) => word[0])
    .join('');
}

/** Whether the folded `text` is the initials of the first `words`, except for one misread letter. */
export function isNearAcronym(text, words) {
  const initials = getInitials(words).slice(0, text.length);
  return initials.length === text.length && distance(text, initials) <= Number(text.length > 2);
}

/** Whether `stem` joins the start and some further letters of each word: "apxd", "Apex Dynamics". */
function isContraction(stem, words) {
  const nameWords = words.filter(
    (word) => /^[a-z]+$/.test(word) && !isLegalWord(word) && !CONNECTORS.has(word),
  );
  if (nameWords.length < 2 || nameWords.length > stem.length || stem.length < MIN_STEM_PART_LENGTH)
    return false;
  let rest = stem;
  return (
    nameWords.every((word, index) => {
      if (rest[0] !== word[0]) return false;
      const nextInitial = nameWords[index + 1]?.[0];
      rest = rest.slice(1);
      for (const letter of word.slice(1)) {
        if (rest[0] === letter && letter !== nextInitial) rest = rest.slice(1);
      }
      return true;
    }) && rest === ''
  );
}

/** Scores from 0 to 4.5 how well `words` spell a domain stem: in full, in part or by initials. */
export function scoreStemMatch(words, hyphenatedStem) {
  const stem = hyphenatedStem.replace(/-/g, '');
  const coreWords = words.filter((word) => word.length === 1 || !isLegalWord(word));
  const compactText = coreWords.join('');
  if (compactText.length < 2) return 0;
  const distinctiveText = words.filter((word) => !isGenericWord(word)).join('');
  if ([compactText, distinctiveText, words.join('')].includes(stem)) return 4.5;
  if (isNearStem(compactText, stem)) return 4;
  const initials = getInitials(words);
  if (stem.length > 1 && initials.startsWith(stem)) return 3.5;
  if (compactText.startsWith(stem) || coreWords.some((word) => isNearStem(word, stem))) return 3.5;
  if (stem.startsWith(compactText) || (stem.length > 3 && compactText.includes(stem))) return 3;
  if (initials.length > 2 && stem.startsWith(initials)) return 2.5;
  if (isContraction(stem, words)) return 2.5;
  const isInStem = (word) =>
    word.length >= MIN_STEM_PART_LENGTH &&
    (isGenericWord(word) || isCommonWord(word) ? stem.startsWith(word) : stem.includes(word));
  return coreWords.some(isInStem) ? 2.5 : 0;
}
