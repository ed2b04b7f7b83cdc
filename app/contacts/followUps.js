import { add } from 'date-fns/add';
import { set } from 'date-fns/set';
import { parseDate, toCalendarDate } from '../utils/dates';
import { putActivity, removeActivity } from './activities';
import { getDisplayName } from './displayName';

const REMINDER_START = { hours: 9 };
const REMINDER_DURATION = { minutes: 30 };

const QUICK_CHOICES = [
  { label: 'Tomorrow', delay: { days: 1 } },
  { label: 'In 3 days', delay: { days: 3 } },
  { label: 'Next week', delay: { weeks: 1 } },
  { label: 'Next month', delay: { months: 1 } },
];

/** Returns the quick follow-up choices as { label, date }. */
export function getFollowUpChoices(now = new Date()) {
  return QUICK_CHOICES.map(({ label, delay }) => ({
    label,
    date: toCalendarDate(add(now, delay)),
  }));
}

export function isFollowUpDue(contact, today) {
  return contact.followUpOn !== null && contact.followUpOn <= today;
}

export const getNextStepText = ({ followUpNote }) => followUpNote || 'Follow up';

/** Returns the changes that log the next step of `contact` as done, and clear it. */
export function completeNextStep(contact, { activityId, today }) {
  const activity = {
    id: activityId,
    type: 'nextStep',
    date: today,
    text: getNextStepText(contact),
  };
  return { ...putActivity(contact, activity), followUpOn: null, followUpNote: '' };
}

/** Returns the changes that undo `completeNextStep`. A next step that was set since then stays. */
export function reopenNextStep(contact, { activityId, followUpOn, followUpNote }) {
  if (contact.followUpOn) return {};
  return { ...removeActivity(contact, activityId), followUpOn, followUpNote };
}

/** Returns the calendar event for the next step. It holds no notes, since calendars are synced. */
export function createReminderEvent(contact) {
  const startDate = set(parseDate(contact.followUpOn), REMINDER_START);
  return {
    title: `${getNextStepText(contact)} – ${getDisplayName(contact)}`,
    startDate,
    endDate: add(startDate, REMINDER_DURATION),
  };
}
