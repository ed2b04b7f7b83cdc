import { foldText } from '../utils/text';
import {
  CHINESE_SURNAMES,
  COMPOUND_CJK_SURNAMES,
  EAST_ASIAN_SURNAMES,
  VIETNAMESE_SURNAMES,
} from './vocabulary/names';

// Each function returns { givenName, middleName?, familyName }, or null if its rule does not apply.

// Katakana alone spells foreign names, which keep the given name first.
export const CJK_WORD_PATTERN = /^[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}]/u;
const KANJI_AND_KANA_PATTERN = /^(\p{Script=Han}{1,3})([\u3040-\u30ff].*)$/u;
const UNSPACED_NAME_PATTERN = /^(?:\p{Script=Han}{2,6}|\p{Script=Hangul}{2,4})$/u;
const SYLLABLE = '(?:[b-df-hj-np-tv-z]|[cgknpstz]h|hs|t[rsz]|ngh?)?[wy]?[aeiouy]{1,3}';
const VIETNAMESE_SYLLABLE_PATTERN = new RegExp(`^${SYLLABLE}(?:n[gh]?|ch?|[mpt])?$`);
const ONE_SYLLABLE_PATTERN = new RegExp(`^${SYLLABLE}(?:ng?|[hklmtw])?$`);
const PINYIN_NAME_PATTERN = new RegExp(`^(?:${SYLLABLE}(?:ng?)?){1,2}$`);
const CYRILLIC_PATTERN = /^[\u0400-\u04ff]/;
export const PATRONYMIC_PATTERN = /..(?:[оеі]вич|ьич|[оеії]вна|ична|[oe]vich|[oe]vna)$/i;
const SLAVIC_SURNAME_PATTERN = /...(?:[оеё]ва?|[сц]кий|[сц]кая|енко|[oe]va?|sk(?:y|iy|aya)|enko)$/i;
const INITIALS_PATTERN = /^(?:\p{Lu}\.){1,2}$/u;
const SURNAME_RANKING = [...VIETNAMESE_SURNAMES];

function splitUnspacedName(name) {
  const characters = [...name];
  const getStart = (length) => characters.slice(0, length).join('');
  const compoundSurname = [3, 2].map(getStart).find((start) => COMPOUND_CJK_SURNAMES.has(start));
  // Four or more Han characters are usually a Japanese name, whose surname has two.
  const isJapanese = characters.length > 3 && !/\p{Script=Hangul}/u.test(name);
  const familyName = compoundSurname ?? getStart(isJapanese ? 2 : 1);
  return { familyName, givenName: name.slice(familyName.length) };
}

function splitCjkName(words) {
  if (!CJK_WORD_PATTERN.test(words[0])) return null;
  if (words.length === 2 && /^[\u3040-\ud7af]/.test(words[1])) {
    return { familyName: words[0], givenName: words[1] };
  }
  const name = words.join('');
  if (UNSPACED_NAME_PATTERN.test(name)) return splitUnspacedName(name);
  const match = KANJI_AND_KANA_PATTERN.exec(name);
  return match && { familyName: match[1], givenName: match[2] };
}

/** "Nguyễn Thị Hương" ends with the given name; "Huong Thi Nguyen" is in Western order. */
function splitVietnameseName(words) {
  const keys = words.map(foldText);
  const [firstRank, lastRank] = [keys[0], keys.at(-1)].map((key) => SURNAME_RANKING.indexOf(key));
  if (firstRank < 0 && lastRank < 0) return null;
  if (!keys.every((key) => VIETNAMESE_SYLLABLE_PATTERN.test(key))) return null;
  const middleName = words.slice(1, -1).join(' ');
  // The rarer of two surnames is the given name. "Ho" without an accent is Chinese.
  const isFamilyFirst =
    firstRank >= 0 && (lastRank < 0 || firstRank <= lastRank) && words[0].toLowerCase() !== 'ho';
  if (isFamilyFirst) return { familyName: words[0], middleName, givenName: words.at(-1) };
  return keys[1] === 'van' && lastRank >= 0
    ? { givenName: words[0], middleName, familyName: words.at(-1) }
    : null;
}

export const isEastAsianSurname = (word) =>
  [CHINESE_SURNAMES, EAST_ASIAN_SURNAMES, VIETNAMESE_SURNAMES].some((surnames) =>
    surnames.has(foldText(word)),
  );

/** "Wang Xiaoming", "Tan Wei Ming" and "Kim Min-jun", but not "Kim Novak" or "Li Wang". */
function splitRomanizedName([familyName, ...givenWords]) {
  if (!isEastAsianSurname(familyName) || isEastAsianSurname(givenWords.at(-1))) return null;
  const syllables = foldText(givenWords.join('-')).split('-');
  const isGivenName =
    syllables.length === 2
      ? syllables.every((syllable) => ONE_SYLLABLE_PATTERN.test(syllable))
      : CHINESE_SURNAMES.has(foldText(familyName)) && PINYIN_NAME_PATTERN.test(syllables.join(' '));
  return isGivenName ? { familyName, givenName: givenWords.join(' ') } : null;
}

/** "Петров Иван Сергеевич", "Петров И. С." and "Петров Иван". */
function splitSlavicName([familyName, givenName, middleName = '', ...otherWords]) {
  const isCyrillic = CYRILLIC_PATTERN.test(familyName) && !INITIALS_PATTERN.test(familyName);
  const hasSurnameEnding = SLAVIC_SURNAME_PATTERN.test(familyName);
  if (otherWords.length > 0 || !(isCyrillic || hasSurnameEnding)) return null;
  const endsWithPatronymic =
    PATRONYMIC_PATTERN.test(middleName) && !PATRONYMIC_PATTERN.test(givenName);
  const endsWithInitials = INITIALS_PATTERN.test(middleName || givenName);
  const startsWithSurname =
    hasSurnameEnding && !middleName && !SLAVIC_SURNAME_PATTERN.test(givenName);
  return endsWithPatronymic || (isCyrillic && (endsWithInitials || startsWithSurname))
    ? { familyName, givenName, middleName }
    : null;
}

/** Splits the `words` of a name from a culture that writes the family name first. */
export function splitFamilyFirstName(words) {
  const cjkName = splitCjkName(words);
  if (cjkName || words.length < 2) return cjkName;
  return splitVietnameseName(words) ?? splitRomanizedName(words) ?? splitSlavicName(words);
}
