// Copied text has no positions or fonts, so the templates print these marks for the text import.

/** Stands between a name and its place or dates. */
export const NOTE_SEPARATOR = '|';
/** Starts each item of a side column. */
export const SIDE_ITEM_MARKER = '›';
