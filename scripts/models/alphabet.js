import { getHomoglyph } from '../../app/scanning/ocr/homoglyphs';
import { ICONS } from '../../app/scanning/ocr/icons';
import { BLANK, CJK, UNKNOWN } from '../../app/scanning/ocr/modelFormat';

const ASCII = [...Array(95).keys()].map((index) => String.fromCharCode(0x20 + index));
const SYMBOLS = '•°ºª®©€£';

/** The lowercase letters beyond ASCII that the Latin head reads, by language. */
export const ACCENTED_LETTERS = {
  czechAndSlovak: 'áäčďéěíĺľňóôŕřšťúůýž',
  danishAndNorwegian: 'åæéø',
  estonian: 'äõöšüž',
  french: 'àâçèéêëîïôœùûÿ',
  german: 'äößü',
  hungarian: 'áéíóöőúüű',
  icelandic: 'áæðéíóöþúý',
  italian: 'àèéìòù',
  latvian: 'āčēģīķļņšūž',
  lithuanian: 'ąčęėįšūųž',
  polish: 'ąćęłńóśźż',
  portuguese: 'àáâãçéêíóôõú',
  romanian: 'âăîșț',
  serboCroatian: 'ćčđšž',
  spanish: 'áéíñóúü',
  swedishAndFinnish: 'åäö',
  turkish: 'çğıöşü',
};

const LOWERCASE_LETTERS = Object.values(ACCENTED_LETTERS).join('');
// Capital eth has the same shape as the capital D with a stroke.
const UPPERCASE_LETTERS = `${LOWERCASE_LETTERS.toUpperCase().replace('Ð', '')}İ`;

const listRange = (first, last) =>
  Array.from({ length: last.codePointAt(0) - first.codePointAt(0) + 1 }, (_, offset) =>
    String.fromCodePoint(first.codePointAt(0) + offset),
  ).join('');

const addUppercase = (letters) => letters + letters.toUpperCase();

export const VIETNAMESE_LETTERS = [...'aăâeêioôơuưy']
  .flatMap((vowel) => ['', ...'\u0300\u0301\u0303\u0309\u0323'].map((tone) => vowel + tone))
  .map((letter) => letter.normalize('NFC'))
  .join('');
export const CYRILLIC_LETTERS = `${listRange('а', 'я')}ёєіїґђјљњћџ`;
export const GREEK_LETTERS = `${listRange('α', 'ω')}άέήίόύώϊϋ`;
export const HIRAGANA = listRange('ぁ', 'ん');
export const KATAKANA = `${listRange('ァ', 'ヶ')}ー`;

const COMMON_CLASSES = [BLANK, UNKNOWN, ...ASCII, ...SYMBOLS];

// The output classes of the heads. Changing them invalidates the weights.
export const LATIN_CLASSES = [
  ...new Set([...COMMON_CLASSES, ...LOWERCASE_LETTERS, ...UPPERCASE_LETTERS]),
  ...Object.values(ICONS),
];
export const SCRIPT_CLASSES = [
  ...new Set([
    ...COMMON_CLASSES,
    ...Object.values(ICONS),
    ...addUppercase(`${VIETNAMESE_LETTERS}đäöüçñ${CYRILLIC_LETTERS}${GREEK_LETTERS}`),
    ...`${HIRAGANA}${KATAKANA}〒々、。「」№«»${CJK}`,
  ]),
];

/** The classes into which the stock head's probabilities are summed. */
export const BASE_CLASSES = [BLANK, UNKNOWN, ...ASCII.slice(1), '•'];

// Characters that Unicode does not decompose, each followed by the one that looks most like it.
const BASE_BY_CHARACTER = Object.fromEntries(
  'æa ÆA ðo đd ĐD ıi łl ŁL øo ØO œo ŒO ßB þp ÞP °o ®R ©C €E £L ·• ‧• ●• ▪• ■• ◆• —- ‘\' ’\' “" ”" │|'
    .split(' ')
    .map((pair) => [...pair]),
);

/** Returns the base class of `character`. The stock head confuses spaces with blanks. */
export const getBaseClass = (character) => {
  const letter = getHomoglyph(character, 'latin') ?? character;
  const base = BASE_BY_CHARACTER[letter] ?? letter.normalize('NFKD')[0];
  if (base === ' ') return BLANK;
  return BASE_CLASSES.includes(base) ? base : UNKNOWN;
};

/** Returns the two combining marks of `character`, with '' for each that it lacks. */
export const getMarks = (character) => {
  const [, ...marks] = character.normalize('NFD');
  return [marks.at(-1) ?? '', marks.at(-2) ?? ''];
};
