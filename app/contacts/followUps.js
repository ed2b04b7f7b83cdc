import { add } from 'date-fns/add';
import { toCalendarDate } from '../utils/dates';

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
