import { fitResume } from './fitResume';
import { layOutLetter } from './layOutLetter';

/**
 * Returns { pages, fittedResume }. `pages` start with the optional `letter`, and `fittedResume` is
 * null for a letter alone.
 */
export function layOutDocument(content, design, { pageTarget, letter }) {
  const fittedResume =
    letter?.includesResume === false ? null : fitResume(content, design, pageTarget);
  const letterPages = letter ? layOutLetter(letter, content, design) : [];
  return { pages: [...letterPages, ...(fittedResume?.pages ?? [])], fittedResume };
}
