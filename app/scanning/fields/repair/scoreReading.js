import { foldText } from '../../../utils/text';
import { FREQUENT_TOP_LEVEL_DOMAINS, isPublicHost } from '../values/domains';
import { ACCENTED_WORDS, VIETNAMESE_PAIRS } from '../vocabulary/accentedWords';
import { getDictionaryTags, hasAccentedWord } from '../vocabulary/dictionary';
import { getTermTags, isAccentedSpelling } from '../vocabulary/lexicon';
import { scoreSpelling } from './languageModel';
import { hasForeignLetter } from './languages';

/** How much more likely each kind of evidence makes a reading, as a natural logarithm. */
const LOG_ODDS = {
  listedWord: 2.5,
  dictionaryWord: 2.5,
  dictionaryAccents: 1.5,
  repeatedWord: 3,
  listedAccents: 1.5,
  requiredAccents: 3,
  listedPair: 3,
  initial: 2,
  misreadLetterI: -7,
  lowercaseName: -3,
  foreignLetter: -2,
  accentedEnglishWord: -3,
  accentedLink: -6,
  irregularShape: -5,
  topLevelDomain: 5,
  frequentTopLevelDomain: 2,
  postcode: 4,
  // Brand names are often two listed words.
  addedSpace: -1,
  // For each unit of `scoreSpelling`
  spelling: 0.3,
};
const MIN_WORD_LENGTH = 3;
// A shorter misreading is often some other word of the dictionary.
const DICTIONARY_TERM_PATTERN = /^\p{L}{4,}$/u;
const REGULAR_SHAPE_PATTERN =
  /^(?:\p{Lu}?\p{Ll}+(?:\p{Lu}\p{Ll}+)*\p{Lu}*|\p{Lu}+|[A-HJ-NP-Z]{0,3}\d+(?:[A-HJ-NP-Za-km-np-z]\p{L}?)?|\p{L}{2,}[^\dOoIl]\d+)$/u;
// The two halves of British and Canadian postcodes, and a US state code with its postcode
const POSTCODE_PATTERN =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}|[A-Z]\d[A-Z] \d[A-Z]\d|[A-Z]{2} \d{5}|(?:NSW|VIC|QLD) \d{4})\b/;
const MIXED_SCRIPT_PATTERN = /[a-z][\u0370-\u04ff]|[\u0370-\u04ff][a-z]/i;
const POSTCODE_HALF_LENGTH = 6;
const MAX_SYLLABLE_LENGTH = 7;

/** Whether `word` mixes digits, letter cases or scripts as a misread I, l, O or digit does. */
export const hasIrregularShape = (word) =>
  MIXED_SCRIPT_PATTERN.test(word) ||
  (!REGULAR_SHAPE_PATTERN.test(word) && /^(?=.*[\dIliOo])[\dA-Za-zÀ-ž]+$/.test(word));

const getTokenStart = (textBefore) => textBefore.slice(textBefore.lastIndexOf(' ') + 1);

/** Whether the word between `textBefore` and `textAfter` is part of an email address or a URL. */
export const isInLink = ({ textBefore, textAfter }) =>
  /@|www\.|\.com\b/i.test(getTokenStart(textBefore) + textAfter.split(' ', 1)[0]);

function formsListedPair(spelling, { textBefore, textAfter }) {
  const [, previousWord] = /(\p{L}+) $/u.exec(textBefore.slice(-MAX_SYLLABLE_LENGTH - 1)) ?? [];
  const [, nextWord] = /^ (\p{L}+)/u.exec(textAfter) ?? [];
  return [`${previousWord}_${spelling}`, `${spelling}_${nextWord}`].some((pair) =>
    VIETNAMESE_PAIRS.has(pair.toLowerCase()),
  );
}

/** A sans-serif font draws I like l: "Igunderson@" and "G.l.D.C." hold the wrong one. */
function isMisreadLetterI(word, context, isKnown) {
  if (isInLink(context)) return /^[a-z]*I[a-z]+$/.test(word) && !isKnown;
  return (
    word === 'l' &&
    /(?:\p{Lu}\.|\p{L}-)$/u.test(context.textBefore) &&
    !/^['’]/.test(context.textAfter)
  );
}

/** Whether `word` starts with l among capitals, as "lowa City" does, and is no ordinary word. */
const isLowercaseName = (word, context) =>
  /^l\p{Ll}{3}/u.test(word) &&
  !isInLink(context) &&
  /\p{Lu}/u.test(context.textBefore + context.textAfter) &&
  !getDictionaryTags(foldText(word)).includes('anyWord');

function scoreWord(word, context, isPart) {
  const { textBefore, textAfter, cardLetters, isRepeated } = context;
  const term = foldText(word);
  const tags = term.length >= MIN_WORD_LENGTH || isPart ? getTermTags(term) : [];
  const isLinkPart = isInLink(context);
  const spelling = word.replace(/İ/g, 'i').toLowerCase();
  const isListedAccented = isAccentedSpelling(spelling);
  const isForeign = !isListedAccented && hasForeignLetter(word, cardLetters);
  const isPostcode = POSTCODE_PATTERN.test(
    textBefore.slice(-POSTCODE_HALF_LENGTH) + word + textAfter.slice(0, POSTCODE_HALF_LENGTH),
  );
  const isHostEnd = /(?:@|www\.).*\.$/i.test(getTokenStart(textBefore)) && !/^\.\w/.test(textAfter);
  const isInDictionary =
    DICTIONARY_TERM_PATTERN.test(term) &&
    (isForeign ? hasAccentedWord(spelling) : getDictionaryTags(term).length > 0);
  const evidence = {
    dictionaryWord: isInDictionary,
    dictionaryAccents: spelling !== term && !isForeign && hasAccentedWord(spelling),
    listedWord: tags.length > 0 || /^(?:I{2,3}|V?I{2,3}|I[VX]|[VX]I)$/.test(word),
    // Two numbers of one office differ in a digit or two.
    repeatedWord: term.length >= MIN_WORD_LENGTH && /\D/.test(term) && isRepeated(term),
    listedAccents: isListedAccented && !hasForeignLetter(word, cardLetters),
    requiredAccents: ACCENTED_WORDS.has(spelling),
    listedPair: formsListedPair(spelling, context),
    misreadLetterI: isMisreadLetterI(word, context, isInDictionary || tags.length > 0),
    lowercaseName: isLowercaseName(word, context),
    initial:
      /^\p{L}$/u.test(word) &&
      textAfter[0] === '.' &&
      (isLinkPart || /\b[A-Z]\.$/.test(textBefore)),
    foreignLetter: isForeign,
    accentedEnglishWord: isForeign && tags.includes('english'),
    accentedLink: isLinkPart && hasForeignLetter(word, ''),
    irregularShape:
      !isPostcode && !(isLinkPart && /^[a-z\d]+$/.test(word)) && hasIrregularShape(word),
    topLevelDomain: isHostEnd && isPublicHost(`example.${term}`),
    frequentTopLevelDomain: isHostEnd && FREQUENT_TOP_LEVEL_DOMAINS.has(term),
    postcode: isPostcode,
  };
  return Object.keys(evidence).reduce(
    (sum, name) => sum + (evidence[name] ? LOG_ODDS[name] : 0),
    0,
  );
}

/**
 * Returns the log odds that the context gives `text`, one reading of a word of a line.
 * @param {{ textBefore: string, textAfter: string, cardLetters: string,
 *   isRepeated: (foldedWord: string) => boolean }} context
 */
export function scoreReading(text, context) {
  const words = text.split(' ');
  const wordScores = words.map((word) => scoreWord(word, context, words.length > 1));
  return (
    Math.min(...wordScores) +
    (words.length > 1 ? LOG_ODDS.addedSpace : 0) +
    LOG_ODDS.spelling * scoreSpelling(text, context.textBefore, context.textAfter)
  );
}
