import { extractDigits } from '../../../app/utils/text';

const splitTokens = (text) =>
  text
    .toLocaleLowerCase('en')
    .replace(/\u0307/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
const getTextKey = (text) => splitTokens(text).join(' ');

/** Values are equal when their keys are: case and punctuation do not count, accents and spaces do. */
const KEY_FUNCTIONS = {
  fullName: getTextKey,
  jobTitle: getTextKey,
  company: getTextKey,
  phones: extractDigits,
  emails: (email) => email.toLowerCase(),
  website: (url) => url.toLowerCase().replace(/^(?:\w+:\/\/)?(?:www\.)?|\/$/g, ''),
  address: (address) => splitTokens(address).sort().join(' '),
};

/**
 * Returns one { fieldName, correctCount, correctionCount, isFlagged } per field that is printed or
 * filled in. A correction is a value that the user has to add, retype or delete.
 */
export function scoreScan({ expected, logos, scan }) {
  return Object.entries(KEY_FUNCTIONS).flatMap(([fieldName, getKey]) => {
    const getKeys = (value) => [value].flat().filter(Boolean).map(getKey);
    const expectedKeys = getKeys(expected[fieldName]);
    const actualKeys = getKeys(scan.fields[fieldName]);
    const acceptedKeys =
      fieldName === 'company' ? [...expectedKeys, ...getKeys(logos)] : expectedKeys;
    const valueCount = Math.max(expectedKeys.length, actualKeys.length);
    if (valueCount === 0) return [];
    const correctCount = actualKeys.filter((key) => acceptedKeys.includes(key)).length;
    const isFlagged = scan.doubtfulFields.some((path) => path.split('.')[0] === fieldName);
    return [{ fieldName, correctCount, correctionCount: valueCount - correctCount, isFlagged }];
  });
}
