import { distance } from 'fastest-levenshtein';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { readLinePixels, renderEvaluationSets } from './evaluation';
import { getFontDirectories } from './lines/fontLibrary';

const LINES_PER_SET = 100;
const LINES_PER_CARD = 5;
// Letter spacing makes spaces ambiguous beside these characters.
const CJK_SPACE_PATTERN = /(?<=[\u3000-\uD7A3]) | (?=[\u3000-\uD7A3])/g;

const removeCjkSpaces = (text) => text.replace(CJK_SPACE_PATTERN, '');
const formatShare = (count, total) => `${((100 * count) / total).toFixed(1)}%`;

const measureSet = async (runModel, lines) => {
  let [correctCount, errorCount, characterCount] = [0, 0, 0];
  for (let start = 0; start < lines.length; start += LINES_PER_CARD) {
    const cardLines = lines.slice(start, start + LINES_PER_CARD);
    const readings = await readLinePixels(
      runModel,
      cardLines.map(({ pixels }) => pixels),
    );
    readings.forEach((reading, index) => {
      const { label, isUnreadable } = cardLines[index];
      const [text, expectedText] = [reading.text, label].map(removeCjkSpaces);
      const editCount = isUnreadable ? 0 : distance(text, expectedText);
      if (editCount === 0 && reading.isUnreadable === isUnreadable) correctCount += 1;
      errorCount += editCount;
      characterCount += expectedText.length;
    });
  }
  return `${formatShare(correctCount, lines.length)} of lines, ${formatShare(errorCount, characterCount)} character errors`;
};

/** Prints the share of rendered lines that the built models read exactly, by script. */
const printAccuracy = async () => {
  const { textRecognizer, dispose } = await createNodeServices();
  for (const { name, conditionName, lines } of await renderEvaluationSets(
    getFontDirectories(),
    LINES_PER_SET,
  )) {
    console.log(`${name}, ${conditionName}: ${await measureSet(textRecognizer.runModel, lines)}`);
  }
  await dispose();
};

printAccuracy().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
