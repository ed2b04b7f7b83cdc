import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import {
  checkTextSize as checkImportSize,
  ResumeImportError,
} from '../../../resumes/imports/importedResume';
import { importJsonResume } from '../../../resumes/jsonResume/importJsonResume';
import { createUniqueTitle } from '../../../resumes/newResume';
import ImportReportDialog from './ImportReportDialog';

const PICKER_FAILED_MESSAGE =
  'The file couldn’t be opened. If it’s in cloud storage, download it first.';

/** Returns a function that imports a picked JSON Resume file and resolves to the resume, or null. */
export function useResumeImport() {
  const { documentPicker, files } = useServices();
  const { showDialog, confirm, showSuccess } = useOverlays();
  const resumes = useAppStore((state) => state.resumes);
  const createResume = useAppStore((state) => state.createResume);

  const readPickedFile = async () => {
    const uri = await documentPicker.pickFile({ checkSize: checkImportSize }).catch((cause) => {
      if (cause instanceof ResumeImportError) throw cause;
      throw new ResumeImportError(PICKER_FAILED_MESSAGE, { cause });
    });
    if (!uri) return null;
    try {
      checkImportSize(await files.getSize(uri));
      const text = await files.readText(uri).catch((cause) => {
        throw new ResumeImportError('The file couldn’t be read as UTF-8 text.', { cause });
      });
      return importJsonResume(text);
    } finally {
      await files.remove(uri);
    }
  };

  const readUntilValid = async () => {
    try {
      return await readPickedFile();
    } catch (error) {
      if (!(error instanceof ResumeImportError)) throw error;
      const isRetrying = await confirm({
        icon: 'file-alert-outline',
        tone: 'danger',
        title: 'This file can’t be imported',
        message: `${error.message} Nothing was changed.`,
        cancelLabel: 'Close',
        confirmLabel: 'Choose file',
      });
      return isRetrying ? readUntilValid() : null;
    }
  };

  return async () => {
    const result = await readUntilValid();
    if (!result) return null;
    const title = createUniqueTitle(result.resume.title, resumes);
    const resume = await createResume({ ...result.resume, title }, result.entries);
    if (result.notices.length > 0)
      await showDialog(ImportReportDialog, { notices: result.notices });
    else showSuccess('Resume imported');
    return resume;
  };
}
