const WOOD_COLORS = ['#a9713f', '#8a5630', '#c79a62', '#5d3d2a'];
const LIGHT_COLORS = ['#e4e2dd', '#dcdfe2', '#e8e3d8'];
const OBJECT_COLORS = ['#17181a', '#d8432f', '#2456b8', '#e6c82e', '#2f8f4e', '#e9e7e2', '#7c8088'];
const SKIN_COLORS = ['#e0ac8c', '#c58c68', '#8d5a3c'];
const FILLER_TEXT = 'the quarterly figures and the agenda for the next meeting follow on page two';

function getRotationMatrix(angle, x, y) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [cosine, -sine, x, sine, cosine, y, 0, 0, 1];
}

/** Calls `draw(radius)` with the origin at the center of the photo and a random rotation. */
function drawRotated({ painter, random, width, height }, draw) {
  const matrix = getRotationMatrix(random.getNumber(-0.4, 0.4), width / 2, height / 2);
  painter.drawTransformed(matrix, () => draw(Math.hypot(width, height) / 2));
}

function drawGrain(scene, color, maxOpacity) {
  const { painter, random, width, height } = scene;
  painter.drawRectangle({ width, height, color });
  drawRotated(scene, (radius) => {
    for (let y = -radius; y < radius; y += radius * random.getNumber(0.002, 0.014)) {
      const curveOffset = radius * random.getNumber(-0.03, 0.03);
      painter.drawPath(`M ${-radius} ${y} Q 0 ${y + curveOffset} ${radius} ${y}`, {
        color: random.pickItem(['#2b1708', '#f3d9b0']),
        opacity: random.getNumber(0, maxOpacity),
        strokeWidth: radius * random.getNumber(0.001, 0.008),
      });
    }
  });
}

const drawDesk = (scene) => drawGrain(scene, scene.random.pickItem(WOOD_COLORS), 0.16);

const drawLightDesk = (scene) => drawGrain(scene, scene.random.pickItem(LIGHT_COLORS), 0.02);

function drawKeyboard(scene) {
  const { painter, random, width, height } = scene;
  painter.drawRectangle({ width, height, color: '#0c0c0e' });
  drawRotated(scene, (radius) => {
    const pitch = radius * random.getNumber(0.16, 0.24);
    const size = pitch * 0.86;
    for (let y = -radius; y < radius; y += pitch) {
      for (let x = -radius - random.getNumber(0, pitch); x < radius; x += pitch) {
        const text = random.pickItem('ABCDEFGHKMNPRSTW');
        painter.drawRectangle({ x, y, width: size, height: size, radius: 8, color: '#34363b' });
        painter.drawText({ text, x: x + size / 5, y: y + size / 2, size: size / 3, color: '#ddd' });
      }
    }
  });
}

function drawDocument(scene) {
  const { painter, width, height } = scene;
  painter.drawRectangle({ width, height, color: '#d9d7d0' });
  drawRotated(scene, (radius) => {
    const text = `${FILLER_TEXT} `.repeat(3);
    for (let y = -radius; y < radius; y += radius / 18) {
      const x = -radius * scene.random.getNumber(1, 1.5);
      painter.drawText({ text, x, y, size: radius / 28, font: 'serif', color: '#333' });
    }
  });
}

function drawClutter(scene) {
  const { painter, random, width, height } = scene;
  const getPoint = () => [random.getNumber(0, width), random.getNumber(0, height)];
  const unit = Math.max(width, height);
  drawDesk(scene);
  for (let index = 0; index < 24; index += 1) {
    painter.drawTransformed(getRotationMatrix(random.getNumber(0, Math.PI), ...getPoint()), () =>
      painter.drawRectangle({
        width: unit * random.getNumber(0.05, 0.5),
        height: unit * random.getNumber(0.01, 0.08),
        radius: unit * random.getNumber(0, 0.02),
        color: random.pickItem(OBJECT_COLORS),
      }),
    );
  }
  for (let index = 0; index < 4; index += 1) {
    const cablePath = `M ${getPoint()} C ${getPoint()} ${getPoint()} ${getPoint()}`;
    painter.drawPath(cablePath, { color: '#1b1b1d', strokeWidth: unit / 110 });
  }
}

const BACKGROUNDS = {
  desk: drawDesk,
  lightDesk: drawLightDesk,
  keyboard: drawKeyboard,
  document: drawDocument,
  clutter: drawClutter,
};

export const BACKGROUND_NAMES = Object.keys(BACKGROUNDS);

/** `background` is one of BACKGROUND_NAMES or a hexadecimal color. */
export function drawBackground(scene, background) {
  if (background.startsWith('#')) {
    scene.painter.drawRectangle({ width: scene.width, height: scene.height, color: background });
  } else if (BACKGROUNDS[background]) {
    BACKGROUNDS[background](scene);
  } else {
    throw new Error(`Unknown background "${background}"; expected one of: ${BACKGROUND_NAMES}`);
  }
}

/** Draws a thumb and a finger over the long sides of `card`, in the card's coordinates. */
export function drawFingers({ painter, random }, card) {
  const color = random.pickItem(SKIN_COLORS);
  const width = card.width * 0.2;
  const overlap = card.height * 0.08;
  for (const y of [overlap - card.height, card.height - overlap]) {
    const x = card.width * random.getNumber(0, 0.8);
    painter.drawRectangle({ x, y, width, height: card.height, radius: width / 2, color });
  }
}
