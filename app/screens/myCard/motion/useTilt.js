import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, ReduceMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const MAX_TILT_DEGREES = 15;

const DEGREES_PER_POINT = 0.15;
// Below the scroll view's threshold, so a vertical drag on the card tilts it.
const MIN_DRAG_DISTANCE = 6;
// `isEnabled` follows the system setting live; Reanimated reads that setting only at launch.
const SPRING = { damping: 14, stiffness: 160, mass: 1, reduceMotion: ReduceMotion.Never };

/**
 * Returns `panGesture` and the shared values that it sets on the UI thread: `horizontalTilt` and
 * `verticalTilt`, in degrees, positive for a drag to the right and downwards.
 */
export function useTilt(isEnabled, learnGesture) {
  const horizontalTilt = useSharedValue(0);
  const verticalTilt = useSharedValue(0);

  useEffect(() => {
    if (isEnabled) return;
    horizontalTilt.set(0);
    verticalTilt.set(0);
  }, [isEnabled, horizontalTilt, verticalTilt]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('card-pan')
        .enabled(isEnabled)
        .minDistance(MIN_DRAG_DISTANCE)
        .onChange(({ changeX, changeY }) => {
          const addDrag = (tilt, distance) =>
            clamp(tilt + distance * DEGREES_PER_POINT, -MAX_TILT_DEGREES, MAX_TILT_DEGREES);
          horizontalTilt.set(addDrag(horizontalTilt.get(), changeX));
          verticalTilt.set(addDrag(verticalTilt.get(), changeY));
        })
        .onEnd(() => {
          horizontalTilt.set(withSpring(0, SPRING));
          verticalTilt.set(withSpring(0, SPRING));
          scheduleOnRN(learnGesture, 'tilt');
        }),
    [isEnabled, horizontalTilt, verticalTilt, learnGesture],
  );

  return { panGesture, horizontalTilt, verticalTilt };
}
