import { chooseValues } from '../../app/scanning/fields/choice/chooseValues';
import { TEXT_FIELDS, listCandidates } from '../../app/scanning/fields/choice/listCandidates';
import { createContext, parseLines } from '../../app/scanning/fields/classifyLines';
import { describeCard } from '../../app/scanning/fields/labelling/describeCard';
import { addLabelFeatures, predictLabels } from '../../app/scanning/fields/labelling/labelSegments';
import { LABELS, applySoftmax, computeOutputs } from '../../app/scanning/fields/labelling/network';
import { listBoundaries, splitFields } from '../../app/scanning/fields/labelling/splitFields';
import { describeRisks } from '../../app/scanning/fields/review/reviewChoices';
import { filterByKind } from '../../app/scanning/fields/segments/splitSegments';
import { sumBy } from '../../app/utils/numbers';
import { createRandom } from '../../dev/cards/random';
import { FOLD_COUNT, isReal } from './examples';
import { fitWordNetworks } from './fitWordNetworks';
import { isFieldBoundary, evaluateChoice, listTargetCandidates, listTargetLabels } from './targets';
import { createTrainer } from './trainNetwork';

// A network first learns from the invented cards, for `epochCount` passes. It then makes
// `realEpochCount` passes over the real cards, as `realShare` of its samples.
const LINEAR_MODEL = {
  hiddenCount: 0,
  outputCount: 1,
  minFeatureCount: 20,
  dropout: 0.1,
  learningRate: 0.008,
  epochCount: 8,
  realEpochCount: 20,
  realShare: 0.25,
};
const STAGES = {
  split: {
    ...LINEAR_MODEL,
    hiddenCount: 24,
    dropout: 0.25,
    learningRate: 0.02,
    epochCount: 14,
    realShare: 0.1,
  },
  label: {
    ...LINEAR_MODEL,
    hiddenCount: 40,
    outputCount: LABELS.length,
    dropout: 0.3,
    epochCount: 6,
    realEpochCount: 12,
    realShare: 0.4,
  },
  field: { ...LINEAR_MODEL, hiddenCount: 12, dropout: 0.25, learningRate: 0.005 },
  risk: {
    ...LINEAR_MODEL,
    minFeatureCount: 3,
    dropout: 0,
    learningRate: 0.05,
    realEpochCount: 40,
    realShare: 0.5,
  },
};

const REAL_RUN_COUNT = 3;

const createBinarySamples = (features, isPositive) =>
  features && isPositive !== undefined
    ? [{ inputs: [features], targets: [isPositive ? 0 : 1] }]
    : [];

/** Returns one Network without each fold, and last one with all folds. */
function fitNetworks(samples, options, random) {
  const { learningRate, epochCount, realEpochCount, realShare } = options;
  const trainer = createTrainer(samples, options, random);
  const initialWeights = trainer.createWeights();
  return Array.from({ length: FOLD_COUNT + 1 }, (_, excludedFold) => {
    const foldSamples = samples.filter(({ example }) => example.fold !== excludedFold);
    const inventedSamples = foldSamples.filter(({ example }) => !isReal(example));
    const realSamples = foldSamples.filter(({ example }) => isReal(example));
    const pickInvented = () => random.pickItem(inventedSamples);
    const pickMixed = () =>
      random.getBoolean(realShare) ? random.pickItem(realSamples) : pickInvented();
    const inventedWeights = trainer.train(initialWeights, pickInvented, {
      stepCount: epochCount * inventedSamples.length,
      learningRate,
    });
    const schedule = {
      stepCount: (realEpochCount * realSamples.length) / realShare,
      learningRate: learningRate / 2,
    };
    // The runs start from the same weights, so their average is a network too, with less noise.
    const runs = Array.from({ length: REAL_RUN_COUNT }, () =>
      trainer.train(inventedWeights, pickMixed, schedule),
    );
    return trainer.toNetwork(
      inventedWeights.map((_, index) => sumBy(runs, (weights) => weights[index]) / REAL_RUN_COUNT),
    );
  });
}

/** Prints the cross-validated log loss of the stage `name`, by which its options were chosen. */
function printLoss(name, samples, weightsByFold) {
  const losses = samples
    .filter(({ example }) => isReal(example))
    .map(({ inputs, targets, example: { fold } }) => {
      const outputs = inputs.flatMap((features) =>
        computeOutputs(weightsByFold[fold][name], features),
      );
      const probabilities = applySoftmax(outputs.length === 1 ? [...outputs, 0] : outputs);
      return -Math.log(targets.reduce((sum, index) => sum + probabilities[index], 0));
    });
  const meanLoss = losses.reduce((sum, loss) => sum + loss, 0) / losses.length;
  console.log(`${name}: log loss ${meanLoss.toFixed(4)} on ${losses.length} samples`);
}

/**
 * Fits the stages in order. A card's input to each stage comes from networks that have not
 * learned from its fold. Returns the weights without each fold, and last the weights to ship.
 */
export function fitWeights(examples, seed) {
  const weightsByFold = fitWordNetworks(createRandom(seed)).map((words) => ({ words }));
  let items = examples.map((example) => ({
    example,
    weights: weightsByFold[example.fold],
    ...parseLines(example.lines),
  }));
  const extendItems = (getProperties) => {
    items = items.map((item) => ({ ...item, ...getProperties(item) }));
  };
  const fitStage = (name, options, listSamples) => {
    const samples = items
      .filter(({ example }) => options === STAGES.risk || example.source !== 'scannedDesign')
      .flatMap((item) => listSamples(item).map((sample) => ({ ...sample, example: item.example })));
    fitNetworks(samples, options, createRandom(`${seed} ${name}`)).forEach((network, fold) => {
      weightsByFold[fold][name] = network;
    });
    printLoss(name, samples, weightsByFold);
  };
  const listLabelSamples = ({ example, featuresBySegment }) =>
    [...featuresBySegment].map(([segment, features]) => ({
      inputs: [features],
      targets: [...new Set(listTargetLabels(example, segment))].map((label) =>
        LABELS.indexOf(label),
      ),
    }));

  extendItems(({ segments, weights }) => ({ context: createContext(segments, weights) }));
  fitStage('split', STAGES.split, ({ example, segments, context }) =>
    filterByKind(segments, 'text').flatMap((segment) =>
      listBoundaries(segment.text, context).flatMap((boundary) =>
        createBinarySamples(boundary.features, isFieldBoundary(example, segment, boundary)),
      ),
    ),
  );
  extendItems(({ segments, context, weights }) => {
    const card = describeCard(splitFields(segments, context, weights.split), context);
    return { card, featuresBySegment: card.featuresBySegment };
  });

  fitStage('label', STAGES.label, listLabelSamples);
  extendItems(({ card, weights }) => ({
    featuresBySegment: addLabelFeatures(card, predictLabels(card.featuresBySegment, weights.label)),
  }));
  fitStage('relabel', STAGES.label, listLabelSamples);
  extendItems(({ featuresBySegment, weights }) => ({
    labelling: predictLabels(featuresBySegment, weights.relabel),
    featuresBySegment: null,
  }));

  for (const fieldName of Object.keys(TEXT_FIELDS)) {
    fitStage(fieldName, STAGES.field, ({ example, card, labelling }) => {
      const candidates = listCandidates(card, labelling, fieldName);
      const targets = listTargetCandidates(example, fieldName, candidates);
      const isInformative = candidates.length > 1 && targets.length > 0;
      return isInformative ? [{ inputs: candidates.map(({ features }) => features), targets }] : [];
    });
  }

  // Generated cards repeat their grammar's words across folds, so their risks would be too low.
  items = items.filter(({ example }) => example.source !== 'generated');
  extendItems(({ example, card, labelling, weights }) => {
    const choices = chooseValues(card, labelling, weights);
    const risks = describeRisks({ card, labelling, choices });
    return { risks: risks.map((risk) => ({ ...risk, ...evaluateChoice(example, risk, choices) })) };
  });
  // Invented cards have their own error rate, which this feature keeps out of the bias.
  const markInvented = (features, example) =>
    features && { ...features, invented: !isReal(example) };
  fitStage('choiceRisk', STAGES.risk, ({ risks, example }) =>
    risks.flatMap((risk) =>
      createBinarySamples(markInvented(risk.choiceFeatures, example), risk.isWrong),
    ),
  );
  fitStage('readingRisk', STAGES.risk, ({ risks, example }) =>
    risks.flatMap((risk) =>
      createBinarySamples(markInvented(risk.readingFeatures, example), risk.isMisread),
    ),
  );
  return weightsByFold;
}
