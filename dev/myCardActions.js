// Steps on My Card that its screenshot scenes and end-to-end tests share.
import { PNG } from 'pngjs';

import { fillField, pickFiles, pressButton } from './pageActions';

export const THEME_LABELS = [
  'Ivory Minimalist',
  'Obsidian Gold',
  'Modern Emerald',
  'Cyber Dark',
  'Executive Marble',
];

export async function selectTheme(page, label) {
  await page.getByRole('radio', { name: label }).click();
  await page.getByRole('radio', { name: label, checked: true }).waitFor();
}

/** Fills the open profile form with `textsByLabel` and saves it. */
export async function submitProfile(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
  await pressButton(page, 'Save');
  await page.getByRole('radiogroup').waitFor();
}

/** Returns a wide PNG image of five navy diamonds on a transparent background. */
function drawLogo() {
  const image = new PNG({ width: 600, height: 120 });
  for (let index = 0; index < image.width * image.height; index += 1) {
    const distance = Math.abs((index % 120) - 60) + Math.abs(Math.floor(index / 600) - 60);
    image.data.set([30, 58, 138, distance < 60 ? 255 : 0], 4 * index);
  }
  return PNG.sync.write(image);
}

/** Picks a logo in the open profile form. */
export async function addLogo(page) {
  await pickFiles(page, 'Add logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: drawLogo(),
  });
  await page.getByTestId('live-card').getByTestId('card-logo').waitFor();
}

/** Presses the pointer on the center of the card and moves it, without releasing it. */
export async function dragCard(page, distanceX, distanceY) {
  await page.getByRole('button', { name: /^Your card:/ }).hover();
  const { x, y, width, height } = await page.getByTestId('card-front').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 12 });
}

/** Taps the card and waits for the end of the flip, when "Flip back" accepts touches. */
export async function showQrSide(page) {
  await page.getByRole('button', { name: /^Your card:/ }).click();
  await page.getByRole('button', { name: 'Flip back' }).click({ trial: true });
}

export async function showFrontSide(page) {
  await pressButton(page, 'Flip back');
  await page.getByRole('button', { name: 'Edit profile' }).click({ trial: true });
}
