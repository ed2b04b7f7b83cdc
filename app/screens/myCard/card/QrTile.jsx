import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { listQrSegments } from '../../../contacts/qrPayload';
import { useTheme } from '../../../theme/useTheme';
import Graphic from './Graphic';
import { getQrCodeSize, QR_TILE_SIZE } from './qrCodeSize';

/** The QR code on an opaque white tile. */
const QrTile = ({ text, byteCount }) => {
  const { colors } = useTheme();
  const size = getQrCodeSize(byteCount);
  return (
    <View
      className="items-center justify-center rounded-xl bg-paper"
      style={{ width: QR_TILE_SIZE, height: QR_TILE_SIZE }}
    >
      <Graphic
        width={size}
        height={size}
        render={(factor) => (
          <QRCode
            testID="qr-code"
            value={listQrSegments(text)}
            ecl="L"
            size={size * factor}
            color={colors.onLight}
            backgroundColor={colors.paper}
          />
        )}
      />
    </View>
  );
};

// Memoized so that only a change of `text` encodes again, not a flip or a new theme.
export default memo(QrTile);
