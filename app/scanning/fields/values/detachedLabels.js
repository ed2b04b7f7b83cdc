import { getHorizontalGap, getVerticalGap } from '../segments/layout';
import { splitWords } from '../vocabulary/words';
import {
  endsWithIdentifierLabel,
  getStandaloneLabel,
  readLabelAfter,
  readLabelBefore,
} from './phoneLabels';

const MAX_LABEL_GAP_LINES = 9;
const MAX_TRAILING_LABEL_GAP_LINES = 2;
const MAX_HEADING_GAP_LINES = 1;
const MAX_LABEL_WORD_COUNT = 3;

const isNumber = (segment) => /\d\d/.test(segment?.text ?? '');

function isLabel({ kind, text }) {
  if (kind !== 'text') return false;
  if (getStandaloneLabel(text)) return true;
  const words = splitWords(text);
  if (/\d/.test(text) || words.length > MAX_LABEL_WORD_COUNT) return false;
  return (
    endsWithIdentifierLabel(text) ||
    (words.at(-1)?.length > 2 && readLabelBefore(text).label === 'fax')
  );
}

/** Returns the label to the left of `segment`, unless it trails the number before it. */
function findLeadingLabel(segment, neighborsBySegment) {
  const { left } = neighborsBySegment.get(segment);
  if (!left || getHorizontalGap(left, segment) >= MAX_LABEL_GAP_LINES || !isLabel(left))
    return null;
  const { left: previous } = neighborsBySegment.get(left);
  const trailsPrevious =
    isNumber(previous) &&
    /\d$/.test(previous.text) &&
    getHorizontalGap(previous, left) < getHorizontalGap(left, segment) + 1 &&
    !/\p{L}/u.test(previous.text) &&
    !findLeadingLabel(previous, neighborsBySegment);
  return trailsPrevious ? null : left;
}

/** Returns the label to the right of `segment`, unless it leads the number after it. */
function findTrailingLabel(segment, neighborsBySegment) {
  const { right } = neighborsBySegment.get(segment);
  if (!right || !isLabel(right) || right.text.endsWith(':')) return null;
  const { right: next } = neighborsBySegment.get(right);
  const gap = getHorizontalGap(segment, right);
  const maxGap = isNumber(next)
    ? Math.min(MAX_TRAILING_LABEL_GAP_LINES, getHorizontalGap(right, next) + 1)
    : MAX_LABEL_GAP_LINES;
  return gap < maxGap && !readLabelAfter(segment.text).label ? right : null;
}

/** Returns the text of a label that was detected as a separate line, or ''. */
export function findDetachedLabel(segment, neighborsBySegment) {
  const { left, above } = neighborsBySegment.get(segment);
  const leadingLabel = findLeadingLabel(segment, neighborsBySegment);
  if (leadingLabel) return leadingLabel.text;
  const followsFaxLabel =
    left &&
    getHorizontalGap(left, segment) < MAX_TRAILING_LABEL_GAP_LINES &&
    left.text.endsWith(':') &&
    readLabelBefore(left.text).label === 'fax';
  if (followsFaxLabel) return 'fax';
  const trailingLabel = findTrailingLabel(segment, neighborsBySegment);
  if (trailingLabel) return trailingLabel.text;
  const isHeading =
    above?.text.length > 2 && getVerticalGap(above, segment) < MAX_HEADING_GAP_LINES;
  return isHeading && getStandaloneLabel(above.text) ? above.text : '';
}
