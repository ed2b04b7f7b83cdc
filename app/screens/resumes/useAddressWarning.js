import { useOverlays } from '../../hooks/useOverlays';
import OptionDialog from '../../modals/OptionDialog';
import { listAddressProblems } from '../../resumes/resumeExport';

const CHOICES = [
  { value: 'edit', label: 'Fix it', icon: 'pencil-outline' },
  { value: 'export', label: 'Continue anyway', icon: 'arrow-right' },
];

/** Returns a function that resolves to true if `resume` may be exported with its addresses. */
export function useAddressWarning() {
  const { showDialog } = useOverlays();
  return async (resume, onEdit) => {
    const problems = listAddressProblems(resume);
    if (problems.length === 0) return true;
    const choice = await showDialog(OptionDialog, {
      icon: 'email-alert-outline',
      title: 'Check your contact details',
      message: problems.join(' '),
      options: CHOICES,
    });
    if (choice === 'edit') onEdit();
    return choice === 'export';
  };
}
