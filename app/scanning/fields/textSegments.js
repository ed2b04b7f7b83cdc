import { scoreNameWords } from './fullName';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
} from './lexicon';
import { parseName } from './parseName';
import { getStandaloneLabelKind } from './phoneLabels';
import { restoreSpaces } from './restoreSpaces';
import { getMatchRange, replaceText, sliceContent, splitSegments } from './segments';
import { ADDRESS_LABEL_PATTERN } from './vocabulary/addressWords';
import { OTHER_LABELS } from './vocabulary/contactLabels';
import { FINAL_LEGAL_FORMS, LEGAL_FORMS } from './vocabulary/organizations';
import { CJK_PATTERN, hasTerm } from './words';

const MIN_NAME_SCORE = 2.5;
const MIN_PUNCTUATED_NAME_SCORE = 0.5;
const SEPARATOR_PATTERN = /[|•·●▪■◆♦★丨]| \/\/ | [*l] |(?<=[\p{Ll}\d]{2}) I (?=\S{3})/gu;
const SCRIPT_BOUNDARY_PATTERN =
  /(?<=^[\u4e00-\u9fff ]{2,}) ?[(/]? ?(?=[A-Za-z][A-Za-z .,&)-]{4,}$)|(?<=^[A-Za-z .,&-]{5,}) ?[(/]? ?(?=[\u4e00-\u9fff ]{2,}\)?$)/g;
const ICON_PATTERN =
  /^(?:[\u3040-\u9fff] ?(?=[A-Za-z\d][^\u3040-\u9fff]{4,}$)|[a-z@AOQ09] (?=#?\d+\b.*\p{L}{3})|[Q@] |[OQ](?=\p{Lu}\p{Ll}{3}))/u;
const BOUNDARY_PATTERN = / ?[,:/] ?| - | at | ?(?=\()| /g;
const OWNER_LABEL_PATTERN = /^(?:prop|pro|inh|propr)[.:]+ ?/i;

const findMatchRanges = (text, pattern) => [...text.matchAll(pattern)].map(getMatchRange);

function isName(segment, isPunctuated) {
  const name = parseName(segment.text);
  const minScore = isPunctuated ? MIN_PUNCTUATED_NAME_SCORE : MIN_NAME_SCORE;
  return (
    Boolean(name) && name.words.length + name.hasInitial > 1 && scoreNameWords(name) >= minScore
  );
}

/** Whether the parts of a line on both sides of a punctuation mark or space are different fields. */
function areDifferentFields(left, right, isPunctuated) {
  const isCompany = (part) => hasLegalForm(part) && part.words.length > 1;
  if (/\d/.test(right.text)) {
    const isStreetStart = isPunctuated || /^\d/.test(right.text);
    return (
      isStreetStart &&
      !/\d/.test(left.text) &&
      isCompany(left) &&
      (right.words.length > 2 || right.text.startsWith('(')) &&
      !hasLegalForm(right)
    );
  }
  if (hasRole(right) && !hasRole(left) && isName(left, isPunctuated)) {
    return isPunctuated || (isCommonWord(right.words[0]) && !isCommonWord(left.words.at(-1)));
  }
  if (!hasRole(left) || hasRole(right)) return false;
  if (isName(right, isPunctuated))
    return isPunctuated || (isCommonWord(left.words.at(-1)) && !right.words.some(isCommonWord));
  const isInstitution = hasOrganizationWord(right) && !right.words.every(isCommonWord);
  return (
    isPunctuated &&
    (isCompany(right) || isInstitution || (hasDepartmentWord(right) && right.words.length > 1))
  );
}

function findFieldBoundary(segment) {
  const mayStartWithCompany =
    /^\D{5,}\d/.test(segment.text) &&
    [LEGAL_FORMS, FINAL_LEGAL_FORMS].some((forms) => hasTerm(segment.terms, forms));
  if (!hasRole(segment) && !mayStartWithCompany) return [];
  const ranges = findMatchRanges(segment.text, BOUNDARY_PATTERN);
  const isPunctuated = ({ start, end }) =>
    segment.text.slice(start, end) !== ' ' || segment.text[end] === '(';
  const boundary = [
    ...ranges.filter(isPunctuated),
    ...ranges.filter((range) => !isPunctuated(range)),
  ].find((range) => {
    const [left] = sliceContent(segment, 0, range.start);
    const [right] = sliceContent(segment, range.end, segment.text.length);
    return left && right && areDifferentFields(left, right, isPunctuated(range));
  });
  return boundary ? [boundary] : [];
}

function removePrefix(segment, pattern, properties) {
  const match = segment.kind === 'text' && pattern.exec(segment.text);
  if (!match) return [segment];
  return sliceContent(segment, match[0].length, segment.text.length).map((rest) => ({
    ...rest,
    ...properties,
  }));
}

/** Whether `segment` is a label or an icon read as a character, which holds no value. */
function isLabel({ kind, text, words }) {
  if (kind !== 'text') return false;
  const letterCount = words.join('').length;
  const isIcon = letterCount <= 1 && !CJK_PATTERN.test(text.slice(1));
  return (
    isIcon || Boolean(getStandaloneLabelKind(text)) || words.every((word) => OTHER_LABELS.has(word))
  );
}

/** Splits the text that no pattern claimed into one segment per value, without labels and icons. */
export function refineTextSegments(segments) {
  const separatedSegments = splitSegments(segments, ({ text }) =>
    findMatchRanges(text, SEPARATOR_PATTERN),
  )
    .map((segment) =>
      segment.kind === 'text' ? replaceText(segment, restoreSpaces(segment.text)) : segment,
    )
    .flatMap((segment) => removePrefix(segment, ADDRESS_LABEL_PATTERN, { hasAddressLabel: true }))
    .flatMap((segment) => removePrefix(segment, ICON_PATTERN))
    .flatMap((segment) => removePrefix(segment, OWNER_LABEL_PATTERN));
  const singleScriptSegments = splitSegments(separatedSegments, ({ text }) =>
    CJK_PATTERN.test(text) ? findMatchRanges(text, SCRIPT_BOUNDARY_PATTERN).slice(0, 1) : [],
  );
  return splitSegments(singleScriptSegments, findFieldBoundary).filter(
    (segment) => !isLabel(segment),
  );
}
