// Steps of other records' actions that keep applications consistent.
import { findLinkedApplications } from '../../resumes/applications/people';
import { findStoredSource, getCopyFields } from '../../resumes/applications/tailoring';
import { setApplicationContactLinked } from './applications';

/**
 * Gives each unsent application of the resume its own copy, before the resume is deleted. This is
 * no edit, so in a Merge it does not override an edit from another phone.
 */
export function copyResumeToApplications(transaction, resumeId) {
  const source = findStoredSource(transaction.records, resumeId);
  for (const application of source ? transaction.records.applications : []) {
    if (application.resumeId !== resumeId || application.sent) continue;
    transaction.putValidRecord('applications', { ...application, ...getCopyFields(source) });
  }
}

/** Links the applications of `removedContact` to the contact that it is merged into. */
export function moveApplicationLinks(transaction, removedContact, keptContactId) {
  const { applications } = transaction.records;
  for (const application of findLinkedApplications(applications, [removedContact])) {
    setApplicationContactLinked(transaction, application.id, keptContactId, true);
  }
}
