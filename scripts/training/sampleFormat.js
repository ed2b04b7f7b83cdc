import { MAX_STANDARD_SCORE } from '../models/stockRecognizer';

/**
 * @typedef {object} Sample One rendered line, as the frozen network sees it.
 * @property {string} label
 * @property {number} stepCount
 * @property {Uint8Array} input [stepCount, INPUT_SIZE], times QUANTIZATION_FACTOR, plus ZERO_LEVEL.
 * @property {Int32Array} [stockIndices] The stock head's best classes, in the scripts pool only,
 *   [stepCount, STOCK_CANDIDATE_COUNT].
 * @property {Float32Array} [stockProbabilities] Their probabilities.
 */

export const QUANTIZATION_FACTOR = 127 / MAX_STANDARD_SCORE;
export const ZERO_LEVEL = 128;
export const STOCK_CANDIDATE_COUNT = 10;
