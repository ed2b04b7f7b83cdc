import { getHighlightFields, getHighlights } from '../highlights';
import { getSectionFields, getSections } from '../sections';

/** @typedef {{ resume: object, entries: object[] }} ResumeSource */

/** The fields that hold an application's differences from its resume, with none set. */
export const NO_DIFFERENCES = {
  hiddenEntryIds: [],
  hiddenBulletIds: [],
  shownIds: [],
  sectionIds: null,
  headline: null,
  summary: null,
};

/** @returns {?ResumeSource} The stored resume with the id `resumeId`. */
export function findStoredSource({ resumes, resumeEntries }, resumeId) {
  const resume = resumes.find(({ id }) => id === resumeId);
  if (!resume) return null;
  return { resume, entries: resumeEntries.filter((entry) => entry.resumeId === resumeId) };
}

/**
 * Returns the resume that `application` tailors: its own copy once it is sent or `storedSource` is
 * null. The result is null only for a restored application whose resume was not in the file.
 * @returns {?ResumeSource}
 */
export function getSource({ sent, resumeCopy, photoUri }, storedSource) {
  if (!resumeCopy || (storedSource && !sent)) return storedSource;
  return { resume: { ...resumeCopy.resume, photoUri }, entries: resumeCopy.entries };
}

/** Returns the application fields that store a copy of `source`. */
export function getCopyFields({ resume, entries }) {
  return {
    resumeCopy: { resume: { ...resume, photoUri: null, jobPosting: '' }, entries },
    photoUri: resume.photoUri,
  };
}

/** A section that the resume gained after `sectionIds` was set comes last. */
function orderSections({ resume, entries }, sectionIds) {
  const getRank = ({ id }) =>
    sectionIds.includes(id) ? sectionIds.indexOf(id) : sectionIds.length;
  return getSections(resume, entries).sort((first, second) => getRank(first) - getRank(second));
}

/** @returns {ResumeSource} `source` with the differences of `application`. */
export function tailorResume(application, source) {
  const { hiddenEntryIds, hiddenBulletIds, shownIds, sectionIds, headline, summary } = application;
  const { resume, entries } = source;
  const isHidden = ({ id, hidden }, hiddenIds) =>
    hiddenIds.includes(id) || (hidden && !shownIds.includes(id));
  const tailorHighlight = (highlight) => ({
    ...highlight,
    hidden: isHidden(highlight, hiddenBulletIds),
  });
  return {
    resume: {
      ...resume,
      personal: { ...resume.personal, headline: headline ?? resume.personal.headline },
      summary: summary ?? resume.summary,
      ...(sectionIds && getSectionFields(orderSections(source, sectionIds))),
    },
    entries: entries.map((entry) => ({
      ...entry,
      hidden: isHidden(entry, hiddenEntryIds),
      ...getHighlightFields(getHighlights(entry).map(tailorHighlight)),
    })),
  };
}

/** Returns the changes that hide or show the entry or highlight `itemId` of `source`. */
export function getVisibilityChanges(application, source, itemId, hidden) {
  const entry = source.entries.find(({ id }) => id === itemId);
  const item = entry ?? source.entries.flatMap(getHighlights).find(({ id }) => id === itemId);
  const hiddenField = entry ? 'hiddenEntryIds' : 'hiddenBulletIds';
  const setMembership = (ids, isMember) =>
    ids.filter((id) => id !== itemId).concat(isMember ? [itemId] : []);
  return {
    [hiddenField]: setMembership(application[hiddenField], hidden && item?.hidden === false),
    shownIds: setMembership(application.shownIds, !hidden && item?.hidden === true),
  };
}

/** Counts the differences that still apply to `source`. */
export function countDifferences(application, source) {
  const listFlags = ({ entries }) =>
    entries.flatMap((entry) => [entry, ...getHighlights(entry)]).map(({ hidden }) => hidden);
  const sourceFlags = listFlags(source);
  const changedFlags = listFlags(tailorResume(application, source)).filter(
    (hidden, index) => hidden !== sourceFlags[index],
  );
  const { sectionIds, headline, summary } = application;
  const changedFields = [sectionIds, headline, summary].filter((value) => value !== null);
  return changedFlags.length + changedFields.length;
}
