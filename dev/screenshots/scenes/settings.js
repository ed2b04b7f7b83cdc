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
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await capture('top');
      await pressButton(page, /^Back up/);
      await waitForText(page, 'Save your backup');
      await capture('backup-destination');
      await pressButton(page, /^Share/);
      await waitForText(page, 'Did you save');
      await capture('backup-question');
      await pressButton(page, 'Yes');
      await capture('backup-saved');
      await selectTab(page, 'Dark');
      await capture('dark-chosen');
      await selectTab(page, 'System');
      await pressButton(page, 'Licenses');
      await capture('licenses');
      await pressButton(page, /^PP-OCRv4/);
      await capture('license');
    },
  },
  {
    name: 'settings-tags',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Manage tags/);
      await capture('list');
      await pressButton(page, /^Edit Investor/);
      await capture('edit');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete Investor');
      await capture('delete');
    },
  },
  {
    name: 'settings-restore',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await pickBackup(page, /^Restore/, { name: 'other' });
      await capture('not-backup');
      const contacts = [{ ...BACKUP.contacts[0], fullName: LONG_TEXT, metOn: LONG_TEXT }];
      await pickBackup(page, 'Choose file', { ...BACKUP, contacts });
      await capture('damaged');
      const addedContacts = createManyContacts(12);
      await pickBackup(page, 'Choose file', { ...BACKUP, contacts: addedContacts });
      await capture('choice');
      await pressButton(page, 'See all names');
      await capture('names');
      await pressButton(page, 'Back');
      await page.getByRole('radio', { name: /^Replace/ }).click();
      await capture('replace');
      await pressButton(page, 'Replace');
      await capture('confirm');
      await pressButton(page, 'Cancel');
      await page.getByRole('radio', { name: /^Merge/ }).click();
      await pressButton(page, 'Merge');
      await waitForText(page, 'Undo restore');
      await capture('merged');
      await pressButton(page, 'Undo restore');
      await capture('undo');
    },
  },
  {
    name: 'settings-reminder',
    run: async (page, capture) => {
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
      await capture('contacts');
    },
  },
  {
    name: 'settings-large',
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Manage tags/);
      await capture('no-tags');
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
      await capture('checking');
      await waitForText(page, 'Restore this backup?');
      await capture('choice');
      await pressButton(page, 'Merge');
      await capture('restoring');
      await page.getByText('Restored:').waitFor({ timeout: 120_000 });
      await capture('long-tags');
      await pressButton(page, /^Manage tags/);
      await capture('long-tag-list');
    },
  },
  {
    name: 'settings-damage',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await damageStoredValue(page, '/contacts/');
      await selectTab(page, 'Settings');
      await capture('notice');
      await pressButton(page, /^Back up/);
      await waitForText(page, 'incomplete');
      await capture('incomplete-backup');
      await damageStoredValue(page, 'pointer', '{"schemaVersion":2,"generation":"next"}');
      await waitForText(page, 'couldn’t be loaded');
      await capture('load-error');
      await pickBackup(page, 'Restore', BACKUP);
      await capture('load-error-restore');
    },
  },
];
