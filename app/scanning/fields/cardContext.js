import { getDomainStem } from './domains';
import { getBodySize, getVerticalGap } from './layout';
import { PROVIDER_STEMS } from './vocabulary/domains';
import { splitWords } from './words';

const MAX_ADDRESS_GAP_LINES = 0.6;
const MAX_SIZE_SCORE = 3.5;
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
    scoreSize: ({ size }) => {
      const score = SIZE_SCORE_PER_DOUBLING * Math.log2(size / bodySize);
      return Math.max(MIN_SIZE_SCORE, Math.min(MAX_SIZE_SCORE, score));
    },
    isAboveAddress: (segment) => {
      const { below } = neighborsBySegment.get(segment);
      return (
        address.segments.includes(below) && getVerticalGap(segment, below) < MAX_ADDRESS_GAP_LINES
      );
    },
    getFreeNeighbors: (segment) => {
      const { right, below } = neighborsBySegment.get(segment);
      const keepFree = (neighbor) => (freeSegmentSet.has(neighbor) ? neighbor : undefined);
      return { right: keepFree(right), below: keepFree(below) };
    },
  };
}
