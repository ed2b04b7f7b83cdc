import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSnackbarClearance } from '../../../hooks/useSnackbarClearance';

/**
 * The controls of one side, which fade with the flip. They ignore touches until the flip has
 * ended, so the second tap of a double tap cannot reach a button of the other side.
 */
const ControlPanel = ({ side, flip: { progress, isFlipped, isFlipping }, onLayout, children }) => {
  const isBack = side === 'back';
  const isActive = isBack === isFlipped;
  const handleLayout = useSnackbarClearance(isActive);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      isBack ? [0.6, 1] : [0, 0.4],
      isBack ? [0, 1] : [1, 0],
      'clamp',
    ),
  }));

  return (
    <View
      testID={`${side}-controls`}
      aria-hidden={!isActive}
      pointerEvents={isActive && !isFlipping ? 'auto' : 'none'}
      className="absolute inset-x-0 bottom-0"
      onLayout={onLayout}
    >
      <Animated.View style={animatedStyle} onLayout={handleLayout}>
        {children}
      </Animated.View>
    </View>
  );
};

export default ControlPanel;
