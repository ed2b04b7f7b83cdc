import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/resumeFonts.json');

const FONT_FACES = {
  inter300: ['Inter', 'inter', '300Light'],
  inter400: ['Inter', 'inter', '400Regular'],
  inter500: ['Inter', 'inter', '500Medium'],
  inter600: ['Inter', 'inter', '600SemiBold'],
  inter700: ['Inter', 'inter', '700Bold'],
  sourceSerif400: ['Source Serif 4', 'source-serif-4', '400Regular'],
  sourceSerif400Italic: ['Source Serif 4', 'source-serif-4', '400Regular_Italic'],
  sourceSerif600: ['Source Serif 4', 'source-serif-4', '600SemiBold'],
  cormorant600: ['Cormorant Garamond', 'cormorant-garamond', '600SemiBold'],
  cormorant700: ['Cormorant Garamond', 'cormorant-garamond', '700Bold'],
};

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
];

// Substitution features, such as ligatures, produce glyphs that extract as the wrong text.
const POSITIONING_FEATURES = ['kern', 'mark', 'mkmk'];

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

async function buildFontFaceRule([family, packageName, variant]) {
  const fileName = `${family.replaceAll(' ', '')}_${variant}.ttf`;
  const source = await readFile(
    require.resolve(`@expo-google-fonts/${packageName}/${variant}/${fileName}`),
  );
  const subset = await subsetFont(source, CHARACTERS, {
    targetFormat: 'woff2',
    keepFeatures: POSITIONING_FEATURES,
    noHinting: true,
  });
  const descriptors = [
    `font-family:"${family}"`,
    `font-weight:${parseInt(variant, 10)}`,
    `font-style:${variant.endsWith('Italic') ? 'italic' : 'normal'}`,
    'font-display:swap',
    `src:url(data:font/woff2;base64,${subset.toString('base64')})`,
  ];
  return `@font-face{${descriptors.join(';')}}`;
}

/** Writes one CSS `@font-face` rule per face, with the font embedded. */
async function buildResumeFonts() {
  const rules = {};
  for (const [name, face] of Object.entries(FONT_FACES))
    rules[name] = await buildFontFaceRule(face);
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify(rules));
}

buildResumeFonts().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
