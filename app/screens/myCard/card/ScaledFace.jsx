/** @jsxImportSource react */
import { View } from 'react-native';

import { CARD_RADIUS, CARD_WIDTH, FRONT_HEIGHT } from './dimensions';

/** Shows a face of `faceHeight` flat, scaled to `width`. */
const ScaledFace = ({ width, faceHeight = FRONT_HEIGHT, children, ...viewProps }) => {
  const scale = width / CARD_WIDTH;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{ width, height: faceHeight * scale }}
      {...viewProps}
    >
      <View
        style={{
          width: CARD_WIDTH,
          height: faceHeight,
          borderRadius: CARD_RADIUS,
          overflow: 'hidden',
          transformOrigin: 'top left',
          transform: [{ scale }],
        }}
      >
        {children}
      </View>
    </View>
  );
};

export default ScaledFace;
