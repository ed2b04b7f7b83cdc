import { useMemo } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { findLinkedContacts } from '../../resumes/applications/people';

export function useLinkedContacts(application) {
  const contacts = useAppStore((state) => state.contacts);
  // A save replaces both lists of ids, also when they are unchanged.
  const { company, link, linkedContactIds, unlinkedContactIds } = application;
  const criteriaText = JSON.stringify({ company, link, linkedContactIds, unlinkedContactIds });
  return useMemo(
    () => findLinkedContacts(JSON.parse(criteriaText), contacts),
    [criteriaText, contacts],
  );
}
