import { hasRightToLeftText } from '../../layout/wrapText';
import { SPACED_NOTE_SEPARATOR } from '../../printedMarks';
import { findKnownKind } from './splitSections';

// A PDF stores Arabic and Hebrew from left to right. pdf.js copies the words in that order, and
// Poppler restores all but the Latin text, numbers and punctuation between them.

const RIGHT_TO_LEFT = String.raw`\u0590-\u065f\u066a-\u08ff`;
const PRESENTATION_FORMS = String.raw`\ufb1d-\ufdff\ufe70-\ufefc`;
const LEFT_TO_RIGHT = String.raw`A-Za-zÀ-ÖØ-öø-ɏ\d\u0660-\u0669`;
const WITHIN_RUN = `[^${RIGHT_TO_LEFT}${PRESENTATION_FORMS}|()]*`;
const LEFT_TO_RIGHT_RUN = String.raw`\+?[${LEFT_TO_RIGHT}](?:${WITHIN_RUN}[${LEFT_TO_RIGHT}])?%?`;
// The parts of a line that keep their inner order. A joined Arabic letter is copied on its own.
const UNIT_PATTERN = new RegExp(
  String.raw`${LEFT_TO_RIGHT_RUN}(?: \([${LEFT_TO_RIGHT} ]+\))?|[${RIGHT_TO_LEFT}]+|[^]`,
  'g',
);
const MIRRORED_BRACKETS = { '(': ')', ')': '(', '[': ']', ']': '[' };
const RIGHT_TO_LEFT_EMBEDDING_PATTERN =
  /\u202b(?:\u202a[^\u202a-\u202c]*\u202c|[^\u202a-\u202c])*\u202c/g;
const LEFT_TO_RIGHT_EMBEDDING_PATTERN = /\u202a([^\u202a-\u202c]*)\u202c/g;
const EMBEDDING_MARK_PATTERN = /[\u202a-\u202c]/g;
const PRESENTATION_FORM_PATTERN = new RegExp(`[${PRESENTATION_FORMS}]`, 'g');
const PUNCTUATED_WORD_PATTERN = new RegExp(String.raw`[${RIGHT_TO_LEFT}][.,:،](?=\s|$)`, 'g');
const ADDRESS_BEFORE_WORD_PATTERN = new RegExp(
  String.raw`^([\w+-]+[@./][\w.+@/-]+|\+?\d[\d ]{6,}\d)(?=[${RIGHT_TO_LEFT}${PRESENTATION_FORMS}])`,
  'gm',
);
const LEADING_MARKER_PATTERN = /^([•›▪◦—]) ?/;
// Poppler reverses the lam-alef ligature. Only after another alef is that certain.
const REVERSED_LIGATURE_PATTERN = /\u0627\u0627\u0644/g;

const reverseUnits = (text) => (text.match(UNIT_PATTERN) ?? []).reverse();

const sortYears = (text) =>
  text.replace(/\b(\d{4}) – (\d{4})\b/g, (range, first, second) =>
    first > second ? `${second} – ${first}` : range,
  );

function restorePopplerLine(line) {
  const restoreCell = (cell) =>
    hasRightToLeftText(cell)
      ? cell.replace(LEFT_TO_RIGHT_EMBEDDING_PATTERN, (_, run) => reverseUnits(run).join(''))
      : cell;
  const cells = line.match(RIGHT_TO_LEFT_EMBEDDING_PATTERN);
  // A line that starts with no embedding is from a left-to-right page.
  if (!line.trimStart().startsWith('\u202b') || !cells) return line;
  return cells
    .reverse()
    .map(restoreCell)
    .join('  ')
    .replace(EMBEDDING_MARK_PATTERN, '')
    .replace(REVERSED_LIGATURE_PATTERN, '\u0627\u0644\u0627');
}

function restoreVisualLine(line) {
  const [markerText = '', marker] = LEADING_MARKER_PATTERN.exec(line) ?? [];
  const text = line.slice(markerText.length);
  const restoredText = hasRightToLeftText(text)
    ? reverseUnits(text)
        .map((unit) => MIRRORED_BRACKETS[unit] ?? unit)
        .join('')
    : text.replace(/ ?\| ?/g, SPACED_NOTE_SEPARATOR);
  return marker ? `${marker} ${restoredText}` : restoredText;
}

const normalizeLetters = (text) =>
  text.replace(PRESENTATION_FORM_PATTERN, (letter) => letter.normalize('NFKC'));

/** Counts the signs of reading order: known headings, and punctuation after a word. */
const rateOrder = (text) =>
  text.split(/\r?\n/).filter((line) => findKnownKind(line.trim())).length +
  (text.match(PUNCTUATED_WORD_PATTERN)?.length ?? 0);

/** Returns `text` with its right-to-left lines in reading order. */
export function restoreReadingOrder(text) {
  if (!hasRightToLeftText(text)) return text;
  const mapLines = (source, restoreLine) => sortYears(source.replace(/[^\r\n\f]+/g, restoreLine));
  if (text.includes('\u202b')) return normalizeLetters(mapLines(text, restorePopplerLine));
  const separatedText = text.replace(ADDRESS_BEFORE_WORD_PATTERN, '$1\n');
  const reversedText = normalizeLetters(mapLines(separatedText, restoreVisualLine));
  const unchangedText = normalizeLetters(text);
  return rateOrder(reversedText) > rateOrder(unchangedText) ? reversedText : unchangedText;
}
