import { measureText } from '../layout/measureText';
import { extendLine, joinRows, layOutNameWithNote, layOutTextWithNote } from '../layout/notes';
import { insetColumn, layOutText, RUN_GAP } from '../layout/rows';
import { isMisreadAlone } from '../printedMarks';

// These sections name the organization first. The others start with the entry's own name.
const ORGANIZATION_SECTION_KINDS = ['experience', 'volunteering', 'education'];

/** Parsers take bold capitals alone on a line, such as "IBM", for a section heading. */
function getTitleStyle(title, note, styles) {
  const resemblesHeading = !note && title === title.toUpperCase() && /[A-Z]/.test(title);
  return { ...styles.title, face: (resemblesHeading && styles.mediumFace) || styles.title.face };
}

const layOutWithDates = (text, style, dates, datesStyle, { hasInlineDates }, column) =>
  (hasInlineDates ? layOutNameWithNote : layOutTextWithNote)(
    text,
    style,
    dates,
    datesStyle,
    column,
  );

function layOutNamedHead({ heading, subheading, place, dates }, template, column) {
  const { styles } = template;
  const style = getTitleStyle(heading, dates, styles);
  return [
    ...layOutWithDates(heading, style, dates, styles.titleNote ?? styles.dates, template, column),
    ...layOutNameWithNote(subheading, styles.subtitle, place, styles.place, column),
  ];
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
  const place = isPlaceShared ? first.place : '';
  const layOutLabel = (style) => layOutNameWithNote(label, style, place, placeStyle, column);
  const { link } = first;
  // An address is too long for the size of a `titleNote`.
  const isLinkShared =
    link && !styles.titleNote && entries.every((entry) => entry.link?.text === link.text);
  const linkStyle = { ...styles.place, color: (styles.link ?? styles.place).color };
  const linkedRows =
    isLinkShared &&
    extendLine(layOutLabel(styles.title), { ...link, style: linkStyle }, styles.place, column);
  const rows = linkedRows || layOutLabel(getTitleStyle(label, place, styles));
  return { rows, place, hasLink: Boolean(linkedRows) };
}

/** Returns "Title | Employer" and the dates as one row, or null when they do not fit. */
function layOutRoleWithEmployer({ heading, subheading, dates }, { styles }, column) {
  const titleColumn = insetColumn(column, 0, measureText(dates, styles.dates) + RUN_GAP);
  const titleRows = layOutText(heading, styles.subtitle, titleColumn);
  const note = { text: subheading, style: styles.employerNote };
  const rows = extendLine(titleRows, note, styles.place, titleColumn);
  return rows && joinRows(rows, layOutText(dates, styles.dates, column, { align: 'right' }));
}

/** True if the group's only dates fit beside an employer that parsers would misread alone. */
function needsDatesBesideLabel({ label, entries }, styles, column) {
  if (entries.length > 1 || !entries[0].dates || !isMisreadAlone(label)) return false;
  const width = measureText(label, styles.title) + measureText(entries[0].dates, styles.dates);
  return width + RUN_GAP <= column.width;
}

/**
 * Returns { rows, hasLink } for each entry of `group`. The first rows include the group's label, and
 * `hasLink` says that the label's line has the entry's link.
 */
export function layOutHeads(group, kind, template, column) {
  if (!group.label || !ORGANIZATION_SECTION_KINDS.includes(kind))
    return group.entries.map((entry) => ({
      rows: layOutNamedHead(entry, template, column),
      hasLink: false,
    }));
  const { styles } = template;
  const organization = layOutOrganization(group, template, column);
  const isForParsers = kind === 'experience' && Boolean(styles.employerNote);
  const isLabelAlone = !organization.place && !organization.hasLink;
  const layOutRole = (entry, isFirst) => {
    const { heading, dates } = entry;
    if (isForParsers && isLabelAlone && needsDatesBesideLabel(group, styles, column))
      return [
        ...layOutWithDates(group.label, styles.title, dates, styles.dates, template, column),
        ...layOutText(heading, styles.subtitle, column),
      ];
    const roleRows = layOutWithDates(
      heading,
      styles.subtitle,
      dates,
      styles.dates,
      template,
      column,
    );
    if (isFirst) return [...organization.rows, ...roleRows];
    if (!isForParsers) return roleRows;
    return layOutRoleWithEmployer(entry, template, column) ?? [...organization.rows, ...roleRows];
  };
  return group.entries.map((entry, index) => {
    const ownPlace = entry.place && !organization.place ? `(${entry.place})` : '';
    return {
      rows: [...layOutRole(entry, index === 0), ...layOutText(ownPlace, styles.place, column)],
      hasLink: organization.hasLink,
    };
  });
}
