import { applyContactChanges, listContactChanges } from '../contactUpdate';

const getActivityKey = ({ type, date, text }) => `${type} ${date} ${text}`;

/**
 * Returns `contact` with all that the imported `values` add. Lists only grow, and a replaced value
 * moves to the notes. `options` is that of `listContactChanges`.
 */
export function applyImportedValues(contact, values, options) {
  const knownKeys = new Set(contact.activities.map(getActivityKey));
  const newActivities = values.activities.filter((item) => !knownKeys.has(getActivityKey(item)));
  const current = {
    rawText: '',
    ...contact,
    activities: [...contact.activities, ...newActivities],
  };
  const changes = listContactChanges(current, values, options);
  return { ...current, ...applyContactChanges(current, changes) };
}
