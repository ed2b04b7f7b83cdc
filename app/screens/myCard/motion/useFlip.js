import { useEffect, useRef, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const FLIP_DURATION_MS = 480;
const FADE_DURATION_MS = 200;

/**
 * Animates `progress` from 0 (front) to 1 (QR side) whenever `isFlipped` changes.
 * `isFlipping` is true until the animation ends.
 */
export function useFlip(isFlipped, isReduceMotionOn) {
  const progress = useSharedValue(Number(isFlipped));
  const [isSettledFlipped, setIsSettledFlipped] = useState(isFlipped);
  const targetRef = useRef(isFlipped);

  useEffect(() => {
    if (targetRef.current === isFlipped) return;
    targetRef.current = isFlipped;
    const timing = {
      duration: isReduceMotionOn ? FADE_DURATION_MS : FLIP_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
      // The fade is the reduced form of the flip, so Reanimated must not skip it.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(isFlipped ? 1 : 0, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsSettledFlipped, isFlipped);
      }),
    );
  }, [isFlipped, isReduceMotionOn, progress]);

  return { progress, isFlipping: isFlipped !== isSettledFlipped };
}
