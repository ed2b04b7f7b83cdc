import { collapseWhitespace } from '../../../utils/text';
import { measureText } from '../../layout/measureText';
import { SIDE_ITEM_MARKER } from '../../printedMarks';
import { LIST_KINDS } from '../../sections';
import { hasNoLowercase, rateAsTitle } from './classifyText';
import { isDates } from './findDateRange';
import { readSideEntry } from './parseSideSection';
import { findKnownKind } from './splitSections';

// Poppler's readers copy a page from top to bottom, as blocks of either column between blank lines.
// In our templates, each item of a side column is one block that starts with SIDE_ITEM_MARKER.

/** @typedef {{ type: 'heading' | 'label' | 'item' | 'text', lines: string[] }} Block */

// Education is in the side column of one template only.
export const SIDE_KINDS = [...LIST_KINDS, 'certification'];
const MAX_SIDE_LINE_LENGTH = 45;
// The template is unknown, so widths are compared in one face, with a margin for the others.
const MEASURED_STYLE = { face: 'inter400', size: 1, letterSpacing: 0 };
const FULL_WIDTH_SHARE = 0.92;
const TRAILING_HEADING_PATTERN = /^(.*[\p{Ll}\d).]) ?(\p{Lu}{5,}(?: \p{Lu}+)?)$/u;
const LABEL_REST_PATTERN = /^[(&\p{Ll}]/u;
const CUSTOM_HEADING_PATTERN = /^[\p{Lu} &’'-]{5,}$/u;

const isItemStart = (line = '') => line.startsWith(`${SIDE_ITEM_MARKER} `);

/** Other resumes can use the same marker for highlights, whose lines are longer. */
export function hasSideItems(text) {
  const itemLines = text.split('\n').map(collapseWhitespace).filter(isItemStart);
  return itemLines.length > 0 && itemLines.every(({ length }) => length <= MAX_SIDE_LINE_LENGTH);
}

const measureLine = (text) => measureText(text, MEASURED_STYLE);

/** Returns the index of the first of an item's `lines` that would have fit above it, or -1. */
function findUnwrappedIndex(lines, blocks) {
  const firstLines = blocks.filter(({ type }) => type === 'item').map((block) => block.lines[0]);
  const fullWidth = Math.max(...[...firstLines, ...lines].map(measureLine)) * FULL_WIDTH_SHARE;
  return lines.findIndex(
    (line, index) =>
      index > 0 && measureLine(`${lines[index - 1]} ${line.split(' ')[0]}`) < fullWidth,
  );
}

/** Removes and returns the lines above `line` of a wrapped label, from the end of `blocks`. */
function takeLabelStart(blocks, line) {
  const { type, lines } = blocks.at(-1) ?? {};
  if (type !== 'item') {
    const isLabelLine = (block) =>
      block.type === 'text' &&
      block.lines[0].trim() &&
      block.lines[0].length <= MAX_SIDE_LINE_LENGTH;
    const startIndex = blocks.findLastIndex((block) => !isLabelLine(block)) + 1;
    return blocks.splice(startIndex).flatMap((block) => block.lines);
  }
  const unwrappedIndex = findUnwrappedIndex(lines, blocks);
  if (unwrappedIndex > 0) return lines.splice(unwrappedIndex);
  const isWrapped =
    LABEL_REST_PATTERN.test(line) || /(?:[&/]| (?:and|of|for|in))$/.test(lines.at(-1));
  return lines.length > 1 && isWrapped ? [lines.pop()] : [];
}

function getLineType(line, previousLine, nextLine) {
  if (isItemStart(line)) return 'item';
  if (hasNoLowercase(line) && findKnownKind(line)) return 'heading';
  if (CUSTOM_HEADING_PATTERN.test(line) && !isDates(previousLine)) return 'heading';
  return line.endsWith(':') && isItemStart(nextLine) ? 'label' : 'text';
}

/** @returns {Block[]} */
function splitBlocks(rawLines) {
  const lines = rawLines.map(collapseWhitespace);
  const blocks = [];
  lines.forEach((line, index) => {
    const type = getLineType(line, lines[index - 1], lines[index + 1]);
    const isNarrowText = type === 'text' && line && line.length <= MAX_SIDE_LINE_LENGTH;
    if (isNarrowText && blocks.at(-1)?.type === 'item') blocks.at(-1).lines.push(line);
    else if (type === 'item') blocks.push({ type, lines: [line.slice(2)] });
    else if (type === 'label') {
      const labelLines = [...takeLabelStart(blocks, line), line];
      blocks.push({ type, lines: labelLines });
    } else blocks.push({ type, lines: [rawLines[index]] });
  });
  return blocks;
}

const hasDates = ({ lines }) => lines.slice(1).some((line) => isDates(line.split(',')[0]));
const getHeadingKind = ({ type, lines }) =>
  type === 'heading' ? findKnownKind(lines[0].trim()) : null;

/** True if the next item belongs to `heading`. The same kind of section can be in the main column. */
function isSideHeading(heading, laterBlocks, hasSideHeading) {
  const isSideBlock = ({ type }) => type === 'item' || type === 'label';
  const kind = getHeadingKind(heading);
  if (!kind) {
    const nextBlock = laterBlocks.find(({ lines }) => lines[0].trim());
    return Boolean(nextBlock) && isSideBlock(nextBlock);
  }
  const nextBlock = laterBlocks
    .filter((block) => !LIST_KINDS.includes(kind) || !hasDates(block))
    .find((block) => isSideBlock(block) || SIDE_KINDS.includes(getHeadingKind(block)));
  if (!nextBlock || !isSideBlock(nextBlock)) return false;
  const { heading: degree, subheading: school } = readSideEntry(nextBlock.lines, 'education');
  const isSchool = rateAsTitle(school, 'education') < 0;
  const isDegree = Boolean(school) && rateAsTitle(degree, 'education') > 0;
  const isAdjacent = laterBlocks[0] === nextBlock;
  if (kind === 'education') return isAdjacent || !hasSideHeading || isSchool || isDegree;
  const blockAbove = laterBlocks[laterBlocks.indexOf(nextBlock) - 1];
  const isEducation =
    !isAdjacent && isSchool && (isDegree || getHeadingKind(blockAbove) === 'education');
  return SIDE_KINDS.includes(kind) && !isEducation;
}

/** An entry with dates can be copied after the heading of the list below it. */
function findSection(sideSections, block) {
  const entrySection = sideSections.findLast(
    ({ title }) => !LIST_KINDS.includes(findKnownKind(title)),
  );
  return (hasDates(block) && entrySection) || sideSections.at(-1);
}

/** pdf.js joins the last line of one column to a heading of the other at the same height. */
function splitTrailingHeading(line) {
  const [, text, heading] = TRAILING_HEADING_PATTERN.exec(line) ?? [];
  return heading && findKnownKind(heading) ? [text, heading] : line;
}

/**
 * Returns { mainText, sideSections }. A side section is { title, blocks }, and there are none
 * unless the text has the side column of one of our templates.
 */
export function gatherSideColumn(text) {
  const unchanged = { mainText: text, sideSections: [] };
  if (!hasSideItems(text)) return unchanged;

  const blocks = splitBlocks(text.split(/\r?\n/).flatMap(splitTrailingHeading));
  const mainLines = [];
  const sideSections = [];
  for (const [index, block] of blocks.entries()) {
    const isHeading = block.type === 'heading';
    if (isHeading && isSideHeading(block, blocks.slice(index + 1), sideSections.length > 0))
      sideSections.push({ title: block.lines[0].trim(), blocks: [] });
    else if (isHeading || block.type === 'text') mainLines.push(...block.lines);
    else if (sideSections.length === 0) return unchanged;
    else findSection(sideSections, block).blocks.push(block);
  }
  return { mainText: mainLines.join('\n'), sideSections };
}
