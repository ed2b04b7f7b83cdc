import { isSharedMailbox } from '../../../contacts/organizations';
import { filterByKind } from '../segments/splitSegments';
import { countMatches, getScript } from '../vocabulary/words';

const MAX_CARD_WORD_COUNT = 130;
const MAX_SENTENCE_COUNT = 2;
const MIN_NAME_PROBABILITY = 0.7;
const SENTENCE_PATTERN = /(?:\p{Ll}{2,}[,.]? ){6}/u;
const MESSAGE_PATTERN =
  /^(?:(?:from|to|cc|sent|subject|date|re|fwd?|von|an|betreff|objet|asunto) ?:|(?:hi|hello|dear) .{2,30},$|(?:best|kind|warm) regards|(?:regards|thanks|best|cheers|sincerely),$)/i;

/** Whether the lines are a message or a page of text. */
function isDocument(lineSegments) {
  const texts = lineSegments.map(({ text }) => text);
  const countLines = (pattern) => texts.filter((text) => pattern.test(text)).length;
  return (
    countMatches(texts.join(' '), /\p{L}{2,}/gu) > MAX_CARD_WORD_COUNT ||
    countLines(SENTENCE_PATTERN) + 2 * countLines(MESSAGE_PATTERN) > MAX_SENTENCE_COUNT
  );
}

/** Whether the card has two names in one script, and two personal emails or two titles. */
function hasSeveralPeople({ segments }, labelling, fullName) {
  const countOtherSegments = (label) =>
    [...labelling].filter(
      ([segment, probabilities]) =>
        probabilities[label] > MIN_NAME_PROBABILITY &&
        !fullName.segments.includes(segment) &&
        getScript(segment.text) === getScript(fullName.value),
    ).length;
  const localParts = filterByKind(segments, 'email')
    .filter(({ value }) => !isSharedMailbox(value))
    .map(({ value }) => value.split('@')[0]);
  return (
    countOtherSegments('name') > 0 &&
    (new Set(localParts).size > 1 || countOtherSegments('title') > 1)
  );
}

/** Returns 'notACard' or 'multipleCards' if the lines are not one person's card, otherwise null. */
export function findCardProblem({ lineSegments, card, labelling, choices }) {
  if (isDocument(lineSegments)) return 'notACard';
  const fullName = choices.find(({ fieldName }) => fieldName === 'fullName');
  return hasSeveralPeople(card, labelling, fullName) ? 'multipleCards' : null;
}
