import { fillField, pressButton, waitForText } from '../../dev/pageActions';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const session = setUpPreviewSession();

const SCROLL_DURATION_MS = 1000;
// Points from the top of the list to the tab bar.
const SAMPLE_YS = Array.from({ length: 24 }, (_, index) => 280 + 20 * index);

async function openList() {
  const page = await session.openApp({ query: 'sample&extraContacts=300' });
  await waitForText(page, 'Dana Reyes');
  return page;
}

async function scrollList(page, distance) {
  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_DURATION_MS);
}

/** Returns the text of the row or heading at each of SAMPLE_YS, or null for a gap. */
const readVisibleItems = (page) =>
  page.evaluate(
    (ys) =>
      ys.map(
        (y) =>
          document.elementFromPoint(100, y).closest('button, [role=heading]')?.textContent ?? null,
      ),
    SAMPLE_YS,
  );

test.each([200, 1500])('a first scroll of %d points leaves no gap', async (distance) => {
  const page = await openList();

  await scrollList(page, distance);

  const items = await readVisibleItems(page);
  expect(items).not.toContain(null);
  expect(items).not.toContain('This week');
});

test('a search after a scroll starts at the top', async () => {
  const page = await openList();
  await scrollList(page, 1500);

  await fillField(page, 'Search contacts', 'm');
  await page.waitForTimeout(SCROLL_DURATION_MS);

  expect((await readVisibleItems(page))[0]).toMatch(/^Names/);
});

test('the index scrolls to the heading of a letter', async () => {
  const page = await openList();
  await pressButton(page, 'Sort by, Recent');
  await pressButton(page, 'Name');
  const letter = page.getByLabel('Jump to a letter').getByText('L');

  await letter.click({ force: true });
  await page.waitForTimeout(SCROLL_DURATION_MS);

  expect((await readVisibleItems(page))[0]).toBe('L');
});

test('a Done button is centered on its own row', async () => {
  const page = await openList();

  await pressButton(page, /^Due/);

  const readCenterY = async (name) => {
    const { y, height } = await page.getByRole('button', { name }).boundingBox();
    return y + height / 2;
  };
  expect(await readCenterY(/^Done: Send the quote/)).toBeCloseTo(await readCenterY(/^Dana Reyes/));
});
