import { fitFontSize, getLongestWord } from './fontSizes';
import { renderElement } from './html';
import { estimateLineCount, joinItemDetails, renderRow, renderSection } from './parts';

const SIDE_CHARACTERS_PER_LINE = 26;
const SECTION_HEADING_LINE_COUNT = 3;
const SIDE_TEXT_FIT = { width: 178, minSize: 10, characterWidthEm: 0.6 };

function estimateSectionLineCount(sections, charactersPerLine) {
  const texts = sections.flatMap(({ entries }) => entries.flatMap(Object.values).flat());
  return sections.length * SECTION_HEADING_LINE_COUNT + estimateLineCount(texts, charactersPerLine);
}

/**
 * Returns { mainSections, sideSections }, each in the resume's order. A section of `movableIds`
 * moves to the main column when that is empty, or when the side column alone would add a page,
 * which it does above `maxSideLineCount`.
 */
export function splitColumns(sections, { mainIds, movableIds, maxSideLineCount }) {
  const splitSections = (ids) => ({
    mainSections: sections.filter(({ id }) => ids.includes(id)),
    sideSections: sections.filter(({ id }) => !ids.includes(id)),
  });
  const isUnbalanced = ({ mainSections, sideSections }) =>
    mainSections.length === 0 ||
    estimateSectionLineCount(sideSections, SIDE_CHARACTERS_PER_LINE) >
      Math.max(maxSideLineCount, estimateSectionLineCount(mainSections));
  return splitSections(
    movableIds.reduce(
      (ids, id) => (isUnbalanced(splitSections(ids)) ? [...ids, id] : ids),
      mainIds,
    ),
  );
}

/** Shrinks `text` from `maxSize` when its longest word is wider than the side column. */
export function renderSideText(tagName, text, maxSize) {
  const fontSize = fitFontSize(getLongestWord(text), { ...SIDE_TEXT_FIT, maxSize });
  return renderElement(tagName, 'heading', text, fontSize);
}

/** Prints one entry a line, with its level at the right or, when both do not fit, below it. */
export function renderListSection(section, fontSize) {
  const rows = section.entries.map((entry) =>
    renderRow(renderSideText('p', entry.heading, fontSize), joinItemDetails(entry)),
  );
  return renderSection(section, rows);
}
