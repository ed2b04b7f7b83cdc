/**
 * One of an entry's `bullets`. Its id is unique within the resume, and stays the same when the
 * highlight is edited or moved.
 * @typedef {{ id: string, text: string, hidden: boolean }} Highlight
 */

const LIST_MARKER_PATTERN = /^\s*(?:[•●▪■◦○‣·➢➤►✓\uf0b7\uf0a7]|[-–*](?=\s))/;
// The lookbehind lets a run of spaces be tried once, which keeps the time linear.
const WRAPPED_LINE_PATTERN = /(?<![ \t])[ \t]*\r?\n[ \t]*(?=\p{Ll})/gu;

export const hasListMarker = (text) => LIST_MARKER_PATTERN.test(text);
export const removeListMarker = (text) => text.replace(LIST_MARKER_PATTERN, '').trim();

/** In a marked list, as copied from a PDF, a line in lowercase continues the item above it. */
const joinWrappedLines = (text) =>
  hasListMarker(text) ? text.replace(WRAPPED_LINE_PATTERN, ' ') : text;

/** Returns one bullet per line of `bullets`, without the list markers that pasted text carries. */
export function normalizeBullets(bullets) {
  return bullets
    .flatMap((bullet) => joinWrappedLines(bullet).split(/[\r\n]+/))
    .map(removeListMarker)
    .filter(Boolean);
}

/** Returns { description, bullets }. The bullets start at the first line with a list marker. */
export function splitDescription(text) {
  const lines = text.split(/\r\n|[\r\n]/);
  const markedIndex = lines.findIndex(hasListMarker);
  if (markedIndex === -1) return { description: text.trim(), bullets: [] };
  return {
    description: lines.slice(0, markedIndex).join('\n').trim(),
    bullets: normalizeBullets(lines.slice(markedIndex)),
  };
}

/** @returns {Highlight[]} */
export function getHighlights(entry) {
  return entry.bullets.map((text, index) => {
    const id = entry.bulletIds[index] ?? `${entry.id}:${index}`;
    return { id, text, hidden: entry.hiddenBulletIds.includes(id) };
  });
}

/** Returns the entry fields that store `highlights`. */
export function getHighlightFields(highlights) {
  return {
    bullets: highlights.map(({ text }) => text),
    bulletIds: highlights.map(({ id }) => id),
    hiddenBulletIds: highlights.filter(({ hidden }) => hidden).map(({ id }) => id),
  };
}

/** Returns a copy of `entry` in which the highlights with one of `highlightIds` have `hidden`. */
export function withHighlightsHidden(entry, highlightIds, hidden) {
  const highlights = getHighlights(entry).map((highlight) =>
    highlightIds.includes(highlight.id) ? { ...highlight, hidden } : highlight,
  );
  return { ...entry, ...getHighlightFields(highlights) };
}
