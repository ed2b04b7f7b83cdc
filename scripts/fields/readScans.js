import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getBodySize } from '../../app/scanning/fields/segments/layout';
import { CJK_PATTERN } from '../../app/scanning/fields/vocabulary/words';
import { scanBytes } from '../../dev/cards/designs/scanDesigns';
import { createRandom } from '../../dev/cards/random';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { scanFile } from '../../dev/node/scanFile';
import { loadSkia } from '../../dev/node/skia';
import { listDesigns } from './designs';
import { addFold } from './examples';
import { createStyle } from './layOutBands';
import { layOutDesign } from './layOutDesign';
import { RENDERED_WIDTH_RATIO, encodeReducedJpeg, renderLines } from './renderLines';

const REDUCED_TEXT_HEIGHT = 12;
const REDUCED_QUALITY_PERCENT = 70;
const MAX_ZOOM = 0.85;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

async function decodeImage(bytes) {
  const skia = await loadSkia();
  return skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
}

async function scanPhotos(services, directory) {
  const examples = [];
  for (const { file, expected, alternatives } of readJson(path.join(directory, 'labels.json'))) {
    const { scan } = await scanFile(services, path.join(directory, file));
    const example = addFold({
      id: file,
      source: 'photo',
      lines: scan.lines,
      expected,
      alternatives,
    });
    examples.push(example);
    // A reduced copy shows how real typefaces are misread.
    const zoom =
      REDUCED_TEXT_HEIGHT / getBodySize(scan.lines.map(({ box }) => ({ size: box.height })));
    if (!(zoom < MAX_ZOOM)) continue;
    const image = await decodeImage(readFileSync(path.join(directory, file)));
    const { lines } = await scanBytes(
      services,
      await encodeReducedJpeg(image, zoom, REDUCED_QUALITY_PERCENT),
    );
    examples.push({ ...example, source: 'reducedPhoto', lines });
  }
  return examples;
}

async function scanRenderedDesigns(services) {
  const examples = [];
  for (const { blocks, texts, example } of listDesigns()) {
    // The fonts of `renderLines` have no CJK characters.
    if (!example.isRendered || CJK_PATTERN.test(texts.join(''))) continue;
    const random = createRandom(`scan ${example.id}`);
    const style = { ...createStyle(random), widthRatio: RENDERED_WIDTH_RATIO };
    const jpegBytes = await renderLines(layOutDesign(blocks, style, random), random);
    const { lines } = await scanBytes(services, jpegBytes);
    examples.push({ ...example, source: 'scannedDesign', lines });
  }
  return examples;
}

/**
 * Scans the images that `labels.json` in `directory` lists, and the rendered designs. The result
 * is kept at `cachePath`, if given, and read from there the next time.
 */
export async function readScans(directory, cachePath) {
  if (cachePath && existsSync(cachePath)) return readJson(cachePath);
  const services = await createNodeServices();
  try {
    const examples = [
      ...(await scanPhotos(services, directory)),
      ...(await scanRenderedDesigns(services)),
    ];
    if (cachePath) writeFileSync(cachePath, JSON.stringify(examples));
    return examples;
  } finally {
    await services.dispose();
  }
}
