import { useShallow } from 'zustand/react/shallow';
import { useFocusedStore } from '../../hooks/useFocusedStore';

export const selectResume = (state, resumeId) => state.resumes.find(({ id }) => id === resumeId);

export const selectEntries = (state, resumeId) =>
  state.resumeEntries.filter((entry) => entry.resumeId === resumeId);

/** Returns { resume, entries }. Both keep their identity until this resume changes on a focused screen. */
export function useResume(resumeId) {
  const resume = useFocusedStore((state) => selectResume(state, resumeId));
  const entries = useFocusedStore(useShallow((state) => selectEntries(state, resumeId)));
  return { resume, entries };
}
