import { createStyle, getFullColumn, scaleMargin } from '../design';
import { createBox, getRowsHeight, insetColumn, stackRows, updateFirstRow } from '../layout/rows';
import { layOutSplitHeader } from './header';
import { layOutHeading, layOutParagraphs } from './sections';

const RAIL_WIDTH = 186;
const RAIL_GAP = 36;
const BAND_HEIGHT = 4;
const PHOTO_SIZE = 92;

function createStyles(design, accent) {
  const defineStyle = (face, size, color, properties) =>
    createStyle(design, { face, size, color, ...properties });
  const body = defineStyle('sourceSerif400', 14, '#1F2937', { leading: 1.4 });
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
    dates: note,
    markerColor: accent.text,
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
    gapScale: 1.35,
    highlightGap: design.spacingId === 'tight' ? 1 : 4,
    side: {
      sectionKinds: ['education', 'skill', 'language', 'certification'],
      column: railColumn,
      styles: { body: styles.body, title: styles.label, note: styles.place, link: styles.link },
      itemGap: 2,
      layOutHeading: (title) => layOutRuledHeading(title, railColumn),
    },
    layOutHeading: layOutRuledHeading,
    layOutHeader,
  };
}
