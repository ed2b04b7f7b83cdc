import { extractDigits } from '../../utils/text';
import { getVerticalGap, isSameRow } from './layout';
import { filterByKind, isSameLine } from './segments';

const SWITCHBOARD_SUFFIX_LENGTH = 3;
const MAX_LIST_GAP_LINES = 1;

/** Whether two numbers differ at most in their last digits, as those of one office do. */
export function haveSameSwitchboard(first, second) {
  const getPrefix = (number) => extractDigits(number).slice(0, -SWITCHBOARD_SUFFIX_LENGTH);
  return getPrefix(first) === getPrefix(second);
}

function isListedBelow(phone, fax) {
  return (
    phone.box.y > fax.box.y &&
    phone.box.x < fax.box.x + fax.box.width &&
    !isSameRow(phone, fax) &&
    getVerticalGap(phone, fax) < MAX_LIST_GAP_LINES
  );
}

function isFax(phone, segments) {
  const faxes = filterByKind(segments, 'fax');
  const isSimilar = ({ value }) => haveSameSwitchboard(phone.value, value);
  if (faxes.length === 0) {
    const phones = filterByKind(segments, 'phone');
    return phone.hasMisreadLabel && phones.some((other) => other.hasLabel && isSimilar(other));
  }
  if (faxes.some(({ value }) => extractDigits(value) === extractDigits(phone.value))) return true;
  const isAlone = !segments.some((other) => other !== phone && isSameLine(phone, other));
  return isAlone && faxes.some((fax) => isSimilar(fax) && isListedBelow(phone, fax));
}

/**
 * Marks an unlabelled number as a fax if it repeats a fax number, is listed below a similar one,
 * or resembles a labelled phone number and follows what is left of a fax label.
 */
export function markUnlabelledFaxes(segments) {
  return segments.map((segment) =>
    segment.kind === 'phone' && !segment.hasLabel && isFax(segment, segments)
      ? { ...segment, kind: 'fax' }
      : segment,
  );
}
