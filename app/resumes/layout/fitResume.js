import { sumBy } from '../../utils/numbers';
import { SPACINGS, TEXT_SIZES } from '../design';
import { createTemplate } from '../templates';
import { layOutHighlight } from '../templates/sections';
import { layOutResume } from './layOutResume';

const MARGIN_SCALES = [0.85, 0.7];
const TEXT_SIZE_STEP = 0.25;
const MIN_TEXT_SIZE = TEXT_SIZES[0];

/**
 * @typedef {object} FittedResume
 * @property {import('./layOutPages').Page[]} pages
 * @property {import('../design').Design} design The design that gave `pages`.
 * @property {?('spacing' | 'margins' | 'text')} lastChange The last setting that was tightened.
 * @property {number} excessLineCount The lines past the page target; 0 when the resume fits.
 */

/** Returns [{ design, lastChange }], from the given design to the tightest. */
function listCandidates(design) {
  const candidates = [{ design, lastChange: null }];
  const addCandidate = (lastChange, changes) =>
    candidates.push({ design: { ...candidates.at(-1).design, ...changes }, lastChange });
  const spacingIds = Object.keys(SPACINGS);
  for (const spacingId of spacingIds.slice(0, spacingIds.indexOf(design.spacingId)).reverse())
    addCandidate('spacing', { spacingId });
  for (const marginScale of MARGIN_SCALES) addCandidate('margins', { marginScale });
  for (let size = design.textSize; size > MIN_TEXT_SIZE; size -= TEXT_SIZE_STEP)
    addCandidate('text', { textSize: Math.max(MIN_TEXT_SIZE, size - TEXT_SIZE_STEP) });
  return candidates;
}

function countExcessLines(pages, design, pageTarget) {
  const height = sumBy(pages.slice(pageTarget), (page) => page.contentHeight);
  return Math.ceil(height / createTemplate(design).styles.body.lineHeight);
}

/**
 * Lays `content` out with the loosest design that meets `pageTarget`, or else with the tightest.
 * A null `pageTarget` leaves the design unchanged.
 * @returns {FittedResume}
 */
export function fitResume(content, design, pageTarget) {
  const layOutCandidate = (candidate) => {
    const pages = layOutResume(content, candidate.design);
    const excessLineCount = countExcessLines(pages, candidate.design, pageTarget ?? pages.length);
    return { ...candidate, pages, excessLineCount };
  };
  const candidates = listCandidates(design);
  const loosest = layOutCandidate(candidates[0]);
  if (loosest.excessLineCount === 0) return loosest;
  const tightest = layOutCandidate(candidates.at(-1));
  if (tightest.excessLineCount > 0) return tightest;
  for (const candidate of candidates.slice(1, -1)) {
    const result = layOutCandidate(candidate);
    if (result.excessLineCount === 0) return result;
  }
  return tightest;
}

/**
 * Returns [{ id, text, lineCount }]: highlights that add up to the excess lines of `fittedResume`,
 * or as many as there are. Those last in their entry come first, from the end of the resume
 * backwards. Each entry keeps its first highlight.
 */
export function suggestHighlightsToHide(content, { design, excessLineCount }) {
  const template = createTemplate(design);
  const column = template.columnBesideSide ?? template.column;
  const highlights = content.sections
    .flatMap((section) => section.entries)
    .reverse()
    .flatMap(({ bullets, bulletIds }) =>
      [...new Set(bulletIds)].slice(1).map((id, index, ids) => {
        const texts = bullets.filter((_, bulletIndex) => bulletIds[bulletIndex] === id);
        return { id, texts, distanceFromEnd: ids.length - index };
      }),
    )
    .sort((first, second) => first.distanceFromEnd - second.distanceFromEnd);
  const suggestions = [];
  let remainingLineCount = excessLineCount;
  for (const { id, texts } of highlights) {
    if (remainingLineCount <= 0) break;
    const lineCount = texts.flatMap((text) => layOutHighlight(text, template, column)).length;
    suggestions.push({ id, text: texts.join(' '), lineCount });
    remainingLineCount -= lineCount;
  }
  return suggestions;
}
