import { pressButton, restartApp, selectTab, waitForText } from '../../pageActions';

/** Empties the storage service but not the files, then restarts the app. */
async function resetStorage(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        globalThis.indexedDB.open('deckle-storage').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('items', 'readwrite');
          transaction.objectStore('items').clear();
          transaction.oncomplete = resolve;
        };
      }),
  );
  await restartApp(page);
}

export const SCENES = [
  {
    name: 'startup-recovered',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await resetStorage(page);
      await waitForText(page, 'without details');
      await saveScreenshot('images');
      await pressButton(page, 'Discard');
      await saveScreenshot('discard');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Scan again');
      await saveScreenshot('scanning');
    },
  },
];
