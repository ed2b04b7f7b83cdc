import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { create as parseFont } from 'fontkit';
import subsetFont from 'subset-font';
import {
  CARD_ONLY_FACES,
  FONT_FACES,
  getFontName,
  UNITS_PER_EM,
} from '../app/resumes/layout/fontFaces';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const OUTLINE_FACE = 'inter700';
// The capitals of Latin to Extended-A, Greek and basic Cyrillic.
const OUTLINE_PATTERN = /(?=\p{Lu})[A-\u017f\u0386-\u042f]/gu;

// U+02BB and U+02BC are left out. They share their glyphs with the curly quotes, and a PDF maps a
// glyph to its lowest code point, so "O’Connor" would extract with the wrong apostrophe.
const CODE_POINT_RANGES = [
  [0x0020, 0x024f], // Basic Latin to Latin Extended-B
  [0x0259, 0x0259], // Azerbaijani schwa
  [0x0300, 0x0328], // Combining accents
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x04ff], // Cyrillic
  [0x1e00, 0x1eff], // Latin Extended Additional, with Vietnamese
  [0x2010, 0x203a], // Punctuation
  [0x20a0, 0x20bf], // Currency signs
  [0x2116, 0x2122], // Numero and trademark signs
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2265], // Mathematical operators
  [0x25aa, 0x25aa], // ENTRY_MARKER
  [0x25e6, 0x25e6], // ROLE_MARKER
];

// Substitution features, such as ligatures, produce glyphs that extract as the wrong text.
const POSITIONING_FEATURES = ['kern', 'mark', 'mkmk'];

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

function readFontFile(face) {
  const packageName = face.family.toLowerCase().replaceAll(' ', '-');
  return readFile(
    require.resolve(`@expo-google-fonts/${packageName}/${face.variant}/${getFontName(face)}.ttf`),
  );
}

/** Returns 0 for a character that the font lacks. */
function getAdvance(font, character) {
  const glyph = font.glyphForCodePoint(character.codePointAt(0));
  return glyph.id === 0 ? 0 : Math.round((glyph.advanceWidth * UNITS_PER_EM) / font.unitsPerEm);
}

function getOutline(font, character) {
  const { path: outline } = font.glyphForCodePoint(character.codePointAt(0));
  const svgPath = outline.scale(UNITS_PER_EM / font.unitsPerEm).toSVG();
  return { path: svgPath.replace(/-?[\d.]+/g, Math.round), advance: getAdvance(font, character) };
}

/** Writes each resume face as base64 WOFF2, and apart from those the metrics of all faces. */
async function buildResumeFonts() {
  const fontData = {};
  const metrics = { characters: CHARACTERS, advances: {}, capitalOutlines: {} };
  for (const [name, face] of Object.entries({ ...FONT_FACES, ...CARD_ONLY_FACES })) {
    const source = await readFontFile(face);
    const font = parseFont(source);
    const advances = [...CHARACTERS].map((character) => getAdvance(font, character));
    // One code unit for each advance, because a string loads much faster than an array.
    metrics.advances[name] = String.fromCharCode(...advances);
    if (name in CARD_ONLY_FACES) continue;
    const subset = await subsetFont(source, CHARACTERS, {
      targetFormat: 'woff2',
      keepFeatures: POSITIONING_FEATURES,
      noHinting: true,
    });
    fontData[name] = subset.toString('base64');
    if (name !== OUTLINE_FACE) continue;
    for (const capital of CHARACTERS.match(OUTLINE_PATTERN))
      metrics.capitalOutlines[capital] = getOutline(font, capital);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'resumeFonts.json'), JSON.stringify(fontData));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'resumeFontMetrics.json'), JSON.stringify(metrics));
}

buildResumeFonts().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
