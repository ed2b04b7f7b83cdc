import { fireEvent, screen } from '@testing-library/react-native';
import { readContacts, scanPhoto, waitForDetailScreen } from '../support/contactActions';
import { fillField, pressButton, renderApp } from '../support/renderApp';

async function saveFirstScan(company) {
  const services = await renderApp();
  await scanPhoto();
  await screen.findByLabelText('Company');
  if (company) await fillField('Company', company);
  await pressButton('Save');
  await waitForDetailScreen();
  await pressButton('Back');
  return { services, contact: (await readContacts(services))[0] };
}

async function updateExisting(services) {
  await pressButton('Update existing');
  await waitForDetailScreen();
  return (await readContacts(services))[0];
}

async function openDuplicateDialog() {
  await scanPhoto();
  await pressButton('Save');
  await screen.findByText('You already have Dana Reyes');
}

test('a rescan shows both card images', async () => {
  await saveFirstScan();

  await openDuplicateDialog();

  expect(screen.getAllByLabelText(/^Card: /)).toHaveLength(2);
});

test('a rescan keeps a corrected company', async () => {
  const { services } = await saveFirstScan('Tern Freight');
  await openDuplicateDialog();

  expect((await updateExisting(services)).company).toBe('Tern Freight');
});

test('a rescan replaces the card image', async () => {
  const { services, contact } = await saveFirstScan();
  await openDuplicateDialog();

  expect((await updateExisting(services)).cardImageUri).not.toBe(contact.cardImageUri);
});

test('the user can keep the saved image', async () => {
  const { services, contact } = await saveFirstScan();
  await openDuplicateDialog();

  await fireEvent.press(screen.getByRole('checkbox', { name: /^Card image/ }));

  expect((await updateExisting(services)).cardImageUri).toBe(contact.cardImageUri);
});

test('details entered after a blank photo keep the saved image', async () => {
  const { services, contact } = await saveFirstScan();
  jest
    .spyOn(services.textRecognizer, 'recognize')
    .mockResolvedValue({ lines: [], skippedLineCount: 0 });
  await scanPhoto();
  await pressButton('Enter manually');
  await fillField('Full name', contact.fullName);
  await fillField('Company', contact.company);
  await pressButton('Save');

  expect((await updateExisting(services)).cardImageUri).toBe(contact.cardImageUri);
});
