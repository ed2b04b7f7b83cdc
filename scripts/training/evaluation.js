import { createPixelInputs } from '../../app/scanning/ocr/modelFormat';
import { decodeLine, reviseScripts } from '../../app/scanning/ocr/readScripts';
import { getText, joinWords } from '../../app/scanning/ocr/words';
import { pickClearConditions, pickPoorConditions } from './lines/captureConditions';
import { CARD_LINE_KINDS } from './lines/cardText';
import { EVALUATION_FAMILIES } from './lines/fontFamilies';
import { createIconPicker } from './lines/iconLibrary';
import { designIconLine, designLatinLine } from './lines/lineDesign';
import { createLineRenderer } from './lines/lineRenderer';
import { designScriptLine, designUnreadableLine } from './lines/scriptDesign';
import { LANGUAGES } from './lines/scriptText';
import { createRandom } from './random';

const ACCENTED_LETTER_PATTERN = /(?![a-zA-Z])\p{Script=Latin}/u;
const CONDITION_PICKERS = { clear: pickClearConditions, poor: pickPoorConditions };

const designCardLine = (random, fontLibrary, isAccented) => {
  const design = designLatinLine(random, fontLibrary, EVALUATION_FAMILIES, CARD_LINE_KINDS);
  const isMatch = ACCENTED_LETTER_PATTERN.test(design.label) === isAccented;
  return isMatch ? design : designCardLine(random, fontLibrary, isAccented);
};

const listDesigners = (fontLibrary) => {
  const pickIcon = createIconPicker(fontLibrary);
  return [
    ['latin', (random) => designCardLine(random, fontLibrary, false)],
    ['accentedLatin', (random) => designCardLine(random, fontLibrary, true)],
    ['icons', (random) => designIconLine(random, fontLibrary, pickIcon, EVALUATION_FAMILIES)],
    ...Object.keys(LANGUAGES).map((name) => [
      name,
      (random) => designScriptLine(random, fontLibrary, name, 'evaluation'),
    ]),
    ['unreadable', (random) => designUnreadableLine(random, fontLibrary, 'evaluation')],
  ];
};

/** Reads cropped lines as the lines of one card. Resolves to `{ text, isUnreadable }` for each. */
export const readLinePixels = async (runModel, linePixels) => {
  const lines = [];
  for (const pixels of linePixels) {
    lines.push(
      await decodeLine(runModel, {
        outputs: await runModel('recognition', createPixelInputs(pixels)),
      }),
    );
  }
  return (await reviseScripts(runModel, lines)).map(({ words, isUnreadable = false }) => ({
    text: getText(joinWords(words)),
    isUnreadable,
  }));
};

/**
 * Resolves to `[{ name, conditionName, lines: [{ label, isUnreadable, pixels }] }]`, in text fonts
 * that training does not use.
 */
export const renderEvaluationSets = async (fontDirectories, lineCount) => {
  const { fontLibrary, renderLine } = await createLineRenderer(fontDirectories);
  return listDesigners(fontLibrary).flatMap(([name, createDesign]) =>
    Object.entries(CONDITION_PICKERS).map(([conditionName, pickConditions]) => {
      const random = createRandom(`${name} ${conditionName}`);
      const lines = Array.from({ length: lineCount }, () => {
        const { label, isUnreadable = false, ...design } = createDesign(random);
        return {
          label,
          isUnreadable,
          pixels: renderLine(random, { ...design, label }, pickConditions(random)),
        };
      });
      return { name, conditionName, lines };
    }),
  );
};
