import { isPersonalName } from './lexicon';
import { HONORIFICS, POST_NOMINALS } from './vocabulary/nameAffixes';
import { splitWords } from './words';

const ABBREVIATION_PATTERN = /^\p{Lu}(?:\p{L}{0,3}\.)+\p{L}{1,5}\.?$|^\p{Lu}{2}\p{L}{0,5}$/u;

export const toTokenKey = (token) => splitWords(token).join('');

const isDegree = (token) => POST_NOMINALS.has(toTokenKey(token));

function isKnownCredential(token) {
  const words = splitWords(token);
  return (
    isDegree(token) ||
    /^Dipl(?:\.-?|om-)\p{L}/iu.test(token) ||
    (words.length > 0 && words.every((word) => HONORIFICS.has(word)))
  );
}

/** Whether `token` has the form of "FRSA" or "M.Kom", as degrees that no list holds do. */
export function isAbbreviation(token) {
  return ABBREVIATION_PATTERN.test(token);
}

/** Whether `text` holds only degrees, certifications and honorifics: "M.B.B.S., M.S. (Ortho)". */
export function isCredentialList(text) {
  const tokens = text.replace(/\([^)]*\)?/g, ' ').match(/[^ ,/&]+/g);
  if (!tokens) return false;
  if (isDegree(tokens.join('')) || tokens.every(isKnownCredential)) return true;
  // Uppercase names look like abbreviations too, but have no commas or mixed case.
  const mayHaveUnknownDegree =
    isDegree(tokens[0]) && /,|\p{Ll}\.?\p{Lu}|\p{Lu}{2}\p{Ll}/u.test(text);
  const isCredential = (token) =>
    isKnownCredential(token) ||
    (isAbbreviation(token) && !isPersonalName(splitWords(token).at(-1)));
  return mayHaveUnknownDegree && tokens.every(isCredential);
}
