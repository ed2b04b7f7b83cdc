import { joinNonEmpty } from '../../utils/text';
import { joinMarkup, markup, renderElement } from './markup';

// An entry above this estimate may continue on the next page; keeping it whole would leave a large gap.
const MAX_UNBROKEN_LINE_COUNT = 14;
const CHARACTERS_PER_LINE = 65;
const AVERAGE_CHARACTER_WIDTH_EM = 0.57;

/** Returns the font size, within the given range, at which `text` fits `width` pixels. */
export function fitFontSize(text, { width, maxSize, minSize }) {
  const fittingSize = width / (text.length * AVERAGE_CHARACTER_WIDTH_EM);
  return Math.max(minSize, Math.min(maxSize, fittingSize)).toFixed(1);
}

/** Each word has its own box, so a line breaks at a space before it breaks at a hyphen. */
export function renderName(name, fit) {
  const words = name.split(/\s+/).map((word) => markup`<span>${word}</span>`);
  return markup`<h1 style="font-size:${fitFontSize(name, fit)}px">${joinMarkup(words, ' ')}</h1>`;
}

export function renderContactDetail({ text, url }) {
  return url ? markup`<a href="${url}">${text}</a>` : markup`<span>${text}</span>`;
}

export function renderContactLine(contactDetails, separator) {
  return renderElement(
    'p',
    'contact',
    joinMarkup(contactDetails.map(renderContactDetail), separator),
  );
}

export function renderContactList(contactDetails) {
  const lines = contactDetails.map((detail) => markup`<p>${renderContactDetail(detail)}</p>`);
  return renderElement('div', 'contact', lines);
}

/** Returns a line with `content` at the left and `note` at the right. */
export function renderRow(content, note) {
  if (!content && !note) return '';
  return markup`<div class="row"><div>${content}</div> ${renderElement('p', 'note', note)}</div>`;
}

/** Returns everything but the heading of an entry that is printed as a list item. */
export function joinItemDetails({ level, subheading, place, dates, bullets }) {
  return joinNonEmpty([level, subheading, place, dates, ...bullets], ', ');
}

function renderBullets(bullets) {
  return renderElement(
    'ul',
    'bullets',
    bullets.map((bullet) => markup`<li>${bullet}</li>`),
  );
}

function estimateLineCount(bullets) {
  return bullets.reduce((sum, bullet) => sum + Math.ceil(bullet.length / CHARACTERS_PER_LINE), 0);
}

/** Returns the entry as blocks: one, or its head and the rest when it is too long to stay whole. */
function renderEntryBlocks(entry, renderHead) {
  const { bullets } = entry;
  const renderFirstBlock = (firstBullets) =>
    markup`<article>${renderHead(entry)}${renderBullets(firstBullets)}</article>`;
  if (estimateLineCount(bullets) <= MAX_UNBROKEN_LINE_COUNT) return [renderFirstBlock(bullets)];
  const keptCount = estimateLineCount(bullets.slice(0, 1)) <= MAX_UNBROKEN_LINE_COUNT ? 1 : 0;
  return [
    renderFirstBlock(bullets.slice(0, keptCount)),
    markup`<article class="continued">${renderBullets(bullets.slice(keptCount))}</article>`,
  ];
}

/** WebKit ignores `break-after`, so the heading shares an unbreakable box with the first block. */
export function renderSection({ id, title }, [firstBlock, ...otherBlocks]) {
  return markup`<section class="${id}"><div class="opening"><h2>${title}</h2>${firstBlock}</div>${otherBlocks}</section>`;
}

export function renderSummarySection(summary) {
  return summary && renderSection({ id: 'profile', title: 'Summary' }, [renderSummary(summary)]);
}

export function renderSummary(summary) {
  return renderElement('p', 'summary', summary);
}

/** Prints each entry as `renderHead(entry)` above its bullets. */
export function renderEntrySection(section, renderHead) {
  return renderSection(
    section,
    section.entries.flatMap((entry) => renderEntryBlocks(entry, renderHead)),
  );
}

/** Prints the entries as one paragraph: "English (Native), French (Fluent)". */
export function renderInlineSection(section) {
  const items = section.entries.map((entry) => {
    const details = joinItemDetails(entry);
    return joinNonEmpty([entry.heading, details && `(${details})`], ' ');
  });
  return renderSection(section, [markup`<p>${items.join(', ')}</p>`]);
}

/** Prints one entry a line, with its level at the right. */
export function renderListSection(section) {
  const rows = section.entries.map((entry) => renderRow(entry.heading, joinItemDetails(entry)));
  return renderSection(section, rows);
}

/** Prints, in the resume's order, the sections that have a function in `renderers`. */
export function renderSections(sections, renderers) {
  return sections.flatMap((section) => renderers[section.id]?.(section) ?? []);
}
