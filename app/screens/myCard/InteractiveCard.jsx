import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';

import { durationsMs } from '../../theme/tokens';
import { joinNonEmpty } from '../../utils/text';
import BackFace from './card/BackFace';
import FrontFace from './card/FrontFace';
import { useLearnGesture } from './controls/useLearnGesture';
import AnimatedFace from './motion/AnimatedFace';
import Gloss from './motion/Gloss';
import GroundShadow from './motion/GroundShadow';
import { useTilt } from './motion/useTilt';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const FADE_IN = FadeIn.duration(durationsMs.transition);
const MAX_TAP_DISTANCE = 10;
// The ground shadow needs this much free space above and below the front face, in points.
const MIN_GROUND_SHADOW_SPACE = 36;

function describeFront({ name, jobTitle, company, phone, email, website }) {
  return `Your card: ${joinNonEmpty([name, jobTitle, company, phone, email, website], ', ')}`;
}

/** Both faces of the card, and one touch target over the visible face. It fills its parent. */
const InteractiveCard = ({ face, payload, layout, flip, isReduceMotionOn }) => {
  const { progress, isFlipped, hasFlipped, toggleSide } = flip;
  const { theme, content, frontLayout } = face;
  const learnGesture = useLearnGesture();
  const { panGesture, horizontalTilt, verticalTilt } = useTilt(!isReduceMotionOn, learnGesture);
  const motion = { progress, horizontalTilt, verticalTilt, isReduceMotionOn };
  // The code is encoded during the first half of the first flip, while the front is still showing.
  const deferredPayload = useDeferredValue(hasFlipped ? payload : null);
  const canFlip = payload.status === 'ready';
  const { width, height, centerY } = isFlipped ? layout.back : layout.front;

  const hasGroundShadow =
    layout.isMeasured && layout.front.centerY - layout.front.height / 2 > MIN_GROUND_SHADOW_SPACE;

  const gesture = useMemo(() => {
    const tapGesture = Gesture.Tap()
      .withTestId('card-tap')
      .enabled(canFlip)
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onStart(() => {
        toggleSide();
        learnGesture('flip');
      });
    return Gesture.Race(panGesture, tapGesture);
  }, [canFlip, learnGesture, panGesture, toggleSide]);

  return (
    <>
      <View
        aria-hidden
        className="absolute inset-0 items-center"
        style={{ pointerEvents: 'none', opacity: layout.isMeasured ? 1 : 0 }}
      >
        {hasGroundShadow && <GroundShadow front={layout.front} motion={motion} />}
        <AnimatedFace side="front" layout={layout} motion={motion} edgeColor={theme.edgeColor}>
          <LayoutAnimationConfig skipEntering>
            <Animated.View key={theme.id} entering={FADE_IN}>
              <FrontFace theme={theme} layout={frontLayout} />
            </Animated.View>
          </LayoutAnimationConfig>
          {!isReduceMotionOn && (
            <Gloss horizontalTilt={horizontalTilt} verticalTilt={verticalTilt} />
          )}
        </AnimatedFace>
        {deferredPayload?.status === 'ready' && (
          <AnimatedFace side="back" layout={layout} motion={motion} edgeColor={theme.edgeColor}>
            <BackFace theme={theme} content={content} payload={deferredPayload} />
          </AnimatedFace>
        )}
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={isFlipped ? `QR code for ${content.name}` : describeFront(content)}
          aria-disabled={!canFlip}
          accessibilityHint={canFlip ? 'Flips the card' : payload.notice}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={toggleSide}
          onAccessibilityTap={toggleSide}
          className="absolute self-center"
          style={{ top: centerY - height / 2, width, height }}
        />
      </GestureDetector>
    </>
  );
};

export default InteractiveCard;
