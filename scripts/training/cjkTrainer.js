import { isHangul, listCjkCharacters } from '../models/cjkCharacters';
import {
  CJK_PRIOR_GAIN,
  getStockIndices,
  NO_STOCK_INDEX,
  quantizeRows,
} from '../models/cjkClassifier';
import {
  ENCODING_SIZE,
  loadStockRecognizer,
  MIN_PRIOR_PROBABILITY,
  readStockCharacters,
  readStockOutputLayer,
} from '../models/stockRecognizer';
import { applySoftmax } from './ctc';
import { createMatrixProducts } from './matrixProducts';
import { STOCK_CANDIDATE_COUNT } from './sampleFormat';

// Adagrad with one accumulator for each prototype, so that rare characters take large steps.
const LEARNING_RATE = 0.25;
const INITIAL_ACCUMULATOR = 100;
const CONTINUED_ACCUMULATOR = 2000;

/** Syllables with a common jamo start out similar, as do characters that the stock head confuses. */
const createPrototypes = (characters, stockIndices, { weights, biases }, size) => {
  const jamo = [...new Set(characters.filter(isHangul).join('').normalize('NFD'))];
  const prototypes = new Float32Array(characters.length * size);
  characters.forEach((character, index) => {
    const prototype = prototypes.subarray(index * size, (index + 1) * size);
    if (isHangul(character)) {
      for (const part of character.normalize('NFD'))
        prototype[ENCODING_SIZE + jamo.indexOf(part)] = 0.6;
      prototype[size - 1] = 1;
    } else if (stockIndices[index] !== NO_STOCK_INDEX) {
      const column = Array.from(
        { length: ENCODING_SIZE },
        (_, row) => weights[row * biases.length + stockIndices[index]],
      );
      const norm = Math.hypot(...column);
      prototype.set(column.map((weight) => weight / norm));
    }
  });
  return prototypes;
};

/** Returns the stock head's highest probability of each of its best classes near `step`. */
const getStockCandidates = ({ stockIndices, stockProbabilities }, step) => {
  const probabilityByIndex = new Map();
  const end = Math.min(stockIndices.length, (step + 2) * STOCK_CANDIDATE_COUNT);
  for (let offset = Math.max(0, step - 1) * STOCK_CANDIDATE_COUNT; offset < end; offset += 1) {
    const [index, probability] = [stockIndices[offset], stockProbabilities[offset]];
    if (probability > (probabilityByIndex.get(index) ?? MIN_PRIOR_PROBABILITY)) {
      probabilityByIndex.set(index, probability);
    }
  }
  return probabilityByIndex;
};

/** The trainable form of `addCjkClassifier`, for embeddings of `size` values. It continues from `initialWeights`, if given. */
export const createCjkTrainer = async (size, initialWeights) => {
  const { multiply, multiplyLeftTransposed, multiplyRightTransposed } =
    await createMatrixProducts();
  const stockCharacters = await readStockCharacters();
  const characters = listCjkCharacters(stockCharacters);
  const classCount = characters.length;
  const indexByCharacter = new Map(characters.map((character, index) => [character, index]));
  const stockIndices = getStockIndices(characters, stockCharacters);
  const stockOutputLayer = readStockOutputLayer((await loadStockRecognizer()).graph);
  const prototypes = initialWeights
    ? Float32Array.from(
        initialWeights.levels,
        (level, index) => level * initialWeights.scales[Math.floor(index / size)],
      )
    : createPrototypes(characters, stockIndices, stockOutputLayer, size);
  const accumulators = new Float32Array(classCount).fill(
    initialWeights ? CONTINUED_ACCUMULATOR : INITIAL_ACCUMULATOR,
  );
  const substituteIndices = initialWeights?.substituteIndices ?? stockIndices.slice();
  const votesByClass = Array.from(
    substituteIndices,
    (index) => new Map([[index, initialWeights ? 1 : 0]]),
  );

  /** A character's substitute is the Han class with the most stock probability on it so far. */
  const voteForSubstitute = (classIndex, candidates) => {
    const votes = votesByClass[classIndex];
    for (const [index, probability] of candidates) {
      if (!indexByCharacter.has(stockCharacters[index])) continue;
      votes.set(index, (votes.get(index) ?? 0) + probability);
      if (votes.get(index) > (votes.get(substituteIndices[classIndex]) ?? 0)) {
        substituteIndices[classIndex] = index;
      }
    }
  };

  const addPrior = (logits, candidates) => {
    const priors = new Float32Array(stockCharacters.length);
    for (const [index, probability] of candidates) {
      priors[index] = CJK_PRIOR_GAIN * 0.5 * Math.log(probability / MIN_PRIOR_PROBABILITY);
    }
    priors[NO_STOCK_INDEX] = 0;
    for (let index = 0; index < classCount; index += 1) {
      logits[index] += Math.max(priors[stockIndices[index]], priors[substituteIndices[index]]);
    }
  };

  const updatePrototypes = (gradient, rateFactor) => {
    for (let classIndex = 0; classIndex < classCount; classIndex += 1) {
      const [start, end] = [classIndex * size, (classIndex + 1) * size];
      let sum = accumulators[classIndex];
      for (let index = start; index < end; index += 1) sum += gradient[index] * gradient[index];
      accumulators[classIndex] = sum;
      const rate = (rateFactor * LEARNING_RATE) / Math.sqrt(sum);
      for (let index = start; index < end; index += 1) prototypes[index] -= rate * gradient[index];
    }
  };

  /**
   * Takes one step on `targets`, each `{ character, sample, step }`, with one row of `embeddings`
   * for each. Resolves to their `losses` and the `gradient` of the embeddings.
   */
  const trainBatch = async (targets, embeddings, rateFactor) => {
    const rowCount = targets.length;
    const scores = await multiplyRightTransposed(embeddings, rowCount, prototypes, classCount);
    const losses = targets.map(({ character, sample, step }, row) => {
      const rowScores = scores.subarray(row * classCount, (row + 1) * classCount);
      const classIndex = indexByCharacter.get(character);
      const candidates = getStockCandidates(sample, step);
      addPrior(rowScores, candidates);
      if (!isHangul(character)) voteForSubstitute(classIndex, candidates);
      applySoftmax(rowScores, classCount);
      const loss = -Math.log(rowScores[classIndex]);
      rowScores[classIndex] -= 1;
      return loss;
    });
    const gradient = await multiply(scores, rowCount, prototypes, classCount);
    updatePrototypes(
      await multiplyLeftTransposed(scores, rowCount, embeddings, rowCount),
      rateFactor,
    );
    return { losses, gradient };
  };

  return {
    hasCharacter: (character) => indexByCharacter.has(character),
    trainBatch,
    getWeights: () => ({ ...quantizeRows(prototypes, size), substituteIndices }),
  };
};
