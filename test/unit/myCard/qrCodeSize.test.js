import QRCode from 'qrcode';

import { MAX_PAYLOAD_BYTE_COUNT } from '../../../app/contacts/qrPayload';
import { getQrCodeSize, QR_TILE_SIZE } from '../../../app/screens/myCard/card/qrCodeSize';

function countModules(byteCount) {
  const segments = [{ data: 'x'.repeat(byteCount), mode: 'byte' }];
  return QRCode.create(segments, { errorCorrectionLevel: 'L', maskPattern: 0 }).modules.size;
}

// The largest payload of a version has the largest modules for its code size.
test.each([53, 78, 106, 154, 271, 520, 858, 1171, 1273, MAX_PAYLOAD_BYTE_COUNT])(
  'leaves a quiet zone of four modules around %i bytes',
  (byteCount) => {
    const codeSize = getQrCodeSize(byteCount);
    const moduleSize = codeSize / countModules(byteCount);
    expect((QR_TILE_SIZE - codeSize) / 2 / moduleSize).toBeGreaterThanOrEqual(4);
  },
);
