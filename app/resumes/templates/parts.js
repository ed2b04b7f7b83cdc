import { joinNonEmpty } from '../../utils/text';
import { preventHyphenBreaks, renderHtml, renderElement } from './html';

// An entry above this estimate may continue on the next page; keeping it whole would leave a large gap.
const MAX_UNBROKEN_LINE_COUNT = 14;
const CHARACTERS_PER_LINE = 65;

/** Returns a line with `content` at the left and `note` at the right. */
export function renderRow(content, note) {
  if (!content && !note) return '';
  return renderHtml`<div class="row"><div>${preventHyphenBreaks(content)}</div> ${renderElement('p', 'note', note)}</div>`;
}

/** Returns everything but the heading of an entry that is printed as a list item. */
export function joinItemDetails({ level, subheading, place, dates, bullets }) {
  return joinNonEmpty([level, subheading, place, dates, ...bullets], ', ');
}

function renderBullets(bullets) {
  return renderElement(
    'ul',
    'bullets',
    bullets.map((bullet) => renderElement('li', isBreakable([bullet]) ? 'long' : 'short', bullet)),
  );
}

export function estimateLineCount(texts, charactersPerLine = CHARACTERS_PER_LINE) {
  return texts.reduce((sum, text) => sum + Math.ceil(text.length / charactersPerLine), 0);
}

const isBreakable = (bullets) => estimateLineCount(bullets) > MAX_UNBROKEN_LINE_COUNT;

/** Returns the entry as blocks: one, or its head and the rest when it is too long to stay whole. */
function renderEntryBlocks(entry, renderHead) {
  const { bullets } = entry;
  const renderFirstBlock = (firstBullets) =>
    renderHtml`<article>${renderHead(entry)}${renderBullets(firstBullets)}</article>`;
  if (!isBreakable(bullets)) return [renderFirstBlock(bullets)];
  const keptCount = isBreakable(bullets.slice(0, 1)) ? 0 : 1;
  return [
    renderFirstBlock(bullets.slice(0, keptCount)),
    renderHtml`<article class="continued">${renderBullets(bullets.slice(keptCount))}</article>`,
  ];
}

/** WebKit ignores `break-after`, so the heading shares an unbreakable box with the first block. */
export function renderSection({ id, title }, [firstBlock, ...otherBlocks]) {
  return renderHtml`<section class="${id}"><div class="opening"><h2>${title}</h2>${firstBlock}</div>${otherBlocks}</section>`;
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
  return renderSection(section, [renderElement('p', 'items', items.join(', '))]);
}

/** `renderers` holds a function for each section id. */
export function renderSections(sections, renderers) {
  return sections.map((section) => renderers[section.id](section));
}
