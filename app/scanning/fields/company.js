import { listLineGroups } from './companyLines';
import { isCredentialList } from './credentials';
import { formatCompany, formatStem } from './formatCompany';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isGenericWord,
  isLegalWord,
  isPlace,
} from './lexicon';
import { isClearName } from './nameScores';
import { getLowestConfidence, weighSignals } from './signals';
import { scoreStemMatch } from './stemMatch';
import { SCHEDULE_WORDS } from './vocabulary/contactLabels';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import {
  COMPANY_LABEL_PATTERN,
  INSTITUTION_WORDS,
  PARENT_INSTITUTION_WORDS,
} from './vocabulary/organizations';
import { ROLE_MODIFIERS } from './vocabulary/roles';
import { CJK_PATTERN, countMatches, hasTerm, listTerms } from './words';

const WEIGHTS = {
  isLegalName: 4,
  hasLabel: 3,
  hasOrganizationWord: 1.25,
  isNamedOrganization: 0.75,
  stemScore: 1,
  sizeScore: 1,
  isAboveAddress: 1,
  isBelowTitle: 0.75,
  // A university or ministry is the employer, rather than its center or laboratory.
  isParentInstitution: 1,
  // With no domain to go by, a capitalized phrase is the best guess.
  isUnconfirmedName: 0.55,
  isOnlyLegalForm: -4,
  isGeneric: -2,
  isTradeDescription: -1,
  hasSloganWord: -1,
  isSlogan: -2,
  isSentence: -1,
  isAffiliation: -6,
  isDepartment: -2.5,
  hasRoleWord: -0.5,
  isRole: -1.5,
  isDetail: -2,
  listSeparatorCount: -1,
  excessWordCount: -0.6,
  isTooShort: -2,
  isUnfinished: -1.5,
  isCredential: -3,
  isPersonName: -1.25,
  // With no domain to go by, the most prominent text names the business.
  isLargestText: 0.75,
  // A bilingual card gives its Latin name.
  isCjk: -1.5,
  uncertainty: -3,
};
const BASE_SCORE = -0.5;
const DOMAIN_FALLBACK_SCORE = 0.6;
const MIN_JOINED_SCORE = 0.75;
const MIN_FULL_STEM_SCORE = 4;
const WEBMAIL_MATCH_RATIO = 0.6;
const MAX_USUAL_WORD_COUNT = 5;
const MAX_SUBTITLE_SIZE_RATIO = 0.7;
const MIN_LETTER_COUNT = 3;
const AFFILIATION_PATTERN =
  /^\(?an? .* (?:company|enterprise|business|brand|venture|undertaking)\b|\b(?:(?:managed|operated|owned|powered|printed|designed) by|offered through|(?:member|division|subsidiary|part|affiliate|unit) of the .* group|an? (?:\w+ )?(?:member|division|subsidiary|affiliate|unit) of)\b/i;
const GOVERNMENT_DEPARTMENT_PATTERN =
  /\b(?:U\. ?S\.?|United States|State|County|City|Police|Fire) Department/i;
const TITLE_CASE_PATTERN = /^\p{Lu}.* \p{Lu}\S+$/u;
const SENTENCE_CASE_PATTERN = /^\S+ (?:.* )?\p{Ll}{5}/u;

/** A logo repeats the distinctive start of the full name, which then takes its prominence. */
function isLogoOf(segment, nameWords) {
  const logoText = segment.words.join('');
  const nameText = nameWords.join('').replace(/^the/, '');
  return (
    logoText.length >= MIN_LETTER_COUNT &&
    !segment.words.every(isGenericWord) &&
    nameText.startsWith(logoText)
  );
}

/** Whether the text gives numbers, opening hours or a heading rather than a name. */
function isDetail({ text, words }) {
  const scheduleWordCount = words.filter((word) => SCHEDULE_WORDS.has(word)).length;
  return /\d{3}|[:!?@]/.test(text) || scheduleWordCount + /\d/.test(text) > 1;
}

/** Whether the last line is small print, which only lies between the name and the address. */
function endsWithSubtitle(segments) {
  const last = segments.at(-1);
  return last.size < MAX_SUBTITLE_SIZE_RATIO * segments[0].size && !last.words.some(isGenericWord);
}

function getSignals(segments, card) {
  const text = segments.map((segment) => segment.text).join(' ');
  const words = segments.flatMap((segment) => segment.words);
  const phrase = { text, words, terms: listTerms(words) };
  const matchesLine = (pattern) => segments.some((segment) => pattern.test(segment.text));
  const isLegalName = hasLegalForm(phrase);
  const isOrganization = hasOrganizationWord(phrase);
  const isDescription = words.every((word) => isGenericWord(word) || isCommonWord(word));
  const logos =
    isLegalName || isOrganization
      ? card.freeSegments.filter((other) => isLogoOf(other, words))
      : [];
  const stemScore = Math.max(
    0,
    ...card.stems.map((stem) => scoreStemMatch(words, stem)),
    ...card.providerLocalParts.map((part) => WEBMAIL_MATCH_RATIO * scoreStemMatch(words, part)),
  );
  const isShortOrganization = isOrganization && words.length < MAX_USUAL_WORD_COUNT;
  const isConfirmed = isLegalName || isShortOrganization || stemScore >= MIN_FULL_STEM_SCORE;
  const hasSloganWord = hasTerm(phrase.terms, SLOGAN_WORDS);
  const hasLabel = COMPANY_LABEL_PATTERN.test(text);
  const isBelowTitle =
    !isDescription &&
    /^\p{Lu}/u.test(text) &&
    card.isBelowRole(segments[0]) &&
    !isPlace(words.join('_'));
  const hasRoleWord = hasRole(phrase);
  return {
    isLegalName,
    hasOrganizationWord: isOrganization,
    isNamedOrganization: isOrganization && !isLegalName && !isDescription,
    stemScore,
    sizeScore: Math.max(...[...segments, ...logos].map(card.scoreSize)),
    isAboveAddress: card.isAboveAddress(segments.at(-1)) && !endsWithSubtitle(segments),
    isUnconfirmedName: card.stems.length === 0 && !isDescription && TITLE_CASE_PATTERN.test(text),
    isBelowTitle,
    isParentInstitution:
      words.length > 1 &&
      hasTerm(phrase.terms, PARENT_INSTITUTION_WORDS) &&
      !words.every((word) => isGenericWord(word) || ROLE_MODIFIERS.has(word)),
    isOnlyLegalForm: words.every(isLegalWord),
    isGeneric: words.every(isGenericWord),
    isTradeDescription:
      words.some((word) => !isGenericWord(word)) &&
      words.every((word) => isGenericWord(word) || ROLE_MODIFIERS.has(word)),
    hasSloganWord,
    isSlogan: hasSloganWord && !isConfirmed,
    isSentence: !isLegalName && matchesLine(SENTENCE_CASE_PATTERN),
    isAffiliation: matchesLine(AFFILIATION_PATTERN),
    isDepartment: hasDepartmentWord(phrase) && !GOVERNMENT_DEPARTMENT_PATTERN.test(text),
    hasRoleWord,
    isRole: hasRoleWord && !isLegalName && !INSTITUTION_WORDS.has(words.at(-1)),
    isDetail: !hasLabel && isDetail(phrase),
    hasLabel,
    listSeparatorCount: Math.max(0, countMatches(text, /,| - /g) - isLegalName),
    excessWordCount: Math.max(0, words.length - MAX_USUAL_WORD_COUNT * (isLegalName ? 2 : 1)),
    isTooShort: words.join('').length < MIN_LETTER_COUNT,
    isUnfinished:
      /[&+]$/.test(text) ||
      (words.length > 1 && words.at(-1).length > 1 && CONNECTORS.has(words.at(-1)) && !isLegalName),
    isPersonName:
      !isBelowTitle &&
      !isLegalName &&
      !isOrganization &&
      card.stems.every((stem) => scoreStemMatch(words, stem) === 0) &&
      isClearName(text),
    isCredential: stemScore === 0 && isCredentialList(text),
    isLargestText: card.stems.length === 0 && segments.includes(card.largestSegment),
    isCjk: CJK_PATTERN.test(text),
    uncertainty: 1 - getLowestConfidence(segments),
  };
}

function createCandidate({ segments, joinScore }, card) {
  const score = BASE_SCORE + weighSignals(getSignals(segments, card), WEIGHTS);
  // Lines that fit together are by themselves no evidence of a company.
  const joinBonus = score > MIN_JOINED_SCORE ? joinScore : Math.min(0, joinScore);
  return { value: formatCompany(segments, card.stems), segments, score: score + joinBonus };
}

/** Returns scored { value, segments, score } candidates, including the domain stem. */
export function listCompanyCandidates(card) {
  const printedCandidates = card.freeSegments
    .flatMap((segment) => listLineGroups([segment], card))
    .map((group) => createCandidate(group, card));
  const domainCandidates = card.stems
    .slice(0, 1)
    .map((stem) => ({ value: formatStem(stem), segments: [], score: DOMAIN_FALLBACK_SCORE, stem }));
  return [...printedCandidates, ...domainCandidates];
}
