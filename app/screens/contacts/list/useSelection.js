import { useCallback, useMemo, useState } from 'react';

/** The selection mode of the list. Only `visibleContacts` count, so actions exclude filtered ones. */
export function useSelection(visibleContacts) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const exitSelection = () => setSelectedIds(null);

  const contacts = useMemo(
    () => (selectedIds ? visibleContacts.filter(({ id }) => selectedIds.has(id)) : []),
    [visibleContacts, selectedIds],
  );

  const toggleContact = useCallback((id) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const isAllSelected = contacts.length > 0 && contacts.length === visibleContacts.length;
  const toggleAllContacts = () =>
    setSelectedIds(new Set(isAllSelected ? [] : visibleContacts.map(({ id }) => id)));

  return {
    isActive,
    selectedIds,
    contacts,
    isAllSelected,
    toggleContact,
    toggleAllContacts,
    exitSelection,
  };
}
