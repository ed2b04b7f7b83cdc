import { buildRecognitionModel, buildStockRecognitionModel } from '../models/recognitionModel';
import { createLineReader, renderEvaluationSets } from './evaluation';
import { getFontDirectories } from './fontLibrary';

const LINES_PER_SET = 500;

const measureAccuracy = async (readLine, lines) => {
  let exactCount = 0;
  for (const { label, pixels } of lines) {
    if ((await readLine(pixels)).text === label) exactCount += 1;
  }
  return `${((100 * exactCount) / lines.length).toFixed(1)}%`;
};

/** Prints the share of rendered lines that are read exactly, with and without the Latin head. */
const printAccuracy = async () => {
  const lineSets = await renderEvaluationSets(getFontDirectories(), LINES_PER_SET);
  const readWithStockHead = await createLineReader(await buildStockRecognitionModel());
  const readWithBothHeads = await createLineReader(await buildRecognitionModel());
  for (const { name, lines } of lineSets) {
    const stockAccuracy = await measureAccuracy(readWithStockHead, lines);
    const accuracy = await measureAccuracy(readWithBothHeads, lines);
    console.log(`${name}: ${accuracy} (stock head: ${stockAccuracy})`);
  }
};

printAccuracy().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
