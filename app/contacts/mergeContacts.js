import { joinNonEmpty } from '../utils/text';
import { applyContactChanges, listContactChanges } from './contactUpdate';

const IMAGE_FIELDS = [
  { name: 'cardImageUri', label: 'Card image' },
  { name: 'cardBackImageUri', label: 'Back of the card' },
];

/** Returns [kept, removed]. The older contact stays, so that newer details update it. */
export function orderForMerge(contacts) {
  const [first, second] = contacts;
  return first.createdAt <= second.createdAt ? [first, second] : [second, first];
}

/** @returns {import('./contactUpdate').ContactChange[]} What `removed` would change in `kept`. */
export function listMergeChanges(kept, removed, options) {
  const imageChanges = IMAGE_FIELDS.filter(({ name }) => removed[name]).map(({ name, label }) => ({
    label,
    text: 'Use the newer image',
    acceptedCaption: kept[name] && 'Deletes the older image',
    refusedCaption: 'Deletes the newer image',
    isRecommended: true,
    apply: () => ({ [name]: removed[name] }),
  }));
  // The user saved both, so no value is a misreading that the card's text could explain.
  const omitRawText = (contact) => ({ ...contact, rawText: '' });
  return [...listContactChanges(omitRawText(kept), omitRawText(removed), options), ...imageChanges];
}

/** Returns `kept` with `changes`, and with the activities, card text and unknown keys of both. */
export function combineContacts(kept, removed, changes) {
  const { supersededUpdatedAt, baseUpdatedAt, ...removedFields } = removed;
  const combined = { ...removedFields, ...kept, ...applyContactChanges(kept, changes) };
  const activityIds = new Set(combined.activities.map(({ id }) => id));
  return {
    ...combined,
    activities: [
      ...combined.activities,
      ...removed.activities.filter(({ id }) => !activityIds.has(id)),
    ],
    rawText: joinNonEmpty([...new Set([kept.rawText, removed.rawText])], '\n'),
  };
}
