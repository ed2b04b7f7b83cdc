import { z } from 'zod';
import { ACTIVITY_TITLES } from './activities';

// The text form of `activities` in an exported file: "2026-10-14 Call: Needs 40 seats". The further
// lines of an activity are indented.

const TYPES_BY_TITLE = new Map([...ACTIVITY_TITLES].map(([type, title]) => [title, type]));
const ACTIVITY_PATTERN = /^(\S+) ([^:\n]+)(?:: ([^]*))?$/;
const dateSchema = z.iso.date();

function formatActivity({ type, date, text }) {
  const heading = `${date} ${ACTIVITY_TITLES.get(type) ?? type}`;
  return text ? `${heading}: ${text.replace(/\r\n?|\n/g, '\n  ')}` : heading;
}

export const formatTimeline = (activities) => activities.map(formatActivity).join('\n');

function parseActivity(activityText) {
  const [, date, title, text = ''] = ACTIVITY_PATTERN.exec(activityText) ?? [];
  if (!dateSchema.safeParse(date).success) return null;
  return { type: TYPES_BY_TITLE.get(title) ?? title, date, text: text.replace(/\n {2}/g, '\n') };
}

/** Returns the activities, without `id`, or null unless `formatTimeline` wrote `text`. */
export function parseTimeline(text) {
  const activities = text.split(/\n(?! {2})/).map(parseActivity);
  return activities.includes(null) ? null : activities;
}
