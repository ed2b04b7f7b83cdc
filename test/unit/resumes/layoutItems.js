import { getDesign } from '../../../app/resumes/design';
import { layOutResume } from '../../../app/resumes/layout/layOutResume';
import { getResumeContent } from '../../../app/resumes/resumeContent';
import { buildResume } from '../../fixtures/factories';

export function layOut(values, entries = []) {
  const resume = buildResume(values);
  return layOutResume(getResumeContent(resume, entries), getDesign(resume, 'a4'));
}

export const getItems = (pages, type) =>
  pages.flatMap(({ items }) => items.filter((item) => item.type === type));

export const getTexts = (pages) => getItems(pages, 'text').map(({ text }) => text);
