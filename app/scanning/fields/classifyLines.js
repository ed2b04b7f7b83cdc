import { extractDigits } from '../../utils/text';
import { findAddress } from './address';
import { createCardContext } from './cardContext';
import { listOrganizationStems } from './domains';
import { listDoubtfulFields } from './doubts';
import { findEmailRanges } from './emails';
import { chooseIdentity } from './identity';
import { findNeighbors } from './layout';
import { findMisreadLinkRanges } from './misreadLinks';
import { formatNotes } from './notes';
import { findPhoneRanges } from './phones';
import { reconcileDomains, reconcileLocalPart } from './reconcileLinks';
import { restoreAtSigns } from './restoreAtSigns';
import {
  createSegments,
  filterByKind,
  joinWrappedEmails,
  removeLetterSpacing,
  splitSegments,
} from './segments';
import { findHandleRanges } from './socials';
import { refineTextSegments } from './textSegments';
import { markUnlabelledFaxes } from './unlabelledFaxes';
import { chooseWebsite, findBareUrlRanges, findPrefixedUrlRanges } from './websites';

const LINK_FINDERS = [
  findEmailRanges,
  findPrefixedUrlRanges,
  findHandleRanges,
  findBareUrlRanges,
  findMisreadLinkRanges,
];

const getValues = (choices) => choices.map(({ value }) => value);

/** Splits the printed lines into one segment per value and identifies those with a fixed form. */
function splitValues(lineSegments) {
  const segments = LINK_FINDERS.reduce(
    splitSegments,
    restoreAtSigns(joinWrappedEmails(lineSegments.map(removeLetterSpacing))),
  );
  const neighborsBySegment = findNeighbors(segments);
  const findPhones = (segment) => findPhoneRanges(segment, neighborsBySegment);
  const valueSegments = markUnlabelledFaxes(splitSegments(segments, findPhones));
  return reconcileDomains(refineTextSegments(valueSegments));
}

/** Returns one choice per distinct value; a value that is printed twice keeps both segments. */
function groupByValue(segments, getKey) {
  const choicesByKey = new Map();
  for (const segment of segments) {
    const key = getKey(segment.value);
    if (choicesByKey.has(key)) choicesByKey.get(key).segments.push(segment);
    else choicesByKey.set(key, { value: segment.value, segments: [segment] });
  }
  return [...choicesByKey.values()];
}

/** Returns, by field name, a choice { value, segments } or a list of choices. */
function chooseFields(segments) {
  const neighborsBySegment = findNeighbors(segments);
  const textSegments = filterByKind(segments, 'text');
  const websiteSegments = filterByKind(segments, 'website');
  const emails = groupByValue(filterByKind(segments, 'email'), String);
  const website = chooseWebsite(websiteSegments, getValues(emails));
  const stems = listOrganizationStems(getValues([...emails, ...websiteSegments]));
  const address = findAddress(textSegments, neighborsBySegment, stems);
  const addressSegments = [...address.segments, ...address.otherSegments];
  const card = createCardContext({
    segments,
    freeSegments: textSegments.filter((segment) => !addressSegments.includes(segment)),
    address,
    neighborsBySegment,
    emails: getValues(emails),
    stems,
  });
  const identity = chooseIdentity(card);
  const nameWords = identity.fullName.words ?? [];
  return {
    ...identity,
    phones: groupByValue(filterByKind(segments, 'phone'), extractDigits),
    emails: emails.map((email) => ({
      ...email,
      value: reconcileLocalPart(email.value, nameWords),
    })),
    website: { value: website?.value ?? '', segments: website ? [website] : [] },
    socials: groupByValue(filterByKind(segments, 'social'), JSON.stringify),
    address,
  };
}

function describeChoices(choices, flaggedFields, segments, lines) {
  const entries = Object.entries(choices).flatMap(([fieldName, choice]) =>
    Array.isArray(choice)
      ? choice.map((item, index) => [`${fieldName}.${index}`, item])
      : [[fieldName, choice]],
  );
  const fieldEvidence = {};
  for (const [path, choice] of entries) {
    fieldEvidence[path] = {
      lineIndexes: choice.segments.flatMap((segment) => segment.lineIndexes),
      alternatives: [],
      ...(flaggedFields.includes(path) && { reason: 'ambiguous' }),
    };
  }
  const lineValues = lines.map(() => []);
  for (const segment of segments) {
    const path = entries.find(([, choice]) => choice.segments.includes(segment))?.[0] ?? null;
    const text = segment.value?.handle ?? segment.value ?? segment.text;
    lineValues[segment.lineIndexes[0]].push({ text, kind: segment.kind, path });
  }
  return { fieldEvidence, lineValues };
}

/**
 * Assigns recognized lines, [{ text, box, confidence }] in any order, to contact fields.
 * Returns `fields`, the form paths of `doubtfulFields`, and `lineFields`: for each input line the
 * name of the field that uses it, or null.
 */
export function classifyLines(lines) {
  const lineSegments = createSegments(lines);
  const segments = splitValues(lineSegments);
  const choices = chooseFields(segments);
  const fields = {};
  const lineFields = lines.map(() => null);
  const usedSegments = new Set();
  for (const [fieldName, choice] of Object.entries(choices)) {
    fields[fieldName] = Array.isArray(choice) ? getValues(choice) : choice.value;
    for (const segment of [choice].flat().flatMap((item) => item.segments)) {
      usedSegments.add(segment);
      segment.lineIndexes.forEach((index) => (lineFields[index] ??= fieldName));
    }
  }
  const unusedSegments = segments.filter((segment) => !usedSegments.has(segment));
  fields.notes = formatNotes(unusedSegments, choices.fullName);
  fields.rawText = lineSegments.map(({ text }) => text).join('\n');
  const flaggedFields = listDoubtfulFields(choices);
  return {
    fields,
    flaggedFields,
    isReady: flaggedFields.length === 0 && Boolean(fields.fullName || fields.company),
    ...describeChoices(choices, flaggedFields, segments, lines),
    doubtfulFields: flaggedFields,
    lineFields,
  };
}
