import { addConstant, addNode, addScalar, readAttributes, readConstant } from './graph';

// ONNX Runtime's own operators, which its CPU provider has on every platform. Unlike the standard
// ones, they take channels-last tensors, which is the layout of the integer kernels.
export const DOMAIN = 'com.microsoft';
const MAX_LEVEL = 255;
const MAX_WEIGHT_LEVEL = 127;
// hardSwish(x) is 0 below -3, and x above 3. Its minimum is -0.375.
export const HARD_SWISH_BOUND = 3;
const MIN_HARD_SWISH = -0.375;

// A quantized tensor is { name, scale, zeroPoint, offset }: a channels-last uint8 tensor whose
// real value is scale * (level - zeroPoint) + offset.

export const getEncoding = (min, max) => {
  const scale = (Math.max(max, 0) - Math.min(min, 0)) / MAX_LEVEL;
  return { scale, zeroPoint: Math.round(-Math.min(min, 0) / scale), offset: 0 };
};

const addEncoding = (graph, { scale, zeroPoint }) => [
  addScalar(graph, scale),
  addConstant(graph, Uint8Array.of(zeroPoint), []),
];

const addIntegerNode = (graph, opType, inputNames, attributes, outputName) => {
  const name = addNode(graph, opType, inputNames, attributes, outputName);
  graph.node.at(-1).domain = DOMAIN;
  return name;
};

const getOperand = (graph, tensor) => [tensor.name, ...addEncoding(graph, tensor)];

export const addQuantization = (graph, inputName, encoding) => {
  const inputNames = [inputName, ...addEncoding(graph, encoding)];
  const levels = addIntegerNode(graph, 'QuantizeLinear', inputNames);
  return { ...encoding, name: addNode(graph, 'Transpose', [levels], { perm: [0, 2, 3, 1] }) };
};

export const addDequantization = (graph, tensor, outputName) => {
  const planes = addNode(graph, 'Transpose', [tensor.name], { perm: [0, 3, 1, 2] });
  const inputNames = getOperand(graph, { ...tensor, name: planes });
  if (tensor.offset === 0) {
    addIntegerNode(graph, 'DequantizeLinear', inputNames, {}, outputName);
  } else {
    const values = addIntegerNode(graph, 'DequantizeLinear', inputNames);
    addNode(graph, 'Add', [values, addScalar(graph, tensor.offset)], {}, outputName);
  }
};

/** Rounds each filter to its own scale. The biases absorb the mean error on `inputMeans`. */
const quantizeFilters = (weights, biases, input, inputMeans) => {
  const [filterCount, channelsPerFilter] = weights.dimensions;
  const filterSize = weights.values.length / filterCount;
  const tapCount = filterSize / channelsPerFilter;
  const levels = new Int8Array(weights.values.length);
  const scales = new Float32Array(filterCount);
  const biasLevels = Int32Array.from(biases.values, (bias, filterIndex) => {
    const filter = weights.values.subarray(filterIndex * filterSize).subarray(0, filterSize);
    // The second term keeps the bias of an all-zero filter within int32.
    const scale = Math.max(
      Math.max(...filter.map(Math.abs)) / MAX_WEIGHT_LEVEL,
      (Math.abs(bias) + 1e-3) / input.scale / 2 ** 24,
    );
    scales[filterIndex] = scale;
    let correctedBias = bias;
    filter.forEach((weight, index) => {
      const level = Math.round(weight / scale);
      const mean = inputMeans[channelsPerFilter === 1 ? filterIndex : Math.floor(index / tapCount)];
      levels[filterIndex * filterSize + index] = level;
      correctedBias += weight * mean - level * scale * (mean - input.offset);
    });
    return Math.round(correctedBias / (scale * input.scale));
  });
  return { levels, scales, biasLevels };
};

export const addConvolution = (graph, convolution, input, inputMeans, encoding) => {
  const [weights, biases = { values: new Float32Array(weights.dimensions[0]) }] = convolution.input
    .slice(1)
    .map((name) => readConstant(graph, name));
  const { levels, scales, biasLevels } = quantizeFilters(weights, biases, input, inputMeans);
  const inputNames = [
    ...getOperand(graph, input),
    addConstant(graph, levels, weights.dimensions),
    addConstant(graph, scales),
    addConstant(graph, Int8Array.of(0), []),
    ...addEncoding(graph, encoding),
    addConstant(graph, biasLevels),
  ];
  const attributes = { ...readAttributes(convolution), channels_last: 1 };
  return { ...encoding, name: addIntegerNode(graph, 'QLinearConv', inputNames, attributes) };
};

export const addOperation = (graph, opType, inputs, encoding, attributes) => {
  const inputNames = [
    ...inputs.flatMap((input) => getOperand(graph, input)),
    ...addEncoding(graph, encoding),
  ];
  return { ...encoding, name: addIntegerNode(graph, opType, inputNames, attributes) };
};

export const addConcatenation = (graph, inputs, encoding) => {
  const inputNames = [
    ...addEncoding(graph, encoding),
    ...inputs.flatMap((input) => getOperand(graph, input)),
  ];
  return { ...encoding, name: addIntegerNode(graph, 'QLinearConcat', inputNames, { axis: 3 }) };
};

/** Nearest-neighbor upsampling as block copies, which is several times faster than Resize. */
export const addUpsampling = (graph, input, factor, channelCount) => {
  const addShape = (name, shape) =>
    addNode(graph, 'Reshape', [name, addConstant(graph, BigInt64Array.from(shape, BigInt))]);
  const repeatAxis = (name, axis) => addNode(graph, 'Concat', Array(factor).fill(name), { axis });
  const widened = addShape(repeatAxis(input.name, 3), [0, 0, -1, channelCount]);
  const rows = repeatAxis(addShape(widened, [-1, 1, 0, 0]), 1);
  return { ...input, name: addShape(rows, [1, -1, 0, 0]) };
};

/** The gate is x + 3, which saturates at 0 and 6 when it is quantized. */
export const addHardSwish = (graph, input, max) => {
  const bound = addConstant(graph, Uint8Array.of(1), []);
  const addend = { name: bound, scale: HARD_SWISH_BOUND, zeroPoint: 0 };
  const sum = addOperation(
    graph,
    'QLinearAdd',
    [input, addend],
    getEncoding(0, 2 * HARD_SWISH_BOUND),
  );
  const gate = { ...getEncoding(0, 1), name: sum.name };
  return addOperation(graph, 'QLinearMul', [input, gate], getEncoding(MIN_HARD_SWISH, max));
};

/** A scalar affine transform only changes the encoding. Convolutions pad with the zero point. */
export const applyAffine = (tensor, factor, addend) => {
  const scale = tensor.scale * factor;
  const zeroPoint = Math.min(MAX_LEVEL, Math.max(0, Math.round(tensor.zeroPoint - addend / scale)));
  return { ...tensor, scale, zeroPoint, offset: addend + scale * (zeroPoint - tensor.zeroPoint) };
};
