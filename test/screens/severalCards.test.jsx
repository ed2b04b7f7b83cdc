import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeFakeImage } from '../fakes/images';
import { pressButton, pressRole, readStoredState, renderApp } from '../support/renderApp';

async function pickGroupPhoto({ isBatch = false } = {}) {
  const services = await renderApp();
  await pressButton('Scan');
  if (isBatch) await pressRole('switch', 'Batch');
  services.imagePicker.queueImages([encodeFakeImage({ isGroup: true })]);
  await pressButton('From photos');
  return services;
}

async function openGroupCrop() {
  const services = await pickGroupPhoto();
  await screen.findByText('3 cards found');
  await fireEvent(screen.getByTestId('crop-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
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

test('a batch photo of several cards becomes one capture for each', async () => {
  await waitForCardImages(await pickGroupPhoto({ isBatch: true }), 3);
});
