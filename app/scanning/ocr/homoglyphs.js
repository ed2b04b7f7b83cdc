/** The scripts that share letter shapes, in the order of the letters in a group. */
const ALPHABETIC_SCRIPTS = ['latin', 'cyrillic', 'greek'];

// Groups of letters with one shape. An underscore marks a script that lacks the shape.
const GROUPS = `AАΑ BВΒ CС_ EЕΕ HНΗ IІΙ JЈ_ KКΚ MМΜ N_Ν OОΟ PРΡ TТΤ XХΧ YУΥ Z_Ζ ËЁ_ ÏЇΪ
  _ГΓ _ПΠ _ФΦ aа_ cс_ eе_ iі_ jј_ oоο pр_ v_ν xх_ yу_ ëё_ ïї_ ó_ό _кκ`
  .split(/\s+/)
  .map((group) => [...group].map((letter) => (letter === '_' ? undefined : letter)));

const GROUP_BY_LETTER = new Map(
  GROUPS.flatMap((group) => group.filter(Boolean).map((letter) => [letter, group])),
);

/** Returns the letter of `script` that has the shape of `letter`, or undefined. */
export const getHomoglyph = (letter, script) =>
  GROUP_BY_LETTER.get(letter)?.[ALPHABETIC_SCRIPTS.indexOf(script)];

/** True for the letters that Vietnamese shares with no European language. */
export const isVietnameseLetter = (letter) => /[ĨĩŨũƠơƯưẠ-ỹ]/.test(letter);
