import { Buffer } from 'node:buffer';

import { fitSize } from '../../app/scanning/geometry';
import { UnreadableImageError } from '../../app/scanning/UnreadableImageError';

const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const JPEG_TRAILER = Buffer.from([0xff, 0xd9]);
const DESK_BRIGHTNESS = 60;
const CARD_BRIGHTNESS = 240;
const CARD_BOUNDS = { left: 0.15, right: 0.85, top: 0.25, bottom: 0.75 };

/** Bytes that the fakes decode: a description between JPEG markers. Without a card it is blank. */
export const encodeFakeImage = ({
  width = 1200,
  height = 900,
  hasCard = true,
  isBlurred = false,
} = {}) => {
  const description = Buffer.from(JSON.stringify({ width, height, hasCard, isBlurred }));
  return new Uint8Array(Buffer.concat([JPEG_HEADER, description, JPEG_TRAILER]));
};

/** Returns {width, height, hasCard, isBlurred}, or null when `bytes` is not a fake image. */
const decodeFakeImage = (bytes) => {
  const text = Buffer.from(bytes.subarray(JPEG_HEADER.length, -JPEG_TRAILER.length)).toString();
  return text.startsWith('{"width"') ? JSON.parse(text) : null;
};

const drawPixels = ({ width, height }, hasCard) => {
  const data = new Uint8Array(width * height * 4).fill(DESK_BRIGHTNESS);
  const getOffset = (fraction, row) => (row * width + Math.round(fraction * width)) * 4;
  if (hasCard) {
    const { left, right, top, bottom } = CARD_BOUNDS;
    for (let row = Math.round(top * height); row < bottom * height; row += 1) {
      data.fill(CARD_BRIGHTNESS, getOffset(left, row), getOffset(right, row));
    }
  }
  return { data, width, height };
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
        image.isBlurred ? drawSoftStripes(region) : drawPixels(region, image.hasCard),
      encodeJpeg: ({ width, height }) => encodeFakeImage({ ...image, width, height }),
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
