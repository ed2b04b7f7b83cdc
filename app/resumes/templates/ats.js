import { joinNonEmpty } from '../../utils/text';
import { SANS_SERIF } from './baseStyles';
import { renderStackedHeader } from './header';
import { renderHtml, renderElement } from './html';
import {
  renderEntrySection,
  renderInlineSection,
  renderSections,
  renderSummarySection,
} from './parts';

const NAME_FIT = { width: 650, maxSize: 27, minSize: 22 };

const STYLES = `
body { font: 13.3px/19.5px ${SANS_SERIF}; color: #000; padding: 0 68px; }
h1 { line-height: 36px; font-weight: 700; }
.headline { font-size: 15px; line-height: 22px; }
section { margin-top: 19px; }
h2 { font-size: 15px; font-weight: 700; margin-bottom: 3px; }
h3 { font-weight: 700; }
.experience > article { margin-top: 11px; }
.education > article { margin-top: 5px; }
section > article.continued { margin-top: 0; }
`;

// Some applicant tracking systems recognize a date range only by a hyphen.
const hyphenateDates = (dates) => dates.replace('–', '-');

function renderHead({ heading, subheading, place, level, dates }) {
  const details = joinNonEmpty(
    [joinNonEmpty([subheading, place], ', '), level, hyphenateDates(dates)],
    ' | ',
  );
  return [renderElement('h3', 'heading', heading), renderElement('p', 'details', details)];
}

function renderCertificationHead({ heading, subheading, place, level, dates }) {
  return renderElement(
    'p',
    'details',
    joinNonEmpty([heading, subheading, place, level, hyphenateDates(dates)], ', '),
  );
}

const SECTION_RENDERERS = {
  experience: (section) => renderEntrySection(section, renderHead),
  education: (section) => renderEntrySection(section, renderHead),
  skill: renderInlineSection,
  language: renderInlineSection,
  certification: (section) => renderEntrySection(section, renderCertificationHead),
};

function renderBody(content) {
  return renderHtml`
    ${renderStackedHeader(content, NAME_FIT, ' | ')}
    ${renderSummarySection(content.summary)}
    ${renderSections(content.sections, SECTION_RENDERERS)}`;
}

export const ats = {
  fonts: ['inter400', 'inter700'],
  verticalMargin: 60,
  styles: STYLES,
  renderBody,
};
