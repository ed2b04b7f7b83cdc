import { sumBy } from '../../../app/utils/numbers';
import { extractDigits } from '../../../app/utils/text';

const splitTokens = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\u0307/g, '')
    .replace(/[\u3040-\ud7af]/g, ' $& ')
    .match(/[\p{L}\p{N}]+/gu) ?? [];
const getTextKey = (text) => splitTokens(text).join(' ');

/** Values are equal when their keys are: case and punctuation do not count, accents and spaces do, except in CJK text. */
const KEY_FUNCTIONS = {
  fullName: getTextKey,
  jobTitle: getTextKey,
  department: getTextKey,
  company: getTextKey,
  phones: (phone) => extractDigits(phone.replace('(0)', '')),
  emails: (email) => email.toLowerCase(),
  website: (url) => url.toLowerCase().replace(/^(?:\w+:\/\/)?(?:www\.)?|\/$/g, ''),
  address: (address) => splitTokens(address).sort().join(' '),
};
const SCORED_FIELD_NAMES = Object.keys(KEY_FUNCTIONS).filter((name) => name !== 'department');

/** Returns the distinct keys of a value, a list of values or null. */
export function getValueKeys(fieldName, value) {
  return [...new Set([value ?? []].flat().map(KEY_FUNCTIONS[fieldName]).filter(Boolean))];
}

/**
 * Returns one { fieldName, correctCount, correctionCount, isFlagged } per labelled field that is
 * printed, filled in or flagged. A correction is a value that the user has to add, retype or delete.
 * `alternatives` lists other acceptable values by field name.
 */
function scoreScan({ expected, alternatives = {}, scan }) {
  return SCORED_FIELD_NAMES.filter((name) => name in expected).flatMap((fieldName) => {
    const [expectedKeys, alternativeKeys, actualKeys] = [expected, alternatives, scan.fields].map(
      (values) => getValueKeys(fieldName, values[fieldName]),
    );
    const valueCount = Math.max(expectedKeys.length, actualKeys.length);
    const isFlagged = scan.flaggedFields.some((path) => path.split('.')[0] === fieldName);
    if (valueCount === 0 && !isFlagged) return [];
    const correctCount = actualKeys.filter(
      (key) => expectedKeys.includes(key) || alternativeKeys.includes(key),
    ).length;
    return [{ fieldName, correctCount, correctionCount: valueCount - correctCount, isFlagged }];
  });
}

const isWrong = ({ correctionCount }) => correctionCount > 0;
const getShare = (items, predicate) => (100 * items.filter(predicate).length) / items.length;

function getAccuracy(scores) {
  const correctCount = sumBy(scores, ({ correctCount }) => correctCount);
  return (
    (100 * correctCount) / (correctCount + sumBy(scores, ({ correctionCount }) => correctionCount))
  );
}

/** Returns percentages by their description for `results`, each an argument of `scoreScan`. */
export function summarizeScans(results) {
  const scores = results.flatMap(scoreScan);
  const readyResults = results.filter(({ scan }) => scan.isReady);
  const isFlagged = (score) => score.isFlagged;
  const fieldEntries = SCORED_FIELD_NAMES.map((name) => [
    name,
    getAccuracy(scores.filter(({ fieldName }) => fieldName === name)),
  ]);
  return {
    'correct values': getAccuracy(scores),
    ...Object.fromEntries(fieldEntries),
    'wrong marked': getShare(scores.filter(isWrong), isFlagged),
    'right marked': getShare(
      scores.filter((score) => !isWrong(score)),
      isFlagged,
    ),
    ready: (100 * readyResults.length) / results.length,
    'ready with error': getShare(readyResults, (result) => scoreScan(result).some(isWrong)),
  };
}
