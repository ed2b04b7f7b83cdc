import { findCjkBoundary } from './cjkName';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isPlace,
  isRoleWord,
} from './lexicon';
import { isClearGivenName, scoreNameWords } from './nameScores';
import { parseName } from './parseName';
import { startsWithIdentifier } from './phoneLabels';
import { findMatchRanges, sliceContent } from './segments';
import { FINAL_LEGAL_FORMS, INSTITUTION_WORDS, LEGAL_FORMS } from './vocabulary/organizations';
import { ROLE_MODIFIERS } from './vocabulary/roles';
import { CJK_PATTERN, hasTerm } from './words';

const MIN_NAME_SCORE = 2.5;
const MIN_PUNCTUATED_NAME_SCORE = 0.5;
const PUNCTUATION_PATTERN = / ?[,:/] ?| - | at | ?(?=\()/g;

const UNIT_LEADER_PATTERN = /^(?:deputy )?(?:chief|head|chair|dean|director)$/i;

const isCompany = (part) => hasLegalForm(part) && part.words.length > 1;

function isName(part, isPunctuated) {
  const name = parseName(part.text);
  const minScore = isPunctuated ? MIN_PUNCTUATED_NAME_SCORE : MIN_NAME_SCORE;
  return (
    Boolean(name) &&
    !name.hasUnknownSuffix &&
    name.words.length + name.hasInitial > 1 &&
    scoreNameWords(name) >= minScore
  );
}

/** "Professional Services" after a title is its area, whereas "Lakeside School" is the employer. */
function isUnitOrEmployer(part, leadsUnit) {
  if (part.words.length < 2) return false;
  const isArea =
    INSTITUTION_WORDS.has(part.words[0]) &&
    part.words.slice(1).every((word) => ROLE_MODIFIERS.has(word));
  if (isCompany(part) || (hasTerm(part.terms, INSTITUTION_WORDS) && !isArea)) return true;
  // "Chief, Planning Division" names the unit that its holder leads.
  if (leadsUnit && hasDepartmentWord(part)) return false;
  const hasProperName =
    hasOrganizationWord(part) &&
    !part.words.every((word) => isCommonWord(word) || word.endsWith('ing'));
  return !hasRole(part) && (hasProperName || hasDepartmentWord(part));
}

function isCompanyBeforeNumber(left, right, isPunctuated) {
  if (/\d/.test(left.text) || !/\d/.test(right.text) || !isCompany(left) || hasLegalForm(right))
    return false;
  return (
    (isPunctuated || /^\d/.test(right.text)) &&
    (right.words.length > 2 || right.text.startsWith('('))
  );
}

/** Whether the parts of a line on both sides of a punctuation mark or space are different fields. */
function areDifferentFields(left, right, isPunctuated) {
  if (isCompanyBeforeNumber(left, right, isPunctuated)) return true;
  if (!hasRole(left)) {
    const hasWordBoundary =
      isCommonWord(right.words[0] ?? '') && !isCommonWord(left.words.at(-1) ?? '');
    const isGivenNameOnly =
      left.words.length === 1 &&
      isClearGivenName(left.words[0]) &&
      !isPlace(left.words[0]) &&
      right.words.every((word) => isRoleWord(word) || ROLE_MODIFIERS.has(word));
    return (
      hasRole(right) &&
      (isPunctuated || hasWordBoundary) &&
      (isGivenNameOnly || isName(left, isPunctuated))
    );
  }
  if (
    isPunctuated &&
    (isUnitOrEmployer(right, UNIT_LEADER_PATTERN.test(left.text)) ||
      startsWithIdentifier(right.text))
  )
    return true;
  const hasWordBoundary = isCommonWord(left.words.at(-1) ?? '') && !right.words.some(isCommonWord);
  return !hasRole(right) && (isPunctuated || hasWordBoundary) && isName(right, isPunctuated);
}

/** Returns a list with the first boundary in a line such as "Name, Title" or "Company, Street". */
export function findFieldBoundary(segment) {
  const { text, terms } = segment;
  const mayStartWithCompany =
    /^\D{5,}\d/.test(text) && (hasTerm(terms, LEGAL_FORMS) || hasTerm(terms, FINAL_LEGAL_FORMS));
  if (!hasRole(segment) && !mayStartWithCompany) return [];
  if (CJK_PATTERN.test(text)) {
    const cjkBoundary = findCjkBoundary(text);
    if (cjkBoundary) return [cjkBoundary];
  }
  const findBoundary = (pattern, isPunctuated) =>
    findMatchRanges(text, pattern).find(({ start, end }) => {
      const [left] = sliceContent(segment, 0, start);
      const [right] = sliceContent(segment, end, text.length);
      return left && right && areDifferentFields(left, right, isPunctuated);
    });
  const boundary = findBoundary(PUNCTUATION_PATTERN, true) ?? findBoundary(/ /g, false);
  return boundary ? [boundary] : [];
}
