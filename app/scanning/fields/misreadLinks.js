import { getMatchRange } from './segments';

// A capital after the at sign suggests a brand name, such as "Coffee@Home".
const MISREAD_LINK_PATTERN =
  /\b(\w[\w.+-]*\w@(?:[a-z][\w.-]*|$))|\b(?:www|WWW)[. ]?[A-Za-z\d][\w-]{3,}/g;

/** Returns the ranges of incomplete email addresses and websites, as guesses for the user to fix. */
export function findMisreadLinkRanges({ text }) {
  return [...text.matchAll(MISREAD_LINK_PATTERN)].map((match) => ({
    ...getMatchRange(match),
    kind: match[1] ? 'email' : 'website',
    value: match[0].toLowerCase(),
    isDoubtful: true,
  }));
}
