import { LOCALE_WEIGHTS, createExpander, getTranslationLocale } from './grammar';

/**
 * @typedef {object} Row One printed line of a generated card.
 * @property {{ text: string, label: string }[]} parts A separator or a printed label has label ''.
 * @property {number} scale The text size relative to the card's body text.
 */

const TRANSLATION_PROBABILITIES = {
  translated: { name: 1, title: 0.95, department: 0.9, company: 0.95, address: 0.8 },
  romanized: { name: 0.85, company: 0.3 },
};

const createPart = (text, label = '') => ({ text, label });

export const createRows = (text, label, scale = 1) =>
  text.split('//').map((rowText) => ({ parts: [createPart(rowText, label)], scale }));

const joinRows = (first, separator, second) => ({
  ...first,
  parts: [...first.parts, createPart(separator), ...second.parts],
});

/** Returns both lists of rows, with the last of `first` and the first of `second` on one line. */
export function concatenateRows(first, separator, second) {
  if (first.length === 0 || second.length === 0) return [...first, ...second];
  return [...first.slice(0, -1), joinRows(first.at(-1), separator, second[0]), ...second.slice(1)];
}

export const addPrefix = (prefix, [first, ...rest]) => [
  { ...first, parts: [createPart(`${prefix} `), ...first.parts] },
  ...rest,
];

/** Returns the locale, the grammar and the style of one invented card. */
export function createWriter(random) {
  const locale = random.pickWeighted(LOCALE_WEIGHTS);
  const expandRule = createExpander(locale, random);
  const translationLocale = getTranslationLocale(locale);
  const expandLatin = translationLocale ? createExpander(translationLocale, random) : expandRule;
  const isUppercaseCard = random.getBoolean(0.1);
  return {
    locale,
    random,
    expandRule,
    expandLatin,
    isCjk: /^(?:ja|ko|zh)/.test(locale),
    // A translated card repeats every field in Latin letters; a romanized one just a few.
    translation: translationLocale && random.pickItem([null, null, 'romanized', 'translated']),
    /** Returns the rows of `createOptionalRows()` with `probability`, otherwise none. */
    sampleRows: (probability, createOptionalRows) =>
      random.getBoolean(probability) ? createOptionalRows() : [],
    applyCase: (text, uppercaseProbability) => {
      if (isUppercaseCard || random.getBoolean(uppercaseProbability)) return text.toUpperCase();
      return random.getBoolean(0.04) ? text.toLowerCase() : text;
    },
  };
}

/** Returns the rows of `ruleName`, followed or preceded by its Latin version on a bilingual card. */
export function writeField(writer, ruleName, label, scale, uppercaseProbability) {
  const { random, expandRule, expandLatin, applyCase, translation } = writer;
  const writeRows = (expandText, rowLabel, rowScale) =>
    createRows(applyCase(expandText(ruleName), uppercaseProbability), rowLabel, rowScale);
  const probability = TRANSLATION_PROBABILITIES[translation]?.[label] ?? 0;
  if (!random.getBoolean(probability)) return writeRows(expandRule, label, scale);
  const isLatinExpected = translation === 'translated' && writer.locale !== 'vi';
  const rows = writeRows(expandRule, isLatinExpected ? `${label}:second` : label, scale);
  const latinLabel = isLatinExpected ? label : `${label}:second`;
  const latinRows = writeRows(expandLatin, latinLabel, scale * random.getNumber(0.5, 1));
  if (label !== 'address' && random.getBoolean(0.3)) {
    return concatenateRows(rows, random.pickItem([' ', ' ', ' / ']), latinRows);
  }
  return random.getBoolean(0.85) ? [...rows, ...latinRows] : [...latinRows, ...rows];
}
