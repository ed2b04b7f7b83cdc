import path from 'node:path';
import { pickFiles, pressButton, waitForText } from '../../dev/pageActions';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const PHOTO_PATH = path.join(__dirname, '../../dev/public/sample-photo.jpg');

const session = setUpPreviewSession();
let page;

beforeEach(async () => {
  page = await session.openApp({ query: 'recognizer=fixed' });
  await pressButton(page, 'Scan');
});

/** Presses `name`, and returns the button that a second tap hits when `nextText` has just appeared. */
async function findSecondTapTarget(name, nextText) {
  const { x, y, width, height } = await page
    .getByRole('button', { name, exact: true })
    .boundingBox();
  await page.evaluate(
    ({ tapX, tapY, text }) => {
      globalThis.secondTapTarget = new Promise((resolve) => {
        const { document, MutationObserver } = globalThis;
        new MutationObserver(() => {
          if (!document.body.textContent.includes(text)) return;
          resolve(document.elementFromPoint(tapX, tapY).closest('button')?.ariaLabel ?? null);
        }).observe(document.body, { childList: true, subtree: true });
      });
    },
    { tapX: x + width / 2, tapY: y + height / 2, text: nextText },
  );
  await pressButton(page, name);
  return page.evaluate(() => globalThis.secondTapTarget);
}

test('a double tap on Confirm does not save the card', async () => {
  await pressButton(page, 'Take photo');

  expect(await findSecondTapTarget('Confirm', 'Full name')).toBeNull();
});

test('a double tap on Save and next does not save the next card', async () => {
  await page.getByRole('switch', { name: 'Batch' }).click();
  await pickFiles(page, 'From photos', [PHOTO_PATH, PHOTO_PATH]);
  await waitForText(page, '2 cards');
  await waitForText(page, 'All read');
  await pressButton(page, 'Review');
  await pressButton(page, 'Review 2 cards');

  expect(await findSecondTapTarget('Save and next', 'Card 2 of 2')).toBeNull();
});
