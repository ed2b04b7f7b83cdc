export const BLANK = '\0';
/** The class of all characters that only the stock head knows, which are mostly Chinese. */
export const NON_LATIN = '\uFFFD';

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

/** The output classes of the Latin head. Changing them invalidates the weights. */
export const CLASSES = [
  ...new Set([BLANK, NON_LATIN, ...ASCII, ...SYMBOLS, ...LOWERCASE_LETTERS, ...UPPERCASE_LETTERS]),
];

/** The classes into which the stock head's probabilities are summed. */
export const BASE_CLASSES = [BLANK, NON_LATIN, ...ASCII.slice(1), '•'];

// Characters that Unicode does not decompose, each followed by the one that looks most like it.
const BASE_BY_CHARACTER = Object.fromEntries(
  'æa ÆA ðo đd ĐD ıi łl ŁL øo ØO œo ŒO ßB þp ÞP °o ®R ©C €E £L ·• ‧• ●• ▪• ■• ◆• —- ‘\' ’\' “" ”" │|'
    .split(' ')
    .map((pair) => [...pair]),
);

/** Returns the base class of `character`. The stock head confuses spaces with blanks. */
export const getBaseClass = (character) => {
  const base = BASE_BY_CHARACTER[character] ?? character.normalize('NFKD')[0];
  if (base === ' ') return BLANK;
  return BASE_CLASSES.includes(base) ? base : NON_LATIN;
};

/** Returns the combining mark of an accented letter, or '' if it has none. */
export const getMark = (character) => character.normalize('NFD')[1] ?? '';
