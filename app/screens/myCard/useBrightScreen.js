import pLimit from 'p-limit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../hooks/useServices';

// One call at a time, so that a quick second flip cannot record the raised level as the user's own.
const enqueue = pLimit(1);

/** Keeps the screen bright and awake while `isEnabled` is true and the app is in the foreground. */
export function useBrightScreen(isEnabled) {
  const { brightness, keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isRaised = false;
    let userLevel = null;

    async function raiseBrightness() {
      userLevel = await brightness.getLevel();
      await brightness.setLevel(1);
    }
    async function restoreBrightness() {
      if (userLevel !== null) await brightness.restoreLevel(userLevel);
    }
    function setRaised(shouldRaise) {
      if (shouldRaise === isRaised) return;
      isRaised = shouldRaise;
      // The code still scans on a phone that refuses either request.
      enqueue(() =>
        Promise.allSettled(
          shouldRaise
            ? [raiseBrightness(), keepAwake.activate()]
            : [restoreBrightness(), keepAwake.deactivate()],
        ),
      );
    }

    setRaised(!['background', 'inactive'].includes(AppState.currentState));
    // iOS ignores a change of brightness from the background, so 'inactive' restores it too.
    const subscription = AppState.addEventListener('change', (state) =>
      setRaised(state === 'active'),
    );
    return () => {
      subscription.remove();
      setRaised(false);
    };
  }, [isEnabled, brightness, keepAwake]);
}
