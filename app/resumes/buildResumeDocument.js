import { joinNonEmpty } from '../utils/text';
import { buildDocument } from './buildDocument';
import { getDesign } from './design';
import { LANGUAGES } from './languages';
import { layOutDocument } from './layout/layOutDocument';
import { getResumeContent } from './resumeContent';

/**
 * Returns the resume's document for the printer service, fitted to its page target.
 * `photoUrl` is its photo as a data URL; without it, no photo is printed.
 * @param {{ paperSize: string, photoUrl?: string, letter?: import('./layout/layOutLetter').Letter }} options
 */
export function buildResumeDocument(resume, entries, { paperSize, photoUrl, letter }) {
  const content = getResumeContent(resume, entries);
  const { name, languageCode } = content;
  const design = { ...getDesign(resume, paperSize), hasPhoto: Boolean(photoUrl) };
  const { pages, fittedResume } = layOutDocument(content, design, {
    pageTarget: resume.pageTarget,
    letter,
  });
  // The resume's title is the owner's private label, so the PDF's metadata has the name instead.
  const title = joinNonEmpty([name, fittedResume && LANGUAGES[languageCode].resume], ' – ');
  return buildDocument(pages, { title, languageCode, paperSize, design, photoUrl });
}
