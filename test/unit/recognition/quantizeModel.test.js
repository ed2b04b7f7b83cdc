import { InferenceSession, Tensor } from 'onnxruntime-node';
import { getFullFrameCorners } from '../../../app/scanning/geometry';
import { createImageProcessor } from '../../../app/scanning/imageProcessor';
import { renderCard } from '../../../dev/cards/renderCard';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';
import { loadSkia } from '../../../dev/node/skia';
import { buildDetectionModel, loadFloatDetector } from '../../../scripts/models/detectionModel';
import { encodeModel, setOutputs } from '../../../scripts/models/graph';

const SIZE = { width: 448, height: 256 };

async function runDetector(modelBytes, { data }) {
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  const outputs = await session.run({
    pixels: new Tensor('uint8', data, [1, SIZE.height, SIZE.width, 4]),
  });
  return Object.values(outputs)[0].data;
}

test('the quantized detector marks the same text as the float one', async () => {
  const image = await createImageProcessor({ skia: await loadSkia() }).decodeImage(
    await renderCard(SAMPLE_CARD),
  );
  const pixels = image.readPixels({ corners: getFullFrameCorners(image), ...SIZE });
  const floatModel = await loadFloatDetector();
  setOutputs(floatModel.graph, floatModel.graph.output);

  const probabilities = await runDetector(encodeModel(floatModel), pixels);
  const mask = await runDetector(await buildDetectionModel(), pixels);

  const expectedMask = Uint8Array.from(probabilities, (probability) => probability > 0.3);
  const differenceCount = mask.filter((value, index) => value !== expectedMask[index]).length;
  expect(differenceCount / expectedMask.filter(Boolean).length).toBeLessThan(0.1);
});
