import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { getDesign } from '../../resumes/design';
import { fitResume } from '../../resumes/layout/fitResume';
import { getPaperSize } from '../../resumes/paperSizes';
import { getResumeContent } from '../../resumes/resumeContent';

/** Returns { content, paperSize, fittedResume } without printing anything. */
export function useResumeLayout(resume, entries, templateId = resume.template) {
  const paperSize = getPaperSize(resume, useServices().device.getRegionCode());
  return useMemo(() => {
    const content = getResumeContent(resume, entries);
    const design = { ...getDesign(resume, paperSize), templateId };
    return { content, paperSize, fittedResume: fitResume(content, design, resume.pageTarget) };
  }, [resume, entries, paperSize, templateId]);
}
