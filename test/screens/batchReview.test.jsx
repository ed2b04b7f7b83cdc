import { act, screen, waitFor } from '@testing-library/react-native';
import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import { encodePersonPhotos } from '../fakes/peopleScanning';
import { buildContact } from '../fixtures/factories';
import { readContacts } from '../support/contactActions';
import { createDeferred } from '../support/createDeferred';
import { fillField, pressButton, readStoredState } from '../support/renderApp';
import { importImages, startBatch } from '../support/batchActions';

const LARGE_BATCH_WAIT = { timeout: 120_000 };

afterEach(() => jest.restoreAllMocks());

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
