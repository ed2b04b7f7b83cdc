/** The height of the recognition model's input. */
export const LINE_HEIGHT_PX = 48;
/** The input width that one time step of the model's outputs covers. */
export const STEP_WIDTH_PX = 8;

const BLANK_CODE_POINT = 0;

/** Greedy CTC decoding: merges each run of equal code points, then drops the blanks. */
const collapseSteps = (codePoints, probabilities) => {
  const characters = [];
  codePoints.forEach((codePoint, stepIndex) => {
    if (codePoint === BLANK_CODE_POINT) return;
    const probability = probabilities[stepIndex];
    if (codePoint === codePoints[stepIndex - 1]) {
      const character = characters[characters.length - 1];
      character.probability = Math.max(character.probability, probability);
    } else {
      characters.push({ text: String.fromCodePoint(codePoint), probability });
    }
  });
  return characters;
};

const decodeLine = (codePoints, probabilities) => {
  const characters = collapseSteps(codePoints, probabilities);
  const visibleCharacters = characters.filter(({ text }) => text !== ' ');
  const probabilitySum = visibleCharacters.reduce((sum, { probability }) => sum + probability, 0);
  const text = characters.map((character) => character.text).join('');
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence: visibleCharacters.length === 0 ? 0 : probabilitySum / visibleCharacters.length,
  };
};

/**
 * Converts the recognition model's outputs, both [lineCount, stepCount], to one
 * `{ text, confidence }` per line. `confidence` is the mean probability of the characters other
 * than spaces, and 0 for an empty line.
 */
export const decodeLines = ({ codePoints, probabilities }) => {
  const [lineCount, stepCount] = codePoints.dims;
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const range = [lineIndex * stepCount, (lineIndex + 1) * stepCount];
    return decodeLine(codePoints.data.subarray(...range), probabilities.data.subarray(...range));
  });
};
