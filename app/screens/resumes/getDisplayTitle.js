/** A resume from a backup may have no title. */
export function getDisplayTitle(resume) {
  return resume.title.trim() || 'Untitled resume';
}
