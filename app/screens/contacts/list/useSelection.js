import { useCallback, useMemo, useState } from 'react';

/** The selection mode of the list. Only `visibleContacts` count, so no action hits a hidden one. */
export function useSelection(visibleContacts) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const close = () => setSelectedIds(null);

  const contacts = useMemo(
    () => (selectedIds ? visibleContacts.filter(({ id }) => selectedIds.has(id)) : []),
    [visibleContacts, selectedIds],
  );

  const toggle = useCallback((id) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const isAllSelected = contacts.length > 0 && contacts.length === visibleContacts.length;
  const toggleAll = () =>
    setSelectedIds(new Set(isAllSelected ? [] : visibleContacts.map(({ id }) => id)));

  return { isActive, selectedIds, contacts, isAllSelected, toggle, toggleAll, close };
}
