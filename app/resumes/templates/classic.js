import { SERIF } from './baseStyles';
import { renderStackedHeader } from './header';
import { joinHtml, renderHtml, renderElement } from './html';
import {
  renderEntrySection,
  renderInlineSection,
  renderRow,
  renderSections,
  renderSummarySection,
} from './parts';

const NAME_FIT = { width: 650, maxSize: 32, minSize: 24, characterWidthEm: 0.74 };

const STYLES = `
body { font: 14px/19.5px ${SERIF}; color: #111; padding: 0 68px; }
header { text-align: center; }
h1 { line-height: 1.31; letter-spacing: 0.08em; font-kerning: none; text-transform: uppercase; }
.headline { font-size: 16px; line-height: 24px; font-style: italic; }
.contact { font-size: 13px; margin-top: 5px; }
.contact > * { margin: 0 3px; }
section { margin-top: 16px; }
h2 { font-size: 13px; font-weight: 600; letter-spacing: 0.09em; text-transform: uppercase; padding-bottom: 2px; margin-bottom: 7px; border-bottom: 1px solid #111; }
h3 { font-weight: 600; }
.bullets { margin: 2px 0 0 3px; }
.experience > article { margin-top: 9px; }
.education > article { margin-top: 3px; }
section > article.continued, .continued .bullets { margin-top: 0; }
`;

function renderJobHead({ heading, subheading, place, level, dates }) {
  const role = joinHtml([subheading && heading, level], ', ');
  const title = renderElement('h3', 'heading', subheading || heading);
  const italicDates = renderElement('i', 'dates', dates);
  if (!role && !place) return renderRow(title, italicDates);
  return [renderRow(title, place), renderRow(renderElement('i', 'role', role), italicDates)];
}

function renderCompactHead(title, { place, level, dates }, subtitle) {
  const content = joinHtml([renderElement('b', 'heading', title), subtitle, level, place], ', ');
  return renderRow(content, renderElement('i', 'dates', dates));
}

const renderEducationHead = (entry) =>
  renderCompactHead(entry.subheading, entry, renderElement('i', 'degree', entry.heading));

const renderCertificationHead = (entry) =>
  renderCompactHead(entry.heading, entry, entry.subheading);

const SECTION_RENDERERS = {
  experience: (section) => renderEntrySection(section, renderJobHead),
  education: (section) => renderEntrySection(section, renderEducationHead),
  skill: renderInlineSection,
  language: renderInlineSection,
  certification: (section) => renderEntrySection(section, renderCertificationHead),
};

function renderBody(content) {
  return renderHtml`
    ${renderStackedHeader(content, NAME_FIT, ' • ')}
    ${renderSummarySection(content.summary)}
    ${renderSections(content.sections, SECTION_RENDERERS)}`;
}

export const classic = {
  fonts: ['sourceSerif400', 'sourceSerif400Italic', 'sourceSerif600'],
  verticalMargin: 58,
  styles: STYLES,
  renderBody,
};
