import { clamp } from '../../utils/numbers';
import { measureText } from '../layout/measureText';
import {
  createBox,
  getRowsHeight,
  insetColumn,
  layOutText,
  RUN_GAP,
  stackRows,
  updateFirstRow,
} from '../layout/rows';
import { prepareText } from '../layout/wrapText';

// A name shrinks to this fraction of its size to stay on one line, and then wraps.
const MIN_NAME_SCALE = 0.68;
// Text extraction joins two lines whose baselines are closer than half the first one's font size.
// The space below a name grows by this fraction of its size above that of a headline.
const NAME_GAP_FRACTION = 0.15;
const PHOTO_GAP = 24;
const SEPARATOR_SIZE = 3;
const PLAIN_NAME_PATTERN = /^[A-Za-z.]+(?: [A-Za-z.]+){0,2}$/;
const ACRONYM_PATTERN = /^[A-Z .]+$/;

function measureLine(sourceText, sourceStyle) {
  const { text, style } = prepareText(sourceText, sourceStyle);
  return measureText(text, style);
}

/**
 * Parsers take the headline or the town for the name, unless the name has up to three words of
 * ASCII letters or is in bold capitals. Above a headline such as "CTO", it must be bold too.
 */
function getNameStyle({ name, headline, contactDetails }, styles) {
  const { uppercaseName = styles.name } = styles;
  const isBold = styles.name.face === uppercaseName.face;
  const otherTexts = [headline, ...contactDetails.map(({ text }) => text)];
  const isRecognized =
    PLAIN_NAME_PATTERN.test(name) &&
    (isBold || !otherTexts.some((text) => ACRONYM_PATTERN.test(text)));
  // No style helps a name in another script, or one with a comma, as in "Sam Hart, PhD".
  const canBeRecognized = /[A-Za-z]/.test(name) && !name.includes(',');
  return canBeRecognized && !isRecognized ? uppercaseName : styles.name;
}

/** Returns the rows of the name and the headline. */
export function layOutIdentity(content, styles, column, align) {
  const { name, headline } = content;
  const fullSizeStyle = getNameStyle(content, styles);
  const fittingScale = (column.width - 1) / measureLine(name, fullSizeStyle);
  const scale = clamp(fittingScale, MIN_NAME_SCALE, 1);
  const nameStyle = {
    ...fullSizeStyle,
    size: fullSizeStyle.size * scale,
    lineHeight: Math.round(fullSizeStyle.lineHeight * scale),
  };
  const nameGap = Math.round((nameStyle.size - styles.headline.size) * NAME_GAP_FRACTION);
  return [
    ...layOutText(name, nameStyle, column, { align }),
    { items: [], height: nameGap, gap: 0 },
    ...layOutText(headline, styles.headline, column, { align }),
  ];
}

/** Returns one detail to a line. */
export const layOutContactList = (contactDetails, style, column, align) =>
  contactDetails.flatMap(({ text, url }) => layOutText(text, style, column, { align, url }));

function groupIntoLines(contactDetails, style, width) {
  const lines = [];
  for (const detail of contactDetails) {
    const detailWidth = measureLine(detail.text, style);
    const line = lines.at(-1);
    if (line && line.width + RUN_GAP + detailWidth <= width) {
      line.details.push({ ...detail, offset: line.width + RUN_GAP });
      line.width += RUN_GAP + detailWidth;
    } else {
      lines.push({ details: [{ ...detail, offset: 0 }], width: detailWidth });
    }
  }
  return lines;
}

/**
 * Returns as many details to a line as fit. With `hasSeparators`, a dot stands between two details
 * of a line. It is drawn, so that it is no part of the text.
 */
export function layOutContactLines(contactDetails, style, column, options) {
  const { direction, align, hasSeparators } = options;
  // PDF readers copy the details of a right-to-left line with nothing between them.
  if (direction === 'rtl') return layOutContactList(contactDetails, style, column, align);
  const dotTop = Math.round(style.lineHeight / 2);
  const createDot = (x) => createBox(x, dotTop, SEPARATOR_SIZE, SEPARATOR_SIZE, style.color, 2);
  const rows = groupIntoLines(contactDetails, style, column.width).flatMap(({ details, width }) => {
    if (details.length === 1) return layOutContactList(details, style, column, align);
    const left = column.x + (align === 'center' ? (column.width - width) / 2 : 0);
    const items = details.flatMap(({ text, url, offset }) => [
      ...(hasSeparators && offset > 0
        ? [createDot(left + offset - (RUN_GAP + SEPARATOR_SIZE) / 2)]
        : []),
      ...stackRows(layOutText(text, style, { ...column, x: left + offset }, { url }), 0),
    ]);
    return { items, height: style.lineHeight, gap: 0 };
  });
  return updateFirstRow(rows, { gap: 3 });
}

export const createPhoto = (x, y, size, radii = Array(4).fill(size / 2)) => ({
  type: 'photo',
  x,
  y,
  width: size,
  height: size,
  radii,
});

/** Centers each of `rowLists` on a photo of `photoSize` at `x`. Without a photo, the size is 0. */
function alignBesidePhoto(rowLists, x, top, photoSize) {
  const height = Math.max(photoSize, ...rowLists.map(getRowsHeight));
  const getTop = (itemHeight) => top + Math.round((height - itemHeight) / 2);
  const items = rowLists.flatMap((rows) => stackRows(rows, getTop(getRowsHeight(rows))));
  const photoItems = photoSize ? [createPhoto(x, getTop(photoSize), photoSize)] : [];
  return { items: [...photoItems, ...items], bottom: top + height };
}

/**
 * Sets the contact details below the name.
 * @returns {import('.').Header}
 */
export function layOutStackedHeader(content, styles, column, options) {
  const { top, photoSize = 0, align } = options;
  const inset = photoSize && photoSize + PHOTO_GAP;
  const textColumn = insetColumn(column, inset, align === 'center' ? inset : 0);
  const rows = [
    ...layOutIdentity(content, styles, textColumn, align),
    ...layOutContactLines(content.contactDetails, styles.contact, textColumn, {
      ...options,
      direction: content.direction,
    }),
  ];
  return alignBesidePhoto([rows], column.x, top, photoSize);
}

/**
 * Sets the contact details beside the name, or below it when both do not fit.
 * @returns {import('.').Header}
 */
export function layOutSplitHeader(content, styles, column, options) {
  const { top, photoSize } = options;
  const { name, contactDetails } = content;
  const contactWidths = contactDetails.map(({ text }) => measureLine(text, styles.contact));
  const contactWidth = Math.max(0, ...contactWidths) + PHOTO_GAP;
  const nameColumn = insetColumn(column, photoSize && photoSize + PHOTO_GAP, contactWidth);
  const nameWidth = measureLine(name, getNameStyle(content, styles));
  const minNameWidth = Math.max(nameWidth * MIN_NAME_SCALE, column.width / 3);
  if (nameColumn.width < minNameWidth) return layOutStackedHeader(content, styles, column, options);
  const rowLists = [
    layOutIdentity(content, styles, nameColumn),
    layOutContactList(contactDetails, styles.contact, column, 'right'),
  ];
  return alignBesidePhoto(rowLists, column.x, top, photoSize);
}
