import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';

/** Returns a function that deletes captures after a confirmation. */
export function useCaptureDiscard() {
  const { confirm } = useOverlays();
  const deleteCaptures = useAppStore((state) => state.deleteCaptures);

  return async (captures) => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: captures.length === 1 ? 'Discard this card?' : `Discard all ${captures.length} cards?`,
      message: 'What you scanned is deleted and no contact is saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await deleteCaptures(captures.map((capture) => capture.id));
  };
}
