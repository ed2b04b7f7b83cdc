import { getDistance, getSize, interpolatePoint } from '../geometry';
import { T } from './tuning';

/** Returns the mean number of steps between two characters of a word. */
function getCharacterPitch(words) {
  const sumWords = (getValue) => words.reduce((sum, word) => sum + getValue(word), 0);
  return (
    sumWords((word) => word.endStep - word.startStep) / sumWords(({ text }) => text.length - 1)
  );
}

function sliceLine({ corners, stepCount }, words, startStep, endStep) {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const [start, end] = [startStep / stepCount, endStep / stepCount];
  const text = words.map((word) => word.text).join('');
  return {
    text: words.map((word) => word.text).join(' '),
    confidence:
      words.reduce((sum, word) => sum + word.confidence * word.text.length, 0) / text.length,
    corners: [
      interpolatePoint(topLeft, topRight, start),
      interpolatePoint(topLeft, topRight, end),
      interpolatePoint(bottomLeft, bottomRight, end),
      interpolatePoint(bottomLeft, bottomRight, start),
    ],
  };
}

export function splitLine(line, lines) {
  const { words, stepCount, corners } = line;
  const pitch = getCharacterPitch(words);
  const { height } = getSize(corners);
  const parts = [];
  let [firstIndex, startStep] = [0, 0];
  for (let index = 1; index < words.length; index += 1) {
    const gap = (words[index].startStep - words[index - 1].endStep) / pitch;
    const nextStartStep = words[index].startStep - words[0].startStep;
    const left = interpolatePoint(corners[0], corners[1], nextStartStep / stepCount);
    const isAligned = lines.some((other) => {
      const along = Math.abs(
        getDistance(corners[0], other.corners[0]) - getDistance(corners[0], left),
      );
      return (
        other !== line && getDistance(left, other.corners[0]) < 2.5 * height && along < 0.5 * height
      );
    });
    if (T.logsplit && gap > 2.2)
      console.log(
        '  GAP',
        gap.toFixed(1),
        isAligned,
        words
          .slice(0, index)
          .map((w) => w.text)
          .join(' '),
        '|',
        words
          .slice(index)
          .map((w) => w.text)
          .join(' '),
      );
    if (gap >= (isAligned ? (T.gapA ?? 2.5) : (T.gap ?? 4))) {
      parts.push(
        sliceLine(
          line,
          words.slice(firstIndex, index),
          startStep,
          words[index - 1].endStep + pitch,
        ),
      );
      [firstIndex, startStep] = [index, nextStartStep];
    }
  }
  return [...parts, sliceLine(line, words.slice(firstIndex), startStep, stepCount)];
}
