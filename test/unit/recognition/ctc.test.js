import fc from 'fast-check';
import { applyCtcGradient, applySoftmax } from '../../../scripts/training/ctc';

const CLASS_COUNT = 3;
const STEP_COUNT = 5;

const computeCtc = (logits, label) => {
  const gradient = Float64Array.from(logits);
  applySoftmax(gradient, CLASS_COUNT);
  return { ...applyCtcGradient(gradient, CLASS_COUNT, label), gradient };
};

const logitsArbitrary = fc.array(fc.double({ min: -3, max: 3, noNaN: true }), {
  minLength: STEP_COUNT * CLASS_COUNT,
  maxLength: STEP_COUNT * CLASS_COUNT,
});
const labelArbitrary = fc.array(fc.integer({ min: 1, max: CLASS_COUNT - 1 }), { maxLength: 3 });

test('the loss sums over every alignment of the label', () => {
  // With two uniform steps, 3 of the 9 paths spell [1]: (1, 1), (1, blank) and (blank, 1).
  expect(computeCtc(Array(2 * CLASS_COUNT).fill(0), [1]).loss).toBeCloseTo(-Math.log(3 / 9));
});

test('reports the most probable step of each label entry', () => {
  const logits = [0, 1, 0, 0, 2].flatMap((classIndex) => [0, 0, 0].with(classIndex, 5));
  expect(computeCtc(logits, [1, 2]).peakSteps).toEqual([1, 4]);
});

test('the gradient matches finite differences of the loss', () => {
  const delta = 1e-6;
  const property = fc.property(logitsArbitrary, labelArbitrary, (logits, label) => {
    const { loss, gradient } = computeCtc(logits, label);
    logits.forEach((logit, index) => {
      const shiftedLoss = computeCtc(logits.with(index, logit + delta), label).loss;
      expect(gradient[index]).toBeCloseTo((shiftedLoss - loss) / delta, 4);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a label that needs more steps than the line has contributes no gradient', () => {
  const { loss, gradient } = computeCtc(Array(2 * CLASS_COUNT).fill(0), [1, 1]);
  expect(loss).toBe(Infinity);
  expect([...gradient]).toEqual(Array(2 * CLASS_COUNT).fill(0));
});
