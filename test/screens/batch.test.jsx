import { screen, waitFor } from '@testing-library/react-native';
import { encodeFakeImage } from '../fakes/images';
import { createPeopleScanning, encodePersonPhotos } from '../fakes/peopleScanning';
import { buildTag } from '../fixtures/factories';
import { readContacts } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  restartApp,
} from '../support/renderApp';
import { importImages, startBatch } from '../support/batchActions';

const CORRUPT_IMAGE = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

test('every card of a batch gets the event and its tags', async () => {
  const tag = buildTag();
  const services = await startBatch({ records: { tags: [tag] } });
  for (const name of ['Add an event', 'Add tag', 'Investor']) await pressButton(name);
  await fillField('Event or place', 'Harbour Summit');
  await pressButton('Set');
  services.imagePicker.queueImages(encodePersonPhotos(2));

  for (const name of ['From photos', 'Review', 'Save 2 ready cards']) await pressButton(name);

  await screen.findByText('Saved 2 contacts');
  const event = { metAt: 'Harbour Summit', tagIds: [tag.id] };
  expect(await readContacts(services)).toMatchObject([event, event]);
});

test('several photos picked in Single start a batch', async () => {
  const services = await startBatch();
  await pressRole('switch', 'Batch');
  services.imagePicker.queueImages(encodePersonPhotos(2));

  await pressButton('From photos');

  await screen.findByText('All read');
  expect(screen.getByText('2 cards')).toBeOnTheScreen();
});

describe('a blurred photo', () => {
  const BLUR_WARNING = 'This looks blurred. Move back a little';

  beforeEach(async () => {
    const { camera } = await startBatch();
    camera.queuePhoto(encodeFakeImage({ isBlurred: true }));
    await pressButton('Take photo');
  });

  test('is reported over the camera', async () => {
    expect(await screen.findByText(BLUR_WARNING)).toBeOnTheScreen();
  });

  test('is no longer reported after a sharp one', async () => {
    await screen.findByText(BLUR_WARNING);

    await pressButton('Take photo');

    await screen.findByText('2 cards');
    expect(screen.queryByText(BLUR_WARNING)).toBeNull();
  });

  test('leaves the batch when Retake is pressed over the camera', async () => {
    await pressButton('Retake');

    expect(await screen.findByText('Scan them all, then review')).toBeOnTheScreen();
  });

  test('can be retaken from the list', async () => {
    await pressButton('Review');

    for (const name of ['Retake Anna Smith', 'Take photo', 'Confirm']) await pressButton(name);

    expect(await screen.findByText('Ready to save · 1')).toBeOnTheScreen();
  });

  test('is not ready to save', async () => {
    await pressButton('Review');

    expect(await screen.findByText('To retake · 1')).toBeOnTheScreen();
  });
});

describe('after a failed model load', () => {
  const CAUSE = 'Cannot load the detection model: Out of memory';

  beforeEach(async () => {
    const scanning = createPeopleScanning();
    const recognize = jest.spyOn(scanning.textRecognizer, 'recognize');
    recognize.mockRejectedValue(new Error(CAUSE));
    await importImages(encodePersonPhotos(2), scanning);
    recognize.mockRestore();
  });

  test('a card shows the cause', async () => {
    await pressButton('Card 1, Couldn’t be read');

    await screen.findByText('No text found');
    expect(screen.getByText(CAUSE)).toBeOnTheScreen();
  });

  test('Try again reads one card', async () => {
    await pressButton('Card 1, Couldn’t be read');

    await pressButton('Try again');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Anna Smith');
  });

  test('Try all again reads every card', async () => {
    await pressButton('Try all again');

    expect(await screen.findByRole('button', { name: 'Save 2 ready cards' })).toBeOnTheScreen();
  });
});

test('the shutter does not wait for recognition', async () => {
  await startBatch(createPeopleScanning({ readableCount: 0 }));

  await pressButton('Take photo');
  await screen.findByText('1 card');
  await pressButton('Take photo');

  expect(await screen.findByText('2 cards')).toBeOnTheScreen();
});

test('a restart in the middle of a batch loses nothing', async () => {
  const services = await startBatch(createPeopleScanning({ readableCount: 1 }));
  services.imagePicker.queueImages(encodePersonPhotos(3));
  await pressButton('From photos');
  await screen.findByText('3 cards');
  await screen.findByText('1 read');

  await restartApp({ ...services, ...createPeopleScanning() });
  await pressButton('3 cards waiting for review');
  await pressButton('Save 3 ready cards');

  await screen.findByText('Saved 3 contacts');
  expect((await readContacts(services)).filter((contact) => contact.cardImageUri)).toHaveLength(3);
});

test('one unreadable image does not stop the rest', async () => {
  const services = await importImages([CORRUPT_IMAGE, ...encodePersonPhotos(2)]);

  const { captures } = await readStoredState(services);
  expect(captures.map(({ status }) => status)).toEqual(['failed', 'recognized', 'recognized']);
});

test('a photo that cannot be stored is reported and leaves no temporary file', async () => {
  const { files, imagePicker } = await startBatch();
  jest.spyOn(files, 'copy').mockRejectedValue(new Error('No space left on device'));
  imagePicker.queueImages(encodePersonPhotos(2));

  await pressButton('From photos');

  await screen.findByText(/^2 photos not added/);
  await waitFor(() => expect(files.getFileUris(files.getCacheUri('temporary'))).toEqual([]));
});

test('Try again reads a photo after a temporary failure', async () => {
  const scanning = createPeopleScanning();
  const decodeImage = jest.spyOn(scanning.imageProcessor, 'decodeImage');
  decodeImage.mockRejectedValueOnce(new Error('Out of memory'));
  await importImages(encodePersonPhotos(2), scanning);
  await pressButton('Card 1, Can’t open this photo');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Anna Smith');
});

describe('an import that stops after its first photo', () => {
  let services;

  beforeEach(async () => {
    services = await startBatch();
    const { copy } = services.files;
    jest
      .spyOn(services.files, 'copy')
      .mockImplementationOnce(copy)
      .mockImplementationOnce(() => createDeferred().promise);
    services.imagePicker.queueImages(encodePersonPhotos(3));
    await pressButton('From photos');
  });

  test('shows its total', async () => {
    expect(await screen.findByText('Added 1 of 3')).toBeOnTheScreen();
  });

  test('is reported after a restart', async () => {
    await screen.findByText('Added 1 of 3');

    await restartApp(services);

    expect(await screen.findByText(/^Deckle closed after adding 1 of 3 photos/)).toBeOnTheScreen();
  });
});
