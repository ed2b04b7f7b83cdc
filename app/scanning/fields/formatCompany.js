import { isCommonWord } from './lexicon';
import { isNearStem } from './stemMatch';
import { COMPANY_LABEL_PATTERN } from './vocabulary/organizations';
import { isUppercase } from './words';

const MIN_RESPELLED_LENGTH = 5;

const capitalize = (word) => word.replace(/^./, (letter) => letter.toUpperCase());

/** Logos use stylized letters, so a nearly equal domain stem is the better spelling. */
function respellLogo(text, stems) {
  if (!/^[a-z\d]+$/i.test(text) || text.length < MIN_RESPELLED_LENGTH) return text;
  const word = text.toLowerCase();
  const stem = stems.find(
    (candidate) =>
      !candidate.includes('-') &&
      !candidate.includes(word) &&
      !word.startsWith(candidate) &&
      isNearStem(word, candidate),
  );
  if (!stem || stems.includes(word)) return text;
  return isUppercase(text) ? stem.toUpperCase() : capitalize(stem);
}

export function formatCompany(segments, stems) {
  const text = segments
    .map((segment) => segment.text)
    .join(' ')
    .replace(COMPANY_LABEL_PATTERN, '')
    .replace(/^(?:\p{L} ){3,}\p{L}\b/u, (letters) => letters.replace(/ /g, ''))
    .replace(/(?<=\p{L}{2}[,.]|[a-z]{2})(?=(?:Ltd|LTD|Inc|INC|LL[CP]|GmbH|Pvt)\b)/gu, ' ')
    .replace(/[ ,:-]+$/, '');
  return text.replace(/^\S+/, (word) =>
    isCommonWord(word.toLowerCase()) ? word : respellLogo(word, stems),
  );
}

/** Returns "Blue Harbor" for the domain stem "blue-harbor". */
export function formatStem(stem) {
  return stem.split('-').map(capitalize).join(' ');
}
