import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../hooks/useAppStore';
import { useFocusedStore } from '../../hooks/useFocusedStore';

export const selectResume = (state, resumeId) => state.resumes.find(({ id }) => id === resumeId);

export const selectEntries = (state, resumeId) =>
  state.resumeEntries.filter((entry) => entry.resumeId === resumeId);

/** Returns { resume, entries }. Both keep their identity until this resume changes. */
export function useResume(resumeId) {
  const resume = useAppStore((state) => selectResume(state, resumeId));
  const entries = useAppStore(useShallow((state) => selectEntries(state, resumeId)));
  return { resume, entries };
}

/** Like `useResume`, for a screen that need not follow changes while another one covers it. */
export function useFocusedResume(resumeId) {
  const resume = useFocusedStore((state) => selectResume(state, resumeId));
  const entries = useFocusedStore(useShallow((state) => selectEntries(state, resumeId)));
  return { resume, entries };
}
