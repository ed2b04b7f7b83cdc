import { getDialNumber, parseDigits, parseInternationalNumber } from './phoneDialling';
import {
  getSignificantDigits,
  isInternational,
  MIN_SUBSCRIBER_DIGIT_COUNT,
  parsePhones,
  replaceExitCode,
} from './phoneNumbers';

const WHOLE_ENDING_PATTERN = /\d{4}$/;

/** Rejects most pairs without the numbering plans. A shorter ending may be a range. */
function haveDifferentEndings(number, otherNumber) {
  const [ending, otherEnding] = [number, otherNumber].map(
    (text) => WHOLE_ENDING_PATTERN.exec(text)?.[0],
  );
  return Boolean(ending && otherEnding) && ending !== otherEnding;
}

/** True if `number` is `otherNumber`, or that number with a country or area code in front. */
function containsDigits(number, otherNumber) {
  if (haveDifferentEndings(number, otherNumber)) return false;
  const parsedNumber = parseInternationalNumber(number);
  if (isInternational(otherNumber)) {
    return getDialNumber({ number }) === getDialNumber({ number: otherNumber });
  }
  if (
    parsedNumber &&
    parseDigits(otherNumber, parsedNumber.countryCallingCode)?.number === parsedNumber.number
  ) {
    return true;
  }
  const [digits, otherDigits] = [number, otherNumber].map(getSignificantDigits);
  return otherDigits.length >= MIN_SUBSCRIBER_DIGIT_COUNT
    ? digits.endsWith(otherDigits)
    : digits === otherDigits;
}

/** True if `fieldText` holds all that `otherFieldText` does, perhaps with more codes. */
export function containsPhone(fieldText, otherFieldText) {
  if (fieldText === otherFieldText) return true;
  const [phones, otherPhones] = [fieldText, otherFieldText].map(parsePhones);
  const isContained = (other) =>
    phones.some(
      ({ number, extension }) =>
        ['', extension].includes(other.extension) &&
        containsDigits(replaceExitCode(number), replaceExitCode(other.number)),
    );
  return otherPhones.length > 0 && otherPhones.every(isContained);
}

/** True for two forms of one number. Different extensions of a switchboard are not the same. */
export function isSamePhone(firstText, secondText) {
  return containsPhone(firstText, secondText) || containsPhone(secondText, firstText);
}
