import { act, screen, waitFor } from '@testing-library/react-native';
import { buildContact } from '../fixtures/factories';
import { readContacts } from '../support/contactActions';
import { pressButton, renderApp, restartApp, selectTab } from '../support/renderApp';

const VCARD = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ida Moss\nEMAIL:ida@example.com\nEND:VCARD';
const RECORDS = { contacts: [buildContact({ fullName: 'Ida Moss', emails: ['ida@example.com'] })] };

async function pickFromEmptyList(content) {
  const services = await renderApp();
  services.documentPicker.queueFile(content);
  await pressButton('Import');
  return services;
}

async function undoImport() {
  await pressButton('Undo');
  await pressButton('Undo import');
  await screen.findByText('Import undone');
}

test('imports a .vcf file from the empty list', async () => {
  await pickFromEmptyList(VCARD);

  await pressButton('Import 1 contact');

  expect(await screen.findByRole('button', { name: /^Ida Moss/ })).toBeOnTheScreen();
});

test('saves nothing before the preview is confirmed', async () => {
  const services = await pickFromEmptyList(VCARD);

  await screen.findByLabelText('1 new');

  expect(await readContacts(services)).toEqual([]);
});

test('undoes an import', async () => {
  const services = await pickFromEmptyList(VCARD);
  await pressButton('Import 1 contact');

  await undoImport();

  expect(await readContacts(services)).toEqual([]);
});

test('applies a changed column', async () => {
  const services = await pickFromEmptyList('Name,Shop\nIda Moss,Tern');

  await pressButton('Shop: Add to notes');
  await pressButton('Company');
  await pressButton('Continue');
  await pressButton('Import 1 contact');

  await screen.findByText('Imported 1 contact');
  expect(await readContacts(services)).toMatchObject([{ company: 'Tern', notes: '' }]);
});

test('asks about an ambiguous date', async () => {
  const services = await pickFromEmptyList('Name,Date Met\nIda Moss,03/04/2026');

  await pressButton('4 Mar 2026');
  await pressButton('Continue');
  await pressButton('Import 1 contact');

  await screen.findByText('Imported 1 contact');
  expect(await readContacts(services)).toMatchObject([{ metOn: '2026-03-04' }]);
});

test('explains a file that it cannot read', async () => {
  await pickFromEmptyList('Name,Email');

  expect(await screen.findByText(/The file holds no contacts/)).toBeOnTheScreen();
});

test('counts a saved contact as already here, from Settings', async () => {
  const { documentPicker } = await renderApp({ records: RECORDS });
  documentPicker.queueFile(VCARD);

  await selectTab('Settings');
  await pressButton(/^Import contacts/);

  expect(await screen.findByLabelText('1 already here')).toBeOnTheScreen();
});

test('imports from the new contact form', async () => {
  const { documentPicker } = await renderApp();
  documentPicker.queueFile(VCARD);

  await pressButton('Add');
  await pressButton('Import contacts from a file');

  expect(await screen.findByLabelText('1 new')).toBeOnTheScreen();
});

test('previews a file that another app opens', async () => {
  const { openedFiles } = await renderApp();

  await act(() => openedFiles.openFile(VCARD));

  expect(await screen.findByLabelText('1 new')).toBeOnTheScreen();
});

test('names the file above its columns', async () => {
  const { documentPicker } = await renderApp();
  documentPicker.queueFile('Name\nIda Moss', 'old-cards.csv');

  await pressButton('Import');

  expect(await screen.findByText('old-cards.csv')).toBeOnTheScreen();
});

test('an import can be undone after a restart', async () => {
  const services = await pickFromEmptyList(VCARD);
  await pressButton('Import 1 contact');
  await screen.findByText('Imported 1 contact');
  await restartApp(services);

  await undoImport();

  expect(await readContacts(services)).toEqual([]);
});

test('dismissing the notice keeps the contacts', async () => {
  const services = await pickFromEmptyList(VCARD);
  await pressButton('Import 1 contact');

  await pressButton('Keep the import');

  await waitFor(() => expect(screen.queryByText('Imported 1 contact')).toBeNull());
  expect(await readContacts(services)).toHaveLength(1);
});
