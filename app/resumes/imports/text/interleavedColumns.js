import { isEmail } from '../../../contacts/links';
import { hasListMarker } from '../../highlights';
import {
  countWords,
  getLowercaseShare,
  isPlaceName,
  isUppercase,
  isWebAddress,
  rateAsTitle,
} from './classifyText';
import { findDateRange, isDates } from './findDateRange';
import { SIDE_KINDS } from './gatherSideColumn';
import { LEVEL_PATTERN } from './parseLists';
import { findKnownKind } from './splitSections';

// Poppler's readers copy a page with a side column from top to bottom, as blocks of either column
// between blank lines. Each column's own order holds, so a block's content decides its column.
// Our own templates mark their side column, which `gatherSideColumn` reads without such guesses.

/** @typedef {{ lines: string[], kind: ?string }} Block Only a heading has a `kind`. */

const MAX_SIDE_LINE_LENGTH = 36;
const MAX_SIDE_HIGHLIGHT_LENGTH = 28;
// The number of blocks within which the next part of an entry's head follows.
const MAX_HEAD_DISTANCE = 3;
const PHONE_PATTERN = /^[+(]*(?:\d[ ().-]*){9,15}$/;
const CUSTOM_HEADING_PATTERN = /^[\p{Lu} &]{7,}$/u;
const SCHOOL_HOST_PATTERN = /\.(?:edu|ac)\b/;

export const isEmailOrPhone = (line) => isEmail(line) || PHONE_PATTERN.test(line);
const isName = (line) => getLowercaseShare(line) < 0.5 && !hasListMarker(line);
const isJobTitle = (line) => isName(line) && rateAsTitle(line) > 0;
const isLevel = (block) => LEVEL_PATTERN.test(block?.lines[0] ?? '');
const isNarrow = ({ lines }, maxLength = MAX_SIDE_LINE_LENGTH) =>
  lines.every((line) => line.length <= maxLength);

function isPeriod(line) {
  const { text, fields } = findDateRange(line) ?? {};
  return text === line && Boolean(fields.startDate && (fields.endDate || fields.current));
}

/** @returns {Block[]} */
function splitBlocks(page) {
  const blocks = [];
  let isOpen = false;
  for (const line of page.split('\n').map((text) => text.trim())) {
    const kind = isUppercase(line) ? findKnownKind(line) : null;
    if (line && isOpen && !kind && !isEmailOrPhone(line)) blocks.at(-1).lines.push(line);
    else if (line) blocks.push({ lines: [line], kind });
    isOpen = Boolean(line) && !kind;
  }
  return blocks;
}

/** Returns the lines between the heading at `index` and the next one. */
function getSectionLines(blocks, index) {
  const isHeading = ({ kind, lines }) => kind || CUSTOM_HEADING_PATTERN.test(lines[0]);
  const laterBlocks = blocks.slice(index + 1);
  const endIndex = laterBlocks.findIndex(isHeading);
  return laterBlocks.slice(0, endIndex < 0 ? undefined : endIndex).flatMap(({ lines }) => lines);
}

/** Returns the kinds of section in a side column, or [] if no two sections are mixed. */
function findSideKinds(blocks) {
  const experienceIndex = blocks.findIndex(({ kind }) => kind === 'experience');
  if (experienceIndex < 0) return [];
  const hasSideEducation = blocks[experienceIndex + 1]?.kind === 'education';
  const sideKinds = hasSideEducation ? [...SIDE_KINDS, 'education'] : SIDE_KINDS;
  const lines = blocks.flatMap(({ kind }, index) =>
    index > experienceIndex && kind !== 'certification' && sideKinds.includes(kind)
      ? getSectionLines(blocks, index)
      : [],
  );
  const isHighlight = (line) => hasListMarker(line) && line.length > MAX_SIDE_LINE_LENGTH;
  const hasJob = lines.some(isHighlight) && lines.some(hasSideEducation ? isJobTitle : isPeriod);
  const hasContactInJob = getSectionLines(blocks, experienceIndex)
    .slice(0, MAX_HEAD_DISTANCE)
    .some(isEmailOrPhone);
  return hasJob || hasContactInJob ? sideKinds : [];
}

/** True for the longest name above a job title that has no employer yet. */
function isEmployer(block, { nextBlocks, mainLines }) {
  const titleIndex = nextBlocks.findIndex(({ lines }) => lines.some(isJobTitle));
  if (titleIndex < 0 || !isJobTitle(nextBlocks[titleIndex].lines[0])) return false;
  const headLines = mainLines.slice(mainLines.findLastIndex(hasListMarker) + 1);
  if (headLines.some((line) => /^\p{Lu}/u.test(line) && !line.endsWith('.'))) return false;
  const countNameWords = ({ kind, lines: [line, nextLine] }) =>
    !kind && !nextLine && isName(line) && !isPlaceName(line) ? countWords(line) : 0;
  return (
    countNameWords(block) > Math.max(0, ...nextBlocks.slice(0, titleIndex).map(countNameWords))
  );
}

const isEntryHead = (line) =>
  Boolean(findDateRange(line)) ||
  isJobTitle(line) ||
  isPlaceName(line) ||
  isWebAddress(line) ||
  rateAsTitle(line, 'education') !== 0 ||
  (countWords(line) > 1 && getLowercaseShare(line) === 0 && rateAsTitle(line) < 0);

function isSkillBlock(block, context) {
  const { lines } = block;
  if (hasListMarker(lines[0])) return false;
  if (lines.some((line) => /[,:]$/.test(line))) return true;
  // One skill in a list, such as "Scrum Master", can resemble a job title.
  const isMostlySkills =
    lines.filter(isEntryHead).length * 3 < lines.length && !lines.some(isDates);
  return isMostlySkills && !isEmployer(block, context);
}

function isLanguageBlock(block, context) {
  if (isLevel(block) || isLevel(context.nextBlocks[0]))
    return !isEntryHead(block.lines[0]) || isLevel(block);
  return block.lines.every((line) => countWords(line) === 1) && isSkillBlock(block, context);
}

function isCertificationBlock({ lines }, { nextBlocks }) {
  if (hasListMarker(lines[0]) || lines.some(isPeriod)) return false;
  if (lines.some(isDates) || /certif|licen[cs]e/i.test(lines[0])) return true;
  const isIssuerAndDate = (next) =>
    next.lines.length <= 2 && isDates(next.lines.at(-1)) && !isPeriod(next.lines.at(-1));
  return !lines.some(isEntryHead) && nextBlocks.slice(0, 2).some(isIssuerAndDate);
}

function isEducationBlock(block, { mainLines }) {
  const { lines } = block;
  if (hasListMarker(lines[0]))
    return lines.length > 1 && isNarrow(block, MAX_SIDE_HIGHLIGHT_LENGTH);
  if (lines.some((line) => rateAsTitle(line, 'education') !== 0 && !isJobTitle(line))) return true;
  const isJobUndated = mainLines.findLastIndex(isJobTitle) > mainLines.findLastIndex(isPeriod);
  if (isDates(lines[0])) return !isPeriod(lines[0]) || !isJobUndated;
  return lines[0].includes(':') || SCHOOL_HOST_PATTERN.test(lines[0]);
}

const SIDE_BLOCK_TESTS = {
  skill: isSkillBlock,
  language: isLanguageBlock,
  certification: isCertificationBlock,
  education: isEducationBlock,
};

/** A sidebar's contact details stand among the summary and the first job. */
function isContactBlock({ lines: [line] }, contactLines, mainLines) {
  if (isEmailOrPhone(line)) return true;
  if (isWebAddress(line.replace(/^[\w ]+: /, ''))) return !mainLines.some(isPeriod);
  return isEmailOrPhone(contactLines.at(-1) ?? '') && line.includes(',') && isPlaceName(line);
}

/** Certifications that did not fit the side column follow in the main one, on wider lines. */
function isSideHeading({ kind }, [nextBlock], sideKinds) {
  const isAboveWideEntry = nextBlock && !isNarrow(nextBlock) && !hasListMarker(nextBlock.lines[0]);
  return sideKinds.includes(kind) && !(kind === 'certification' && isAboveWideEntry);
}

/** Returns `page` as its header, side column and main column, or unchanged if it has one column. */
export function separateInterleavedColumns(page) {
  const blocks = splitBlocks(page);
  const sideKinds = findSideKinds(blocks);
  if (sideKinds.length === 0) return page;

  const [headerLines, contactLines, mainLines] = [[], [], []];
  const sideLinesByKind = {};
  let sideKind = null;
  const selectLines = (block, nextBlocks) => {
    if (block.kind) {
      if (!isSideHeading(block, nextBlocks, sideKinds)) return mainLines;
      sideKind = block.kind;
      sideLinesByKind[sideKind] ??= [];
      return sideLinesByKind[sideKind];
    }
    if (!sideKind) {
      if (isContactBlock(block, contactLines, mainLines)) return contactLines;
      return mainLines.length === 0 ? headerLines : mainLines;
    }
    // A level is at the right of its language, so it can be copied after the next heading.
    if (sideLinesByKind.language && isLevel(block) && countWords(block.lines[0]) === 1)
      return sideLinesByKind.language;
    const isSideBlock =
      isNarrow(block) && SIDE_BLOCK_TESTS[sideKind](block, { nextBlocks, mainLines });
    return isSideBlock ? sideLinesByKind[sideKind] : mainLines;
  };
  blocks.forEach((block, index) => {
    const nextBlocks = blocks.slice(index + 1, index + 1 + MAX_HEAD_DISTANCE);
    selectLines(block, nextBlocks).push(...block.lines);
  });
  return [headerLines, contactLines, ...Object.values(sideLinesByKind), mainLines]
    .flat()
    .join('\n');
}
