import { readFileSync } from 'node:fs';
import path from 'node:path';
import { scanFile } from '../../node/scanFile';
import { createRandom } from '../random';
import { renderCardPhoto } from '../renderCardPhoto';
import { parseDesign } from './parseDesign';

const BACKGROUNDS = ['desk', 'lightDesk', 'keyboard', 'clutter'];

function createScene(seed) {
  const random = createRandom(seed);
  return {
    seed,
    background: BACKGROUNDS[seed % BACKGROUNDS.length],
    rotation: random.getNumber(-10, 10),
    tilt: random.getNumber(0, 22),
    scale: random.getNumber(0.8, 1.05),
    shadow: random.getNumber(0, 0.35),
    blur: random.getNumber(0.3, 1.2),
    noise: random.getNumber(0, 0.12),
  };
}

/**
 * Renders each design of `setName`.txt as a photo and scans it.
 * Returns [{ expected, alternatives, scan }], where `scan` is the result of `readCard`.
 */
export async function scanDesigns(setName, services) {
  const designTexts = readFileSync(path.join(__dirname, `${setName}.txt`), 'utf8').split('===\n');
  const photoUri = services.files.getCacheUri('design.jpg');
  const results = [];
  for (const [index, designText] of designTexts.entries()) {
    const { card, expected, alternatives } = parseDesign(designText, index);
    const photoBytes = await renderCardPhoto({ card, ...createScene(index + 1) });
    await services.files.writeBytes(photoUri, photoBytes);
    const { scan } = await scanFile(services, photoUri);
    results.push({ expected, alternatives, scan });
  }
  return results;
}
