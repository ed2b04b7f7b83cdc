import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';

/** Returns a function that deletes captures after a confirmation. */
export function useCaptureDiscard() {
  const { confirm } = useOverlays();
  const deleteCaptures = useAppStore((state) => state.deleteCaptures);

  return async (captures) => {
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: captures.length === 1 ? 'Discard this card?' : `Discard all ${captures.length} cards?`,
      message: 'What you scanned is deleted and no contact is saved.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await deleteCaptures(captures.map((capture) => capture.id));
  };
}
