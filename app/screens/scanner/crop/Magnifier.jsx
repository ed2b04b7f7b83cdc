import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Photo from '../../../components/Photo';
import { colors } from '../../../theme/tokens';

const ZOOM = 2;
const SIZE = 120;
const RADIUS = SIZE / 2;
const FINGER_CLEARANCE = 40;

/** Shows the photo around the held corner, above the finger or below it near the top edge. */
const Magnifier = ({ source, corners, activeIndex, layout }) => {
  const { scale, left, top, width, height, areaWidth } = layout;
  const point = useDerivedValue(() =>
    corners.get()[Math.max(activeIndex.get(), 0)].map((value) => value * scale),
  );

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = point.get();
    const topAboveFinger = top + y - FINGER_CLEARANCE - SIZE;
    return {
      opacity: activeIndex.get() < 0 ? 0 : 1,
      transform: [
        { translateX: clamp(left + x - RADIUS, 0, areaWidth - SIZE) },
        { translateY: topAboveFinger >= 0 ? topAboveFinger : top + y + FINGER_CLEARANCE },
      ],
    };
  });

  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = point.get();
    return { transform: [{ translateX: RADIUS - x * ZOOM }, { translateY: RADIUS - y * ZOOM }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.photo, photoStyle]}>
        <Photo source={source} style={{ width: width * ZOOM, height: height * ZOOM }} />
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center rounded-full border-[3px] border-surface">
        <View className="h-4 w-4 rounded-full border-2 border-primary" />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.inkStrong,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', left: 0, top: 0 },
});

export default Magnifier;
