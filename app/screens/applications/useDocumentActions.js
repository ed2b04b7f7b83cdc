import { useNavigation } from '@react-navigation/native';
import { useOverlays } from '../../hooks/useOverlays';
import StatusDialog from './detail/StatusDialog';
import ShareDialog from './ShareDialog';

/**
 * Returns { openPreview, openShareDialog, editMissingField, offerToMarkApplied } for a result of
 * useApplication.
 */
export function useDocumentActions({ application, storedResume, documents }) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const applicationId = application?.id;

  /** Opens the personal info, since each document gets its own title. A sent copy is released first. */
  const editMissingField = async () => {
    if (application.sent) {
      if (!(await showDialog(StatusDialog, { application, status: 'saved' }))) return;
      navigation.popTo('Application', { applicationId });
    }
    if (storedResume) navigation.navigate('ResumePersonal', { resumeId: storedResume.id });
    else navigation.navigate('ApplicationEdit', { applicationId });
  };

  const offerToMarkApplied = async () => {
    if (application.status !== 'saved') return;
    const dialogProps = { application, status: 'applied', cancelLabel: 'Not yet' };
    const isApplied = await showDialog(StatusDialog, dialogProps);
    // The documents are frozen now, so the screens that edit them close.
    if (isApplied) navigation.popTo('Application', { applicationId });
  };

  const openShareDialog = async () => {
    const dialogProps = { application, documents, onEditField: editMissingField };
    if (await showDialog(ShareDialog, dialogProps)) await offerToMarkApplied();
  };

  return {
    editMissingField,
    offerToMarkApplied,
    openShareDialog,
    /** `documentKind` is a key of `documents`. */
    openPreview: (documentKind) =>
      navigation.navigate('ApplicationPreview', { applicationId, documentKind }),
  };
}
