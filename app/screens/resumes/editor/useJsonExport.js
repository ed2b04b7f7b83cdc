import { useOverlays } from '../../../hooks/useOverlays';
import OptionDialog from '../../../modals/OptionDialog';
import { useFileExport } from '../../../modals/useFileExport';
import { exportJsonResume } from '../../../resumes/jsonResume/exportJsonResume';
import { describeHiddenContent, getExportFileName } from '../../../resumes/resumeExport';
import { useAddressWarning } from '../useAddressWarning';

const HIDDEN_CHOICES = [
  {
    value: 'omit',
    label: 'Leave out',
    description: 'The file matches the PDF.',
    icon: 'eye-off-outline',
  },
  {
    value: 'include',
    label: 'Include',
    description: 'Other apps will show everything.',
    icon: 'eye-outline',
  },
];

/** Returns the function that exports the resume as JSON Resume, after any question about it. */
export function useJsonExport(resume, entries, onEditAddresses) {
  const { showDialog } = useOverlays();
  const { exportContent } = useFileExport();
  const confirmAddresses = useAddressWarning();

  const chooseHiddenContent = () => {
    const hiddenText = describeHiddenContent(entries);
    if (!hiddenText) return 'omit';
    return showDialog(OptionDialog, {
      title: 'Export what is hidden?',
      message: `This resume hides ${hiddenText}.`,
      options: HIDDEN_CHOICES,
    });
  };

  return async () => {
    const choice =
      (await confirmAddresses(resume, onEditAddresses)) && (await chooseHiddenContent());
    if (!choice) return;
    await exportContent({
      fileName: getExportFileName(resume, 'json'),
      text: exportJsonResume(resume, entries, { includesHidden: choice === 'include' }),
      mimeType: 'application/json',
    });
  };
}
