import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { getOwnCardId, getOwnCardLabel, listOwnCards } from '../../../records/ownCards';
import { joinNonEmpty } from '../../../utils/text';

/**
 * Returns a function that resolves to { card }, the own card that prefills a new resume or null if
 * there is none. It asks only when there are several, and resolves to null if the user cancels.
 */
export function useStartingCard() {
  const cards = useAppStore(useShallow(listOwnCards));
  const { showDialog } = useOverlays();

  return async function chooseStartingCard() {
    if (cards.length <= 1) return { card: cards[0] ?? null };
    const cardId = await showDialog(OptionDialog, {
      title: 'Start from which card?',
      options: cards.map((card) => ({
        value: getOwnCardId(card),
        label: getOwnCardLabel(card),
        description: joinNonEmpty([card.jobTitle, card.emails[0]], ' · ') || undefined,
        icon: 'card-account-details-outline',
      })),
    });
    return cardId ? { card: cards.find((card) => getOwnCardId(card) === cardId) } : null;
  };
}
