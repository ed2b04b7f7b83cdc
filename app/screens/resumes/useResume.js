import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../hooks/useAppStore';

export const selectResume = (state, resumeId) => state.resumes.find(({ id }) => id === resumeId);

export const selectEntries = (state, resumeId) =>
  state.resumeEntries.filter((entry) => entry.resumeId === resumeId);

/** Returns { resume, entries }. Both keep their identity until this resume changes. */
export function useResume(resumeId) {
  const resume = useAppStore((state) => selectResume(state, resumeId));
  const entries = useAppStore(useShallow((state) => selectEntries(state, resumeId)));
  return { resume, entries };
}
