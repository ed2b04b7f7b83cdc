import { joinNonEmpty } from '../../utils/text';
import { SANS_SERIF } from './baseStyles';
import { getLongestWord } from './fontSizes';
import { renderSplitHeader } from './header';
import { joinHtml, preventHyphenBreaks, renderHtml, renderElement } from './html';
import {
  joinItemDetails,
  renderEntrySection,
  renderRow,
  renderSection,
  renderSections,
  renderSummarySection,
} from './parts';

const GRID_COLUMN_COUNT = 4;
const MAX_GRID_WORD_LENGTH = 16;
const NAME_FIT = { width: 664, maxSize: 44, minSize: 32, characterWidthEm: 0.52 };

const STYLES = `
body { font: 13px/19.5px ${SANS_SERIF}; color: #1F2937; padding: 0 64px; }
header { padding-bottom: 10px; }
h1 { font-weight: 300; line-height: 1.2; letter-spacing: -0.03em; color: #111827; }
.headline { font-size: 16px; line-height: 24px; margin-top: 2px; color: #4B5563; }
.contact { margin-top: 6px; font-size: 12px; line-height: 18px; color: #4B5563; }
section { margin-top: 18px; padding-left: 132px; }
.opening { margin-left: -132px; padding: 18px 0 0 132px; border-top: 1px solid #E5E7EB; }
h2 { width: 120px; height: 0; margin-left: -132px; font-weight: 500; color: #C2410C; }
h3 { font-size: 14px; font-weight: 600; color: #111827; }
.details, .note, .level { color: #6B7280; }
.note { font-size: 12px; }
li { margin-top: 2px; }
li::marker { color: #9CA3AF; }
.details + .bullets { margin-top: 4px; }
.experience > article { margin-top: 16px; }
.education > article { margin-top: 4px; }
section > article.continued { margin-top: 0; }
.grid { display: flex; break-inside: avoid; }
.grid p { padding-right: 10px; }
.grid p:last-child { flex-grow: 1; }
`;

function renderJobHead({ heading, subheading, place, level, dates }) {
  return [
    renderRow(renderElement('h3', 'heading', heading), dates),
    renderElement('p', 'details', joinNonEmpty([subheading, place, level], ', ')),
  ];
}

function renderCompactHead({ heading, subheading, place, level, dates }) {
  return renderRow(
    joinHtml([renderElement('b', 'heading', heading), subheading, place, level], ', '),
    dates,
  );
}

/** Prints four entries a row, or two when a word is too long for a quarter of the width. */
function renderGridSection(section) {
  const hasLongWord = section.entries.some(
    (entry) =>
      getLongestWord(`${entry.heading} ${joinItemDetails(entry)}`).length > MAX_GRID_WORD_LENGTH,
  );
  const columnCount = hasLongWord ? GRID_COLUMN_COUNT / 2 : GRID_COLUMN_COUNT;
  const cells = section.entries.map((entry) => {
    const level = renderElement('span', 'level', joinItemDetails(entry));
    return renderHtml`<p style="width:${100 / columnCount}%">${preventHyphenBreaks(entry.heading)} ${level}</p>`;
  });
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    renderElement('div', 'grid', cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
  );
  return renderSection(section, rows);
}

const SECTION_RENDERERS = {
  experience: (section) => renderEntrySection(section, renderJobHead),
  education: (section) => renderEntrySection(section, renderCompactHead),
  skill: renderGridSection,
  language: renderGridSection,
  certification: (section) => renderEntrySection(section, renderCompactHead),
};

function renderBody(content) {
  return renderHtml`
    ${renderSplitHeader(content, NAME_FIT)}
    ${renderSummarySection(content.summary)}
    ${renderSections(content.sections, SECTION_RENDERERS)}`;
}

export const clean = {
  fonts: ['inter300', 'inter400', 'inter500', 'inter600'],
  verticalMargin: 60,
  styles: STYLES,
  renderBody,
};
