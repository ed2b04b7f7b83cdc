import { getDesign } from '../../../app/resumes/design';
import { withHighlightsHidden } from '../../../app/resumes/highlights';
import { fitResume, suggestHighlightsToHide } from '../../../app/resumes/layout/fitResume';
import { getResumeContent } from '../../../app/resumes/resumeContent';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';

const resume = buildResume({ template: 'ats', textSize: 11 });

const buildJob = (highlightCount) =>
  buildResumeEntry({
    bullets: Array.from({ length: highlightCount }, (_, index) => `Highlight ${index + 1}`),
  });

function fitEntries(entries, pageTarget) {
  const content = getResumeContent(resume, entries);
  const fittedResume = fitResume(content, getDesign(resume, 'a4'), pageTarget);
  return { ...fittedResume, suggestions: suggestHighlightsToHide(content, fittedResume) };
}

test('tightens spacing, then margins, then text', () => {
  const changes = Array.from({ length: 25 }, (_, index) => fitEntries([buildJob(35 + index)], 1));
  expect([...new Set(changes.map(({ lastChange }) => lastChange))]).toEqual([
    null,
    'spacing',
    'margins',
    'text',
  ]);
});

test('changes nothing without a page target', () => {
  expect(fitEntries([buildJob(70)], null)).toMatchObject({ lastChange: null, excessLineCount: 0 });
});

test('stops at 9.5 pt', () => {
  expect(fitEntries([buildJob(70)], 1).design.textSize).toBe(9.5);
});

test('counts the lines past the target', () => {
  const { pages, excessLineCount } = fitEntries([buildJob(70)], 1);
  expect(excessLineCount).toBe(pages[1].items.filter(({ text }) => text === '•').length);
});

test('meets a target of two pages', () => {
  expect(fitEntries([buildJob(105)], 2).pages).toHaveLength(2);
});

test('fits once the suggested highlights are hidden', () => {
  const job = buildJob(70);
  const highlightIds = fitEntries([job], 1).suggestions.map(({ id }) => id);
  expect(fitEntries([withHighlightsHidden(job, highlightIds, true)], 1).pages).toHaveLength(1);
});

test('never suggests the first highlight of an entry', () => {
  const jobs = Array.from({ length: 30 }, () => buildJob(1));
  expect(fitEntries(jobs, 1).suggestions).toEqual([]);
});
