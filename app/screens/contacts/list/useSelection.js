import { useCallback, useMemo, useState } from 'react';
import { listSectionContacts } from '../../../contacts/contactSections';
import { useAppStore } from '../../../hooks/useAppStore';

/**
 * The selection mode of the list. A selected contact stays selected when a filter hides it.
 * "Select all" adds the contacts of `visibleSections`.
 */
export function useSelection(visibleSections) {
  const allContacts = useAppStore((state) => state.contacts);
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;

  const contacts = useMemo(
    () => (selectedIds ? allContacts.filter(({ id }) => selectedIds.has(id)) : []),
    [allContacts, selectedIds],
  );

  const toggleContact = useCallback((id) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const startSelection = useCallback(() => setSelectedIds(new Set()), []);

  const isAllSelected =
    contacts.length > 0 &&
    visibleSections.every((section) => section.contacts.every(({ id }) => selectedIds.has(id)));

  function toggleAllContacts() {
    const visibleIds = listSectionContacts(visibleSections).map(({ id }) => id);
    setSelectedIds(new Set(isAllSelected ? [] : [...selectedIds, ...visibleIds]));
  }

  return {
    isActive,
    selectedIds,
    contacts,
    isAllSelected,
    toggleContact,
    toggleAllContacts,
    startSelection,
    exitSelection: () => setSelectedIds(null),
  };
}
