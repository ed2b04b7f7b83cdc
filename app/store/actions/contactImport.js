import isEqual from 'fast-deep-equal';
import { applyImportedValues } from '../../contacts/importing/importUpdate';
import { TAG_COLORS } from '../../contacts/tagColors';
import { createTagSchema, getTagNameKey } from '../../contacts/tags';
import { joinNonEmpty } from '../../utils/text';
import { createYielder, forEachInSlices } from '../../utils/timeSlices';
import { putChangedContact, putNewContact } from './contacts';
import { updateSettings } from './settings';
import { saveTag, selectExistingTagIds } from './tags';

// A column with a different value in each row would otherwise bury the user's own tags.
const MAX_NEW_TAG_COUNT = 100;
// Each merge takes longer than the one before, because the contact's lists grow.
const MAX_MERGE_COUNT = 20;

/** Returns `getTagId(name, color?)`, which creates a missing tag, or gives null if it cannot be one. */
function createTagResolver(transaction, createdTags) {
  const { tags } = transaction.records;
  const idsByKey = new Map(tags.map(({ id, name }) => [getTagNameKey(name), id]));
  const tagSchema = createTagSchema([]);

  const getNextColor = () => TAG_COLORS[(tags.length + createdTags.length) % TAG_COLORS.length].hex;

  function createTag(name, color = getNextColor()) {
    const isAllowed =
      createdTags.length < MAX_NEW_TAG_COUNT && tagSchema.safeParse({ name, color }).success;
    if (!isAllowed) return null;
    createdTags.push(saveTag(transaction, { name, color }));
    return createdTags.at(-1).id;
  }

  return function getTagId(name, color) {
    const key = getTagNameKey(name);
    if (!idsByKey.has(key)) idsByKey.set(key, createTag(name, color));
    return idsByKey.get(key);
  };
}

function toContactValues({ tagNames, ...values }, getTagId, createId) {
  const refusedNames = tagNames.filter((name) => !getTagId(name));
  const tagRemark = refusedNames.length > 0 && `Tags: ${refusedNames.join(', ')}`;
  return {
    ...values,
    tagIds: tagNames.map((name) => getTagId(name)).filter(Boolean),
    activities: values.activities.map((activity) => ({ ...activity, id: createId() })),
    notes: joinNonEmpty([values.notes, tagRemark], '\n'),
  };
}

/**
 * Saves an ImportPlan, and returns the setting `contactImport` together with `updates`, the earlier
 * versions of the updated contacts. `duplicateChoice` is 'skip', 'update' or 'keepBoth'. Unless it
 * is 'keepBoth', rows of the file that describe one new person become one contact. The new contacts
 * get `tag`, a { name, color } that is created if it is missing.
 */
export async function importContacts(transaction, plan, options) {
  const { duplicateChoice, tag, onProgress, signal } = options;
  const { records, createId } = transaction;
  const stepCount = 2 * (plan.newRows.length + plan.duplicateRows.length);
  let completedStepCount = 0;
  const yieldIfDue = createYielder({ onProgress, signal });
  const runSteps = (items, visitItem) =>
    forEachInSlices(items, visitItem, () => yieldIfDue((completedStepCount += 1) / stepCount));

  const createdTags = [];
  const getTagId = createTagResolver(transaction, createdTags);
  const toValues = (row) => toContactValues(row.values, getTagId, createId);
  const importTagId = tag && getTagId(tag.name, tag.color);
  const listTags = () => [...records.tags, ...createdTags];

  const savedContacts = new Map(records.contacts.map((contact) => [contact.id, contact]));
  const newValues = [];
  const updatedValues = new Map();
  const mergeCounts = new Map();
  await runSteps(plan.newRows, (row) => newValues.push(toValues(row)));
  await runSteps(plan.duplicateRows, (row) => {
    const { contactId, newRowIndex } = row;
    const target = contactId
      ? (updatedValues.get(contactId) ?? savedContacts.get(contactId))
      : newValues[newRowIndex];
    if (contactId && target && duplicateChoice === 'skip') return;
    const mergeCount = mergeCounts.get(contactId ?? newRowIndex) ?? 0;
    if (!target || duplicateChoice === 'keepBoth' || mergeCount >= MAX_MERGE_COUNT) {
      newValues.push(toValues(row));
      return;
    }
    const merged = applyImportedValues(target, toValues(row), { tags: listTags(), createId });
    if (!isEqual(merged, { rawText: '', ...target }))
      mergeCounts.set(contactId ?? newRowIndex, mergeCount + 1);
    if (contactId) updatedValues.set(contactId, merged);
    else newValues[newRowIndex] = merged;
  });

  // `records` is the state from before the action, which lacks the new tags.
  const taggedTransaction = { ...transaction, records: { ...records, tags: listTags() } };
  const startedAt = transaction.createTimestamp();
  await runSteps(newValues, (values) => {
    const tagIds = importTagId ? [importTagId, ...values.tagIds] : values.tagIds;
    putNewContact(taggedTransaction, { ...values, tagIds });
  });
  const updates = [];
  await runSteps([...updatedValues], ([id, values]) => {
    const previous = savedContacts.get(id);
    const { updatedAt } = putChangedContact(taggedTransaction, previous, values);
    if (updatedAt !== previous.updatedAt) updates.push({ previous, updatedAt });
  });
  const contactImport = {
    startedAt,
    endedAt: transaction.createTimestamp(),
    createdCount: newValues.length,
    updatedCount: updates.length,
    createdTagIds: createdTags.map(({ id }) => id),
  };
  if (newValues.length + updates.length > 0) updateSettings(transaction, { contactImport });
  return { ...contactImport, updates };
}

/**
 * Reverts the import in the settings, with the `updates` that `importContacts` returned. A contact
 * that was edited or linked to an application since then stays as it is, with its tags. Returns
 * the number of those.
 */
export function undoContactImport(transaction, updates = []) {
  const { contacts, tags, applications, settings } = transaction.records;
  const { startedAt, endedAt, createdTagIds } = settings.contactImport;
  const updatesById = new Map(updates.map((update) => [update.previous.id, update]));
  const linkedIds = new Set(applications.flatMap(({ linkedContactIds }) => linkedContactIds));
  const usedTagIds = new Set();
  let keptCount = 0;
  for (const contact of contacts) {
    const { id, createdAt, updatedAt } = contact;
    const update = updatesById.get(id);
    const isCreated = createdAt > startedAt && createdAt < endedAt;
    if (isCreated && updatedAt === createdAt && !linkedIds.has(id)) {
      transaction.deleteRecord('contacts', id);
    } else if (update?.updatedAt === updatedAt) {
      const tagIds = selectExistingTagIds(tags, update.previous.tagIds);
      transaction.putNewVersion('contacts', contact, { ...update.previous, tagIds });
    } else {
      if (isCreated || update) keptCount += 1;
      for (const tagId of contact.tagIds) usedTagIds.add(tagId);
    }
  }
  for (const tagId of selectExistingTagIds(tags, createdTagIds)) {
    if (!usedTagIds.has(tagId)) transaction.deleteRecord('tags', tagId);
  }
  updateSettings(transaction, { contactImport: null });
  return keptCount;
}
