import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { selectTheme, showQrSide, submitProfile, THEME_LABELS } from '../../dev/myCardActions';
import { pressButton, selectTab } from '../../dev/pageActions';
import { PHONES } from '../../dev/previewSession';
import { parseVCard } from '../support/parseVCard';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const PROFILE_FIELDS = {
  'Full name': 'José García',
  Company: 'Co., Ltd.; R&D',
  Phone: '+34 910 000 000',
  Email: 'jose@example.com',
  Address: 'Calle Mayor 1, 2º\n28013 Madrid',
};

const session = setUpPreviewSession();
let page;

async function createCard(textsByLabel, options) {
  page = await session.openApp(options);
  await selectTab(page, 'My Card');
  await pressButton(page, 'Get started');
  await submitProfile(page, textsByLabel);
}

/** Flips the card and returns the text that a decoder reads from a screenshot of the screen. */
async function scanCard() {
  await showQrSide(page);
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = decodeQrCode(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error('The screenshot has no readable QR code');
  return code.data;
}

test.each(THEME_LABELS)('the QR code of the %s theme holds the profile', async (themeLabel) => {
  await createCard(PROFILE_FIELDS);
  await selectTheme(page, themeLabel);

  expect(parseVCard(await scanCard())).toMatchObject({
    fn: ['José García'],
    org: ['Co., Ltd.; R&D'],
    tel: ['+34 910 000 000'],
    email: ['jose@example.com'],
    adr: [['', '', 'Calle Mayor 1, 2º', 'Madrid', '', '28013', '']],
  });
});

test('the QR code holds a Japanese name', async () => {
  await createCard({ 'Full name': '山田 太郎' });

  expect(parseVCard(await scanCard())).toMatchObject({
    fn: ['山田 太郎'],
    n: [['山田', '太郎', '', '', '']],
  });
});

test.each(Object.keys(PHONES))('a code of almost 1,200 bytes scans on a %s phone', async (name) => {
  const address = `${'Avenida de América\n'.repeat(48)}Paseo del Prado`;
  await createCard({ ...PROFILE_FIELDS, Address: address }, { phone: PHONES[name] });
  await selectTheme(page, 'Obsidian Gold');

  const text = await scanCard();

  expect(Buffer.byteLength(text)).toBeGreaterThan(1180);
  expect(parseVCard(text).adr[0][2]).toBe(address);
});
