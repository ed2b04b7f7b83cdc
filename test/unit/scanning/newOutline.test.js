import { getBoundingBox, getBoxCorners, getFullFrameCorners } from '../../../app/scanning/geometry';
import {
  createNewOutline,
  listInitialOutlines,
} from '../../../app/screens/scanner/crop/newOutline';

const PHOTO = { width: 1000, height: 400 };
const createOutline = (x) => getBoxCorners({ x, y: 100, width: 300, height: 200 });

test('a new outline lies where no card is outlined', () => {
  const box = getBoundingBox(createNewOutline(PHOTO, [createOutline(20), createOutline(350)]));

  expect(box.x).toBeGreaterThan(650);
  expect(box.x + box.width).toBeLessThanOrEqual(PHOTO.width);
});

test('adding a card keeps the outline of the single card', () => {
  const corners = createOutline(20);

  expect(listInitialOutlines({ ...PHOTO, corners })).toEqual([corners, expect.any(Array)]);
});

test('adding a card replaces an outline around the whole photo', () => {
  expect(listInitialOutlines({ ...PHOTO, corners: getFullFrameCorners(PHOTO) })).toHaveLength(1);
});
