import detection from '../../assets/generated/detection.onnx';
import recognition from '../../assets/generated/recognition.onnx';

export const MODEL_ASSETS = { detection, recognition };
