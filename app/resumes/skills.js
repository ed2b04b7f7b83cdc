import { collapseWhitespace, foldText } from '../utils/text';
import { removeListMarker } from './highlights';

// A separator inside parentheses or a number, as in "Cloud (AWS, Azure)", belongs to its item.
const ITEM_PATTERN = /(?:\([^()\n]*\)|\d,(?=\d{3}\b)|[^,;|•·\t\r\n،、，])+/g;
const SEMICOLON_ITEM_PATTERN = /(?:\([^()\n]*\)|[^;\n])+/g;

const matchItems = (text, pattern) =>
  (text.match(pattern) ?? [])
    .map((item) => collapseWhitespace(removeListMarker(item)))
    .filter(Boolean);

/** Returns the items of a typed or pasted list. Commas, semicolons, bullets and line breaks split it. */
export const splitList = (text) => matchItems(text, ITEM_PATTERN);

/** Returns what a template prints between `entries`: a semicolon if a heading holds a comma. */
export const getListSeparator = (entries) =>
  entries.some(({ heading }) => splitList(heading).length > 1) ? '; ' : ', ';

/** Returns the function that splits each of `lists`, the printed lists of one section. */
export function createPrintedListSplitter(lists) {
  const splitAtSemicolons = (text) => matchItems(text, SEMICOLON_ITEM_PATTERN);
  return lists.some((list) => splitAtSemicolons(list).length > 1) ? splitAtSemicolons : splitList;
}

/** Returns the items of `text` that are neither repeated nor a heading of `entries`. */
export function listNewSkills(text, entries) {
  const usedKeys = new Set(entries.map(({ heading }) => foldText(heading)));
  return splitList(text).filter(
    (name) => !usedKeys.has(foldText(name)) && usedKeys.add(foldText(name)),
  );
}
