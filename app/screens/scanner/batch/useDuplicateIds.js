import { useEffect, useState } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { getReadyValues, isDuplicateCapture } from '../../../scanning/batch/readyCaptures';
import { startInSlices } from '../../../utils/timeSlices';

function setMembership(ids, id, isMember) {
  if (ids.includes(id) === isMember) return ids;
  return isMember ? [...ids, id] : ids.filter((otherId) => otherId !== id);
}

/** Returns the ids of the ready `captures` that match a contact. Checks them in time slices. */
export function useDuplicateIds(captures, isEnabled) {
  const contacts = useAppStore((state) => state.contacts);
  const [duplicateIds, setDuplicateIds] = useState([]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return startInSlices(captures, (capture) => {
      const isDuplicate = getReadyValues(capture) !== null && isDuplicateCapture(capture, contacts);
      setDuplicateIds((ids) => setMembership(ids, capture.id, isDuplicate));
    });
  }, [captures, contacts, isEnabled]);

  return duplicateIds;
}
