import { createProjection } from '../../app/scanning/geometry';
import { drawBackground } from '../../dev/cards/backgrounds';
import { encodeJpeg, paintImage } from '../../dev/cards/painter';
import { createRandom } from '../../dev/cards/random';
import { getCardCorners } from '../../dev/cards/renderCardPhoto';
import { selectTheme, showQrSide, THEME_LABELS } from '../../dev/myCardActions';
import { selectTab } from '../../dev/pageActions';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleContacts';
import { setUpScanning } from '../unit/scanning/scanSetup';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const PHOTO = { width: 1200, height: 1600, rotation: 9, tilt: 14, scale: 0.95 };
const { theme, website, ...PROFILE_FIELDS } = SAMPLE_PROFILE;
const EXPECTED_READING = {
  fields: { ...PROFILE_FIELDS, website: `https://${website}`, department: '', notes: '' },
  isReady: true,
};

const context = setUpScanning();
const session = setUpPreviewSession();
let page;

/** Returns a photo of a phone on a desk that shows the PNG `screenshot`. */
async function photographScreen(screenshot) {
  const photo = await paintImage(PHOTO, (painter) => {
    const { skia } = painter;
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(new Uint8Array(screenshot)));
    const card = { width: image.width(), height: image.height() };
    drawBackground({ ...PHOTO, painter, random: createRandom(1) }, 'desk');
    painter.drawTransformed(createProjection(card, getCardCorners({ ...PHOTO, card })), () =>
      painter.drawImage(image),
    );
  });
  return encodeJpeg(photo, 80);
}

async function openQrSide(themeLabel) {
  page = await session.openApp({ query: 'sample' });
  await selectTab(page, 'My Card');
  await selectTheme(page, themeLabel);
  await showQrSide(page);
}

const scanScreenshot = async (screenshot) => context.scanBytes(await photographScreen(screenshot));

describe.each(THEME_LABELS)('the QR side of the %s theme', (themeLabel) => {
  test('gives the whole profile in a photo of the screen', async () => {
    await openQrSide(themeLabel);

    expect(await scanScreenshot(await page.screenshot())).toMatchObject(EXPECTED_READING);
  });

  test('gives the whole profile in a photo of the card alone', async () => {
    await openQrSide(themeLabel);

    const clip = await page.getByTestId('card-back').boundingBox();

    expect(await scanScreenshot(await page.screenshot({ clip }))).toMatchObject(EXPECTED_READING);
  });
});
