import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createValueInfo, DataType, encodeModel, setOutputs } from '../models/graph';
import {
  addFeatures,
  addPrior,
  FEATURE_COUNT,
  loadStockRecognizer,
} from '../models/stockRecognizer';
import { pickTrainingConditions } from './captureConditions';
import { getFontDirectories } from './fontLibrary';
import { designTrainingLine } from './lineDesign';
import { createLineRenderer } from './lineRenderer';

/** Returns an async function that renders a line and runs the frozen network on it. */
export const createLineSource = async () => {
  const { fontLibrary, renderLine } = await createLineRenderer(getFontDirectories());
  const { model, characters } = await loadStockRecognizer();
  const outputNames = [addFeatures(model.graph), addPrior(model.graph, characters)];
  const dimensions = ['lineCount', 'stepCount', 'channelCount'];
  setOutputs(
    model.graph,
    outputNames.map((name) => createValueInfo(name, DataType.FLOAT, dimensions)),
  );
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });

  return async (random) => {
    const design = designTrainingLine(random, fontLibrary);
    const { data, width, height } = renderLine(random, design, pickTrainingConditions(random));
    const outputs = await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
    const [features, prior] = outputNames.map((name) => outputs[name].data);
    return { label: design.label, stepCount: features.length / FEATURE_COUNT, features, prior };
  };
};
