import { formatShortDate } from '../utils/dates';
import { joinNonEmpty } from '../utils/text';
import { getTextKey } from './printedText';

export const formatMeeting = ({ metAt, metOn }) =>
  joinNonEmpty([metAt, metOn && formatShortDate(metOn)], ', ');

/** True if `meeting` has every detail of `otherMeeting`. */
const containsMeeting = (meeting, { metAt, metOn }) =>
  (!metAt || getTextKey(metAt) === getTextKey(meeting.metAt)) &&
  (!metOn || metOn === meeting.metOn);

function addMeeting(contact, { metAt, metOn }, createId) {
  if (containsMeeting({ metAt, metOn }, contact)) return { metAt, metOn };
  // An activity needs a date, and none is invented.
  if (!metOn) return { notes: joinNonEmpty([contact.notes, `Also met at ${metAt}`], '\n') };
  const isEarlier = contact.metOn !== null && metOn < contact.metOn;
  const laterMeeting = isEarlier ? contact : { metAt, metOn };
  const activity = {
    id: createId(),
    type: 'meeting',
    date: laterMeeting.metOn,
    text: laterMeeting.metAt,
  };
  return { ...(isEarlier && { metAt, metOn }), activities: [...contact.activities, activity] };
}

/**
 * Returns the change that records the meeting in `values`, if it is new. `metAt` and `metOn` stay
 * the first meeting. Every scan carries its own date, which alone is no evidence of a meeting.
 * @returns {import('./contactUpdate').ContactChange[]}
 */
export function listMeetingChanges(contact, values, { isScan, today, createId }) {
  const laterMeetings = contact.activities
    .filter(({ type }) => type === 'meeting')
    .map(({ date, text }) => ({ metAt: text, metOn: date }));
  if ([contact, ...laterMeetings].some((meeting) => containsMeeting(meeting, values))) return [];
  const isScanDate = isScan && !values.metAt;
  if (isScanDate && values.metOn === today) return [];
  return [
    {
      label: 'Meeting',
      text: `Add ${formatMeeting(values)}`,
      isRecommended: !isScanDate,
      apply: (current) => addMeeting(current, values, createId),
    },
  ];
}
