import { BLANK, CANDIDATE_COUNT } from '../../../app/scanning/ocr/modelFormat';

/**
 * Returns a model's outputs. Each of `steps` is a certain character or an object of probabilities
 * by character, with `_` for the blank.
 */
export function createCandidates(steps) {
  const entries = [...steps].flatMap((step) => {
    const candidates = Object.entries(typeof step === 'string' ? { [step]: 1 } : step);
    candidates.sort(([, first], [, second]) => second - first);
    return Array.from({ length: CANDIDATE_COUNT }, (_, index) => candidates[index] ?? ['~', 0]);
  });
  return {
    codePoints: {
      data: Int32Array.from(entries, ([text]) => (text === '_' ? BLANK : text).codePointAt(0)),
    },
    probabilities: { data: Float32Array.from(entries, ([, probability]) => probability) },
  };
}
