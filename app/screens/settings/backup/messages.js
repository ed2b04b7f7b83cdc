import { formatCount, formatNumber, joinNonEmpty } from '../../../utils/text';

const COLLECTION_NOUNS = { contacts: 'contact', resumes: 'resume', tags: 'tag', profile: 'card' };

function joinPhrases(phrases) {
  const [last, ...others] = phrases.filter(Boolean).reverse();
  return joinNonEmpty([others.reverse().join(', '), last], ' and ');
}

/** Returns "12 contacts, 2 resumes and 1 card" for the non-zero `getCount(collectionName)`. */
function describeCounts(getCount) {
  return joinPhrases(
    Object.entries(COLLECTION_NOUNS).map(
      ([name, noun]) => getCount(name) > 0 && formatCount(getCount(name), noun),
    ),
  );
}

export function describeMergePlan(mergeCounts) {
  const added = describeCounts((name) => mergeCounts[name].added);
  const updated = describeCounts((name) => mergeCounts[name].updated);
  if (!added && !updated) return 'Changes nothing. This phone is already up to date.';
  return joinNonEmpty(
    [added && `Adds ${added}.`, updated && `Updates ${updated}.`, 'The newer version is kept.'],
    ' ',
  );
}

export function describeMergeResult(mergeCounts) {
  const [added, updated] = ['added', 'updated'].map((kind) =>
    Object.values(mergeCounts).reduce((sum, counts) => sum + counts[kind], 0),
  );
  if (added + updated === 0) return 'Already up to date';
  return `Restored: ${formatNumber(added)} added, ${formatNumber(updated)} updated`;
}

/** Returns what a backup leaves out, or '' when it holds everything. */
export function describeOmissions({ missingImageCount, omittedRecordCount, pendingCaptureCount }) {
  const omissions = joinPhrases([
    missingImageCount > 0 && formatCount(missingImageCount, 'missing or damaged image'),
    omittedRecordCount > 0 && formatCount(omittedRecordCount, 'unreadable item'),
    pendingCaptureCount > 0 && `${formatCount(pendingCaptureCount, 'scan')} waiting for review`,
  ]);
  return omissions && `It holds everything except ${omissions}.`;
}
