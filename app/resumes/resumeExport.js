import { isEmail, parseWebsite } from '../contacts/links';
import { getToday } from '../utils/dates';
import { createFileName } from '../utils/fileNames';
import { formatCount, joinNonEmpty } from '../utils/text';
import { getHighlights } from './highlights';

/** Returns 'name' or 'title' when that required value is blank, otherwise null. */
export function getMissingExportField(resume) {
  if (!resume.personal.name.trim()) return 'name';
  return resume.title.trim() ? null : 'title';
}

/** Returns a sentence for the user about each email or web address that a reader could not use. */
export function listAddressProblems({ personal: { email, website, links } }) {
  const urls = [website, ...links.map(({ url }) => url)].map((url) => url.trim());
  const problems = urls
    .filter((url) => url && !parseWebsite(url))
    .map((url) => `“${url}” isn’t a web address.`);
  const isEmailValid = !email.trim() || isEmail(email.trim());
  return isEmailValid ? problems : [`“${email.trim()}” isn’t a full email address.`, ...problems];
}

/** Returns "2 entries and 1 highlight", or '' if nothing is hidden. */
export function describeHiddenContent(entries) {
  const visibleEntries = entries.filter(({ hidden }) => !hidden);
  const entryCount = entries.length - visibleEntries.length;
  const highlightCount = visibleEntries
    .flatMap(getHighlights)
    .filter(({ hidden }) => hidden).length;
  return joinNonEmpty(
    [
      entryCount && formatCount(entryCount, 'entry'),
      highlightCount && formatCount(highlightCount, 'highlight'),
    ],
    ' and ',
  );
}

/** Returns "<title>-<yyyy-mm-dd>.<extension>" with the local date; a later copy ends in " (2)". */
export function getExportFileName(resume, extension, copyNumber = 1) {
  const copySuffix = copyNumber > 1 ? ` (${copyNumber})` : '';
  return createFileName(resume.title, extension, `-${getToday()}${copySuffix}`);
}
