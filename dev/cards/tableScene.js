import { getBoxCorners, rotatePoints } from '../../app/scanning/geometry';
import { createRandom } from './random';
import { createRandomCard } from './randomScene';
import { applyDesignDefaults } from './renderCard';

const PHOTO_SIZES = [
  [1200, 900],
  [900, 1200],
  [1280, 720],
];
const BACKGROUNDS = ['desk', 'desk', 'lightDesk', 'lightDesk', '#2b2d31', '#6f7f72', 'clutter'];
/** In pixels of a card design, of which a millimeter has about 12. */
const GAP_RANGES = [
  [25, 60],
  [60, 260],
];
const MAX_ROTATIONS = [1.5, 6, 15, 180];
const FOCAL_LENGTH = 0.8;

/** Returns the `corners` of `card` about the origin, and the `size` of their bounding box. */
function rotateCard(card, degrees) {
  const { width, height } = applyDesignDefaults(card);
  const box = { x: -width / 2, y: -height / 2, width, height };
  const sidewaysDegrees = height > width ? 90 : 0;
  const corners = rotatePoints(getBoxCorners(box), ((degrees + sidewaysDegrees) * Math.PI) / 180);
  const size = [0, 1].map((axis) => 2 * Math.max(...corners.map((corner) => corner[axis])));
  return { card, corners, size };
}

/** Lays `cards` out in a grid about the origin that suits a photo of `aspectRatio`. */
function arrangeCards(cards, aspectRatio, random) {
  const maxRotation = random.pickItem(MAX_ROTATIONS);
  const items = cards.map((card) => rotateCard(card, random.getNumber(-maxRotation, maxRotation)));
  const gap = random.getNumber(...random.pickItem(GAP_RANGES));
  const cell = [0, 1].map((axis) => gap + Math.max(...items.map(({ size }) => size[axis])));
  const columnCount = Math.round(Math.sqrt((cards.length * aspectRatio * cell[1]) / cell[0]));
  const counts = [columnCount, Math.ceil(cards.length / columnCount)];
  return items.map(({ card, corners, size }, index) => {
    const [offsetX, offsetY] = [index % columnCount, Math.floor(index / columnCount)].map(
      (position, axis) =>
        (position - (counts[axis] - 1) / 2) * cell[axis] +
        (cell[axis] - size[axis] - gap / 2) * random.getNumber(-0.5, 0.5),
    );
    return { card, corners: corners.map(([x, y]) => [x + offsetX, y + offsetY]) };
  });
}

/**
 * Returns options for `renderCardPhoto` with 2 to 8 whole cards on a table. `overrides` replace
 * the random `width`, `height`, `background` and `cards`.
 */
export function createTableScene(seed, overrides = {}) {
  const random = createRandom(`table ${seed}`);
  const [defaultWidth, defaultHeight] = random.pickItem(PHOTO_SIZES);
  const createCard = (_, index) => createRandomCard(`${seed} ${index}`);
  const { width, height, background, cards } = {
    width: defaultWidth,
    height: defaultHeight,
    background: random.pickItem(BACKGROUNDS),
    cards: Array.from({ length: random.getInteger(2, 8) }, createCard),
    ...overrides,
  };
  const flatPlacements = arrangeCards(cards, width / height, random);
  const tilt = (random.getNumber(0, 20) * Math.PI) / 180;
  const getExtent = (axis) =>
    Math.max(
      ...flatPlacements.flatMap(({ corners }) => corners.map((point) => Math.abs(point[axis]))),
    );
  const zoom = random.getNumber(0.33, 0.42) * Math.min(width / getExtent(0), height / getExtent(1));
  function projectPoint([x, y]) {
    const depth = 1 - (zoom * y * Math.sin(tilt)) / (FOCAL_LENGTH * Math.max(width, height));
    return [width / 2 + (zoom * x) / depth, height / 2 + (zoom * y * Math.cos(tilt)) / depth];
  }
  return {
    width,
    height,
    background,
    placements: flatPlacements.map(({ card, corners }) => ({
      card,
      corners: corners.map(projectPoint),
    })),
    shadow: random.getNumber(0, 0.35),
    blur: random.getNumber(0, 0.8),
    noise: random.getNumber(0, 0.12),
    seed,
  };
}
