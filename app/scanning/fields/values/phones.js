import { extractDigits } from '../../../utils/text';
import { WESTERN_STATES } from '../vocabulary/places';
import { endsWithTerm, splitWords } from '../vocabulary/words';
import { findDetachedLabel } from './detachedLabels';
import { findNumbers } from './findNumbers';
import {
  endsWithIdentifierLabel,
  endsWithPostalLabel,
  readLabelAfter,
  readLabelBefore,
} from './phoneLabels';

const MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT = 9;
const MAX_POSTAL_DIGIT_COUNT = 9;
const WORD_PATTERN = /\p{L}{3}/u;
const ZIP_CODE_PATTERN = /^\d{5} ?- ?\d{4}$/;
// Such numbers are too short to be phone numbers among words, unless their groups show it.
const LOCAL_NUMBER_PATTERN = /^(?:\d{4}[ -]\d{4}|\d\d(?:[ .]\d\d){3}|[2-9]\d\d-\d\d-\d\d)$/;
const TIME = String.raw`[0-2]?\d[.:][0-5][05]`;
const OPENING_HOURS_PATTERN = new RegExp(`^${TIME} ?- ?${TIME}$`);
const DATE = String.raw`[0-3]?\d[./-][01]?\d[./-](?:19|20)\d\d|(?:19|20)\d\d ?- ?20\d\d`;
const DATE_PATTERN = new RegExp(`^(?:${DATE})$`);
const NON_PHONE_PATTERN = new RegExp(
  [
    String.raw`\d\d\.?\d{3} ?- ?\d{3}|\d{4}-\d{3}`, // Brazilian and Portuguese postcodes
    String.raw`${TIME} ?- ?${TIME}.*`,
    DATE,
    String.raw`[1-9]\d?\.\d{5,6}`, // coordinates
    String.raw`\d(?: \d){6,}|(?:(?:19|20)\d\d ){2,}20\d\d`, // the boxes of a loyalty card, and years
    String.raw`(?:19|20)\d\d\/\d{4,5}|.*\/(?:19|20)\d\d`, // registrations with their year
    String.raw`[1-9][\d.]{6,}-\d(?:-\d+)?`, // numbers with a check digit
  ]
    .map((pattern) => `^(?:${pattern})$`)
    .join('|'),
);
const REMARK_PATTERN = /^ ?(?:\([^()]*\)(?=.*[\p{L},;])|\p{L}+ ?[,;|•·])/u;
const LIST_SEPARATOR_PATTERN = /^[\s,;/&-]*$/;
const ALTERNATIVE_ENDING_PATTERN = /(?:\d\D?){7}\/ ?\d{1,4}$/;

/** The states "WA" and "MO" are spelled like the labels of WhatsApp and mobile numbers. */
function followsStateCode(value, textBefore) {
  return ZIP_CODE_PATTERN.test(value) && /\w[,. ]+(?:WA|MO)[.,]? ?$/i.test(textBefore);
}

/** Brazilian mobile numbers have the form of the US postcodes that start with 9. */
function isZipCode(value, precedingText) {
  if (!ZIP_CODE_PATTERN.test(value)) return false;
  const words = splitWords(precedingText);
  return value[0] !== '9' || endsWithTerm(words, WESTERN_STATES);
}

/** The sign 〒 is often missed, and no Japanese phone number is this short. */
const isJapanesePostcode = (value, segments) =>
  /^\d{3}-\d{4}$/.test(value) &&
  [...segments].some(({ text }) => /[都道府県].+[市区町]/.test(text));

/** Labels such as "Office" and "Bookings" also precede opening hours, and the latter dates. */
const isTimeOrDate = (value, label) =>
  OPENING_HOURS_PATTERN.test(value) || (label === 'untyped' && DATE_PATTERN.test(value));

/** Decides from its form and from the text around it whether a number has no need of a label. */
function isUnlabelledPhone(value, textBefore, textAfter) {
  if (/^\(?\+/.test(value)) return true;
  if (endsWithIdentifierLabel(textBefore) || NON_PHONE_PATTERN.test(value)) return false;
  const digitCount = extractDigits(value).length;
  const hasPostalForm =
    digitCount <= MAX_POSTAL_DIGIT_COUNT ||
    /^\d+ ?- ?\d+$/.test(value) ||
    /^ \p{Lu}/u.test(textAfter);
  if (hasPostalForm && endsWithPostalLabel(textBefore)) return false;
  if (/^\(\d+\)/.test(value)) return true;
  if (/[A-Z]{2}$/.test(textBefore) || /^[A-Z]\d/.test(textAfter)) return false;
  const wordBefore = WORD_PATTERN.test(textBefore.split(/[|•·]/).at(-1));
  const wordAfter =
    WORD_PATTERN.test(textAfter.split(/[|•·]/)[0]) && !readLabelAfter(textAfter).label;
  const isIntroduced = /: ?$/.test(textBefore) || LOCAL_NUMBER_PATTERN.test(value);
  if (!wordAfter && (!wordBefore || isIntroduced)) return true;
  const isHouseNumberAndPostcode =
    wordAfter && /^\d{1,4}(?:[/-]\d{1,3})?[ .·•-]+\d\d-?\d{3}$/.test(value);
  return !isHouseNumberAndPostcode && digitCount >= MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT;
}

/** Returns { label, lengthBefore, lengthAfter } of the label beside a number. */
function readLabel(textBefore, textAfter, hasTrailingLabels) {
  const labelAfter = readLabelAfter(textAfter);
  const isFaxRemark =
    labelAfter.label === 'fax' && /^ ?\([^()]+\)(?:\W*$(?<=[,;/|] ?|\))|[,;])/.test(textAfter);
  if ((hasTrailingLabels || isFaxRemark) && labelAfter.label) {
    return { label: labelAfter.label, lengthBefore: 0, lengthAfter: labelAfter.length };
  }
  const { label, length } = hasTrailingLabels ? { label: null } : readLabelBefore(textBefore);
  return { label, lengthBefore: label ? length : 0, lengthAfter: 0 };
}

/** A one-letter label may be the end of another one, as the "F" of the tax label "C.F." is. */
function hasReliableLabel({ lengthBefore }, context) {
  const labelText = context.slice(context.length - lengthBefore).replace(/\bn[or]\b\W*/i, '');
  return (
    /\p{L}{2}/u.test(labelText) ||
    !(endsWithIdentifierLabel(context) || endsWithPostalLabel(context))
  );
}

/** Returns the ranges of the phone and fax numbers in `segment`, each with its label. */
export function findPhoneRanges(segment, neighborsBySegment) {
  const { text } = segment;
  const numbers = findNumbers(text);
  if (numbers.length === 0) return [];
  const gaps = [...numbers, { start: text.length }].map(({ start }, index) =>
    text.slice(numbers[index - 1]?.end ?? 0, start),
  );
  const hasTrailingLabels = !readLabelBefore(gaps[0]).label && readLabelAfter(gaps.at(-1)).label;
  const detachedLabel = WORD_PATTERN.test(gaps[0])
    ? ''
    : findDetachedLabel(segment, neighborsBySegment);
  const textAbove = neighborsBySegment.get(segment).above?.text ?? '';
  let label = endsWithIdentifierLabel(detachedLabel) ? null : readLabelBefore(detachedLabel).label;
  return numbers.flatMap(({ start, end, value }, index) => {
    const [textBefore, textAfter] = [gaps[index], gaps[index + 1]];
    // A remark such as "(office)," belongs to the previous number.
    const labelText = index === 0 ? textBefore : textBefore.replace(REMARK_PATTERN, '');
    const ownLabel = readLabel(labelText, textAfter, hasTrailingLabels);
    const inheritsLabel = index === 0 || LIST_SEPARATOR_PATTERN.test(textBefore);
    // "E" labels no number, so it is the "F" of a fax.
    const isFax = index > 0 && /^\W*E\W*$/.test(textBefore);
    label = isFax ? 'fax' : (ownLabel.label ?? (inheritsLabel ? label : null));
    const context = index === 0 ? `${detachedLabel} ${textBefore}` : textBefore;
    const isPhone =
      (label && hasReliableLabel(ownLabel, context) && !followsStateCode(value, textBefore)) ||
      (isUnlabelledPhone(value, context, textAfter) &&
        !isZipCode(value, textBefore || textAbove) &&
        !isJapanesePostcode(value, neighborsBySegment.keys()));
    if (!isPhone || isTimeOrDate(value, label)) return [];
    const followsUnknownWord = !label && /^\d/.test(value) && /\p{L}{2}/u.test(textBefore);
    return {
      start: start - ownLabel.lengthBefore,
      end: end + ownLabel.lengthAfter,
      valueStart: start,
      valueEnd: end,
      kind: label === 'fax' ? 'fax' : 'phone',
      value,
      label,
      isGuess: followsUnknownWord || ALTERNATIVE_ENDING_PATTERN.test(value),
    };
  });
}
