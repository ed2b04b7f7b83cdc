import { extractDigits } from '../../utils/text';
import { endsWithIdentifierLabel, endsWithPostalLabel, readLabelAfter } from './phoneLabels';
import { WESTERN_STATES } from './vocabulary/places';
import { endsWithTerm, splitWords } from './words';

const MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT = 9;
const MAX_POSTAL_DIGIT_COUNT = 9;
export const WORD_PATTERN = /\p{L}{3}/u;
const ZIP_CODE_PATTERN = /^\d{5} ?- ?\d{4}$/;
const EIGHT_DIGIT_NUMBER_PATTERN = /^(?:\d{4}[ -]\d{4}|\d\d(?:[ .]\d\d){3})$/;
const TIME = String.raw`[0-2]?\d[.:][0-5][05]`;
const NON_PHONE_PATTERN = new RegExp(
  [
    String.raw`\d\d\.?\d{3} ?- ?\d{3}|\d{4}-\d{3}`, // Brazilian and Portuguese postcodes
    String.raw`${TIME} ?- ?${TIME}.*`,
    String.raw`[0-3]?\d[./-][01]?\d[./-](?:19|20)\d\d`,
    String.raw`(?:19|20)\d\d ?- ?20\d\d`,
    String.raw`[1-9]\d?\.\d{5,6}`, // coordinates
    String.raw`[1-9][\d.]{6,}-\d(?:-\d+)?`, // numbers with a check digit
  ]
    .map((pattern) => `^(?:${pattern})$`)
    .join('|'),
);

/** The states "WA" and "MO" are spelled like the labels of WhatsApp and mobile numbers. */
export function followsStateCode(value, textBefore) {
  return ZIP_CODE_PATTERN.test(value) && /\w[,. ]+(?:WA|MO)[.,]? ?$/i.test(textBefore);
}

/** Brazilian mobile numbers have the form of the US postcodes that start with 9. */
export function isZipCode(value, precedingText) {
  if (!ZIP_CODE_PATTERN.test(value)) return false;
  const words = splitWords(precedingText);
  return value[0] !== '9' || endsWithTerm(words, WESTERN_STATES);
}

/** Decides from its form and from the text around it whether a number has no need of a label. */
export function isUnlabelledPhone(value, textBefore, textAfter) {
  if (/^\(?\+/.test(value)) return true;
  if (endsWithIdentifierLabel(textBefore) || NON_PHONE_PATTERN.test(value)) return false;
  const digitCount = extractDigits(value).length;
  const hasPostalForm = digitCount <= MAX_POSTAL_DIGIT_COUNT || /^\d+-\d+$/.test(value);
  if (hasPostalForm && endsWithPostalLabel(textBefore)) return false;
  if (/^\(\d+\)/.test(value)) return true;
  if (/[A-Z]{2}$/.test(textBefore) || /^[A-Z]\d/.test(textAfter)) return false;
  const wordBefore = WORD_PATTERN.test(textBefore.split(/[|•·]/).at(-1));
  const wordAfter =
    WORD_PATTERN.test(textAfter.split(/[|•·]/)[0]) && !readLabelAfter(textAfter).kind;
  const isIntroduced = /: ?$/.test(textBefore) || EIGHT_DIGIT_NUMBER_PATTERN.test(value);
  if (!wordAfter && (!wordBefore || isIntroduced)) return true;
  const isHouseNumberAndPostcode =
    wordAfter && /^\d{1,4}(?:[/-]\d{1,3})?[ .·•-]+\d\d-?\d{3}$/.test(value);
  return !isHouseNumberAndPostcode && digitCount >= MIN_UNLABELLED_DIGIT_COUNT_IN_TEXT;
}
