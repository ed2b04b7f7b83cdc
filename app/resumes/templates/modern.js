import { splitPersonName } from '../../contacts/personName';
import { getInitials } from '../../utils/text';
import { createStyle, scaleMargin } from '../design';
import { UNITS_PER_EM } from '../layout/fontFaces';
import { getCapitalOutline, measureText } from '../layout/measureText';
import { createBox, getRowsHeight, limitLeading, stackRows, updateFirstRow } from '../layout/rows';
import { measureLongestWord } from '../layout/wrapText';
import { createPhoto, layOutContactLines, layOutContactList, layOutIdentity } from './header';
import { layOutHeading, layOutParagraphs } from './sections';

const SIDEBAR_TEXT_WIDTH = 180;
const BADGE_SIZE = 84;
const PHOTO_SIZE = 120;
const CAPITAL_HEIGHT_EM = 0.73;
// In pixels. An address that needs smaller type goes below the name instead.
const MIN_CONTACT_SIZE = 10.5;

const getBadgeRadii = (size) => [size / 2, size / 2, size / 2, 8];

/**
 * Returns `text` as an outline, centered vertically on y = 0, or null when a letter has none.
 * As text, a monogram or a label before the contact details makes parsers end the header there.
 */
function createOutline(text, x, { size, color, letterSpacing = 0 }) {
  const outlines = [...text.toUpperCase()].map(getCapitalOutline);
  if (outlines.length === 0 || outlines.includes(undefined)) return null;
  let advance = 0;
  const glyphs = outlines.map((outline) => {
    const glyph = { path: outline.path, x: advance };
    advance += outline.advance + letterSpacing * UNITS_PER_EM;
    return glyph;
  });
  const width = (advance / UNITS_PER_EM) * size;
  // The baseline is one em below the top.
  const y = size * (CAPITAL_HEIGHT_EM / 2 - 1);
  return { type: 'outline', x, y, width, height: size, color, glyphs };
}

function layOutBadge(name, design, accent, { x }) {
  if (design.hasPhoto) {
    const photo = createPhoto(x, 0, PHOTO_SIZE, getBadgeRadii(PHOTO_SIZE));
    return [{ items: [photo], height: PHOTO_SIZE, gap: 0 }];
  }
  const { givenName, familyName } = splitPersonName(name);
  const initials = getInitials(`${givenName} ${familyName}`);
  const outline = createOutline(initials, x, { size: 30, color: accent.dark });
  if (!outline) return [];
  const items = [
    { ...createBox(x, 0, BADGE_SIZE, BADGE_SIZE, accent.light), radii: getBadgeRadii(BADGE_SIZE) },
    { ...outline, x: x + (BADGE_SIZE - outline.width) / 2, y: outline.y + BADGE_SIZE / 2 },
  ];
  return [{ items, height: BADGE_SIZE, gap: 4 }];
}

/** Copied text does not show that a detail wrapped, so only a link may, after its label. */
const measureDetail = ({ text }, style) =>
  text.includes(': ') ? measureLongestWord(text, style) : measureText(text, style);

/** All details share one size, at which the longest stays on one line. */
function layOutContactSection(title, contactDetails, side) {
  if (contactDetails.length === 0) return [];
  const { column, styles, sectionGap } = side;
  const longestWidth = Math.max(
    ...contactDetails.map((detail) => measureDetail(detail, styles.body)),
  );
  const style = limitLeading({
    ...styles.body,
    size: styles.body.size * Math.min(1, (column.width - 1) / longestWidth),
  });
  const { lineHeight } = styles.heading;
  const label = createOutline(title, column.x, styles.heading);
  return [
    { items: [{ ...label, y: label.y + lineHeight / 2 }], height: lineHeight, gap: sectionGap },
    ...side.layOutHeading(''),
    ...layOutContactList(contactDetails, style, column),
  ];
}

function createStyles(design, accent) {
  const defineStyle = (face, size, color, properties) =>
    createStyle(design, { face, size, color, leading: 1.46, ...properties });
  const body = defineStyle('inter400', 13, '#1F2937');
  const note = defineStyle('inter400', 12, '#4B5563');
  return {
    name: defineStyle('inter700', 45, '#111827', { leading: 1.2, letterSpacing: -0.03 }),
    uppercaseName: defineStyle('inter700', 35, '#111827', { leading: 1.25, isUppercase: true }),
    headline: defineStyle('inter500', 18, accent.text),
    lead: limitLeading(defineStyle('inter400', 13.5, '#1F2937', { leading: 1.52 })),
    heading: defineStyle('inter700', 12, accent.text, { isUppercase: true, letterSpacing: 0.09 }),
    body,
    title: defineStyle('inter700', 14, '#111827', { leading: 1.4 }),
    // Poppler keeps an employer and the title below it together only if their sizes are close.
    subtitle: defineStyle('inter500', 13.5, accent.text, { leading: 1.4 }),
    label: { ...body, face: 'inter600' },
    link: { ...body, color: accent.text },
    place: note,
    dates: note,
    markerColor: accent.text,
  };
}

function createSide(design, accent, { body: mainBody, heading }) {
  const body = limitLeading(mainBody);
  const column = { x: scaleMargin(design, 34), width: SIDEBAR_TEXT_WIDTH };
  const isTight = design.spacingId === 'tight';
  const styles = {
    heading: { ...heading, color: accent.light },
    body: { ...body, color: '#FFFFFF' },
    title: { ...body, face: 'inter600', color: '#FFFFFF' },
    note: { ...body, color: accent.light },
    markerColor: accent.light,
  };
  const ruleOptions = { ruleColor: `${accent.light}55`, gapBelow: 13 };
  return {
    sectionKinds: ['skill', 'language', 'certification'],
    column,
    styles,
    sectionGap: isTight ? 22 : 34,
    layOutHeading: (title) => layOutHeading(title, styles.heading, column, ruleOptions),
  };
}

export function createModern(design, accent) {
  const styles = createStyles(design, accent);
  const side = createSide(design, accent, styles);
  const verticalMargin = scaleMargin(design, 52);
  const sidebarWidth = side.column.x + side.column.width + scaleMargin(design, 22);
  const x = sidebarWidth + scaleMargin(design, 36);
  const column = { x, width: design.width - x - scaleMargin(design, 44) };
  const smallestStyle = { ...side.styles.body, size: MIN_CONTACT_SIZE };
  const fitsSidebar = (detail) => measureDetail(detail, smallestStyle) < side.column.width;

  const layOutHeader = (content, leadText) => {
    const { name, contactTitle, contactDetails, direction } = content;
    // The details keep their order, so all that follow a wide one go below the name with it.
    // Readers would copy a right-to-left sidebar before the name.
    const wideIndex = contactDetails.findIndex(
      (detail) => direction === 'rtl' || !fitsSidebar(detail),
    );
    const sideCount = wideIndex < 0 ? contactDetails.length : wideIndex;
    const identityRows = layOutIdentity(content, styles, column);
    const sideRows = [
      ...layOutBadge(name, design, accent, side.column),
      ...layOutContactSection(contactTitle, contactDetails.slice(0, sideCount), side),
    ];
    const leadRows = [
      ...layOutContactLines(contactDetails.slice(sideCount), styles.place, column, { direction }),
      ...updateFirstRow(layOutParagraphs(leadText, styles.lead, column), { gap: 14 }),
    ];
    const leadTop = verticalMargin + getRowsHeight(identityRows);
    return {
      items: [
        ...stackRows(identityRows, verticalMargin),
        ...stackRows(sideRows, verticalMargin),
        ...stackRows(leadRows, leadTop),
      ],
      bottom: leadTop + getRowsHeight(leadRows),
      sideTop: verticalMargin + getRowsHeight(sideRows),
    };
  };

  return {
    verticalMargin,
    column,
    styles,
    side,
    gapScale: 1.35,
    highlightGap: design.spacingId === 'tight' ? 1 : 3,
    timeline: { dotColor: accent.light, lineColor: '#E5E7EB' },
    pageItems: [createBox(0, 0, sidebarWidth, design.height, accent.dark)],
    layOutHeading: (title) => layOutHeading(title, styles.heading, column, { gapBelow: 8 }),
    layOutHeader,
  };
}
