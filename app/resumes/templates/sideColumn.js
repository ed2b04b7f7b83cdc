import { getRowsHeight, layOutText, layOutTextWithNote, updateFirstRow } from '../layout/rows';
import { measureLongestWord } from '../layout/wrapText';
import {
  getListGroups,
  joinItemDetails,
  joinItems,
  layOutEntryBody,
  LIST_SECTION_KINDS,
} from './sections';

// A section with a word that would shrink below this fraction goes to the main column.
const MIN_WORD_SCALE = 0.85;

function layOutListGroup({ label, entries }, { styles, column, itemGap }, isCompact) {
  const layOutItem = (entry) =>
    updateFirstRow(
      layOutTextWithNote(entry.heading, styles.body, joinItemDetails(entry), styles.note, column),
      { gap: itemGap },
    );
  return [
    ...layOutText(label && `${label}:`, styles.title, column),
    ...(isCompact
      ? layOutText(joinItems(entries), styles.body, column)
      : entries.flatMap(layOutItem)),
  ];
}

function layOutEntry(entry, kind, side) {
  const { heading, subheading, place, dates } = entry;
  const texts = kind === 'education' ? [subheading, heading] : [heading, subheading];
  const [title, ...notes] = [...texts, place, dates].filter(Boolean);
  return [
    ...layOutText(title ?? '', side.styles.title, side.column),
    ...notes.flatMap((note) => layOutText(note, side.styles.note, side.column)),
    ...layOutEntryBody(entry, side, side.column).flat(),
  ];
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

function hasRoomForWords({ title, groups, entries }, { styles, column }) {
  const texts = [
    title,
    ...groups.map(({ label }) => label),
    ...entries.flatMap((entry) => [entry.heading, joinItemDetails(entry)]),
  ];
  return measureLongestWord(texts.join(' '), styles.title) * MIN_WORD_SCALE <= column.width;
}

/**
 * Returns { sideSections, sideRows }: the sections that fit the first page's side column whole,
 * within `maxHeight`. Skills are one to a line, or a paragraph when that leaves room for more.
 */
export function chooseSideSections(sections, template, maxHeight) {
  const { side } = template;
  const candidates = sections.filter(
    (section) => side?.sectionKinds.includes(section.kind) && hasRoomForWords(section, side),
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
