import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { APPLICATION_STATUSES } from '../../records/applicationSchemas';
import { parseDate, toCalendarDate } from '../../utils/dates';
import { matchJobPosting } from '../jobMatch/matchJobPosting';
import { MAX_POSTING_LENGTH } from '../jobMatch/postingLimit';
import { buildLetterBlocks } from './coverLetter';
import { findStoredSource, getCopyFields, getSource, tailorResume } from './tailoring';

/** `tone` names one of the theme's tag colors. */
export const STATUSES = {
  saved: { label: 'Saved', tone: 'gray' },
  applied: { label: 'Applied', tone: 'blue' },
  interview: { label: 'Interview', tone: 'violet' },
  offer: { label: 'Offer', tone: 'green' },
  closed: { label: 'Closed', tone: 'gray' },
};

const SENT_STATUSES = ['applied', 'interview', 'offer'];
const GROUP_ORDER = ['offer', 'interview', 'applied', 'saved', 'closed'];
const FOLLOW_UP_DELAY_DAYS = 7;
const LATEST_DATE = '9999-12-31';

export const impliesSent = (status) => SENT_STATUSES.includes(status);

/** Returns the fields that freeze the resume and the letter of `application` as of `date`. */
function getSentFields(application, source, date) {
  const letterBlocks = buildLetterBlocks(application, tailorResume(application, source), date);
  return { ...getCopyFields(source), sent: { letterBlocks } };
}

/** Returns the { found, total } key terms of the tailored resume, or null without any term. */
function countTerms(application, source) {
  const { jobPosting } = application;
  if (!jobPosting || jobPosting.length > MAX_POSTING_LENGTH) return null;
  const { resume, entries } = tailorResume(application, source);
  const { foundTerms, missingTerms } = matchJobPosting(jobPosting, resume, entries);
  const total = foundTerms.length + missingTerms.length;
  return total > 0 ? { found: foundTerms.length, total } : null;
}

/**
 * Returns the changes that set the status. The first status that implies sending freezes the
 * match and the documents, on `paperSize` unless the resume has its own. Going back to Saved
 * releases them.
 */
export function getStatusChanges(application, storedSource, { status, date, paperSize }) {
  const laterStatuses = APPLICATION_STATUSES.slice(APPLICATION_STATUSES.indexOf(status) + 1);
  const statusDates = {
    ...application.statusDates,
    ...Object.fromEntries(laterStatuses.map((laterStatus) => [laterStatus, null])),
    [status]: date,
  };
  const changes = { status, statusDates };
  if (status === 'saved') {
    return { ...changes, sent: null, ...(storedSource && { resumeCopy: null, photoUri: null }) };
  }
  const source = getSource(application, storedSource);
  if (application.sent || !impliesSent(status) || !source) return changes;
  const resume = { ...source.resume, paperSize: source.resume.paperSize ?? paperSize ?? null };
  const fields = getSentFields(application, { ...source, resume }, date);
  const sent = { ...fields.sent, termCounts: countTerms(application, source) };
  return { ...changes, ...fields, sent };
}

/** Freezes each application of a backup whose status says that it was sent, but has no copy. */
export function freezeSentApplications(records) {
  return records.applications.map((application) => {
    if (!impliesSent(application.status) || (application.sent && application.resumeCopy)) {
      return application;
    }
    const source = getSource(application, findStoredSource(records, application.resumeId));
    const date =
      application.statusDates.applied ?? toCalendarDate(parseDate(application.updatedAt));
    return source ? { ...application, ...getSentFields(application, source, date) } : application;
  });
}

/** Returns the { nextStep, nextStepOn } to start from. After applying, that is a follow-up. */
export function suggestNextStep({ status, statusDates, nextStepOn }, today) {
  if (status !== 'applied') return { nextStep: '', nextStepOn };
  const followUpOn = toCalendarDate(
    addDays(parseDate(statusDates.applied ?? today), FOLLOW_UP_DELAY_DAYS),
  );
  return {
    nextStep: 'Follow up',
    nextStepOn: nextStepOn ?? (followUpOn > today ? followUpOn : today),
  };
}

/** Returns the days until the next step, negative when late, or null if none is pending. */
export function getDaysUntilDue({ status, nextStepOn }, today) {
  if (!nextStepOn || status === 'closed') return null;
  return differenceInCalendarDays(parseDate(nextStepOn), parseDate(today));
}

/** Returns the non-empty [{ status, applications }], furthest first, each by its next step's date. */
export function groupByStatus(applications) {
  const compareDueDates = (first, second) => {
    const firstDate = first.nextStepOn ?? LATEST_DATE;
    const secondDate = second.nextStepOn ?? LATEST_DATE;
    if (firstDate === secondDate) return 0;
    return firstDate < secondDate ? -1 : 1;
  };
  return GROUP_ORDER.map((status) => ({
    status,
    applications: applications.filter((item) => item.status === status).sort(compareDueDates),
  })).filter((group) => group.applications.length > 0);
}
