import { formatShortDate } from '../utils/dates';
import { foldText, joinNonEmpty } from '../utils/text';
import { getPhoneUrl } from './links';
import { getSocialLabel } from './socials';

const TEXT_FIELD_LABELS = {
  fullName: 'Name',
  jobTitle: 'Job title',
  company: 'Company',
  website: 'Website',
  address: 'Address',
};

const getTextKey = (text) => foldText(text).replace(/[\s.,]+/g, '');
const getPhoneKey = (phone) => getPhoneUrl(phone) ?? phone;
const getSocialKey = ({ network, handle }) => `${network}/${handle}`.toLowerCase();

function findAddedItems(existingItems, newItems, getKey) {
  const existingKeys = new Set(existingItems.map(getKey));
  return newItems.filter((item) => !existingKeys.has(getKey(item)));
}

const formatMeeting = ({ metAt, metOn }) =>
  joinNonEmpty([metAt, metOn && formatShortDate(metOn)], ', ');

/** Each part of the plan is { changes, differences, noteLines }, all optional. */
function planTextFields(contact, values) {
  return Object.entries(TEXT_FIELD_LABELS).map(([name, label]) => {
    const [before, after] = [contact[name], values[name]];
    if (!after || getTextKey(before) === getTextKey(after)) return {};
    return {
      changes: { [name]: after },
      differences: [{ label, before, after }],
      noteLines: before ? [`Earlier ${label.toLowerCase()}: ${before}`] : [],
    };
  });
}

function planLists(contact, values, tags) {
  const lists = [
    ['phones', 'Phone', getPhoneKey, String],
    ['emails', 'Email', foldText, String],
    [
      'socials',
      'Social link',
      getSocialKey,
      (social) => `${getSocialLabel(social.network)}: ${social.handle}`,
    ],
    ['tagIds', 'Tag', String, (id) => tags.find((tag) => tag.id === id)?.name],
  ];
  return lists.map(([name, label, getKey, formatItem]) => {
    const addedItems = findAddedItems(contact[name], values[name], getKey);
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
  };
}

function planNotes(contact, values) {
  const noteLines = findAddedItems(
    contact.notes.split('\n'),
    values.notes.split('\n').filter(Boolean),
    String,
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
  const noteLines = parts.flatMap((part) => part.noteLines ?? []);
  return {
    changes: Object.assign({}, ...parts.map((part) => part.changes), {
      notes: joinNonEmpty([contact.notes, ...noteLines], '\n'),
      rawText: values.rawText || contact.rawText,
    }),
    differences: parts.flatMap((part) => part.differences ?? []),
  };
}
