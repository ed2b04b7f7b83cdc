import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { getDesign } from '../../resumes/design';
import { layOutDocument } from '../../resumes/layout/layOutDocument';
import { getPaperSize } from '../../resumes/paperSizes';
import { getResumeContent } from '../../resumes/resumeContent';

/** Returns { content, paperSize, design } and the result of `layOutDocument`, without printing. */
export function useResumeLayout(resume, entries, templateId = resume.template, letter = null) {
  const paperSize = getPaperSize(resume, useServices().device.getRegionCode());
  return useMemo(() => {
    const content = getResumeContent(resume, entries, { hasContactLinks: false });
    const design = { ...getDesign(resume, paperSize), templateId };
    const layout = layOutDocument(content, design, { pageTarget: resume.pageTarget, letter });
    return { content, paperSize, design, ...layout };
  }, [resume, entries, paperSize, templateId, letter]);
}
