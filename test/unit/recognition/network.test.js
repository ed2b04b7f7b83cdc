import { getLayers, LATIN_HEAD, SCRIPT_HEAD } from '../../../scripts/models/head';
import { INPUT_SIZE } from '../../../scripts/models/stockRecognizer';
import { transferParameters } from '../../../scripts/training/initialWeights';
import { createNetwork } from '../../../scripts/training/network';
import { createRandom } from '../../../scripts/training/random';

const LINE_RANGES = [
  [0, 6],
  [6, 11],
];
const ROW_COUNT = 11;

const createValues = (seed, length, bound) => {
  const random = createRandom(seed);
  return Float32Array.from({ length }, () => random.getNumber(-bound, bound));
};

const computeDotProduct = (first, second) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

const parameters = createValues('parameters', LATIN_HEAD.parameterCount, 0.05);
const input = createValues('input', ROW_COUNT * INPUT_SIZE, 1);

test.each([...getLayers(LATIN_HEAD, parameters).keys()])(
  'the weight gradient of layer %i predicts the change of the output',
  async (layerIndex) => {
    const stepSize = 1e-5;
    const shiftedParameters = parameters.slice();
    const runForward = await createNetwork(LATIN_HEAD, shiftedParameters);
    const { output, runBackward } = await runForward(input, LINE_RANGES);
    const outputGradient = createValues('output', output.length, 1);
    const gradient = getLayers(LATIN_HEAD, await runBackward(outputGradient))[layerIndex].weights;

    const { weights } = getLayers(LATIN_HEAD, shiftedParameters)[layerIndex];
    weights.set(weights.map((weight, index) => weight + stepSize * gradient[index]));
    const shiftedOutput = (await runForward(input, LINE_RANGES)).output;

    const change =
      computeDotProduct(shiftedOutput, outputGradient) - computeDotProduct(output, outputGradient);
    expect(change / (stepSize * computeDotProduct(gradient, gradient))).toBeCloseTo(1, 1);
  },
);

test('a line does not influence its neighbor in the batch', async () => {
  const runForward = await createNetwork(LATIN_HEAD, parameters);
  const batchOutput = (await runForward(input, LINE_RANGES)).output;
  const [firstRange] = LINE_RANGES;
  const { output } = await runForward(input.subarray(0, firstRange[1] * INPUT_SIZE), [firstRange]);
  const differences = output.map((value, index) => Math.abs(value - batchOutput[index]));
  expect(Math.max(...differences)).toBeLessThan(1e-4);
});

test('a wider head starts with the outputs of the head that it is transferred from', async () => {
  const getOutput = async (head, headParameters) => {
    const { output } = await (await createNetwork(head, headParameters))(input, LINE_RANGES);
    return output[head.outputNames.indexOf('class ü')];
  };
  const transferred = transferParameters(createRandom('test'), SCRIPT_HEAD, LATIN_HEAD, parameters);
  expect(await getOutput(SCRIPT_HEAD, transferred)).toBeCloseTo(
    await getOutput(LATIN_HEAD, parameters),
    4,
  );
});

test('rejects the parameters of another architecture', () => {
  expect(() => getLayers(LATIN_HEAD, new Float32Array(16))).toThrow(/16 parameters; expected \d+/);
});
