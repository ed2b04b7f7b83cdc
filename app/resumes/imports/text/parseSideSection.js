import { hasListMarker, removeListMarker } from '../../highlights';
import { splitList } from '../../skills';
import { findGrade } from './classifyLines';
import { isPlaceName, isWebAddress, rateAsTitle } from './classifyText';
import { findDateRange, isDates } from './findDateRange';
import { joinIntoTwoNames } from './joinWrappedHeads';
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

/** Returns { names, place, dates }. A comma after the dates leads to the place. */
function splitHead(lines, kind) {
  const datesIndex = lines.findIndex((line) => isDates(removePlace(line)));
  if (datesIndex < 0) {
    const place = lines.slice(1).find(isPlaceName) ?? '';
    const nameLines = lines.filter((line) => line !== place);
    return { names: joinIntoTwoNames(nameLines, kind), place, dates: null };
  }
  const datesText = removePlace(lines[datesIndex]);
  const endIndex = datesIndex + (lines[datesIndex].endsWith(',') ? 2 : 1);
  return {
    names: [lines.slice(0, datesIndex), lines.slice(endIndex)].map(joinLines),
    place: joinLines(lines.slice(datesIndex, endIndex)).slice(`${datesText}, `.length),
    dates: findDateRange(datesText).fields,
  };
}

/** Returns the entry that `layOutEntry` of the side column printed as `lines`. */
export function readSideEntry(lines, kind) {
  const isGrade = (line) => kind === 'education' && findGrade(line)?.index === 0;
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
    level: findGrade(details.find(isGrade) ?? '')?.[1] ?? '',
    ...dates,
    bullets: details.filter(hasListMarker).map(removeListMarker),
  };
}

/** A column of skills that is too long is printed as one item for each group. */
function readSkills(blocks) {
  let label = '';
  return blocks.flatMap(({ type, lines }) => {
    if (type === 'label') {
      label = joinLines(lines).trim().slice(0, -1);
      return [];
    }
    const [group, groupLevel] = splitLevel(label, 'skill');
    return splitList(joinLines(lines))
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
