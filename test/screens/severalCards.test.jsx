import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeFakeImage } from '../fakes/images';
import {
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function pickGroupPhoto({ isBatch = false } = {}) {
  const services = await renderApp();
  await pressButton('Scan');
  if (isBatch) await pressRole('switch', 'Batch');
  services.imagePicker.queueImages([encodeFakeImage({ isGroup: true })]);
  await pressButton('From photos');
  return services;
}

async function layOutCanvas() {
  await fireEvent(await screen.findByTestId('crop-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
}

async function openGroupCrop() {
  const services = await pickGroupPhoto();
  await layOutCanvas();
  return services;
}

const waitForCardImages = (services, count) =>
  waitFor(async () => {
    const { captures } = await readStoredState(services);
    expect(new Set(captures.map(({ cardImageUri }) => cardImageUri).filter(Boolean)).size).toBe(
      count,
    );
    expect(captures).toHaveLength(count);
  });

test('the cards that are kept join the batch, each with its own image', async () => {
  const services = await openGroupCrop();

  await pressRole('checkbox', 'Card 2');
  await pressButton('Confirm 2 cards');

  await waitForCardImages(services, 2);
});

test('only the selected card shows its handles', async () => {
  await openGroupCrop();
  expect(screen.queryByLabelText('Top left corner')).toBeNull();

  await pressButton('Adjust card 3');

  expect(screen.getAllByLabelText('Top left corner')).toHaveLength(1);
});

test('a card that was missed can be added', async () => {
  const services = await openGroupCrop();

  await pressButton('Add card');
  await pressButton('Confirm 4 cards');

  await waitForCardImages(services, 4);
});

test('a single kept card goes to Review', async () => {
  await openGroupCrop();

  for (const name of ['Card 1', 'Card 3']) await pressRole('checkbox', name);
  await pressButton('Confirm 1 card');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dana Reyes');
});

test('Whole photo treats the photo as one card', async () => {
  await openGroupCrop();

  await pressButton('Whole photo');

  expect(await screen.findByText('Adjust crop')).toBeOnTheScreen();
});

test('cards can be outlined in a photo in which none was found', async () => {
  const services = await renderApp();
  services.imagePicker.queueImages([encodeFakeImage()]);
  for (const name of ['Scan', 'From photos']) await pressButton(name);

  for (const name of ['Add card', 'Add card', 'Confirm 2 cards']) await pressButton(name);

  await waitForCardImages(services, 2);
});

describe('in a batch', () => {
  const ROW_LABEL = '3 cards found, Check that none is missing';

  async function queueGroupPhoto() {
    const services = await pickGroupPhoto({ isBatch: true });
    await screen.findByText('3 cards found');
    return services;
  }

  async function queueGroupPhotoAsBack() {
    const services = await renderApp();
    await pressButton('Scan');
    await pressRole('switch', 'Batch');
    await pressButton('Take photo');
    await screen.findByText('All read');
    await pressRole('switch', 'Back of previous card');
    services.imagePicker.queueImages([encodeFakeImage({ isGroup: true })]);
    await pressButton('From photos');
    await screen.findByText('3 cards found');
    return services;
  }

  test('the original photo is kept until its outlines are confirmed', async () => {
    const services = await queueGroupPhoto();

    const [capture] = (await readStoredState(services)).captures;

    expect(await services.files.readBytes(services.files.getDocumentUri(capture.photoUri))).toEqual(
      encodeFakeImage({ isGroup: true }),
    );
  });

  test('each confirmed outline becomes a capture', async () => {
    const services = await queueGroupPhoto();

    for (const name of ['Check', 'Confirm 3 cards']) await pressButton(name);

    await waitForCardImages(services, 3);
  });

  test('a missed card can be added after a restart', async () => {
    const services = await queueGroupPhoto();
    await restartApp(services);

    for (const name of ['3 cards waiting for review', ROW_LABEL, 'Add card', 'Confirm 4 cards']) {
      await pressButton(name);
    }

    await waitForCardImages(services, 4);
  });

  test('Cancel leaves the photo waiting', async () => {
    await queueGroupPhoto();
    for (const name of ['Review', ROW_LABEL]) await pressButton(name);
    await screen.findByText('Confirm 3 cards');

    await pressButton('Cancel');

    expect(await screen.findByLabelText(ROW_LABEL)).toBeOnTheScreen();
  });

  test('the photo can be discarded', async () => {
    const services = await queueGroupPhoto();
    await pressButton('Check');
    await screen.findByText('Confirm 3 cards');

    for (const name of ['Discard photo', 'Discard']) await pressButton(name);

    await waitForCardImages(services, 0);
  });

  test('a back that shows several cards keeps its front from being saved unseen', async () => {
    await queueGroupPhotoAsBack();

    await pressButton('Review');

    await screen.findByLabelText(ROW_LABEL);
    expect(screen.queryByLabelText('Save 1 ready card')).toBeNull();
  });

  test('the one card that is kept of such a back stays the back', async () => {
    const services = await queueGroupPhotoAsBack();
    await pressButton('Check');
    await layOutCanvas();

    for (const name of ['Card 1', 'Card 3']) await pressRole('checkbox', name);
    await pressButton('Confirm 1 card');

    await screen.findByLabelText('Full name');
    const [front, back] = (await readStoredState(services)).captures;
    expect(back).toMatchObject({ frontId: front.id, status: 'recognized' });
  });
});
