import { InferenceSession, Tensor } from 'onnxruntime-node';
import { decodeLines } from '../../app/scanning/ocr/decodeLines';
import { pickClearConditions, pickPoorConditions } from './captureConditions';
import { CARD_LINE_KINDS } from './cardText';
import { EVALUATION_FAMILIES } from './fontFamilies';
import { designChineseLine, designLatinLine } from './lineDesign';
import { createLineRenderer } from './lineRenderer';
import { createRandom } from './random';

const ACCENTED_LETTER_PATTERN = /(?![a-zA-Z])\p{Script=Latin}/u;

const designLine = (random, fontLibrary, isAccented) => {
  const design = designLatinLine(random, fontLibrary, EVALUATION_FAMILIES, CARD_LINE_KINDS);
  const isMatch = ACCENTED_LETTER_PATTERN.test(design.label) === isAccented;
  return isMatch ? design : designLine(random, fontLibrary, isAccented);
};
const designAccentedLine = (random, fontLibrary) => designLine(random, fontLibrary, true);
const designUnaccentedLine = (random, fontLibrary) => designLine(random, fontLibrary, false);

const LINE_SETS = [
  ['Clear, with accents', designAccentedLine, pickClearConditions],
  ['Clear, without accents', designUnaccentedLine, pickClearConditions],
  ['Poor, with accents', designAccentedLine, pickPoorConditions],
  ['Poor, without accents', designUnaccentedLine, pickPoorConditions],
  ['Clear, Chinese', designChineseLine, pickClearConditions],
];

/** Returns an async function from a line's RGBA pixels to `{ text, confidence, words }`. */
export const createLineReader = async (modelBytes) => {
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  return async ({ data, width, height }) => {
    const outputs = await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
    return decodeLines(outputs)[0];
  };
};

/** Returns `[{ name, lines: [{ label, pixels }] }]`, in Latin fonts that training does not use. */
export const renderEvaluationSets = async (fontDirectories, lineCount) => {
  const { fontLibrary, renderLine } = await createLineRenderer(fontDirectories);
  return LINE_SETS.map(([name, createDesign, pickConditions]) => {
    const random = createRandom(name);
    const lines = Array.from({ length: lineCount }, () => {
      const design = createDesign(random, fontLibrary);
      return { label: design.label, pixels: renderLine(random, design, pickConditions(random)) };
    });
    return { name, lines };
  });
};
