// The size of a framed glyph and the width of a ring's line, relative to the frame.
const FRAMED_GLYPH_SIZE = 0.62;
const RING_WIDTH = 0.06;

/** Draws the glyph of a symbol run around `center`. A filled frame shows the paper as the glyph. */
export const drawSymbol = (
  canvasKit,
  canvas,
  { text, font, scale, symbol },
  center,
  fontSizePx,
) => {
  const { frame, rotation = 0, offset = 0 } = symbol;
  const sizePx = scale * fontSizePx;
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  canvas.save();
  canvas.translate(center[0], center[1] + offset * fontSizePx);
  canvas.rotate(rotation, 0, 0);

  const radius = sizePx / 2;
  if (frame) {
    const cornerRadius = frame === 'square' ? radius / 4 : radius;
    const bounds = canvasKit.LTRBRect(-radius, -radius, radius, radius);
    paint.setStyle(frame === 'ring' ? canvasKit.PaintStyle.Stroke : canvasKit.PaintStyle.Fill);
    paint.setStrokeWidth(RING_WIDTH * sizePx);
    canvas.drawRRect(canvasKit.RRectXY(bounds, cornerRadius, cornerRadius), paint);
    paint.setStyle(canvasKit.PaintStyle.Fill);
    paint.setBlendMode(canvasKit.BlendMode.Xor);
  }

  const { metrics } = font;
  const [left, top, right, bottom] = metrics.getGlyphBounds(metrics.getGlyphIDs(text));
  const glyphScale = ((frame ? FRAMED_GLYPH_SIZE : 1) * sizePx) / metrics.getSize();
  canvas.scale(glyphScale, glyphScale);
  canvas.drawText(text, -(left + right) / 2, -(top + bottom) / 2, paint, metrics);
  canvas.restore();
  paint.delete();
};
