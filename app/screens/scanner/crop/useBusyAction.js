import { useState } from 'react';

/** Returns [isBusy, run], where `isBusy` holds while `run` awaits `action`. */
export function useBusyAction(action) {
  const [isBusy, setIsBusy] = useState(false);

  const run = async () => {
    setIsBusy(true);
    try {
      await action();
    } finally {
      setIsBusy(false);
    }
  };

  return [isBusy, run];
}
