import { BitMatrix, QRCodeReader } from '@zxing/library';
import decodeWithJsQr from 'jsqr';
import { create as createQrCode } from 'qrcode';

import {
  buildQrPayload,
  listQrSegments,
  MAX_PAYLOAD_BYTE_COUNT,
} from '../../../app/contacts/qrPayload';
import { buildProfile } from '../../fixtures/factories';

const MODULE_PIXELS = 4;
const QUIET_MODULE_COUNT = 4;

const encodeText = (text) => createQrCode(listQrSegments(text), { errorCorrectionLevel: 'L' });

function drawCode(text) {
  const { modules } = encodeText(text);
  const matrix = new BitMatrix((modules.size + 2 * QUIET_MODULE_COUNT) * MODULE_PIXELS);
  const toPixels = (index) => (index + QUIET_MODULE_COUNT) * MODULE_PIXELS;
  modules.data.forEach((isDark, index) => {
    const [left, top] = [index % modules.size, Math.floor(index / modules.size)].map(toPixels);
    if (isDark) matrix.setRegion(left, top, MODULE_PIXELS, MODULE_PIXELS);
  });
  return matrix;
}

function readWithJsQr(matrix) {
  const side = matrix.getWidth();
  const pixels = Uint8ClampedArray.from({ length: side * side * 4 }, (_, offset) =>
    matrix.get((offset >> 2) % side, Math.floor(offset / 4 / side)) ? 0 : 255,
  );
  return decodeWithJsQr(pixels, side, side);
}

describe.each(['José Vega', '山田 太郎', 'عبد الله', 'Jane Smith'])(
  'the code of "%s"',
  (fullName) => {
    const { text } = buildQrPayload(buildProfile({ fullName }));

    test('is read by jsQR', () => {
      expect(readWithJsQr(drawCode(text)).data).toBe(text);
    });

    test('is read by ZXing', () => {
      const bitmap = { getBlackMatrix: () => drawCode(text) };
      expect(new QRCodeReader().decode(bitmap).getText()).toBe(text);
    });
  },
);

test.each([
  ['José Vega', [{ type: 'eci', assignmentNumber: 26 }, { type: 'byte' }]],
  ['Jane Smith', [{ type: 'byte' }]],
])('marks "%s" as UTF-8 only if it is not ASCII', (text, expectedChunks) => {
  expect(readWithJsQr(drawCode(text)).chunks).toMatchObject(expectedChunks);
});

test('the marker takes one byte of the largest code', () => {
  const buildCard = (jobTitle) => buildProfile({ fullName: 'José Vega', jobTitle });
  const otherByteCount = buildQrPayload(buildCard('x')).byteCount - 1;
  const buildPayload = (byteCount) =>
    buildQrPayload(buildCard('x'.repeat(byteCount - otherByteCount)));
  expect(encodeText(buildPayload(MAX_PAYLOAD_BYTE_COUNT - 1).text).version).toBe(40);
  expect(buildPayload(MAX_PAYLOAD_BYTE_COUNT).status).toBe('tooLong');
});
