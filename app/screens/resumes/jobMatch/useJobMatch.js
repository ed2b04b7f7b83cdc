import { useMemo } from 'react';
import { extractKeyTerms } from '../../../resumes/jobMatch/extractKeyTerms';
import { matchKeyTerms } from '../../../resumes/jobMatch/matchJobPosting';
import { MAX_POSTING_LENGTH } from '../../../resumes/jobMatch/postingLimit';

const NO_TERMS = { keyTerms: [], uncountedTerms: [] };
const NO_MATCH = { foundTerms: [], missingTerms: [] };

/**
 * Returns { postingTerms, foundTerms, missingTerms, termCount }. A change to the resume does not
 * read the posting again. An empty posting, or a restored one over the length limit, has no terms and
 * loads no vocabulary.
 */
export function useJobMatch(posting, resume, entries) {
  const postingTerms = useMemo(
    () => (posting && posting.length <= MAX_POSTING_LENGTH ? extractKeyTerms(posting) : NO_TERMS),
    [posting],
  );
  return useMemo(() => {
    const termCount = postingTerms.keyTerms.length;
    const match = termCount > 0 ? matchKeyTerms(postingTerms, resume, entries) : NO_MATCH;
    return { postingTerms, termCount, ...match };
  }, [postingTerms, resume, entries]);
}
