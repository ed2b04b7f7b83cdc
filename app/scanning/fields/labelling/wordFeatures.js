import { CJK_PATTERN } from '../vocabulary/words';

// Word features are too many for a hidden layer, so a linear model reduces them to a score per label.

const AFFIX_LENGTHS = [3, 5];

/** Returns the Features that name the folded `words` and their starts and ends. */
export function describeWords(words) {
  const features = {};
  const value = 1 / Math.sqrt(words.length);
  for (const word of words) {
    if (/^\d/.test(word)) {
      features[`#${word.length}`] = value;
    } else if (CJK_PATTERN.test(word)) {
      const text = `<${word}>`;
      for (let index = 1; index < text.length; index += 1) {
        features[text.slice(index - 1, index + 1)] = value / 2;
        features[text[index]] = value / 2;
      }
    } else {
      features[`<${word}>`] = value;
      for (const length of AFFIX_LENGTHS.filter((affixLength) => affixLength <= word.length)) {
        features[`<${word.slice(0, length)}`] = value / 2;
        features[`${word.slice(-length)}>`] = value / 2;
      }
    }
  }
  return features;
}
