import { LATIN_CLASSES } from '../../models/alphabet';
import { createCardText, LINE_KINDS_BY_ICON, TRAINING_LINE_KINDS } from './cardText';
import * as families from './fontFamilies';
import { hasGlyphs } from './fontLibrary';

// A design is { runs: [{ text, font, scale, symbol? }], font, letterSpacing, wordSpacing, label,
// isUpsideDown? }, with spacings in em. `label` is the text that the recognizer should output.
// A run with a `symbol`, { frame?, rotation?, offset? }, is one glyph that is centered in a square.

const LABEL_BY_CHARACTER = {
  '–': '-',
  '·': '•',
  '・': '•',
  '’': "'",
  '“': '"',
  '”': '"',
  Ð: 'Đ',
  ţ: 'ț',
  Ţ: 'Ț',
};

export const createLabel = (text) =>
  text.replace(/./g, (character) => LABEL_BY_CHARACTER[character] ?? character).replace(/ +/g, ' ');

const toUppercase = (text, locale) => text.toLocaleUpperCase(locale.slice(0, 2));

const createSmallCapitalRuns = (random, text, locale, font) => {
  const scale = random.getNumber(0.72, 0.85);
  return text.match(/\p{Ll}+|\P{Ll}+/gu).map((part) => ({
    text: toUppercase(part, locale),
    font,
    scale: /\p{Ll}/u.test(part) ? scale : 1,
  }));
};

const createRuns = (random, fontLibrary, font, lineKinds) => {
  const { text, locale, uppercaseRate } = createCardText(random, lineKinds);
  const isUppercase =
    families.UPPERCASE_FAMILIES.includes(font.family) ||
    (!families.CURSIVE_FAMILIES.includes(font.family) && random.getBoolean(uppercaseRate));
  if (isUppercase && random.getBoolean(0.2)) {
    return createSmallCapitalRuns(random, text, locale, font);
  }
  const [firstWord, rest] = (isUppercase ? toUppercase(text, locale) : text).split(/( .*)/);
  const firstFont = random.getBoolean(0.12) ? fontLibrary.pickFont(random, font.family) : font;
  return [
    { text: firstWord, font: firstFont, scale: 1 },
    { text: rest ?? '', font, scale: 1 },
  ];
};

export const pickLetterSpacing = (random, font, label) => {
  if (families.CURSIVE_FAMILIES.includes(font.family)) return 0;
  return random.pickWeighted([
    [6, random.getNumber(-0.03, 0.03)],
    [1.5, random.getNumber(0.03, 0.14)],
    [/\p{Ll}/u.test(label) ? 0.3 : 2, random.getNumber(0.14, 0.5)],
  ]);
};

/** `fontFamilies` and `lineKinds` are lists of `[weight, value]` entries. */
export const designLatinLine = (
  random,
  fontLibrary,
  fontFamilies = families.TRAINING_FAMILIES,
  lineKinds = TRAINING_LINE_KINDS,
) => {
  const font = fontLibrary.pickFont(random, random.pickItem(random.pickWeighted(fontFamilies)));
  const runs = createRuns(random, fontLibrary, font, lineKinds);
  const label = createLabel(runs.map(({ text }) => text).join(''));
  const isValid =
    /\w/.test(label) &&
    [...label].every((character) => LATIN_CLASSES.includes(character)) &&
    runs.every((run) => run.text === '' || hasGlyphs(run.font, run.text));
  if (!isValid) return designLatinLine(random, fontLibrary, fontFamilies, lineKinds);
  const letterSpacing = pickLetterSpacing(random, font, label);
  const wordSpacing = random.getNumber(-0.03, 0.1) + letterSpacing * random.getNumber(-0.3, 0.5);
  return { runs, font, letterSpacing, wordSpacing, label };
};

const createIconRuns = (random, { text, font }, textFont) => {
  const frame = random.pickWeighted([
    [11, undefined],
    [5, 'disc'],
    [2, 'ring'],
    [2, 'square'],
  ]);
  const symbol = { frame, offset: random.getNumber(-0.1, 0.1) };
  const scale = frame ? random.getNumber(1, 1.9) : random.getNumber(0.75, 1.4);
  const gap = { text: ' ', font: textFont, scale: 0.5 * 10 ** random.getNumber(0, 1) };
  return [{ text, font, scale, symbol }, gap];
};

/** An icon before or after a value, between two values, or alone. */
export const designIconLine = (random, fontLibrary, pickIcon, fontFamilies) => {
  const icon = pickIcon(random);
  const design = designLatinLine(random, fontLibrary, fontFamilies, LINE_KINDS_BY_ICON[icon.kind]);
  const [glyph, gap] = createIconRuns(random, icon, design.font);
  const { runs, label, font } = design;
  const digits = { text: String(random.getInteger(10, 9999)), font, scale: 1 };
  const wideGap = { ...gap, scale: gap.scale + 2 };
  return random.pickWeighted([
    [12, { ...design, runs: [glyph, gap, ...runs], label: `${icon.label} ${label}` }],
    [2, { ...design, runs: [...runs, gap, glyph], label: `${label} ${icon.label}` }],
    [
      2,
      {
        ...design,
        runs: [digits, wideGap, glyph, gap, ...runs],
        label: `${digits.text} ${icon.label} ${label}`,
      },
    ],
    [5, { ...design, runs: [glyph, gap, digits], label: `${icon.label} ${digits.text}` }],
    [5, { ...design, runs: [{ ...glyph, scale: random.getNumber(0.7, 1.1) }], label: icon.label }],
  ]);
};

/**
 * What `addIcon` reads: one end of a number, and beyond it an icon, a part of the artwork or
 * nothing. Only the icon is in the label.
 */
export const designIconSearchLine = (random, fontLibrary, pickIcon) => {
  const design = designLatinLine(
    random,
    fontLibrary,
    families.PRINT_FAMILIES,
    LINE_KINDS_BY_ICON.phone,
  );
  const icon = pickIcon(random);
  const [glyph, gap] = createIconRuns(random, icon, design.font);
  const shape = {
    text: random.pickItem([...'███▌▍▏◢◤']),
    font: fontLibrary.pickFont(random, 'DejaVuSansMono'),
    scale: random.getNumber(1.6, 3),
    symbol: { offset: random.getNumber(-0.3, 0.3) },
  };
  const [outerRuns, outerLabels] = random.pickWeighted([
    [6, [[{ ...glyph, scale: glyph.scale * random.getNumber(1, 1.25) }], [icon.label]]],
    [3, [[shape], []]],
    [1, [[], []]],
  ]);
  const digits = random.pickItem(['', '', '+', '(', '0']) + random.getInteger(10, 999);
  const margin = { ...gap, text: '\u00A0', scale: random.getNumber(0.1, 5) };
  const runs = [margin, ...outerRuns, gap, { text: digits, font: design.font, scale: 1 }];
  const labels = [...outerLabels, digits];
  const isLeading = random.getBoolean(0.75);
  return {
    ...design,
    runs: isLeading ? runs : runs.toReversed(),
    label: (isLeading ? labels : labels.toReversed()).join(' '),
  };
};
