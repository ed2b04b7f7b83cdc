import { useContext } from 'react';
import { planContactUpdate } from '../contacts/contactUpdate';
import { findDuplicate } from '../contacts/duplicates';
import DuplicateDialog from '../modals/DuplicateDialog';
import { StoreContext } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';

/**
 * Returns a function that saves `values` as a contact, after asking about a duplicate.
 * It resolves to the new or updated contact, or to null when the user cancels.
 */
export function useContactCreation() {
  const store = useContext(StoreContext);
  const { showDialog } = useOverlays();

  return async (values, imageOptions) => {
    const { contacts, tags, createContact, updateContact } = store.getState();
    const duplicate = findDuplicate(contacts, values);
    if (!duplicate) return createContact(values, imageOptions);

    const { changes, differences } = planContactUpdate(duplicate, values, tags);
    if (imageOptions) {
      differences.push({
        label: 'Card',
        after: duplicate.cardImageUri ? 'This scan replaces the image' : 'This scan',
      });
    }
    const answer = await showDialog(DuplicateDialog, { contact: duplicate, differences });
    if (answer === 'update') return updateContact(duplicate.id, changes, imageOptions);
    return answer === 'keepBoth' ? createContact(values, imageOptions) : null;
  };
}
