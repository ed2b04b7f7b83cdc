import { isCredential } from '../../../contacts/personName';
import { UNSPACED_LEGAL_FORM_PATTERN } from '../../../contacts/vocabulary/organizations';
import { CJK_ADDRESS_PATTERN, CJK_ADDRESS_START_PATTERN } from '../vocabulary/addressWords';
import { CJK_IDENTIFIER_LABEL_PATTERN } from '../vocabulary/contactLabels';
import { MIN_DICTIONARY_WORD_LENGTH, getDictionaryTags } from '../vocabulary/dictionary';
import { getEndingTags, getTermTags } from '../vocabulary/lexicon';
import { CJK_ORGANIZATION_PATTERN } from '../vocabulary/organizations';
import { CJK_SURNAME_PATTERN, VIETNAMESE_NAME_PATTERN } from '../vocabulary/personalNames';
import { CJK_DEPARTMENT_PATTERN, CJK_ROLE_PATTERN } from '../vocabulary/roles';
import {
  CJK_PATTERN,
  VIETNAMESE_PATTERN,
  countMatches,
  getScript,
  isUppercase,
  splitWords,
} from '../vocabulary/words';
import { predictLabel, scaleLogOdds } from './network';
import { describeWords } from './wordFeatures';

const SHAPE_PATTERNS = Object.entries({
  startsWithDigit: /^#?\d/,
  endsWithDigit: /\d\.?$/,
  startsWithHeading: /^\p{L}[\p{L} .]{2,20}:./u,
  startsLowercase: /^\p{Ll}/u,
  titleCase: /^(?:\p{Lu}[\p{Ll}.'’-]*,?(?: |$))+$/u,
  lowercaseWord: / \p{Ll}{4}/u,
  uppercaseLastWord: /\p{Ll} \p{Lu}{3,}$/u,
  vietnamese: VIETNAMESE_PATTERN,
  vietnameseName: VIETNAMESE_NAME_PATTERN,
  diacritics: /[À-ž\u1ea0-\u1ef9]/,
  camelCase: /\p{Ll}\p{Lu}/u,
  acronym: /^[A-Z&.]{2,5}$/,
  initial: /(?:^|[ .])\p{Lu}(?:\.| |$)/u,
  abbreviation: /\p{L}{2}\.[ ,\p{L}]/u,
  comma: /,./,
  commas: /,.+,./,
  endsWithComma: /[,-]$/,
  endsWithPeriod: /\p{L}{5}\.$/u,
  endsWithAmpersand: /&$/,
  startsWithAmpersand: /^&/,
  ampersand: /. ?[&+] ?./,
  hashtag: /^#\p{L}/u,
  colon: /:/,
  slash: /\//,
  dash: / - /,
  hyphen: /\p{L}-\p{L}/u,
  bullet: /[|•·●▪■◆♦★*]/,
  quote: /["“”„«»]/,
  exclamation: /[!?%]|\.\.\./,
  possessive: /['’]s\b/i,
  bracket: /\(/,
  bracketed: /^\(.*\)$/,
  houseNumber: /^\d{1,5}[a-z]?,? \p{L}|\p{L}[.,]? \d{1,4}[a-z]?(?:[/,]|$)/iu,
  numberSign: /[#№] ?\d|\d[/-]\d/,
  postcode: /(?<![\d-])(?:\d{5,6}|\d{3} \d{2,3}|\d\d-\d{3}|\d{3,5}-\d{3,4})(?![\d-])|〒/,
  leadingPostcode: /^(?:[A-Z]{1,2}-)?(?:\d{4,6}|\d\d-\d{3}|\d{3} \d\d),? \p{L}/u,
  statePostcode: /\b[A-Z]{2,3}[.,]? ?\d{4,5}\b/,
  letterPostcode: /\b[A-Z][A-Z\d]{1,3} ?\d[A-Z][A-Z\d]\b|\b\d{4} ?[A-Z]{2}\b/,
  longNumber: /\d{7}|(?:\d[ .-]?){10}/,
  year: /\b(?:19|20)\d\d\b/,
  time: /\d[:.h][03]0\b|\d ?[ap]\.?m\b/i,
});
const CJK_PATTERNS = Object.entries({
  'has:role': CJK_ROLE_PATTERN,
  'last:role': new RegExp(`(?:${CJK_ROLE_PATTERN.source})$`),
  'has:department': CJK_DEPARTMENT_PATTERN,
  'last:department': new RegExp(`${CJK_DEPARTMENT_PATTERN.source}$`),
  'has:organization': CJK_ORGANIZATION_PATTERN,
  'has:legal': UNSPACED_LEGAL_FORM_PATTERN,
  'all:legal': new RegExp(`^(?:${UNSPACED_LEGAL_FORM_PATTERN.source}|.{2,6}法人)$`),
  'has:identifier': CJK_IDENTIFIER_LABEL_PATTERN,
  startsWithRegion: CJK_ADDRESS_START_PATTERN,
  cjkSurname: CJK_SURNAME_PATTERN,
  cjkSpaced: /^\S{1,3}(?: \S{1,3}){1,3}$/,
  hiragana: /[\u3040-\u309f]/,
  onlyKana: /^[\u3040-\u30ff ]+$/,
  katakana: /[\u30a0-\u30ff]/,
  latinLetters: /[A-Za-z]{3}/,
});
const NAME_TAGS = ['given', 'surname', 'surnameEnding'];
const COMMON_TAGS = ['english', 'trade', 'modifier', 'role', 'organization', 'derived'];
const GENERIC_TAG_PATTERN = /legal|^(?:organization|trade|modifier|connector|country|letter)$/i;
const SECOND_WORD_TAGS =
  'properName common unknown letter connector degree onlyName onlyWord'.split(' ');
const MAX_WORD_COUNT = 7;
const MAX_CJK_LENGTH = 9;
const MAX_CJK_ADDRESS_PART_COUNT = 3;

/** Adds whether the dictionary has `word` only as a name, only as a word, or not at all. */
function listDictionaryTags(word) {
  if (word.length < MIN_DICTIONARY_WORD_LENGTH || CJK_PATTERN.test(word)) return [];
  const tags = getDictionaryTags(word);
  if (tags.length === 0) return ['unlisted'];
  const isName = tags.includes('anyGiven') || tags.includes('anySurname');
  if (!isName) return tags.includes('town') ? tags : [...tags, 'onlyWord'];
  const isWord = tags.includes('anyEnglish') || tags.includes('frequentWord');
  return isWord ? tags : [...tags, 'onlyName'];
}

function tagWord(word) {
  if (/^\d/.test(word)) return ['number'];
  if (word.length === 1) return ['letter', ...getTermTags(word)];
  const tags = [...getTermTags(word), ...getEndingTags(word)];
  if (word.endsWith('s') && getTermTags(word.slice(0, -1)).includes('role')) tags.push('roles');
  const isName = NAME_TAGS.some((tag) => tags.includes(tag));
  const isCommon = COMMON_TAGS.some((tag) => tags.includes(tag));
  if (isName) tags.push(isCommon ? 'commonName' : 'properName');
  else if (isCommon) tags.push('common');
  else if (getTermTags(word).length === 0) tags.push('unknown');
  return [...tags, ...listDictionaryTags(word)];
}

/** Returns the tags of each word, including those of the longer terms that it is part of. */
function tagWords(words, tagsByWord) {
  const wordTags = words.map((word) => {
    if (!tagsByWord.has(word)) tagsByWord.set(word, tagWord(word));
    return tagsByWord.get(word);
  });
  for (let end = 2; end <= words.length; end += 1) {
    for (let start = Math.max(0, end - 3); start < end - 1; start += 1) {
      const tags = getTermTags(words.slice(start, end).join('_'));
      if (tags.length === 0) continue;
      for (let index = start; index < end; index += 1)
        wordTags[index] = wordTags[index].concat(tags);
    }
  }
  return wordTags;
}

function addCjkFeatures(features, text) {
  const letters = text.replace(/ /g, '');
  for (const [name, pattern] of CJK_PATTERNS) if (pattern.test(text)) features[name] = true;
  const addressPartCount = countMatches(text, CJK_ADDRESS_PATTERN);
  features[`cjkAddressParts:${Math.min(addressPartCount, MAX_CJK_ADDRESS_PART_COUNT)}`] = true;
  features[`cjkLength:${Math.min(letters.length, MAX_CJK_LENGTH)}`] = true;
  features['first:surname'] ||= [2, 3].some((length) =>
    getTermTags(letters.slice(0, length)).includes('surname'),
  );
}

/**
 * Returns the Features of `text`: the word lists that its words are in, its shape, and the scores
 * of `wordNetwork`, which the resume import omits.
 */
export function describeText(text, tagsByWord = new Map(), wordNetwork = null) {
  const tokens = text.match(/[^ ,/()]+/g) ?? [];
  // "M.Sc." is one degree, whereas its words are a letter and a state code.
  const degrees = tokens.filter((token) => /\p{L}\.\p{L}/u.test(token) && isCredential(token));
  const words = splitWords(degrees.reduce((rest, degree) => rest.replace(degree, 'PhD'), text));
  const wordTags = tagWords(words, tagsByWord);
  const script = getScript(text);
  const features = {
    [`script:${script}`]: true,
    [`wordCount:${Math.min(words.length, MAX_WORD_COUNT)}`]: true,
    length: Math.log2(1 + text.length) / 2 - 2,
    uppercase: isUppercase(text),
  };
  const tagCounts = new Map();
  for (const tags of wordTags) {
    for (const tag of new Set(tags)) tagCounts.set(tag, (tagCounts.get(tag) ?? 0) + 1);
  }
  for (const [tag, count] of tagCounts) {
    features[`has:${tag}`] = true;
    features[`all:${tag}`] = count / words.length;
  }
  // "Solutions Pvt. Ltd." does not tell one company from another.
  features.generic = wordTags.every((tags) => tags.some((tag) => GENERIC_TAG_PATTERN.test(tag)));
  for (const tag of wordTags[1] ?? [])
    if (SECOND_WORD_TAGS.includes(tag)) features[`second:${tag}`] = true;
  for (const tag of wordTags[0] ?? []) features[`first:${tag}`] = true;
  for (const tag of wordTags.at(-1) ?? []) features[`last:${tag}`] = true;
  for (const [name, pattern] of SHAPE_PATTERNS) if (pattern.test(text)) features[name] = true;
  if (script === 'cjk' || script === 'hangul') addCjkFeatures(features, text);
  features.generic ||= features['all:legal'] === true;
  if (!wordNetwork) return features;
  const probabilities = predictLabel(wordNetwork, describeWords(words));
  for (const label in probabilities)
    features[`words:${label}`] = scaleLogOdds(probabilities[label]) + 0.5;
  return features;
}

/** Returns `describeText` with a cache, which lasts for one card. */
export function createTextDescriber(wordNetwork) {
  const tagsByWord = new Map();
  const featuresByText = new Map();
  return (text) => {
    if (!featuresByText.has(text))
      featuresByText.set(text, describeText(text, tagsByWord, wordNetwork));
    return featuresByText.get(text);
  };
}
