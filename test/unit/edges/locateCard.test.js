import { getBoxCorners } from '../../../app/scanning/geometry';
import { locateCard } from '../../../app/scanning/locateCard';
import {
  getCornerError,
  MAX_CORNER_ERROR,
  withDecodedImage,
} from '../../../dev/cards/measureCorners';
import { renderCard } from '../../../dev/cards/renderCard';
import { getCardCorners, renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';

const SCENE = { card: SAMPLE_CARD, width: 600, height: 800, rotation: 3 };

const locateInBytes = async (bytes) => (await withDecodedImage(bytes, locateCard)).corners;

test('finds a card at the distance of the guide without zoom', async () => {
  const scene = { ...SCENE, scale: 0.3 };
  const corners = await locateInBytes(await renderCardPhoto(scene));
  expect(getCornerError(getCardCorners(scene), corners)).toBeLessThan(MAX_CORNER_ERROR);
});

test('leaves out a line of the flyer that the card lies on', async () => {
  const box = { x: 150, y: 250, width: 700, height: 400 };
  const flyer = {
    width: 1000,
    height: 1000,
    color: '#e0b458',
    shapes: [{ ...box, color: '#ffffff' }],
    lines: [
      ...SAMPLE_CARD.lines.map((line) => ({
        ...line,
        x: box.x + 0.66 * line.x,
        y: box.y + 0.66 * line.y,
        size: 0.66 * line.size,
      })),
      { text: 'Tickets: 0117 496 0420', x: 200, y: 790, size: 30 },
    ],
  };
  const corners = await locateInBytes(await renderCard(flyer));
  expect(getCornerError(getBoxCorners(box), corners)).toBeLessThan(MAX_CORNER_ERROR);
});
