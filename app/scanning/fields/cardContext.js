import { getDomainStem } from './domains';
import { getBodySize, getVerticalGap } from './layout';
import { hasRole } from './lexicon';
import { MIN_LEGIBLE_CONFIDENCE } from './signals';
import { PROVIDER_STEMS } from './vocabulary/domains';
import { CJK_PATTERN, splitWords } from './words';

const MAX_ADDRESS_GAP_LINES = 0.6;
const MAX_ROLE_GAP_LINES = 2.5;
const MAX_BILINGUAL_CJK_RATIO = 0.6;
const MIN_LARGE_SIZE_RATIO = 1.5;
const MAX_SIZE_SCORE = 3.5;
const MAX_ILLEGIBLE_SIZE_SCORE = 1;
const MIN_SIZE_SCORE = -0.75;
const SIZE_SCORE_PER_DOUBLING = 2;

const getLocalPart = (email) => email.split('@')[0];

/**
 * Returns what the name, title and company modules know about the card.
 * `freeSegments` are the text segments that no other field uses.
 */
export function createCardContext({
  segments,
  freeSegments,
  address,
  neighborsBySegment,
  emails,
  stems,
}) {
  const bodySize = getBodySize(segments);
  const freeSegmentSet = new Set(freeSegments);
  const localParts = emails.map(getLocalPart);
  return {
    freeSegments,
    neighborsBySegment,
    localParts,
    localPartWords: localParts.flatMap(splitWords),
    providerLocalParts: emails
      .filter((email) => PROVIDER_STEMS.has(getDomainStem(email)))
      .map((email) => getLocalPart(email).replace(/[^a-z]/g, '')),
    stems,
    largestSegment: freeSegments
      .filter(
        ({ size, confidence }) =>
          confidence >= MIN_LEGIBLE_CONFIDENCE && size > MIN_LARGE_SIZE_RATIO * bodySize,
      )
      .sort((first, second) => second.size - first.size)[0],
    isMostlyLatin:
      freeSegments.filter(({ text }) => CJK_PATTERN.test(text)).length <=
      freeSegments.length * MAX_BILINGUAL_CJK_RATIO,
    scoreSize: ({ size, confidence }) => {
      const score = SIZE_SCORE_PER_DOUBLING * Math.log2(size / bodySize);
      // Artwork and unsupported scripts are read as large text with low confidence.
      const maxScore =
        confidence < MIN_LEGIBLE_CONFIDENCE ? MAX_ILLEGIBLE_SIZE_SCORE : MAX_SIZE_SCORE;
      return Math.max(MIN_SIZE_SCORE, Math.min(maxScore, score));
    },
    isAboveAddress: (segment) => {
      const { below } = neighborsBySegment.get(segment);
      return (
        address.segments.includes(below) && getVerticalGap(segment, below) < MAX_ADDRESS_GAP_LINES
      );
    },
    isBelowRole: (segment) => {
      const { above } = neighborsBySegment.get(segment);
      return (
        freeSegmentSet.has(above) &&
        hasRole(above) &&
        getVerticalGap(above, segment) < MAX_ROLE_GAP_LINES
      );
    },
    getFreeNeighbors: (segment) => {
      const { right, below } = neighborsBySegment.get(segment);
      const keepFree = (neighbor) => (freeSegmentSet.has(neighbor) ? neighbor : undefined);
      return { right: keepFree(right), below: keepFree(below) };
    },
  };
}
