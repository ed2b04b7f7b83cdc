import { collapseWhitespace, foldText } from '../utils/text';
import { removeListMarker } from './highlights';

// A separator inside parentheses, as in "Cloud (AWS, Azure)", belongs to its item.
const ITEM_PATTERN = /(?:\([^()\n]*\)|[^,;|•·\t\r\n،、，])+/g;

/** Returns the items of a typed or pasted list. Commas, semicolons, bullets and line breaks split it. */
export function splitList(text) {
  const items = text.match(ITEM_PATTERN) ?? [];
  return items.map((item) => collapseWhitespace(removeListMarker(item))).filter(Boolean);
}

/** Returns the items of `text` that are neither repeated nor a heading of `entries`. */
export function listNewSkills(text, entries) {
  const usedKeys = new Set(entries.map(({ heading }) => foldText(heading)));
  return splitList(text).filter(
    (name) => !usedKeys.has(foldText(name)) && usedKeys.add(foldText(name)),
  );
}
