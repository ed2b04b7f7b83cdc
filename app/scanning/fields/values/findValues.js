import { extractDigits } from '../../../utils/text';
import { findNeighbors, getBodySize } from '../segments/layout';
import { filterByKind, isSameLine, sliceContent, splitSegments } from '../segments/splitSegments';
import { ADDRESS_LABEL_PATTERN } from '../vocabulary/addressWords';
import {
  CJK_OTHER_LABEL_PATTERN,
  ICON_PATTERN,
  LABEL_FILLERS,
  OTHER_LABELS,
} from '../vocabulary/contactLabels';
import { getTermTags } from '../vocabulary/lexicon';
import { CJK_PATTERN, splitWords } from '../vocabulary/words';
import { findEmailRanges } from './emails';
import { getStandaloneLabel } from './phoneLabels';
import { findPhoneRanges } from './phones';
import { findHandleRanges } from './socials';
import {
  findBareUrlRanges,
  findCyrillicUrlRanges,
  findIncompleteLinkRanges,
  findPrefixedUrlRanges,
} from './websites';

const URL_FINDERS = [
  findCyrillicUrlRanges,
  findPrefixedUrlRanges,
  findHandleRanges,
  findBareUrlRanges,
  findIncompleteLinkRanges,
];
const INITIAL_LABEL_PATTERN = /(?:^| )[TMFPW]\. ?(?:[+(\d]|www)/;
const SWITCHBOARD_SUFFIX_LENGTH = 3;
const MAX_LABEL_SIZE_RATIO = 1.4;
const PLACE_TAG_PATTERN = /street|locality|unit/i;
const PREFIX_PATTERNS = Object.entries({
  // An icon that is not recognized as one is read as a round character.
  icon: /^(?:[\ue000-\ue005] ?)+|^(?:[a-z@OQ0] (?=#?\d+\b.*\p{L}{3})|[Q@0] (?=\p{Lu}\p{Ll}))/u,
  residence: /^(?:res|resi|residence|home|factory|works|branch(?: office)?)\.? ?:-? ?/i,
  address: ADDRESS_LABEL_PATTERN,
  name: /^(?:(?:prop|pro|inh|propr)(?:\.? ?:|\.)|(?:name|contact) ?:|call(?= \p{Lu})) ?/iu,
  title: /^(?:title|position) ?: ?/i,
  company: /^(?:company(?: name)?|organi[sz]ation|employer|firma) ?: ?/i,
});

/** Returns the digits that the numbers of one office have in common. */
export const getSwitchboard = (number) =>
  extractDigits(number).slice(0, -SWITCHBOARD_SUFFIX_LENGTH);

/** An unlabelled number is a fax if it repeats one, or is listed below a similar one. */
function markUnlabelledFaxes(segments) {
  const faxNumbers = new Set(
    filterByKind(segments, 'fax').map(({ value }) => extractDigits(value)),
  );
  return segments.map((segment, index) => {
    if (segment.kind !== 'phone' || segment.label) return segment;
    const [previous, next] = [segments[index - 1], segments[index + 1]];
    const continuesList =
      previous?.kind === 'fax' &&
      getSwitchboard(previous.value) === getSwitchboard(segment.value) &&
      segment.box.x < previous.box.x + previous.box.width &&
      !(next && isSameLine(segment, next));
    const isFax = continuesList || faxNumbers.has(extractDigits(segment.value));
    return isFax ? { ...segment, kind: 'fax', label: 'fax' } : segment;
  });
}

/** The icon of a person is read as "8", which before anything but a name is a house number. */
function startsWithPersonIcon(text) {
  if (!/^8(?: \p{Lu}[\p{L}.'-]*){2,3}$/u.test(text)) return false;
  const [givenTags, ...otherTags] = splitWords(text).slice(1).map(getTermTags);
  return (
    givenTags.includes('given') && !otherTags.flat().some((tag) => PLACE_TAG_PATTERN.test(tag))
  );
}

/** Returns the { prefix, length } of the label or icon that starts `text`, or undefined. */
function findPrefix(text) {
  if (startsWithPersonIcon(text)) return { prefix: 'icon', length: 1 };
  const [prefix, pattern] = PREFIX_PATTERNS.find(([, other]) => other.test(text)) ?? [];
  return prefix && { prefix, length: pattern.exec(text)[0].length };
}

function removePrefix(segment) {
  const { prefix, length } = findPrefix(segment.text) ?? {};
  if (!prefix) return [segment];
  const x = segment.box.x;
  return sliceContent(segment, length, segment.text.length).flatMap((rest) =>
    // The box keeps the label, which is what lines up with the other lines.
    removePrefix({
      ...rest,
      prefix,
      box: { ...rest.box, x, width: rest.box.x + rest.box.width - x },
    }),
  );
}

function findIconRanges({ text }) {
  return [...text.matchAll(ICON_PATTERN)].map(({ index }) => ({ start: index, end: index + 1 }));
}

/** Whether a text segment is a label or a single character, which holds no value. */
function isLabel({ text, size }, bodySize) {
  const words = splitWords(text);
  if (words.join('').length <= 1 && !CJK_PATTERN.test(text)) return true;
  const isLabelText =
    (getStandaloneLabel(text) && !/代表/.test(text)) ||
    CJK_OTHER_LABEL_PATTERN.test(text) ||
    words.every((word) => OTHER_LABELS.has(word) || LABEL_FILLERS.has(word));
  return isLabelText && size < MAX_LABEL_SIZE_RATIO * bodySize;
}

/** Returns a line in an unreadable script, followed by the links and numbers that it holds. */
function addReadableValues(segment) {
  if (!segment.isUnreadable) return segment;
  const values = findValues([{ ...segment, isUnreadable: false }]).filter(({ value }) => value);
  // The label of a number, which may say that it is a fax, is among the unreadable words.
  return [segment, ...values.map((value) => ({ ...value, isGuess: true }))];
}

/**
 * Splits off the emails, websites, handles and numbers of `lineSegments`, and removes the labels
 * and icons from the text that remains.
 */
export function findValues(lineSegments) {
  const hasInitialLabels = lineSegments.some(({ text }) => INITIAL_LABEL_PATTERN.test(text));
  const findEmails = (segment) => findEmailRanges(segment, hasInitialLabels);
  const linkSegments = [findEmails, ...URL_FINDERS].reduce(splitSegments, lineSegments);
  const neighborsBySegment = findNeighbors(linkSegments);
  const segments = markUnlabelledFaxes(
    splitSegments(linkSegments, (segment) => findPhoneRanges(segment, neighborsBySegment)),
  );
  const bodySize = getBodySize(segments);
  const isPlainText = ({ kind, isUnreadable }) => kind === 'text' && !isUnreadable;
  return splitSegments(
    segments.flatMap((segment) => (isPlainText(segment) ? removePrefix(segment) : segment)),
    findIconRanges,
  )
    .filter((segment) => !isPlainText(segment) || !isLabel(segment, bodySize))
    .flatMap(addReadableValues);
}
