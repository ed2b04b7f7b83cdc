import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../app/App';
import { createFakeServices } from '../fakes';
import { listImages, pressButton, readStoredState, restartApp } from '../support/renderApp';
import { createJpegBytes } from '../support/testStore';

const TITLE = 'Deckle found 2 images without details';

/** Starts the app with empty storage and two stored images. */
async function startAfterStorageReset() {
  const services = createFakeServices();
  for (const name of ['dana', 'sam']) {
    const uri = services.files.getDocumentUri(`images/${name}.jpg`);
    await services.files.writeBytes(uri, createJpegBytes(name));
  }
  await render(<App services={services} />);
  await screen.findByText(TITLE);
  return services;
}

test('Scan again adds the images to the pending scans', async () => {
  const services = await startAfterStorageReset();

  await pressButton('Scan again');

  await screen.findAllByRole('tab');
  expect((await readStoredState(services)).captures).toHaveLength(2);
});

test('Later opens the app and asks again at the next start', async () => {
  const services = await startAfterStorageReset();

  await pressButton('Later');
  await screen.findAllByRole('tab');
  await restartApp(services);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('Discard deletes the images after a confirmation', async () => {
  const services = await startAfterStorageReset();

  await pressButton('Discard');
  await pressButton('Delete');

  await waitFor(async () => expect(await listImages(services)).toEqual([]));
});
