import { screen } from '@testing-library/react-native';
import { seedRecords } from '../../dev/seedRecords';
import { createFakeServices } from '../fakes';
import { buildContact, buildTag } from '../fixtures/factories';
import { pressButton, loadStore, renderApp, selectTab } from './renderApp';
import { createJpegBytes } from './testStore';

export const IMAGE_PATH = 'images/card.jpg';
export const imageBytes = createJpegBytes('card');
export const tag = buildTag();
export const contact = buildContact({ tagIds: [tag.id], cardImageUri: IMAGE_PATH });

/** Opens Settings with one contact, its tag and its image. `prepare` runs before the app starts. */
export async function openSettings(prepare) {
  const services = createFakeServices();
  await services.files.writeBytes(services.files.getDocumentUri(IMAGE_PATH), imageBytes);
  await seedRecords(services, { contacts: [contact], tags: [tag] });
  const actions = await loadStore(services);
  await prepare?.(services, actions);
  await renderApp({ services });
  await selectTab('Settings');
  return services;
}

export async function createBackupText(services) {
  await pressButton(/^Back up/);
  await saveBackupToFile();
  return services.fileSaver.savedFiles[0].text;
}

export async function saveBackupToFile() {
  await pressButton(/^Save to file/);
  await screen.findByText(/^Backup saved/);
}

export async function pickFile(services, text, buttonName = /^Restore/) {
  await services.documentPicker.queueFile(text);
  await pressButton(buttonName);
}

export const findKey = ({ storage }, text) =>
  [...storage.items.keys()].find((key) => key.includes(text));
export const damageTag = (services) => services.storage.items.set(findKey(services, tag.id), '{');
