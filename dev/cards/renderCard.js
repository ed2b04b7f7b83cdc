import { encodeJpeg, paintImage } from './painter';

/** A 3.5 × 2 inch card at 300 pixels per inch. */
const DEFAULT_DESIGN = {
  width: 1050,
  height: 600,
  color: '#fbfaf7',
  textColor: '#1f2328',
  cornerRadius: 0,
  shapes: [],
  lines: [],
};

export const applyDesignDefaults = (design) => ({ ...DEFAULT_DESIGN, ...design });

/** Returns the card's face as a Skia image. */
export function paintCard(design) {
  const { width, height, color, textColor, shapes, lines } = applyDesignDefaults(design);
  return paintImage({ width, height }, (painter) => {
    painter.drawRectangle({ width, height, color });
    for (const shape of shapes) {
      if (shape.path) painter.drawPath(shape.path, shape);
      else painter.drawRectangle(shape);
    }
    for (const line of lines) painter.drawText({ color: textColor, ...line });
  });
}

/**
 * Returns the JPEG bytes of a flat card that fills the image.
 *
 * `design.lines` are `{text, x, y, size, font, align, color}`, where `y` is the baseline.
 * `design.shapes` are `{x, y, width, height, radius}` or `{path}` (SVG path data), with `color`
 * and an optional `strokeWidth`. DEFAULT_DESIGN lists the other properties.
 */
export async function renderCard(design) {
  return encodeJpeg(await paintCard(design));
}
