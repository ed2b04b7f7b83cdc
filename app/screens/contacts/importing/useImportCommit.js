import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { formatCount, formatNumber } from '../../../utils/text';

function describeReceipt({ createdIds, updates }) {
  if (createdIds.length === 0) return `Updated ${formatCount(updates.length, 'contact')}`;
  const text = `Imported ${formatCount(createdIds.length, 'contact')}`;
  return updates.length > 0 ? `${text}, updated ${formatNumber(updates.length)}` : text;
}

/** Returns `commitImport(plan, options)`, which saves, leaves the screen and offers Undo. */
export function useImportCommit() {
  const navigation = useNavigation();
  const { showSuccess } = useOverlays();
  const { runWithProgress, runWithSpinner } = useProgressDialog();
  const importContacts = useAppStore((state) => state.importContacts);
  const undoContactImport = useAppStore((state) => state.undoContactImport);

  async function undoImport(receipt) {
    await runWithSpinner('Undoing the import…', () => undoContactImport(receipt));
    showSuccess('Import undone');
  }

  return async (plan, options) => {
    let receipt;
    try {
      receipt = await runWithProgress('Importing contacts…', (progress) =>
        importContacts(plan, { ...options, ...progress }),
      );
    } catch (error) {
      if (error.code === 'cancelled') return;
      throw error;
    }
    // A file from another app can open above a form, which must stay.
    const isAboveTabs = navigation.getState().routes.length === 2;
    if (isAboveTabs) navigation.popTo('Tabs', { screen: 'Contacts' });
    else navigation.goBack();
    if (receipt.createdIds.length + receipt.updates.length === 0) {
      showSuccess('Your contacts were already up to date');
    } else {
      showSuccess(describeReceipt(receipt), { label: 'Undo', onPress: () => undoImport(receipt) });
    }
  };
}
