import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import {
  createDueSections,
  createSearchSections,
  createSortedSections,
  listSectionContacts,
} from '../../../contacts/contactSections';
import { searchContacts } from '../../../contacts/search/searchContacts';
import { startIndexing } from '../../../contacts/search/searchIndex';
import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';

const NO_CHIP = {};

/** Holds the search text and the selected chip, and returns the `sections` that match both. */
export function useContactFilter() {
  const contacts = useAppStore((state) => state.contacts);
  const tags = useAppStore((state) => state.tags);
  const sortOrder = useAppStore((state) => state.settings.contactSortOrder);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chip, setChip] = useState(NO_CHIP);
  const appliedQuery = useDeferredValue(query).trim();

  // The empty list has no filter controls, and an old filter would hide the next contact.
  if (contacts.length === 0 && (query !== '' || chip !== NO_CHIP)) {
    setQuery('');
    setChip(NO_CHIP);
  }

  // A deleted tag stops filtering.
  const tag = tags.find(({ id }) => id === chip.tagId);
  const isDueOnly = Boolean(chip.isDueOnly);
  const dueSections = useMemo(() => createDueSections(contacts, today), [contacts, today]);
  // These sections outlive a search, so that clearing it sorts nothing.
  const chipSections = useMemo(() => {
    if (isDueOnly) return dueSections;
    const taggedContacts = tag
      ? contacts.filter(({ tagIds }) => tagIds.includes(tag.id))
      : contacts;
    return createSortedSections(taggedContacts, sortOrder, today);
  }, [contacts, dueSections, isDueOnly, sortOrder, tag, today]);
  const chipContacts = useMemo(() => listSectionContacts(chipSections), [chipSections]);
  useEffect(() => startIndexing(chipContacts), [chipContacts]);
  const sections = useMemo(() => {
    if (!appliedQuery) return chipSections;
    const result = searchContacts(chipContacts, appliedQuery, tags);
    if (!isDueOnly) return createSearchSections(result);
    return createDueSections([...result.names, ...result.others, ...result.similar], today);
  }, [appliedQuery, chipContacts, chipSections, isDueOnly, tags, today]);

  return {
    query,
    setQuery,
    appliedQuery,
    tag,
    isDueOnly,
    setChip,
    hasNextSteps: dueSections.length > 0,
    dueCount: listSectionContacts(dueSections.filter(({ kind }) => kind)).length,
    sections,
    hasIndex: sortOrder === 'name' && !appliedQuery && !isDueOnly && sections.length > 0,
    key: [appliedQuery, tag?.id, isDueOnly, sortOrder].join('\n'),
  };
}
