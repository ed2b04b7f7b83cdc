import { Camera } from 'expo-camera';

import CameraPreview from './CameraPreview';
import { CAMERA_ZOOM } from './cameraZoom';

export const camera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  minZoomFactor: CAMERA_ZOOM.minFactor,
  Preview: CameraPreview,
};
