import { COLLECTIONS } from '../../../records/collections';
import { shortenText } from '../../../records/recordLabel';
import { sumBy } from '../../../utils/numbers';
import { formatCount, formatNumber, joinPhrases } from '../../../utils/text';

const MAX_SUMMARY_NAME_COUNT = 3;
const MERGE_EFFECTS = {
  added: { verb: 'Adds', icon: 'plus', color: 'success' },
  overwritten: { verb: 'Overwrites', icon: 'swap-horizontal', color: 'accent' },
  repaired: { verb: 'Brings back images or tags of', icon: 'restore', color: 'success' },
};

/** Returns "12 contacts, 2 resumes and 1 card" for the non-zero `counts` by collection. */
export function describeCounts(counts) {
  const countsByNoun = new Map();
  for (const [name, count] of Object.entries(counts)) {
    const { noun } = COLLECTIONS[name];
    countsByNoun.set(noun, (countsByNoun.get(noun) ?? 0) + count);
  }
  return joinPhrases(
    [...countsByNoun].map(([noun, count]) => count > 0 && formatCount(count, noun)),
  );
}

export const formatName = (name) => shortenText(name) || 'Unnamed';

/** Returns "Amara Diallo, Bruno Keller, Ines Carvalho and 9 more". */
export function summarizeNames(names) {
  const otherCount = names.length - MAX_SUMMARY_NAME_COUNT;
  return joinPhrases([
    ...names.slice(0, MAX_SUMMARY_NAME_COUNT).map(formatName),
    otherCount > 0 && `${formatNumber(otherCount)} more`,
  ]);
}

/**
 * Returns one {icon, color, title, detail, names} for each kind of change in `mergeEffects`.
 * `hasMoreNames` is true if `detail` omits some of `names`.
 */
export function listMergeEffects(mergeEffects) {
  const collections = Object.entries(mergeEffects);
  return Object.entries(MERGE_EFFECTS).flatMap(([kind, { verb, ...style }]) => {
    const names = collections.flatMap(([, effects]) => effects[kind]);
    if (names.length === 0) return [];
    const counts = collections.map(([name, effects]) => [name, effects[kind].length]);
    return {
      ...style,
      title: `${verb} ${describeCounts(Object.fromEntries(counts))}`,
      detail: summarizeNames(names),
      names,
      hasMoreNames: names.length > MAX_SUMMARY_NAME_COUNT,
    };
  });
}

export function describeMergeResult(mergeEffects) {
  const countEffect = (kind) =>
    sumBy(Object.values(mergeEffects), (effects) => effects[kind].length);
  const addedCount = countEffect('added');
  const updatedCount = countEffect('overwritten') + countEffect('repaired');
  if (addedCount + updatedCount === 0) return 'Already up to date';
  return `Restored: ${formatNumber(addedCount)} added, ${formatNumber(updatedCount)} updated`;
}

/** Returns what a backup omits, or '' when it holds everything. */
export function describeOmissions({ missingImageCount, omittedRecordCount, pendingCaptureCount }) {
  const omissions = joinPhrases([
    missingImageCount > 0 && formatCount(missingImageCount, 'missing or damaged image'),
    omittedRecordCount > 0 && formatCount(omittedRecordCount, 'unreadable item'),
    pendingCaptureCount > 0 && `${formatCount(pendingCaptureCount, 'scan')} waiting for review`,
  ]);
  return omissions && `It holds everything except ${omissions}.`;
}
