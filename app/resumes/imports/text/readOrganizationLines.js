import { parseWebsite } from '../../../contacts/links';
import { joinNonEmpty } from '../../../utils/text';
import { isMisreadAlone, NOTE_SEPARATOR } from '../../printedMarks';
import { isPlaceName, isWebAddress, rateAsTitle } from './classifyText';

const TITLE_PATTERN = /^\p{Lu}.{0,60}[^.:]$/u;
const SEPARATOR = ` ${NOTE_SEPARATOR} `;

/** "ASP.NET" and "Node.js" have the form of an address. */
const isLink = (text) => Boolean(parseWebsite(text)) && !/\.(?:js|NET)$/.test(text);

/** Moves the address of "Acme | Leeds | acme.example" into the line's `organizationUrl`. */
function takeLink(line) {
  const url = line.cells.at(-1);
  if (line.dateRange || !line.text.endsWith(SEPARATOR + url) || !isLink(url)) return line;
  const text = line.text.slice(0, -(SEPARATOR + url).length);
  return { ...line, text, cells: line.cells.slice(0, -1), organizationUrl: url };
}

/** Removes the employer from "Manager | Acme", if it is among `earlierNames`. */
function omitRepeatedEmployer(line, earlierNames) {
  const datesText = line.dateRange?.text ?? '';
  const names = line.text.replace(datesText, '').trim().split(SEPARATOR);
  const employer = names.pop();
  const title = names.join(SEPARATOR);
  const isRepeated =
    earlierNames.has(employer) &&
    line.text === joinNonEmpty([title + SEPARATOR + employer, datesText], ' ') &&
    !isPlaceName(employer);
  if (!isRepeated) return line;
  const cells = [title, datesText].filter(Boolean);
  return { ...line, text: cells.join(' '), cells };
}

/** Returns the employer of "Acme Education 2020 – 2022" if `nextLine` can be its job title, or ''. */
function findDatedEmployer({ text, dateRange, isMarked }, nextLine) {
  if (!dateRange || isMarked || !nextLine || nextLine.isMarked || nextLine.dateRange) return '';
  const name = text.slice(0, -dateRange.text.length).trim();
  const isEmployer =
    text.endsWith(dateRange.text) &&
    !name.includes(NOTE_SEPARATOR) &&
    isMisreadAlone(name) &&
    rateAsTitle(name) <= 0;
  const isTitle =
    nextLine.cells.length === 1 &&
    TITLE_PATTERN.test(nextLine.text) &&
    !isWebAddress(nextLine.text);
  return isEmployer && isTitle ? name : '';
}

/** Moves the dates that our templates print beside some employers to the job title below. */
function moveDatesToTitles(lines) {
  const employers = lines.map((line, index) => findDatedEmployer(line, lines[index + 1]));
  return lines.map((line, index) => {
    const employer = employers[index];
    if (employer) return { ...line, text: employer, cells: [employer], dateRange: null };
    if (!employers[index - 1]) return line;
    const { dateRange } = lines[index - 1];
    const cells = [line.text, dateRange.text];
    return { ...line, text: cells.join(' '), cells, dateRange };
  });
}

/**
 * Returns the lines of a section of jobs or schools without what our templates add to a head line:
 * the organization's link, and the employer beside a further role.
 * @param {import('./splitLines').Line[]} lines
 */
export function readOrganizationLines(lines, sectionKind) {
  const earlierNames = new Set();
  return (sectionKind === 'experience' ? moveDatesToTitles(lines) : lines).map((line) => {
    if (line.isMarked) return line;
    const shortenedLine = takeLink(omitRepeatedEmployer(line, earlierNames));
    if (!line.dateRange) earlierNames.add(line.cells[0]);
    return shortenedLine;
  });
}
