import { InferenceSession, Tensor } from 'onnxruntime-node';
import { getFullFrameCorners } from '../../app/scanning/geometry';
import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { createRandomScene } from '../../dev/cards/randomScene';
import { getCardCorners, renderCardPhoto } from '../../dev/cards/renderCardPhoto';
import { loadSkia } from '../../dev/node/skia';
import { loadFloatDetector } from '../models/detectionModel';
import { createValueInfo, DataType, encodeModel, setOutputs } from '../models/graph';
import { startsWithHardSwish } from '../models/quantizeModel';
import { loadStockRecognizer } from '../models/stockRecognizer';
import { writeWeights } from '../models/weightsFile';
import { createTrainingRenderer } from './lineSource';
import { createRandom } from './random';

const LINE_COUNT = 40;
const PHOTO_COUNT = 12;
const PHOTO_SIZE = { width: 448, height: 320 };
// The share of a tensor's values that may saturate at each end. Clipping them makes the steps finer.
const SATURATED_SHARE = 1e-5;
// Channel means vary more between photos than the calibration images show.
const POOLED_RANGE_FACTOR = 1.5;

// The outputs of the first and the last quantized node. Rounding the first activated convolution,
// or the recognizer's last, changes the features more than rounding all those between.
const RECOGNITION_RANGE = ['p2o.Add.11', 'p2o.Add.219'];
const DETECTION_RANGE = ['p2o.Add.11', 'conv2d_497.tmp_0'];

/** Leaves out what `quantizeModel` merges into a convolution, and the layers on pooled values. */
const listQuantizedNodes = ({ node: allNodes }, outputRange) => {
  const nodes = allNodes.filter(({ opType }) => opType !== 'Constant');
  const [start, end] = outputRange.map((name) =>
    nodes.findIndex(({ output }) => output[0] === name),
  );
  const pooledNames = new Set();
  return nodes.filter((node, index) => {
    const isPooled = pooledNames.has(node.input[0]);
    if (isPooled || node.opType === 'GlobalAveragePool') pooledNames.add(node.output[0]);
    const isActivation = [1, 2].some(
      (offset) =>
        index >= offset &&
        startsWithHardSwish(nodes.slice(index - offset + 1), nodes[index - offset]),
    );
    return index >= start && index <= end && !isPooled && !isActivation && !node.affine;
  });
};

/** Returns the range of the values of `tensors`, without `saturatedShare` of them at each end. */
const measureRange = (tensors, saturatedShare) => {
  const valueCount = tensors.reduce((sum, { size }) => sum + size, 0);
  const rank = Math.floor(saturatedShare * valueCount);
  return [-1, 1].map((sign) => {
    const largest = Array(rank + 1).fill(-Infinity);
    for (const { data } of tensors) {
      for (let index = 0; index < data.length; index += 1) {
        if (sign * data[index] <= largest[0]) continue;
        largest[0] = sign * data[index];
        largest.sort((first, second) => first - second);
      }
    }
    return sign * largest[0];
  });
};

const measureChannelMeans = (tensors) => {
  const means = new Float64Array(tensors[0].dims[1]);
  for (const { data } of tensors) {
    const planeSize = data.length / means.length;
    for (let index = 0; index < data.length; index += 1) {
      means[Math.floor(index / planeSize)] += data[index] / planeSize / tensors.length;
    }
  }
  return means;
};

/** Runs the float `model` on `images` and resolves to the calibration for `quantizeModel`. */
const calibrateModel = async (model, outputRange, images) => {
  const nodes = listQuantizedNodes(model.graph, outputRange);
  const names = new Set(nodes.flatMap(({ input, output }) => [input[0], output[0]]));
  const declareTensor = (name) =>
    createValueInfo(name, DataType.FLOAT, [1, ...['C', 'H', 'W'].map((axis) => name + axis)]);
  setOutputs(model.graph, [...names].map(declareTensor));
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });
  const results = [];
  for (const { data, width, height } of images) {
    results.push(await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) }));
  }
  const measureNode = ({ opType, input, output }) => {
    const [inputs, outputs] = [input[0], output[0]].map((name) =>
      results.map((result) => result[name]),
    );
    const factor = opType === 'GlobalAveragePool' ? POOLED_RANGE_FACTOR : 1;
    const range = measureRange(outputs, SATURATED_SHARE).map((bound) => factor * bound);
    return Float32Array.of(...range, ...measureRange(inputs, 0), ...measureChannelMeans(inputs));
  };
  return Object.fromEntries(nodes.map((node) => [node.output[0], measureNode(node)]));
};

const renderLines = async () => {
  const renderLine = await createTrainingRenderer();
  const random = createRandom('calibration');
  return Array.from(
    { length: LINE_COUNT },
    (_, index) => renderLine(random, index % 2 === 0 ? 'scripts' : 'latin').pixels,
  );
};

/** Most images are the card alone, as the app crops it. The others include its background. */
const renderPhotos = async () => {
  const imageProcessor = createImageProcessor({ skia: await loadSkia() });
  const photos = [];
  for (let seed = 0; seed < PHOTO_COUNT; seed += 1) {
    const scene = createRandomScene(seed);
    const image = await imageProcessor.decodeImage(await renderCardPhoto(scene));
    const corners = seed % 4 === 0 ? getFullFrameCorners(image) : getCardCorners(scene);
    photos.push(image.readPixels({ corners, ...PHOTO_SIZE }));
    image.dispose();
  }
  return photos;
};

/** Measures and writes the value ranges with which the model build quantizes both networks. */
const calibrateModels = async () => {
  await writeWeights(
    'detectionCalibration',
    await calibrateModel(await loadFloatDetector(), DETECTION_RANGE, await renderPhotos()),
  );
  await writeWeights(
    'recognitionCalibration',
    await calibrateModel(await loadStockRecognizer(), RECOGNITION_RANGE, await renderLines()),
  );
};

calibrateModels().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
