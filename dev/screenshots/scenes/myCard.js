import path from 'node:path';
import {
  addLogo,
  dragCard,
  selectTheme,
  showFrontSide,
  showQrSide,
  submitProfile,
  THEME_LABELS,
} from '../../myCardActions';
import { fillField, pickFiles, pressButton, selectTab } from '../../pageActions';

const PHOTO_PATH = path.join(__dirname, '../../public/sample-photo.jpg');

async function captureThemes(page, saveScreenshot) {
  for (const [index, label] of THEME_LABELS.entries()) {
    await selectTheme(page, label);
    await saveScreenshot(`front-${index + 1}`);
    await showQrSide(page);
    await saveScreenshot(`qr-${index + 1}`);
    await showFrontSide(page);
  }
}

const createThemeScene = (name, textsByLabel, { hasPhoto = false, hasLogo = false } = {}) => ({
  name: `card-${name}`,
  runSteps: async (page, saveScreenshot) => {
    await selectTab(page, 'My Card');
    await pressButton(page, 'Get started');
    if (hasLogo) await addLogo(page);
    if (hasPhoto) {
      await pickFiles(page, 'Add photo', PHOTO_PATH);
      await page.getByRole('button', { name: 'Remove photo' }).waitFor();
      await saveScreenshot('form');
    }
    await submitProfile(page, textsByLabel);
    await captureThemes(page, saveScreenshot);
  },
});

export const SCENES = [
  {
    name: 'card-themes',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'My Card');
      await dragCard(page, 90, -50);
      await saveScreenshot('tilted');
      await page.mouse.up();
      await captureThemes(page, saveScreenshot);
    },
  },
  {
    name: 'card-states',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'My Card');
      await saveScreenshot('1-empty');
      await pressButton(page, 'Get started');
      await saveScreenshot('2-form');
      await fillField(page, 'Email', 'nadia@example');
      await pressButton(page, 'Save');
      await saveScreenshot('3-form-error');
      await submitProfile(page, { Email: 'nadia@example.com' });
      await saveScreenshot('4-no-name');
      await pressButton(page, 'Add your name');
      await submitProfile(page, { 'Full name': 'Nadia Whitlock', Address: 'Lane '.repeat(250) });
      await showQrSide(page);
      await saveScreenshot('5-omitted');
      await showFrontSide(page);
      await pressButton(page, 'Edit profile');
      await submitProfile(page, { Company: 'Larkfield '.repeat(300) });
      await saveScreenshot('6-too-long');
    },
  },
  {
    name: 'card-reduced-motion',
    query: 'sample',
    reducedMotion: 'reduce',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'My Card');
      await saveScreenshot('front');
    },
  },
  {
    name: 'card-several',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'My Card');
      await pressButton(page, 'New card');
      await saveScreenshot('1-new');
      await page.getByRole('button', { name: /^Copy/ }).click();
      await addLogo(page);
      await saveScreenshot('2-form');
      await submitProfile(page, { 'Card label (only you see this)': 'Advisory' });
      await selectTheme(page, 'Obsidian Gold');
      await saveScreenshot('3-chips');
      await pressButton(page, 'Share card');
      await saveScreenshot('4-share');
      await pressButton(page, 'Cancel');
      await showQrSide(page);
      await saveScreenshot('5-qr');
      await page.getByRole('button', { name: /^Details on this code/ }).click();
      await page.getByRole('checkbox').last().click();
      await saveScreenshot('6-details');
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
    { hasPhoto: true, hasLogo: true },
  ),
  createThemeScene('non-latin', {
    'Full name': '山田 太郎',
    'Job title': 'Директор по продукту',
    Company: 'شركة النور للتجارة',
    Phone: '+81 3 5550 0123',
    Email: 'taro@example.com',
  }),
];
