import { NON_ASCII_PATTERN } from '../../utils/text';
import { offerAlternative } from '../mergeReadings';
import { listItems, TEXT_FIELD_NAMES, toReading } from '../readingItems';

const GUESSED_EVIDENCE = { lineIndexes: [], alternatives: [], risk: 1, reason: 'qrCharset' };
// The form has no flag for notes.
const NOTE_SUFFIX = ' (some letters may be wrong)';

const getText = ({ value }) => value.handle ?? value;
const isGuess = (text, printedTexts) =>
  NON_ASCII_PATTERN.test(text) && !printedTexts.includes(text);

function flagListItems(printedItems, items) {
  const printedTexts = printedItems.map(getText);
  return items.map((item) =>
    isGuess(getText(item), printedTexts) ? { ...item, evidence: GUESSED_EVIDENCE } : item,
  );
}

function flagTextItem(printedItem, item) {
  if (!isGuess(item.value, [printedItem.value])) return item;
  return printedItem.value
    ? offerAlternative(printedItem, item.value)
    : { ...item, evidence: GUESSED_EVIDENCE };
}

function markNotes({ notes = '', rawText = '' }, mergedNotes) {
  const printedLines = [notes, rawText].flatMap((text) => text.split('\n'));
  return mergedNotes
    .split('\n')
    .map((line) => (isGuess(line, printedLines) ? line + NOTE_SUFFIX : line))
    .join('\n');
}

/**
 * Returns `merged`, the Reading `printed` combined with a code whose charset was guessed, with a
 * flag on each non-ASCII value that the print does not confirm. No such value replaces a printed
 * text field.
 */
export function flagGuessedValues(printed, merged) {
  const [printedItems, mergedItems] = [printed, merged].map(listItems);
  const flagField = (name) =>
    (TEXT_FIELD_NAMES.includes(name) ? flagTextItem : flagListItems)(
      printedItems[name],
      mergedItems[name],
    );
  const { fields, fieldEvidence } = toReading(
    Object.fromEntries(Object.keys(mergedItems).map((name) => [name, flagField(name)])),
  );
  return {
    fields: { ...merged.fields, ...fields, notes: markNotes(printed.fields, merged.fields.notes) },
    fieldEvidence: { ...merged.fieldEvidence, ...fieldEvidence },
  };
}
