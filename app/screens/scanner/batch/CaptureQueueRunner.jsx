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

  // An import that is stored as running at launch was ended by the previous process.
  useEffect(() => {
    const { settings, updateSettings } = store.getState();
    const { captureImport } = settings;
    if (captureImport?.isInterrupted !== false) return;
    const isComplete = captureImport.addedCount === captureImport.totalCount;
    const changes = {
      captureImport: isComplete ? null : { ...captureImport, isInterrupted: true },
    };
    updateSettings(changes).catch(showError);
  }, [store, showError]);

  return children;
};

export default CaptureQueueRunner;
