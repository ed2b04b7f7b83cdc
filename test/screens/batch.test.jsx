import { act, screen, waitFor } from '@testing-library/react-native';
import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import { createFakeServices } from '../fakes';
import { encodeFakeImage } from '../fakes/images';
import { createPeopleScanning, encodePersonPhotos } from '../fakes/peopleScanning';
import { buildContact, buildTag } from '../fixtures/factories';
import { readContacts } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  restartApp,
} from '../support/renderApp';

const CORRUPT_IMAGE = new Uint8Array([1, 2, 3]);
const LARGE_BATCH_WAIT = { timeout: 120_000 };

async function startBatch({ records, ...overrides } = {}) {
  const services = await renderApp({
    records,
    services: createFakeServices({ ...createPeopleScanning(), ...overrides }),
  });
  await pressButton('Scan');
  await pressRole('switch', 'Batch');
  return services;
}

async function importImages(images, options) {
  const services = await startBatch(options);
  services.imagePicker.queueImages(images);
  await pressButton('From photos');
  await screen.findByText(`${images.length} cards`);
  await screen.findByText('All read');
  await pressButton('Review');
  return services;
}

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

test('60 ready cards are saved with one button', async () => {
  const services = await startBatch();
  services.imagePicker.queueImages(encodePersonPhotos(60));
  await pressButton('From photos');
  await screen.findByText('60 cards', {}, LARGE_BATCH_WAIT);
  await screen.findByText('All read', {}, LARGE_BATCH_WAIT);
  await pressButton('Review');

  await pressButton('Save 60 ready cards');

  await screen.findByText('Saved 60 contacts', {}, LARGE_BATCH_WAIT);
  expect(await readContacts(services)).toHaveLength(60);
}, 400_000);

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

test('a known contact is marked and left out of the ready cards', async () => {
  const contacts = [buildContact({ emails: ['anna.smith@northwind.com'] })];
  await importImages(encodePersonPhotos(2), { records: { contacts } });

  await screen.findByRole('button', { name: 'Anna Smith, Already a contact' });
  expect(screen.getByRole('button', { name: 'Save 1 ready card' })).toBeOnTheScreen();
});

test('a card scanned twice is saved once and its copy is left for review', async () => {
  const [photo] = encodePersonPhotos(1);
  await importImages([photo, photo]);

  await pressButton('Save 2 ready cards');

  expect(await screen.findByText('Saved 1 contact. 1 duplicate left to review')).toBeOnTheScreen();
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

test('a card with a flagged field is not offered for saving at once', async () => {
  const lines = [
    { text: 'Dana Reyes', top: 0.2, height: 0.13 },
    { text: 'dana@kestrelworks.com', top: 0.7, height: 0.06 },
  ];

  await importImages(encodePersonPhotos(2), { textRecognizer: createFixedTextRecognizer(lines) });

  expect(screen.queryByRole('button', { name: /ready card/ })).toBeNull();
});

describe('an event set after the import', () => {
  async function saveWithEvent(services) {
    await pressButton('Save 2 ready cards');
    await screen.findByText('Saved 2 contacts');
    return (await readContacts(services)).map(({ metAt }) => metAt);
  }

  async function setEvent(buttonName, metAt) {
    await pressButton(buttonName);
    await fillField('Event or place', metAt);
    await pressButton('Set');
  }

  test('on the list applies to the waiting cards', async () => {
    const services = await importImages(encodePersonPhotos(2));

    await setEvent('Add event', 'Summit');

    await screen.findByText('Met at Summit');
    expect(await saveWithEvent(services)).toEqual(['Summit', 'Summit']);
  });

  test('at the camera applies to the waiting cards', async () => {
    const services = await importImages(encodePersonPhotos(2));
    await pressButton('Back');

    await setEvent('Add an event', 'Summit');

    await pressButton('Review');
    expect(await saveWithEvent(services)).toEqual(['Summit', 'Summit']);
  });

  test('at the camera leaves the cards of an earlier event there', async () => {
    const services = await importImages(encodePersonPhotos(2));
    await setEvent('Add event', 'Summit');
    await pressButton('Back');

    await setEvent('Met at: Summit', 'Dinner');

    await pressButton('Review');
    expect(await saveWithEvent(services)).toEqual(['Summit', 'Summit']);
  });

  test('stays when its dialog is cancelled', async () => {
    await importImages(encodePersonPhotos(2));
    await setEvent('Add event', 'Summit');
    await pressButton('Change');
    await fillField('Event or place', 'Dinner');

    await pressButton('Cancel');

    expect(await screen.findByText('Met at Summit')).toBeOnTheScreen();
  });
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

describe('stepping through Review', () => {
  let services;

  beforeEach(async () => {
    services = await importImages(encodePersonPhotos(2));
    await pressButton('Review 2 cards');
    await screen.findByText('Card 1 of 2');
  });

  test('Save and next saves the card and shows the next one', async () => {
    await pressButton('Save and next');

    await screen.findByText('Card 2 of 2');
    expect(await readContacts(services)).toMatchObject([{ fullName: 'Anna Smith' }]);
  });

  test('Skip shows the next card and keeps this one', async () => {
    await pressButton('Skip');

    await screen.findByText('Card 2 of 2');
    expect((await readStoredState(services)).captures).toHaveLength(2);
  });

  test('Discard deletes the capture and its images', async () => {
    await pressButton('Discard');
    await screen.findByText('Discard this card?');
    await pressButton('Discard');

    await screen.findByText('Card 2 of 2');
    await waitFor(() =>
      expect(services.files.getFileUris(services.files.getDocumentUri('images'))).toHaveLength(2),
    );
  });

  test('Adjust crop stores the new corners', async () => {
    await pressButton('Adjust crop');
    await pressButton('Whole photo');
    await pressButton('Confirm');

    await screen.findByText('Card 1 of 2');
    expect((await readStoredState(services)).captures[0].corners[0]).toEqual([0, 0]);
  });

  test('cancelling a crop while it is read keeps the old corners', async () => {
    const [{ corners }] = (await readStoredState(services)).captures;
    const reading = createDeferred();
    const { recognize } = services.textRecognizer;
    jest
      .spyOn(services.textRecognizer, 'recognize')
      .mockImplementation((view) => reading.promise.then(() => recognize(view)));
    await pressButton('Adjust crop');
    await pressButton('Rotate');
    await pressButton('Confirm');

    await pressButton('Cancel');
    await act(async () => reading.resolve());

    const { files } = services;
    await waitFor(() => expect(files.getFileUris(files.getCacheUri('temporary'))).toEqual([]));
    expect((await readStoredState(services)).captures[0].corners).toEqual(corners);
  });

  test('saving an edited last card returns to the list without a question', async () => {
    await pressButton('Discard');
    await screen.findByText('Discard this card?');
    await pressButton('Discard');
    await screen.findByText('Card 2 of 2');
    await fillField('Company', 'Kestrel');

    await pressButton('Save and next');

    expect(await screen.findByLabelText('Search contacts')).toBeOnTheScreen();
  });
});
