import fc from 'fast-check';

import { inspectJpeg } from '../../../app/scanning/inspectJpeg';
import { renderCardPhoto } from '../../../dev/cards/renderCardPhoto';
import { SAMPLE_PHOTO } from '../../../dev/cards/sampleCard';

let bytes;

beforeAll(async () => {
  bytes = await renderCardPhoto({ ...SAMPLE_PHOTO, width: 300, height: 400 });
});

test('reads the size of a complete JPEG', () => {
  expect(inspectJpeg(bytes)).toEqual({ width: 300, height: 400, isTruncated: false });
});

test('accepts data after the end marker', () => {
  expect(inspectJpeg(Uint8Array.from([...bytes, 0, 0xd9, 7])).isTruncated).toBe(false);
});

test('ignores the end marker of an EXIF thumbnail', () => {
  const thumbnailSegment = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
  const truncatedBytes = [0xff, 0xd8, ...thumbnailSegment, ...bytes.subarray(2, -100)];
  expect(inspectJpeg(Uint8Array.from(truncatedBytes)).isTruncated).toBe(true);
});

test('never reports a prefix of a JPEG as complete', () => {
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), (byteCount) => {
      expect(inspectJpeg(bytes.subarray(0, byteCount))?.isTruncated).not.toBe(false);
    }),
    { seed: 1 },
  );
});
