import { getHorizontalGap, getSizeRatio, getVerticalGap } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasRole,
  isCommonWord,
  isGenericWord,
  isLegalWord,
} from './lexicon';
import { isSameLine } from './segments';
import { CONNECTORS } from './vocabulary/functionWords';
import { CJK_PATTERN } from './words';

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
const MIN_LARGE_SIZE_SCORE = 0.4;

const isGeneric = ({ words }) => words.every(isGenericWord);

function isOtherField(segment, next) {
  // A logo above the full name repeats it.
  const repeatsSegment = next.words.join('').includes(segment.words.join(''));
  return (
    repeatsSegment ||
    hasLegalForm(segment) ||
    [segment, next].some((line) => hasRole(line) || hasDepartmentWord(line))
  );
}

function isUnfinished(segment, next, stems) {
  const joinedText = [...segment.words, next.words[0]].join('');
  return (
    /[&+]$/.test(segment.text) ||
    CONNECTORS.has(segment.words.at(-1)) ||
    /^(?:&|of\b)/i.test(next.text) ||
    stems.some((stem) => stem.replace(/-/g, '').includes(joinedText))
  );
}

/** Returns how likely it is that `next` continues the name that `segment` starts. */
function rateJoin(segment, next, card) {
  if (CJK_PATTERN.test(segment.text) !== CJK_PATTERN.test(next.text)) return 'excluded';
  if (next.words.every(isLegalWord)) return 'certain';
  if (isOtherField(segment, next)) return 'excluded';
  if (isUnfinished(segment, next, card.stems)) return 'certain';
  if (isGeneric(segment)) return 'likely';
  const sizeRatio = getSizeRatio(segment, next);
  const isSubtitle = next.words.length > 1 && sizeRatio > MAX_DESCRIPTOR_SIZE_RATIO;
  if (isSubtitle && !hasLegalForm(next)) return 'unlikely';
  if (isGeneric(next)) return 'likely';
  const wordCount = Math.max(segment.words.length, next.words.length);
  const isLarge = Math.min(card.scoreSize(segment), card.scoreSize(next)) > MIN_LARGE_SIZE_SCORE;
  const isEqualSize = sizeRatio < MAX_EQUAL_SIZE_RATIO;
  if (
    isLarge &&
    ((wordCount <= 2 && sizeRatio < MAX_SIMILAR_SIZE_RATIO) || (wordCount <= 4 && isEqualSize))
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
