import { useId } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme';
import Artwork from '../card/Artwork';
import Gradient from '../card/Gradient';

const HEIGHT = 36;
const GAP = 12;

/** The elliptical shadow under the front face. `front` is that side's layout. */
const GroundShadow = ({ front, motion: { progress, horizontalTilt } }) => {
  const { colors } = useTheme();
  const id = useId();
  const { width } = front;
  const top = front.centerY + front.height / 2 + GAP;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4], [1, 0], 'clamp'),
    transform: [{ translateX: -horizontalTilt.get() }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', top, width, height: HEIGHT }, animatedStyle]}>
      <Artwork width={width} height={HEIGHT}>
        <Gradient
          id={id}
          colors={[colors.groundShadow, colors.groundShadow, colors.groundShadow]}
          opacities={[0.2, 0.07, 0]}
          r="50%"
        />
        <Rect width={width} height={HEIGHT} fill={`url(#${id})`} />
      </Artwork>
    </Animated.View>
  );
};

export default GroundShadow;
