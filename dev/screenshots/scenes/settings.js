import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { createManyContacts } from '../../sample/createManyContacts';
import { pickFiles, pressButton, restartApp, selectTab, waitForText } from '../../pageActions';

const LONG_TEXT = 'Wolfeschlegelsteinhausenbergerdorff International Holdings';
const BACKUP = JSON.parse(
  readFileSync(`${__dirname}/../../../test/fixtures/version1/backup.json`, 'utf8'),
);

const pickBackup = (page, buttonName, content) =>
  pickFiles(page, buttonName, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  });

/** Overwrites the first stored value whose key contains `keyText`, then restarts the app. */
async function damageStoredValue(page, keyText, storedValue = '{') {
  await page.evaluate(
    async ([text, value]) => {
      const promisifyRequest = (request) =>
        new Promise((resolve) => {
          request.onsuccess = () => resolve(request.result);
        });
      const database = await promisifyRequest(globalThis.indexedDB.open('deckle-storage'));
      const items = database.transaction('items', 'readwrite').objectStore('items');
      const key = (await promisifyRequest(items.getAllKeys())).find((name) => name.includes(text));
      await promisifyRequest(items.put(value, key));
    },
    [keyText, storedValue],
  );
  await restartApp(page);
}

export const SCENES = [
  {
    name: 'settings-main',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await saveScreenshot('top');
      await pressButton(page, /^Back up/);
      await waitForText(page, 'Save your backup');
      await saveScreenshot('backup-destination');
      await pressButton(page, /^Share/);
      await waitForText(page, 'Did you save');
      await saveScreenshot('backup-question');
      await pressButton(page, 'Yes');
      await saveScreenshot('backup-saved');
      await selectTab(page, 'Dark');
      await saveScreenshot('dark-chosen');
      await selectTab(page, 'System');
      await pressButton(page, 'Licenses');
      await saveScreenshot('licenses');
      await pressButton(page, /^PP-OCRv4/);
      await saveScreenshot('license');
    },
  },
  {
    name: 'settings-tags',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Manage tags/);
      await saveScreenshot('list');
      await pressButton(page, /^Edit Investor/);
      await saveScreenshot('edit');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete Investor');
      await saveScreenshot('delete');
    },
  },
  {
    name: 'settings-restore',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await pickBackup(page, /^Restore/, { name: 'other' });
      await saveScreenshot('not-backup');
      const contacts = [{ ...BACKUP.contacts[0], fullName: LONG_TEXT, metOn: LONG_TEXT }];
      await pickBackup(page, 'Choose file', { ...BACKUP, contacts });
      await saveScreenshot('damaged');
      const addedContacts = createManyContacts(12);
      await pickBackup(page, 'Choose file', { ...BACKUP, contacts: addedContacts });
      await saveScreenshot('choice');
      await pressButton(page, 'See all names');
      await saveScreenshot('names');
      await pressButton(page, 'Back');
      await page.getByRole('radio', { name: /^Replace/ }).click();
      await saveScreenshot('replace');
      await pressButton(page, 'Replace');
      await saveScreenshot('confirm');
      await pressButton(page, 'Cancel');
      await page.getByRole('radio', { name: /^Merge/ }).click();
      await pressButton(page, 'Merge');
      await waitForText(page, 'Undo restore');
      await saveScreenshot('merged');
      await pressButton(page, 'Undo restore');
      await saveScreenshot('undo');
    },
  },
  {
    name: 'settings-reminder',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await pickBackup(page, /^Restore/, {
        ...BACKUP,
        exportedAt: '2020-01-01',
        contacts: createManyContacts(24),
      });
      await pressButton(page, 'Merge');
      await waitForText(page, 'Undo restore');
      await selectTab(page, 'Contacts');
      await waitForText(page, 'not backed up');
      await saveScreenshot('contacts');
    },
  },
  {
    name: 'settings-large',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Manage tags/);
      await saveScreenshot('no-tags');
      await pressButton(page, 'Back');
      const tags = Array.from({ length: 12 }, (_, index) => ({
        id: `tag-${index}`,
        name: `${'W'.repeat(22)}${index}`,
        color: '#7C3AED',
      }));
      const contacts = createManyContacts(20_000);
      contacts[0].cardImageUri = 'file:///old/card.jpg';
      await pickBackup(page, /^Restore/, { ...BACKUP, tags, contacts });
      await page.getByRole('progressbar').waitFor();
      await saveScreenshot('checking');
      await waitForText(page, 'Restore this backup?');
      await saveScreenshot('choice');
      await pressButton(page, 'Merge');
      await saveScreenshot('restoring');
      await page.getByText('Restored:').waitFor({ timeout: 120_000 });
      await saveScreenshot('long-tags');
      await pressButton(page, /^Manage tags/);
      await saveScreenshot('long-tag-list');
    },
  },
  {
    name: 'settings-damage',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await damageStoredValue(page, '/contacts/');
      await selectTab(page, 'Settings');
      await saveScreenshot('notice');
      await pressButton(page, /^Back up/);
      await waitForText(page, 'incomplete');
      await saveScreenshot('incomplete-backup');
      await damageStoredValue(page, 'pointer', '{"schemaVersion":2,"generation":"next"}');
      await waitForText(page, 'couldn’t be loaded');
      await saveScreenshot('load-error');
      await pickBackup(page, 'Restore', BACKUP);
      await saveScreenshot('load-error-restore');
    },
  },
];
