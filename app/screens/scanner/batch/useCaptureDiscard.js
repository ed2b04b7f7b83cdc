import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { countCards } from '../../../scanning/batch/batchCards';

/** Returns a function that deletes BatchCards after a confirmation. */
export function useCaptureDiscard() {
  const { confirm } = useOverlays();
  const deleteCaptures = useAppStore((state) => state.deleteCaptures);

  return async (cards) => {
    const count = countCards(cards);
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: count === 1 ? 'Discard this card?' : `Discard all ${count} cards?`,
      message: 'What you scanned is deleted and no contact is saved.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await deleteCaptures(cards.map(({ id }) => id));
  };
}
