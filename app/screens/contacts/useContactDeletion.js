import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../modals/confirmations';
import { findLinkedApplications } from '../../resumes/applications/people';
import { joinNonEmpty } from '../../utils/text';
import { describeContactDependents } from '../applications/describeApplications';
import { describeContacts } from './describeContacts';

/** Returns a function that deletes contacts after a confirmation, and resolves to true if so. */
export function useContactDeletion() {
  const { confirm, showSuccess } = useOverlays();
  const deleteContacts = useAppStore((state) => state.deleteContacts);
  const applications = useAppStore((state) => state.applications);

  return async (contacts) => {
    const description = describeContacts(contacts);
    const isConfirmed = await confirm({
      ...DELETE_CONFIRMATION,
      title: `Delete ${description}?`,
      message: joinNonEmpty(
        [
          `The card ${contacts.length === 1 ? 'image' : 'images'} and notes go too.`,
          describeContactDependents(findLinkedApplications(applications, contacts)),
          'This can’t be undone.',
        ],
        ' ',
      ),
    });
    if (!isConfirmed) return false;
    await deleteContacts(contacts.map((contact) => contact.id));
    showSuccess(`Deleted ${description}`);
    return true;
  };
}
