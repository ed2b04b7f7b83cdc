const DIGITS_BY_LOOKALIKE = { O: '0', o: '0', I: '1', l: '1' };
const DIGIT_GROUP_PATTERN = /(?<![\p{L}\d])(?=[OoIl]*\d[OoIl]*\d)[\dOoIl]{3,}(?![\p{L}\d])/gu;

/** Replaces O and l in a group of digits, as in "8O3O2". The length is unchanged. */
export function restoreDigitGroups(text) {
  return text.replace(DIGIT_GROUP_PATTERN, (group) =>
    group.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter]),
  );
}
