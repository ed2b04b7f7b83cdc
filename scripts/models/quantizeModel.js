import { readConstant } from './graph';
import {
  addConcatenation,
  addConvolution,
  addDequantization,
  addHardSwish,
  addOperation,
  addQuantization,
  addUpsampling,
  applyAffine,
  DOMAIN,
  getEncoding,
  HARD_SWISH_BOUND,
} from './integerOperators';

/** Returns true if `nodes` start with a fused hard swish of the output of `convolution`. */
export const startsWithHardSwish = ([gate, product], convolution) =>
  gate?.opType === 'HardSigmoid' && product.input.includes(convolution.output[0]);

/**
 * Replaces the nodes of a fused model with 8-bit operators. `calibration` names them by their
 * output, and holds [minOutput, maxOutput, minInput, maxInput, ...meanInputByChannel] for each.
 * Every float tensor stays available; `setOutputs` removes the unused ones.
 */
export const quantizeModel = ({ graph, opsetImport }, calibration) => {
  opsetImport.push({ domain: DOMAIN, version: 1 });
  const pendingNodes = graph.node.filter(({ opType }) => opType !== 'Constant');
  graph.node = graph.node.filter(({ opType }) => opType === 'Constant');
  const tensorByName = new Map();

  const registerTensor = ({ output: [name] }, tensor) => {
    tensorByName.set(name, tensor);
    addDequantization(graph, tensor, name);
  };

  const quantizeNode = (node, [minOutput, maxOutput, minInput, maxInput, ...inputMeans]) => {
    const [inputName, otherName] = node.input;
    const input =
      tensorByName.get(inputName) ??
      addQuantization(graph, inputName, getEncoding(minInput, maxInput));
    const encoding = getEncoding(minOutput, maxOutput);
    if (startsWithHardSwish(pendingNodes, node)) {
      const max = Math.max(HARD_SWISH_BOUND, maxOutput);
      const output = addConvolution(
        graph,
        node,
        input,
        inputMeans,
        getEncoding(-HARD_SWISH_BOUND, max),
      );
      const [, product] = pendingNodes.splice(0, 2);
      registerTensor(product, addHardSwish(graph, output, max));
      return;
    }
    const addByOpType = {
      Conv: () => addConvolution(graph, node, input, inputMeans, encoding),
      Add: () => addOperation(graph, 'QLinearAdd', [input, tensorByName.get(otherName)], encoding),
      // The other factor is the gate of a squeeze-and-excitation block, which stays in float.
      Mul: () =>
        addOperation(
          graph,
          'QLinearMul',
          [input, addQuantization(graph, otherName, getEncoding(0, 1))],
          encoding,
        ),
      GlobalAveragePool: () => ({
        ...addOperation(
          graph,
          'QLinearGlobalAveragePool',
          [input],
          getEncoding(minOutput - input.offset, maxOutput - input.offset),
          { channels_last: 1 },
        ),
        offset: input.offset,
      }),
      Resize: () =>
        addUpsampling(
          graph,
          input,
          readConstant(graph, node.input[2]).values[3],
          inputMeans.length,
        ),
      Concat: () =>
        addConcatenation(
          graph,
          node.input.map((name) => tensorByName.get(name)),
          encoding,
        ),
    };
    registerTensor(node, addByOpType[node.opType]());
  };

  while (pendingNodes.length > 0) {
    const node = pendingNodes.shift();
    const input = tensorByName.get(node.input[0]);
    if (node.output[0] in calibration) {
      quantizeNode(node, calibration[node.output[0]]);
    } else if (input && node.affine?.scale > 0) {
      registerTensor(node, applyAffine(input, node.affine.scale, node.affine.offset));
    } else {
      graph.node.push(node);
    }
  }
};
