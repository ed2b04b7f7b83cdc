import QRCode from 'qrcode';
import toShiftJis from 'qrcode/helper/to-sjis';
import { createRandom } from './random';
import { createRandomScene } from './randomScene';

const QUIET_ZONE_MODULE_COUNT = 3;
const COLOR_PAIRS = [
  ['#000000', '#ffffff'],
  ['#000000', '#ffffff'],
  ['#1f3a5f', '#f3ecd9'],
  ['#b3261e', '#ffffff'],
  ['#ffffff', '#16181d'],
  ['#e2c275', '#16181d'],
];
/** Payload sizes in bytes, each with the range of the code's side as a fraction of the card's. */
const CODE_FORMATS = [
  { byteCount: 30, sideRange: [0.16, 0.45] },
  { byteCount: 90, sideRange: [0.22, 0.5] },
  { byteCount: 220, sideRange: [0.32, 0.65] },
  { byteCount: 450, sideRange: [0.45, 0.8] },
  { byteCount: 1200, sideRange: [0.75, 0.9] },
];
const PHOTO_SCALE = 2.8;

/**
 * Returns the `shapes` of a card design that draw `text` as a QR code, `size` pixels wide. `text`
 * can also be a list of segments, as the `qrcode` package takes them.
 */
export function createQrShapes({ text, x, y, size, level = 'M', colors = COLOR_PAIRS[0] }) {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: level, toSJISFunc: toShiftJis });
  const unit = size / modules.size;
  const squares = [...modules.data].map((isDark, index) => {
    const [column, row] = [index % modules.size, Math.floor(index / modules.size)];
    return isDark ? `M${x + column * unit} ${y + row * unit}h${unit}v${unit}h${-unit}z` : '';
  });
  const margin = QUIET_ZONE_MODULE_COUNT * unit;
  const side = size + 2 * margin;
  return [
    { x: x - margin, y: y - margin, width: side, height: side, color: colors[1] },
    { path: squares.join(''), color: colors[0] },
  ];
}

/** Returns options for `renderCardPhoto` of a card with a QR code, and the code's `text`. */
export function createQrScene(seed) {
  const random = createRandom(`code ${seed}`);
  const scene = createRandomScene(seed);
  const { card } = scene;
  const { byteCount, sideRange } = random.pickItem(CODE_FORMATS);
  const path = Array.from({ length: byteCount - 20 }, () => random.pickItem('abcdefghijklmnop/-'));
  const text = `https://example.org/${path.join('')}`;
  const size = Math.min(card.width, card.height) * random.getNumber(...sideRange);
  const [x, y] = [card.width, card.height].map(
    (side) => (side - size) * random.getNumber(0.2, 0.8),
  );
  const level = byteCount > 400 ? 'L' : random.pickItem('LMQ');
  const shapes = createQrShapes({ text, x, y, size, level, colors: random.pickItem(COLOR_PAIRS) });
  const isClear = (line) => line.y < y - size / 6 || line.y - line.size > y + size * (7 / 6);
  return {
    ...scene,
    text,
    width: Math.round(scene.width * PHOTO_SCALE),
    height: Math.round(scene.height * PHOTO_SCALE),
    card: { ...card, shapes: [...card.shapes, ...shapes], lines: card.lines.filter(isClear) },
  };
}
