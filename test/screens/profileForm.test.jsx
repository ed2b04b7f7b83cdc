import { screen, waitFor } from '@testing-library/react-native';

import { encodeFakeImage } from '../fakes/images';
import { buildProfile } from '../fixtures/factories';
import {
  fillField,
  listImages,
  pressButton,
  readStoredState,
  renderApp,
  selectTab,
} from '../support/renderApp';

async function openForm() {
  const services = await renderApp({ records: { profile: buildProfile({ theme: 'marble' }) } });
  await selectTab('My Card');
  await pressButton('Edit profile');
  return services;
}

/** Saves the form, waits for it to close and returns the stored profile. */
async function saveForm(services) {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Full name')).toBeNull());
  return (await readStoredState(services)).profile;
}

async function choosePhoto(services, buttonName) {
  services.imagePicker.queueImages([encodeFakeImage()]);
  await pressButton(buttonName);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function openFormWithPhoto() {
  const services = await openForm();
  await choosePhoto(services, 'Add photo');
  await saveForm(services);
  await pressButton('Edit profile');
  return services;
}

test('shows the card after the first profile is saved', async () => {
  const services = await renderApp();
  await selectTab('My Card');
  await pressButton('Get started');
  await fillField('Full name', ' Dana  Reyes ');
  await fillField('Email', 'Dana@Example.com');

  await saveForm(services);

  expect(
    screen.getByRole('button', { name: 'Your card: Dana Reyes, dana@example.com' }),
  ).toBeOnTheScreen();
});

test('keeps the theme when the details change', async () => {
  const services = await openForm();
  await fillField('Company', 'Northwind');

  expect(await saveForm(services)).toMatchObject({ company: 'Northwind', theme: 'marble' });
});

test('blocks saving an invalid email', async () => {
  const services = await openForm();
  await fillField('Email', 'dana@example');

  await pressButton('Save');

  expect(await screen.findByText(/^Enter a full address/)).toBeOnTheScreen();
  expect((await readStoredState(services)).profile.emails).toEqual([]);
});

test('keeps the typed text when saving fails', async () => {
  const services = await openForm();
  await fillField('Company', 'Northwind');
  services.storage.faults.failWrite(1);

  await pressButton('Save');

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Northwind');
});

test('asks before discarding a new photo', async () => {
  await choosePhoto(await openForm(), 'Add photo');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes the file of a replaced photo', async () => {
  const services = await openFormWithPhoto();
  const [firstFileName] = await listImages(services);
  await choosePhoto(services, 'Change photo');

  const { photoUri } = await saveForm(services);

  expect(photoUri).not.toContain(firstFileName);
  expect(await listImages(services)).toEqual([photoUri.replace('images/', '')]);
});

test('deletes the file of a removed photo', async () => {
  const services = await openFormWithPhoto();
  await pressButton('Remove photo');

  const { photoUri } = await saveForm(services);

  expect([photoUri, await listImages(services)]).toEqual([null, []]);
});

test('leaves no temporary file after saving a photo', async () => {
  const { files } = await openFormWithPhoto();

  expect(await files.list(files.getCacheUri('temporary'))).toEqual([]);
});

test('explains a photo that cannot be decoded', async () => {
  const services = await openForm();
  services.imagePicker.queueImages([new Uint8Array([1, 2, 3])]);

  await pressButton('Add photo');

  expect(await screen.findByText(/^That photo couldn’t be opened/)).toBeOnTheScreen();
});
