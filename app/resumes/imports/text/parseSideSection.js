import { joinNonEmpty } from '../../../utils/text';
import { hasListMarker, removeListMarker } from '../../highlights';
import { SECOND_NAME_PREFIX } from '../../printedMarks';
import { createPrintedListSplitter } from '../../skills';
import { isWebAddress, rateAsTitle } from './classifyText';
import { findDateRange, isDates } from './findDateRange';
import { isPrintedGrade, readPrintedGrade } from './grades';
import { splitLevel } from './parseLists';
import { joinWrappedText } from './splitLines';

const joinLines = (lines) => lines.reduce(joinWrappedText, '');

/** Splits `lines` before each one that passes `isStart`. The first part can be empty. */
function splitBefore(lines, isStart) {
  const parts = [[]];
  for (const line of lines) {
    if (isStart(line)) parts.push([]);
    parts.at(-1).push(line);
  }
  return parts;
}

const removePlace = (line) => line.split(',')[0];

/** Returns [place, otherLines] for `lines` that can start with a place in brackets. */
function splitLeadingPlace(lines) {
  const endIndex = lines.findIndex((line) => line.endsWith(')')) + 1;
  if (!lines[0]?.startsWith('(') || endIndex === 0) return ['', lines];
  return [joinLines(lines.slice(0, endIndex)).slice(1, -1), lines.slice(endIndex)];
}

/** Returns { names, place, dates } for the lines above SECOND_NAME_MARKER, or all if it is absent. */
function splitUnmarkedHead(lines, kind) {
  const datesIndex = lines.findIndex((line) => isDates(removePlace(line)));
  if (datesIndex < 0) {
    // A certification has no place, and its name often ends in brackets.
    const placeIndex = lines.findLastIndex((line) => kind === 'education' && line.startsWith('('));
    const hasPlace = placeIndex > 0 && lines.at(-1).endsWith(')');
    const [place] = splitLeadingPlace(hasPlace ? lines.slice(placeIndex) : []);
    return {
      names: [joinLines(hasPlace ? lines.slice(0, placeIndex) : lines)],
      place,
      dates: null,
    };
  }
  const datesText = removePlace(lines[datesIndex]);
  const endIndex = datesIndex + (lines[datesIndex].endsWith(',') ? 2 : 1);
  const inlinePlace = joinLines(lines.slice(datesIndex, endIndex)).slice(`${datesText}, `.length);
  const laterLines = lines.slice(endIndex);
  const [place, nameLines] = inlinePlace
    ? [inlinePlace, laterLines]
    : splitLeadingPlace(laterLines);
  return {
    names: [lines.slice(0, datesIndex), nameLines].map(joinLines),
    place,
    dates: findDateRange(datesText).fields,
  };
}

/** Returns { names, place, dates }. */
function splitHead(lines, kind) {
  const markedIndex = lines.findIndex(
    (line, index) => index > 0 && line.startsWith(SECOND_NAME_PREFIX),
  );
  if (markedIndex < 0) return splitUnmarkedHead(lines, kind);
  const head = splitUnmarkedHead(lines.slice(0, markedIndex), kind);
  const markedName = joinLines(lines.slice(markedIndex)).slice(SECOND_NAME_PREFIX.length);
  return { ...head, names: [joinNonEmpty(head.names, ' '), markedName] };
}

/** Returns the entry that `layOutEntry` of the side column printed as `lines`. */
export function readSideEntry(lines, kind) {
  const isGrade = (line) => kind === 'education' && isPrintedGrade(line);
  const isDetail = (line) => hasListMarker(line) || isWebAddress(line) || isGrade(line);
  const [headLines, ...detailParts] = splitBefore(lines.slice(1), isDetail);
  const details = detailParts.map(joinLines);
  const { names, place, dates } = splitHead([lines[0], ...headLines], kind);
  const [firstName, secondName = ''] = names;
  const isSchoolFirst = kind === 'education' && (secondName || rateAsTitle(firstName, kind) <= 0);
  return {
    heading: isSchoolFirst ? secondName : firstName,
    subheading: isSchoolFirst ? firstName : secondName,
    place,
    url: details.find(isWebAddress) ?? '',
    level: readPrintedGrade(details.find(isGrade) ?? ''),
    ...dates,
    bullets: details.filter(hasListMarker).map(removeListMarker),
  };
}

/** A column of skills that is too long is printed as one item for each group. */
function readSkills(blocks) {
  const isItem = (block) => block?.type === 'item';
  const hasOneSkillPerItem = blocks.some(
    (block, index) => isItem(block) && isItem(blocks[index + 1]),
  );
  const splitItem = hasOneSkillPerItem
    ? (text) => [text]
    : createPrintedListSplitter(blocks.filter(isItem).map(({ lines }) => joinLines(lines)));
  let label = '';
  return blocks.flatMap(({ type, lines }) => {
    if (type === 'label') {
      label = joinLines(lines).trim().slice(0, -1);
      return [];
    }
    const [group, groupLevel] = splitLevel(label, 'skill');
    return splitItem(joinLines(lines))
      .map((text) => splitLevel(text, 'skill'))
      .map(([heading, level]) => ({ heading, group, level: level || groupLevel }));
  });
}

/**
 * Returns the entries of a section of our side column.
 * @param {import('./gatherSideColumn').Block[]} blocks
 */
export function parseSideSection(blocks, kind) {
  if (kind === 'skill') return readSkills(blocks);
  return blocks.map(({ lines }) => {
    if (kind !== 'language') return readSideEntry(lines, kind);
    const [heading, level] = splitLevel(joinLines(lines), kind);
    return { heading, level };
  });
}
