import { screen, waitFor } from '@testing-library/react-native';
import { getToday } from '../../app/utils/dates';
import { createFixedTextRecognizer } from '../../dev/fixedTextRecognizer';
import { createFakeServices } from '../fakes';
import {
  getFieldValue,
  readContacts,
  scanPhoto,
  waitForDetailScreen,
} from '../support/contactActions';
import { fillField, pressButton, pressRole, renderApp, restartApp } from '../support/renderApp';
import { openScanner, waitForReview } from '../support/scannerActions';

const getTemporaryUris = ({ files }) => files.getFileUris(files.getCacheUri('temporary'));

async function scanToReview(overrides) {
  const services = await renderApp({ services: createFakeServices(overrides) });
  await scanPhoto();
  await waitForReview();
  return services;
}

describe('review', () => {
  test('prefills the name, title, company, phone and email', async () => {
    await scanToReview();

    expect(['Full name', 'Job title', 'Company', 'Phone', 'Email'].map(getFieldValue)).toEqual([
      'Dana Reyes',
      'Product Manager',
      'Northwind Ltd',
      '+44 20 7946 0000',
      'user@example.com',
    ]);
  });

  test('recognition runs before Confirm and is not repeated', async () => {
    const { textRecognizer } = await openScanner();
    const recognize = jest.spyOn(textRecognizer, 'recognize');
    await pressButton('Take photo');
    await waitFor(() => expect(recognize).toHaveBeenCalled());
    const callCount = recognize.mock.calls.length;

    await pressButton('Confirm');

    await waitForReview();
    expect(recognize).toHaveBeenCalledTimes(callCount);
  });

  test('the line chooser fills a field with another line', async () => {
    await scanToReview();

    await pressButton('Choose a line for company');
    await pressRole('radio', 'Product Manager');
    await pressButton('Use line');

    await waitFor(() => expect(getFieldValue('Company')).toBe('Product Manager'));
  });

  test('the line chooser adds a line to the notes', async () => {
    await scanToReview();
    await fillField('Notes', 'Wants a demo');

    await pressButton('Choose a line for notes');
    await pressRole('checkbox', 'Northwind Ltd');
    await pressButton('Use line');

    await waitFor(() => expect(getFieldValue('Notes')).toBe('Wants a demo\nNorthwind Ltd'));
  });

  test('a flagged field is marked until it is edited', async () => {
    const lines = [
      { text: 'Dana Reyes', top: 0.2, height: 0.13 },
      { text: 'dana@kestrelworks.com', top: 0.7, height: 0.06 },
    ];
    await scanToReview({ textRecognizer: createFixedTextRecognizer(lines) });
    expect(screen.getByLabelText('Company')).toHaveProp('accessibilityHint', 'Check this');

    await fillField('Company', 'Kestrel Works');

    expect(screen.getByLabelText('Company')).not.toHaveProp('accessibilityHint');
  });

  test('a saved scan is there after a restart, with its image, raw text and today’s date', async () => {
    const services = await scanToReview();
    await pressButton('Save');
    await waitForDetailScreen();

    await restartApp(services);

    await screen.findByText('Dana Reyes');
    const [contact] = await readContacts(services);
    expect(contact).toMatchObject({
      metOn: getToday(),
      rawText: expect.stringContaining('Northwind Ltd'),
    });
    expect(
      await services.files.getSize(services.files.getDocumentUri(contact.cardImageUri)),
    ).toBeGreaterThan(0);
  });

  test('Back from the saved contact leads to the list', async () => {
    await scanToReview();
    await fillField('Company', 'Kestrel');
    await pressButton('Save');
    await waitForDetailScreen();

    await pressButton('Back');

    expect(await screen.findByLabelText('Search contacts')).toBeOnTheScreen();
  });

  test('Discard returns to the list and deletes the temporary files', async () => {
    const services = await scanToReview();

    await pressButton('Discard');

    await screen.findByText('No contacts yet');
    await waitFor(() => expect(getTemporaryUris(services)).toEqual([]));
  });

  test('the event of the pill is shown in Review', async () => {
    await openScanner();
    await pressButton('Add an event');
    await fillField('Event or place', 'Harbour Summit');
    await pressButton('Set');

    await pressButton('Take photo');
    await pressButton('Confirm');

    expect(await screen.findByLabelText('Met at')).toHaveDisplayValue('Harbour Summit');
  });
});

describe.each([
  ['a blank wall', 'No text found — try better light', () => createFixedTextRecognizer([])],
  [
    'a model that fails to load',
    'No text found',
    () => ({
      load: () => Promise.reject(new Error('No model')),
      recognize: () => Promise.reject(new Error('No model')),
    }),
  ],
])('%s', (_, title, createRecognizer) => {
  beforeEach(async () => {
    await renderApp({ services: createFakeServices({ textRecognizer: createRecognizer() }) });
    await scanPhoto();
    await screen.findByText(title);
  });

  test('offers Retake', async () => {
    await pressButton('Retake');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('offers Enter manually', async () => {
    await pressButton('Enter manually');

    expect(await waitForReview()).toHaveDisplayValue('');
  });
});

describe('after a failed model load', () => {
  const CAUSE = 'Cannot load the detection model: Out of memory';
  let recognize;

  beforeEach(async () => {
    const { textRecognizer } = await renderApp();
    recognize = jest.spyOn(textRecognizer, 'recognize').mockRejectedValue(new Error(CAUSE));
    await scanPhoto();
    await screen.findByText('No text found');
  });

  test('the cause is shown', () => {
    expect(screen.getByText(CAUSE)).toBeOnTheScreen();
  });

  test('Try again reads the same photo', async () => {
    recognize.mockRestore();

    await pressButton('Try again');

    expect(await waitForReview()).toHaveDisplayValue('Dana Reyes');
  });
});
