// The HTML is built without a layout engine, so text widths are estimates.
const AVERAGE_CHARACTER_WIDTH_EM = 0.57;

export function getLongestWord(text) {
  return text
    .split(/\s+/)
    .reduce((longest, word) => (word.length > longest.length ? word : longest));
}

export function estimateTextWidth(text, fontSize, characterWidthEm = AVERAGE_CHARACTER_WIDTH_EM) {
  return text.length * fontSize * characterWidthEm;
}

/** Returns the font size, within the given range, at which `text` fits `width` pixels. */
export function fitFontSize(text, { width, maxSize, minSize, characterWidthEm }) {
  const fittingSize = Math.floor((10 * width) / estimateTextWidth(text, 1, characterWidthEm)) / 10;
  return Math.max(minSize, Math.min(maxSize, fittingSize));
}
