import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadSkia } from '../node/skia';
import { SKIA_ENUMS } from '../skiaEnums';

const FONT_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');
const FONT_PATHS = {
  sans: 'inter/400Regular/Inter_400Regular.ttf',
  sansLight: 'inter/300Light/Inter_300Light.ttf',
  sansBold: 'inter/700Bold/Inter_700Bold.ttf',
  serif: 'source-serif-4/400Regular/SourceSerif4_400Regular.ttf',
  serifBold: 'source-serif-4/700Bold/SourceSerif4_700Bold.ttf',
  serifItalic: 'source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf',
  display: 'cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf',
  mono: 'jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
};
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

const typefaces = new Map();

function getTypeface(skia, fontName) {
  if (!FONT_PATHS[fontName]) {
    throw new Error(`Unknown font "${fontName}"; expected one of: ${Object.keys(FONT_PATHS)}`);
  }
  if (!typefaces.has(fontName)) {
    const data = skia.Data.fromBytes(readFileSync(path.join(FONT_DIRECTORY, FONT_PATHS[fontName])));
    typefaces.set(fontName, skia.Typeface.MakeFreeTypeFaceFromData(data));
  }
  return typefaces.get(fontName);
}

/** Drawing operations on `canvas`. A style is `{color, opacity, blur, strokeWidth, shader}`. */
function createPainter(skia, canvas, trackResource) {
  function createPaint({ color = '#000000', opacity = 1, blur = 0, strokeWidth = 0, shader }) {
    const paint = trackResource(skia.Paint());
    paint.setColor(skia.Color(color));
    paint.setAlphaf(opacity);
    if (shader) paint.setShader(trackResource(shader));
    if (blur > 0) {
      paint.setImageFilter(
        trackResource(skia.ImageFilter.MakeBlur(blur, blur, SKIA_ENUMS.tileClamp)),
      );
    }
    if (strokeWidth > 0) {
      paint.setStyle(SKIA_ENUMS.styleStroke);
      paint.setStrokeWidth(strokeWidth);
    }
    return paint;
  }

  const createRoundedRectangle = ({ x = 0, y = 0, width, height, radius = 0 }) =>
    skia.RRectXY(skia.XYWHRect(x, y, width, height), radius, radius);

  return {
    skia,
    canvas,
    drawRectangle(rectangle) {
      canvas.drawRRect(createRoundedRectangle(rectangle), createPaint(rectangle));
    },
    clipRectangle(rectangle) {
      canvas.clipRRect(createRoundedRectangle(rectangle), SKIA_ENUMS.clipIntersect, true);
    },
    drawPath(svgPath, style) {
      canvas.drawPath(trackResource(skia.Path.MakeFromSVGString(svgPath)), createPaint(style));
    },
    drawText({ text, x, y, size = 30, font = 'sans', align = 'left', color }) {
      const sizedFont = trackResource(skia.Font(getTypeface(skia, font), size));
      sizedFont.setSubpixel(true);
      const left = x - ALIGNMENT_OFFSETS[align] * sizedFont.getTextWidth(text);
      canvas.drawText(text, left, y, createPaint({ color }), sizedFont);
    },
    drawImage(image, style = {}) {
      const { filterLinear, mipmapLinear } = SKIA_ENUMS;
      canvas.drawImageOptions(
        trackResource(image),
        0,
        0,
        filterLinear,
        mipmapLinear,
        createPaint(style),
      );
    },
    /** Calls `draw` with a 3 × 3 row-major `matrix` applied, and then restores the canvas. */
    drawTransformed(matrix, draw) {
      canvas.save();
      canvas.concat(matrix);
      draw();
      canvas.restore();
    },
  };
}

/** Returns the Skia image that `draw(painter)` paints. The caller disposes of it. */
export async function paintImage({ width, height }, draw) {
  const skia = await loadSkia();
  const surface = skia.Surface.Make(width, height);
  const resources = [surface];
  const trackResource = (resource) => {
    resources.push(resource);
    return resource;
  };
  try {
    draw(createPainter(skia, surface.getCanvas(), trackResource));
    return surface.makeImageSnapshot();
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}

/** Encodes `image` and disposes of it. */
export function encodeJpeg(image, quality = 90) {
  const bytes = image.encodeToBytes(SKIA_ENUMS.formatJpeg, quality);
  image.dispose();
  return bytes;
}
