import { haveSameScript } from '../contacts/nameComparison';
import { createPrintedText, getTextKey } from '../contacts/printedText';
import { compareValues } from './compareValues';
import { LIST_FIELD_NAMES, listItems, TEXT_FIELD_NAMES, toReading } from './readingItems';

/** Best match first. */
const MATCHING_RELATIONS = ['same', 'longer', 'shorter', 'misread', 'similar'];
/** These reasons concern the whole card, so no value settles them. */
export const CARD_REASONS = ['multipleCards', 'notACard'];
/** A printed value that is wrong with more than this probability does not outrank a code. */
const MAX_TRUSTED_RISK = 0.5;
const ASCII_PATTERN = /^[\n -~]*$/;

const createEvidence = (properties) => ({
  lineIndexes: [],
  alternatives: [],
  risk: 0,
  ...properties,
});
const isFlagged = ({ evidence }) => Boolean(evidence?.reason);

export const isProbablyWrong = (evidence) => evidence?.risk > MAX_TRUSTED_RISK;

/** Returns the printed `item` with the value of `chosen`, which a code confirms. */
function resolveItem(item, chosen, label = item.label) {
  const reason = CARD_REASONS.find((cardReason) => cardReason === item.evidence?.reason);
  const evidence = createEvidence({ lineIndexes: item.evidence?.lineIndexes ?? [], source: 'qr' });
  return { ...chosen, label, evidence: reason ? { ...evidence, reason } : evidence };
}

/** Returns the printed `item`, flagged, with a code's `value` as its first alternative. */
export function offerAlternative(item, value) {
  const evidence = createEvidence(item.evidence);
  const alternatives = [...new Set([value, ...evidence.alternatives])];
  return { ...item, evidence: { ...evidence, alternatives, reason: 'qrDiffers' } };
}

/** Codes are often typed without accents, capitals or the spaces of a number. */
function isPrintBetter(fieldName, item, { value }) {
  if (fieldName === 'socials' || fieldName === 'emails') return false;
  if (fieldName === 'phones' || fieldName === 'website') return true;
  const lacksAccents =
    ASCII_PATTERN.test(value) && !ASCII_PATTERN.test(item.value) && !isFlagged(item);
  const lacksCase = value === value.toUpperCase() || value === value.toLowerCase();
  return lacksAccents || (lacksCase && item.value.toLowerCase() === value.toLowerCase());
}

/** Returns the Item that results from a printed one and a code's `exactItem`. */
function reconcileItems(fieldName, item, exactItem, relation) {
  const label = exactItem.label === 'fax' ? 'fax' : item.label || exactItem.label;
  const isMisread = relation === 'misread' || (relation === 'similar' && isFlagged(item));
  // A longer title, such as "Assistant Manager" beside "Manager", is another one.
  const isCompleted = relation === 'longer' && (fieldName !== 'jobTitle' || isFlagged(item));
  if (relation === 'same' && isPrintBetter(fieldName, item, exactItem))
    return resolveItem(item, item, label);
  if (relation === 'same' || isMisread || isCompleted) return resolveItem(item, exactItem, label);
  if (relation === 'shorter') {
    const isConfirmed = fieldName === 'phones' || fieldName === 'website';
    if (isConfirmed) return resolveItem(item, item, label);
    if (!isFlagged(item) && fieldName !== 'jobTitle') return item;
  }
  return offerAlternative(item, exactItem.value.handle ?? exactItem.value);
}

function mergeLists(fieldName, items, otherItems, isExact) {
  const merged = [...items];
  const unmatchedIndexes = new Set(items.keys());
  let remainingItems = otherItems;
  for (const relation of MATCHING_RELATIONS) {
    // A second side may print the next extension or a colleague's address.
    if (relation === 'similar' && !isExact) continue;
    remainingItems = remainingItems.filter((other) => {
      const isMatch = (index) =>
        compareValues(fieldName, items[index].value, other.value) === relation;
      const index = [...unmatchedIndexes].find(isMatch);
      if (index === undefined) return true;
      unmatchedIndexes.delete(index);
      merged[index] = isExact
        ? reconcileItems(fieldName, items[index], other, relation)
        : { ...items[index], label: items[index].label || other.label };
      return false;
    });
  }
  const isRepeated = (other) =>
    merged.some(({ value }) => compareValues(fieldName, value, other.value) === 'same');
  return [...merged, ...remainingItems.filter((other) => !isRepeated(other))];
}

/** Merges the text field `name` into `items`. Returns the values that found no field. */
function mergeTextField(name, items, otherItems, { isExact, printedText }) {
  const [item, other] = [items[name], otherItems[name]];
  const isMisassigned = TEXT_FIELD_NAMES.some(
    (otherName) =>
      isExact &&
      otherName !== name &&
      otherItems[otherName].value !== '' &&
      otherName !== 'website' &&
      name !== 'website' &&
      ['same', 'misread'].includes(
        compareValues(otherName, item.value, otherItems[otherName].value),
      ) &&
      compareValues(name, item.value, other.value) === 'different',
  );
  if (!item.value || isMisassigned) {
    if (isExact && (other.value || item.value)) items[name] = resolveItem(item, other);
    else if (other.value) items[name] = other;
    return [];
  }
  if (!other.value) return [];
  const relation = compareValues(name, item.value, other.value);
  const isTranslation = !haveSameScript(item.value, other.value) && relation === 'different';
  if (!isExact || isTranslation)
    return ['same', 'misread', 'shorter'].includes(relation) ? [] : [other.value];
  const isWrongLine =
    relation === 'different' &&
    (isProbablyWrong(item.evidence) ||
      (isFlagged(item) && printedText.hasSimilarText(other.value)));
  items[name] = isWrongLine
    ? resolveItem(item, other)
    : reconcileItems(name, item, other, relation);
  return isWrongLine ? [item.value] : [];
}

/** Returns `otherItems` with each of its names in the field whose script it shares in `items`. */
function alignNames(items, otherItems) {
  const { fullName, alternateName } = otherItems;
  const isSecondScript =
    items.fullName.value && fullName.value && !haveSameScript(items.fullName.value, fullName.value);
  return isSecondScript
    ? { ...otherItems, fullName: alternateName, alternateName: fullName }
    : otherItems;
}

/** Returns the distinct lines of `texts`, without those that a field of `items` now holds. */
function mergeNotes(texts, items) {
  const values = Object.values(items)
    .flat()
    .map(({ value }) => value.handle ?? value);
  const keys = new Set(values.map(getTextKey));
  const lines = [];
  for (const line of texts.flatMap((text = '') => text.split('\n'))) {
    if (line !== '' && !keys.has(getTextKey(line) || line)) lines.push(line);
    keys.add(getTextKey(line) || line);
  }
  return lines.join('\n');
}

/**
 * Combines two readings of one card without doubled values. `other` fills the empty fields of
 * `reading` and extends its lists. If `isExact`, as a QR code is, it also settles misread values,
 * and a value that really differs is flagged with the other one as its alternative.
 * @param {import('./readingItems').Reading} reading
 * @param {import('./readingItems').Reading} other
 * @returns {import('./readingItems').Reading}
 */
export function mergeReadings(reading, other, { isExact = false } = {}) {
  const items = listItems(reading);
  const otherItems = alignNames(items, listItems(other));
  const context = { isExact, printedText: createPrintedText(reading.fields.rawText) };
  const leftovers = TEXT_FIELD_NAMES.flatMap((name) =>
    mergeTextField(name, items, otherItems, context),
  );
  const listEvidence = {};
  for (const name of LIST_FIELD_NAMES) {
    const evidence = reading.fieldEvidence?.[name];
    const merged = mergeLists(name, items[name], otherItems[name], isExact);
    // Only a further item can be the one that the list lacked.
    if (evidence && merged.length === items[name].length) listEvidence[name] = evidence;
    items[name] = merged;
  }
  const { fields, fieldEvidence } = toReading(items);
  const notes = mergeNotes([reading.fields.notes, other.fields.notes, ...leftovers], items);
  const rawText = [reading.fields.rawText, other.fields.rawText].filter(Boolean).join('\n');
  return {
    fields: { ...reading.fields, ...fields, notes, rawText },
    fieldEvidence: { ...fieldEvidence, ...listEvidence },
  };
}

/** Combines the `fields` of two sides of a card. A second, different value goes to the notes. */
export const mergeFields = (fields, otherFields) =>
  mergeReadings({ fields }, { fields: otherFields }).fields;
