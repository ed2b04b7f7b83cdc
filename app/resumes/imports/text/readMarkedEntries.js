import {
  DESCRIPTION_LEAD_IN,
  HIGHLIGHT_MARKER,
  ROLE_MARKER,
  SECOND_NAME_PREFIX,
  SPACED_NOTE_SEPARATOR,
} from '../../printedMarks';
import { ORGANIZATION_KINDS } from '../../sections';
import { isWebAddress, rateAsTitle } from './classifyText';
import { findDateRange, isDates } from './findDateRange';
import { isPrintedGrade, readPrintedGrade } from './grades';
import {
  canWrap,
  endsSentence,
  isLeftOpen,
  ROLE_PLACE_PATTERN,
  SENTENCE_END_PATTERN,
} from './lineFeatures';
import { isLink } from './readOrganizationLines';
import { joinWrappedText } from './splitLines';

// Reads the entries of our own templates, whose structure `printedMarks` describes. Each `take`
// function removes the lines that it reads from the start of `lines`.

const MAX_NAME_LINE_COUNT = 5;
const MAX_DATES_WORD_COUNT = 7;
// In characters: the narrowest column of a name beside its dates, and of other text.
const MIN_NAME_WRAP_LENGTH = 30;
export const MIN_TEXT_WRAP_LENGTH = 55;

const joinLines = (lines) => lines.map(({ text }) => text).reduce(joinWrappedText, '');
const getMarkedText = ({ isMarked, marker, text }) => (isMarked ? `${marker} ${text}` : text);
const isSecondName = (line) =>
  Boolean(line) && !line.isMarked && line.text.startsWith(SECOND_NAME_PREFIX);
const isPlainLine = (line) => Boolean(line) && !line.isMarked && !isSecondName(line);

/** Returns { name, dates } for "Analyst 2020 – 2022". `dates` are date fields, or null. */
function splitDates(text) {
  const words = text.split(' ');
  for (let count = Math.min(words.length - 1, MAX_DATES_WORD_COUNT); count > 0; count -= 1) {
    const datesText = words.slice(-count).join(' ');
    if (!isDates(datesText) || /^[([]/.test(datesText)) continue;
    const name = words.slice(0, -count).join(' ');
    return { name: name.replace(/ \|$/, ''), dates: findDateRange(datesText).fields };
  }
  return { name: text, dates: null };
}

/** Returns { name, place } for "Acme | Leeds". A separator in brackets is part of the name. */
function splitPlace(text) {
  const index = text.lastIndexOf(SPACED_NOTE_SEPARATOR);
  const place = text.slice(index + SPACED_NOTE_SEPARATOR.length);
  if (index < 0 || /^[^(]*\)/.test(place)) return { name: text, place: '' };
  return { name: text.slice(0, index), place };
}

/** Returns the number of lines of a name that its dates or a second name end, or 0. */
function countDelimitedLines(lines) {
  for (const [index, line] of lines.slice(0, MAX_NAME_LINE_COUNT).entries()) {
    const nextLine = lines[index + 1];
    const endsInNote = isDates(splitPlace(line.text).place);
    if (endsInNote || isSecondName(nextLine)) return index + 1;
    if (!isPlainLine(nextLine) || !canWrap(line, nextLine, MIN_NAME_WRAP_LENGTH)) break;
  }
  return 0;
}

const takeLineIf = (lines, isMatch) =>
  isPlainLine(lines[0]) && isMatch(lines[0].text) ? lines.shift().text : '';
const takeDates = (lines) => findDateRange(takeLineIf(lines, isDates))?.fields ?? null;

function takeWrappedText(lines, wrapLength) {
  const isWrapped = (line, nextLine) =>
    isPlainLine(nextLine) &&
    !line.text.includes(SPACED_NOTE_SEPARATOR) &&
    !isLink(nextLine.text) &&
    !isPrintedGrade(nextLine.text) &&
    !isDates(nextLine.text) &&
    canWrap(line, nextLine, isLeftOpen(line.text, nextLine.text) ? 0 : wrapLength);
  const endIndex = lines.findIndex((line, index) => !isWrapped(line, lines[index + 1]));
  return joinLines(lines.splice(0, endIndex + 1));
}

/** Returns { name, dates }. Dates at the far margin are only printed beside a name of one line. */
function takeDatedName(lines, wrapLength) {
  const lineCount = countDelimitedLines(lines) || (splitDates(lines[0].text).dates ? 1 : 0);
  return splitDates(
    lineCount > 0 ? joinLines(lines.splice(0, lineCount)) : takeWrappedText(lines, wrapLength),
  );
}

function takeNamedHead(lines, wrapLength) {
  const { name: heading, dates: datesBeside } = takeDatedName(lines, wrapLength);
  const dates = datesBeside ?? takeDates(lines);
  const secondText = isSecondName(lines[0]) ? takeWrappedText(lines, wrapLength) : '';
  const { name: subheading, place } = splitPlace(secondText.slice(SECOND_NAME_PREFIX.length));
  return { heading, subheading, place, dates };
}

/** Returns { subheading, place, url } for "Acme | Leeds | acme.example". */
function takeOrganization(lines) {
  const lineCount = countDelimitedLines(lines);
  const text = joinLines(lines.splice(0, isSecondName(lines[lineCount]) ? lineCount : 1));
  const { name: linkedText, place: note } = splitPlace(text);
  const url = isLink(note) ? note : '';
  const { name: subheading, place } = splitPlace(url ? linkedText : text);
  return { subheading, place, url };
}

/** Two templates repeat the employer beside a further role. */
function takeRole(lines, { subheading }, wrapLength) {
  const { name, dates } = takeDatedName(lines, wrapLength);
  const title = name.startsWith(SECOND_NAME_PREFIX) ? name.slice(SECOND_NAME_PREFIX.length) : name;
  const note = SPACED_NOTE_SEPARATOR + subheading;
  return { heading: title.endsWith(note) ? title.slice(0, -note.length) : title, dates };
}

/** True if `line`, below an organization, is a title or degree and none of the later details. */
const isRoleLine = (line) =>
  Boolean(line) &&
  !line.isMarked &&
  !isDates(line.text) &&
  !isWebAddress(line.text) &&
  !isPrintedGrade(line.text) &&
  !ROLE_PLACE_PATTERN.test(line.text) &&
  !(endsSentence(line.text) && / \p{Ll}+\.$/u.test(line.text));

/** A role without an organization has its dates on its first line, or else no second line. */
function lacksOrganization([line, nextLine], kind) {
  const hasRoleLine = isRoleLine(nextLine);
  if (splitDates(line.text).dates) return !hasRoleLine || !splitDates(nextLine.text).dates;
  return !hasRoleLine && rateAsTitle(line.text, kind) > 0;
}

/** Returns the head of an entry whose first line ends in DESCRIPTION_LEAD_IN. */
function takeOnlyName(lines, kind) {
  const name = lines.shift().text.slice(0, -DESCRIPTION_LEAD_IN.length);
  return rateAsTitle(name, kind) > 0 ? { heading: name } : { heading: '', subheading: name };
}

function takePlace(lines) {
  const endIndex = lines.findIndex(({ text }) => text.endsWith(')'));
  const text = joinLines(lines.slice(0, endIndex + 1));
  const [, place = ''] = /^\(((?:[^()]|\([^()]*\))+)\)$/.exec(text) ?? [];
  if (!place || lines[0].isMarked) return '';
  lines.splice(0, endIndex + 1);
  return place;
}

/** A line break is the user's if the next word would have fit above it. */
function readDescription(lines, wrapLength) {
  const texts = lines.map((line, index) => {
    const text = getMarkedText(line);
    if (index === 0) return text;
    const previousLine = lines[index - 1];
    const isFinished = SENTENCE_END_PATTERN.test(previousLine.text);
    const isWrapped = canWrap(previousLine, line, isFinished ? wrapLength : MIN_TEXT_WRAP_LENGTH);
    return `${isWrapped && !line.isMarked ? ' ' : '\n'}${text}`;
  });
  return texts.join('');
}

/** Returns the values below an entry's head, which are printed in this order. */
function readBody(lines, head, kind, wrapLength) {
  const place = head.place || takePlace(lines);
  const gradeText = kind === 'education' ? takeLineIf(lines, isPrintedGrade) : '';
  const url = head.url || takeLineIf(lines, isLink);
  const [descriptionLines, ...highlights] = lines.reduce(
    (parts, line) => {
      if (line.marker === HIGHLIGHT_MARKER) parts.push([]);
      parts.at(-1).push(line);
      return parts;
    },
    [[]],
  );
  return {
    place,
    level: readPrintedGrade(gradeText),
    url,
    description: readDescription(descriptionLines, wrapLength),
    bullets: highlights.map(([{ text }, ...wrappedLines]) =>
      wrappedLines.map(getMarkedText).reduce(joinWrappedText, text),
    ),
  };
}

/** Returns { entry, dates, laterDates } for each of `blocks`, which are { lines, laterDates }. */
export function readMarkedEntries(blocks, kind, wrapLength) {
  let organization = null;
  const takeHead = (lines) => {
    if (lines[0].marker === ROLE_MARKER && organization)
      return { ...organization, ...takeRole(lines, organization, wrapLength) };
    if (ORGANIZATION_KINDS.includes(kind) && lines[0].text.endsWith(DESCRIPTION_LEAD_IN))
      return takeOnlyName(lines, kind);
    if (!ORGANIZATION_KINDS.includes(kind) || lacksOrganization(lines, kind))
      return takeNamedHead(lines, wrapLength);
    organization = takeOrganization(lines);
    const role = isRoleLine(lines[0]) ? takeRole(lines, organization, wrapLength) : { heading: '' };
    return { ...organization, ...role };
  };
  return blocks.map(({ lines, laterDates }) => {
    const { dates, ...head } = takeHead(lines);
    const ownDates = dates ?? takeDates(lines);
    const entry = { ...head, ...readBody(lines, head, kind, wrapLength) };
    return { entry, dates: ownDates, laterDates };
  });
}
