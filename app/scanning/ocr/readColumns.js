import { getMedian, sum, sumBy } from '../../utils/numbers';
import { STEP_WIDTH_PX } from './modelFormat';
import { readLine } from './readLine';
import { turnGlyphs } from './turnGlyphs';
import { getText, joinWords } from './words';

// The model reads a column of CJK text as a line of glyphs that lie on their left side, though with
// more errors. It reads glyphs on their right side poorly, which tells columns from lines.

const CJK_PATTERN = /[ぁ-ヿ\u4E00-\u9FFF가-힣]/;
/** Latin text in a column is printed sideways, so it has been read upright. */
const SIDEWAYS_PATTERN = /[!-~][ !-~]+[!-~]|\d+/g;
/** A sideways 〒 resembles Latin characters. */
const POSTAL_MARK_PATTERN = /^[^\d\s]{1,2}(?=\d{3}-\d{4}(?![\d-]))/;
const MIN_SIDEWAYS_CONFIDENCE = 0.85;
const MAX_ADJACENT_RATIO = 1.4;
/** A hyphen is followed by a digit, which the first reading can lose at the end of a column. */
const DIGIT_STEP_COUNT = 2;
const MIN_GLYPH_COUNT = 2;
/** Of the score of the first reading. */
const MIN_TURNED_SCORE_RATIO = 0.9;

const listGlyphs = ({ words }) => joinWords(words).filter(({ text }) => CJK_PATTERN.test(text));

const getScore = (line) => sumBy(listGlyphs(line), ({ probability }) => probability ** 3);

/** Returns the ranges of the Latin text in `line`, as fractions of its length. */
function listSidewaysRanges({ words, pixels }) {
  const characters = joinWords(words);
  const text = getText(characters).replace(POSTAL_MARK_PATTERN, (mark) => '〒'.repeat(mark.length));
  const getEndStep = ({ text: last, step }) => step + 1 + (last === '-' ? DIGIT_STEP_COUNT : 0);
  const toFraction = (step) => (step * STEP_WIDTH_PX) / pixels.width;
  return [...text.matchAll(SIDEWAYS_PATTERN)]
    .map((match) => characters.slice(match.index, match.index + match[0].length))
    .filter(
      (run) => getMedian(run.map(({ probability }) => probability)) >= MIN_SIDEWAYS_CONFIDENCE,
    )
    .map((run) => [toFraction(run[0].step), toFraction(getEndStep(run.at(-1)))]);
}

/** Returns the mean distance of adjacent glyphs as a fraction of the line's length, or 0. */
function measurePitch(line) {
  const steps = listGlyphs(line).map(({ step }) => step);
  const distances = steps.slice(1).map((step, index) => step - steps[index]);
  const adjacentDistances = distances.filter(
    (distance) => distance <= MAX_ADJACENT_RATIO * getMedian(distances),
  );
  return (
    (STEP_WIDTH_PX * sum(adjacentDistances)) /
    Math.max(1, adjacentDistances.length) /
    line.pixels.width
  );
}

function readTurnedGlyphs(runModel, image, line) {
  const ranges = listSidewaysRanges(line);
  const readPixels = (region) =>
    turnGlyphs(image.readPixels(region), {
      pitch: measurePitch(line) * region.width,
      isSideways: (x) =>
        ranges.some(([start, end]) => x >= start * region.width && x < end * region.width),
    });
  return readLine(runModel, { readPixels }, line.corners);
}

/**
 * Resolves to the parallel `lines` from `readLine`. If they are the columns of vertical text, each
 * has `isVertical` and is read again with its glyphs upright.
 */
export async function readColumns(runModel, image, lines) {
  const [probe] = [...lines].sort(
    (first, second) => listGlyphs(second).length - listGlyphs(first).length,
  );
  if (!probe || listGlyphs(probe).length < MIN_GLYPH_COUNT) return lines;
  const isAsGood = (turned, line) =>
    !turned.isUnreadable && getScore(turned) > Math.max(1, MIN_TURNED_SCORE_RATIO * getScore(line));
  const turnedProbe = await readTurnedGlyphs(runModel, image, probe);
  if (!isAsGood(turnedProbe, probe)) return lines;
  return Promise.all(
    lines.map(async (line) => {
      const turned = line === probe ? turnedProbe : await readTurnedGlyphs(runModel, image, line);
      return { ...(isAsGood(turned, line) ? turned : line), isVertical: true };
    }),
  );
}
