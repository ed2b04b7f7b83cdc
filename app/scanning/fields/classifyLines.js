import { chooseValues } from './choice/chooseValues';
import { createFields } from './choice/createFields';
import { describeCard } from './labelling/describeCard';
import { labelSegments } from './labelling/labelSegments';
import { listLinkNames } from './labelling/linkFeatures';
import { splitFields } from './labelling/splitFields';
import { createTextDescriber } from './labelling/textFeatures';
import { scoreSpelling } from './repair/languageModel';
import { repairLines } from './repair/repairLines';
import { reviewChoices } from './review/reviewChoices';
import { createSegments } from './segments/createSegments';
import { findValues } from './values/findValues';
import { getTermTags, isAccentedSpelling } from './vocabulary/lexicon';
import FITTED_WEIGHTS from './weights.json';

/** Indexes the word lists, which the first card would otherwise wait for. */
export function loadVocabulary() {
  getTermTags('');
  isAccentedSpelling('');
  scoreSpelling('a', '', '');
}

/** Runs the stages that need no weights: repair, reading order and the parsers. */
export function parseLines(lines) {
  const lineSegments = createSegments(repairLines(lines));
  return { lineSegments, segments: findValues(lineSegments) };
}

/** Returns what the labelling stages share for one card. */
export const createContext = (segments, weights) => ({
  describeText: createTextDescriber(weights.words),
  linkNames: listLinkNames(segments),
});

function listLineValues(lines, segments, choices) {
  const pathsBySegment = new Map(
    choices.flatMap(({ path, segments: valueSegments }) =>
      valueSegments.map((segment) => [segment, path]),
    ),
  );
  const lineValues = lines.map(() => []);
  for (const segment of segments.filter(({ isUnreadable }) => !isUnreadable)) {
    const { kind, value, text, lineIndexes } = segment;
    const path = pathsBySegment.get(segment) ?? null;
    lineValues[lineIndexes[0]].push({ text: value?.handle ?? value ?? text, kind, path });
  }
  return lineValues;
}

/**
 * Assigns recognized lines, in any order, to contact fields.
 * @param {import('./shapes').Line[]} lines
 * @param {Object<string, import('./labelling/network').Network>} [weights] By stage.
 * @returns {import('./shapes').Classification}
 */
export function classifyLines(lines, weights = FITTED_WEIGHTS) {
  const { lineSegments, segments } = parseLines(lines);
  const context = createContext(segments, weights);
  const card = describeCard(splitFields(segments, context, weights.split), context);
  const labelling = labelSegments(card, weights);
  const choices = chooseValues(card, labelling, weights);
  return {
    fields: createFields(choices, card.segments, lineSegments),
    ...reviewChoices({ lineSegments, card, labelling, choices }, weights),
    lineValues: listLineValues(lines, card.segments, choices),
  };
}
