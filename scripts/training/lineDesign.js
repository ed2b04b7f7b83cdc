import iconCodePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { CLASSES } from '../models/alphabet';
import { createCardText, getSeededFaker, TRAINING_LINE_KINDS } from './cardText';
import { ICON_NAMES } from './cardVocabulary';
import * as families from './fontFamilies';
import { hasGlyphs } from './fontLibrary';

// A design is { runs: [{ text, font, scale }], font, letterSpacing, wordSpacing, label,
// isUpsideDown? }, with spacings in em. `label` is the text that the recognizer should output.

const LABEL_BY_CHARACTER = {
  '–': '-',
  '·': '•',
  '’': "'",
  '“': '"',
  '”': '"',
  Ð: 'Đ',
  ţ: 'ț',
  Ţ: 'Ț',
};

const createLabel = (text) =>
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
    (!families.SCRIPT_FAMILIES.includes(font.family) && random.getBoolean(uppercaseRate));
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

const pickLetterSpacing = (random, font, label) => {
  if (families.SCRIPT_FAMILIES.includes(font.family)) return 0;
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
    [...label].every((character) => CLASSES.includes(character)) &&
    runs.every((run) => run.text === '' || hasGlyphs(run.font, run.text));
  if (!isValid) return designLatinLine(random, fontLibrary, fontFamilies, lineKinds);
  const letterSpacing = pickLetterSpacing(random, font, label);
  const wordSpacing = random.getNumber(-0.03, 0.1) + letterSpacing * random.getNumber(-0.3, 0.5);
  return { runs, font, letterSpacing, wordSpacing, label };
};

/** Icons are absent from the label, so the head learns to skip them. */
const designIconLine = (random, fontLibrary) => {
  const design = designLatinLine(random, fontLibrary);
  const icon = {
    text: String.fromCodePoint(iconCodePoints[random.pickItem(ICON_NAMES)]),
    font: fontLibrary.getIconFont(),
    scale: random.getNumber(0.9, 1.3),
  };
  const gap = { text: ' ', font: design.font, scale: random.getNumber(0.5, 2.5) };
  const runs = random.getBoolean(0.85) ? [icon, gap, ...design.runs] : [...design.runs, gap, icon];
  return { ...design, runs };
};

const designPlainLine = (text, font, label, letterSpacing = 0) => ({
  runs: [{ text, font, scale: 1 }],
  font,
  letterSpacing,
  wordSpacing: 0,
  label,
});

export const designChineseLine = (random, fontLibrary) => {
  const locale = random.pickItem(['zh_CN', 'zh_CN', 'zh_TW']);
  const { person, location, company, phone } = getSeededFaker(random, locale);
  const text = random.pickItem([
    person.fullName(),
    `${person.fullName()} ${createLabel(createCardText(random).text).split(' ')[0]}`,
    location.state() + location.city() + location.streetAddress(),
    company.name(),
    `${random.pickItem(['电话', '手机', '传真', '電話'])}: ${phone.number()}`,
  ]);
  const font = fontLibrary.pickFont(random, random.pickItem(families.CHINESE_FAMILIES));
  if (!hasGlyphs(font, text)) return designChineseLine(random, fontLibrary);
  return designPlainLine(text, font, text, random.pickItem([0, 0, 0.1, 0.3]));
};

/** The label is empty, so the head learns not to turn other scripts into Latin letters. */
const designUnsupportedLine = (random, fontLibrary) => {
  const [locale, family] = random.pickItem(Object.entries(families.UNSUPPORTED_SCRIPT_FAMILIES));
  const { person } = getSeededFaker(random, locale);
  const text = `${person.firstName()} ${person.lastName()}`;
  return designPlainLine(text, fontLibrary.pickFont(random, family), '');
};

/** The label is empty, so that reading a card in both directions reveals its orientation. */
const designUpsideDownLine = (random, fontLibrary) => ({
  ...designLatinLine(random, fontLibrary),
  isUpsideDown: true,
  label: '',
});

export const designTrainingLine = (random, fontLibrary) =>
  random.pickWeighted([
    [88.5, designLatinLine],
    [5, designIconLine],
    [2.5, designChineseLine],
    [1.5, designUnsupportedLine],
    [1.5, designUpsideDownLine],
  ])(random, fontLibrary);
