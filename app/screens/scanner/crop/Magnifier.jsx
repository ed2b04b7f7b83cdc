import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Photo from '../../../components/Photo';
import { useTheme } from '../../../theme/useTheme';
import { getLensPosition, LENS_SIZE } from './getLensPosition';

const ZOOM = 2;
const RADIUS = LENS_SIZE / 2;

/** Shows the photo around the held corner. */
const Magnifier = ({ source, corners, activeIndex, layout }) => {
  const { colors } = useTheme();
  const { scale, left, top, width, height, areaWidth } = layout;
  const point = useDerivedValue(() =>
    corners.get()[Math.max(activeIndex.get(), 0)].map((value) => value * scale),
  );

  const lensStyle = useAnimatedStyle(() => {
    const [x, y] = point.get();
    const [translateX, translateY] = getLensPosition([left + x, top + y], areaWidth);
    return { opacity: activeIndex.get() < 0 ? 0 : 1, transform: [{ translateX }, { translateY }] };
  });

  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = point.get();
    return { transform: [{ translateX: RADIUS - x * ZOOM }, { translateY: RADIUS - y * ZOOM }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.lens, { backgroundColor: colors.backdrop }, lensStyle]}
    >
      <Animated.View style={[styles.photo, photoStyle]}>
        <Photo source={source} style={{ width: width * ZOOM, height: height * ZOOM }} />
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center rounded-full border-[3px] border-on-dark">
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
    width: LENS_SIZE,
    height: LENS_SIZE,
    borderRadius: RADIUS,
    zIndex: 30,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', left: 0, top: 0 },
});

export default Magnifier;
