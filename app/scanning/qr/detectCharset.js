// A code holds too few words for a statistical detector, so each charset is recognized by its
// structure. All patterns match bytes, as the code points U+0000 to U+00FF.

// Only Shift JIS starts adjacent characters with 0x81 to 0x9f.
const SHIFT_JIS_PATTERN = /[\x81-\x9f][\x40-\xfc] ?[\x81-\x9f]/;
// Western text has accented letters and a few signs, at most two in a row and then within a word.
const NON_WESTERN_PATTERN =
  /(?![\x92\x96\xa0\xaa\xb0\xb7\xba])[\x80-\xbf]|[\x80-\xff]{3}|(?<![a-z])[\x80-\xff]{2}(?![a-z])/i;

// In Windows-1251. Greek and Hebrew have the same ranges, but few letters at the vowels' bytes.
const CYRILLIC_WORD_PATTERN =
  /^[\xa5\xa8\xaa\xaf\xb2\xc0-\xdf][\xb3\xb4\xb8\xba\xbf\xe0-\xff]{2,}$/;
const CYRILLIC_VOWEL_PATTERN = /[\xb3\xb8\xba\xbf\xe0\xe5\xe8\xee\xf3\xfb\xfd-\xff]/;
const CYRILLIC_LOWERCASE_PATTERN = /[\xb3\xb4\xb8\xba\xbf\xe0-\xff]/g;
const MIN_VOWEL_SHARE = 0.33;
const MIN_LOWERCASE_COUNT = 8;

// EUC-KR and GBK share their rows of signs. The Hangul rows are the first 60% of the common Hanzi.
const DOUBLE_BYTE_PATTERN = /[\x80-\xff][^]?/g;
const SIGN_PATTERN = /[\xa1-\xa3][\xa1-\xfe]/;
const HANGUL_PATTERN = /[\xb0-\xc8][\xa1-\xfe]/;
const COMMON_HANZI_PATTERN = /[\xb0-\xd7][\xa1-\xfe]/;
const MIN_COMMON_HANZI_SHARE = 0.7;
// Fewer syllables can be Chinese, unless the code has a Korean number or domain.
const MIN_HANGUL_COUNT = 10;
const KOREA_PATTERN = /\+82|\.kr\b|:010-?\d{4}-?\d{4}\b/i;
// Japanese and Thai fit the Hanzi's rows too, so GBK needs a Chinese number or domain, 公司 or 经理.
const CHINA_PATTERN = /\+86|\.cn\b|:1[3-9]\d{9}\b|\xb9\xab\xcb\xbe|\xbe\xad\xc0\xed/;

const getShare = (items, pattern) =>
  items.filter((item) => pattern.test(item)).length / items.length;

function isCyrillic(byteText) {
  const words = byteText.match(/[\x80-\xff]+/g);
  const lowercaseLetters = byteText.match(CYRILLIC_LOWERCASE_PATTERN) ?? [];
  return (
    words.some((word) => CYRILLIC_WORD_PATTERN.test(word)) &&
    lowercaseLetters.length >= MIN_LOWERCASE_COUNT &&
    getShare(lowercaseLetters, CYRILLIC_VOWEL_PATTERN) >= MIN_VOWEL_SHARE
  );
}

function detectDoubleByteCharset(byteText) {
  const characters = byteText.match(DOUBLE_BYTE_PATTERN).filter((pair) => !SIGN_PATTERN.test(pair));
  if (
    CHINA_PATTERN.test(byteText) &&
    getShare(characters, COMMON_HANZI_PATTERN) >= MIN_COMMON_HANZI_SHARE
  )
    return 'gbk';
  const isKorean = characters.length >= MIN_HANGUL_COUNT || KOREA_PATTERN.test(byteText);
  return isKorean && getShare(characters, HANGUL_PATTERN) === 1 ? 'euc-kr' : null;
}

/** Returns the charset of `bytes` that are not UTF-8, or null if they fit none or several. */
export function detectCharset(bytes) {
  const byteText = String.fromCharCode(...bytes);
  if (SHIFT_JIS_PATTERN.test(byteText)) return 'shift_jis';
  if (!NON_WESTERN_PATTERN.test(byteText)) return 'windows-1252';
  return detectDoubleByteCharset(byteText) ?? (isCyrillic(byteText) ? 'windows-1251' : null);
}
