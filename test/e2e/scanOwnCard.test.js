import { createProjection } from '../../app/scanning/geometry';
import { drawBackground } from '../../dev/cards/backgrounds';
import { encodeJpeg, paintImage } from '../../dev/cards/painter';
import { createRandom } from '../../dev/cards/random';
import { getCardCorners } from '../../dev/cards/renderCardPhoto';
import { selectTheme, showQrSide, THEME_LABELS } from '../../dev/myCardActions';
import { selectTab } from '../../dev/pageActions';
import { startPreviewSession } from '../../dev/previewSession';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleContacts';
import { setUpScanning } from '../unit/scanning/scanSetup';

const PHOTO = { width: 1200, height: 1600, rotation: 9, tilt: 14, scale: 1.15 };

const context = setUpScanning();
let session;
let page;

beforeAll(async () => {
  session = await startPreviewSession();
});
afterEach(() => page.context().close());
afterAll(() => session.close());

/** Returns a photo of a phone on a desk that shows the PNG `screenshot`. */
async function photographScreen(screenshot) {
  const photo = await paintImage(PHOTO, (painter) => {
    const { skia } = painter;
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(new Uint8Array(screenshot)));
    const card = { width: image.width(), height: image.height() };
    drawBackground({ ...PHOTO, painter, random: createRandom(1) }, 'desk');
    painter.drawTransformed(createProjection(card, getCardCorners({ ...PHOTO, card })), () => painter.drawImage(image));
  });
  return encodeJpeg(photo, 80);
}

test.each(THEME_LABELS)('a photo of the %s theme’s QR side gives the whole profile', async (label) => {
  page = await session.openApp({ query: 'sample' });
  await selectTab(page, 'My Card');
  await selectTheme(page, label);
  await showQrSide(page);

  const { fields } = await context.scanBytes(await photographScreen(await page.screenshot()));

  const { theme, website, ...profile } = SAMPLE_PROFILE;
  expect(fields).toMatchObject({ ...profile, website: `https://${website}`, department: '', notes: '' });
});
