import { getBoundingBox, getHorizontalGap, groupIntoRows, sortInReadingOrder } from './layout';
import { CJK_PATTERN, countMatches, listTerms, splitWords } from './words';

// A segment is a run of text with one meaning: a line, or the part of a line that holds one value.
// Its `kind` is 'text' until a pattern identifies it as an email, a phone number and so on.

const MAX_WORD_GAP_LINES = 0.45;
const MAX_DETAIL_WORD_GAP_LINES = 0.9;
const LONG_NUMBER_PATTERN = /(?:\d[ ().-]{0,2}){10}/;
const MAX_WORD_HEIGHT_RATIO = 1.45;
const MAX_HEIGHT_IN_CHARACTER_WIDTHS = 3.2;
const WIDE_CHARACTER_PATTERN = new RegExp(CJK_PATTERN, 'g');
const WRAPPED_EMAIL_PATTERN =
  /@[\w-]+[.-]\n(?!www)(?:[a-z-]+\.)*[a-z]{2,3}$|(?:\w@\n|^(?:.*: ?)?[a-z][\w.-]+\n@)[\w.-]+\.[a-z]{2,3}$/i;
const LETTER_SPACED_PATTERN = /^(?=.*(?:\p{L} ){4})(?:\S{1,2} ){4,}\S{1,2}$/u;
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;
const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}(#@+&"“〒]*/u;
const TRAILING_PUNCTUATION_PATTERN = /[^\p{L}\p{N}\p{M}.,:)&!?"”'+%-]*$/u;

function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function createSegment(properties) {
  const words = splitWords(properties.text);
  return { kind: 'text', ...properties, words, terms: listTerms(words) };
}

/** A slanted line has a tall box, so the character width limits the estimate. */
function estimateTextSize(text, box) {
  const columnCount = text.length + countMatches(text, WIDE_CHARACTER_PATTERN);
  const isVertical = text.length > 2 && box.height > box.width;
  const [length, height] = isVertical ? [box.height, box.width] : [box.width, box.height];
  return Math.max(1, Math.min(height, (MAX_HEIGHT_IN_CHARACTER_WIDTHS * length) / columnCount));
}

/** Whether two parts of a row are words and a number, as in an address, and neither is an icon. */
function isDetailLine(previous, next) {
  const texts = [previous.text, next.text];
  return (
    texts.every((text) => text.length > 1 && !text.includes('@')) &&
    texts.some((text) => /\d/.test(text)) &&
    !texts.some((text) => LONG_NUMBER_PATTERN.test(text))
  );
}

function isNextWord(previous, next) {
  const heights = [previous.box.height, next.box.height];
  const maxGap = isDetailLine(previous, next) ? MAX_DETAIL_WORD_GAP_LINES : MAX_WORD_GAP_LINES;
  return (
    getHorizontalGap(previous, next) < maxGap &&
    Math.max(...heights) < MAX_WORD_HEIGHT_RATIO * Math.min(...heights)
  );
}

function joinLines(lines) {
  const text = lines.map((line) => line.text).join(' ');
  const box = getBoundingBox(lines);
  return createSegment({
    text,
    box,
    size: estimateTextSize(text, box),
    confidence: Math.min(...lines.map((line) => line.confidence ?? 1)),
    minConfidence: Math.min(...lines.map((line) => line.minConfidence ?? 1)),
    lineIndexes: lines.map((line) => line.index),
  });
}

/** Returns one segment per printed line in reading order, joining words detected separately. */
export function createSegments(lines) {
  const textLines = lines
    .map((line, index) => ({ ...line, text: normalizeText(line.text), index }))
    .filter(({ text }) => text !== '');
  const lineGroups = [];
  for (const row of groupIntoRows(textLines)) {
    row.forEach((line, index) => {
      if (index > 0 && isNextWord(row[index - 1], line)) lineGroups.at(-1).push(line);
      else lineGroups.push([line]);
    });
  }
  return sortInReadingOrder(lineGroups.map(joinLines));
}

/** Joins an email address that wraps at its at sign or inside its domain. */
export function joinWrappedEmails(segments) {
  const joinedSegments = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    if (previous && WRAPPED_EMAIL_PATTERN.test(`${previous.text}\n${segment.text}`)) {
      const text = previous.text + segment.text;
      const lineIndexes = [...previous.lineIndexes, ...segment.lineIndexes];
      joinedSegments.splice(-1, 1, createSegment({ ...previous, text, lineIndexes }));
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}

export function replaceText(segment, text) {
  return text === segment.text ? segment : createSegment({ ...segment, text });
}

/** Returns "DESIGNER" for "D E S I G N E R". */
export function removeLetterSpacing(segment) {
  const { text } = segment;
  return LETTER_SPACED_PATTERN.test(text) ? replaceText(segment, text.replace(/ /g, '')) : segment;
}

function sliceSegment(segment, start, end, properties) {
  const characterWidth = segment.box.width / segment.text.length;
  const x = segment.box.x + start * characterWidth;
  const box = { ...segment.box, x, width: (end - start) * characterWidth };
  return createSegment({ ...segment, text: segment.text.slice(start, end), box, ...properties });
}

/** Returns the slice without surrounding separators, in a list that is empty for no content. */
export function sliceContent(segment, start, end) {
  const text = segment.text.slice(start, end);
  if (!CONTENT_PATTERN.test(text)) return [];
  const contentStart = start + LEADING_PUNCTUATION_PATTERN.exec(text)[0].length;
  const contentEnd = end - TRAILING_PUNCTUATION_PATTERN.exec(text)[0].length;
  if (contentEnd - contentStart === segment.text.length) return [segment];
  return [sliceSegment(segment, contentStart, contentEnd)];
}

/**
 * Splits each text segment around `findRanges(segment)`, a sorted list of { start, end, kind }.
 * A range becomes a segment with the range's other properties; one without `kind` is a separator.
 */
export function splitSegments(segments, findRanges) {
  return segments.flatMap((segment) => {
    if (segment.kind !== 'text') return [segment];
    const parts = [];
    let position = 0;
    for (const { start, end, ...properties } of findRanges(segment)) {
      parts.push(...sliceContent(segment, position, start));
      if (properties.kind) parts.push(sliceSegment(segment, start, end, properties));
      position = end;
    }
    return [...parts, ...sliceContent(segment, position, segment.text.length)];
  });
}

export function getMatchRange(match) {
  return { start: match.index, end: match.index + match[0].length };
}

export function findMatchRanges(text, globalPattern) {
  return [...text.matchAll(globalPattern)].map(getMatchRange);
}

export function isSameLine(first, second) {
  return first.lineIndexes === second.lineIndexes;
}

export function filterByKind(segments, kind) {
  return segments.filter((segment) => segment.kind === kind);
}
