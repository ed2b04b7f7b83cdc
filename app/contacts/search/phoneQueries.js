import { AsYouType } from 'libphonenumber-js/min';
import { extractDigits } from '../../utils/text';
import {
  getSignificantDigits,
  MAX_FIELD_LENGTH,
  MIN_DIGIT_COUNT,
  normalizeDigits,
  parsePhones,
  removeTrunkZero,
  replaceExitCode,
} from '../phoneNumbers';

// The end of a whole number is the same with and without its country code.
const MAX_QUERY_DIGIT_COUNT = 9;
const PHONE_QUERY_PATTERN = /^[\d\s+().\-/]+$/;

/** Returns the digits of `fieldText` in the form that `getPhoneQueries` results are found in. */
export function getSearchDigits(fieldText) {
  const phones = parsePhones(fieldText);
  if (phones.length === 0) return extractDigits(fieldText);
  return phones.map(({ number }) => extractDigits(removeTrunkZero(number))).join(' ');
}

/** Returns the digit strings to search for if `query` is a whole or partial number. */
export function getPhoneQueries(query) {
  const text = normalizeDigits(query);
  if (text.length > MAX_FIELD_LENGTH || !PHONE_QUERY_PATTERN.test(text)) return [];
  const formatter = new AsYouType();
  formatter.input(
    replaceExitCode(text.trim())
      .replace('(0)', '')
      .replace(/[^\d+]/g, ''),
  );
  return [text.replace('(0)', ''), formatter.getNumber()?.nationalNumber ?? '']
    .map((number) => getSignificantDigits(number).slice(-MAX_QUERY_DIGIT_COUNT))
    .filter((digits) => digits.length >= MIN_DIGIT_COUNT);
}
