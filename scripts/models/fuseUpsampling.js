import { addConstant, addNode, readConstant } from './graph';

// The detector ends in ConvTranspose, Add, BatchNormalization, Relu, ConvTranspose, Add and Sigmoid.
// Both kernels are 2 × 2 with a stride of 2, so no two input pixels share an output pixel.
const CHANNEL_COUNT = 24;
const TAP_COUNT = 4;
const HIDDEN_SIZE = CHANNEL_COUNT * TAP_COUNT;
const BLOCK_SIDE = 4;

const addPointwiseConvolution = (graph, inputName, filters, biases, outputName) => {
  const dimensions = [filters.length, filters[0].length, 1, 1];
  const weights = addConstant(graph, Float32Array.from(filters.flat()), dimensions);
  const inputNames = [inputName, weights, addConstant(graph, Float32Array.from(biases))];
  return addNode(graph, 'Conv', inputNames, {}, outputName);
};

const createArray = (length, getItem) => Array.from({ length }, (_, index) => getItem(index));

/** Returns the first layer with its normalization. Its output is `TAP_COUNT * channel + tap`. */
function foldFirstLayer(graph, [convolution, addition, normalization]) {
  const [weights, biases, scales, offsets, means, variances] = [
    convolution.input[1],
    addition.input[1],
    ...normalization.input.slice(1),
  ].map((name) => readConstant(graph, name).values);
  const epsilon = normalization.attribute.find(({ name }) => name === 'epsilon').f;
  const gains = scales.map((scale, channel) => scale / Math.sqrt(variances[channel] + epsilon));
  const getChannel = (output) => Math.floor(output / TAP_COUNT);
  return {
    filters: createArray(HIDDEN_SIZE, (output) =>
      createArray(
        CHANNEL_COUNT,
        (input) => weights[input * HIDDEN_SIZE + output] * gains[getChannel(output)],
      ),
    ),
    biases: createArray(HIDDEN_SIZE, getChannel).map(
      (channel) => (biases[channel] - means[channel]) * gains[channel] + offsets[channel],
    ),
  };
}

/** Returns the second layer. Its output is a pixel of the block, in row-major order. */
function foldSecondLayer(graph, [convolution, addition]) {
  const weights = readConstant(graph, convolution.input[1]).values;
  const [bias] = readConstant(graph, addition.input[1]).values;
  const filters = createArray(BLOCK_SIDE ** 2, (pixel) => {
    const [y, x] = [Math.floor(pixel / BLOCK_SIDE), pixel % BLOCK_SIDE];
    const firstTap = 2 * Math.floor(y / 2) + Math.floor(x / 2);
    const secondTap = 2 * (y % 2) + (x % 2);
    return createArray(HIDDEN_SIZE, (input) =>
      input % TAP_COUNT === firstTap ? weights[input - firstTap + secondTap] : 0,
    );
  });
  return { filters, biases: filters.map(() => bias) };
}

/**
 * Rewrites the detector's two transposed convolutions as pointwise ones before the upsampling,
 * which is several times faster. The outputs change only by rounding.
 */
export function fuseUpsampling(graph) {
  const operators = graph.node.filter(({ opType }) => opType !== 'Constant');
  const nodes = operators.slice(operators.findIndex(({ opType }) => opType === 'ConvTranspose'));
  const first = foldFirstLayer(graph, nodes);
  const second = foldSecondLayer(graph, nodes.slice(-3));
  graph.node = graph.node.filter((node) => !nodes.includes(node));

  const inputName = nodes[0].input[0];
  const hidden = addPointwiseConvolution(graph, inputName, first.filters, first.biases, 'hidden');
  const activations = addNode(graph, 'Relu', [hidden], {}, 'activations');
  const blocks = addPointwiseConvolution(
    graph,
    activations,
    second.filters,
    second.biases,
    'blocks',
  );
  const logits = addNode(graph, 'DepthToSpace', [blocks], { blocksize: BLOCK_SIDE }, 'logits');
  addNode(graph, 'Sigmoid', [logits], {}, nodes.at(-1).output[0]);
}
