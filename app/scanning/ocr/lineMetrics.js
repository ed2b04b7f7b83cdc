import { getSize, interpolatePoint } from '../geometry';

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export function getAspectRatio(box) {
  const { width, height } = getSize(box);
  return width / height;
}

export const countCharacters = (parts) => sumBy(parts, ({ text }) => text.length);

/** Returns the mean confidence per character of lines or words; 0 without text. */
export const getMeanConfidence = (parts) =>
  sumBy(parts, ({ text, confidence }) => text.length * confidence) /
  Math.max(1, countCharacters(parts));

/** Returns `box` with its height multiplied by `factor`, about its center line. */
export function scaleBoxHeight([topLeft, topRight, bottomRight, bottomLeft], factor) {
  const inset = (1 - factor) / 2;
  return [
    interpolatePoint(topLeft, bottomLeft, inset),
    interpolatePoint(topRight, bottomRight, inset),
    interpolatePoint(bottomRight, topRight, inset),
    interpolatePoint(bottomLeft, topLeft, inset),
  ];
}

/** Returns the mean number of steps between two characters of a word; NaN without such a pair. */
export const getCharacterPitch = (words) =>
  sumBy(words, ({ startStep, endStep }) => endStep - startStep) /
  sumBy(words, ({ text }) => text.length - 1);
