import { joinNonEmpty } from '../../utils/text';
import { measureText } from '../layout/measureText';
import { layOutLabelledText } from '../layout/notes';
import { createBox, getBaseline, insetColumn, layOutText, updateFirstRow } from '../layout/rows';
import { ENTRY_MARKER, HIGHLIGHT_MARKER, replaceReservedMarkers } from '../printedMarks';
import { LIST_KINDS } from '../sections';
import { getListSeparator } from '../skills';
import { layOutHeads, measureMarker } from './entryHeads';

// Poppler copies markers that are further from their text as a column of their own.
const MARKER_GAP_EM = 0.55;
const TIMELINE_DOT_SIZE = 12;
// The height of the center of ENTRY_MARKER above the baseline.
const MARKER_CENTER_EM = 0.29;

/** Returns the rows of a text whose line breaks are kept. */
export function layOutParagraphs(text, style, column) {
  return text.split(/\n\s*\n/).flatMap((paragraph, paragraphIndex) => {
    const rows = paragraph
      .split('\n')
      .flatMap((line) =>
        updateFirstRow(layOutText(line, style, column), { breakKind: 'paragraph' }),
      );
    if (paragraphIndex === 0) return updateFirstRow(rows, { breakKind: undefined });
    return updateFirstRow(rows, { gap: Math.round(style.lineHeight / 2) });
  });
}

export const insetBesideMarker = (column, marker, style) =>
  insetColumn(column, measureText(marker, style) + style.size * MARKER_GAP_EM);

/** Returns `rows` with `marker` at the start of `column` on the first of them. */
export function addMarker(rows, marker, styles, column) {
  if (rows.length === 0) return [];
  const markerStyle = { ...styles.body, color: styles.markerColor ?? styles.body.color };
  const [{ items: markerItems }] = layOutText(marker, markerStyle, column);
  return updateFirstRow(rows, { items: [...markerItems, ...rows[0].items] });
}

export function layOutHighlight(text, { styles, highlightGap = 0 }, column) {
  const textColumn = insetBesideMarker(column, HIGHLIGHT_MARKER, styles.body);
  const rows = addMarker(
    layOutText(text, styles.body, textColumn),
    HIGHLIGHT_MARKER,
    styles,
    column,
  );
  return updateFirstRow(rows, { gap: highlightGap });
}

/** Returns the blocks that follow an entry's head. */
export function layOutEntryBody({ level, grade, link, description, bullets }, template, column) {
  const { body, link: linkStyle = body } = template.styles;
  const details = [
    ...layOutText(level, body, column),
    ...layOutText(grade, body, column),
    ...layOutText(link?.text ?? '', linkStyle, column, { url: link?.url }),
    ...layOutParagraphs(replaceReservedMarkers(description), body, column),
  ];
  const highlights = bullets.map((bullet, index) =>
    updateFirstRow(layOutHighlight(bullet, template, column), {
      breakKind: index > 0 || description ? 'paragraph' : 'remnant',
    }),
  );
  return [details, ...highlights];
}

function layOutGroup(group, kind, template, column) {
  const heads = layOutHeads(group, kind, template, column);
  return group.entries.flatMap((entry, index) => {
    const { rows, hasLink } = heads[index];
    const body = hasLink ? { ...entry, link: null } : entry;
    const [details, ...highlights] = layOutEntryBody(body, template, column);
    const gap = index === 0 ? template.gaps.entry : template.gaps.role;
    const firstBlock = [...rows, ...details];
    return [
      updateFirstRow(firstBlock, { gap, breakKind: kind === 'experience' ? 'job' : 'entry' }),
      ...highlights,
    ];
  });
}

/** Draws a dot behind the entry marker of `blocks`, and a line beside the rest. */
function addTimeline(blocks, { timeline, styles }, { x }) {
  const radius = TIMELINE_DOT_SIZE / 2;
  const dotTop = getBaseline(styles.title) - styles.title.size * MARKER_CENTER_EM - radius;
  const dot = createBox(x, dotTop, TIMELINE_DOT_SIZE, TIMELINE_DOT_SIZE, timeline.dotColor, radius);
  return blocks.map((rows, blockIndex) =>
    rows.map((row, rowIndex) => {
      const isFirst = blockIndex === 0 && rowIndex === 0;
      const top = isFirst ? dotTop : -row.gap;
      const line = createBox(x + radius - 1, top, 2, row.height - top + 1, timeline.lineColor);
      return { ...row, items: [line, ...(isFirst ? [dot] : []), ...row.items] };
    }),
  );
}

/** Returns everything but the heading of an entry that is printed as a list item. */
export function joinItemDetails(entry) {
  const { level, subheading, place, dates, grade, link, description, bullets } = entry;
  const details = [level, subheading, place, dates, grade, link?.text, description, ...bullets];
  return joinNonEmpty(details, ', ');
}

/** Returns "English (Native), French (Fluent)". */
export function joinItems(entries, separator) {
  return entries
    .map((entry) => {
      const details = joinItemDetails(entry);
      return joinNonEmpty([entry.heading, details && `(${details})`], ' ');
    })
    .join(separator);
}

/** Only skills have named groups. */
export const getListGroups = ({ kind, groups, entries }) =>
  kind === 'skill' ? groups : [{ label: '', entries }];

/** Entries with nothing but a name, such as interests, print as a list. */
const isNameList = ({ kind, entries }) =>
  !['experience', 'education'].includes(kind) &&
  entries.length > 1 &&
  entries.every((entry) => !joinItemDetails(entry));

function layOutSectionBody(section, template, column) {
  const { kind, text, groups } = section;
  const { body, label: labelStyle } = template.styles;
  if (kind === 'summary') return [layOutParagraphs(text, body, column)];
  if (LIST_KINDS.includes(kind)) {
    const separator = getListSeparator(section.entries);
    return getListGroups(section).map(({ label, entries }) => {
      const list = joinItems(entries, separator);
      const rows = layOutLabelledText(label && `${label}:`, labelStyle, list, body, column);
      return updateFirstRow(rows, { breakKind: 'paragraph' });
    });
  }
  if (isNameList(section)) {
    return section.entries.map(({ heading }) =>
      updateFirstRow(layOutHighlight(heading, template, column), { breakKind: 'paragraph' }),
    );
  }
  // Dates at the far margin are copied apart from their entries, and gaps would mismatch them.
  // Without a title, only the dates part an organization from its description.
  const hasInlineDates =
    template.hasInlineDates || section.entries.some(({ heading, dates }) => !heading || !dates);
  const entryTemplate = { ...template, hasInlineDates };
  if (kind !== 'experience' || !template.timeline)
    return groups.flatMap((group) => layOutGroup(group, kind, entryTemplate, column));
  const marker = measureMarker(ENTRY_MARKER, template.styles);
  const entryColumn = insetColumn(column, (TIMELINE_DOT_SIZE - marker.width) / 2 + marker.indent);
  return groups.flatMap((group) =>
    addTimeline(layOutGroup(group, kind, entryTemplate, entryColumn), template, column),
  );
}

/** Returns the rows of a heading, above a rule when `ruleColor` is set. */
export function layOutHeading(title, style, column, { ruleColor, gapBelow }) {
  const ruleOffset = 2;
  const items = ruleColor ? [createBox(column.x, ruleOffset, column.width, 1, ruleColor)] : [];
  return [...layOutText(title, style, column), { items, height: gapBelow, gap: 0 }];
}

/** Returns the section as blocks of rows. Its heading stays with its first row. */
export function layOutSection(section, template, column) {
  const headingRows = template.layOutHeading(section.title, column);
  const bodyColumn = insetColumn(column, template.gutterWidth ?? 0);
  const [firstBlock, ...otherBlocks] = layOutSectionBody(section, template, bodyColumn);
  const rows = [...headingRows, ...updateFirstRow(firstBlock, { gap: 0, breakKind: undefined })];
  const start = { gap: template.gaps.section, breakKind: 'entry', startsSection: true };
  return [updateFirstRow(rows, start), ...otherBlocks];
}
