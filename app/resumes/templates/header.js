import { estimateTextWidth, fitFontSize, getLongestWord } from './fontSizes';
import { joinHtml, renderHtml, renderElement } from './html';

// Below its template's `minSize`, a name shrinks only to keep its longest word whole.
const MIN_NAME_FONT_SIZE = 20;
const CONTACT_FONT_SIZE = 12;
const COLUMN_GAP = 24;

/** `fit` holds the options of `fitFontSize`. */
export function renderName(name, fit) {
  const fontSize = Math.min(
    fitFontSize(name, fit),
    fitFontSize(getLongestWord(name), { ...fit, minSize: MIN_NAME_FONT_SIZE }),
  );
  return renderElement('h1', 'name', name, fontSize);
}

function renderContactDetail({ text, url }) {
  return url ? renderHtml`<a href="${url}">${text}</a>` : renderHtml`<span>${text}</span>`;
}

export function renderContactLine(contactDetails, separator) {
  const details = joinHtml(contactDetails.map(renderContactDetail), separator);
  return renderElement('p', 'contact contact-line', details);
}

export function renderContactRows(contactDetails) {
  return contactDetails.map((detail) => renderHtml`<p>${renderContactDetail(detail)}</p>`);
}

function renderIdentity({ name, headline }, fit) {
  return renderHtml`<div>${renderName(name, fit)}${renderElement('p', 'headline', headline)}</div>`;
}

/** Prints the contact details as one paragraph below the name. */
export function renderStackedHeader(content, fit, separator) {
  const contactLine = renderContactLine(content.contactDetails, separator);
  return renderHtml`<header>${renderIdentity(content, fit)}${contactLine}</header>`;
}

/** Prints the contact details beside the name, or below it when both do not fit `fit.width`. */
export function renderSplitHeader(content, fit) {
  const { name, contactDetails } = content;
  const contactWidths = contactDetails.map(({ text }) =>
    estimateTextWidth(text, CONTACT_FONT_SIZE),
  );
  const width = fit.width - COLUMN_GAP - Math.max(0, ...contactWidths);
  const minNameWidth = estimateTextWidth(name, fit.minSize, fit.characterWidthEm);
  if (width < Math.max(minNameWidth, fit.width / 3))
    return renderStackedHeader(content, fit, ' · ');
  const contactList = renderElement('div', 'contact', renderContactRows(contactDetails));
  return renderHtml`<header class="split">${renderIdentity(content, { ...fit, width })}${contactList}</header>`;
}
