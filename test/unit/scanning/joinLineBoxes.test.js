import { getBoxCorners } from '../../../app/scanning/geometry';
import { joinLineBoxes } from '../../../app/scanning/ocr/joinLineBoxes';

const FIRST_WORD = { x: 0, y: 0, width: 100, height: 20 };

const joinBoxes = (...boxes) => joinLineBoxes(boxes.map(getBoxCorners));

test('joins two words of one line', () => {
  expect(joinBoxes({ ...FIRST_WORD, x: 103 }, FIRST_WORD)).toEqual([
    getBoxCorners({ ...FIRST_WORD, width: 203 }),
  ]);
});

test.each([
  ['another column', { x: 120 }],
  ['the next row', { x: 100, y: 20 }],
  ['a larger logo', { x: 100, y: -15, height: 50 }],
])('keeps a word apart from %s', (_, changes) => {
  expect(joinBoxes(FIRST_WORD, { ...FIRST_WORD, ...changes })).toHaveLength(2);
});
