import { joinNonEmpty } from '../../utils/text';
import { SANS_SERIF, SERIF } from './baseStyles';
import { renderListSection, renderSideText, splitColumns } from './columns';
import { renderSplitHeader } from './header';
import { joinHtml, renderHtml, renderElement } from './html';
import { renderEntrySection, renderRow, renderSections, renderSummary } from './parts';

const DISPLAY_SERIF = `"Cormorant Garamond", ${SERIF}`;
const NAME_FIT = { width: 664, maxSize: 56, minSize: 38, characterWidthEm: 0.47 };
const RAIL_FONT_SIZE = 14;
const COLUMNS = {
  mainIds: ['experience'],
  movableIds: ['education', 'certification'],
  maxSideLineCount: 42,
};

const STYLES = `
body { font: 14px/20px ${SERIF}; color: #1F2937; }
header { padding: 50px 56px 36px; border-bottom: 4px solid #C5A566; background: #14213D; color: #FFF; }
h1 { font-family: ${DISPLAY_SERIF}; font-weight: 600; line-height: 1.1; }
.headline { margin-top: 4px; font: 600 12.5px/20px ${SANS_SERIF}; letter-spacing: 0.08em; font-kerning: none; text-transform: uppercase; color: #D9BE85; }
.contact { font: 12px/20px ${SANS_SERIF}; color: #E5E7EB; }
.contact-line { margin-top: 10px; }
.content { padding: 4px 56px 0; }
.summary { margin-top: 24px; font-size: 17.5px; line-height: 27px; font-style: italic; color: #14213D; }
.columns { display: flex; column-gap: 36px; }
main { flex: 1; min-width: 0; }
aside { flex: none; width: 186px; }
aside:first-child { flex: 1; }
section { margin-top: 26px; }
h2 { margin-bottom: 10px; padding-bottom: 6px; border-bottom: 1px solid #E2D3B1; font: 600 11px/18px ${SANS_SERIF}; letter-spacing: 0.08em; font-kerning: none; text-transform: uppercase; color: #85652B; }
h3 { font-weight: 600; color: #14213D; }
main h3 { font: 700 22px/27px ${DISPLAY_SERIF}; }
.details, .note { font: 12px/19px ${SANS_SERIF}; color: #4B5563; }
.details b { color: #14213D; }
li { padding-top: 5px; }
li::marker { font-family: ${SANS_SERIF}; color: #C5A566; }
main section > article { margin-top: 25px; }
main .certification h3 { font: 600 14px/20px ${SERIF}; }
main .certification > article, aside section > article { margin-top: 11px; }
aside .row { padding: 2px 0; }
.columns section > article.continued { margin-top: 0; }
`;

const LAYOUT_STYLES = {
  pageRules: '@page :first { margin-top: 0; }',
  borderless: '.content { padding-bottom: 36px; }',
  framed: 'header { padding: 36px 28px 30px; } .content { padding: 4px 20px 0; }',
};

function renderMainHead({ heading, subheading, place, level, dates }) {
  const details = joinHtml([renderElement('b', 'company', subheading), place, level], ' · ');
  return [
    renderElement('h3', 'heading', heading),
    renderRow(renderElement('p', 'details', details), dates),
  ];
}

function renderRailHead(heading, lines) {
  return [
    renderSideText('h3', heading, RAIL_FONT_SIZE),
    lines.map((line) => renderElement('p', 'details', line)),
  ];
}

const renderEducationHead = ({ heading, subheading, place, level, dates }) =>
  renderRailHead(heading, [joinNonEmpty([subheading, place], ', '), level, dates]);

const renderCertificationHead = ({ heading, subheading, place, level, dates }) =>
  renderRailHead(heading, [
    joinHtml([subheading, place, level, renderElement('span', 'word', dates)], ', '),
  ]);

const renderMainSection = (section) => renderEntrySection(section, renderMainHead);

const RAIL_RENDERERS = {
  education: (section) => renderEntrySection(section, renderEducationHead),
  skill: (section) => renderListSection(section, RAIL_FONT_SIZE),
  language: (section) => renderListSection(section, RAIL_FONT_SIZE),
  certification: (section) => renderEntrySection(section, renderCertificationHead),
};

function renderBody(content) {
  const { mainSections, sideSections } = splitColumns(content.sections, COLUMNS);
  return renderHtml`
    ${renderSplitHeader(content, NAME_FIT)}
    <div class="content">
      ${renderSummary(content.summary)}
      <div class="columns">
        ${renderElement('main', 'jobs', mainSections.map(renderMainSection))}
        ${renderElement('aside', 'rail', renderSections(sideSections, RAIL_RENDERERS))}
      </div>
    </div>`;
}

export const executive = {
  fonts: [
    'cormorant600',
    'cormorant700',
    'sourceSerif400',
    'sourceSerif400Italic',
    'sourceSerif600',
    'inter400',
    'inter600',
  ],
  verticalMargin: 52,
  styles: STYLES,
  layoutStyles: LAYOUT_STYLES,
  renderBody,
};
