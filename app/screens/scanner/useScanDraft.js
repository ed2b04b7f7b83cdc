import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createScanDraft } from '../../scanning/scanDraft';

export const CardScannerContext = createContext(null);

/** Returns a scan draft whose temporary files are deleted when the component unmounts. */
export function useScanDraft() {
  const cardScanner = useContext(CardScannerContext);
  const { files } = useServices();
  const [draft] = useState(() => createScanDraft({ cardScanner, files }));

  useEffect(
    () => () => {
      draft.dispose();
    },
    [draft],
  );

  return draft;
}
