import fc from 'fast-check';

import { findComponents } from '../../../app/scanning/ocr/findComponents';

const WIDTH = 9;
const HEIGHT = 7;

/** The reference: a flood fill that returns each component's sorted pixel indices. */
function fillComponents(mask) {
  const remaining = new Set([...mask.keys()].filter((index) => mask[index] === 1));
  function fillFrom(index) {
    if (!remaining.delete(index)) return [];
    const neighbors = [index - WIDTH, index + WIDTH];
    if (index % WIDTH > 0) neighbors.push(index - 1);
    if (index % WIDTH < WIDTH - 1) neighbors.push(index + 1);
    return [index, ...neighbors.flatMap(fillFrom)];
  }
  return [...remaining]
    .map((index) => fillFrom(index).sort((first, second) => first - second))
    .filter((indices) => indices.length > 0);
}

const getPixelIndices = ({ y, start, end }) =>
  Array.from({ length: end - start }, (_, offset) => y * WIDTH + start + offset);

test('finds the same components as a flood fill', () => {
  const length = WIDTH * HEIGHT;
  const masks = fc.uint8Array({ max: 1, minLength: length, maxLength: length });
  fc.assert(
    fc.property(masks, (mask) => {
      const components = findComponents(mask, WIDTH).map((runs) => runs.flatMap(getPixelIndices));
      expect(components).toEqual(fillComponents(mask));
    }),
    { seed: 1 },
  );
});
