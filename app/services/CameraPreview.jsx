import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { moveToTemporaryDirectory } from './temporaryFiles';

const PHOTO_QUALITY = 0.92;

/** Holds the camera for as long as it is mounted. Call `ref.takePhoto` only after `onReady`. */
const CameraPreview = ({ ref, isTorchOn, onReady, onError, style }) => {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { uri } = await cameraViewRef.current.takePictureAsync({ quality: PHOTO_QUALITY });
      return moveToTemporaryDirectory(uri);
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
};

export default CameraPreview;
