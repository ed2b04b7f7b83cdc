import { LABELS } from '../../app/scanning/fields/labelling/network';
import { describeWords } from '../../app/scanning/fields/labelling/wordFeatures';
import { splitWords } from '../../app/scanning/fields/vocabulary/words';
import { listDesigns } from './designs';
import { FOLD_COUNT } from './examples';
import { labelUnmarkedParts } from './layOutDesign';
import { normalizeLabel } from './targets';
import { createTrainer } from './trainNetwork';

const OPTIONS = {
  hiddenCount: 0,
  outputCount: LABELS.length,
  minFeatureCount: 3,
  dropout: 0.2,
  decimalCount: 1,
};
const EPOCH_COUNT = 10;
const LEARNING_RATE = 0.2;
const PARSED_LABELS = ['', 'phone', 'fax', 'email', 'website'];

const listSamples = ({ blocks, example: { fold } }) =>
  blocks
    .flatMap(({ rows }) => rows)
    .flatMap(({ parts }) => labelUnmarkedParts(parts))
    .filter(({ label }) => !PARSED_LABELS.includes(label))
    .map(({ text, label }) => ({
      inputs: [describeWords(splitWords(text))],
      targets: [LABELS.indexOf(normalizeLabel(label))],
      fold,
    }));

/**
 * Returns a Network from words to labels without each fold, and last one with all folds. Its
 * features are words, so it learns from our own designs only, never from real cards.
 */
export function fitWordNetworks(random) {
  const allSamples = listDesigns().flatMap(listSamples);
  return Array.from({ length: FOLD_COUNT + 1 }, (_, excludedFold) => {
    const samples = allSamples.filter(({ fold }) => fold !== excludedFold);
    const trainer = createTrainer(samples, OPTIONS, random);
    const schedule = { stepCount: EPOCH_COUNT * samples.length, learningRate: LEARNING_RATE };
    const pickSample = () => random.pickItem(samples);
    return trainer.toNetwork(trainer.train(trainer.createWeights(), pickSample, schedule));
  });
}
