import { useMemo } from 'react';
import { extractKeyTerms } from '../../../resumes/jobMatch/extractKeyTerms';
import { matchKeyTerms } from '../../../resumes/jobMatch/matchJobPosting';
import { MAX_POSTING_LENGTH } from '../../../resumes/jobMatch/postingLimit';

/**
 * Returns { postingTerms, foundTerms, missingTerms, termCount }. A change to the resume does not
 * read the posting again. A restored posting over the length limit has no terms.
 */
export function useJobMatch(posting, resume, entries) {
  const postingTerms = useMemo(
    () => extractKeyTerms(posting.length > MAX_POSTING_LENGTH ? '' : posting),
    [posting],
  );
  return useMemo(
    () => ({
      postingTerms,
      termCount: postingTerms.keyTerms.length,
      ...matchKeyTerms(postingTerms, resume, entries),
    }),
    [postingTerms, resume, entries],
  );
}
