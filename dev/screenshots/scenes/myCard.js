import path from 'node:path';
import {
  dragCard,
  selectTheme,
  showFrontSide,
  showQrSide,
  submitProfile,
  THEME_LABELS,
} from '../../myCardActions';
import { fillField, pickFiles, pressButton, selectTab } from '../../pageActions';

const PHOTO_PATH = path.join(__dirname, '../../public/sample-photo.jpg');

async function captureThemes(page, capture) {
  for (const [index, label] of THEME_LABELS.entries()) {
    await selectTheme(page, label);
    await capture(`front-${index + 1}`);
    await showQrSide(page);
    await capture(`qr-${index + 1}`);
    await showFrontSide(page);
  }
}

const createThemeScene = (name, textsByLabel, { hasPhoto = false } = {}) => ({
  name: `card-${name}`,
  run: async (page, capture) => {
    await selectTab(page, 'My Card');
    await pressButton(page, 'Get started');
    if (hasPhoto) {
      await pickFiles(page, 'Add photo', PHOTO_PATH);
      await page.getByRole('button', { name: 'Remove photo' }).waitFor();
      await capture('form');
    }
    await submitProfile(page, textsByLabel);
    await captureThemes(page, capture);
  },
});

export const SCENES = [
  {
    name: 'card-themes',
    query: 'sample',
    run: async (page, capture) => {
      await selectTab(page, 'My Card');
      await dragCard(page, 90, -50);
      await capture('tilted');
      await page.mouse.up();
      await captureThemes(page, capture);
    },
  },
  {
    name: 'card-states',
    run: async (page, capture) => {
      await selectTab(page, 'My Card');
      await capture('1-empty');
      await pressButton(page, 'Get started');
      await capture('2-form');
      await fillField(page, 'Email', 'nadia@example');
      await pressButton(page, 'Save');
      await capture('3-form-error');
      await submitProfile(page, { Email: 'nadia@example.com' });
      await capture('4-no-name');
      await pressButton(page, 'Add your name');
      await submitProfile(page, { 'Full name': 'Nadia Whitlock', Address: 'Lane '.repeat(250) });
      await showQrSide(page);
      await capture('5-omitted');
      await showFrontSide(page);
      await pressButton(page, 'Edit profile');
      await submitProfile(page, { Company: 'Larkfield '.repeat(300) });
      await capture('6-too-long');
    },
  },
  {
    name: 'card-reduced-motion',
    query: 'sample',
    reducedMotion: 'reduce',
    run: async (page, capture) => {
      await selectTab(page, 'My Card');
      await capture('front');
    },
  },
  createThemeScene('name-only', { 'Full name': 'Nadia Whitlock' }),
  createThemeScene(
    'long-with-photo',
    {
      'Full name': 'Alexandra Catherine Montgomery-Reyes III',
      'Job title': 'Senior Vice President of Global Partnerships',
      Company: 'Halden & Roe International Holdings Ltd',
      Phone: '+44 20 7946 0456',
      Email: 'alexandra.montgomery@halden.example',
      Website: 'halden.example/people',
    },
    { hasPhoto: true },
  ),
  createThemeScene('non-latin', {
    'Full name': '山田 太郎',
    'Job title': 'Директор по продукту',
    Company: 'شركة النور للتجارة',
    Phone: '+81 3 5550 0123',
    Email: 'taro@example.com',
  }),
];
