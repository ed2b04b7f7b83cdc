// Copied text has no positions or fonts, so the templates print these marks for the text import.

/** Stands between a name and its place or dates. */
export const NOTE_SEPARATOR = '|';
/** Starts each item of a side column. */
export const SIDE_ITEM_MARKER = '›';

const HEADING_WORD_PATTERN = /experience|education|project|skill|job|course|summary|award|honor/i;
const MAX_HEADING_WORD_COUNT = 2;
const MIN_DESCRIPTION_WORD_COUNT = 8;

/**
 * Alone on a line, parsers take "Acme Education" for a heading, and a long name for a description.
 * Such an employer is printed with its dates beside it.
 */
export function isMisreadAlone(name) {
  const wordCount = name.split(' ').length;
  const resemblesHeading = wordCount <= MAX_HEADING_WORD_COUNT && HEADING_WORD_PATTERN.test(name);
  return resemblesHeading || wordCount >= MIN_DESCRIPTION_WORD_COUNT;
}
