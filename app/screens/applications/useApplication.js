import { useMemo } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { getDocuments } from '../../resumes/applications/documents';
import { getSource } from '../../resumes/applications/tailoring';
import { useResume } from '../resumes/useResume';

/**
 * Returns { application, storedResume, source, documents }. `application` is undefined once it is
 * deleted, and `storedResume` once its resume is. Without any resume, the last two are null.
 */
export function useApplication(applicationId) {
  const application = useAppStore((state) =>
    state.applications.find(({ id }) => id === applicationId),
  );
  const { resume, entries } = useResume(application?.resumeId);
  return useMemo(() => {
    const source = application ? getSource(application, resume ? { resume, entries } : null) : null;
    const documents = source && getDocuments(application, source);
    return { application, storedResume: resume, source, documents };
  }, [application, resume, entries]);
}
