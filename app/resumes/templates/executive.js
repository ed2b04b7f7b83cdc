import { createStyle, getFullColumn, scaleMargin } from '../design';
import {
  createBox,
  getRowsHeight,
  insetColumn,
  limitLeading,
  stackRows,
  updateFirstRow,
} from '../layout/rows';
import { layOutSplitHeader } from './header';
import { layOutHeading, layOutParagraphs } from './sections';

const RAIL_WIDTH = 186;
const RAIL_GAP = 36;
const BAND_HEIGHT = 4;
const PHOTO_SIZE = 92;

function createStyles(design, accent) {
  const defineStyle = (face, size, color, properties) =>
    createStyle(design, { face, size, color, ...properties });
  const body = defineStyle('sourceSerif400', 14.1, '#1F2937', { leading: 1.4 });
  const note = defineStyle('inter400', 12, '#4B5563', { leading: 1.55 });
  return {
    name: defineStyle('cormorant600', 56, '#FFFFFF', { leading: 1.16 }),
    uppercaseName: defineStyle('cormorant600', 42, '#FFFFFF', { leading: 1.25, isUppercase: true }),
    headline: defineStyle('inter500', 15, accent.light, { letterSpacing: 0.03 }),
    contact: defineStyle('inter400', 12, '#E5E7EB', { leading: 1.65 }),
    lead: defineStyle('sourceSerif400Italic', 17, accent.dark, { leading: 1.52 }),
    heading: defineStyle('inter600', 11, accent.text, { isUppercase: true, letterSpacing: 0.08 }),
    body,
    title: defineStyle('cormorant600', 21, accent.dark, { leading: 1.2 }),
    subtitle: { ...note, face: 'inter600', color: accent.dark },
    label: { ...body, face: 'sourceSerif600', color: accent.dark },
    link: { ...note, color: accent.text },
    place: note,
    // Poppler parts a note from a title whose type is a fifth larger.
    titleNote: defineStyle('cormorant600', 18, note.color),
    dates: note,
    markerColor: accent.text,
  };
}

function createSideStyles({ body, label, link, place, markerColor }) {
  const sideBody = limitLeading(body);
  return {
    body: sideBody,
    title: limitLeading(label),
    note: { ...sideBody, color: place.color },
    link: { ...sideBody, color: link.color },
    markerColor,
  };
}

export function createExecutive(design, accent) {
  const styles = createStyles(design, accent);
  const column = getFullColumn(design, 56);
  const railColumn = insetColumn(column, column.width - RAIL_WIDTH);
  const layOutRuledHeading = (title, headingColumn) =>
    layOutHeading(title, styles.heading, headingColumn, { ruleColor: accent.light, gapBelow: 11 });

  const layOutHeader = (content, leadText) => {
    const identity = layOutSplitHeader(content, styles, column, {
      top: scaleMargin(design, 44),
      photoSize: design.hasPhoto ? PHOTO_SIZE : 0,
    });
    const mastheadHeight = identity.bottom + scaleMargin(design, 34);
    const leadRows = updateFirstRow(layOutParagraphs(leadText, styles.lead, column), { gap: 24 });
    const leadTop = mastheadHeight + BAND_HEIGHT;
    const bottom = leadTop + getRowsHeight(leadRows);
    const items = [
      createBox(0, 0, design.width, mastheadHeight, accent.dark),
      createBox(0, mastheadHeight, design.width, BAND_HEIGHT, accent.light),
      ...identity.items,
      ...stackRows(leadRows, leadTop),
    ];
    return { items, bottom, sideTop: bottom };
  };

  return {
    verticalMargin: scaleMargin(design, 52),
    column,
    columnBesideSide: insetColumn(column, 0, RAIL_WIDTH + RAIL_GAP),
    styles,
    // Poppler takes dates between the two columns for a table, and then changes the order of lines.
    hasInlineDates: true,
    gapScale: 1.35,
    // With a wider gap, Poppler copies each highlight as a block, which it can move.
    highlightGap: 1,
    side: {
      sectionKinds: ['education', 'skill', 'language', 'certification'],
      column: railColumn,
      styles: createSideStyles(styles),
      layOutHeading: (title) => layOutRuledHeading(title, railColumn),
    },
    layOutHeading: layOutRuledHeading,
    layOutHeader,
  };
}
