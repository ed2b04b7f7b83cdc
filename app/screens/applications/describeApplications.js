import { formatCount, joinNonEmpty } from '../../utils/text';

/** A restored application may have no company. */
export const getCompanyName = ({ company }) => company || 'Unnamed company';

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
