import cjk from '../../assets/generated/cjk.onnx';
import detection from '../../assets/generated/detection.onnx';
import recognition from '../../assets/generated/recognition.onnx';
import scripts from '../../assets/generated/scripts.onnx';

export const MODEL_ASSETS = { detection, recognition, scripts, cjk };
