import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { createManyContacts } from '../../sample/createManyContacts';
import { pickFiles, pressButton, selectTab, waitForText } from '../../pageActions';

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
async function damageStoredValue(page, keyText) {
  await page.evaluate(async (text) => {
    const promisifyRequest = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await promisifyRequest(globalThis.indexedDB.open('deckle-storage'));
    const items = database.transaction('items', 'readwrite').objectStore('items');
    const key = (await promisifyRequest(items.getAllKeys())).find((name) => name.includes(text));
    await promisifyRequest(items.put('{', key));
  }, keyText);
  await page.goto(page.url().split('?')[0]);
}

export const SCENES = [
  {
    name: 'settings-main',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'Settings');
      await capture('top');
      await pressButton(page, /^Back up/);
      await waitForText(page, 'Backup ready');
      await capture('backup-ready');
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
      await pickBackup(page, 'Choose file', BACKUP);
      await capture('choice');
      await page.getByRole('radio', { name: /^Replace/ }).click();
      await pressButton(page, 'Replace');
      await capture('confirm');
      await pressButton(page, 'Cancel');
      await page.getByRole('radio', { name: /^Merge/ }).click();
      await pressButton(page, 'Merge');
      await capture('merged');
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
      await page.getByText('Restored').waitFor({ timeout: 120_000 });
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
      await damageStoredValue(page, 'pointer');
      await waitForText(page, 'couldn’t be loaded');
      await capture('load-error');
      await pickBackup(page, 'Restore', BACKUP);
      await capture('load-error-restore');
    },
  },
];
