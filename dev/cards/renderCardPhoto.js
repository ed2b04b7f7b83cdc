import { createProjection } from '../../app/scanning/geometry';
import { SKIA_ENUMS } from '../skiaEnums';
import { drawBackground, drawFingers } from './backgrounds';
import { encodeJpeg, paintImage } from './painter';
import { createRandom } from './random';
import { applyDesignDefaults, paintCard } from './renderCard';

const DEFAULT_SCENE = {
  width: 1600,
  height: 1200,
  /** Degrees clockwise. */
  rotation: 0,
  /** Degrees by which the top of the photo leans away from the camera. */
  tilt: 0,
  /** Long side of the card as a fraction of the photo's short side. */
  scale: 0.8,
  /** Center of the card as fractions of the photo's width and height. */
  center: [0.5, 0.5],
  background: 'desk',
  /** Opacity, from 0 to 1, of a soft shadow across the photo. */
  shadow: 0,
  /** Standard deviation in pixels. */
  blur: 0,
  /** Opacity, from 0 to 1, of sensor noise. */
  noise: 0,
  isHandHeld: false,
  /** Several cards instead of `card`, each as {card, corners}. */
  placements: [],
  seed: 1,
};
/** As a fraction of the photo's long side; typical of a phone's main camera. */
const FOCAL_LENGTH = 0.8;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the corners of the card in the photo, clockwise from the card's own top-left. */
export function getCardCorners(options) {
  if (options.corners) return options.corners;
  const { width, height, rotation, tilt, scale, center } = { ...DEFAULT_SCENE, ...options };
  const card = applyDesignDefaults(options.card);
  const zoom = (scale * Math.min(width, height)) / Math.max(card.width, card.height);
  const focalLength = FOCAL_LENGTH * Math.max(width, height);
  const [cosine, sine] = [Math.cos(toRadians(rotation)), Math.sin(toRadians(rotation))];

  function projectPoint(cardX, cardY) {
    const x = zoom * (cardX * cosine - cardY * sine) + (center[0] - 0.5) * width;
    const y = zoom * (cardX * sine + cardY * cosine) + (center[1] - 0.5) * height;
    const depth = 1 - (y * Math.sin(toRadians(tilt))) / focalLength;
    return [width / 2 + x / depth, height / 2 + (y * Math.cos(toRadians(tilt))) / depth];
  }

  const [right, bottom] = [card.width / 2, card.height / 2];
  return [
    projectPoint(-right, -bottom),
    projectPoint(right, -bottom),
    projectPoint(right, bottom),
    projectPoint(-right, bottom),
  ];
}

function drawCard(scene, { card, corners, cardImage }) {
  const { painter } = scene;
  const outline = { width: card.width, height: card.height, radius: card.cornerRadius };
  const matrix = createProjection(card, corners);
  painter.drawTransformed(matrix, () => {
    // Translucent copies approximate the contact shadow at a fraction of the cost of a blur.
    for (const offset of [2, 4, 6, 9]) {
      painter.drawRectangle({ ...outline, x: offset / 2, y: offset, opacity: 0.07 });
    }
    painter.clipRectangle(outline);
    painter.drawImage(cardImage);
  });
  if (scene.isHandHeld) painter.drawTransformed(matrix, () => drawFingers(scene, card));
}

function drawShadow({ painter, random, width, height, shadow }) {
  const { skia } = painter;
  const angle = random.getNumber(0, 2 * Math.PI);
  const [start, end] = [-0.05, 0.15].map((distance) =>
    skia.Point(
      width * (0.5 + distance * Math.cos(angle)),
      height * (0.5 + distance * Math.sin(angle)),
    ),
  );
  const colors = [skia.Color('#00000000'), skia.Color('#000000')];
  const shader = skia.Shader.MakeLinearGradient(start, end, colors, null, SKIA_ENUMS.tileClamp);
  painter.drawRectangle({ width, height, shader, opacity: shadow });
}

function drawNoise({ painter, random, width, height, noise }) {
  const shader = painter.skia.Shader.MakeFractalNoise(0.7, 0.7, 1, random.getNumber(0, 1000), 0, 0);
  painter.drawRectangle({ width, height, shader, opacity: noise });
}

/**
 * Returns the JPEG bytes of a photo of `options.card`, a design as for `renderCard`; without a
 * card, the photo shows only the background. `options.corners` overrides the pose. DEFAULT_SCENE
 * lists the other options. Equal options give equal bytes.
 */
export async function renderCardPhoto(options) {
  const settings = { ...DEFAULT_SCENE, ...options };
  const placements = settings.card
    ? [{ card: settings.card, corners: getCardCorners(settings) }]
    : settings.placements;
  const cardImages = await Promise.all(placements.map(({ card }) => paintCard(card)));
  const random = createRandom(settings.seed);
  const unblurredImage = await paintImage(settings, (painter) => {
    const scene = { ...settings, painter, random };
    drawBackground(scene, settings.background);
    placements.forEach(({ card, corners }, index) =>
      drawCard(scene, { card: applyDesignDefaults(card), corners, cardImage: cardImages[index] }),
    );
    if (settings.shadow > 0) drawShadow(scene);
  });
  const photo = await paintImage(settings, (painter) => {
    painter.drawImage(unblurredImage, { blur: settings.blur });
    if (settings.noise > 0) drawNoise({ ...settings, painter, random });
  });
  return encodeJpeg(photo);
}
