import { pressButton, waitForText } from '../../pageActions';

// Evidence that the fixed recognizer cannot produce, for the lines of its card.
const FIELD_EVIDENCE = {
  fullName: { reason: 'unreadableScript', lineIndexes: [0] },
  jobTitle: { reason: 'qrDiffers', lineIndexes: [1], alternatives: ['Head of Product'] },
  'emails.0': { reason: 'misread', lineIndexes: [4], alternatives: ['user@exarnple.com'] },
  'phones.0': { source: 'qr', lineIndexes: [3] },
};

/** Runs in the page, and gives its stored capture `fieldEvidence`. */
async function storeEvidence(fieldEvidence) {
  const getResult = (request) =>
    new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
  const database = await getResult(globalThis.indexedDB.open('deckle-storage'));
  const items = database.transaction('items', 'readwrite').objectStore('items');
  const key = (await getResult(items.getAllKeys())).find((name) => name.includes('captures'));
  const capture = JSON.parse(await getResult(items.get(key)));
  const flaggedFields = Object.keys(fieldEvidence).filter((path) => fieldEvidence[path].reason);
  Object.assign(capture.scan, { fieldEvidence, flaggedFields, isReady: false });
  capture.scan.fields.fullName = '';
  await getResult(items.put(JSON.stringify(capture), key));
}

async function captureMarks(page, capture) {
  await pressButton(page, 'Scan');
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pressButton(page, 'Take photo');
  await waitForText(page, 'All read');
  await page.evaluate(storeEvidence, FIELD_EVIDENCE);
  await page.reload();
  await pressButton(page, '1 card waiting for review');
  await capture('list');
  await pressButton(page, 'Review 1 card');
  await capture('unreadable');
  await page.getByRole('textbox', { name: 'Email' }).focus();
  await page.getByText('From QR').scrollIntoViewIfNeeded();
  await capture('alternatives');
  await page.getByRole('textbox', { name: 'Phone' }).focus();
  await page.getByRole('textbox', { name: 'Met at' }).scrollIntoViewIfNeeded();
  await capture('phone');
}

export const SCENES = [{ name: 'review-marks', query: 'recognizer=fixed', run: captureMarks }];
