import { joinParts } from '../../dev/cards/designs/parseDesign';

const WRAPPED_LABELS = ['company', 'title', 'department', 'address'];
const WRAP_PROBABILITY = 0.15;
const MAX_ROW_COUNT = 3;
const JOINED_LABELS = [
  'name title',
  'title name',
  'title department',
  'title company',
  'department company',
  'company address',
];
const JOIN_PROBABILITY = 0.3;
const SPACE_PROBABILITY = 0.4;
const MAX_JOINED_LENGTH = 64;
const SEPARATORS = [', ', ', ', ', ', ' | ', ' - ', ' / ', ' • '];

/** Returns `text` as up to `rowCount` texts of about equal length, which end at spaces. */
function wrapText(text, rowCount) {
  const minLength = text.length / (rowCount + 1);
  const texts = [];
  for (const word of text.split(' ')) {
    const isRowFull =
      texts.length === 0 || (texts.at(-1).length > minLength && texts.length < rowCount);
    if (isRowFull) texts.push(word);
    else texts[texts.length - 1] += ` ${word}`;
  }
  return texts;
}

function wrapRow({ marker, parts }, random) {
  const [{ text, label }] = parts;
  const isWrappable = parts.length === 1 && marker !== '* ' && WRAPPED_LABELS.includes(label);
  if (!isWrappable || !random.getBoolean(WRAP_PROBABILITY)) return { marker, parts };
  return wrapText(text, random.getInteger(2, MAX_ROW_COUNT)).map((rowText) => ({
    marker,
    parts: [{ text: rowText, label }],
  }));
}

const isTranslation = (first, second) =>
  first === `${second}:second` || second === `${first}:second`;

function isJoinable(first, second) {
  const labels = [first.parts.at(-1).label, second.parts[0].label];
  return (
    (JOINED_LABELS.includes(labels.join(' ')) || isTranslation(...labels)) &&
    second.marker !== '* ' &&
    joinParts([...first.parts, ...second.parts]).length <= MAX_JOINED_LENGTH
  );
}

function joinRows(rows, random) {
  const joinedRows = [];
  for (const row of rows) {
    const previous = joinedRows.at(-1);
    if (previous && isJoinable(previous, row) && random.getBoolean(JOIN_PROBABILITY)) {
      // A change of typeface or script can take the place of punctuation.
      const isNameOrTitle = /^(?:name|title)/.test(row.parts[0].label);
      const separator = {
        text:
          isNameOrTitle && random.getBoolean(SPACE_PROBABILITY) ? ' ' : random.pickItem(SEPARATORS),
        label: '',
      };
      joinedRows.splice(-1, 1, { marker: '', parts: [...previous.parts, separator, ...row.parts] });
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** Returns the design `blocks` with some adjacent values on one row, and some values wrapped. */
export function rearrangeRows(blocks, random) {
  return blocks.map((block) => ({
    ...block,
    rows: joinRows(block.rows, random).flatMap((row) => wrapRow(row, random)),
  }));
}
