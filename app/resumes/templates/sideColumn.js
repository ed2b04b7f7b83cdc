import { joinNonEmpty } from '../../utils/text';
import { layOutLabelledText } from '../layout/notes';
import { getRowsHeight, layOutText, updateFirstRow } from '../layout/rows';
import { measureLongestWord } from '../layout/wrapText';
import { SIDE_ITEM_MARKER } from '../printedMarks';
import {
  addMarker,
  getListGroups,
  insetBesideMarker,
  joinItemDetails,
  joinItems,
  layOutEntryBody,
  LIST_SECTION_KINDS,
} from './sections';

// Some PDF readers mix the two columns. Each item therefore starts with a marker, and its lines
// have one size and no gaps, so that they are copied together.

const getItemColumn = ({ column, styles }) =>
  insetBesideMarker(column, SIDE_ITEM_MARKER, styles.body);
const markItem = (rows, { styles, column }) => addMarker(rows, SIDE_ITEM_MARKER, styles, column);

function layOutListGroup({ label, entries }, side, isCompact) {
  const { styles } = side;
  const column = getItemColumn(side);
  const layOutItem = (entry) => {
    const details = joinItemDetails(entry);
    const note = details && `(${details})`;
    return layOutLabelledText(entry.heading, styles.body, note, styles.note, column);
  };
  const items = isCompact
    ? [layOutText(joinItems(entries), styles.body, column)]
    : entries.map(layOutItem);
  return [
    ...layOutText(label && `${label}:`, styles.title, side.column),
    ...items.flatMap((rows) => markItem(rows, side)),
  ];
}

function layOutDatesAndPlace(dates, place, style, column) {
  const rows = layOutText(joinNonEmpty([dates, place], ', '), style, column);
  if (rows.length < 2 || !dates || !place) return rows;
  return [`${dates},`, place].flatMap((text) => layOutText(text, style, column));
}

/** The dates stand between the two names, which shows where a wrapped first name ends. */
function layOutEntry(entry, kind, side) {
  const { heading, subheading, place, dates } = entry;
  const { title, note } = side.styles;
  const column = getItemColumn(side);
  const names = kind === 'education' ? [subheading, heading] : [heading, subheading];
  const [firstName = '', secondName = ''] = names.filter(Boolean);
  const rows = [
    ...layOutText(firstName, title, column),
    ...layOutDatesAndPlace(dates, place, note, column),
    ...layOutText(secondName, note, column),
    ...layOutEntryBody(entry, side, column).flat(),
  ];
  return markItem(rows, side);
}

function layOutSideSection(section, { side, gaps }, isCompact) {
  const blocks = LIST_SECTION_KINDS.includes(section.kind)
    ? getListGroups(section).map((group) =>
        layOutListGroup(group, side, isCompact && section.kind === 'skill'),
      )
    : section.entries.map((entry) => layOutEntry(entry, section.kind, side));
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
