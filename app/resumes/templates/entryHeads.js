import { measureText } from '../layout/measureText';
import {
  extendLine,
  joinRows,
  layOutNameWithNote,
  layOutTextWithNote,
  SEPARATOR_GAP_EM,
} from '../layout/notes';
import { insetColumn, layOutText, RUN_GAP, updateFirstRow } from '../layout/rows';
import {
  DESCRIPTION_LEAD_IN,
  ENTRY_MARKER,
  ROLE_MARKER,
  SECOND_NAME_MARKER,
} from '../printedMarks';
import { ORGANIZATION_KINDS } from '../sections';

// The serif faces lack the markers, and parsers take bold text for the employer.
const MARKER_FACE = 'inter400';

/** Poppler copies a marker with its line only if their sizes are close. */
function getMarkerStyle(marker, { title, titleNote = title, subtitle, markerColor }) {
  const style = marker === ENTRY_MARKER ? titleNote : subtitle;
  return { ...style, face: MARKER_FACE, color: markerColor ?? title.color };
}

/** Returns { width, indent }: the marker's width, and the distance from its start to the text. */
export function measureMarker(marker, styles) {
  const width = measureText(marker, getMarkerStyle(marker, styles));
  return { width, indent: width + styles.body.size * SEPARATOR_GAP_EM };
}

/** Returns `rows` with `marker` at the left of `column` on the first of them. */
function hangMarker(rows, marker, styles, column) {
  if (rows.length === 0) return [];
  const markerColumn = insetColumn(column, -measureMarker(marker, styles).indent);
  const [{ items }] = layOutText(marker, getMarkerStyle(marker, styles), markerColumn);
  const markerItem = { ...items[0], y: rows[0].items[0].y };
  return updateFirstRow(rows, { items: [markerItem, ...rows[0].items] });
}

/** Returns the rows of `layOutName(nameColumn)`, indented behind SECOND_NAME_MARKER. */
function layOutSecondName(layOutName, styles, column) {
  const nameColumn = insetColumn(column, measureMarker(SECOND_NAME_MARKER, styles).indent);
  return hangMarker(layOutName(nameColumn), SECOND_NAME_MARKER, styles, nameColumn);
}

/** Dates follow a name that wraps, which shows where it ends. */
function layOutWithDates(text, style, dates, datesStyle, { hasInlineDates }, column) {
  const width = measureText(text, style) + RUN_GAP + measureText(dates, datesStyle);
  const layOut = hasInlineDates || width > column.width ? layOutNameWithNote : layOutTextWithNote;
  return layOut(text, style, dates, datesStyle, column);
}

const layOutOwnPlace = (place, styles, column) =>
  layOutText(place && `(${place})`, styles.place, column);

function layOutNamedHead({ heading, subheading, place, dates }, template, column) {
  const { styles } = template;
  const datesStyle = styles.titleNote ?? styles.dates;
  const layOutSubheading = (nameColumn) =>
    layOutNameWithNote(subheading, styles.subtitle, place, styles.place, nameColumn);
  const rows = [
    ...layOutWithDates(heading, styles.title, dates, datesStyle, template, column),
    ...(subheading
      ? layOutSecondName(layOutSubheading, styles, column)
      : layOutOwnPlace(place, styles, column)),
  ];
  return hangMarker(rows, ENTRY_MARKER, styles, column);
}

/** For an undated entry with a title or an organization, but not both. */
function layOutOnlyName(entry, template, column) {
  const { place, grade, link, description } = entry;
  const name = entry.heading || entry.subheading;
  const leadIn = name + DESCRIPTION_LEAD_IN;
  const isDescriptionNext = Boolean(description) && !place && !grade && !link;
  const hasLeadIn = isDescriptionNext && measureText(leadIn, template.styles.title) <= column.width;
  const heading = hasLeadIn ? leadIn : name;
  return layOutNamedHead({ ...entry, heading, subheading: '' }, template, column);
}

/** Returns { rows, place, hasLink }: the organization with the values that all its roles share. */
function layOutOrganization({ label, entries }, { styles }, column) {
  const [first] = entries;
  const placeStyle = styles.titleNote ?? styles.place;
  const labelRows = layOutText(label, styles.title, column);
  const placedRows = layOutNameWithNote(label, styles.title, first.place, placeStyle, column);
  // Parsers read one line as the name, so a place that would wrap it goes below the title.
  const isPlaceShared =
    placedRows.length === labelRows.length && entries.every((entry) => entry.place === first.place);
  const nameRows = isPlaceShared ? placedRows : labelRows;
  const { link } = first;
  // An address is too long for the size of a `titleNote`.
  const isLinkShared =
    link && !styles.titleNote && entries.every((entry) => entry.link?.text === link.text);
  const linkStyle = { ...styles.place, color: (styles.link ?? styles.place).color };
  const linkedRows =
    isLinkShared && extendLine(nameRows, { ...link, style: linkStyle }, styles.place, column);
  return {
    rows: hangMarker(linkedRows || nameRows, ENTRY_MARKER, styles, column),
    place: isPlaceShared ? first.place : '',
    hasLink: Boolean(linkedRows),
  };
}

/** Returns "Title | Employer" and the dates as one row, or null when they do not fit. */
function layOutRoleWithEmployer({ heading, subheading, dates }, template, column) {
  const { styles, hasInlineDates } = template;
  const titleColumn = insetColumn(column, 0, measureText(dates, styles.dates) + RUN_GAP);
  const titleRows = layOutText(heading, styles.subtitle, titleColumn);
  const note = { text: subheading, style: styles.employerNote };
  const rows = extendLine(titleRows, note, styles.place, titleColumn);
  if (rows && dates && hasInlineDates)
    return extendLine(rows, { text: dates, style: styles.dates }, styles.dates, column);
  return rows && joinRows(rows, layOutText(dates, styles.dates, column, { align: 'right' }));
}

/**
 * Returns { rows, hasLink } for each entry of `group`. The first rows include the group's label, and
 * `hasLink` says that the label's line has the entry's link.
 */
export function layOutHeads(group, kind, template, column) {
  const [first] = group.entries;
  const hasOneName = Boolean(first.heading) !== Boolean(first.subheading);
  if (ORGANIZATION_KINDS.includes(kind) && hasOneName && !first.dates)
    return [{ rows: layOutOnlyName(first, template, column), hasLink: false }];
  if (!group.label || !ORGANIZATION_KINDS.includes(kind))
    return group.entries.map((entry) => ({
      rows: layOutNamedHead(entry, template, column),
      hasLink: false,
    }));
  const { styles } = template;
  const organization = layOutOrganization(group, template, column);
  const isForParsers = kind === 'experience' && Boolean(styles.employerNote);
  const layOutRole = ({ heading, dates }, roleColumn) =>
    layOutWithDates(heading, styles.subtitle, dates, styles.dates, template, roleColumn);
  const layOutFirstRole = (entry) => [
    ...organization.rows,
    ...(organization.rows.length > 1 && entry.heading
      ? layOutSecondName((nameColumn) => layOutRole(entry, nameColumn), styles, column)
      : layOutRole(entry, column)),
  ];
  const layOutFurtherRole = (entry) => {
    const rows = isForParsers
      ? layOutRoleWithEmployer(entry, template, column)
      : layOutRole(entry, column);
    return rows ? hangMarker(rows, ROLE_MARKER, styles, column) : layOutFirstRole(entry);
  };
  return group.entries.map((entry, index) => ({
    rows: [
      ...(index === 0 ? layOutFirstRole(entry) : layOutFurtherRole(entry)),
      ...layOutOwnPlace(organization.place ? '' : entry.place, styles, column),
    ],
    hasLink: organization.hasLink,
  }));
}
