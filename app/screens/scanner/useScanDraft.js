import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createScanDraft } from '../../scanning/scanDraft';

/** Returns a scan draft whose temporary files are deleted when the component unmounts. */
export function useScanDraft() {
  const services = useServices();
  const [draft] = useState(() => createScanDraft(services));

  useEffect(
    () => () => {
      draft.dispose();
    },
    [draft],
  );

  return draft;
}
