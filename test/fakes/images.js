import { Buffer } from 'node:buffer';

import { fitSize, getFullFrameCorners } from '../../app/scanning/geometry';
import { UnreadableImageError } from '../../app/scanning/UnreadableImageError';

const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const JPEG_TRAILER = Buffer.from([0xff, 0xd9]);
const DESK_BRIGHTNESS = 60;
const CARD_BRIGHTNESS = 240;
const CARD_BOUNDS = { left: 0.15, right: 0.85, top: 0.25, bottom: 0.75 };
const GROUP_BOUNDS = [
  { left: 0.08, right: 0.44, top: 0.1, bottom: 0.38 },
  { left: 0.56, right: 0.92, top: 0.1, bottom: 0.38 },
  { left: 0.08, right: 0.44, top: 0.6, bottom: 0.88 },
];

/** Bytes that the fakes decode: a description between JPEG markers. Without a card it is blank. */
export const encodeFakeImage = ({
  width = 1200,
  height = 900,
  hasCard = true,
  isBlurred = false,
  isGroup = false,
} = {}) => {
  const description = Buffer.from(JSON.stringify({ width, height, hasCard, isBlurred, isGroup }));
  return new Uint8Array(Buffer.concat([JPEG_HEADER, description, JPEG_TRAILER]));
};

/** Returns the options of `encodeFakeImage`, or null when `bytes` is not a fake image. */
const decodeFakeImage = (bytes) => {
  const text = Buffer.from(bytes.subarray(JPEG_HEADER.length, -JPEG_TRAILER.length)).toString();
  return text.startsWith('{"width"') ? JSON.parse(text) : null;
};

const drawPixels = ({ width, height }, cardBounds, hasText) => {
  const data = new Uint8Array(width * height * 4).fill(DESK_BRIGHTNESS);
  const getOffset = (fraction, row) => (row * width + Math.round(fraction * width)) * 4;
  for (const { left, right, top, bottom } of cardBounds) {
    for (let row = Math.round(top * height); row < bottom * height; row += 1) {
      data.fill(CARD_BRIGHTNESS, getOffset(left, row), getOffset(right, row));
    }
    // Dots stand for text.
    for (let dot = 2; hasText && dot < 9; dot += 1) {
      const offset = getOffset(
        left + (dot * (right - left)) / 10,
        Math.round(((top + bottom) / 2) * height),
      );
      data.fill(0, offset, offset + 4);
    }
  }
  return { data, width, height };
};

/** Only the whole image shows its cards. Any other region is plain. */
const drawRegion = (image, region) => {
  const isWholeImage = String(region.corners) === String(getFullFrameCorners(image));
  if (!isWholeImage || !image.hasCard) return drawPixels(region, []);
  return drawPixels(region, image.isGroup ? GROUP_BOUNDS : [CARD_BOUNDS], image.isGroup);
};

const drawSoftStripes = ({ width, height }) => {
  const row = Uint8Array.from(
    { length: width * 4 },
    (_, offset) => 128 + 100 * Math.sin(offset / 32),
  );
  return { data: new Uint8Array(Buffer.alloc(row.length * height, row)), width, height };
};

export const createFakeImageProcessor = () => ({
  decodeImage: async (bytes) => {
    const image = decodeFakeImage(bytes);
    if (!image) throw new UnreadableImageError();
    return {
      width: image.width,
      height: image.height,
      readPixels: (region) =>
        image.isBlurred ? drawSoftStripes(region) : drawRegion(image, region),
      encodeJpeg: ({ width, height }) =>
        encodeFakeImage({ ...image, width, height, isGroup: false }),
      dispose: () => {},
    };
  },
});

export const createFakeImageManipulator = ({ files, createTemporaryUri }) => ({
  transformImage: async (sourceUri, { rotation = 0, maxSide = Infinity } = {}) => {
    const image = decodeFakeImage(await files.readBytes(sourceUri));
    if (!image) throw new Error(`Cannot decode the image at ${sourceUri}`);
    const { width, height } = fitSize(image, maxSide);
    const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
    const uri = createTemporaryUri('jpg');
    await files.writeBytes(uri, encodeFakeImage({ ...image, ...size }));
    return { uri, ...size };
  },
});
