import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FONT_FILE_PATTERN = /\.(otf|ttc|ttf)$/;
const RARE_WEIGHT_PATTERN = /100Thin|600SemiBold|900Black/;

const getFamily = (fontPath) => path.basename(fontPath).split(/[-_.]/)[0];

const getSamplingWeight = (fileName) =>
  (/Ita|Oblique/.test(fileName) ? 0.25 : 1) * (/Regular|Roman\.|Book\./.test(fileName) ? 2 : 1);

/** Returns the directories in the environment variable FONT_PATH. */
export const getFontDirectories = () => {
  if (!process.env.FONT_PATH) {
    throw new Error('Set FONT_PATH to the font directories that docs/training.md describes');
  }
  return process.env.FONT_PATH.split(path.delimiter);
};

/** Finds the font files under `fontDirectories` and loads each into CanvasKit on first use. */
export const createFontLibrary = (canvasKit, fontDirectories) => {
  const filePaths = fontDirectories.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  );
  const pathByFileName = new Map(filePaths.map((filePath) => [path.basename(filePath), filePath]));
  const fontFiles = [...pathByFileName.keys()]
    .filter((fileName) => FONT_FILE_PATTERN.test(fileName) && !RARE_WEIGHT_PATTERN.test(fileName))
    .sort()
    .map((fileName) => ({ fileName, family: getFamily(fileName) }));
  const provider = canvasKit.TypefaceFontProvider.Make();
  const fontByPath = new Map();

  const loadFont = (fontPath) => {
    if (!fontByPath.has(fontPath)) {
      const name = path.basename(fontPath);
      provider.registerFont(readFileSync(fontPath), name);
      const metrics = new canvasKit.Font(provider.matchFamilyStyle(name, {}), 100);
      fontByPath.set(fontPath, { name, family: getFamily(name), metrics });
    }
    return fontByPath.get(fontPath);
  };

  return {
    provider,
    loadFont,
    getPath: (fileName) => {
      if (!pathByFileName.has(fileName)) {
        throw new Error(`No file ${fileName} in ${fontDirectories.join(', ')}`);
      }
      return pathByFileName.get(fileName);
    },
    pickFont: (random, family) => {
      const entries = fontFiles
        .filter((fontFile) => fontFile.family === family)
        .map(({ fileName }) => [getSamplingWeight(fileName), pathByFileName.get(fileName)]);
      if (entries.length === 0) {
        throw new Error(`No font of the family ${family} in ${fontDirectories.join(', ')}`);
      }
      return loadFont(random.pickWeighted(entries));
    },
  };
};

export const hasGlyphs = (font, text) => !font.metrics.getGlyphIDs(text).includes(0);

/** The ink extent of `text` above and below the baseline, in em. */
export const measureInk = ({ metrics }, text) => {
  const bounds = metrics.getGlyphBounds(metrics.getGlyphIDs(text));
  const getEdges = (edgeIndex) => bounds.filter((_, index) => index % 4 === edgeIndex);
  return {
    ascent: -Math.min(...getEdges(1)) / metrics.getSize(),
    descent: Math.max(...getEdges(3)) / metrics.getSize(),
  };
};
