import { sumBy } from '../../utils/numbers';
import { isIcon } from './icons';
import { BLANK, CANDIDATE_COUNT, CJK } from './modelFormat';

const MIN_ALTERNATIVE_PROBABILITY = 0.002;
const MAX_ALTERNATIVE_COUNT = 3;
const MAX_SPLIT_PROBABILITY = 0.9;
const SHAPE_BY_CHARACTER = { ı: 'i', ł: 'l', Ł: 'L', ø: 'o', Ø: 'O', đ: 'd', Đ: 'D', 0: 'O' };
const BLANK_CODE_POINT = BLANK.codePointAt(0);
const SPACE_CODE_POINT = ' '.codePointAt(0);

/**
 * @typedef {object} Candidates A model's outputs: for each row, which is a time step or a CJK
 *   character, the CANDIDATE_COUNT most probable classes in descending order.
 * @property {{ data: Int32Array }} codePoints
 * @property {{ data: Float32Array }} probabilities
 */

/** Returns the plausible `{ text, probability }` of `row`. Most rows have only one. */
export function listCandidates({ codePoints, probabilities }, row) {
  const candidates = [];
  for (let index = row * CANDIDATE_COUNT; index < (row + 1) * CANDIDATE_COUNT; index += 1) {
    const probability = probabilities.data[index];
    if (probability < MIN_ALTERNATIVE_PROBABILITY && candidates.length > 0) break;
    candidates.push({ text: String.fromCodePoint(codePoints.data[index]), probability });
  }
  return candidates;
}

/** Returns the probability of `codePoint` at `step`, or 0 if it is not among the candidates. */
function getProbability({ codePoints, probabilities }, step, codePoint) {
  for (let index = step * CANDIDATE_COUNT; index < (step + 1) * CANDIDATE_COUNT; index += 1) {
    if (codePoints.data[index] === codePoint) return probabilities.data[index];
  }
  return 0;
}

/** Returns the most probable of `alternatives`, without CJK, which is not a character. */
export const selectAlternatives = (alternatives) =>
  alternatives
    .filter(
      ({ text, probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY && !text.includes(CJK),
    )
    .sort((first, second) => second.probability - first.probability)
    .slice(0, MAX_ALTERNATIVE_COUNT);

const getShape = (codePoint) => {
  const [base] = String.fromCodePoint(codePoint).normalize('NFD');
  return SHAPE_BY_CHARACTER[base] ?? base;
};

/** Two readings of one glyph, such as í and ı, can each be most probable at one of the glyph's steps. */
const isSameGlyph = (run, codePoint, probability) =>
  run.codePoint === codePoint ||
  (Math.min(run.probability, probability) < MAX_SPLIT_PROBABILITY &&
    getShape(run.codePoint) === getShape(codePoint));

/** Returns each run of steps with one best glyph other than the blank; `end` is exclusive. */
function findRuns({ codePoints, probabilities }) {
  const runs = [];
  for (let step = 0; step < codePoints.data.length / CANDIDATE_COUNT; step += 1) {
    const codePoint = codePoints.data[step * CANDIDATE_COUNT];
    const probability = probabilities.data[step * CANDIDATE_COUNT];
    const run = runs[runs.length - 1];
    if (run?.end === step && isSameGlyph(run, codePoint, probability)) {
      run.end += 1;
      if (probability > run.probability) Object.assign(run, { codePoint, probability, peak: step });
    } else if (codePoint !== BLANK_CODE_POINT) {
      runs.push({ codePoint, probability, start: step, peak: step, end: step + 1 });
    }
  }
  return runs;
}

/** The character is absent only if no step of its run, and neither adjacent step, outputs it. */
function getAbsenceProbability(outputs, { codePoint, start, end }) {
  let probability =
    (1 - getProbability(outputs, start - 1, codePoint)) *
    (1 - getProbability(outputs, end, codePoint));
  for (let step = start; step < end; step += 1) {
    probability *= getProbability(outputs, step, BLANK_CODE_POINT);
  }
  return probability;
}

/**
 * Returns `{ codePoint, probability }` for each character that the blank steps between two runs may
 * hold, with the probability that any of those steps outputs it.
 */
function listDroppedCharacters(outputs, previousRun, nextRun) {
  const start = previousRun?.end ?? 0;
  const end = nextRun?.start ?? outputs.codePoints.data.length / CANDIDATE_COUNT;
  const characters = [];
  for (let step = start; step < end; step += 1) {
    for (let index = step * CANDIDATE_COUNT + 1; index < (step + 1) * CANDIDATE_COUNT; index += 1) {
      const probability = outputs.probabilities.data[index];
      if (probability < MIN_ALTERNATIVE_PROBABILITY) break;
      const codePoint = outputs.codePoints.data[index];
      const extendsRun =
        (step === start && codePoint === previousRun?.codePoint) ||
        (step === end - 1 && codePoint === nextRun?.codePoint);
      if (extendsRun) continue;
      const character = characters.find((other) => other.codePoint === codePoint);
      if (character) character.probability += (1 - character.probability) * probability;
      else characters.push({ codePoint, probability });
    }
  }
  return characters;
}

const isWordBreak = (run) => !run || run.codePoint === SPACE_CODE_POINT;

/**
 * Returns the readings of `run` with one more character, which greedy decoding may have dropped.
 * One that starts a word counts for the word's first character, and a second space for none.
 */
function listInsertions(outputs, previousRun, run, nextRun) {
  if (isWordBreak(run)) return [];
  const text = String.fromCodePoint(run.codePoint);
  const insertions = [];
  // A blank within the run would have doubled the character.
  for (let step = run.start + 1; step < run.end - 1; step += 1) {
    insertions.push({
      text: text + text,
      probability: getProbability(outputs, step, BLANK_CODE_POINT),
    });
  }
  for (const dropped of listDroppedCharacters(outputs, run, nextRun)) {
    if (isWordBreak(dropped) && isWordBreak(nextRun)) continue;
    const { codePoint, probability } = dropped;
    insertions.push({ text: text + String.fromCodePoint(codePoint), probability });
  }
  const leading = isWordBreak(previousRun) ? listDroppedCharacters(outputs, previousRun, run) : [];
  for (const dropped of leading) {
    if (isWordBreak(dropped)) continue;
    const { codePoint, probability } = dropped;
    insertions.push({ text: String.fromCodePoint(codePoint) + text, probability });
  }
  return insertions.filter((insertion) => ![...insertion.text].some(isIcon));
}

/** The probabilities of a character and its alternatives exclude each other. */
function createCharacter(outputs, run, insertions) {
  const text = String.fromCodePoint(run.codePoint);
  const character = { text, probability: run.probability, alternatives: [], step: run.peak };
  if (run.probability > 1 - MIN_ALTERNATIVE_PROBABILITY && insertions.length === 0)
    return character;

  const absenceProbability = getAbsenceProbability(outputs, run);
  const scale =
    (1 - absenceProbability) / (1 - getProbability(outputs, run.peak, BLANK_CODE_POINT));
  const substitutes = listCandidates(outputs, run.peak)
    .filter((candidate) => candidate.text !== text && candidate.text !== BLANK)
    .map((candidate) => ({ ...candidate, probability: scale * candidate.probability }));
  const getOdds = ({ probability }) => probability / (1 - probability);
  const probability = Math.min(1, scale * run.probability) / (1 + sumBy(insertions, getOdds));
  return {
    ...character,
    probability,
    alternatives: selectAlternatives([
      { text: '', probability: absenceProbability },
      ...substitutes,
      ...insertions.map((insertion) => ({
        ...insertion,
        probability: probability * getOdds(insertion),
      })),
    ]),
  };
}

/**
 * Greedy CTC decoding of one line's Candidates. Returns its characters, each with the `step` at
 * which it is most probable.
 */
export const decodeCharacters = (outputs) =>
  findRuns(outputs).map((run, index, runs) =>
    createCharacter(outputs, run, listInsertions(outputs, runs[index - 1], run, runs[index + 1])),
  );
