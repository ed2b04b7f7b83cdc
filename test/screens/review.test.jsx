import { screen, waitFor } from '@testing-library/react-native';
import { createAppStore } from '../../app/store';
import { createFakeServices } from '../fakes';
import { buildScan } from '../fixtures/scans';
import { getFieldValue, readContacts } from '../support/contactActions';
import { fillField, pressButton, pressRole, renderApp } from '../support/renderApp';

const FIELDS = {
  fullName: 'Mara Lindqvist',
  jobTitle: 'Creative Director',
  company: 'Fieldnote',
  phones: ['+44 20 7946 0871'],
  emails: ['rnara@fieldnote.example'],
};
const MISREAD_EMAIL = {
  'emails.0': { reason: 'misread', alternatives: ['mara@fieldnote.example'] },
};

/** Starts the app on the batch list, with one card that was read as `scanValues`. */
async function openList(scanValues) {
  const services = createFakeServices();
  const store = createAppStore(services);
  await store.getState().load();
  services.imagePicker.queueImages();
  const [imageUri] = await services.imagePicker.pickImages();
  const scan = buildScan({ fields: FIELDS, ...scanValues });
  const changes = { status: 'recognized', scan };
  await store.getState().addCapture({ imageUri, cardImageUri: imageUri, changes });
  await renderApp({ services });
  await pressButton('1 card waiting for review');
  return services;
}

async function openReview(scanValues) {
  const services = await openList(scanValues);
  await pressButton('Review 1 card');
  await screen.findByLabelText('Full name');
  return services;
}

async function chooseLine(fieldLabel, text) {
  await pressButton(`Choose a line for ${fieldLabel.toLowerCase()}`);
  await pressRole('radio', text);
  await pressButton('Use line');
  await waitFor(() => expect(getFieldValue(fieldLabel)).toBe(text));
}

test('the batch list names what to check', async () => {
  await openList({ fieldEvidence: { ...MISREAD_EMAIL, jobTitle: { reason: 'ambiguous' } } });

  expect(await screen.findByText('Check title, email')).toBeOnTheScreen();
});

describe('a crop that may have left out text', () => {
  test('is named in the batch list', async () => {
    await openList({ omission: 'cutOff' });

    expect(await screen.findByText('Check crop')).toBeOnTheScreen();
  });

  test('is named in Review', async () => {
    await openReview({ omission: 'cutOff' });

    expect(screen.getByText(/^The crop may have left out some text/)).toBeOnTheScreen();
  });
});

describe('a flagged field', () => {
  beforeEach(() => openReview({ fieldEvidence: MISREAD_EMAIL }));

  test('comes first', () => {
    expect(screen.getAllByDisplayValue(/./)[0]).toHaveProp('aria-label', 'Email');
  });

  test('says which characters have low confidence', () => {
    expect(screen.getByText('“rn” could also be “m”.')).toBeOnTheScreen();
  });

  test('takes its alternative in one tap', async () => {
    await pressButton('Use mara@fieldnote.example');

    expect(['Email', 'Notes'].map(getFieldValue)).toEqual(['mara@fieldnote.example', '']);
  });
});

test('a list that probably lacks a value gets a flagged empty row', async () => {
  await openReview({ fieldEvidence: { phones: { reason: 'missing' } } });

  expect(screen.getByLabelText('Phone 2')).toHaveProp('accessibilityHint', 'Check this');
});

test('a value from a QR code says so until it is edited', async () => {
  await openReview({ fieldEvidence: { 'phones.0': { source: 'qr' } } });
  expect(screen.getByText('From QR')).toBeOnTheScreen();

  await fillField('Phone', '+44 20 7946 0872');

  expect(screen.queryByText('From QR')).toBeNull();
});

test('a line in an unreadable script is shown at its field', async () => {
  await openReview({
    fields: { ...FIELDS, fullName: '' },
    fieldEvidence: { fullName: { reason: 'unreadableScript', lineIndexes: [0] } },
  });

  expect(screen.getByText('Deckle can’t read this script')).toBeOnTheScreen();
  expect(screen.getByLabelText('The name as printed')).toBeOnTheScreen();
});

test('an added phone is saved', async () => {
  const services = await openReview();

  await pressButton('Add phone');
  await fillField('Phone 2', '+44 7700 900871');
  await pressButton('Save and next');

  await screen.findByText('All cards reviewed');
  expect((await readContacts(services))[0].phones).toEqual([...FIELDS.phones, '+44 7700 900871']);
});

test('an invalid value blocks saving and shows its error', async () => {
  await openReview();
  await fillField('Email', 'mara');

  await pressButton('Save and next');

  expect(await screen.findByText(/^Enter a full address/)).toBeOnTheScreen();
});

describe('the line chooser', () => {
  beforeEach(() =>
    openReview({
      fields: { ...FIELDS, notes: 'Harbour Studio · Since 1998' },
      lineValues: [
        [{ text: 'Fieldnote', kind: 'text', path: 'company' }],
        [
          { text: 'Harbour Studio', kind: 'text', path: null },
          { text: 'Since 1998', kind: 'text', path: null },
        ],
      ],
    }),
  );

  test('swaps one value of a line in the notes for the replaced value', async () => {
    await chooseLine('Company', 'Harbour Studio');

    expect(getFieldValue('Notes')).toBe('Since 1998\nFieldnote');
  });

  test('updates its captions', async () => {
    await chooseLine('Company', 'Harbour Studio');

    await pressButton('Choose a line for job title');

    const getCaption = (name) => screen.getByRole('radio', { name }).props.accessibilityHint;
    expect(['Harbour Studio', 'Fieldnote'].map(getCaption)).toEqual(['In company', 'In notes']);
  });
});
