import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { getDesign } from '../../resumes/design';
import { fitResume } from '../../resumes/layout/fitResume';
import { layOutLetter } from '../../resumes/layout/layOutLetter';
import { getPaperSize } from '../../resumes/paperSizes';
import { getResumeContent } from '../../resumes/resumeContent';

/**
 * Returns { content, paperSize, design, fittedResume, pages } without printing anything. `pages` are
 * those of the whole document, which starts with `letter` if there is one. `fittedResume` is null
 * for a letter alone.
 */
export function useResumeLayout(resume, entries, templateId = resume.template, letter = null) {
  const paperSize = getPaperSize(resume, useServices().device.getRegionCode());
  return useMemo(() => {
    const content = getResumeContent(resume, entries, { hasContactLinks: false });
    const design = { ...getDesign(resume, paperSize), templateId };
    const fittedResume =
      letter?.includesResume === false ? null : fitResume(content, design, resume.pageTarget);
    const pages = [
      ...(letter ? layOutLetter(letter, content, design) : []),
      ...(fittedResume?.pages ?? []),
    ];
    return { content, paperSize, design, fittedResume, pages };
  }, [resume, entries, paperSize, templateId, letter]);
}
