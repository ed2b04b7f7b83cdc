import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { CAMERA_ZOOM } from './cameraZoom';
import { moveToTemporaryDirectory } from './temporaryFiles';

// Without `skipProcessing`, Android decodes and re-encodes the full-size photo. iOS ignores it.
const PICTURE_OPTIONS = { quality: 0.92, skipProcessing: true };

/** Holds the camera for as long as it is mounted. Call `ref.takePhoto` only after `onReady`. */
const CameraPreview = ({ ref, isTorchOn, onReady, onError, style }) => {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { uri } = await cameraViewRef.current.takePictureAsync(PICTURE_OPTIONS);
      return moveToTemporaryDirectory(uri);
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      zoom={CAMERA_ZOOM.setting}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
};

export default CameraPreview;
