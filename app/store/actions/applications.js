import { DataError } from '../../records/DataError';
import { getLinkChanges } from '../../resumes/applications/people';
import { getStatusChanges } from '../../resumes/applications/statuses';
import {
  findStoredSource,
  getSource,
  getVisibilityChanges,
  NO_DIFFERENCES,
} from '../../resumes/applications/tailoring';
import { getToday } from '../../utils/dates';
import { buildRecord } from '../transaction';

const FROZEN_FIELD_NAMES = [...Object.keys(NO_DIFFERENCES), 'coverLetter', 'resumeCopy'];

function putChanges(transaction, application, changes) {
  const edited = buildRecord('applications', application, { ...changes, id: application.id });
  return transaction.putEditedRecord('applications', application, edited);
}

export function createApplication(transaction, values) {
  const application = buildRecord('applications', null, {
    statusDates: { saved: getToday() },
    ...values,
    id: transaction.createId(),
    updatedAt: transaction.createTimestamp(),
  });
  return transaction.putValidRecord('applications', application);
}

/** Another `resumeId` clears the differences, which refer to the previous resume. */
export function updateApplication(transaction, id, changes) {
  const application = transaction.getRecord('applications', id);
  const isOtherResume = 'resumeId' in changes && changes.resumeId !== application.resumeId;
  if (application.sent && (isOtherResume || FROZEN_FIELD_NAMES.some((name) => name in changes))) {
    throw new DataError('frozen', 'This application was sent. Set it back to Saved to change it.');
  }
  const reset = isOtherResume && { ...NO_DIFFERENCES, resumeCopy: null, photoUri: null };
  return putChanges(transaction, application, { ...reset, ...changes });
}

/** `options` is { status, date, paperSize? }. */
export function setApplicationStatus(transaction, id, options) {
  const application = transaction.getRecord('applications', id);
  const storedSource = findStoredSource(transaction.records, application.resumeId);
  return putChanges(transaction, application, getStatusChanges(application, storedSource, options));
}

/** Hides or shows the entry or highlight `itemId` in this application only. */
export function setApplicationItemHidden(transaction, id, itemId, hidden) {
  const application = transaction.getRecord('applications', id);
  const source = getSource(
    application,
    findStoredSource(transaction.records, application.resumeId),
  );
  const changes = getVisibilityChanges(application, source, itemId, hidden);
  return updateApplication(transaction, id, changes);
}

/** Like `saveResumeEntry`, in the copy that the application `id` holds of its deleted resume. */
export function saveApplicationEntry(transaction, id, values) {
  const { resumeCopy } = transaction.getRecord('applications', id);
  const otherEntries = resumeCopy.entries.filter((entry) => entry.id !== values.id);
  const entry = buildRecord('resumeEntries', null, {
    id: transaction.createId(),
    order: Math.max(-1, ...otherEntries.map(({ order }) => order)) + 1,
    ...values,
  });
  const entries = [...otherEntries, entry].sort((first, second) => first.order - second.order);
  updateApplication(transaction, id, { resumeCopy: { ...resumeCopy, entries } });
  return entry;
}

export function setApplicationContactLinked(transaction, id, contactId, isLinked) {
  const application = transaction.getRecord('applications', id);
  return putChanges(transaction, application, getLinkChanges(application, contactId, isLinked));
}

export function deleteApplication(transaction, id) {
  transaction.deleteRecord('applications', id);
}
