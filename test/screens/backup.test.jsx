import { act, screen, waitFor } from '@testing-library/react-native';
import { seedRecords } from '../../dev/seedRecords';
import { createFakeServices } from '../fakes';
import { buildContact } from '../fixtures/factories';
import {
  pressButton,
  readStoredState,
  renderApp,
  restartApp,
  selectTab,
} from '../support/renderApp';
import { buildBackup } from '../support/testStore';
import {
  createBackupText,
  damageTag,
  IMAGE_PATH,
  openSettings,
  pickFile,
  saveBackupToFile,
} from '../support/backupActions';

describe('backup', () => {
  test('shows its date after a restart', async () => {
    const services = await openSettings();
    expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
    await createBackupText(services);
    await restartApp(services);
    await selectTab('Settings');
    expect(screen.getByText(/^Last backup \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  });

  test('saves one file after a double tap', async () => {
    const services = await openSettings();
    const row = screen.getByRole('button', { name: /^Back up/ });
    await act(async () => {
      const { onClick } = row.props;
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await saveBackupToFile();
    expect(services.fileSaver.savedFiles).toHaveLength(1);
  });

  test.each([
    ['1 missing or damaged image', ({ files }) => files.remove(files.getDocumentUri(IMAGE_PATH))],
    ['1 unreadable item', damageTag],
    [
      '1 scan waiting for review',
      ({ files }, actions) => actions.addCapture({ imageUri: files.getDocumentUri(IMAGE_PATH) }),
    ],
  ])('says that it leaves out %s, and can still be saved', async (omission, prepare) => {
    const services = await openSettings(prepare);
    await pressButton(/^Back up/);
    await screen.findByText(`It holds everything except ${omission}.`);
    await pressButton('Continue');
    await saveBackupToFile();
    expect(services.fileSaver.savedFiles).toHaveLength(1);
  });

  test('has no date when it was never shared', async () => {
    const services = await openSettings(damageTag);
    await pressButton(/^Back up/);
    await screen.findByText('This backup is incomplete');
    await pressButton('Cancel');
    expect((await readStoredState(services)).settings.lastBackupAt).toBeNull();
  });

  test('has no date when the save dialog was cancelled', async () => {
    const services = await openSettings();
    services.fileSaver.queueStatus('cancelled');
    await pressButton(/^Back up/);
    await pressButton(/^Save to file/);
    expect(await screen.findByRole('button', { name: /Not backed up yet/ })).toBeOnTheScreen();
  });

  test.each([
    ['No', /Not backed up yet/],
    ['Yes', /Last backup/],
  ])('follows the answer %s after the share sheet closes', async (answer, name) => {
    await openSettings();
    await pressButton(/^Back up/);
    await pressButton(/^Share/);
    await screen.findByText('Did you save the backup?');
    await pressButton(answer);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('can be tried again after a failed write', async () => {
    const services = await openSettings();
    services.storage.faults.failWrite();
    await pressButton(/^Back up/);
    await screen.findByText(/Free up some space/);
    await pressButton('Try again');
    await saveBackupToFile();
    expect(services.fileSaver.savedFiles).toHaveLength(1);
  });

  test('shows progress and can be cancelled', async () => {
    const services = await openSettings();
    let finishRead;
    jest.spyOn(services.files, 'readBase64').mockReturnValue(
      new Promise((resolve) => {
        finishRead = resolve;
      }),
    );
    await pressButton(/^Back up/);
    await screen.findByRole('progressbar', { name: 'Creating backup' });
    await pressButton('Cancel');
    await act(async () => finishRead(''));
    await screen.findByText('Not backed up yet');
    expect(screen.queryByText('Save your backup')).toBeNull();
  });
});

describe('the backup reminder', () => {
  const REMINDER = '20 changes not backed up';
  const contacts = Array.from({ length: 20 }, () => buildContact());

  async function openContacts() {
    const services = createFakeServices();
    await seedRecords(services, { contacts });
    await renderApp({ services });
    await screen.findByText(REMINDER);
  }

  test('ends with a saved backup', async () => {
    await openContacts();
    await pressButton('Back up');
    await saveBackupToFile();
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('can be dismissed', async () => {
    await openContacts();
    await pressButton('Remind me in two weeks');
    await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
  });

  test('does not count the records of a file restored to a new phone', async () => {
    const services = await renderApp();
    await selectTab('Settings');
    await pickFile(services, JSON.stringify(buildBackup({ contacts })));
    await pressButton('Merge');
    await screen.findByText(/^Restored: 20 added/);
    await selectTab('Contacts');
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
