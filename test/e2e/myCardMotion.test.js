import { dragCard, showQrSide } from '../../dev/myCardActions';
import { selectTab } from '../../dev/pageActions';
import { PHONES } from '../../dev/previewSession';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const session = setUpPreviewSession();
let page;

async function openCard(options) {
  page = await session.openApp({ query: 'sample', ...options });
  await selectTab(page, 'My Card');
  await page.getByRole('button', { name: 'Show QR code' }).click({ trial: true });
}

const parseTransform = (transform) =>
  Object.fromEntries(
    Array.from(transform.matchAll(/(\w+)\((.+?)\)/g), ([, name, value]) => [
      name,
      parseFloat(value),
    ]),
  );

/** Returns the transform of `testId` as { functionName: number } once pending frames are drawn. */
async function readTransform(testId) {
  for (let frameCount = 0; frameCount < 3; frameCount += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const transform = await page.getByTestId(testId).evaluate((element) => element.style.transform);
  return parseTransform(transform);
}

const waitForRotation = (degrees) =>
  page.locator(`[data-testid="card-front"][style*="rotateY(${degrees}deg)"]`).waitFor();

/** Flips the card and returns the front's { rotateY, opacity } after each style change. */
async function recordFlip() {
  const samples = await page.getByTestId('card-front-layer').evaluateHandle((layer) => {
    const styles = [];
    new MutationObserver(() =>
      styles.push({ opacity: layer.style.opacity, transform: layer.firstChild.style.transform }),
    ).observe(layer, { attributeFilter: ['style'], subtree: true });
    return styles;
  });
  await showQrSide(page);
  return (await samples.jsonValue()).map(({ opacity, transform }) => ({
    opacity: Number(opacity),
    rotateY: parseTransform(transform).rotateY,
  }));
}

test.each([
  [160, 160, { rotateX: -15, rotateY: 15 }],
  [-160, -160, { rotateX: 15, rotateY: -15 }],
])('a drag by (%i, %i) stops tilting at 15°', async (distanceX, distanceY, expectedRotation) => {
  await openCard();

  await dragCard(page, distanceX, distanceY);

  expect(await readTransform('card-front')).toMatchObject(expectedRotation);
});

test('a short horizontal drag tilts the card partly, on one axis', async () => {
  await openCard();

  await dragCard(page, 50, 0);

  const { rotateX, rotateY } = await readTransform('card-front');
  expect(rotateX).toBeCloseTo(0);
  expect(rotateY).toBeGreaterThan(3);
  expect(rotateY).toBeLessThan(10);
});

test('the gloss moves opposite to the drag', async () => {
  await openCard();

  await dragCard(page, 60, -60);

  const { translateX, translateY } = await readTransform('card-gloss');
  expect([Math.sign(translateX), Math.sign(translateY)]).toEqual([-1, 1]);
});

test('the card springs back without flipping when it is released', async () => {
  await openCard();
  await dragCard(page, 160, 0);
  await waitForRotation(15);

  await page.mouse.up();

  await waitForRotation(0);
  expect(await page.getByRole('button', { name: 'Show QR code' }).isVisible()).toBe(true);
});

test('a tap rotates the card to 180° and hides the front after 90°', async () => {
  await openCard();

  const samples = await recordFlip();

  expect(samples.some(({ rotateY }) => rotateY > 0 && rotateY < 180)).toBe(true);
  expect(samples.filter(({ rotateY, opacity }) => rotateY > 90 && opacity > 0)).toEqual([]);
  expect(await readTransform('card-front')).toMatchObject({ rotateY: 180 });
});

test('a double tap flips the card once', async () => {
  await openCard();

  await page.getByRole('button', { name: /^Your card:/ }).dblclick();

  await page.getByRole('button', { name: 'Flip back' }).click({ trial: true });
  expect(await readTransform('card-back')).toMatchObject({ rotateY: 0 });
});

test('the card stops tilting when reduced motion is turned on while the app runs', async () => {
  await openCard();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.getByText('Tap for QR code').waitFor();

  await dragCard(page, 120, 60);

  expect(await readTransform('card-front')).toMatchObject({ rotateX: 0, rotateY: 0 });
});

test('the flip is a fade with reduced motion', async () => {
  await openCard({ reducedMotion: 'reduce' });

  const samples = await recordFlip();

  expect(samples.some(({ opacity }) => opacity > 0 && opacity < 1)).toBe(true);
  expect(samples.filter(({ rotateY }) => rotateY !== 0)).toEqual([]);
});

test('the card and its buttons fit a small phone without scrolling', async () => {
  await openCard({ phone: PHONES.small });

  const button = await page.getByRole('button', { name: 'Edit profile' }).boundingBox();
  const tab = await page.getByRole('tab', { name: 'My Card' }).boundingBox();

  expect(button.y + button.height).toBeLessThan(tab.y);
});
