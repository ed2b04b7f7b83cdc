import { applySoftmax, computeOutputs } from '../labelling/network';
import { formatValue } from './formatValue';
import { TEXT_FIELDS, listCandidates } from './listCandidates';

const MAX_RANKED_COUNT = 4;

const sortByProbability = (items) =>
  [...items].sort((first, second) => second.probability - first.probability);

/** Returns the likeliest candidates of `fieldName`, and always the empty one. */
function rankCandidates(card, labelling, fieldName, network) {
  const candidates = listCandidates(card, labelling, fieldName);
  const probabilities = applySoftmax(
    candidates.map(({ features }) => computeOutputs(network, features)[0]),
  );
  const [empty, ...others] = candidates.map(({ segments }, index) => ({
    segments,
    probability: probabilities[index],
  }));
  return [empty, ...sortByProbability(others).slice(0, MAX_RANKED_COUNT)];
}

/** Returns { candidates, probability } for each choice of one candidate a field that shares no text. */
function listCombinations(rankings) {
  return rankings.reduce(
    (combinations, ranking) =>
      sortByProbability(
        combinations.flatMap(({ candidates, probability }) =>
          ranking
            .filter(({ segments }) =>
              candidates.every(
                (other) => !other.segments.some((segment) => segments.includes(segment)),
              ),
            )
            .map((candidate) => ({
              candidates: [...candidates, candidate],
              probability: probability * candidate.probability,
            })),
        ),
      ).slice(0, MAX_RANKED_COUNT ** 3),
    [{ candidates: [], probability: 1 }],
  );
}

/**
 * Chooses the name, title, department, company and address together. Returns each field's
 * Candidates by its name: the chosen one first, then the others by probability.
 */
export function chooseTextFields(card, labelling, weights) {
  const fieldNames = Object.keys(TEXT_FIELDS);
  const rankings = fieldNames.map((name) => rankCandidates(card, labelling, name, weights[name]));
  const combinations = listCombinations(rankings);
  const sumProbabilities = (items) => items.reduce((sum, { probability }) => sum + probability, 0);
  const totalProbability = sumProbabilities(combinations);
  return Object.fromEntries(
    fieldNames.map((fieldName, index) => {
      const chosen = combinations[0].candidates[index];
      const toCandidate = (candidate) => ({
        segments: candidate.segments,
        value: formatValue(
          fieldName,
          candidate.segments.map(({ text }) => text),
        ),
        probability:
          sumProbabilities(
            combinations.filter(({ candidates }) => candidates[index] === candidate),
          ) / totalProbability,
      });
      const others = rankings[index].filter((candidate) => candidate !== chosen).map(toCandidate);
      return [fieldName, [toCandidate(chosen), ...sortByProbability(others)]];
    }),
  );
}
