import { formatShortDate } from '../utils/dates';
import { foldText, joinNonEmpty, splitFoldedWords } from '../utils/text';
import { shortenWebsite } from './links';
import { containsPhone } from './phoneNumbers';
import { getSocialLabel } from './socials';

const getTextKey = (text) => foldText(text).replace(/[\s.,]+/g, '');
const getWebsiteKey = (website) => getTextKey(shortenWebsite(website));
const getSocialKey = ({ network, handle }) => `${network}/${handle}`.toLowerCase();

// Each predicate tells whether an existing value already holds everything in a new one.
const compareBy = (getKey) => (existing, value) => getKey(existing) === getKey(value);
const coversText = compareBy(getTextKey);

/** "Dana Reyes" covers "D. Reyes" and "Dana". */
function coversName(existing, name) {
  const existingWords = splitFoldedWords(existing);
  return splitFoldedWords(name).every((word) =>
    existingWords.some((other) => other === word || other[0] === word),
  );
}

const TEXT_FIELDS = [
  ['fullName', 'Name', coversName],
  ['jobTitle', 'Job title', coversText],
  ['company', 'Company', coversText],
  ['website', 'Website', compareBy(getWebsiteKey)],
  ['address', 'Address', coversText],
];

const findAddedItems = (existingItems, newItems, covers = Object.is) =>
  newItems.filter((item) => !existingItems.some((existing) => covers(existing, item)));

const formatMeeting = ({ metAt, metOn }) =>
  joinNonEmpty([metAt, metOn && formatShortDate(metOn)], ', ');

/** Each part of the plan is { changes, differences, noteLines }, all optional. */
function planTextFields(contact, values) {
  return TEXT_FIELDS.map(([name, label, covers]) => {
    const [before, after] = [contact[name], values[name]];
    if (!after || covers(before, after)) return {};
    return {
      changes: { [name]: after },
      differences: [{ label, before, after }],
      noteLines: before ? [`Earlier ${label.toLowerCase()}: ${before}`] : [],
    };
  });
}

function planLists(contact, values, tags) {
  const lists = [
    ['phones', 'Phone', containsPhone, String],
    ['emails', 'Email', compareBy(foldText), String],
    [
      'socials',
      'Social link',
      compareBy(getSocialKey),
      (social) => `${getSocialLabel(social.network)}: ${social.handle}`,
    ],
    ['tagIds', 'Tag', Object.is, (id) => tags.find((tag) => tag.id === id)?.name],
  ];
  return lists.map(([name, label, covers, formatItem]) => {
    const addedItems = findAddedItems(contact[name], values[name], covers);
    return {
      changes: { [name]: [...contact[name], ...addedItems] },
      differences: addedItems.map((item) => ({ label, after: formatItem(item) })),
    };
  });
}

/** The fields keep one meeting and the notes keep the other. A bare date displaces no event. */
function planMeeting(contact, values) {
  const [before, after] = [formatMeeting(contact), formatMeeting(values)];
  if (!after || before === after || (!values.metAt && values.metOn === contact.metOn)) return {};
  if (values.metAt === contact.metAt && !values.metOn) return {};
  if (!values.metAt && contact.metAt) {
    return { differences: [{ label: 'Met again', after }], noteLines: [`Met again: ${after}`] };
  }
  return {
    changes: { metAt: values.metAt, metOn: values.metOn },
    differences: [{ label: 'Met', before, after }],
    noteLines: before ? [`Met earlier: ${before}`] : [],
  };
}

function planFollowUp(contact, { followUpOn }) {
  if (!followUpOn || followUpOn === contact.followUpOn) return {};
  const before = contact.followUpOn && formatShortDate(contact.followUpOn);
  return {
    changes: { followUpOn },
    differences: [{ label: 'Follow-up', before, after: formatShortDate(followUpOn) }],
    noteLines: before ? [`Earlier follow-up: ${before}`] : [],
  };
}

function planNotes(contact, values) {
  const noteLines = findAddedItems(
    contact.notes.split('\n'),
    values.notes.split('\n').filter(Boolean),
  );
  return noteLines.length > 0
    ? { noteLines, differences: [{ label: 'Note', after: noteLines.join('\n') }] }
    : {};
}

/**
 * Returns the `changes` that update `contact` with the newer `values`, and their `differences` as
 * { label, before?, after }. Lists only grow, and a replaced value moves to the notes.
 */
export function planContactUpdate(contact, values, tags) {
  const parts = [
    planNotes(contact, values),
    ...planTextFields(contact, values),
    ...planLists(contact, values, tags),
    planMeeting(contact, values),
    planFollowUp(contact, values),
  ];
  const noteLines = findAddedItems(
    contact.notes.split('\n'),
    parts.flatMap((part) => part.noteLines ?? []),
  );
  return {
    changes: Object.assign({}, ...parts.map((part) => part.changes), {
      notes: joinNonEmpty([contact.notes, ...noteLines], '\n'),
      rawText: values.rawText || contact.rawText,
    }),
    differences: parts.flatMap((part) => part.differences ?? []),
  };
}
