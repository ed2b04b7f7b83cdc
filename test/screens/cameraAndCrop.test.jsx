import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { encodeFakeImage } from '../fakes/images';
import { pressButton, pressRole, renderApp } from '../support/renderApp';
import { openScanner, waitForReview } from '../support/scannerActions';

describe('camera', () => {
  test('a denied permission shows a message and Open Settings', async () => {
    const { linking } = await openScanner('denied');
    await screen.findByText('Camera access is off');

    await pressButton('Open Settings');

    expect(linking.openSettings).toHaveBeenCalled();
  });

  test('photos still work when the permission is denied', async () => {
    const { imagePicker } = await openScanner('denied');
    await screen.findByText('Camera access is off');
    imagePicker.queueImages();

    await pressButton('From photos');
    await pressButton('Confirm');

    expect(await waitForReview()).toHaveDisplayValue('Dana Reyes');
  });

  test('the permission is checked again on return from Settings', async () => {
    const { camera } = await openScanner('denied');
    await screen.findByText('Camera access is off');
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

    camera.setPermission('granted');
    await act(async () => listeners.forEach((listener) => listener('active')));

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('the models load while the camera is open', async () => {
    const { textRecognizer } = await renderApp();
    jest.spyOn(textRecognizer, 'load');

    await pressButton('Scan');

    expect(textRecognizer.load).toHaveBeenCalled();
  });

  test('the switch turns the torch on', async () => {
    await openScanner();

    await pressRole('switch', 'Torch');

    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  test('the camera is released when its screen loses focus', async () => {
    await openScanner();

    await pressButton('Take photo');

    await screen.findByText('Adjust crop');
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('the back swipe is off while cropping', async () => {
    await openScanner();

    await pressButton('Take photo');

    await screen.findByText('Adjust crop');
    expect(
      screen.container.queryAll(({ props }) => props.screenId?.startsWith('PhotoReview-'))[0],
    ).toHaveProp('gestureEnabled', false);
  });

  test('a corrupt image gives a clear message', async () => {
    const { imagePicker } = await openScanner();
    imagePicker.queueImages([new Uint8Array([1, 2, 3])]);

    await pressButton('From photos');

    expect(await screen.findByText('Can’t open this photo')).toBeOnTheScreen();
  });
});

describe('crop', () => {
  const BLUR_WARNING = 'This looks blurred. Move back a little';

  async function openCrop(photoOptions) {
    const { camera } = await openScanner();
    camera.queuePhoto(encodeFakeImage(photoOptions));
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Confirm' });
  }

  test('warns about a blurred photo', async () => {
    await openCrop({ isBlurred: true });

    expect(screen.getByText(BLUR_WARNING)).toBeOnTheScreen();
  });

  test('does not warn about a sharp photo', async () => {
    await openCrop();

    expect(screen.queryByText(BLUR_WARNING)).toBeNull();
  });

  test('a handle has the role that lets VoiceOver adjust it', async () => {
    await openCrop();

    await fireEvent(screen.getByTestId('crop-canvas'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });

    expect(screen.getByLabelText('Top left corner')).toHaveProp('accessibilityRole', 'adjustable');
  });
});
