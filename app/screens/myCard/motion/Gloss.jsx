import { memo, useId } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import Artwork from '../card/Artwork';
import Gradient from '../card/Gradient';
import { MAX_TILT_DEGREES } from './useTilt';

// The layer is larger than the face by this margin, so that its edges never show.
const MARGIN = 120;
const WIDTH = 590;
const HEIGHT = 440;
const POINTS_PER_DEGREE = MARGIN / MAX_TILT_DEGREES;
const BAND_OPACITIES = [0, 0.05, 0.2, 0.06, 0.11, 0];
const BAND_COLORS = BAND_OPACITIES.map(() => '#FFFFFF');
const RESTING_OPACITY = 0.3;

/** A diagonal reflection on the front face that moves opposite to the tilt. */
const Gloss = ({ horizontalTilt, verticalTilt }) => {
  const id = useId();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      Math.hypot(horizontalTilt.get(), verticalTilt.get()),
      [0, MAX_TILT_DEGREES / 2],
      [RESTING_OPACITY, 1],
      'clamp',
    ),
    transform: [
      { translateX: -horizontalTilt.get() * POINTS_PER_DEGREE },
      { translateY: -verticalTilt.get() * POINTS_PER_DEGREE },
    ],
  }));

  return (
    <Animated.View
      testID="card-gloss"
      style={[
        { position: 'absolute', left: -MARGIN, top: -MARGIN, width: WIDTH, height: HEIGHT },
        animatedStyle,
      ]}
    >
      <Artwork width={WIDTH} height={HEIGHT}>
        <Gradient
          id={id}
          colors={BAND_COLORS}
          opacities={BAND_OPACITIES}
          gradientUnits="userSpaceOnUse"
          x1={205}
          y1={180}
          x2={365}
          y2={260}
        />
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id})`} />
      </Artwork>
    </Animated.View>
  );
};

export default memo(Gloss);
