// Copied text has no positions or fonts, so the templates print these marks for the text import.

/** Stands between a name and its place or dates. */
export const NOTE_SEPARATOR = '|';
export const SPACED_NOTE_SEPARATOR = ` ${NOTE_SEPARATOR} `;
/** Starts each item of a side column. */
export const SIDE_ITEM_MARKER = '›';
/** Starts each highlight. */
export const HIGHLIGHT_MARKER = '•';
/** Starts each entry of the main column, at its organization or else at its own name. */
export const ENTRY_MARKER = '▪';
/** Starts each further role at one organization. */
export const ROLE_MARKER = '◦';
/** Starts an issuer, a publisher or a project's role, and a title below a wrapped organization. */
export const SECOND_NAME_MARKER = '—';
export const SECOND_NAME_PREFIX = `${SECOND_NAME_MARKER} `;
/** Ends an entry's only name when its description is next, where a title would otherwise be. */
export const DESCRIPTION_LEAD_IN = ':';

const LEADING_MARKER_PATTERN = new RegExp(
  `^[ \\t]*(?:[${ENTRY_MARKER}${ROLE_MARKER}][ \\t]*|[${SECOND_NAME_MARKER}${SIDE_ITEM_MARKER}] )`,
  'gm',
);

/** Returns `text` with an en dash for each list marker that would read as one of the marks above. */
export const replaceReservedMarkers = (text) => text.replace(LEADING_MARKER_PATTERN, '– ');
