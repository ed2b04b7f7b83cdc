// Simplified layouts of the templates on a page of 100 by 141 units.

const BOTTOM = 130;
const LINE_SPACING = 3.1;
const LINE_FRACTIONS = [1, 0.86, 0.94, 0.7];
const SECTIONS = [[3], [4, 3, 3], [1, 1], [2], [2], [2], [2]];
const SIDE_SECTIONS = [[4], [6], [3], [2, 2]];
const TEXT_COLOR = '#C4C9D1';

const drawLine = (x, y, width) => `M${x} ${y.toFixed(1)}h${width.toFixed(1)}`;

/** Returns the strokes of one column: section headings, rules, entry titles and text. */
function drawColumn({
  x,
  top,
  width,
  headingColor,
  headingX = x,
  ruleColor,
  titleColor = '#4B5563',
  textColor = TEXT_COLOR,
  sections = SECTIONS,
}) {
  const paths = { heading: '', rule: '', title: '', text: '' };
  const isHeadingBeside = headingX !== x;
  let y = top;
  for (const lineCounts of sections) {
    if (y + 4 * LINE_SPACING > BOTTOM) break;
    paths.heading += drawLine(headingX, y, 10);
    paths.rule += drawLine(headingX, y + (isHeadingBeside ? -3.4 : 2), x + width - headingX);
    if (!isHeadingBeside) y += 4.6;
    for (const lineCount of lineCounts) {
      if (lineCounts.length > 1) {
        paths.title += drawLine(x, y, Math.min(width * 0.7, 24));
        y += LINE_SPACING;
      }
      for (let index = 0; index < lineCount; index += 1, y += LINE_SPACING) {
        paths.text += drawLine(x, y, width * LINE_FRACTIONS[index % LINE_FRACTIONS.length]);
      }
      y += 1.4;
    }
    y += 2.4;
  }
  return [
    { d: paths.heading, stroke: headingColor, strokeWidth: 1.3 },
    { d: paths.rule, stroke: ruleColor ?? 'none', strokeWidth: 0.3 },
    { d: paths.title, stroke: titleColor, strokeWidth: 1.2 },
    { d: paths.text, stroke: textColor, strokeWidth: 0.9 },
  ];
}

const drawText = (d, stroke = TEXT_COLOR) => ({ d, stroke, strokeWidth: 1 });

/** `paths` holds the props of SVG paths. `name` holds those of the name's text, and its `width`. */
export const THUMBNAIL_LAYOUTS = {
  modern: {
    name: { x: 35, y: 13, width: 60, fontSize: 6.4, fontFamily: 'Inter_700Bold', fill: '#111827' },
    paths: [
      { d: 'M0 0h30v141H0z', fill: '#134E4A' },
      { d: 'M4.5 18v-5.5a5.5 5.5 0 1 1 5.5 5.5z', fill: '#5EEAD4' },
      drawText('M35 17.5h22', '#0F766E'),
      ...drawColumn({ x: 35, top: 25, width: 59, headingColor: '#0F766E' }),
      ...drawColumn({
        x: 4.5,
        top: 26,
        width: 20,
        headingColor: '#5EEAD4',
        titleColor: '#F0FDFA',
        textColor: '#6FA39E',
        sections: SIDE_SECTIONS,
      }),
    ],
  },
  clean: {
    name: {
      x: 8,
      y: 14,
      width: 62,
      fontSize: 6.2,
      fontFamily: 'Inter_400Regular',
      fill: '#374151',
    },
    paths: [
      drawText('M8 18.5h20M76 10h16M79 13h13M77 16h15'),
      ...drawColumn({
        x: 25,
        headingX: 8,
        top: 27,
        width: 67,
        headingColor: '#C2410C',
        ruleColor: '#D1D5DB',
      }),
    ],
  },
  classic: {
    name: {
      x: 50,
      y: 13,
      width: 80,
      fontSize: 6,
      fontFamily: 'SourceSerif4_400Regular',
      fill: '#111111',
      textAnchor: 'middle',
    },
    paths: [
      drawText('M40 17h20M23 20h54'),
      ...drawColumn({ x: 8.5, top: 26, width: 83, headingColor: '#111111', ruleColor: '#111111' }),
    ],
  },
  ats: {
    name: { x: 8.5, y: 12, width: 80, fontSize: 4.8, fontFamily: 'Inter_700Bold', fill: '#000000' },
    paths: [
      drawText('M8.5 15.5h20M8.5 18.5h58'),
      ...drawColumn({ x: 8.5, top: 25, width: 80, headingColor: '#000000' }),
    ],
  },
  executive: {
    name: {
      x: 7,
      y: 13,
      width: 76,
      fontSize: 8,
      fontFamily: 'CormorantGaramond_600SemiBold',
      fill: '#FFFFFF',
    },
    paths: [
      { d: 'M0 0h100v22H0z', fill: '#14213D' },
      { d: 'M0 22h100v0.8H0z', fill: '#C5A566' },
      drawText('M7 17h26', '#C5A566'),
      drawText('M80 9h13M82 12h11M80 15h13', '#8A93A8'),
      drawText('M7 29h86M7 32.5h80M7 36h44', '#9CA3AF'),
      ...drawColumn({
        x: 7,
        top: 44,
        width: 58,
        headingColor: '#85652B',
        ruleColor: '#C5A566',
        sections: [[4, 4, 4, 3, 3]],
      }),
      ...drawColumn({
        x: 70,
        top: 44,
        width: 23,
        headingColor: '#85652B',
        ruleColor: '#C5A566',
        sections: SIDE_SECTIONS,
      }),
    ],
  },
};
