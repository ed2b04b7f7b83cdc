import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { getReadyValues, isDuplicateCard } from '../../../scanning/batch/readyCaptures';
import { startInSlices } from '../../../utils/timeSlices';

function setMembership(ids, id, isMember) {
  if (ids.includes(id) === isMember) return ids;
  return isMember ? [...ids, id] : ids.filter((otherId) => otherId !== id);
}

/** Returns the ids of the ready `cards` that match a contact. Checks them in slices, when focused. */
export function useDuplicateIds(cards, isEnabled) {
  const contacts = useAppStore((state) => state.contacts);
  const [duplicateIds, setDuplicateIds] = useState([]);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      return startInSlices(cards, (card) => {
        const isDuplicate = getReadyValues(card) !== null && isDuplicateCard(card, contacts);
        setDuplicateIds((ids) => setMembership(ids, card.id, isDuplicate));
      });
    }, [cards, contacts, isEnabled]),
  );

  return duplicateIds;
}
