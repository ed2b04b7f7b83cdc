import { getResumeContent } from '../resumeContent';
import { extractKeyTerms, isSkillMention } from './extractKeyTerms';
import { AMBIGUOUS_TERMS } from './knownTerms';
import { joinKeys, tokenizeText } from './tokenize';

export const MAX_POSTING_LENGTH = 20_000;

function getVisibleText(resume, entries) {
  const { headline, contactDetails, sections } = getResumeContent(resume, entries);
  const entryTexts = sections
    .flatMap((section) => section.entries)
    .flatMap(({ heading, subheading, place, level, description, bullets }) => [
      heading,
      subheading,
      place,
      level,
      description,
      ...bullets,
    ]);
  const texts = [...contactDetails, ...sections].map(({ text }) => text);
  const groupLabels = sections.flatMap(({ groups }) => groups.map(({ label }) => label));
  return [headline, ...texts, ...groupLabels, ...entryTexts].join(' | ');
}

/**
 * Returns the key terms of `posting`, spelled as there, as { foundTerms, missingTerms }.
 * Throws a RangeError when `posting` is longer than MAX_POSTING_LENGTH.
 */
export function matchJobPosting(posting, resume, entries) {
  if (posting.length > MAX_POSTING_LENGTH) {
    throw new RangeError(
      `posting has ${posting.length} characters; the limit is ${MAX_POSTING_LENGTH}`,
    );
  }
  const tokens = tokenizeText(getVisibleText(resume, entries));
  const resumeKeys = ` ${joinKeys(tokens)} `;
  const hasTerm = (key) =>
    AMBIGUOUS_TERMS.has(key)
      ? tokens.some((token, index) => token.key === key && isSkillMention(tokens, index))
      : resumeKeys.includes(` ${key} `);
  const result = { foundTerms: [], missingTerms: [] };
  for (const { text, key } of extractKeyTerms(posting)) {
    result[hasTerm(key) ? 'foundTerms' : 'missingTerms'].push(text);
  }
  return result;
}
