const BLANK_INDEX = 0;
// A floor on logits relative to their maximum, which keeps subnormal floats out of the gradient.
const MIN_RELATIVE_LOGIT = -22;
const MIN_EXPONENTIAL = Math.exp(MIN_RELATIVE_LOGIT);

/** Replaces each row of `logits` with its softmax. */
export const applySoftmax = (logits, classCount) => {
  for (let start = 0; start < logits.length; start += classCount) {
    const end = start + classCount;
    let max = -Infinity;
    let sum = 0;
    for (let index = start; index < end; index += 1) if (logits[index] > max) max = logits[index];
    for (let index = start; index < end; index += 1) {
      const logit = logits[index] - max;
      logits[index] = logit > MIN_RELATIVE_LOGIT ? Math.exp(logit) : MIN_EXPONENTIAL;
      sum += logits[index];
    }
    for (let index = start; index < end; index += 1) logits[index] /= sum;
  }
};

/**
 * One direction of the forward-backward algorithm. `entries[step * states.length + state]` is
 * proportional to the probability of entering the state at that step, before the step's emission.
 */
const computeEntries = (states, distributions) => {
  const stateCount = states.length;
  const entries = new Float64Array((distributions.length + 1) * stateCount);
  const emitted = new Float64Array(stateCount);
  entries.fill(1, 0, Math.min(2, stateCount));
  let logScale = 0;
  distributions.forEach((distribution, step) => {
    let total = 0;
    for (let state = 0; state < stateCount; state += 1) {
      emitted[state] = entries[step * stateCount + state] * distribution[states[state]];
      total += emitted[state];
    }
    logScale += Math.log(total);
    for (let state = 0; state < stateCount; state += 1) {
      const advanced = state > 0 ? emitted[state - 1] : 0;
      const skipped = state > 1 && states[state] !== states[state - 2] ? emitted[state - 2] : 0;
      entries[(step + 1) * stateCount + state] = (emitted[state] + advanced + skipped) / total;
    }
  });
  return { entries, logLikelihood: logScale + Math.log(entries.at(-1)) };
};

/**
 * Replaces one line's `probabilities`, [stepCount, classCount], with the gradient of the CTC loss of
 * the class indices `label` with respect to the logits. Returns the `loss`, and in `peakSteps` the
 * most probable step of each label entry. A label that cannot be aligned with the steps has an
 * infinite loss and a zero gradient.
 */
export const applyCtcGradient = (probabilities, classCount, label) => {
  const states = [BLANK_INDEX, ...label.flatMap((classIndex) => [classIndex, BLANK_INDEX])];
  const distributions = Array.from({ length: probabilities.length / classCount }, (_, stepIndex) =>
    probabilities.subarray(stepIndex * classCount, (stepIndex + 1) * classCount),
  );
  const forward = computeEntries(states, distributions);
  if (!Number.isFinite(forward.logLikelihood)) {
    probabilities.fill(0);
    return { loss: Infinity, peakSteps: [] };
  }
  const exits = computeEntries(states.toReversed(), distributions.toReversed()).entries;
  const lastOffset = distributions.length * states.length - 1;
  const occupancy = new Float64Array(states.length);
  const peaks = states.map(() => ({ step: 0, share: 0 }));
  distributions.forEach((distribution, step) => {
    let total = 0;
    for (let state = 0; state < states.length; state += 1) {
      const offset = step * states.length + state;
      occupancy[state] =
        forward.entries[offset] * distribution[states[state]] * exits[lastOffset - offset];
      total += occupancy[state];
    }
    for (let state = 0; state < states.length; state += 1) {
      const share = occupancy[state] / total;
      distribution[states[state]] -= share;
      if (share > peaks[state].share) peaks[state] = { step, share };
    }
  });
  const peakSteps = label.map((_, index) => peaks[2 * index + 1].step);
  return { loss: -forward.logLikelihood, peakSteps };
};
