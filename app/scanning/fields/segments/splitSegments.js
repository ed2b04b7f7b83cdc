const CONTENT_PATTERN = /[\p{L}\p{N}\ue000-\ue005]/u;
const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}(#@+&"“„«〒㈱㈜\ue000-\ue005]*/u;
const TRAILING_PUNCTUATION_PATTERN = /[^\p{L}\p{N}\p{M}.,:)&!?"”“»'+%㈱㈜\ue000-\ue005-]*$/u;

function sliceSegment(segment, start, end) {
  const characterWidth = segment.box.width / segment.text.length;
  const x = segment.box.x + start * characterWidth;
  return {
    ...segment,
    text: segment.text.slice(start, end),
    readings: segment.readings.slice(start, end),
    box: { ...segment.box, x, width: (end - start) * characterWidth },
  };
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
 * Splits each readable text segment around `findRanges(segment)`, a sorted list of
 * { start, end, kind }. A range without `kind` is a separator. The others become segments with the
 * range's other properties, and without the label that lies outside `valueStart` and `valueEnd`.
 */
export function splitSegments(segments, findRanges) {
  return segments.flatMap((segment) => {
    if (segment.kind !== 'text' || segment.isUnreadable) return [segment];
    const parts = [];
    let position = 0;
    for (const range of findRanges(segment)) {
      const { start, end, valueStart = start, valueEnd = end, ...properties } = range;
      parts.push(...sliceContent(segment, position, start));
      if (properties.kind) {
        const { box } = sliceSegment(segment, start, end);
        parts.push({ ...sliceSegment(segment, valueStart, valueEnd), box, ...properties });
      }
      position = end;
    }
    return [...parts, ...sliceContent(segment, position, segment.text.length)];
  });
}

export const getMatchRange = (match) => ({
  start: match.index,
  end: match.index + match[0].length,
});

export const isSameLine = (first, second) => first.lineIndexes[0] === second.lineIndexes[0];

export const filterByKind = (segments, kind) => segments.filter((segment) => segment.kind === kind);
