import { useContext, useEffect } from 'react';
import { StoreContext } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { startCaptureQueue } from '../../../scanning/batch/captureQueue';

/** Reads batch captures while `children` are mounted, whichever screen they show. */
const CaptureQueueRunner = ({ children }) => {
  const services = useServices();
  const store = useContext(StoreContext);
  const { showError } = useOverlays();

  useEffect(
    () => startCaptureQueue({ store, services, onError: showError }),
    [store, services, showError],
  );

  return children;
};

export default CaptureQueueRunner;
