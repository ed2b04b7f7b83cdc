import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../modals/confirmations';
import { describeContacts } from './describeContacts';

/** Returns a function that deletes contacts after a confirmation, and resolves to true if so. */
export function useContactDeletion() {
  const { confirm, showSuccess } = useOverlays();
  const deleteContacts = useAppStore((state) => state.deleteContacts);

  return async (contacts) => {
    const description = describeContacts(contacts);
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${description}?`,
      message: `The card ${contacts.length === 1 ? 'image' : 'images'} and notes go too. This can’t be undone.`,
    });
    if (!isConfirmed) return false;
    await deleteContacts(contacts.map((contact) => contact.id));
    showSuccess(`Deleted ${description}`);
    return true;
  };
}
