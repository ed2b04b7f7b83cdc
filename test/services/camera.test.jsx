import { expoModules } from './support/nativeModules';

import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from '../../app/services/camera';
import { files } from '../../app/services/files';
import { createCacheFile } from './support/cacheFiles';

const mockNativeView = { props: null, takePicture: jest.fn() };

jest.mock('expo-camera/build/ExpoCamera', () => {
  const { Component } = require('react');
  return class NativeCameraView extends Component {
    takePicture = mockNativeView.takePicture;
    render() {
      mockNativeView.props = this.props;
      return null;
    }
  };
});

test.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  expoModules.ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ status });
  expect(await camera.getPermission()).toBe(status);
});

test('returns the answer to the permission prompt', async () => {
  expoModules.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await camera.requestPermission()).toBe('denied');
});

test('uses the back camera without the barcode scanner', async () => {
  await render(<camera.Preview />);
  expect(mockNativeView.props).toMatchObject({ facing: 'back', barcodeScannerEnabled: false });
});

test('turns the torch on', async () => {
  await render(<camera.Preview isTorchOn />);
  expect(mockNativeView.props.enableTorch).toBe(true);
});

test('reports that the camera is ready', async () => {
  const onReady = jest.fn();
  await render(<camera.Preview onReady={onReady} />);
  mockNativeView.props.onCameraReady();
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a camera that fails to start as an Error', async () => {
  const onError = jest.fn();
  await render(<camera.Preview onError={onError} />);
  mockNativeView.props.onMountError({ nativeEvent: { message: 'Camera in use' } });
  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test('moves a photo to the temporary directory', async () => {
  const ref = createRef();
  mockNativeView.takePicture.mockResolvedValue({ uri: await createCacheFile('Camera/a.jpg') });
  await render(<camera.Preview ref={ref} />);
  expect(await ref.current.takePhoto()).toBe(files.getCacheUri('temporary/a.jpg'));
});

test('skips the re-encoding of the full-size photo', async () => {
  const ref = createRef();
  mockNativeView.takePicture.mockResolvedValue({ uri: await createCacheFile('Camera/b.jpg') });
  await render(<camera.Preview ref={ref} />);
  await ref.current.takePhoto();
  expect(mockNativeView.takePicture.mock.calls[0][0]).toMatchObject({ skipProcessing: true });
});

// The formulas of CameraSessionManager.swift and ExpoCameraView.kt, and a range of maximum zooms.
const { getZoomFactor, maxZooms } = Platform.select({
  ios: { getZoomFactor: (maxZoom, zoom) => maxZoom ** zoom, maxZooms: [16, 189] },
  android: { getZoomFactor: (maxZoom, zoom) => Math.max(1, maxZoom * zoom), maxZooms: [4, 30] },
});

test.each(maxZooms)(
  'magnifies as the guide assumes when the maximum zoom is %i',
  async (maxZoom) => {
    await render(<camera.Preview />);
    const zoomFactor = getZoomFactor(maxZoom, mockNativeView.props.zoom);
    expect(zoomFactor).toBeGreaterThanOrEqual(camera.minZoomFactor);
    expect(zoomFactor).toBeLessThan(1.5 * camera.minZoomFactor);
  },
);
