import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {
  BOTTOM_PADDING,
  LINE_HEIGHT_PX,
  STEP_WIDTH_PX,
  TOP_PADDING,
} from '../../../app/scanning/ocr/modelFormat';
import { drawSymbol } from './drawSymbol';
import { createFontLibrary, measureInk } from './fontLibrary';
import { simulatePhoto } from './simulatePhoto';

const PADDING_EM = 1.6;
const MIDLINE_EM = 0.36;
const MIN_STEPS_PER_CHARACTER = 1.35;

const removeAccents = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC');

/** The crop follows the unaccented letters, as a detector's box does, but keeps most of a mark. */
const getCropBox = ({ font, runs }, { fontSizePx, margins }, textWidthPx) => {
  const text = runs.map((run) => (run.font.family === font.family ? run.text : '')).join('');
  const ink = measureInk(font, `H${text}`);
  const letters = measureInk(font, `H${removeAccents(text)}`);
  const inkHeight = letters.ascent + letters.descent;
  const ascent = Math.max(letters.ascent + margins.top * inkHeight, ink.ascent - 0.03);
  const descent = Math.max(letters.descent + margins.bottom * inkHeight, ink.descent - 0.05);
  return {
    x: (PADDING_EM - margins.left * inkHeight) * fontSizePx,
    y: (PADDING_EM - ascent) * fontSizePx,
    width: textWidthPx + (margins.left + margins.right) * inkHeight * fontSizePx,
    height: (ascent + descent) * fontSizePx,
  };
};

/** Returns `{ fontLibrary, renderLine }`, which draw a line design as the recognizer's input. */
export const createLineRenderer = async (fontDirectories) => {
  const canvasKit = await initializeCanvasKit();
  const fontLibrary = createFontLibrary(canvasKit, fontDirectories);
  let resources = [];

  const trackResource = (resource) => {
    resources.push(resource);
    return resource;
  };

  const createImageInfo = (width, height) => ({
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });

  const drawPixels = (width, height, draw) => {
    const buffer = canvasKit.Malloc(Uint8Array, 4 * width * height);
    const imageInfo = createImageInfo(width, height);
    draw(
      trackResource(canvasKit.MakeRasterDirectSurface(imageInfo, buffer, 4 * width)).getCanvas(),
    );
    const data = buffer.toTypedArray().slice();
    canvasKit.Free(buffer);
    return { data, width, height };
  };

  const layOutRuns = ({ runs, letterSpacing, wordSpacing }, { fontSizePx }) => {
    const style = new canvasKit.ParagraphStyle({ textStyle: {}, applyRoundingHack: false });
    const builder = trackResource(
      canvasKit.ParagraphBuilder.MakeFromFontProvider(style, fontLibrary.provider),
    );
    for (const { text, font, scale, symbol } of runs) {
      const textStyle = new canvasKit.TextStyle({
        color: canvasKit.BLACK,
        fontFamilies: [font.name],
        fontSize: fontSizePx * scale,
        letterSpacing: fontSizePx * letterSpacing,
        wordSpacing: fontSizePx * wordSpacing,
      });
      builder.pushStyle(textStyle);
      if (symbol) builder.addPlaceholder(fontSizePx * (scale + Math.max(0, letterSpacing)), 1);
      else builder.addText(text);
    }
    const paragraph = trackResource(builder.build());
    paragraph.layout(1e5);
    return paragraph;
  };

  const drawInk = (random, paragraph, { runs }, conditions) => {
    const { fontSizePx, neighborDistances, ruleDistances, speckCount } = conditions;
    const paddingPx = PADDING_EM * fontSizePx;
    const width = Math.ceil(paragraph.getLongestLine() + 2 * paddingPx);
    const top = paddingPx - paragraph.getAlphabeticBaseline();
    return drawPixels(width, Math.ceil(paddingPx + fontSizePx), (canvas) => {
      canvas.clear(canvasKit.TRANSPARENT);
      canvas.drawParagraph(paragraph, paddingPx, top);
      const symbolRuns = runs.filter(({ symbol }) => symbol);
      paragraph.getRectsForPlaceholders().forEach(({ rect: [left, , right] }, index) => {
        const center = [paddingPx + (left + right) / 2, paddingPx - MIDLINE_EM * fontSizePx];
        drawSymbol(canvasKit, canvas, symbolRuns[index], center, fontSizePx);
      });
      const paint = trackResource(new canvasKit.Paint());
      paint.setAntiAlias(true);
      for (const distance of neighborDistances) {
        const left = paddingPx + random.getNumber(-0.4, 0.4) * width;
        canvas.drawParagraph(paragraph, left, top + distance * fontSizePx);
      }
      for (const distance of ruleDistances) {
        const y = paddingPx + distance * fontSizePx;
        canvas.drawRect4f(0, y, width, y + 0.06 * fontSizePx, paint);
      }
      for (let speckIndex = 0; speckIndex < speckCount; speckIndex += 1) {
        paint.setAlphaf(random.getNumber(0.1, 0.6));
        const [x, y] = [random.getNumber(0, width), random.getNumber(0, paddingPx + fontSizePx)];
        canvas.drawCircle(x, y, random.getNumber(0.02, 0.06) * fontSizePx, paint);
      }
    });
  };

  const compressPhoto = ({ data, width, height }, jpegQuality) => {
    const image = trackResource(
      canvasKit.MakeImage(createImageInfo(width, height), data, 4 * width),
    );
    const jpegBytes = image.encodeToBytes(canvasKit.ImageFormat.JPEG, jpegQuality);
    return trackResource(canvasKit.MakeImageFromEncoded(jpegBytes));
  };

  const cropLine = (image, box, conditions, { label, isUpsideDown }) => {
    const naturalWidth = (conditions.horizontalScale * box.width * LINE_HEIGHT_PX) / box.height;
    const minStepCount = 2 + label.length * MIN_STEPS_PER_CHARACTER;
    const width = STEP_WIDTH_PX * Math.ceil(Math.max(naturalWidth / STEP_WIDTH_PX, minStepCount));
    // The same padding as in `readLine`.
    const top = box.y - TOP_PADDING * box.height;
    const height = (1 + TOP_PADDING + BOTTOM_PADDING) * box.height;
    return drawPixels(width, LINE_HEIGHT_PX, (canvas) => {
      canvas.clear(canvasKit.Color(...conditions.paperColor));
      canvas.translate(width / 2, LINE_HEIGHT_PX / 2);
      canvas.rotate(isUpsideDown ? 180 : 0, 0, 0);
      canvas.scale(width / box.width, LINE_HEIGHT_PX / height);
      canvas.skew(conditions.shear, (conditions.baselineDrift * conditions.fontSizePx) / box.width);
      canvas.translate(-box.x - box.width / 2, -top - height / 2);
      canvas.drawImageOptions(image, 0, 0, canvasKit.FilterMode.Linear, canvasKit.MipmapMode.None);
    });
  };

  const renderLine = (random, design, conditions) => {
    const paragraph = layOutRuns(design, conditions);
    const photo = simulatePhoto(random, drawInk(random, paragraph, design, conditions), conditions);
    const box = getCropBox(design, conditions, paragraph.getLongestLine());
    const pixels = cropLine(compressPhoto(photo, conditions.jpegQuality), box, conditions, design);
    resources.forEach((resource) => resource.delete());
    resources = [];
    return pixels;
  };

  return { fontLibrary, renderLine };
};
