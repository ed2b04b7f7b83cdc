import { predictProbability } from '../../../app/scanning/fields/labelling/network';
import { splitWords } from '../../../app/scanning/fields/vocabulary/words';
import { createRandom } from '../../../dev/cards/random';
import { listDesigns } from '../../../scripts/fields/designs';
import { generateCard } from '../../../scripts/fields/generateCard';
import { rearrangeRows } from '../../../scripts/fields/rearrangeRows';
import { createTrainer } from '../../../scripts/fields/trainNetwork';

const CARD_COUNT = 300;

test('a seed always gives the same card', () => {
  const card = generateCard(7);
  generateCard(8);
  expect(generateCard(7)).toEqual(card);
});

test('generated cards hold no unexpanded grammar', () => {
  const lines = Array.from({ length: CARD_COUNT }, (_, seed) => generateCard(seed).lines).flat();
  expect(lines.filter(({ text }) => /[<>{}^%]|undefined/.test(text))).toEqual([]);
});

test('the training designs hold no unparsed markup', () => {
  const texts = listDesigns().flatMap((design) => design.texts);
  expect(texts.filter((text) => /[{}]|^@\w+-(?:left|center|half|right)$/.test(text))).toEqual([]);
});

test('a trained network predicts an exclusive or', () => {
  const inputs = [{}, { first: true }, { second: true }, { first: true, second: true }];
  const samples = inputs.map((features) => ({
    inputs: [features],
    targets: [features.first !== features.second ? 0 : 1],
  }));
  const random = createRandom(1);
  const options = { hiddenCount: 16, outputCount: 1, minFeatureCount: 1, dropout: 0 };
  const trainer = createTrainer(samples, options, random);
  const weights = trainer.train(trainer.createWeights(), () => random.pickItem(samples), {
    stepCount: 4000,
    learningRate: 0.1,
  });
  const network = trainer.toNetwork(weights);
  expect(inputs.map((features) => predictProbability(network, features) > 0.5)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('rearranged designs keep their words in order', () => {
  const random = createRandom(1);
  const listWords = (blocks) =>
    blocks
      .flatMap(({ rows }) => rows)
      .flatMap(({ parts }) => parts.flatMap(({ text }) => splitWords(text)));
  const designs = listDesigns().slice(0, CARD_COUNT);
  expect(designs.map(({ blocks }) => listWords(rearrangeRows(blocks, random)))).toEqual(
    designs.map(({ blocks }) => listWords(blocks)),
  );
});
