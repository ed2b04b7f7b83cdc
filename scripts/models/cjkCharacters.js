/** Returns the characters from `firstCode` to `lastCode` of a two-byte `encoding`. */
const decodeRange = (encoding, firstCode, lastCode, pattern) => {
  const decoder = new TextDecoder(encoding);
  const codes = Array.from({ length: lastCode - firstCode + 1 }, (_, offset) => firstCode + offset);
  const minTrailByte = encoding === 'big5' ? 0x40 : 0xa1;
  return codes
    .filter((code) => (code & 0xff) >= minTrailByte)
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
    .filter((text) => pattern.test(text));
};

const HAN_PATTERN = /^[\u4E00-\u9FFF]$/;
const HANGUL_PATTERN = /^[가-힣]$/;

// Characters of Japanese names and addresses that are not in the first level of JIS X 0208.
const RARE_KANJI =
  '髙﨑齋齊邊邉澤濱濵廣國櫻眞惠榮德條嶋嶌冨萬龍瀧藏會學實壽與圓澁籔藪栁檜曾舘凛凜颯翔遙莉茉菫昴晟' +
  '煌琥絆栞渕槇脩崚頌奎皓眸洸滉漣瑶燿祐禮穰笙綺羚舜芹蕾萠詢諒赳迪逞鈴隼馨魁麟黎丼刹哺喩嗅彙恣惧' +
  '憬拉摯曖楷鬱璧瘍箋籠緻羞訃諧貪踪辣錮塡頰剝傲椛榊糀麹麴幟鴫鵜筈芦逢辻樋笹';

/** The common characters of each language's national standard. */
export const CJK_CHARACTERS_BY_LANGUAGE = {
  japanese: [...decodeRange('euc-jp', 0xb0a1, 0xcfd3, HAN_PATTERN), ...RARE_KANJI],
  traditionalChinese: [...decodeRange('big5', 0xa440, 0xc67e, HAN_PATTERN), ...'堃喆峯邨埗裡綫'],
  simplifiedChinese: decodeRange('gbk', 0xb0a1, 0xd7f9, HAN_PATTERN),
  korean: decodeRange('euc-kr', 0xb0a1, 0xc8fe, HANGUL_PATTERN),
};

export const isHangul = (character) => HANGUL_PATTERN.test(character);

/** Returns the classes of the `cjk` model: the lists above and the stock head's Han characters. */
export const listCjkCharacters = (stockCharacters) =>
  [
    ...new Set([
      ...Object.values(CJK_CHARACTERS_BY_LANGUAGE).flat(),
      ...stockCharacters.filter((character) => HAN_PATTERN.test(character)),
    ]),
  ].sort();
