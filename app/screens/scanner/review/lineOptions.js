import { getTextKey } from '../../../contacts/printedText';
import { getFieldName } from '../../../scanning/cardSides';
import { joinNonEmpty } from '../../../utils/text';
import { listRows } from './reviewFields';

const NOTE_SEPARATOR = ' · ';

/** Returns the name of the field that holds `text` in `rows`, or else the likeliest one. */
function findUsage(rows, { text, path }) {
  const key = getTextKey(text) || text;
  const filledRows = rows.filter(({ rowKey }) => rowKey);
  const holdsPart = ({ fieldName, rowKey }) =>
    path && fieldName === getFieldName(path) && (rowKey.includes(key) || key.includes(rowKey));
  const holdsLine = ({ lineKeys }) => lineKeys.includes(key);
  const exactRow = filledRows.find(({ rowKey }) => rowKey === key);
  return (exactRow ?? filledRows.find(holdsPart) ?? filledRows.find(holdsLine))?.fieldName;
}

/**
 * Returns each value of each line of `sides` as { text, kind, sideIndex, lineIndex, usage }, where
 * `usage` names the field of the form `values` that holds it.
 */
export function listLineOptions(sides, values) {
  const rows = listRows(values).map(({ fieldName, value }) => ({
    fieldName,
    rowKey: getTextKey(value) || value,
    lineKeys: value.split(/\n| · /).map(getTextKey),
  }));
  return sides.flatMap(({ lineValues }, sideIndex) =>
    lineValues.flatMap((items, lineIndex) =>
      items.map((item) => ({ ...item, sideIndex, lineIndex, usage: findUsage(rows, item) })),
    ),
  );
}

/** Returns `notes` without `takenTexts`, which a field holds now, and with `addedText` at the end. */
export function updateNotes(notes, takenTexts, addedText) {
  const takenKeys = takenTexts.map((text) => getTextKey(text) || text);
  const lines = notes.split('\n').flatMap((line) => {
    const parts = line
      .split(NOTE_SEPARATOR)
      .filter((part) => !takenKeys.includes(getTextKey(part) || part));
    return parts.length > 0 ? parts.join(NOTE_SEPARATOR) : [];
  });
  return joinNonEmpty([lines.join('\n').trim(), addedText], '\n');
}
