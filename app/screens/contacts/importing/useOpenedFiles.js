import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { checkImportSize } from '../../../contacts/importing/importLimits';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { convertToOpenError } from './useContactImport';

/** Shows the import screen for each file that another app opens with Deckle. */
export function useOpenedFiles() {
  const navigation = useNavigation();
  const { openedFiles } = useServices();
  const { showError } = useOverlays();

  useEffect(
    () =>
      openedFiles.subscribe(async (openedUri) => {
        try {
          const uri = await openedFiles.takeFile(openedUri, { checkSize: checkImportSize });
          navigation.dispatch(StackActions.push('ContactImport', { uri }));
        } catch (error) {
          showError(convertToOpenError(error));
        }
      }),
    [navigation, openedFiles, showError],
  );
}
