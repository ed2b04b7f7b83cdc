import { parseWebsite } from '../../../contacts/links';
import { joinNonEmpty } from '../../../utils/text';
import { SPACED_NOTE_SEPARATOR } from '../../printedMarks';
import { isPlaceName } from './classifyText';

/** "ASP.NET" and "Node.js" have the form of an address. */
export const isLink = (text) => Boolean(parseWebsite(text)) && !/\.(?:js|NET)$/.test(text);

/** Moves the address of "Acme | Leeds | acme.example" into the line's `organizationUrl`. */
function takeLink(line) {
  const url = line.cells.at(-1);
  if (line.dateRange || !line.text.endsWith(SPACED_NOTE_SEPARATOR + url) || !isLink(url))
    return line;
  const text = line.text.slice(0, -(SPACED_NOTE_SEPARATOR + url).length);
  return { ...line, text, cells: line.cells.slice(0, -1), organizationUrl: url };
}

/** Removes the employer from "Manager | Acme", if it is among `earlierNames`. */
function omitRepeatedEmployer(line, earlierNames) {
  const datesText = line.dateRange?.text ?? '';
  const names = line.text.replace(datesText, '').trim().split(SPACED_NOTE_SEPARATOR);
  const employer = names.pop();
  const title = names.join(SPACED_NOTE_SEPARATOR);
  const isRepeated =
    earlierNames.has(employer) &&
    line.text === joinNonEmpty([title + SPACED_NOTE_SEPARATOR + employer, datesText], ' ') &&
    !isPlaceName(employer);
  if (!isRepeated) return line;
  const cells = [title, datesText].filter(Boolean);
  return { ...line, text: cells.join(' '), cells };
}

/**
 * Returns the lines of a section of jobs or schools without what our templates add to a head line:
 * the organization's link, and the employer beside a further role.
 * @param {import('./splitLines').Line[]} lines
 */
export function readOrganizationLines(lines) {
  const earlierNames = new Set();
  return lines.map((line) => {
    if (line.isMarked) return line;
    const shortenedLine = takeLink(omitRepeatedEmployer(line, earlierNames));
    if (!line.dateRange) earlierNames.add(line.cells[0]);
    return shortenedLine;
  });
}
