import { useState } from 'react';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useFileExport } from '../../../modals/useFileExport';
import { renderResumePdf } from '../../../resumes/renderResumePdf';
import { getExportFileName, getMissingExportField } from '../../../resumes/resumeExport';
import { createSharedFileUri } from '../../../utils/cacheDirectories';
import { useAddressWarning } from '../useAddressWarning';

const MIME_TYPE = 'application/pdf';

const MISSING_FIELD_TEXTS = {
  name: { title: 'Add your name first', confirmLabel: 'Add name' },
  title: { title: 'Add a title first', confirmLabel: 'Add title' },
};

/**
 * Returns { getActionProps, busyAction }, where `getActionProps(action)` gives a button's `isBusy`
 * and `onPress`. An action is 'print', 'share' or 'export'; one runs at a time.
 * The resume need not be stored. `letter` is optional, as is `onDone`, which follows a finished action.
 */
export function usePdfActions({ resume, entries, letter, onEditField, onDone }) {
  const services = useServices();
  const { files, printer } = services;
  const { confirm } = useOverlays();
  const { saveTemporaryFile, shareFile } = useFileExport();
  const confirmAddresses = useAddressWarning();
  const [busyAction, setBusyAction] = useState(null);

  // The system reads a printed or shared file later, so the store deletes it at the next start.
  const writeNamedPdf = async () => {
    try {
      const { uri } = await renderResumePdf(services, resume, entries, { letter });
      const namedUri = createSharedFileUri(services, getExportFileName(resume, 'pdf'));
      await files.move(uri, namedUri);
      return namedUri;
    } catch (error) {
      throw new Error('The PDF couldn’t be created. Check your free storage and try again.', {
        cause: error,
      });
    }
  };

  const actions = {
    print: (uri) => printer.printPdf(uri),
    share: (uri) => shareFile(uri, { mimeType: MIME_TYPE }),
    export: (uri) => saveTemporaryFile(uri, { mimeType: MIME_TYPE }),
  };

  const promptForMissingField = async (fieldName) => {
    const isEditing = await confirm({
      icon: 'file-document-edit-outline',
      message: 'A resume needs a title and your name before it can be exported.',
      ...MISSING_FIELD_TEXTS[fieldName],
    });
    if (isEditing) onEditField(fieldName);
  };

  const runAction = useGuardedAction(async (action) => {
    const missingField = getMissingExportField(resume);
    if (missingField) return promptForMissingField(missingField);
    if (!(await confirmAddresses(resume, () => onEditField('email')))) return null;
    setBusyAction(action);
    try {
      const result = await actions[action](await writeNamedPdf());
      return result?.status === 'cancelled' ? null : onDone?.();
    } finally {
      setBusyAction(null);
    }
  });

  const getActionProps = (action) => ({
    isBusy: action === busyAction,
    onPress: () => runAction(action),
  });

  return { getActionProps, busyAction };
}
