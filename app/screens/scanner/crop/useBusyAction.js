import { useState } from 'react';

/** Returns [isBusy, runAction], where `isBusy` holds while `runAction` awaits `action`. */
export function useBusyAction(action) {
  const [isBusy, setIsBusy] = useState(false);

  const runAction = async () => {
    setIsBusy(true);
    try {
      await action();
    } finally {
      setIsBusy(false);
    }
  };

  return [isBusy, runAction];
}
