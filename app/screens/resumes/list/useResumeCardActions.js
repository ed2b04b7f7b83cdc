import { useContext } from 'react';
import { StoreContext } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { getDuplicateValues } from '../../../resumes/newResume';
import { getDisplayTitle } from '../getDisplayTitle';
import { selectEntries } from '../useResume';

export function useResumeCardActions(resume) {
  const store = useContext(StoreContext);
  const { confirm, showSuccess } = useOverlays();

  const duplicateResume = async () => {
    const state = store.getState();
    const copy = await state.createResume(
      getDuplicateValues(resume, state.resumes),
      selectEntries(state, resume.id),
    );
    showSuccess(`Created “${copy.title}”`);
  };

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: `Delete ${getDisplayTitle(resume)}?`,
      message: 'All of its entries go too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await store.getState().deleteResume(resume.id);
  };

  return { duplicateResume, confirmDeletion };
}
