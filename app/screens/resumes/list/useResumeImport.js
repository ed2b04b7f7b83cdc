import { useNavigation } from '@react-navigation/native';
import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import OptionDialog from '../../../modals/OptionDialog';
import { ResumeImportError } from '../../../resumes/imports/importedResume';
import { checkFileSize, importResumeFile } from '../../../resumes/imports/importResumeFile';
import { useImportedResumeCreation } from '../useImportedResumeCreation';
import ImportReportDialog from './ImportReportDialog';

const PICKER_FAILED_MESSAGE =
  'The file couldn’t be opened. If it’s in cloud storage, download it first.';

const SOURCES = [
  {
    value: 'text',
    label: 'Paste text',
    description: 'Copied from a PDF or Word file.',
    icon: 'content-paste',
  },
  {
    value: 'archive',
    label: 'LinkedIn archive',
    description: 'The .zip from Settings › Data privacy › Get a copy of your data.',
    icon: 'linkedin',
  },
  {
    value: 'file',
    label: 'Another file',
    description: 'JSON Resume or plain text.',
    icon: 'file-document-outline',
  },
];

const DOCUMENT_EXPLANATION = {
  icon: 'content-copy',
  title: 'Copy its text instead',
  message:
    'Deckle can’t open PDF or Word files. Open the file in another app, press and hold a word, choose Select All, and copy. Then paste the text here.',
  cancelLabel: 'Close',
  confirmLabel: 'Paste text',
};

/** Returns a function that asks where a resume comes from, imports it and opens it. */
export function useResumeImport() {
  const navigation = useNavigation();
  const { documentPicker, files } = useServices();
  const { showDialog, confirm, showSuccess } = useOverlays();
  const createImportedResume = useImportedResumeCreation();

  const readPickedFile = async () => {
    let uri;
    try {
      uri = (await documentPicker.pickFile({ checkSize: checkFileSize }))?.uri;
      if (!uri) return null;
      checkFileSize(await files.getSize(uri));
      return await files.readBytes(uri);
    } catch (cause) {
      throw cause instanceof ResumeImportError
        ? cause
        : new ResumeImportError(PICKER_FAILED_MESSAGE, { cause });
    } finally {
      if (uri) await files.remove(uri);
    }
  };

  const openImportedResume = async (imported) => {
    const resume = await createImportedResume(imported);
    if (imported.notices.length > 0)
      await showDialog(ImportReportDialog, { notices: imported.notices });
    else showSuccess('Resume imported');
    navigation.navigate('ResumeEditor', { resumeId: resume.id });
  };

  const confirmRetry = (error) =>
    confirm({
      icon: 'file-alert-outline',
      tone: 'danger',
      title: 'This file can’t be imported',
      message: `${error.message} Nothing was changed.`,
      cancelLabel: 'Close',
      confirmLabel: 'Choose file',
    });

  const importFile = async () => {
    try {
      const bytes = await readPickedFile();
      if (!bytes) return;
      const { imported, ...textParams } = importResumeFile(bytes);
      if (imported) await openImportedResume(imported);
      else navigation.navigate('ResumeText', textParams);
    } catch (error) {
      if (!(error instanceof ResumeImportError)) throw error;
      if (error.code === 'document') {
        if (await confirm(DOCUMENT_EXPLANATION)) navigation.navigate('ResumeText');
      } else if (await confirmRetry(error)) await importFile();
    }
  };

  return async () => {
    const source = await showDialog(OptionDialog, { title: 'Import a resume', options: SOURCES });
    if (source === 'text') navigation.navigate('ResumeText');
    else if (source) await importFile();
  };
}
