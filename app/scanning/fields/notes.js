import { isSameLine } from './segments';

function formatSegment({ kind, text, value }) {
  if (kind === 'fax') return `Fax: ${value}`;
  return kind === 'website' ? value : text;
}

/** Returns the text that no field uses, and the name as printed if it has honorifics or degrees. */
export function formatNotes(unusedSegments, name) {
  const printedName = name.segments.map(({ text }) => text).join(' ');
  const rows = /\p{L}/u.test(printedName) && name.hasAffix ? [printedName] : [];
  unusedSegments.forEach((segment, index) => {
    const previous = unusedSegments[index - 1];
    const continuesRow =
      previous?.kind === 'text' && segment.kind === 'text' && isSameLine(previous, segment);
    rows.push(continuesRow ? `${rows.pop()} · ${segment.text}` : formatSegment(segment));
  });
  return rows.join('\n');
}
