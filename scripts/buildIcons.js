import fs from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../dev/launchChromium';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const SIDE_PIXELS = 1024;

// Each variant restyles icon.svg, whose top-level rect is the background and whose g is the card.
const VARIANT_STYLES = {
  icon: '',
  // A launcher may mask everything outside the central 61%.
  'adaptive-foreground': 'svg { transform: scale(0.64) } svg > rect { display: none }',
  'adaptive-background': 'svg > g { display: none }',
  splash: 'svg { border-radius: 22.5% }',
};

const buildIcons = async () => {
  const svg = await fs.readFile(path.join(ICON_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: SIDE_PIXELS, height: SIDE_PIXELS } });
    for (const [name, style] of Object.entries(VARIANT_STYLES)) {
      await page.setContent(`<style>body { margin: 0 } ${style}</style>${svg}`);
      await page.screenshot({
        path: path.join(ICON_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
};

buildIcons();
