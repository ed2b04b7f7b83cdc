import { readFile } from 'node:fs/promises';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import {
  addLogo,
  selectTheme,
  showFrontSide,
  showQrSide,
  submitProfile,
  THEME_LABELS,
} from '../../dev/myCardActions';
import { pressButton, selectTab } from '../../dev/pageActions';
import { PHONES } from '../../dev/previewSession';
import { LAYOUT_PROFILES } from '../fixtures/cardProfiles';
import { parseVCard } from '../support/parseVCard';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const CARD_WIDTH = 350;
// No theme lets text come nearer to the card's edge.
const MIN_MARGIN = 8;

const session = setUpPreviewSession();
let page;

async function createCard({ fullName, jobTitle, company, phones, emails, website }, options) {
  page = await session.openApp(options);
  await selectTab(page, 'My Card');
  await pressButton(page, 'Get started');
  await submitProfile(page, {
    'Full name': fullName,
    'Job title': jobTitle,
    Company: company,
    Phone: phones[0],
    Email: emails[0],
    Website: website,
  });
}

/** Runs in the page. Returns each line of text and the logo, in points on a card of `cardWidth`. */
function measureFace(face, cardWidth) {
  const faceBox = face.getBoundingClientRect();
  const scale = faceBox.width / cardWidth;
  const toCardBox = ({ left, right, top, bottom }) => ({
    left: (left - faceBox.left) / scale,
    right: (right - faceBox.left) / scale,
    top: (top - faceBox.top) / scale,
    bottom: (bottom - faceBox.top) / scale,
  });
  const lines = [...face.querySelectorAll('div[dir]')].map((element) => {
    const box = element.getBoundingClientRect();
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const { left, right, top, bottom } = toCardBox(box);
    // The box of a line is taller than its letters.
    const inset = (bottom - top - 0.9 * fontSize) / 2;
    return {
      text: element.firstChild.textContent,
      fontSize,
      isTruncated: element.scrollWidth > element.clientWidth,
      box: { left, right, top: top + inset, bottom: bottom - inset },
    };
  });
  const logo = face.querySelector('[data-testid=card-logo]');
  return {
    lines,
    logoBox: logo && toCardBox(logo.getBoundingClientRect()),
    height: faceBox.height / scale,
  };
}

const isOverlapping = (a, b) =>
  a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom;
const normalizeText = (text) => text.replace(/\s/g, '');

/** Returns a description of each fault of the face `side`, which must show `expectedTexts`. */
async function listFaults(side, expectedTexts) {
  const face = await page.getByTestId(`card-${side}`).evaluate(measureFace, CARD_WIDTH);
  // Foil text consists of several copies.
  const lines = face.lines.filter(({ text }, index) => text !== face.lines[index - 1]?.text);
  const shownText = normalizeText(lines.map(({ text }) => text).join(''));
  const faults = expectedTexts
    .filter((text) => !shownText.includes(normalizeText(text)))
    .map((text) => `${text} is missing`);
  for (const line of lines) {
    const { text, box, fontSize, isTruncated } = line;
    const margins = [box.left, box.top, CARD_WIDTH - box.right, face.height - box.bottom];
    const otherBoxes = [face.logoBox, ...lines.map((other) => other !== line && other.box)];
    if (fontSize < 9) faults.push(`${text} has ${fontSize} points`);
    if (isTruncated || Math.min(...margins) < MIN_MARGIN) faults.push(`${text} is cut`);
    if (otherBoxes.some((other) => other && isOverlapping(box, other)))
      faults.push(`${text} overlaps`);
  }
  return faults;
}

async function listFaultsInEveryTheme({ fullName, jobTitle, company, phones, emails, website }) {
  const faults = [];
  for (const label of THEME_LABELS) {
    await selectTheme(page, label);
    await page.evaluate(() => document.fonts.ready);
    const isWebsiteOmitted = await page.getByText(/^Your website doesn’t fit/).isVisible();
    const texts = [
      fullName,
      jobTitle,
      company,
      phones[0],
      emails[0],
      isWebsiteOmitted ? '' : website,
    ];
    faults.push(...(await listFaults('front', texts)).map((fault) => `${label}: ${fault}`));
    faults.push(
      ...(await listFaults('back', texts.slice(0, 3))).map(
        (fault) => `${label}, QR side: ${fault}`,
      ),
    );
  }
  return faults;
}

describe.each(Object.keys(PHONES))('on a %s phone', (phoneName) => {
  test.each(Object.keys(LAYOUT_PROFILES))(
    'no text of a %s card is cut or under 9 points, with or without a logo',
    async (profileName) => {
      const profile = LAYOUT_PROFILES[profileName];
      // Without motion, neither face is rotated.
      await createCard(profile, { phone: PHONES[phoneName], reducedMotion: 'reduce' });
      // The first flip mounts the QR side.
      await showQrSide(page);
      await showFrontSide(page);
      const faultsWithoutLogo = await listFaultsInEveryTheme(profile);

      await pressButton(page, 'Edit profile');
      await addLogo(page);
      await submitProfile(page, {});
      await page.getByTestId('card-front').getByTestId('card-logo').waitFor();

      const faultsWithLogo = await listFaultsInEveryTheme(profile);
      expect({ faultsWithoutLogo, faultsWithLogo }).toEqual({
        faultsWithoutLogo: [],
        faultsWithLogo: [],
      });
    },
  );
});

async function shareImage(optionName) {
  await pressButton(page, 'Share card');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, optionName),
  ]);
  return PNG.sync.read(await readFile(await download.path()));
}

test.each(['Card image', 'QR code image'])('"%s" is at least 1,400 pixels wide', async (name) => {
  await createCard(LAYOUT_PROFILES.short, { deviceScaleFactor: 3 });
  expect((await shareImage(name)).width).toBeGreaterThanOrEqual(1400);
});

test('a decoder reads the shared QR image', async () => {
  await createCard({ ...LAYOUT_PROFILES.long, fullName: 'José Vega' });

  const { data, width, height } = await shareImage('QR code image');

  const code = decodeQrCode(new Uint8ClampedArray(data), width, height);
  expect(parseVCard(code.data)).toMatchObject({ fn: ['José Vega'], tel: ['+1 617 555 0142'] });
});
