/** @jsxImportSource react */
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../../theme/useTheme';
import { BACK_HEIGHT, CARD_RADIUS, CARD_WIDTH, FRONT_HEIGHT } from '../card/dimensions';

const PERSPECTIVE = 800;
const EDGE_THICKNESS = 9;
// Most of the growth happens on the QR side, where the rotation hides the stretch best.
const HALFWAY_GROWTH = 0.4;

/** Returns a face's rotation about the vertical axis, in degrees. */
function getRotation(flipProgress, isBack, tiltDegrees) {
  'worklet';
  return 180 * (flipProgress - Number(isBack)) + tiltDegrees;
}

/**
 * One side of the card. Each side has its own rotation and hides at 90°, because Android ignores
 * a parent's rotation when it applies `backfaceVisibility`.
 */
const AnimatedFace = ({ side, layout, motion, edgeColor, children }) => {
  const { colors, shadows } = useTheme();
  const { progress, horizontalTilt, verticalTilt, isReduceMotionOn } = motion;
  const { front, back } = layout;
  const isBack = side === 'back';
  const height = isBack ? BACK_HEIGHT : FRONT_HEIGHT;

  // With reduced motion, each face keeps the position and size of its own end of the flip.
  const fixedProgress = isReduceMotionOn ? Number(isBack) : null;

  const positionStyle = useAnimatedStyle(() => {
    const visibility = isBack ? progress.get() : 1 - progress.get();
    const centerY = interpolate(
      fixedProgress ?? progress.get(),
      [0, 1],
      [front.centerY, back.centerY],
    );
    return {
      opacity: isReduceMotionOn ? visibility : Math.round(visibility),
      transform: [{ translateY: centerY - height / 2 }],
    };
  });
  const rotationStyle = useAnimatedStyle(() => {
    const flipProgress = fixedProgress ?? progress.get();
    const growth = interpolate(flipProgress, [0, 0.5, 1], [0, HALFWAY_GROWTH, 1]);
    return {
      transform: [
        { perspective: PERSPECTIVE },
        { rotateX: `${-verticalTilt.get()}deg` },
        { rotateY: `${getRotation(flipProgress, isBack, horizontalTilt.get())}deg` },
        { scaleX: interpolate(growth, [0, 1], [front.scale, back.scale]) },
        { scaleY: interpolate(growth, [0, 1], [front.height, back.height]) / height },
      ],
    };
  });
  const boxShadow = `${shadows.floating}, 0px 0px 64px ${colors.cardGlow}`;
  const edgeStyle = useAnimatedStyle(() => {
    const rotation = getRotation(fixedProgress ?? progress.get(), isBack, horizontalTilt.get());
    const getOffset = (degrees) => -EDGE_THICKNESS * Math.sin((degrees * Math.PI) / 180);
    return {
      transform: [
        { translateX: getOffset(rotation) },
        { translateY: getOffset(verticalTilt.get()) },
      ],
    };
  });

  return (
    // Without a native parent of its own, iOS clips the rotated face against sibling views.
    <Animated.View
      testID={`card-${side}-layer`}
      collapsable={false}
      style={[styles.layer, positionStyle]}
    >
      <Animated.View testID={`card-${side}`} style={[{ width: CARD_WIDTH, height }, rotationStyle]}>
        <Animated.View
          style={[styles.edge, { backgroundColor: edgeColor, boxShadow }, edgeStyle]}
        />
        <View style={styles.face}>{children}</View>
      </Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, top: 0, alignItems: 'center' },
  edge: {
    position: 'absolute',
    inset: 0.5,
    borderRadius: CARD_RADIUS,
  },
  face: { flex: 1, borderRadius: CARD_RADIUS, overflow: 'hidden' },
});

export default AnimatedFace;
