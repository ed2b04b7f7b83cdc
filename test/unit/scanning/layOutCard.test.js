import { getBoxCorners, rotatePoints, shiftCorners } from '../../../app/scanning/geometry';
import { layOutCard } from '../../../app/scanning/layOutCard';

const CARD_CORNERS = getBoxCorners({ x: 0, y: 0, width: 700, height: 400 });
const CARD_CENTER = [350, 200];
const NAME_BOX = { x: 100, y: 100, width: 300, height: 40 };
const PHONE_BOX = { x: 100, y: 260, width: 200, height: 20 };

const createLine = (text, box, angle = 0) => ({
  text,
  corners: rotatePoints(getBoxCorners(box), angle, CARD_CENTER),
});

const createLines = (angle) => [
  createLine('020 7946 0000', PHONE_BOX, angle),
  createLine('Dana Reyes', NAME_BOX, angle),
];

const getBoxes = ({ lines }) => lines.map(({ box }) => box);

test('turns a card with upside-down text', () => {
  const card = layOutCard(CARD_CORNERS, createLines(Math.PI));
  expect(card.corners).toEqual(shiftCorners(CARD_CORNERS, 2));
  expect(getBoxes(card)).toEqual([NAME_BOX, PHONE_BOX]);
});

test('levels the boxes of skewed text', () => {
  expect(getBoxes(layOutCard(CARD_CORNERS, createLines(0.3)))).toEqual([NAME_BOX, PHONE_BOX]);
});

test('keeps the orientation when one line runs along a side', () => {
  const sideLine = createLine(
    'Since 1987',
    { x: 250, y: 480, width: 200, height: 20 },
    Math.PI / 2,
  );
  const card = layOutCard(CARD_CORNERS, [...createLines(0), sideLine]);
  expect(card.corners).toEqual(CARD_CORNERS);
  expect(getBoxes(card)).toContainEqual({ x: 50, y: 100, width: 20, height: 200 });
});

test('keeps the orientation of a card without text', () => {
  expect(layOutCard(CARD_CORNERS, []).corners).toEqual(CARD_CORNERS);
});

test.each([
  ['keeps the size of a full frame near the limit', { x: 0, y: 0, width: 1200, height: 600 }, 1200],
  ['scales a larger full frame', { x: 0, y: 0, width: 2000, height: 1000 }, 1080],
  ['scales a crop', { x: 10, y: 10, width: 1200, height: 600 }, 1080],
])('%s', (_, box, expectedWidth) => {
  expect(layOutCard(getBoxCorners(box), []).size.width).toBe(expectedWidth);
});
