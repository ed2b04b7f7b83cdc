import { getBoundingBox } from '../../app/scanning/fields/segments/layout';
import { ICON_PATTERN } from '../../app/scanning/fields/vocabulary/contactLabels';
import { STYLES } from '../../dev/cards/designs/createDesignCard';
import { encodeJpeg, paintImage } from '../../dev/cards/painter';
import { paintCard } from '../../dev/cards/renderCard';
import { BODY_HEIGHT } from './layOutBands';

/** With this `widthRatio`, the text of every font stays within its box. */
export const RENDERED_WIDTH_RATIO = 0.46;

const FONT_SIZE_RATIO = 0.8;
const ZOOMS = [0.36, 0.42, 0.5, 0.6, 0.8, 1];
const MARGIN = 2 * BODY_HEIGHT;
const ALIGNMENT_NAMES = { 0: 'left', 0.5: 'center', 1: 'right' };

/** Resolves to a JPEG of the Skia `image` scaled by `zoom`, and disposes of `image`. */
export async function encodeReducedJpeg(image, zoom, qualityPercent) {
  const size = {
    width: Math.floor(zoom * image.width()),
    height: Math.floor(zoom * image.height()),
  };
  const reducedImage = await paintImage(size, (painter) =>
    painter.drawTransformed([zoom, 0, 0, 0, zoom, 0, 0, 0, 1], () => painter.drawImage(image)),
  );
  return encodeJpeg(reducedImage, qualityPercent);
}

/** Resolves to a JPEG of the result of `layOutBands`, often so poor that some of it is misread. */
export async function renderLines(lines, random) {
  const { color, textColor, bodyFont, headingFont } = random.pickItem(STYLES);
  const bounds = getBoundingBox(lines);
  const [width, height] = [bounds.width, bounds.height].map((side) => Math.ceil(side + 2 * MARGIN));
  const printedLines = lines.map(({ text, box, alignment }) => ({
    text: text.replace(ICON_PATTERN, ''),
    x: box.x - bounds.x + MARGIN + alignment * box.width,
    y: box.y - bounds.y + MARGIN + FONT_SIZE_RATIO * box.height,
    size: FONT_SIZE_RATIO * box.height,
    align: ALIGNMENT_NAMES[alignment],
    font: box.height > 1.3 * BODY_HEIGHT ? headingFont : bodyFont,
  }));
  // Text that is drawn small gets uneven letter spacing, so the whole card is scaled instead.
  const card = await paintCard({ width, height, color, textColor, lines: printedLines });
  return encodeReducedJpeg(card, random.pickItem(ZOOMS), random.getInteger(45, 90));
}
