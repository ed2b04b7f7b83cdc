import { joinNonEmpty } from '../../utils/text';
import { layOutLabelledText } from '../layout/notes';
import { getRowsHeight, layOutText, updateFirstRow } from '../layout/rows';
import { measureLongestWord } from '../layout/wrapText';
import { SECOND_NAME_MARKER, SIDE_ITEM_MARKER } from '../printedMarks';
import { LIST_KINDS } from '../sections';
import { getListSeparator } from '../skills';
import {
  addMarker,
  getListGroups,
  insetBesideMarker,
  joinItemDetails,
  joinItems,
  layOutEntryBody,
} from './sections';

// Some PDF readers mix the two columns. Each item therefore starts with a marker, and its lines
// have one size and no gaps, so that they are copied together.

const getItemColumn = ({ column, styles }) =>
  insetBesideMarker(column, SIDE_ITEM_MARKER, styles.body);
const markItem = (rows, { styles, column }) => addMarker(rows, SIDE_ITEM_MARKER, styles, column);

/** With a `separator`, the group's entries share one item. */
function layOutListGroup({ label, entries }, side, separator) {
  const { styles } = side;
  const column = getItemColumn(side);
  const layOutItem = (entry) => {
    const details = joinItemDetails(entry);
    const note = details && `(${details})`;
    return layOutLabelledText(entry.heading, styles.body, note, styles.note, column);
  };
  const items = separator
    ? [layOutText(joinItems(entries, separator), styles.body, column)]
    : entries.map(layOutItem);
  return [
    ...layOutText(label && `${label}:`, styles.title, side.column),
    ...items.flatMap((rows) => markItem(rows, side)),
  ];
}

/** A place that is not on the line of the dates is in brackets, which show where it ends. */
function layOutDatesAndPlace(dates, place, style, column) {
  const rows = layOutText(joinNonEmpty([dates, place], ', '), style, column);
  if (!place || (dates && rows.length === 1)) return rows;
  return [dates, `(${place})`].flatMap((text) => layOutText(text, style, column));
}

function layOutMarkedName(name, styles, column) {
  const rows = layOutText(
    name,
    styles.note,
    insetBesideMarker(column, SECOND_NAME_MARKER, styles.body),
  );
  return addMarker(rows, SECOND_NAME_MARKER, styles, column);
}

/** Dates show where a wrapped first name ends. A section that lacks any marks its second names. */
function layOutEntry(entry, { kind, entries }, side) {
  const { heading, subheading, place, dates } = entry;
  const { title, note } = side.styles;
  const column = getItemColumn(side);
  const names = kind === 'education' ? [subheading, heading] : [heading, subheading];
  const [firstName = '', secondName = ''] = names.filter(Boolean);
  const isFullyDated = entries.every((other) => other.dates);
  const rows = [
    ...layOutText(firstName, title, column),
    ...layOutDatesAndPlace(dates, place, note, column),
    ...(isFullyDated
      ? layOutText(secondName, note, column)
      : layOutMarkedName(secondName, side.styles, column)),
    ...layOutEntryBody(entry, side, column).flat(),
  ];
  return markItem(rows, side);
}

/** Below a group's label, skills without a group would read as part of it. */
const sortUnlabelledFirst = (groups) => [
  ...groups.filter(({ label }) => !label),
  ...groups.filter(({ label }) => label),
];

function layOutSideSection(section, { side, gaps }, isCompact) {
  const separator = isCompact && section.kind === 'skill' ? getListSeparator(section.entries) : '';
  const blocks = LIST_KINDS.includes(section.kind)
    ? sortUnlabelledFirst(getListGroups(section)).map((group) =>
        layOutListGroup(group, side, separator),
      )
    : section.entries.map((entry) => layOutEntry(entry, section, side));
  return [
    ...updateFirstRow(side.layOutHeading(section.title), { gap: side.sectionGap ?? gaps.section }),
    ...blocks.flatMap((rows, index) => updateFirstRow(rows, { gap: index > 0 ? gaps.role : 0 })),
  ];
}

/** A description, or a word that would have to shrink, needs the main column. */
function isNarrowSection({ title, groups, entries }, side) {
  const texts = [
    title,
    ...groups.map(({ label }) => label),
    ...entries.flatMap((entry) => [entry.heading, joinItemDetails(entry)]),
  ];
  const hasRoomForWords =
    measureLongestWord(texts.join(' '), side.styles.title) <= getItemColumn(side).width;
  return hasRoomForWords && entries.every(({ description }) => !description);
}

/**
 * Returns { sideSections, sideRows }: the sections that fit the first page's side column whole,
 * within `maxHeight`. Skills are one to a line, or a paragraph when that leaves room for more.
 */
export function chooseSideSections(sections, template, maxHeight) {
  const { side } = template;
  const candidates = sections.filter(
    (section) => side?.sectionKinds.includes(section.kind) && isNarrowSection(section, side),
  );
  // The main column is never left empty beside a side column.
  if (candidates.length === sections.length) candidates.shift();

  const fillColumn = (isCompact) => {
    const sideSections = [];
    const sideRows = [];
    for (const section of candidates) {
      const rows = layOutSideSection(section, template, isCompact);
      if (getRowsHeight(sideRows) + getRowsHeight(rows) > maxHeight) continue;
      sideSections.push(section);
      sideRows.push(...rows);
    }
    return { sideSections, sideRows };
  };
  const listedColumn = fillColumn(false);
  return listedColumn.sideSections.length === candidates.length ? listedColumn : fillColumn(true);
}
