import isEqual from 'fast-deep-equal';

import { createDeletion, createPut } from '../records/changes';
import { COLLECTIONS, listRecords } from '../records/collections';
import { OWN_CARD_COLLECTION_NAMES } from '../records/ownCards';
import { hasSameAddressBookDetails } from '../records/recordContent';
import { getRecordName } from '../records/recordLabel';
import { getEarliestEditTimestamp, isInFuture, isNewerRecord } from '../records/timestamps';
import { mapInSlices } from '../utils/timeSlices';
import { DATED_COLLECTION_NAMES } from './format';
import { isBlankCard, matchOwnCards } from './matchOwnCards';
import { mergeTags } from './mergeTags';
import { planUnknownKeyChanges } from './unknownKeys';

/**
 * What Merge does to one collection, as the names of the affected records. A `repaired` record
 * keeps its local version and regains an image or a tag.
 * @typedef {{ added: string[], overwritten: string[], repaired: string[] }} MergeEffects
 */

const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const isOwnCard = (collection) => OWN_CARD_COLLECTION_NAMES.includes(collection);

/** `exportedToDevice` describes this phone's address book, so the file's value is ignored. */
const applyDeviceState = (contact, local) => ({
  ...contact,
  exportedToDevice: Boolean(local?.exportedToDevice) && hasSameAddressBookDetails(contact, local),
});

/** True if a wrong clock dated `record` in the future and the version before it is unknown. */
const isUndated = (record) => isInFuture(record.updatedAt) && !getEarliestEditTimestamp(record);

/**
 * True if `incoming` cannot be an earlier version of `local` from this phone, because it was edited
 * after the record's creation and after every backup that this phone made or restored.
 */
function isEditedElsewhere(incoming, local, { lastBackupAt, restoredBackupAt }) {
  // A record that the wrong clock created has no earlier version with a plausible date.
  if (isInFuture(local.createdAt)) return true;
  const timestamps = [local.createdAt, lastBackupAt, restoredBackupAt].filter(Boolean);
  return timestamps.every((timestamp) => incoming.updatedAt > timestamp);
}

function shouldOverwrite(collection, local, incoming, settings) {
  if (isOwnCard(collection) && isBlankCard(local) !== isBlankCard(incoming)) {
    return isBlankCard(local);
  }
  if (isUndated(incoming) && !isInFuture(local.updatedAt)) return false;
  if (isNewerRecord(incoming, local)) return true;
  const isIncomingDated = Boolean(incoming.updatedAt) && !isInFuture(incoming.updatedAt);
  return isUndated(local) && isIncomingDated && isEditedElsewhere(incoming, local, settings);
}

/** Returns `mergeContact({local, incoming, isOverwritten, record})`, which completes `record`. */
function createContactMerger(localTags, incomingTags, mapTagIds) {
  const localIds = new Set(localTags.map(({ id }) => id));
  const mappedIncomingIds = new Set(mapTagIds(incomingTags.map(({ id }) => id)));

  // Deleting a tag does not date its contacts, so the newer version cannot have removed a tag that
  // its side lacks. Equally old versions can also differ by a tag that was deleted and recreated.
  function listRecoveredTagIds({ local, incoming, isOverwritten }) {
    if (isOverwritten) return local.tagIds.filter((id) => !mappedIncomingIds.has(id));
    const tagIds =
      local.updatedAt === incoming.updatedAt
        ? mapTagIds(incoming.tagIds.filter((id) => !localIds.has(id)))
        : mapTagIds(incoming.tagIds).filter((id) => !localIds.has(id));
    return tagIds.filter((id) => !local.tagIds.includes(id));
  }

  return function mergeContact(versions) {
    const { local, record, isOverwritten } = versions;
    const recoveredIds = local ? listRecoveredTagIds(versions) : [];
    if (local && !isOverwritten && recoveredIds.length === 0) return record;
    return applyDeviceState(
      { ...record, tagIds: mapTagIds([...record.tagIds, ...recoveredIds]) },
      local,
    );
  };
}

/** Returns the preferred version, with the other version's image in each field where it is lost. */
async function mergeImages({ collection, local, incoming, isOverwritten, isImageDamaged }) {
  let record = isOverwritten ? incoming : local;
  // An own card of the first release has no id, so its two versions may show two people.
  if (isOwnCard(collection) && local.fullName !== incoming.fullName) return record;
  // An application's photo belongs to its copy of the resume.
  if (collection === 'applications' && !isEqual(local.resumeCopy, incoming.resumeCopy))
    return record;
  for (const field of COLLECTIONS[collection].imageFields) {
    const otherPath = (isOverwritten ? local : incoming)[field];
    if (!otherPath) continue;
    // A backup has null for a missing file too. Only a photo that this phone removed stays removed.
    const isLost = record[field]
      ? !isOverwritten && (await isImageDamaged(record[field], otherPath))
      : isOverwritten || collection === 'contacts';
    if (isLost) record = { ...record, [field]: otherPath };
  }
  return record;
}

/** A resume that the file supplies replaces all local entries of that resume. */
function planEntryChanges(local, incoming, resumeIds, createId) {
  const isReplaced = (entry) => resumeIds.has(entry.resumeId);
  const retainedIds = new Set(
    local.resumeEntries.filter((entry) => !isReplaced(entry)).map(({ id }) => id),
  );
  return [
    ...local.resumeEntries.filter(isReplaced).map(({ id }) => createDeletion('resumeEntries', id)),
    ...incoming.resumeEntries
      .filter(isReplaced)
      .map((entry) => (retainedIds.has(entry.id) ? { ...entry, id: createId() } : entry))
      .map((entry) => createPut('resumeEntries', entry)),
  ];
}

/**
 * Returns the `changes` that merge the `incoming` records of a Backup into the `local` records,
 * and `effects`, the MergeEffects by collection. `isImageDamaged(localPath, incomingPath)` resolves
 * to true if the local file is missing or incomplete.
 */
export async function planMerge({ local, incoming, createId, isImageDamaged, yieldIfDue }) {
  const changes = [];
  const resumeIds = new Set();
  const effects = Object.fromEntries(
    DATED_COLLECTION_NAMES.map((name) => [name, { added: [], overwritten: [], repaired: [] }]),
  );
  function addChange(collection, effect, record, localRecord) {
    changes.push(createPut(collection, record));
    if (collection === 'resumes' && effect !== 'repaired') resumeIds.add(record.id);
    effects[collection][effect].push(getRecordName(localRecord) || getRecordName(record));
  }

  const { tags, mapTagIds } = mergeTags(local.tags, incoming.tags);
  const localTagsById = indexById(local.tags);
  for (const tag of tags) {
    const localTag = localTagsById.get(tag.id);
    if (tag !== localTag) addChange('tags', localTag ? 'overwritten' : 'added', tag, localTag);
  }

  const matchedIncoming = { ...incoming, ...matchOwnCards(local, incoming) };
  const mergeContact = createContactMerger(local.tags, incoming.tags, mapTagIds);
  for (const collection of DATED_COLLECTION_NAMES.filter((name) => name !== 'tags')) {
    const localById = indexById(listRecords(local, collection));
    for (const incomingRecord of listRecords(matchedIncoming, collection)) {
      const localRecord = localById.get(incomingRecord.id);
      const isOverwritten =
        localRecord && shouldOverwrite(collection, localRecord, incomingRecord, local.settings);
      const versions = { collection, local: localRecord, incoming: incomingRecord, isOverwritten };
      let record = localRecord
        ? await mergeImages({ ...versions, isImageDamaged })
        : incomingRecord;
      if (collection === 'contacts') record = mergeContact({ ...versions, record });
      if (record !== localRecord) {
        const effect = isOverwritten ? 'overwritten' : 'repaired';
        addChange(collection, localRecord ? effect : 'added', record, localRecord);
      }
      await yieldIfDue();
    }
  }

  return {
    changes: changes.concat(
      planEntryChanges(local, incoming, resumeIds, createId),
      planUnknownKeyChanges(local.unknownKeyParts, incoming.unknownKeyParts),
    ),
    effects,
  };
}

/** Returns the records that Replace stores for the `incoming` records of a Backup. */
export async function planReplace(local, incoming) {
  const { tags, mapTagIds } = mergeTags([], incoming.tags);
  const localById = indexById(local.contacts);
  const contacts = await mapInSlices(incoming.contacts, (contact) =>
    applyDeviceState({ ...contact, tagIds: mapTagIds(contact.tagIds) }, localById.get(contact.id)),
  );
  return { ...incoming, tags, contacts };
}
