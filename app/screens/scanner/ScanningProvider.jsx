import { useContext, useEffect, useState } from 'react';
import { StoreContext } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { createCardScanner } from '../../scanning/cardScanner';
import { startCaptureQueue } from '../../store/captureQueue';
import { CardScannerContext } from './useScanDraft';

/** Provides the app's one card scanner, and reads batch captures with it on every screen. */
const ScanningProvider = ({ children }) => {
  const services = useServices();
  const store = useContext(StoreContext);
  const { showError } = useOverlays();
  const [cardScanner] = useState(() => createCardScanner(services));

  useEffect(
    () => startCaptureQueue({ store, cardScanner, files: services.files, onError: showError }),
    [store, cardScanner, services, showError],
  );

  return <CardScannerContext value={cardScanner}>{children}</CardScannerContext>;
};

export default ScanningProvider;
