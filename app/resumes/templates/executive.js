import { joinNonEmpty } from '../../utils/text';
import { SANS_SERIF, SERIF } from './baseStyles';
import { joinMarkup, markup, renderElement } from './markup';
import {
  renderName,
  renderContactList,
  renderEntrySection,
  renderListSection,
  renderRow,
  renderSections,
  renderSummary,
} from './parts';

const DISPLAY_SERIF = `"Cormorant Garamond", ${SERIF}`;
const NAME_FIT = { width: 580, maxSize: 56, minSize: 36 };

const STYLES = `
body { font: 14px/20px ${SERIF}; color: #1F2937; }
header { display: flex; justify-content: space-between; align-items: flex-end; column-gap: 24px; padding: 50px 56px 36px; border-bottom: 4px solid #C5A566; background: #14213D; color: #FFF; }
h1 { font-family: ${DISPLAY_SERIF}; font-weight: 600; line-height: 1.1; }
.headline { margin-top: 4px; font: 600 12.5px/20px ${SANS_SERIF}; letter-spacing: 0.09em; text-transform: uppercase; color: #D9BE85; }
.contact { flex: none; max-width: 40%; font: 12px/20px ${SANS_SERIF}; text-align: right; color: #E5E7EB; }
.content { padding: 4px 56px 0; }
.summary { margin-top: 24px; font-size: 17.5px; line-height: 27px; font-style: italic; color: #14213D; }
.columns { display: flex; column-gap: 36px; }
main { flex: 1; min-width: 0; }
aside { flex: none; width: 186px; }
aside:first-child { flex: 1; }
section { margin-top: 26px; }
h2 { margin-bottom: 10px; padding-bottom: 6px; border-bottom: 1px solid #E2D3B1; font: 600 11px/18px ${SANS_SERIF}; letter-spacing: 0.09em; text-transform: uppercase; color: #85652B; }
h3 { font-weight: 600; color: #14213D; }
main h3 { font: 700 22px/27px ${DISPLAY_SERIF}; }
.details, .note { font: 12px/19px ${SANS_SERIF}; color: #4B5563; }
.details b { color: #14213D; }
li { padding-top: 5px; }
li::marker { font-family: ${SANS_SERIF}; color: #C5A566; }
main section > article { margin-top: 25px; }
aside section > article { margin-top: 11px; }
aside .row { padding: 2px 0; column-gap: 8px; }
.columns section > article.continued { margin-top: 0; }
`;

const LAYOUT_STYLES = {
  pageRules: '@page :first { margin-top: 0; }',
  borderless: '.content { padding-bottom: 36px; }',
  framed: 'header { padding: 36px 28px 30px; } .content { padding: 4px 20px 0; }',
};

function renderJobHead({ heading, subheading, place, level, dates }) {
  const details = joinMarkup([renderElement('b', 'company', subheading), place, level], ' · ');
  return [
    renderElement('h3', 'heading', heading),
    renderRow(renderElement('p', 'details', details), dates),
  ];
}

function renderRailHead(heading, lines) {
  return [
    renderElement('h3', 'heading', heading),
    lines.map((line) => renderElement('p', 'details', line)),
  ];
}

const renderEducationHead = ({ heading, subheading, place, level, dates }) =>
  renderRailHead(heading, [joinNonEmpty([subheading, place], ', '), level, dates]);

const renderCertificationHead = ({ heading, subheading, place, level, dates }) =>
  renderRailHead(heading, [joinNonEmpty([subheading, place, level, dates], ', ')]);

const MAIN_RENDERERS = { experience: (section) => renderEntrySection(section, renderJobHead) };

const RAIL_RENDERERS = {
  education: (section) => renderEntrySection(section, renderEducationHead),
  skill: renderListSection,
  language: renderListSection,
  certification: (section) => renderEntrySection(section, renderCertificationHead),
};

function renderBody({ name, headline, contactDetails, summary, sections }) {
  return markup`
    <header>
      <div>
        ${renderName(name, NAME_FIT)}
        ${renderElement('p', 'headline', headline)}
      </div>
      ${renderContactList(contactDetails)}
    </header>
    <div class="content">
      ${renderSummary(summary)}
      <div class="columns">
        ${renderElement('main', 'jobs', renderSections(sections, MAIN_RENDERERS))}
        ${renderElement('aside', 'rail', renderSections(sections, RAIL_RENDERERS))}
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
