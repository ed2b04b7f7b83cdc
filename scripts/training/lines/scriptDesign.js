import { SCRIPT_CLASSES } from '../../models/alphabet';
import { createCardText, createPhoneNumber, getSeededFaker } from './cardText';
import {
  CURSIVE_FAMILIES,
  FAMILIES_BY_LANGUAGE,
  UNREADABLE_SCRIPTS,
  UPPERCASE_FAMILIES,
} from './fontFamilies';
import { hasGlyphs } from './fontLibrary';
import { createLabel, pickLetterSpacing } from './lineDesign';
import { createScriptText, getLocaleWords, LANGUAGES } from './scriptText';

const UPPERCASE_RATE = 0.3;
const VERTICAL_RATE = 0.07;
const MAX_FONT_ATTEMPTS = 30;
const CJK_PATTERN = /[\p{Script=Han}가-힣]/u;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E㈜]/g;

const pickFamilyFont = (random, fontLibrary, fontFamilies) =>
  fontLibrary.pickFont(random, random.pickItem(random.pickWeighted(fontFamilies)));

/** Returns a font of `fontFamilies` that has the glyphs of `text`, or undefined. */
const findFont = (random, fontLibrary, fontFamilies, text) => {
  for (let attempt = 0; attempt < MAX_FONT_ATTEMPTS; attempt += 1) {
    const font = pickFamilyFont(random, fontLibrary, fontFamilies);
    if (hasGlyphs(font, text) && !UPPERCASE_FAMILIES.includes(font.family)) return font;
  }
  return undefined;
};

/** A vertical column reaches the recognizer as a line whose characters lie on their left side. */
const createVerticalRuns = (text, font) =>
  [...text].map((character) => ({
    text: character,
    font,
    scale: 1,
    symbol: /[ -~ー]/.test(character) ? undefined : { rotation: -90 },
  }));

/**
 * Designs a line in the language `languageName`. `purpose` is 'training' or 'evaluation', which
 * have no font in common. Only training has lines of random characters.
 */
export const designScriptLine = (random, fontLibrary, languageName, purpose) => {
  const language = LANGUAGES[languageName];
  const isTraining = purpose === 'training';
  const content = createScriptText(
    random,
    language,
    isTraining && random.getBoolean(language.randomRate),
  );
  const isUppercase = !language.characters && random.getBoolean(UPPERCASE_RATE);
  const text = isUppercase ? content.toLocaleUpperCase(language.locale).normalize('NFC') : content;
  const label = createLabel(text.replace(FULL_WIDTH_PATTERN, (form) => form.normalize('NFKC')));
  const font = findFont(random, fontLibrary, FAMILIES_BY_LANGUAGE[languageName][purpose], text);
  const isValid =
    font &&
    !(isUppercase && CURSIVE_FAMILIES.includes(font.family)) &&
    /[^ -~]/.test(label) &&
    [...label].every(
      (character) => SCRIPT_CLASSES.includes(character) || CJK_PATTERN.test(character),
    );
  if (!isValid) return designScriptLine(random, fontLibrary, languageName, purpose);

  const canBeVertical =
    isTraining && language.characters && language.locale !== 'ko' && !/\w/.test(label);
  const letterSpacing = language.characters
    ? random.pickItem([-0.05, 0, 0, 0, 0.05, 0.12, 0.3])
    : pickLetterSpacing(random, font, label);
  const runs =
    canBeVertical && random.getBoolean(VERTICAL_RATE)
      ? createVerticalRuns(text, font)
      : [{ text, font, scale: 1 }];
  return { runs, font, letterSpacing, wordSpacing: random.getNumber(0, 0.25), label };
};

/** Designs a line in a script that no head reads, sometimes beside a number or a Latin word. */
export const designUnreadableLine = (random, fontLibrary, purpose) => {
  const script = random.pickWeighted(UNREADABLE_SCRIPTS);
  const words = Array.from({ length: 3 }, () => random.pickItem(getLocaleWords(script.locale)))
    .flatMap((name) => name.split(' '))
    .slice(0, random.getInteger(1, 3));
  const text = words
    .join(' ')
    .replace(/[^\p{L}\p{M} ]|[a-z]/giu, '')
    .slice(0, 28)
    .trim();
  const font = text && findFont(random, fontLibrary, script[purpose], text);
  if (!font) return designUnreadableLine(random, fontLibrary, purpose);
  const runs = [{ text, font, scale: 1 }];
  if (random.getBoolean(0.25)) {
    const latinText = random.getBoolean(0.7)
      ? createPhoneNumber(random, getSeededFaker(random, 'en_GB'))
      : createCardText(random)
          .text.split(' ')[0]
          .replace(/[^!-~]/g, '');
    const latinFont = fontLibrary.pickFont(random, 'Arimo');
    // Right-to-left text would move a following number to its left, against the label's order.
    const isLatinFirst = ['ar', 'fa', 'he'].includes(script.locale);
    if (isLatinFirst) runs.unshift({ text: `${latinText} `, font: latinFont, scale: 0.9 });
    else runs.push({ text: ` ${latinText}`, font: latinFont, scale: 0.9 });
  }
  const label = runs
    .map((run) => run.text)
    .join('')
    .trim();
  return { runs, font, letterSpacing: 0, wordSpacing: 0, label, isUnreadable: true };
};
