import { splitPersonName } from '../../contacts/personName';
import { getInitials, joinNonEmpty } from '../../utils/text';
import { SANS_SERIF } from './baseStyles';
import { renderListSection, renderSideText, splitColumns } from './columns';
import { estimateTextWidth, fitFontSize, getLongestWord } from './fontSizes';
import { renderContactLine, renderContactRows, renderName } from './header';
import { renderHtml, renderElement } from './html';
import {
  renderEntrySection,
  renderRow,
  renderSection,
  renderSections,
  renderSummary,
} from './parts';

const VERTICAL_MARGIN = 52;
const NAME_FIT = { width: 470, maxSize: 46, minSize: 30 };
const SIDEBAR_FONT_SIZE = 13;
const CONTACT_FIT = {
  width: 178,
  maxSize: SIDEBAR_FONT_SIZE,
  minSize: 10.5,
  characterWidthEm: 0.55,
};
const COLUMNS = {
  mainIds: ['experience', 'education'],
  movableIds: ['certification'],
  maxSideLineCount: 32,
};

// The sidebar follows the main column in the HTML, so that the PDF's text starts with the name.
// A margin moves it to the left, because reversing the flex direction also reverses the text.
const STYLES = `
body { font: 13px/19.5px ${SANS_SERIF}; color: #1F2937; --sidebar-width: 236px; }
.columns { display: flex; padding-left: var(--sidebar-width); }
main { flex: none; width: 100%; padding: 0 44px 0 38px; }
h1 { font-weight: 700; line-height: 1.15; letter-spacing: -0.03em; color: #111827; }
.headline { font-size: 19px; line-height: 28px; margin-top: 6px; font-weight: 500; color: #0F766E; }
.contact-line { margin-top: 6px; font-size: 12px; color: #4B5563; }
.summary { margin-top: 17px; font-size: 13.5px; line-height: 21px; }
h2 { font-size: 12px; font-weight: 700; letter-spacing: 0.09em; text-transform: uppercase; }
main section { margin-top: 28px; }
main h2 { margin-bottom: 12px; color: #0F766E; }
main h3 { font-size: 15px; line-height: 21px; font-weight: 700; color: #111827; }
main .details { font-weight: 500; color: #0F766E; }
main .note { font-size: 12px; color: #4B5563; }
li { padding-top: 5px; }
li::marker { color: #0F766E; }
.experience article { margin-left: 4px; padding-left: 19px; border-left: 2px solid #CCFBF1; }
.experience > article { padding-top: 26px; }
.experience h3::before { content: ''; display: inline-block; width: 10px; height: 10px; margin: 0 15px 0 -25px; border-radius: 5px; background: #0F766E; }
main .education h3, main .certification h3 { font-size: 14px; }
.education > article, main .certification > article { margin-top: 11px; }
.columns section > article.continued { margin-top: 0; padding-top: 0; }
aside { flex: none; width: var(--sidebar-width); margin-left: calc(-100% - var(--sidebar-width)); padding: 0 24px 0 34px; background: #134E4A; color: #F0FDFA; }
.monogram { width: 84px; height: 84px; margin: 14px 0 -8px; border-radius: 42px 42px 42px 8px; background: #5EEAD4; color: #134E4A; font-size: 30px; line-height: 84px; font-weight: 700; text-align: center; }
aside section { margin-top: 42px; }
aside h2 { margin-bottom: 10px; padding-bottom: 6px; border-bottom: 1px solid #2F7770; color: #5EEAD4; }
aside .row, .contact p { padding: 3.5px 0; }
aside .note, aside .details { font-size: 12px; color: #99F6E4; }
aside h3, .language .row div { font-weight: 600; }
aside article { padding-top: 3.5px; }
aside section > article { margin-top: 7px; }
aside li::marker { color: #5EEAD4; }
`;

// Chromium paints nothing inside page margins. The margins are therefore table rows, which it
// repeats on every page, as it does the fixed box that extends the sidebar.
const LAYOUT_STYLES = {
  pageRules: `
    @page { margin: 0; }
    html::before { content: ''; position: fixed; z-index: -1; top: 0; bottom: 0; width: 236px; background: #134E4A; }
    body { display: table; table-layout: fixed; }
    .margin-top { display: table-header-group; break-inside: avoid; }
    .margin-bottom { display: table-footer-group; break-inside: avoid; }
    .margin-top div, .margin-bottom div { height: ${VERTICAL_MARGIN}px; }`,
  borderless: `
    html { background: linear-gradient(to right, #134E4A 236px, #FFF 236px); }
    .columns { min-height: var(--page-height); }
    main, aside { padding-top: ${VERTICAL_MARGIN}px; padding-bottom: 36px; }`,
  framed: `
    body { --sidebar-width: 222px; }
    .columns { min-height: var(--page-height); }
    main { padding: 24px 4px 0 30px; }
    aside { padding: 24px 20px 16px 24px; }`,
};

function renderHead({ heading, subheading, place, level, dates }) {
  return [
    renderRow(renderElement('h3', 'heading', heading), dates),
    renderElement('p', 'details', joinNonEmpty([subheading, place, level], ' · ')),
  ];
}

function renderSidebarHead({ heading, subheading, place, level, dates }) {
  const details = [subheading, place, level, dates].map((text) =>
    renderElement('p', 'details', text),
  );
  return [renderSideText('h3', heading, SIDEBAR_FONT_SIZE), details];
}

function renderMonogram(name) {
  const { givenName, familyName } = splitPersonName(name);
  return renderElement('div', 'monogram', getInitials(`${givenName} ${familyName}`));
}

function fitsSidebar({ text }) {
  const { width, minSize, characterWidthEm } = CONTACT_FIT;
  return estimateTextWidth(getLongestWord(text), minSize, characterWidthEm) <= width;
}

/** All details share one font size, at which the longest address stays on one line. */
function renderContactSection(contactDetails) {
  if (contactDetails.length === 0) return '';
  const longestWord = getLongestWord(contactDetails.map(({ text }) => text).join(' '));
  const fontSize = fitFontSize(longestWord, CONTACT_FIT);
  return renderSection({ id: 'contact', title: 'Contact' }, [
    renderElement('div', 'addresses', renderContactRows(contactDetails), fontSize),
  ]);
}

const renderMainSection = (section) => renderEntrySection(section, renderHead);

const SIDEBAR_RENDERERS = {
  skill: (section) => renderListSection(section, SIDEBAR_FONT_SIZE),
  language: (section) => renderListSection(section, SIDEBAR_FONT_SIZE),
  certification: (section) => renderEntrySection(section, renderSidebarHead),
};

function renderBody({ name, headline, contactDetails, summary, sections }) {
  // An address that wraps is no longer one word to an applicant tracking system.
  const wideDetails = contactDetails.filter((detail) => !fitsSidebar(detail));
  const { mainSections, sideSections } = splitColumns(sections, COLUMNS);
  return renderHtml`
    <div class="margin-top"><div></div></div>
    <div class="columns">
      <main>
        ${renderName(name, NAME_FIT)}
        ${renderElement('p', 'headline', headline)}
        ${renderContactLine(wideDetails, ' · ')}
        ${renderSummary(summary)}
        ${mainSections.map(renderMainSection)}
      </main>
      <aside>
        ${renderMonogram(name)}
        ${renderContactSection(contactDetails.filter(fitsSidebar))}
        ${renderSections(sideSections, SIDEBAR_RENDERERS)}
      </aside>
    </div>
    <div class="margin-bottom"><div></div></div>`;
}

export const modern = {
  fonts: ['inter400', 'inter500', 'inter600', 'inter700'],
  verticalMargin: VERTICAL_MARGIN,
  styles: STYLES,
  layoutStyles: LAYOUT_STYLES,
  renderBody,
};
