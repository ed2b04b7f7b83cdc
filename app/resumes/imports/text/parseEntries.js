import { sum } from '../../../utils/numbers';
import { ORGANIZATION_KINDS } from '../../sections';
import { isCompany, rateAsTitle, splitTrailingPlace } from './classifyText';
import { isDatesOnly, splitWithDetachedDates } from './detachedDates';
import { joinWrappedHeads } from './joinWrappedHeads';
import { joinWrappedTitles } from './joinWrappedTitles';
import { splitEntries } from './splitEntries';

const HEAD_SEPARATOR_PATTERN = / (?:at|@|bei|chez|[–—-]) |, /g;

/** Splits "Analyst, Tern Logistics" where one side reads as a title and the other does not. */
function splitHead(text, sectionKind) {
  const pairs = [...text.matchAll(HEAD_SEPARATOR_PATTERN)].map(({ index, 0: separator }) => [
    text.slice(0, index),
    text.slice(index + separator.length),
  ]);
  const rateSplit = ([first, second]) => {
    const ratings = [first, second].map((part) => rateAsTitle(part, sectionKind));
    const needsSchool = sectionKind === 'education' && Math.min(...ratings) >= 0;
    const isLegalFormAlone = !second.includes(' ') && isCompany(`A ${second}`);
    return needsSchool || isLegalFormAlone ? 0 : Math.abs(ratings[0] - ratings[1]);
  };
  const bestRating = Math.max(0, ...pairs.map(rateSplit));
  return bestRating > 0 ? pairs.findLast((pair) => rateSplit(pair) === bestRating) : [text];
}

/** Moves a place at the end of an organization's name into `place`. */
function takePlace(block, sectionKind) {
  if (block.place) return block;
  for (const head of block.heads) {
    const [text, place] = splitTrailingPlace(head.text);
    const hasComma = head.text.startsWith(`${text},`);
    // A school of one word, such as "Universität", is named after its town.
    const isName = sectionKind !== 'education' || text.includes(' ');
    if (
      place &&
      (hasComma ||
        (head.isWholeLine && !head.hasDates && isName && rateAsTitle(text, sectionKind) <= 0))
    ) {
      const heads = block.heads.map((other) => (other === head ? { ...head, text } : other));
      return { ...block, heads, place };
    }
  }
  return block;
}

/** One resume keeps one order, so the entries vote. The line with the dates is usually the title. */
function isOrganizationFirst(blocks, sectionKind) {
  const votes = blocks
    .filter(({ heads }) => heads.length === 2)
    .map(({ heads: [first, second] }) => {
      const datesVote = (second.hasDates - first.hasDates) / 4;
      return (
        rateAsTitle(second.text, sectionKind) - rateAsTitle(first.text, sectionKind) + datesVote
      );
    });
  return sum(votes) > 0;
}

function nameRoles(blocks, sectionKind) {
  const startsWithOrganization = isOrganizationFirst(blocks, sectionKind);
  let previous = null;
  return blocks.map((block) => {
    const texts = block.heads.map(({ text }) => text);
    const rateText = (text) => rateAsTitle(text, sectionKind);
    const isFurtherRole =
      startsWithOrganization &&
      texts.length === 1 &&
      previous?.subheading &&
      rateText(texts[0]) >= 0 &&
      sectionKind !== 'education';
    if (isFurtherRole) {
      return {
        ...block,
        heading: texts[0],
        subheading: previous.subheading,
        place: block.place || previous.place,
        organizationUrl: previous.organizationUrl,
      };
    }
    const [first = '', second = ''] = texts.length === 1 ? splitHead(texts[0], sectionKind) : texts;
    const isReversed =
      texts.length === 2 ? startsWithOrganization : rateText(first) < rateText(second);
    previous = {
      ...block,
      heading: isReversed ? second : first,
      subheading: isReversed ? first : second,
    };
    return previous;
  });
}

function splitBlocks(lines, sectionKind, hasSeparators) {
  if (isPlainList(lines, sectionKind)) return splitListItems(lines, sectionKind);
  const blocks = splitEntries(lines, sectionKind);
  if (!lines.some(isDatesOnly) || isDatesOnly(lines[0])) return blocks;
  const isComplete = blocks.every(({ heads, dates }) => heads.length > 0 && dates);
  const hasLateDates = lines.some((line, index) => isDatesOnly(line) && lines[index - 1].isMarked);
  if (isComplete && !hasLateDates) return blocks;
  return (
    splitWithDetachedDates(lines, sectionKind) ??
    (hasSeparators ? blocks : splitEntries(joinWrappedHeads(lines, sectionKind), sectionKind))
  );
}

/** Text above the first marked line is the description. Several lines are a list in a resume without markers. */
function readParagraphs(paragraphs, hasMarkers) {
  const markedIndex = paragraphs.findIndex(({ isMarked }) => isMarked);
  const unmarkedCount = hasMarkers || paragraphs.length === 1 ? paragraphs.length : 0;
  const descriptionCount = markedIndex >= 0 ? markedIndex : unmarkedCount;
  const description = paragraphs
    .slice(0, descriptionCount)
    .map(({ text, mayBeWrapped }) => `${mayBeWrapped ? ' ' : '\n'}${text}`)
    .join('')
    .trim();
  return { description, bullets: paragraphs.slice(descriptionCount).map(({ text }) => text) };
}

/** In a section that is one marked list, such as awards, each item is an entry. */
const isPlainList = (lines, sectionKind) => lines[0]?.isMarked && sectionKind !== 'experience';

function splitListItems(lines, sectionKind) {
  return splitEntries(lines, sectionKind).flatMap((block) => {
    if (block.heads.length > 0 || block.dates || block.place || block.url || block.level)
      return block;
    return block.paragraphs.map(({ text }) => {
      const dateRange = lines.find((line) => line.text === text)?.dateRange;
      const name =
        (dateRange && text.replace(dateRange.text, '').replace(/^[ ,:–-]+|[ ,–-]+$/g, '')) || text;
      return { ...block, heads: [{ text: name }], dates: dateRange?.fields, paragraphs: [] };
    });
  });
}

/**
 * Returns { entries, unassignedLines } for a section whose entries have names and dates. The options
 * say whether the resume has list markers, and a separator before its places.
 */
export function parseEntries(lines, sectionKind, { hasMarkers, hasSeparators }) {
  const hasOrganizations = ORGANIZATION_KINDS.includes(sectionKind);
  const blocks = splitBlocks(
    hasOrganizations ? lines : joinWrappedTitles(lines),
    sectionKind,
    hasSeparators,
  );
  const namedBlocks = hasOrganizations
    ? nameRoles(
        hasSeparators ? blocks : blocks.map((block) => takePlace(block, sectionKind)),
        sectionKind,
      )
    : blocks.map((block) => ({
        ...block,
        heading: block.heads[0]?.text ?? '',
        subheading: block.heads[1]?.text ?? '',
      }));
  const entries = namedBlocks.map(
    ({ heading, subheading, place, url, organizationUrl = '', level, dates, paragraphs }) => ({
      heading,
      subheading,
      place,
      url: url || organizationUrl,
      level,
      ...dates,
      ...readParagraphs(paragraphs, hasMarkers),
    }),
  );
  return { entries, unassignedLines: [] };
}
