import { getMatchRange, splitSegments } from '../segments/splitSegments';
import { CJK_DEPARTMENT_PATTERN, CJK_ROLE_PATTERN } from '../vocabulary/roles';
import { CJK_PATTERN, getScript } from '../vocabulary/words';
import { describeLinkMatches } from './linkFeatures';
import { addFeatures, predictProbability } from './network';

// A line can hold several fields, as "Name, Title" and "Company | Street" do.

const MAX_LINE_LENGTH = 120;
const MAX_ADDRESS_SCORE = 1.6;
const MAX_SPACED_WORD_COUNT = 8;
const SEPARATOR_PATTERN = new RegExp(
  [
    String.raw` ?[|•·●▪■◆♦★丨ㅣ,:;/] ?| [-*lI] | at | ?(?=\()| `,
    `(?<=${CJK_PATTERN.source})(?=[A-Za-z]{3})|(?<=[a-z]{3})(?=${CJK_PATTERN.source})`,
  ].join('|'),
  'g',
);
// The "(W)" of "Andheri (W)" is no field.
const ABBREVIATED_REMARK_PATTERN = /^\((?:\p{L}\.?){1,2}\)/u;
const PRONOUN_PATTERN = /^ ?\/ ?(?:hers?|him|his|them|they)\b/i;
const CJK_TERM_PATTERN = new RegExp(
  `${CJK_ROLE_PATTERN.source}|${CJK_DEPARTMENT_PATTERN.source}`,
  'g',
);

/** Returns the ranges of the separators of `text`, and the ends of its unspaced role words. */
function findSeparators(text) {
  const separators = [...text.matchAll(SEPARATOR_PATTERN)].map(getMatchRange);
  const termEnds = CJK_PATTERN.test(text)
    ? [...text.matchAll(CJK_TERM_PATTERN)]
        .flatMap((match) => Object.values(getMatchRange(match)))
        .filter((offset) =>
          [offset - 1, offset].every((index) => CJK_PATTERN.test(text.charAt(index))),
        )
    : [];
  return [...separators, ...termEnds.map((offset) => ({ start: offset, end: offset }))]
    .filter(({ start, end }) => start > 0 && end < text.length)
    .sort((first, second) => first.start - second.start);
}

/** Returns { start, end, features } for each position at which a field of `text` may end. */
export function listBoundaries(text, { describeText, linkNames }) {
  if (text.length > MAX_LINE_LENGTH) return [];
  const lineFeatures = describeText(text);
  // Describing both sides of each comma of an address would take most of the time.
  const isAddress = lineFeatures['words:address'] > MAX_ADDRESS_SCORE && !lineFeatures['has:legal'];
  // Two words are a name even if one is also a role, as in "Ann Barber".
  const wordCount = text.split(' ').length;
  const isNameAndTitle =
    lineFeatures['has:role'] && wordCount > 2 && wordCount <= MAX_SPACED_WORD_COUNT;
  return findSeparators(text).flatMap(({ start, end }) => {
    const [left, separator, right] = [
      text.slice(0, start),
      text.slice(start, end),
      text.slice(end),
    ];
    if (isAddress && separator.includes(',')) return [];
    if (ABBREVIATED_REMARK_PATTERN.test(right) || PRONOUN_PATTERN.test(separator + right))
      return [];
    const changesScript = getScript(left) !== getScript(right);
    const followsLegalForm = lineFeatures['has:legal'] && left.endsWith('.');
    const mayEndAtSpace =
      isNameAndTitle || followsLegalForm || changesScript || CJK_PATTERN.test(text);
    if (separator === ' ' && !mayEndAtSpace && right[0] !== '(') return [];
    const mark =
      separator.trim().replace(/[•·●▪■◆♦★丨ㅣ*lI]/, '|') || (right[0] === '(' ? '(' : separator);
    const features = { [`separator:${mark}`]: true, changesScript };
    addFeatures(features, 'left:', describeText(left));
    addFeatures(features, 'right:', describeText(right));
    addFeatures(features, 'left:', describeLinkMatches(left, linkNames));
    addFeatures(features, 'right:', describeLinkMatches(right, linkNames));
    return { start, end, features };
  });
}

/** Splits each text segment at its most likely boundary, and the parts again. */
export function splitFields(segments, context, network) {
  return segments.flatMap((segment) => {
    if (segment.kind !== 'text' || segment.isUnreadable) return segment;
    const [boundary] = listBoundaries(segment.text, context)
      .map(({ features, ...range }) => ({
        range,
        probability: predictProbability(network, features),
      }))
      .sort((first, second) => second.probability - first.probability);
    if (!boundary) return segment;
    const { range, probability } = boundary;
    const splitRisk = Math.max(segment.splitRisk ?? 0, Math.min(probability, 1 - probability));
    if (probability < 0.5) return { ...segment, splitRisk };
    return splitFields(
      splitSegments([{ ...segment, splitRisk }], () => [range]),
      context,
      network,
    );
  });
}
