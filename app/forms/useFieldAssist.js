import { createContext, useContext } from 'react';

export const FieldAssistContext = createContext(null);

/**
 * Returns null outside Review. In Review, returns the help that recognition adds to each field:
 * { needsReview(name, value), chooseLine({ name, label }) }. Without lines, `chooseLine` is null.
 */
export function useFieldAssist() {
  return useContext(FieldAssistContext);
}
