import { useAppStore } from '../../../hooks/useAppStore';
import { useOverlays } from '../../../hooks/useOverlays';
import { foldText } from '../../../utils/text';

/**
 * Returns `addSkill(term, message)`, which asks and then adds `term` to the resume, or shows a
 * hidden skill of that name. It resolves to the entry, or to null when cancelled. `saveEntry`
 * replaces the store's action for a resume that is not stored.
 */
export function useSkillAddition(resume, entries, saveEntry) {
  const saveResumeEntry = useAppStore((state) => state.saveResumeEntry);
  const { confirm } = useOverlays();

  return async (term, message) => {
    const isConfirmed = await confirm({
      icon: 'star-four-points-outline',
      title: `Add “${term}” as a skill?`,
      message,
      confirmLabel: 'Add skill',
    });
    if (!isConfirmed) return null;
    const existingSkill = entries.find(
      ({ section, heading }) => section === 'skill' && foldText(heading) === foldText(term),
    );
    const heading = term.replace(/^\p{Ll}(?!.*\p{Lu})/u, (letter) => letter.toUpperCase());
    return (saveEntry ?? saveResumeEntry)({
      resumeId: resume.id,
      section: 'skill',
      heading,
      ...existingSkill,
      hidden: false,
    });
  };
}
