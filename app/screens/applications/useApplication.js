import { useMemo } from 'react';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';
import { getDocuments } from '../../resumes/applications/documents';
import { getSource } from '../../resumes/applications/tailoring';
import { useFocusedResume } from '../resumes/useResume';

/**
 * Returns { application, storedResume, source, documents }. `application` is undefined once it is
 * deleted, and `storedResume` once its resume is. Without any resume, the last two are null.
 * A covered screen gets no updates.
 */
export function useApplication(applicationId) {
  const application = useFocusedStore((state) =>
    state.applications.find(({ id }) => id === applicationId),
  );
  const { resume, entries } = useFocusedResume(application?.resumeId);
  const regionCode = useServices().device.getRegionCode();
  return useMemo(() => {
    const source = application ? getSource(application, resume ? { resume, entries } : null) : null;
    const documents = source && getDocuments(application, source, regionCode);
    return { application, storedResume: resume, source, documents };
  }, [application, resume, entries, regionCode]);
}
