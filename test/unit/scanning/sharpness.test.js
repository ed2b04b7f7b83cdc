import { getBoxCorners } from '../../../app/scanning/geometry';
import { isBlurred } from '../../../app/scanning/sharpness';
import { withDecodedImage } from '../../../dev/cards/measureCorners';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_CARD } from '../../../dev/cards/sampleCard';

// 10 pixels per millimeter.
const CORNERS = getBoxCorners({ x: 25, y: 25, width: 850, height: 486 });
const DIM_CARD = {
  color: '#4a463e',
  lines: SAMPLE_CARD.lines.map((line) => ({ ...line, color: '#26241f' })),
};

async function isPhotoBlurred(options) {
  const scene = { card: SAMPLE_CARD, width: 900, height: 536, corners: CORNERS, ...options };
  return withDecodedImage(await renderCardPhoto(scene), (image) => isBlurred(image, CORNERS));
}

test.each([
  ['a card in focus', { blur: 0.7 }],
  ['a dim card under a shadow', { card: DIM_CARD, blur: 0.7, shadow: 0.3 }],
  ['a card without print', { card: { lines: [] }, blur: 3 }],
])('does not report %s', async (_, options) => {
  expect(await isPhotoBlurred(options)).toBe(false);
});

test.each([
  ['a blur disc of 0.9 mm', { blur: 2.25 }],
  ['the same blur with sensor noise', { blur: 2.25, noise: 0.15 }],
  ['the same blur on a dim card', { card: DIM_CARD, blur: 2.25 }],
  ['a card far out of focus', { blur: 8 }],
])('reports %s', async (_, options) => {
  expect(await isPhotoBlurred(options)).toBe(true);
});
