import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { filterContacts, indexContacts } from '../../../contacts/search';
import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { startInSlices } from '../../../utils/timeSlices';

const NO_CHIP = {};

/** Holds the search text and the selected chip, and returns the contacts that match both. */
export function useContactFilter() {
  const contacts = useAppStore((state) => state.contacts);
  const tags = useAppStore((state) => state.tags);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chip, setChip] = useState(NO_CHIP);
  const deferredQuery = useDeferredValue(query).trim();
  useEffect(() => startInSlices(contacts, (contact) => indexContacts([contact])), [contacts]);

  // The empty list has no filter controls, and an old filter would hide the next contact.
  if (contacts.length === 0 && (query !== '' || chip !== NO_CHIP)) {
    setQuery('');
    setChip(NO_CHIP);
  }

  // A deleted tag stops filtering.
  const tag = tags.find(({ id }) => id === chip.tagId);
  const tagId = tag?.id;
  const isDueOnly = Boolean(chip.isDueOnly);
  const dueCount = useMemo(
    () => filterContacts(contacts, { dueBy: today }).length,
    [contacts, today],
  );
  const matches = useMemo(
    () =>
      filterContacts(contacts, { query: deferredQuery, tagId, dueBy: isDueOnly ? today : null }),
    [contacts, deferredQuery, tagId, isDueOnly, today],
  );

  return {
    query,
    setQuery,
    tag,
    isDueOnly,
    setChip,
    dueCount,
    matches,
    isActive: Boolean(deferredQuery || tag || isDueOnly),
    key: [deferredQuery, tagId, isDueOnly].join('\n'),
  };
}
