import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { formatShortDate, parseDate } from '../../utils/dates';
import { formatCount, joinNonEmpty } from '../../utils/text';

const MAX_YEARLESS_AGE_MONTHS = 10;

/** A restored application may have no company. */
export const getCompanyName = ({ company }) => company || 'Unnamed company';

/** Returns "6 Jan", or "6 Jan 2026" for an old date. */
export function formatDay(date) {
  const day = parseDate(date);
  return differenceInMonths(new Date(), day) < MAX_YEARLESS_AGE_MONTHS
    ? format(day, 'd MMM')
    : formatShortDate(date);
}

/** Returns "application to Brightmoor Pay" or "3 applications". */
function describeApplications(applications, noun) {
  return applications.length === 1
    ? `${noun} to ${getCompanyName(applications[0])}`
    : formatCount(applications.length, noun);
}

/** Returns what happens to `applications` when the resume `resumeId` is deleted, or ''. */
export function describeResumeDependents(applications, resumeId) {
  const dependents = applications.filter((application) => application.resumeId === resumeId);
  const describeGroup = (group, noun, singularEffect, pluralEffect) =>
    group.length > 0 &&
    `Your ${describeApplications(group, noun)} ${group.length === 1 ? singularEffect : pluralEffect}.`;
  const unsent = dependents.filter(({ sent }) => !sent);
  const sent = dependents.filter((application) => application.sent);
  return joinNonEmpty(
    [
      describeGroup(unsent, 'unsent application', 'gets its own copy', 'get their own copies'),
      describeGroup(sent, 'sent application', 'keeps its PDF', 'keep their PDFs'),
    ],
    ' ',
  );
}

/** Returns what happens to `linkedApplications` when their contacts are deleted, or ''. */
export function describeContactDependents(linkedApplications) {
  if (linkedApplications.length === 0) return '';
  const verb = linkedApplications.length === 1 ? 'stays' : 'stay';
  return `Your ${describeApplications(linkedApplications, 'application')} ${verb}, without the link.`;
}
