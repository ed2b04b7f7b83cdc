import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { interpolatePoint } from '../../../scanning/geometry';
import { useTheme } from '../../../theme/useTheme';
import { moveCorner } from './moveCorner';

export const HANDLE_SIZE = 48;

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
// A screen reader moves a corner along its diagonal, by this fraction of the diagonal.
const STEP_FRACTIONS = { increment: -0.02, decrement: 0.02 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_FRACTIONS).map((name) => ({ name }));

const CornerHandle = ({ index, corners, activeIndex, imageSize, layout, onChange }) => {
  const { colors } = useTheme();
  const { scale, left, top } = layout;
  const startPoint = useSharedValue([0, 0]);

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startPoint.set(corners.get()[index]);
      activeIndex.set(index);
    })
    .onUpdate(({ translationX, translationY }) => {
      const [startX, startY] = startPoint.get();
      const point = [startX + translationX / scale, startY + translationY / scale];
      corners.set(moveCorner(corners.get(), index, point, imageSize));
    })
    .onEnd(() => scheduleOnRN(onChange, corners.get()))
    .onFinalize(() => activeIndex.set(-1));

  const stepCorner = ({ nativeEvent }) => {
    const current = corners.get();
    const point = interpolatePoint(
      current[index],
      current[(index + 2) % 4],
      STEP_FRACTIONS[nativeEvent.actionName],
    );
    onChange(moveCorner(current, index, point, imageSize));
  };

  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = corners.get()[index];
    return {
      backgroundColor: activeIndex.get() === index ? colors.pressOverlay : 'transparent',
      transform: [
        { translateX: left + x * scale - HANDLE_SIZE / 2 },
        { translateY: top + y * scale - HANDLE_SIZE / 2 },
      ],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust the handle.
        accessibilityRole="adjustable"
        aria-label={`${CORNER_NAMES[index]} corner`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepCorner}
        style={[styles.target, positionStyle]}
      >
        <View className="h-6 w-6 rounded-full border-[3px] border-primary bg-on-dark" />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex: 5,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default CornerHandle;
