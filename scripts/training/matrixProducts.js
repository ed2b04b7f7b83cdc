import { InferenceSession, Tensor } from 'onnxruntime-node';
import { addNode, createModel, createValueInfo, DataType, encodeModel } from '../models/graph';

const OPSET_VERSION = 13;

const createProduct = async (attributes) => {
  const model = createModel(OPSET_VERSION);
  const declareMatrix = (name) =>
    createValueInfo(name, DataType.FLOAT, [`${name}Rows`, `${name}Columns`]);
  model.graph.input = ['left', 'right'].map(declareMatrix);
  addNode(model.graph, 'Gemm', ['left', 'right'], attributes, 'product');
  model.graph.output = [declareMatrix('product')];
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });
  const createMatrix = (values, rowCount) =>
    new Tensor('float32', values, [rowCount, values.length / rowCount]);

  return async (left, leftRowCount, right, rightRowCount) => {
    const { product } = await session.run({
      left: createMatrix(left, leftRowCount),
      right: createMatrix(right, rightRowCount),
    });
    return product.data;
  };
};

/** Native products of row-major matrices, each called as `(A, rowCountOfA, B, rowCountOfB)`. */
export const createMatrixProducts = async () => ({
  multiply: await createProduct({}),
  multiplyLeftTransposed: await createProduct({ transA: 1 }),
  multiplyRightTransposed: await createProduct({ transB: 1 }),
});
