import { BACKGROUND_NAMES } from './backgrounds';
import { createRandom } from './random';
import { getCardCorners } from './renderCardPhoto';

/** North American, European, Nordic, credit-card and vertical formats. */
const CARD_SIZES = [
  [1050, 600],
  [1004, 650],
  [1063, 591],
  [1011, 638],
  [600, 1050],
];
const PHOTO_SIZES = [
  [480, 640],
  [640, 480],
  [405, 720],
];
const LIGHT_COLORS = ['#ffffff', '#fbfaf7', '#f3ecd9', '#dfeaf3'];
const DARK_COLORS = ['#16181d', '#1f3a5f', '#8c1d2c', '#1d6b52', '#d9661f'];
const DETAILS = ['Field Engineer', '+1 555 010 0199', 'mira@example.org', '12 Quarry Road, Leeds'];

/** Colored areas that a detector can mistake for the card, as fractions of the card's size. */
const PANEL_LAYOUTS = {
  plain: [],
  header: [{ x: 0, y: 0, width: 1, height: 0.24 }],
  footer: [{ x: 0, y: 0.82, width: 1, height: 0.18 }],
  bands: [
    { x: 0, y: 0, width: 1, height: 0.24 },
    { x: 0, y: 0.82, width: 1, height: 0.18 },
  ],
  sidebar: [{ x: 0, y: 0, width: 0.3, height: 1 }],
  inset: [{ x: 0.32, y: 0.26, width: 0.63, height: 0.56 }],
};

/** Returns a design with text near all four sides, so that any crop to a panel loses some. */
export function createPanelCard({ layout, width = 1050, height = 600, color, panelColor }) {
  const panels = PANEL_LAYOUTS[layout];
  const unit = width / 1050;
  function createLine(text, x, y, size, font) {
    const isOnPanel = panels.some(
      (panel) =>
        x >= panel.x && x <= panel.x + panel.width && y >= panel.y && y <= panel.y + panel.height,
    );
    const textColor = LIGHT_COLORS.includes(isOnPanel ? panelColor : color) ? '#22252a' : '#ffffff';
    return { text, x: x * width, y: y * height, size: size * unit, font, color: textColor };
  }
  return {
    width,
    height,
    color,
    shapes: panels.map((panel) => ({
      x: panel.x * width,
      y: panel.y * height,
      width: panel.width * width,
      height: panel.height * height,
      color: panelColor,
    })),
    lines: [
      createLine('Mira Okafor', 0.36, 0.17, 66, 'sansBold'),
      createLine('Larkspur', 0.04, 0.54, 52, 'serifBold'),
      ...DETAILS.map((text, index) => createLine(text, 0.36, 0.4 + index * 0.11, 36, 'sans')),
      createLine('www.larkspur.example.org', 0.36, 0.93, 36, 'sans'),
    ],
  };
}

export function createRandomCard(seed) {
  const random = createRandom(`card ${seed}`);
  const [width, height] = random.pickItem(CARD_SIZES);
  const colors = [random.pickItem(LIGHT_COLORS), random.pickItem(DARK_COLORS)];
  const [color, panelColor] = random.getBoolean(0.7) ? colors : colors.reverse();
  const layout = random.pickItem(Object.keys(PANEL_LAYOUTS));
  const card = createPanelCard({ layout, width, height, color, panelColor });
  return { ...card, cornerRadius: random.pickItem([0, 0, 36]) };
}

/** Returns options for `renderCardPhoto` in which the whole card is inside the photo. */
export function createRandomScene(seed) {
  const random = createRandom(`scene ${seed}`);
  const [width, height] = random.pickItem(PHOTO_SIZES);
  const scene = {
    card: createRandomCard(seed),
    width,
    height,
    background: random.pickItem(BACKGROUND_NAMES),
    shadow: random.getNumber(0, 0.4),
    blur: random.getNumber(0, 1.5),
    noise: random.getNumber(0, 0.15),
    isHandHeld: random.getBoolean(0.2),
    seed,
  };
  const isInside = ([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height;
  let pose;
  do {
    pose = {
      rotation: random.getBoolean() ? random.getNumber(-8, 8) : random.getNumber(-180, 180),
      tilt: random.getNumber(0, 30),
      scale: random.getNumber(0.6, 1.2),
      center: [random.getNumber(0.4, 0.6), random.getNumber(0.4, 0.6)],
    };
  } while (!getCardCorners({ ...scene, ...pose }).every(isInside));
  return { ...scene, ...pose };
}
