import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { createFakeFiles } from '../fakes/files';
import { buildContact } from '../fixtures/factories';
import {
  pressButton,
  pressRole,
  loadStore,
  readStoredState,
  renderApp,
  restartApp,
  selectTab,
} from '../support/renderApp';
import { buildBackup } from '../support/testStore';
import {
  contact,
  createBackupText,
  damageTag,
  findKey,
  imageBytes,
  openSettings,
  pickFile,
  tag,
} from '../support/backupActions';

const otherBackupText = JSON.stringify(
  buildBackup({ contacts: [buildContact({ fullName: 'Sam Okafor' })] }),
);

async function chooseReplace() {
  await pressRole('radio', /^Replace/);
  await pressButton('Replace');
}

async function confirmReplace() {
  const query = { name: 'Replace all', disabled: false };
  await fireEvent.press(await screen.findByRole('button', query));
}

async function replaceWithFile(services, text) {
  await pickFile(services, text);
  await chooseReplace();
  await confirmReplace();
  await screen.findByText('Restored: 1 contact');
}

async function expectOriginalData(services) {
  const { contacts, tags } = await readStoredState(services);
  expect(tags).toEqual([tag]);
  expect(contacts).toEqual([{ ...contact, cardImageUri: expect.any(String) }]);
  const { files } = services;
  expect(await files.readBytes(files.getDocumentUri(contacts[0].cardImageUri))).toEqual(imageBytes);
}

describe('restore', () => {
  test('Replace brings back deleted contacts with their tags and images', async () => {
    const services = await openSettings();
    const backupText = await createBackupText(services);
    await screen.unmount();
    await (await loadStore(services)).deleteContacts([contact.id]);
    await renderApp({ services });
    await selectTab('Settings');
    await replaceWithFile(services, backupText);
    await expectOriginalData(services);
  });

  test('Replace gives identical images on an install with another document directory', async () => {
    const backupText = await createBackupText(await openSettings());
    await screen.unmount();
    const files = createFakeFiles({ documentDirectory: 'file:///other-container' });
    const services = await renderApp({ services: createFakeServices({ files }) });
    await selectTab('Settings');
    await replaceWithFile(services, backupText);
    await expectOriginalData(services);
  });

  test('a random JSON file shows the error and changes nothing', async () => {
    const services = await openSettings();
    await pickFile(services, '{"name":"something else"}');
    expect(await screen.findByText("This file isn't an app backup")).toBeOnTheScreen();
    await expectOriginalData(services);
  });

  test('a damaged file names the cause and offers another choice', async () => {
    const services = await openSettings();
    await pickFile(services, JSON.stringify(buildBackup({ contacts: [{ fullName: 'Sam' }] })));
    await screen.findByText(/Contact 1 \(“Sam”\) has no id/);
    await pickFile(services, otherBackupText, 'Choose file');
    expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
  });

  test('Merge is preselected and says what it will do', async () => {
    await pickFile(await openSettings(), otherBackupText);
    expect(await screen.findByRole('radio', { name: /^Merge. Adds 1 contact/ })).toBeChecked();
  });

  test('shows the time of day of the backup', async () => {
    const exportedAt = new Date(2026, 9, 9, 18, 42).toISOString();
    await pickFile(await openSettings(), JSON.stringify(buildBackup({ exportedAt })));
    expect(await screen.findByText('Made on 9 October 2026 at 18:42')).toBeOnTheScreen();
  });

  test('Merge names the contacts that it will overwrite', async () => {
    const newer = { ...contact, cardImageUri: null, updatedAt: '2026-06-01T00:00:00Z' };
    await pickFile(await openSettings(), JSON.stringify(buildBackup({ contacts: [newer] })));
    await screen.findByText('Overwrites 1 contact');
    expect(screen.getByText(contact.fullName)).toBeOnTheScreen();
  });

  test('Merge lists all names on request', async () => {
    const contacts = ['Amara', 'Bruno', 'Ines', 'Wen'].map((fullName) =>
      buildContact({ fullName }),
    );
    await pickFile(await openSettings(), JSON.stringify(buildBackup({ contacts })));
    await screen.findByText('Amara, Bruno, Ines and 1 more');
    await pressButton('See all names');
    expect(screen.getByText('Amara Bruno Ines Wen')).toBeOnTheScreen();
  });

  test('Merge keeps the current contacts', async () => {
    const services = await openSettings();
    await pickFile(services, otherBackupText);
    await pressButton('Merge');
    await screen.findByText('Restored: 1 added, 0 updated');
    expect((await readStoredState(services)).contacts).toHaveLength(2);
  });

  test('declining the Replace confirmation changes nothing', async () => {
    const services = await openSettings();
    await pickFile(services, otherBackupText);
    await chooseReplace();
    await screen.findByText('Replace all data?');
    await pressButton('Cancel');
    await screen.findByText('Restore this backup?');
    await expectOriginalData(services);
  });

  test('the second tap of a double tap on Replace cannot confirm it', async () => {
    await pickFile(await openSettings(), otherBackupText);
    await chooseReplace();
    expect(screen.getByRole('button', { name: 'Replace all' })).toBeDisabled();
  });

  test('cancelling leaves neither the picked copy nor its images', async () => {
    const services = await openSettings();
    const backupText = await createBackupText(services);
    const expectedUris = [...services.files.contents.keys()];
    await pickFile(services, backupText);
    await screen.findByText('Restore this backup?');
    await pressButton('Cancel');
    await waitFor(() => expect([...services.files.contents.keys()]).toEqual(expectedUris));
  });

  test('a full disk shows the error and changes nothing', async () => {
    const services = await openSettings();
    await pickFile(services, otherBackupText);
    await chooseReplace();
    services.storage.faults.crashFromWrite(2);
    await confirmReplace();
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await expectOriginalData(services);
  });
});

describe('Undo restore', () => {
  async function restoreAndRestart(changeData) {
    const services = await openSettings();
    await replaceWithFile(services, otherBackupText);
    await screen.unmount();
    await changeData?.(await loadStore(services));
    await renderApp({ services });
    await selectTab('Settings');
    return services;
  }

  test('brings back the earlier data after a restart', async () => {
    const services = await restoreAndRestart();
    await pressButton('Undo restore');
    await screen.findByText('Undo this restore?');
    await pressButton('Undo restore');
    await screen.findByText('Restore undone');
    await expectOriginalData(services);
  });

  test('warns about later edits', async () => {
    await restoreAndRestart((state) => state.updateContact(state.contacts[0].id, { notes: 'New' }));
    await pressButton('Undo restore');
    expect(await screen.findByText(/later changes to Sam Okafor are lost/)).toBeOnTheScreen();
  });

  test('is no longer offered after its copy is discarded', async () => {
    await restoreAndRestart();
    await pressButton('Discard copy');
    await pressButton('Discard');
    await screen.findByRole('button', { name: /^Restore/ });
    expect(screen.queryByText('Undo restore')).toBeNull();
  });
});

describe('unreadable records', () => {
  test('are announced in Settings', async () => {
    await openSettings(damageTag);
    expect(screen.getByText(/^1 saved item couldn’t be read/)).toBeOnTheScreen();
  });

  test('are deleted only on request', async () => {
    const services = await openSettings(damageTag);
    await pressButton(/^Delete unreadable items/);
    expect(findKey(services, tag.id)).toBeDefined();
    await pressButton('Delete');
    await waitFor(() => expect(findKey(services, tag.id)).toBeUndefined());
  });
});

describe('the load-error screen', () => {
  async function startWithFailedLoad(damageStorage) {
    const services = await openSettings();
    damageStorage(services.storage);
    await restartApp(services);
    await screen.findByText('Your data couldn’t be loaded');
    return services;
  }

  test('opens the app when Retry succeeds', async () => {
    const services = await startWithFailedLoad((storage) => storage.setReadsFailing(true));
    services.storage.setReadsFailing(false);
    await pressButton('Retry');
    expect(await screen.findByRole('tab', { name: 'Contacts' })).toBeOnTheScreen();
  });

  test('says so when Retry fails', async () => {
    await startWithFailedLoad((storage) => storage.setReadsFailing(true));
    await pressButton('Retry');
    expect(await screen.findByText('Your data still couldn’t be loaded')).toBeOnTheScreen();
  });

  test('restores a backup with Replace', async () => {
    const services = await startWithFailedLoad((storage) => storage.setReadsFailing(true));
    services.storage.setReadsFailing(false);
    await replaceWithFile(services, otherBackupText);
    expect(await screen.findByRole('tab', { name: 'Contacts' })).toBeOnTheScreen();
  });
});
