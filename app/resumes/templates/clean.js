import { createStyle, getFullColumn, scaleMargin } from '../design';
import { createBox, layOutText, updateFirstRow } from '../layout/rows';
import { layOutSplitHeader } from './header';

const GUTTER_WIDTH = 124;
const PHOTO_SIZE = 80;
const RULE_GAP = 14;

/** The heading has a line to itself, where parsers look for it, and its rule fills that line. */
function layOutRuledHeading(title, style, column) {
  const rows = layOutText(title, style, column);
  if (rows.length !== 1) return rows;
  const ruleOffset = Math.max(GUTTER_WIDTH, rows[0].items[0].width + RULE_GAP);
  const ruleWidth = Math.max(0, column.width - ruleOffset);
  const ruleTop = Math.round(style.lineHeight / 2);
  const rule = createBox(column.x + ruleOffset, ruleTop, ruleWidth, 1, '#E5E7EB');
  return updateFirstRow(rows, { items: [...rows[0].items, rule] });
}

export function createClean(design, accent) {
  const defineStyle = (face, size, color, properties) =>
    createStyle(design, { face, size, color, ...properties });
  const body = defineStyle('inter400', 13, '#1F2937');
  const note = defineStyle('inter400', 12, '#6B7280', { leading: 1.5 });
  const heading = defineStyle('inter600', 11, accent.text, {
    isUppercase: true,
    letterSpacing: 0.06,
    leading: 1.7,
  });
  const headerStyles = {
    name: defineStyle('inter300', 43, '#111827', { leading: 1.2, letterSpacing: -0.03 }),
    uppercaseName: defineStyle('inter600', 30, '#111827', { leading: 1.3, isUppercase: true }),
    headline: defineStyle('inter400', 16, '#4B5563', { leading: 1.5 }),
    contact: { ...note, color: '#4B5563' },
  };
  const verticalMargin = scaleMargin(design, 54);
  const column = getFullColumn(design, 64);

  return {
    verticalMargin,
    column,
    gutterWidth: GUTTER_WIDTH,
    styles: {
      body,
      title: defineStyle('inter600', 13.5, '#111827'),
      subtitle: { ...body, face: 'inter500', color: '#4B5563' },
      label: { ...body, face: 'inter600' },
      link: { ...body, color: accent.text },
      place: note,
      dates: note,
      markerColor: '#9CA3AF',
    },
    gapScale: 1.1,
    highlightGap: 1,
    layOutHeading: (title) => layOutRuledHeading(title, heading, column),
    layOutHeader: (content) =>
      layOutSplitHeader(content, headerStyles, column, {
        top: verticalMargin,
        photoSize: design.hasPhoto ? PHOTO_SIZE : 0,
      }),
  };
}
