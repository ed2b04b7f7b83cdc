import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useProgressDialog } from '../../../modals/useProgressDialog';
import { describeImport, cacheImportResult } from './lastImport';

/** Returns `commitImport(plan, options)`, which saves and leaves for the list's notice. */
export function useImportCommit() {
  const navigation = useNavigation();
  const { showSuccess } = useOverlays();
  const { runWithProgress } = useProgressDialog();
  const importContacts = useAppStore((state) => state.importContacts);

  return async (plan, options) => {
    let result;
    try {
      result = await runWithProgress('Importing contacts…', (progress) =>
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
    if (result.createdCount + result.updatedCount === 0) {
      showSuccess('Your contacts were already up to date');
      return;
    }
    cacheImportResult(result);
    if (!isAboveTabs) showSuccess(describeImport(result));
  };
}
