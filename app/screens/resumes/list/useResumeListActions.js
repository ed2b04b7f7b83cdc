import { useCallback, useContext } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { StoreContext } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { DELETE_CONFIRMATION } from '../../../modals/confirmations';
import { getDuplicateValues } from '../../../resumes/newResume';
import { joinNonEmpty } from '../../../utils/text';
import { describeResumeDependents } from '../../applications/describeApplications';
import { getDisplayTitle } from '../getDisplayTitle';
import { selectEntries } from '../useResume';

const DOUBLE_TAP_INTERVAL_MS = 400;

export function useResumeListActions() {
  const store = useContext(StoreContext);
  const { confirm, showSuccess } = useOverlays();

  // The copy renders at the same position, where it would receive the second tap of a double tap.
  const duplicateResume = useDebouncedCallback(
    async (resume) => {
      const state = store.getState();
      const copy = await state.createResume(
        getDuplicateValues(resume, state.resumes),
        selectEntries(state, resume.id),
      );
      showSuccess(`Created “${copy.title}”`);
    },
    DOUBLE_TAP_INTERVAL_MS,
    { leading: true, trailing: false },
  );

  const confirmDeletion = useCallback(
    async (resume) => {
      const dependents = describeResumeDependents(store.getState().applications, resume.id);
      const isConfirmed = await confirm({
        ...DELETE_CONFIRMATION,
        title: `Delete ${getDisplayTitle(resume)}?`,
        message: joinNonEmpty(
          ['All of its entries go too.', dependents, 'This can’t be undone.'],
          ' ',
        ),
      });
      if (isConfirmed) await store.getState().deleteResume(resume.id);
    },
    [confirm, store],
  );

  return { duplicateResume, confirmDeletion };
}
