import { useNavigation } from '@react-navigation/native';
import { checkImportSize } from '../../../contacts/importing/importLimits';
import { useServices } from '../../../hooks/useServices';
import { convertToDataError } from '../../../records/DataError';

export const convertToOpenError = (error) =>
  convertToDataError(
    error,
    'readFailed',
    'The file couldn’t be opened. If it is stored online, download it first.',
  );

/**
 * Returns a function that lets the user pick a file and then opens the import screen.
 * With `replacesScreen`, that screen takes the place of the current one.
 */
export function useContactImport({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const { documentPicker } = useServices();

  return async () => {
    const file = await documentPicker.pickFile({ checkSize: checkImportSize }).catch((error) => {
      throw convertToOpenError(error);
    });
    if (!file) return;
    if (replacesScreen) navigation.replace('ContactImport', file);
    else navigation.navigate('ContactImport', file);
  };
}
