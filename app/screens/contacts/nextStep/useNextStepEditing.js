import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatNumber, joinNonEmpty } from '../../../utils/text';
import { describeContacts } from '../describeContacts';
import NextStepDialog from './NextStepDialog';

/** Returns a function that asks for the next step of contacts, and resolves to true once saved. */
export function useNextStepEditing() {
  const { showDialog } = useOverlays();
  const updateContacts = useAppStore((state) => state.updateContacts);

  return async (contacts) => {
    const isSingle = contacts.length === 1;
    const replacedCount = isSingle ? 0 : contacts.filter(({ followUpOn }) => followUpOn).length;
    const warning = replacedCount > 0 && `replaces the next step of ${formatNumber(replacedCount)}`;
    const changes = await showDialog(NextStepDialog, {
      message: joinNonEmpty([describeContacts(contacts), warning], ' · '),
      step: isSingle ? contacts[0] : null,
    });
    if (!changes) return false;
    await updateContacts(
      contacts.map(({ id }) => id),
      () => changes,
    );
    return true;
  };
}
