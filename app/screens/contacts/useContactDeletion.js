import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { describeContacts } from './describeContacts';

/** Returns a function that deletes contacts after a confirmation, and resolves to true if so. */
export function useContactDeletion() {
  const { confirm, showSuccess } = useOverlays();
  const deleteContacts = useAppStore((state) => state.deleteContacts);

  return async (contacts) => {
    const description = describeContacts(contacts);
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: `Delete ${description}?`,
      message: `The card ${contacts.length === 1 ? 'image' : 'images'} and notes go too. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteContacts(contacts.map((contact) => contact.id));
    showSuccess(`Deleted ${description}`);
    return true;
  };
}
