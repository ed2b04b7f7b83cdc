import { useAppStore } from '../../hooks/useAppStore';
import { useAutosavedForm } from './useAutosavedForm';

/** A useAutosavedForm over fields of `resume`. */
export function useResumeForm(resume, options) {
  const updateResume = useAppStore((state) => state.updateResume);
  return useAutosavedForm({ ...options, onSave: (changes) => updateResume(resume.id, changes) });
}
