import { useContext } from 'react';
import { StoreContext } from '../../hooks/useAppStore';
import { createUniqueTitle } from '../../resumes/newResume';

/** Returns a function that stores an ImportedResume under a unique title and resolves to it. */
export function useImportedResumeCreation() {
  const store = useContext(StoreContext);
  return ({ resume, entries }) => {
    const { resumes, createResume } = store.getState();
    return createResume({ ...resume, title: createUniqueTitle(resume.title, resumes) }, entries);
  };
}
