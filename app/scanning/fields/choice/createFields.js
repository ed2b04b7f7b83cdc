import { toPhoneFields } from '../../../contacts/person';
import { groupRuns } from '../segments/createSegments';
import { isSameLine } from '../segments/splitSegments';
import { ICON_PATTERN } from '../vocabulary/contactLabels';
import { getTermTags } from '../vocabulary/lexicon';
import { CJK_PATTERN, splitWords } from '../vocabulary/words';

const MIN_NOTE_CONFIDENCE = 0.8;
const MAX_FRAGMENT_LENGTH = 2;

/** Artwork and icons are read as a few characters, or as unknown words with low confidence. */
function isNoise({ kind, text, confidence, isUnreadable }) {
  if (kind !== 'text') return false;
  const words = splitWords(text);
  const isShort = CJK_PATTERN.test(text)
    ? text.length === 1
    : words.join('').length <= MAX_FRAGMENT_LENGTH;
  const hasKnownWord = words.some((word) => word.length > 3 && getTermTags(word).length > 0);
  return isUnreadable || isShort || (confidence < MIN_NOTE_CONFIDENCE && !hasKnownWord);
}

/** Returns the text that no field uses, and a name, title or address as printed if its field omits words. */
function formatNotes(segments, choices) {
  const usedSegments = new Set(choices.flatMap((choice) => choice.segments));
  const shortenedTexts = choices.flatMap(({ fieldName, value, segments: valueSegments }) => {
    if (!['fullName', 'alternateName', 'jobTitle', 'address'].includes(fieldName)) return [];
    const text = valueSegments.map((segment) => segment.text).join(' ');
    return splitWords(text).join('').length > splitWords(value).join('').length ? text : [];
  });
  const leftovers = segments.filter((segment) => !usedSegments.has(segment) && !isNoise(segment));
  const rows = groupRuns(leftovers, isSameLine).map((run) =>
    run.map(({ text, value }) => value ?? text).join(' · '),
  );
  return [...shortenedTexts, ...rows].join('\n');
}

/** Returns the `fields` of a Classification. `lineSegments` are the lines before any split. */
export function createFields(choices, segments, lineSegments) {
  const selectChoices = (...names) => choices.filter(({ fieldName }) => names.includes(fieldName));
  const getValues = (fieldName) => selectChoices(fieldName).map(({ value }) => value);
  const phones = selectChoices('phones', 'faxes').map(({ value, segments: phoneSegments }) => ({
    number: value,
    label: phoneSegments.find(({ label }) => label && label !== 'untyped')?.label ?? '',
  }));
  const singleChoices = choices.filter(({ fieldName, path }) => path === fieldName);
  return {
    ...Object.fromEntries(singleChoices.map(({ fieldName, value }) => [fieldName, value])),
    ...toPhoneFields(phones),
    emails: getValues('emails'),
    socials: getValues('socials'),
    notes: formatNotes(segments, choices),
    rawText: lineSegments
      .map(({ text }) => text.replace(ICON_PATTERN, ' ').replace(/ +/g, ' ').trim())
      .filter(Boolean)
      .join('\n'),
  };
}
