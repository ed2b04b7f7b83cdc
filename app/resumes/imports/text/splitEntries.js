import { collapseWhitespace } from '../../../utils/text';
import { NOTE_SEPARATOR } from '../../printedMarks';
import { ORGANIZATION_KINDS } from '../../sections';
import { getFullLength, isAfterFullLine, isContinuation, startsParagraph } from './classifyLines';
import { countWords, isCompany, isPlaceName, isWebAddress, rateAsTitle } from './classifyText';
import { isDates } from './findDateRange';
import { findGrade } from './grades';
import { hasDatesInHeads, hasLeadingEmployers } from './jobBoundaries';
import { hasEntryDates, hasNoteSeparator, ROLE_PLACE_PATTERN } from './lineFeatures';
import { joinWrappedText } from './splitLines';

/**
 * The lines of one entry. `heads` are its names in reading order, such as employer and job title.
 * @typedef {object} EntryBlock
 * @property {{ text: string, hasDates: boolean, isBelowDates: boolean, isWholeLine: boolean }[]} heads
 * @property {?object} dates Date fields.
 * @property {string} place
 * @property {string} url
 * @property {string} [organizationUrl] The link of this role and of further ones.
 * @property {string} level
 * @property {{ text: string, isMarked: boolean, mayBeWrapped?: boolean }[]} paragraphs
 */

const MIN_WRAPPED_TITLE_LENGTH = 35;
const MIN_WRAPPED_ORGANIZATION_LENGTH = 25;
const MAX_HEAD_LINE_COUNT = 4;

const createBlock = () => ({
  heads: [],
  dates: null,
  place: '',
  url: '',
  level: '',
  paragraphs: [],
});
const trimSeparators = (text) => text.replace(/^[\s,|·:–—-]+|[\s,|·:–—-]+$/g, '');
/** Returns the parts of an entry's head line: { type, value } in reading order. */
function tokenizeHead({ cells, dateRange, text }, sectionKind) {
  const tokens = [];
  const wholeCells =
    dateRange && !cells.some((cell) => cell.includes(dateRange.text)) ? [text] : cells;
  for (const cell of wholeCells) {
    let rest = dateRange
      ? trimSeparators(collapseWhitespace(cell.replace(dateRange.text, '')))
      : cell;
    const grade = sectionKind === 'education' && findGrade(rest);
    if (grade) rest = trimSeparators(rest.slice(0, grade.index));
    const [, ownPlace] = ROLE_PLACE_PATTERN.exec(text) ?? [];
    if (ownPlace && !dateRange && !grade) tokens.push({ type: 'place', value: ownPlace });
    else if (isWebAddress(rest)) tokens.push({ type: 'url', value: rest });
    else if (rest) tokens.push({ type: isPlaceName(rest) ? 'place' : 'head', value: rest });
    if (grade) tokens.push({ type: 'level', value: grade[1] });
  }
  return tokens;
}

/** "Acme | Arlo" names a town if the entry has another name, on the line above or below. */
function isNameWithPlace(block, { line, nextLines: [nextLine], sectionKind }) {
  if (line.dateRange || !hasNoteSeparator(line)) return false;
  const [name, place] = line.cells;
  if (isWebAddress(place) || isCompany(place)) return false;
  if (line.organizationUrl || isPlaceName(place)) return true;
  if (!ORGANIZATION_KINDS.includes(sectionKind))
    return block?.heads.length === 1 && block.paragraphs.length === 0;
  const isAboveName = nextLine && !nextLine.isMarked && nextLine.dateRange?.text !== nextLine.text;
  if (!isAboveName) return false;
  const rateText = (text) => rateAsTitle(text, sectionKind);
  return rateText(nextLine.text) > 0 || (rateText(name) <= 0 && rateText(place) <= 0);
}

/** Of three names above one date range, a short one in the middle is a town that no list has. */
function takeUnknownPlace(block, { line, nextLines, sectionKind }) {
  const isHeadOpen =
    block.heads.length === 2 && !block.dates && !block.place && block.paragraphs.length === 0;
  if (!isHeadOpen || !(line.dateRange || nextLines[0]?.dateRange)) return;
  const { text } = block.heads[1];
  if (countWords(text) > 3 || rateAsTitle(text, sectionKind) !== 0) return;
  if (rateAsTitle(line.text, sectionKind) > 0) block.place = block.heads.pop().text;
}

/** So is a short third name on a line of its own, right above the dates. */
function isPlaceAboveDates(block, { line, nextLines: [nextLine], sectionKind }) {
  const { heads, dates, place, paragraphs } = block;
  if (heads.length !== 2 || dates || place || paragraphs.length > 0 || line.dateRange) return false;
  const isShortName = /^\p{Lu}/u.test(line.text) && countWords(line.text) <= 3;
  const isAboveDates = Boolean(nextLine) && nextLine.dateRange?.text === nextLine.text;
  const hasJobTitle = heads.some(({ text }) => rateAsTitle(text, sectionKind) > 0);
  return (
    sectionKind === 'experience' &&
    hasJobTitle &&
    isShortName &&
    isAboveDates &&
    rateAsTitle(line.text) === 0
  );
}

/** A long job title wraps, and its dates are then beside or below its second line. */
function isRestOfTitle(block, token, { line, nextLines: [nextLine], sectionKind }) {
  const title = block.heads[1]?.text ?? '';
  const hasDates = line.dateRange || isDates(nextLine?.text);
  const isOpen = !block.dates && !block.url && block.paragraphs.length === 0 && hasDates;
  if (!isOpen || title.length < MIN_WRAPPED_TITLE_LENGTH) return false;
  return rateAsTitle(title, sectionKind) > 0 && rateAsTitle(token.value, sectionKind) >= 0;
}

/** So does a long name of an organization, above the line with the title and dates. */
function isRestOfOrganization(block, { line, nextLines, sectionKind }) {
  const isOpen =
    block.heads.length === 1 && !block.dates && !block.place && block.paragraphs.length === 0;
  if (!isOpen || line.dateRange) return false;
  const [nextLine, lineAfterNext] = nextLines;
  const hasDates = nextLine?.dateRange || isDates(lineAfterNext?.text);
  const [{ text }] = block.heads;
  return (
    Boolean(hasDates) &&
    !isDates(nextLine.text) &&
    text.length >= MIN_WRAPPED_ORGANIZATION_LENGTH &&
    !block.organizationUrl &&
    !isPlaceName(line.cells[0]) &&
    [text, line.cells[0]].every((name) => rateAsTitle(name, sectionKind) <= 0)
  );
}

/** Below an employer with its place or link, "Engineer | Team Lead" is one title. */
const isTitleWithSeparator = ({ heads, dates, place, organizationUrl, paragraphs }, line, tokens) =>
  heads.length === 1 &&
  !dates &&
  paragraphs.length === 0 &&
  Boolean(place || organizationUrl) &&
  Boolean(line.dateRange) &&
  tokens.length === 2 &&
  tokens.every(({ type }) => type === 'head');

/** A third name, or a second place or date range, belongs to a new entry. */
function startsNewBlock(block, line, tokens) {
  const headCount = tokens.filter(({ type }) => type === 'head').length;
  const isSecondPlace = tokens[0]?.type === 'place' && block.place && block.heads.length === 2;
  if (isSecondPlace || (line.dateRange && block.dates)) return true;
  if (headCount === 0) return false;
  // Each line of "First Aid – Red Cross" has both names.
  const isPair = (text = '') => text.includes(' – ');
  if (!line.dateRange && isPair(line.text) && isPair(block.heads[0]?.text)) return true;
  return block.paragraphs.length > 0 || Boolean(block.url) || block.heads.length + headCount > 2;
}

/** True for a name that has its dates where the first name of the section's first entry has them. */
function repeatsFirstHead(blocks, tokens, { line, nextLines: [nextLine], sectionKind }) {
  const [firstName, secondName] = blocks[0].heads;
  if (tokens[0]?.type !== 'head') return false;
  if (!ORGANIZATION_KINDS.includes(sectionKind))
    return Boolean(firstName?.hasDates && line.dateRange);
  const isAboveDatedName = nextLine?.dateRange && !nextLine.isMarked && !isDates(nextLine.text);
  return Boolean(secondName?.hasDates && blocks.at(-1).dates && isAboveDatedName);
}

/** In a list of one name above its dates, the next name was first taken for a second one. */
function takeMisplacedHeads(block, line) {
  const [first, second] = block.heads;
  const isMisplaced =
    second?.isBelowDates && !first.isBelowDates && !first.hasDates && block.paragraphs.length === 0;
  return isMisplaced && line.dateRange?.text === line.text ? [block.heads.pop()] : [];
}

function addToken(block, { type, value }, line) {
  const isName = type === 'head' || (type === 'place' && block.place);
  if (isName && block.heads.length < 2) {
    block.heads.push({
      text: value,
      hasDates: Boolean(line.dateRange),
      isBelowDates: Boolean(block.dates),
      isWholeLine: line.cells.length === 1,
    });
  } else if (type !== 'head' && !block[type]) block[type] = value;
  else if (type === 'head' && !block.place && line.dateRange) block.place = value;
  else block.paragraphs.push({ text: value, isMarked: false });
}

function addHeadLine(blocks, context) {
  const { line, sectionKind } = context;
  const lastBlock = blocks.at(-1);
  const tokens = isNameWithPlace(lastBlock, context)
    ? ['head', 'place'].map((type, index) => ({ type, value: line.cells[index] }))
    : tokenizeHead(line, sectionKind);
  const isRestOfName =
    lastBlock &&
    ORGANIZATION_KINDS.includes(sectionKind) &&
    tokens[0]?.type === 'head' &&
    (isRestOfTitle(lastBlock, tokens[0], context) || isRestOfOrganization(lastBlock, context));
  if (isRestOfName) {
    const head = lastBlock.heads.at(-1);
    head.text = joinWrappedText(head.text, tokens.shift().value);
  }
  if (lastBlock && isTitleWithSeparator(lastBlock, line, tokens))
    tokens.splice(0, 2, {
      type: 'head',
      value: `${tokens[0].value} ${NOTE_SEPARATOR} ${tokens[1].value}`,
    });
  if (tokens.length === 0 && !line.dateRange) return;
  if (lastBlock) takeUnknownPlace(lastBlock, context);
  if (lastBlock && isPlaceAboveDates(lastBlock, context)) {
    lastBlock.place = line.text;
    return;
  }
  if (
    !lastBlock ||
    startsNewBlock(lastBlock, line, tokens) ||
    repeatsFirstHead(blocks, tokens, context)
  ) {
    blocks.push({ ...createBlock(), heads: lastBlock ? takeMisplacedHeads(lastBlock, line) : [] });
  }
  const block = blocks.at(-1);
  tokens.forEach((token) => addToken(block, token, line));
  if (line.organizationUrl) block.organizationUrl = line.organizationUrl;
  if (line.dateRange) block.dates = line.dateRange.fields;
}

/** @returns {EntryBlock[]} */
export function splitEntries(lines, sectionKind) {
  const section = {
    sectionKind,
    fullLength: getFullLength(lines),
    isDated: lines.some(hasEntryDates),
    hasInlineDates: hasDatesInHeads(lines),
    hasLeadingEmployers: hasLeadingEmployers(lines),
  };
  const blocks = [];
  let paragraph = null;
  lines.forEach((line, index) => {
    const nextLines = lines.slice(index + 1, index + 1 + MAX_HEAD_LINE_COUNT);
    const block = blocks.at(-1);
    const context = { ...section, line, previousLine: lines[index - 1], nextLines, block };
    if (paragraph && isContinuation(paragraph, context)) {
      paragraph.text = joinWrappedText(paragraph.text, line.text);
    } else if (startsParagraph(context)) {
      if (blocks.length === 0) blocks.push(createBlock());
      const mayBeWrapped = Boolean(paragraph) && isAfterFullLine(context);
      paragraph = { text: line.text, isMarked: line.isMarked, mayBeWrapped };
      blocks.at(-1).paragraphs.push(paragraph);
    } else {
      paragraph = null;
      addHeadLine(blocks, context);
    }
  });
  return blocks;
}
