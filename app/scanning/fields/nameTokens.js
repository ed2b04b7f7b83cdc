import { toTokenKey } from './credentials';
import { isGivenName, isPersonalName, isSurname } from './lexicon';

const MIN_GLUED_PART_LENGTH = 3;
const LETTER_SPACED_PATTERN = /^(?:\p{L} ){4}/u;
const CASE_BOUNDARY_PATTERN = /(?<=\p{Ll}{2})(?<!\b(?:Mac|Van|Del|Fitz))(?=\p{Lu}[\p{L}.])/gu;
const FULL_STOP_BOUNDARY_PATTERN =
  /(?<=\p{L}{2}\.)(?<!P[hH]\.|E[dD]\.)(?=\p{Lu}\.)|(?<=\.)(?=\p{L}{3})(?!Tech|Com|Arch|Eng|Phil|Kom)/gu;
// An icon or a speck beside the name is read as a digit, a lowercase letter or a CJK character.
const STRAY_CHARACTER_PATTERN =
  /^(?:[\d\p{Ll}] |[@#&+\u3040-\u9fff] ?)(?=\p{Lu}\S* \p{Lu})|(?<=\p{L}{2}) [\d\p{Ll}]$/gu;
const TRANSLATION_PATTERN = /(?<=[A-Za-z]{2}) ?[\u3040-\u9fff][\u3040-\u9fff ]*/g;

/** A name starts with a capital, so a leading "l" is a misread "I". */
export function repairToken(token) {
  return token
    .replace(/^l(?=an$|\.)/, 'I')
    .replace(/(?<=\p{L})0(?=\p{Ll})/gu, 'o')
    .replace(/(?<=\p{Ll})[1I](?!\p{Lu}|\d)/gu, 'l')
    .replace(/(?<=\p{Lu})1(?=\p{Lu})|(?<=\p{Lu}{2})1$/gu, 'I');
}

/** Splits "JANEDOE" where an email's local part or the name lists show the boundary. */
export function splitGluedName(token, localPartWords) {
  const key = toTokenKey(token);
  if (key.length !== token.length || isPersonalName(key)) return [token];
  for (let index = key.length - MIN_GLUED_PART_LENGTH; index >= MIN_GLUED_PART_LENGTH; index -= 1) {
    const [first, last] = [key.slice(0, index), key.slice(index)];
    const isInEmail =
      (localPartWords.includes(first) && (localPartWords.includes(last) || isGivenName(first))) ||
      (isGivenName(first) && [last, first[0] + last].some((word) => localPartWords.includes(word)));
    if (isInEmail || (isGivenName(first) && isSurname(last))) {
      return [token.slice(0, index), token.slice(index)];
    }
  }
  return [token];
}

/** Splits `text` at spaces, including those that recognition dropped. */
export function splitNameTokens(text) {
  return (LETTER_SPACED_PATTERN.test(text) ? text.replace(/ /g, '') : text)
    .replace(STRAY_CHARACTER_PATTERN, '')
    .replace(TRANSLATION_PATTERN, ' ')
    .replace(/ \.(?=\p{Lu}\b)/gu, ' ')
    .replace(CASE_BOUNDARY_PATTERN, ' ')
    .replace(FULL_STOP_BOUNDARY_PATTERN, ' ')
    .replace(/(?<=\p{L})(?=[(“])|(?<=[)”])(?=\p{L})/gu, ' ')
    .split(' ')
    .filter(Boolean);
}
