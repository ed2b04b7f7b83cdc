import { useNavigation } from '@react-navigation/native';
import { useOverlays } from '../../hooks/useOverlays';
import ShareDialog from './ShareDialog';

/** Returns { openPreview, openShareDialog, editMissingField } for a result of useApplication. */
export function useDocumentActions({ application, storedResume, documents }) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const applicationId = application?.id;

  // Only the name can be missing, since each document gets its own title.
  const editMissingField = () =>
    storedResume && !application.sent
      ? navigation.navigate('ResumePersonal', { resumeId: storedResume.id })
      : navigation.navigate('ApplicationEdit', { applicationId });

  return {
    editMissingField,
    /** `documentKind` is a key of `documents`. */
    openPreview: (documentKind) =>
      navigation.navigate('ApplicationPreview', { applicationId, documentKind }),
    openShareDialog: () =>
      showDialog(ShareDialog, { application, documents, onEditField: editMissingField }),
  };
}
