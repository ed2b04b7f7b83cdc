import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { filterContacts, indexContacts } from '../../../contacts/search';
import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';

// One chunk takes a few milliseconds without a JIT, so indexing does not delay a frame.
const INDEX_CHUNK_SIZE = 200;

function useSearchIndex(contacts) {
  useEffect(() => {
    let timer;
    const scheduleChunk = (startIndex) => {
      if (startIndex >= contacts.length) return;
      timer = setTimeout(() => {
        indexContacts(contacts.slice(startIndex, startIndex + INDEX_CHUNK_SIZE));
        scheduleChunk(startIndex + INDEX_CHUNK_SIZE);
      });
    };
    scheduleChunk(0);
    return () => clearTimeout(timer);
  }, [contacts]);
}

/** Holds the search text and the selected chip, and returns the contacts that match both. */
export function useContactFilter() {
  const contacts = useAppStore((state) => state.contacts);
  const tags = useAppStore((state) => state.tags);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chip, setChip] = useState({});
  const deferredQuery = useDeferredValue(query).trim();
  useSearchIndex(contacts);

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
