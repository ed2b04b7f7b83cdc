import { screen, waitFor } from '@testing-library/react-native';
import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import {
  getFieldValue,
  readContacts,
  scanPhoto,
  waitForDetailScreen,
} from '../support/contactActions';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  restartApp,
} from '../support/renderApp';

const BACK_LINES = [
  { text: 'Northwind Ltd', top: 0.2, height: 0.07 },
  { text: 'user@example.com', top: 0.5, height: 0.06 },
  { text: '+44 20 7946 0000', top: 0.6, height: 0.06 },
  { text: 'www.northwind.com', top: 0.7, height: 0.06 },
];
const BOTH_IMAGES = { cardImageUri: expect.any(String), cardBackImageUri: expect.any(String) };

let services;

const setNextLines = (lines) =>
  jest
    .spyOn(services.textRecognizer, 'recognize')
    .mockImplementation(createFixedTextRecognizer(lines).recognize);

async function addBack(lines = BACK_LINES) {
  await screen.findByRole('button', { name: 'Add back' });
  setNextLines(lines);
  for (const name of ['Add back', 'Take photo', 'Confirm']) await pressButton(name);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull());
}

async function saveContact(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitForDetailScreen();
  return (await readContacts(services))[0];
}

beforeEach(async () => {
  services = await renderApp();
});
afterEach(() => jest.restoreAllMocks());

describe('in Review', () => {
  beforeEach(scanPhoto);

  test('both sides become one contact without doubled values', async () => {
    await addBack();

    expect(await saveContact()).toMatchObject({
      ...BOTH_IMAGES,
      phones: ['+44 20 7946 0000'],
      emails: ['user@example.com'],
      website: 'www.northwind.com',
      notes: '',
    });
  });

  test('a back does not restore a value that the user corrected', async () => {
    await fillField('Email', 'dana@northwind.com');

    await addBack();

    expect((await saveContact()).emails).toEqual(['dana@northwind.com']);
  });

  test('a back does not replace what the user typed', async () => {
    await fillField('Website', 'dana.example.com');

    await addBack();

    expect((await saveContact()).website).toBe('dana.example.com');
  });

  test('a back without text is kept as an image', async () => {
    await addBack([]);

    expect(await saveContact()).toMatchObject(BOTH_IMAGES);
  });

  test('removing the back removes its values', async () => {
    await addBack([...BACK_LINES, { text: 'M +44 7700 900871', top: 0.8, height: 0.06 }]);

    await pressButton('Show the whole back');
    await pressButton('Remove back');

    await screen.findByRole('button', { name: 'Add back' });
    expect(await saveContact()).toMatchObject({
      phones: ['+44 20 7946 0000'],
      website: '',
      cardBackImageUri: null,
    });
  });

  test('closing the camera keeps the edits', async () => {
    await fillField('Company', 'Kestrel');

    await pressButton('Add back');
    await pressButton('Close');

    expect(getFieldValue('Company')).toBe('Kestrel');
  });

  test('Update existing takes the back', async () => {
    await saveContact();
    await pressButton('Back');
    await scanPhoto();
    await addBack();
    await pressButton('Save');

    expect(await saveContact('Update existing')).toMatchObject(BOTH_IMAGES);
  });
});

describe('on a contact', () => {
  beforeEach(async () => {
    await scanPhoto();
    await fillField('Company', 'Tern Freight');
    await saveContact();
  });

  test('a back adds its new values and keeps a correction', async () => {
    await addBack();

    expect(await saveContact()).toMatchObject({
      ...BOTH_IMAGES,
      company: 'Tern Freight',
      website: 'www.northwind.com',
      notes: '',
    });
  });

  test('a back without text is shown without a review', async () => {
    await addBack([]);

    expect(await screen.findByLabelText('View the back full screen')).toBeOnTheScreen();
  });

  test('Edit removes an image', async () => {
    await addBack([]);
    await pressButton('Edit');

    await pressButton('Remove front image');

    expect(await saveContact()).toMatchObject({ ...BOTH_IMAGES, cardImageUri: null });
  });

  test('Edit replaces an image', async () => {
    const [{ cardImageUri }] = await readContacts(services);
    await pressButton('Edit');

    for (const name of ['Replace front image', 'Take photo', 'Confirm']) await pressButton(name);

    expect((await saveContact()).cardImageUri).not.toBe(cardImageUri);
  });
});

describe('in a batch', () => {
  beforeEach(async () => {
    await pressButton('Scan');
    await pressRole('switch', 'Batch');
    await pressButton('Take photo');
    await screen.findByText('All read');
  });

  async function takeBackPhoto() {
    setNextLines(BACK_LINES);
    await pressRole('switch', 'Back of previous card');
    await pressButton('Take photo');
    await screen.findByText('Back added to card 1');
  }

  async function saveAfterRestart() {
    await restartApp(services);
    for (const name of ['1 card waiting for review', 'Review 1 card', 'Save and next']) {
      await pressButton(name);
    }
    await screen.findByText('All cards reviewed');
    return readContacts(services);
  }

  test('"Back of previous card" joins that card, across a restart', async () => {
    await takeBackPhoto();

    expect(await saveAfterRestart()).toMatchObject([
      { ...BOTH_IMAGES, website: 'www.northwind.com' },
    ]);
  });

  test('a back added in Review survives a restart', async () => {
    await pressButton('Review');
    await pressButton('Review 1 card');

    await addBack();

    expect(await saveAfterRestart()).toMatchObject([BOTH_IMAGES]);
  });

  test('discarding a card discards its back', async () => {
    await takeBackPhoto();
    for (const name of ['Review', 'Review 1 card']) await pressButton(name);
    await screen.findByLabelText('Full name');

    await pressButton('Discard');
    await screen.findByText('Discard this card?');
    await pressButton('Discard');

    await screen.findByText('All cards reviewed');
    expect((await readStoredState(services)).captures).toEqual([]);
  });
});
