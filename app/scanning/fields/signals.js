export const MIN_LEGIBLE_CONFIDENCE = 0.82;

/** Returns the sum of each signal, a boolean or a number, times the weight of the same name. */
export function weighSignals(signals, weights) {
  let score = 0;
  for (const name in weights) score += weights[name] * signals[name];
  return score;
}

export function getLowestConfidence(segments) {
  return Math.min(...segments.map(({ confidence }) => confidence));
}
