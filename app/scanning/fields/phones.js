import { extractDigits } from '../../utils/text';
import { getHorizontalGap, getVerticalGap } from './layout';
import {
  endsWithIdentifierLabel,
  endsWithPostalLabel,
  getStandaloneLabelKind,
  readLabelAfter,
  readLabelBefore,
} from './phoneLabels';
import { findNumbers } from './phoneNumbers';
import { WESTERN_STATES } from './vocabulary/places';
import { endsWithTerm, splitWords } from './words';

const MAX_LABEL_GAP_LINES = 6;
const MAX_TRAILING_LABEL_GAP_LINES = 2;
const MAX_HEADING_GAP_LINES = 1;
const MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT = 9;
const MAX_POSTAL_DIGIT_COUNT = 9;
const WORD_PATTERN = /[\p{L}]{3}/u;
const ICON_PATTERN = /(?<=[-|,] )\S ?$/;
const ALTERNATIVE_ENDING_PATTERN = /(?:\d\D?){7}\/ ?\d{1,4}$/;
const TIME = String.raw`[0-2]?\d[.:][0-5][05]`;
const NON_PHONE_PATTERN = new RegExp(
  [
    String.raw`\d\d\.?\d{3} ?- ?\d{3}|\d{4}-\d{3}`, // Brazilian and Portuguese postcodes
    String.raw`${TIME} ?- ?${TIME}.*`,
    String.raw`[0-3]?\d[./-][01]?\d[./-](?:19|20)\d\d`,
    String.raw`(?:19|20)\d\d ?- ?20\d\d`,
    String.raw`[1-9][\d.]{6,}-\d(?:-\d+)?`, // numbers with a check digit
  ]
    .map((pattern) => `^(?:${pattern})$`)
    .join('|'),
);

/** Brazilian mobile numbers have the form of the US postcodes that start with 9. */
function isZipCode(value, precedingText) {
  if (!/^\d{5} ?- ?\d{4}$/.test(value)) return false;
  const words = splitWords(precedingText);
  return value[0] !== '9' || endsWithTerm(words, WESTERN_STATES);
}

/** Returns the text of a label that was detected as a separate line, or ''. */
function findDetachedLabel(segment, neighborsBySegment) {
  const { left, right, above } = neighborsBySegment.get(segment);
  const isLabel = (other) =>
    getStandaloneLabelKind(other.text) ||
    (!/\d/.test(other.text) && other.words.length <= 3 && endsWithIdentifierLabel(other.text));
  if (left && getHorizontalGap(left, segment) < MAX_LABEL_GAP_LINES && isLabel(left)) {
    const { left: previous } = neighborsBySegment.get(left);
    const trailsPrevious =
      previous &&
      /\d$/.test(previous.text) &&
      getHorizontalGap(previous, left) < getHorizontalGap(left, segment);
    if (!trailsPrevious) return left.text;
  }
  if (right && getHorizontalGap(segment, right) < MAX_TRAILING_LABEL_GAP_LINES && isLabel(right)) {
    return right.text;
  }
  const isHeading =
    above?.text.length > 2 && getVerticalGap(above, segment) < MAX_HEADING_GAP_LINES;
  return isHeading && getStandaloneLabelKind(above.text) ? above.text : '';
}

/** Decides from its form and from the text around it whether a number has no need of a label. */
function isUnlabelledPhone(value, textBefore, textAfter) {
  if (/^\(?\+/.test(value)) return true;
  if (endsWithIdentifierLabel(textBefore) || NON_PHONE_PATTERN.test(value)) return false;
  const digitCount = extractDigits(value).length;
  const hasPostalForm = digitCount <= MAX_POSTAL_DIGIT_COUNT || /^\d+-\d+$/.test(value);
  if (hasPostalForm && endsWithPostalLabel(textBefore)) return false;
  if (/^\(\d+\)/.test(value)) return true;
  if (/[A-Z]{2}$/.test(textBefore) || /^[A-Z]\d/.test(textAfter)) return false;
  const wordBefore = WORD_PATTERN.test(textBefore.split(/[|•·]/).at(-1));
  const wordAfter = WORD_PATTERN.test(textAfter.split(/[|•·]/)[0]);
  if (!wordBefore && !wordAfter) return true;
  const isHouseNumberAndPostcode =
    wordAfter && /^\d{1,4}(?:[/-]\d{1,3})?[ .·•-]+\d\d-?\d{3}$/.test(value);
  return !isHouseNumberAndPostcode && digitCount >= MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT;
}

/** Returns the ranges of the phone and fax numbers in `segment`, each with its label. */
export function findPhoneRanges(segment, neighborsBySegment) {
  const { text } = segment;
  const numbers = findNumbers(text);
  if (numbers.length === 0) return [];
  const gaps = [...numbers, { start: text.length }].map(({ start }, index) =>
    text.slice(numbers[index - 1]?.end ?? 0, start),
  );
  const hasTrailingLabels = !readLabelBefore(gaps[0]).kind && readLabelAfter(gaps.at(-1)).kind;
  const detachedLabel = WORD_PATTERN.test(gaps[0])
    ? ''
    : findDetachedLabel(segment, neighborsBySegment);
  const ranges = [];
  let inheritedKind = getStandaloneLabelKind(detachedLabel);
  numbers.forEach(({ start, end, value }, index) => {
    const [textBefore, textAfter] = [gaps[index], gaps[index + 1]];
    const isTrailing =
      hasTrailingLabels ||
      (index === numbers.length - 1 &&
        /^ ?\(\D+\)\W*$/.test(textAfter) &&
        readLabelAfter(textAfter).kind === 'fax');
    const label = isTrailing ? readLabelAfter(textAfter) : readLabelBefore(textBefore);
    if (index > 0 && /[^\s,;/&-]/.test(textBefore)) inheritedKind = null;
    const labelKind = label.kind ?? inheritedKind;
    const context = index === 0 ? `${detachedLabel} ${textBefore}` : textBefore;
    const hasWeakLabel =
      label.length <= 3 && (endsWithIdentifierLabel(context) || endsWithPostalLabel(context));
    if ((!labelKind || hasWeakLabel) && !isUnlabelledPhone(value, context, textAfter)) return;
    if (
      !labelKind &&
      isZipCode(value, textBefore || (neighborsBySegment.get(segment).above?.text ?? ''))
    )
      return;
    inheritedKind = labelKind;
    const labelLength = label.kind ? label.length : 0;
    const iconLength =
      label.kind || index > 0 ? 0 : (ICON_PATTERN.exec(textBefore)?.[0].length ?? 0);
    ranges.push({
      start: isTrailing ? start : start - labelLength - iconLength,
      end: isTrailing ? end + labelLength : end,
      kind: labelKind ?? 'phone',
      value,
      hasLabel: labelKind !== null,
      isDoubtful:
        ALTERNATIVE_ENDING_PATTERN.test(value) ||
        (!labelKind && /^\d/.test(value) && WORD_PATTERN.test(textBefore)),
    });
  });
  return ranges;
}
