/**
 * Parses whitespace-separated terms. A term is folded (lowercase, no accents, no punctuation) and
 * has at most three words, joined by underscores.
 */
export function createTermSet(text) {
  return new Set(text.trim().split(/\s+/));
}
