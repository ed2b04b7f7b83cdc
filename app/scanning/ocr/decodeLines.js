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
      characters.push({ text: String.fromCodePoint(codePoint), probability, stepIndex });
    }
  });
  return characters;
};

const measureConfidence = (characters) => {
  if (characters.length === 0) return { confidence: 0, minConfidence: 0 };
  const probabilities = characters.map(({ probability }) => probability);
  return {
    confidence: probabilities.reduce((sum, probability) => sum + probability) / characters.length,
    minConfidence: Math.min(...probabilities),
  };
};

const splitAtSpaces = (characters) => {
  const groups = [[]];
  for (const character of characters) {
    if (character.text === ' ') groups.push([]);
    else groups[groups.length - 1].push(character);
  }
  return groups.filter((group) => group.length > 0);
};

const createWord = (characters) => ({
  text: characters.map(({ text }) => text).join(''),
  ...measureConfidence(characters),
  startStep: characters[0].stepIndex,
  endStep: characters[characters.length - 1].stepIndex,
});

const decodeLine = (codePoints, probabilities) => {
  const groups = splitAtSpaces(collapseSteps(codePoints, probabilities));
  const words = groups.map(createWord);
  return {
    text: words.map(({ text }) => text).join(' '),
    ...measureConfidence(groups.flat()),
    words,
  };
};

/**
 * Converts the recognition model's outputs, both [lineCount, stepCount], to one
 * `{ text, confidence, minConfidence, words }` per line. The confidences are the mean and the lowest
 * probability of the characters other than spaces, and 0 for an empty line. A word has the same
 * `text` and confidences, and the `startStep` and `endStep` of its first and last character.
 */
export const decodeLines = ({ codePoints, probabilities }) => {
  const [lineCount, stepCount] = codePoints.dims;
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const range = [lineIndex * stepCount, (lineIndex + 1) * stepCount];
    return decodeLine(codePoints.data.subarray(...range), probabilities.data.subarray(...range));
  });
};
