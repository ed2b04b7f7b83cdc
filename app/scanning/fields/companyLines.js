import { getHorizontalGap, getSizeRatio, getVerticalGap } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isGenericWord,
  isLegalWord,
  isOrganizationWord,
} from './lexicon';
import { isSameLine } from './segments';
import { getInitials, isNearAcronym } from './stemMatch';
import { getLowestConfidence, MIN_LEGIBLE_CONFIDENCE } from './signals';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import { INITIAL_LEGAL_FORMS } from './vocabulary/organizations';
import { CJK_PATTERN, hasTerm, startsWithTerm } from './words';

const JOIN_SCORES = {
  certain: 1.5,
  likely: 0.75,
  possible: 0.25,
  doubtful: -0.25,
  unlikely: -3,
  excluded: -Infinity,
};
const MAX_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.3;
const MAX_WORD_GAP_LINES = 1.5;
const MAX_EQUAL_SIZE_RATIO = 1.15;
const MAX_SIMILAR_SIZE_RATIO = 1.4;
const MAX_DESCRIPTOR_SIZE_RATIO = 1.6;
const MIN_DESCRIPTOR_SIZE_SCORE = 0.75;
const MIN_LARGE_SIZE_SCORE = 0.4;

const isGeneric = ({ words }) => words.every(isGenericWord);

const isBusinessType = (segment) =>
  segment.words.length <= 2 && hasOrganizationWord(segment) && segment.words.every(isCommonWord);

function isOtherField(segment, next, card) {
  const { right } = card.getFreeNeighbors(next);
  const isListItem = Boolean(right) && isSameLine(next, right);
  // A logo above the full name repeats it.
  const logoText = segment.words.join('');
  const repeatsSegment =
    next.words.join('').includes(logoText) ||
    (logoText.length > 1 && isNearAcronym(logoText, next.words));
  return (
    repeatsSegment ||
    hasLegalForm(segment) ||
    isListItem ||
    [segment, next].some((line) => hasRole(line) || hasDepartmentWord(line))
  );
}

function isUnfinished(segment, next, stems) {
  const joinedText = [...segment.words, next.words[0]].join('');
  return (
    /(?:[&+]|['’]s)$/i.test(segment.text) ||
    (CONNECTORS.has(segment.words.at(-1)) && segment.confidence >= MIN_LEGIBLE_CONFIDENCE) ||
    /^(?:&|(?:of|and)\b)/i.test(next.text) ||
    (hasOrganizationWord(segment) &&
      /^(?:für|de|du|des|del|di|voor|im\.|we?) \p{L}/u.test(next.text)) ||
    (hasOrganizationWord(segment) &&
      /^["“]\S+(?: \S+){0,2}$/.test(next.text) &&
      !hasTerm(next.terms, SLOGAN_WORDS)) ||
    stems.some((stem) => stem.replace(/-/g, '').includes(joinedText)) ||
    (segment.words.length > 1 && stems.includes(getInitials([...segment.words, ...next.words])))
  );
}

/** Returns how likely it is that `next` continues the name that `segment` starts. */
function rateJoin(segment, next, card) {
  if (CJK_PATTERN.test(segment.text) !== CJK_PATTERN.test(next.text)) return 'excluded';
  if (next.words.every(isLegalWord)) return 'certain';
  // A legal form that precedes the name, as in Vietnamese, may leave the name to the next line.
  if (
    startsWithTerm(segment.words, INITIAL_LEGAL_FORMS) &&
    getSizeRatio(segment, next) < MAX_EQUAL_SIZE_RATIO &&
    card.stems.some((stem) => stem.includes(next.words.join('')))
  )
    return 'certain';
  if (isOtherField(segment, next, card)) return 'excluded';
  if (isUnfinished(segment, next, card.stems)) return 'certain';
  if (getLowestConfidence([segment, next]) < MIN_LEGIBLE_CONFIDENCE) return 'unlikely';
  if (hasLegalForm(next) && (isGeneric(next) || next.text.startsWith('('))) return 'certain';
  const sizeRatio = getSizeRatio(segment, next);
  const isLongSubtitle = next.words.length > 3 && segment.size > MAX_EQUAL_SIZE_RATIO * next.size;
  if (isGeneric(segment) && !isLongSubtitle) return 'likely';
  const isSubtitle =
    next.words.length > 1 &&
    card.scoreSize(next) < MIN_DESCRIPTOR_SIZE_SCORE &&
    sizeRatio > MAX_DESCRIPTOR_SIZE_RATIO;
  if (isSubtitle && !hasLegalForm(next)) return 'unlikely';
  if (isGeneric(next)) return 'likely';
  const isLarge = Math.min(card.scoreSize(segment), card.scoreSize(next)) > MIN_LARGE_SIZE_SCORE;
  // Outside English the type of business comes first: "Biuro Rachunkowe", then the name.
  const isTypeFirst =
    segment.words.length <= 2 &&
    isOrganizationWord(segment.words[0]) &&
    next.size * MAX_EQUAL_SIZE_RATIO > segment.size;
  if (isTypeFirst && isLarge) return 'possible';
  if (isBusinessType(next) && !hasOrganizationWord(segment)) return 'possible';
  const wordCount = Math.max(segment.words.length, next.words.length);
  const isEqualSize = sizeRatio < MAX_EQUAL_SIZE_RATIO;
  if (
    isLarge &&
    ((wordCount <= 2 && sizeRatio < MAX_SIMILAR_SIZE_RATIO) || (wordCount <= 4 && isEqualSize))
  )
    return 'possible';
  if (
    card.scoreSize(next) > MIN_DESCRIPTOR_SIZE_SCORE &&
    isLarge &&
    next.words.length <= 2 &&
    next.words.some(isCommonWord)
  )
    return 'possible';
  if (!next.words.every((word) => isGenericWord(word) || isCommonWord(word))) return 'unlikely';
  if (
    isEqualSize &&
    hasLegalForm(next) &&
    !card.stems.some((stem) => stem.startsWith(next.words[0]))
  )
    return 'possible';
  return segment.words.length <= 2 && next.words.length <= 3 ? 'doubtful' : 'unlikely';
}

/** Returns each { segments, joinScore } that starts with `segments` and may be one name. */
export function listLineGroups(segments, card, joinScore = 0) {
  const group = { segments, joinScore };
  if (segments.length === MAX_LINE_COUNT) return [group];
  const last = segments.at(-1);
  const { below, right } = card.getFreeNeighbors(last);
  const nextSegments = [
    below && getVerticalGap(last, below) < MAX_LINE_GAP_LINES && below,
    right &&
      getHorizontalGap(last, right) < MAX_WORD_GAP_LINES &&
      !isSameLine(last, right) &&
      right,
  ];
  const longerGroups = nextSegments.filter(Boolean).flatMap((next) => {
    const score = joinScore + JOIN_SCORES[rateJoin(last, next, card)];
    return score >= JOIN_SCORES.unlikely ? listLineGroups([...segments, next], card, score) : [];
  });
  return [group, ...longerGroups];
}
