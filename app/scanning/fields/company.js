import { distance } from 'fastest-levenshtein';
import { formatCompany, formatStem } from './formatCompany';
import { getHorizontalGap, getSizeRatio, getVerticalGap, isSameRow } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isOrganizationWord,
} from './lexicon';
import { isSameLine } from './segments';
import { SCHEDULE_WORDS } from './vocabulary/contactLabels';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import { FINAL_LEGAL_FORMS, LEGAL_FORMS } from './vocabulary/organizations';
import { CJK_PATTERN, countMatches, hasTerm, listTerms } from './words';

const BASE_SCORE = -0.5;
const DOMAIN_FALLBACK_SCORE = 0.6;
const MIN_JOINED_SCORE = 0.75;
const MAX_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.3;
const MAX_WORD_GAP_LINES = 1.5;
const MAX_EQUAL_SIZE_RATIO = 1.4;
const MAX_DESCRIPTOR_SIZE_RATIO = 1.6;
const AFFILIATION_PATTERN =
  /^\(?an? .* (?:company|enterprise|business|brand|venture|undertaking)\b/i;
const SENTENCE_CASE_PATTERN = /^\S+ (?:.* )?\p{Ll}{5}/u;
const MIN_LARGE_SIZE_SCORE = 0.4;
const MAX_USUAL_WORD_COUNT = 5;
const MIN_STEM_PART_LENGTH = 3;

const isLegalWord = (word) =>
  LEGAL_FORMS.has(word) || FINAL_LEGAL_FORMS.has(word) || word === 'private' || word.length === 1;
const isGenericWord = (word) =>
  isLegalWord(word) || isOrganizationWord(word) || CONNECTORS.has(word);

/** Scores how well `words` spell a domain stem, in full, in part or by initials. */
function scoreStemMatch(words, hyphenatedStem) {
  const stem = hyphenatedStem.replace(/-/g, '');
  const coreWords = words.filter((word) => word.length === 1 || !isLegalWord(word));
  const compactText = coreWords.join('');
  if (compactText.length < 2) return 0;
  const distinctiveText = words.filter((word) => !isGenericWord(word)).join('');
  if ([compactText, distinctiveText, words.join('')].includes(stem)) return 4.5;
  if (stem.length > 4 && distance(compactText, stem) <= stem.length / 5) return 4;
  const initials = words
    .filter((word) => !CONNECTORS.has(word))
    .map((word) => word[0])
    .join('');
  if (stem.length > 1 && initials.startsWith(stem)) return 3.5;
  if (compactText.startsWith(stem)) return 3.5;
  if (stem.startsWith(compactText) || (stem.length > 3 && compactText.includes(stem))) return 3;
  if (initials.length > 2 && stem.startsWith(initials)) return 2.5;
  const isInStem = (word) =>
    word.length >= MIN_STEM_PART_LENGTH &&
    (isGenericWord(word) || isCommonWord(word) ? stem.startsWith(word) : stem.includes(word));
  return coreWords.some(isInStem) ? 2.5 : 0;
}

/** Scores whether `next` continues the name that `segment` starts; negative when it does not. */
function scoreJoin(segment, next, card) {
  if (CJK_PATTERN.test(segment.text) !== CJK_PATTERN.test(next.text)) return -5;
  if (next.words.every(isLegalWord)) return 1.5;
  if (
    hasLegalForm(segment) ||
    hasRole(next) ||
    hasRole(segment) ||
    hasDepartmentWord(segment) ||
    hasDepartmentWord(next)
  )
    return -5;
  // A logo above the full name repeats it.
  if (next.words.join('').includes(segment.words.join(''))) return -5;
  const isOpen =
    /[&+]$/.test(segment.text) ||
    CONNECTORS.has(segment.words.at(-1)) ||
    /^(?:&|of\b)/i.test(next.text);
  const joinedText = [...segment.words, next.words[0]].join('');
  if (isOpen || card.stems.some((stem) => stem.replace(/-/g, '').includes(joinedText))) return 1.5;
  const sizeRatio = getSizeRatio(segment, next);
  const isSubtitle =
    next.words.length > 1 && sizeRatio > MAX_DESCRIPTOR_SIZE_RATIO && !hasLegalForm(next);
  if (isSubtitle && !segment.words.every(isGenericWord)) return -3;
  if (next.words.every(isGenericWord) || segment.words.every(isGenericWord)) return 0.75;
  const isShort = segment.words.length <= 2 && next.words.length <= 2;
  const isLarge = Math.min(card.scoreSize(segment), card.scoreSize(next)) > MIN_LARGE_SIZE_SCORE;
  if (isShort && isLarge && sizeRatio < MAX_EQUAL_SIZE_RATIO) return 0.25;
  const isDescriptor =
    next.words.length <= 3 && next.words.every((word) => isGenericWord(word) || isCommonWord(word));
  return isDescriptor && segment.words.length <= 2 ? -0.25 : -3;
}

/** A logo repeats the distinctive start of the full name, which then takes its prominence. */
function isLogoOf(segment, nameWords) {
  const logoText = segment.words.join('');
  const nameText = nameWords.join('').replace(/^the/, '');
  return (
    logoText.length >= MIN_STEM_PART_LENGTH &&
    !segment.words.every(isGenericWord) &&
    nameText.startsWith(logoText)
  );
}

function scoreCompany(segments, card) {
  const text = segments.map((segment) => segment.text).join(' ');
  const words = segments.flatMap((segment) => segment.words);
  const phrase = { text, words, terms: listTerms(words) };
  const isLegalName = hasLegalForm(phrase);
  const stemScore = Math.max(
    0,
    ...card.stems.map((stem) => scoreStemMatch(words, stem)),
    ...card.providerLocalParts.map((localPart) => 0.6 * scoreStemMatch(words, localPart)),
  );
  const isGeneric = words.every(isGenericWord);
  const isDescription = words.every((word) => isGenericWord(word) || isCommonWord(word));
  const isFullName = isLegalName || hasOrganizationWord(phrase);
  const logos = isFullName ? card.freeSegments.filter((other) => isLogoOf(other, words)) : [];
  const evidence =
    4 * isLegalName +
    (isLegalName || isDescription ? 1.25 : 2) * hasOrganizationWord(phrase) +
    stemScore +
    Number(card.isAboveAddress(segments.at(-1))) +
    Math.max(...[...segments, ...logos].map(card.scoreSize));
  const penalty =
    (words.every(isLegalWord) ? 6 : 2 * isGeneric) +
    (isLegalName || stemScore >= 4 ? 1.5 : 3) * hasTerm(phrase.terms, SLOGAN_WORDS) +
    6 * segments.some((segment) => AFFILIATION_PATTERN.test(segment.text)) +
    2.5 * hasDepartmentWord(phrase) +
    (isLegalName ? 0.5 : 2) * hasRole(phrase) +
    2 *
      (/\d{3}|[:!?@]/.test(text) ||
        words.filter((word) => SCHEDULE_WORDS.has(word)).length + /\d/.test(text) > 1) +
    Math.max(0, countMatches(text, /,| - /g) - isLegalName) +
    (isLegalName ? 0.2 : 0.6) * Math.max(0, words.length - MAX_USUAL_WORD_COUNT) +
    Number(!isLegalName && segments.some((segment) => SENTENCE_CASE_PATTERN.test(segment.text))) +
    2 * (words.join('').length < 3) +
    1.5 * CJK_PATTERN.test(text) +
    3 * (1 - Math.min(...segments.map(({ confidence }) => confidence)));
  return { score: BASE_SCORE + evidence - penalty, stemScore, isLegalName };
}

function listChains(segments, joinScore, card) {
  const chains = [{ segments, joinScore }];
  if (segments.length === MAX_LINE_COUNT) return chains;
  const last = segments.at(-1);
  const { below, right } = card.getFreeNeighbors(last);
  for (const next of [below, right]) {
    if (!next || isSameLine(last, next)) continue;
    const isNear = isSameRow(last, next)
      ? getHorizontalGap(last, next) < MAX_WORD_GAP_LINES
      : getVerticalGap(last, next) < MAX_LINE_GAP_LINES;
    if (isNear)
      chains.push(
        ...listChains([...segments, next], joinScore + scoreJoin(last, next, card), card),
      );
  }
  return chains;
}

/** Returns scored { value, segments, score } candidates, including the domain stem. */
export function listCompanyCandidates(card) {
  const printedCandidates = card.freeSegments
    .flatMap((segment) => listChains([segment], 0, card))
    .filter(({ joinScore }) => joinScore > -4)
    .map(({ segments, joinScore }) => {
      const { score, ...signals } = scoreCompany(segments, card);
      // Lines that fit together are no evidence of a company.
      const joinBonus = score > MIN_JOINED_SCORE ? joinScore : Math.min(0, joinScore);
      return {
        value: formatCompany(segments, card.stems),
        segments,
        score: score + joinBonus,
        ...signals,
      };
    });
  const domainCandidates = card.stems.slice(0, 1).map((stem) => ({
    value: formatStem(stem),
    segments: [],
    score: DOMAIN_FALLBACK_SCORE,
    stem,
  }));
  return [...printedCandidates, ...domainCandidates];
}
