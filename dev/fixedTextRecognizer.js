import { getBoxCorners } from '../app/scanning/geometry';

// `top` and `height` are fractions of the image height.
const FIXED_LINES = [
  { text: 'Dana Reyes', top: 0.14, height: 0.13 },
  { text: 'Product Manager', top: 0.3, height: 0.07 },
  { text: 'Northwind Ltd', top: 0.42, height: 0.07 },
  { text: '+44 20 7946 0000', top: 0.66, height: 0.06 },
  { text: 'user@example.com', top: 0.76, height: 0.06 },
];

/** Returns a text recognizer that finds the same card in every image. */
export function createFixedTextRecognizer(lines = FIXED_LINES) {
  return {
    load: async () => {},
    detect: async () => [],
    recognize: async (image) => ({
      skippedLineCount: 0,
      lines: lines.map(({ text, top, height }) => ({
        text,
        confidence: 1,
        minConfidence: 1,
        corners: getBoxCorners({
          x: 0.08 * image.width,
          y: top * image.height,
          width: 0.5 * image.width,
          height: height * image.height,
        }),
      })),
    }),
  };
}
