import { CJK, UNKNOWN } from '../../app/scanning/ocr/modelFormat';
import { PRIOR_GAIN } from '../models/head';
import { FEATURE_COUNT, INPUT_SIZE } from '../models/stockRecognizer';
import { applyCtcGradient, applySoftmax } from './ctc';
import { createReusableBuffer } from './reusableBuffer';
import { QUANTIZATION_FACTOR, ZERO_LEVEL } from './sampleFormat';

const FEATURE_DROPOUT_RATE = 0.15;
// The alignment counts blanks as UNKNOWN too, times this factor, so the head learns to output
// UNKNOWN along the whole unknown text. With plain CTC it would output it once, and learn to erase
// every letter that resembles another script's.
const UNKNOWN_ALIGNMENT_FACTOR = 2;
const UNKNOWN_RUN_PATTERN = new RegExp(`${UNKNOWN}[${UNKNOWN} ]*${UNKNOWN}`, 'g');

const getInputBuffer = createReusableBuffer();
const getLogitBuffer = createReusableBuffer();

/** Dequantizes `samples` into one matrix and drops random feature channels of each line. */
const createBatch = (random, samples) => {
  let rowCount = 0;
  const lineRanges = samples.map(({ stepCount }) => [rowCount, (rowCount += stepCount)]);
  const input = getInputBuffer(rowCount * INPUT_SIZE);
  const scales = new Float32Array(INPUT_SIZE).fill(1 / QUANTIZATION_FACTOR);
  const keptScale = 1 / QUANTIZATION_FACTOR / (1 - FEATURE_DROPOUT_RATE);
  samples.forEach(({ input: levels }, lineIndex) => {
    for (let column = 0; column < FEATURE_COUNT; column += 1) {
      scales[column] = random.getBoolean(FEATURE_DROPOUT_RATE) ? 0 : keptScale;
    }
    const [offset, rowSize, zeroLevel] = [
      lineRanges[lineIndex][0] * INPUT_SIZE,
      INPUT_SIZE,
      ZERO_LEVEL,
    ];
    for (let start = 0; start < levels.length; start += rowSize) {
      for (let column = 0; column < rowSize; column += 1) {
        input[offset + start + column] = (levels[start + column] - zeroLevel) * scales[column];
      }
    }
  });
  return { input, lineRanges, rowCount };
};

/** Adds `scale * source[row][indices[column]]` to each `target[row][column]`. */
const gatherColumns = (target, source, sourceRowSize, indices, scale) => {
  for (let row = 0; row < target.length / indices.length; row += 1) {
    for (let column = 0; column < indices.length; column += 1) {
      target[row * indices.length + column] +=
        scale * source[row * sourceRowSize + indices[column]];
    }
  }
};

/** Adds each `source[row][column]` to `target[row][indices[column]]`. */
const scatterColumns = (target, source, targetRowSize, indices) => {
  for (let row = 0; row < source.length / indices.length; row += 1) {
    for (let column = 0; column < indices.length; column += 1) {
      target[row * targetRowSize + indices[column]] += source[row * indices.length + column];
    }
  }
};

/** Returns `label` in the alphabet `classes`. A run of other characters becomes one UNKNOWN. */
export const convertLabel = (label, classes, isCjk) =>
  [...label]
    .map((character) => {
      if (classes.includes(character)) return character;
      return isCjk(character) ? CJK : UNKNOWN;
    })
    .join('')
    .replace(UNKNOWN_RUN_PATTERN, UNKNOWN);

const applyLineGradient = (scores, classes, label) => {
  const unknownIndex = classes.indexOf(UNKNOWN);
  const rowOffsets = Array.from(
    { length: scores.length / classes.length },
    (_, step) => step * classes.length,
  );
  const unknownOffsets = label.includes(UNKNOWN)
    ? rowOffsets.map((offset) => offset + unknownIndex)
    : [];
  // The blank is the first class of a row.
  const surpluses = unknownOffsets.map(
    (offset, step) =>
      UNKNOWN_ALIGNMENT_FACTOR * (scores[offset] + scores[rowOffsets[step]]) - scores[offset],
  );
  unknownOffsets.forEach((offset, step) => (scores[offset] += surpluses[step]));
  const classIndices = [...label].map((character) => classes.indexOf(character));
  const result = applyCtcGradient(scores, classes.length, classIndices);
  if (Number.isFinite(result.loss)) {
    unknownOffsets.forEach((offset, step) => (scores[offset] -= surpluses[step]));
  }
  return result;
};

/**
 * Returns `computeGradient(samples, rateFactor)`, which resolves to the `gradient` of the head's
 * parameters, the CTC `losses` of the lines without UNKNOWN, and the `cjkLosses` of the characters.
 * It also trains `cjkTrainer`, which a head without embeddings does not have.
 */
export const createGradientSource = ({ head, runForward, cjkTrainer, random }) => {
  const { classes, outputSize, embeddingSize } = head;
  const isCjk = (character) => cjkTrainer?.hasCharacter(character) ?? false;

  const listCjkTargets = ({ sample, label, peakSteps, startRow }) => {
    const characters = [...sample.label].filter(isCjk);
    const steps = peakSteps.filter((_, index) => label[index] === CJK);
    return steps.map((step, index) => ({
      character: characters[index],
      sample,
      step,
      row: startRow + step,
    }));
  };

  return async (samples, rateFactor) => {
    const { input, lineRanges, rowCount } = createBatch(random, samples);
    const { output, runBackward } = await runForward(input, lineRanges);
    // Holds the logits, then the probabilities, then the gradient of the logits.
    const scores = getLogitBuffer(rowCount * classes.length);
    gatherColumns(scores, input.subarray(FEATURE_COUNT), INPUT_SIZE, head.baseIndices, PRIOR_GAIN);
    head.outputIndicesByPart.forEach((indices) =>
      gatherColumns(scores, output, outputSize, indices, 1),
    );
    applySoftmax(scores, classes.length);
    const lines = samples.map((sample, lineIndex) => {
      const [startRow, endRow] = lineRanges[lineIndex];
      const label = convertLabel(sample.label, classes, isCjk);
      const lineScores = scores.subarray(startRow * classes.length, endRow * classes.length);
      return { sample, label, startRow, ...applyLineGradient(lineScores, classes, label) };
    });

    const targets = lines.flatMap(listCjkTargets);
    const getEmbedding = ({ row }) =>
      output.subarray((row + 1) * outputSize - embeddingSize, (row + 1) * outputSize);
    const embeddings = new Float32Array(targets.length * embeddingSize);
    targets.forEach((target, index) => embeddings.set(getEmbedding(target), index * embeddingSize));
    const cjk =
      targets.length > 0 && (await cjkTrainer.trainBatch(targets, embeddings, rateFactor));

    // From here on, `output` holds its own gradient.
    output.fill(0);
    head.outputIndicesByPart.forEach((indices) =>
      scatterColumns(output, scores, outputSize, indices),
    );
    targets.forEach((target, index) =>
      getEmbedding(target).set(
        cjk.gradient.subarray(index * embeddingSize, (index + 1) * embeddingSize),
      ),
    );
    return {
      gradient: await runBackward(output),
      losses: lines
        .filter(({ label, loss }) => Number.isFinite(loss) && !label.includes(UNKNOWN))
        .map(({ loss }) => loss),
      cjkLosses: cjk ? cjk.losses : [],
    };
  };
};
