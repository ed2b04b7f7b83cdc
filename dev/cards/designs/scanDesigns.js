import { scanFile } from '../../node/scanFile';
import { createRandom } from '../random';
import { renderCardPhoto } from '../renderCardPhoto';
import { createDesignCard } from './createDesignCard';
import { listExpectedValues, readDesigns } from './parseDesign';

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

/** Resolves to the result of `readCard` for a JPEG. */
export async function scanBytes(services, jpegBytes) {
  const photoUri = services.files.getCacheUri('design.jpg');
  await services.files.writeBytes(photoUri, jpegBytes);
  return (await scanFile(services, photoUri)).scan;
}

/** Renders each design in `fileName` as a photo, and resolves to [{ expected, alternatives, scan }]. */
export async function scanDesigns(fileName, services) {
  const results = [];
  for (const [index, blocks] of readDesigns(fileName).entries()) {
    const card = createDesignCard(blocks, index);
    const scan = await scanBytes(
      services,
      await renderCardPhoto({ card, ...createScene(index + 1) }),
    );
    results.push({ ...listExpectedValues(blocks.flatMap(({ rows }) => rows)), scan });
  }
  return results;
}
