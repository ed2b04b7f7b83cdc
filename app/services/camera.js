import { Camera } from 'expo-camera';

import CameraPreview from './CameraPreview';

export const camera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Preview: CameraPreview,
};
