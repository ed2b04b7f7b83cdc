import { parseDate, toCalendarDate } from '../utils/dates';

export const ACTIVITY_TITLES = new Map([
  ['meeting', 'Meeting'],
  ['call', 'Call'],
  ['email', 'Email'],
  ['note', 'Note'],
  ['nextStep', 'Done'],
]);

/** A type of a later release is shown as a note. */
export const getActivityTitle = (type) => ACTIVITY_TITLES.get(type) ?? ACTIVITY_TITLES.get('note');

/** Returns the changes that add `activity` to `contact`, or replace the one with its id. */
export function putActivity({ activities }, activity) {
  const isKnown = activities.some(({ id }) => id === activity.id);
  return {
    activities: isKnown
      ? activities.map((item) => (item.id === activity.id ? { ...item, ...activity } : item))
      : [...activities, activity],
  };
}

export function removeActivity({ activities }, activityId) {
  return { activities: activities.filter(({ id }) => id !== activityId) };
}

/** Returns the activities of `contact`, latest first. Within a day, the last added comes first. */
export function sortActivities({ activities }) {
  return activities
    .map((activity, index) => ({ activity, index }))
    .sort((a, b) => b.activity.date.localeCompare(a.activity.date) || b.index - a.index)
    .map(({ activity }) => activity);
}

/** Returns { isScan, date, text } of the entry with which the timeline of `contact` starts. */
export function getFirstEntry({ rawText, cardImageUri, metAt, metOn, createdAt }) {
  return {
    isScan: Boolean(rawText || cardImageUri),
    date: metOn ?? toCalendarDate(parseDate(createdAt)),
    text: metAt && `Met at ${metAt}`,
  };
}
