import { addConstant, addNode, readConstant } from './graph';

// The exported PP-LCNetV3 backbone follows each convolution with a scalar affine transform, then
// usually with a hard swish spelled as four operators and a second scalar affine transform.
const AFFINE = ['Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div'];

const startsWith = (nodes, opTypes) =>
  opTypes.every((opType, index) => nodes[index]?.opType === opType);

const readAffine = (graph, [multiplication, addition]) => ({
  scale: readConstant(graph, multiplication.input[0]).values[0],
  offset: readConstant(graph, addition.input[1]).values[0],
});

const readParameters = (graph, convolution) =>
  convolution.input.slice(1).map((name) => readConstant(graph, name));

const writeParameters = (graph, convolution, parameters) => {
  const names = parameters.map(({ values, dimensions }) => addConstant(graph, values, dimensions));
  convolution.input = [convolution.input[0], ...names];
};

/** Rewrites `convolution` to compute `scale * convolution(x) + offset`. */
const foldOutputAffine = (graph, convolution, { scale, offset }) => {
  const [weights, biases] = readParameters(graph, convolution);
  weights.values = weights.values.map((weight) => weight * scale);
  biases.values = biases.values.map((bias) => bias * scale + offset);
  writeParameters(graph, convolution, [weights, biases]);
};

/** Rewrites the unpadded `convolution` to compute `convolution(scale * x + offset)`. */
const foldInputAffine = (graph, convolution, { scale, offset }) => {
  const [weights, biases] = readParameters(graph, convolution);
  const filterSize = weights.values.length / biases.values.length;
  weights.values.forEach((weight, index) => {
    biases.values[Math.floor(index / filterSize)] += weight * offset;
    weights.values[index] = weight * scale;
  });
  writeParameters(graph, convolution, [weights, biases]);
};

const isPointwiseConvolution = (graph, node) =>
  node.opType === 'Conv' &&
  node.input.length === 3 &&
  readConstant(graph, node.input[1]).dimensions[2] === 1;

/** Unlike Mul and Add, a depthwise convolution keeps ONNX Runtime's blocked memory layout. */
const addAffineConvolution = (graph, inputName, channelCount, { scale, offset }, outputName) => {
  const scales = new Float32Array(channelCount).fill(scale);
  const weights = addConstant(graph, scales, [channelCount, 1, 1, 1]);
  const biases = addConstant(graph, new Float32Array(channelCount).fill(offset));
  addNode(graph, 'Conv', [inputName, weights, biases], { group: channelCount }, outputName);
  graph.node.at(-1).affine = { scale, offset };
};

/** Appends the fused form of the activation that `pendingNodes` starts with, and consumes it. */
const fuseActivation = (graph, convolution, pendingNodes) => {
  const [inputName] = convolution.output;
  pendingNodes.splice(0, HARD_SWISH.length);
  const affineNodes = pendingNodes.splice(0, AFFINE.length);
  const affine = readAffine(graph, affineNodes);
  const [outputName] = affineNodes[1].output;
  const gate = addNode(graph, 'HardSigmoid', [inputName], { alpha: 1 / 6, beta: 0.5 });
  const consumers = pendingNodes.filter(({ input }) => input.includes(outputName));
  if (consumers.every((node) => isPointwiseConvolution(graph, node))) {
    addNode(graph, 'Mul', [inputName, gate], {}, outputName);
    consumers.forEach((node) => foldInputAffine(graph, node, affine));
  } else {
    const [channelCount] = readConstant(graph, convolution.input[1]).dimensions;
    const activation = addNode(graph, 'Mul', [inputName, gate]);
    addAffineConvolution(graph, activation, channelCount, affine, outputName);
  }
};

/**
 * Folds the scalar operators of a PP-OCRv4 backbone into its convolutions. The outputs change only
 * by rounding. Call `setOutputs` afterwards to remove the replaced constants.
 */
export const fuseBackbone = (graph) => {
  const pendingNodes = graph.node.filter(({ opType }) => opType !== 'Constant');
  graph.node = graph.node.filter(({ opType }) => opType === 'Constant');
  while (pendingNodes.length > 0) {
    const node = pendingNodes.shift();
    graph.node.push(node);
    if (node.opType === 'Conv' && node.input.length === 3 && startsWith(pendingNodes, AFFINE)) {
      const affineNodes = pendingNodes.splice(0, AFFINE.length);
      foldOutputAffine(graph, node, readAffine(graph, affineNodes));
      node.output = affineNodes[1].output;
      if (startsWith(pendingNodes, [...HARD_SWISH, ...AFFINE])) {
        fuseActivation(graph, node, pendingNodes);
      }
    }
  }
};
