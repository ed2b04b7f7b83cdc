import { createStyle } from '../design';
import { createTemplate } from '../templates';
import { layOutParagraphs } from '../templates/sections';
import { layOutPages } from './layOutPages';
import { layOutTextWithNote } from './notes';
import { updateFirstRow } from './rows';

const TEXT_SIZE = 14;
const LEADING = 1.64;
const TOP_GAP = 40;
const BLOCK_GAP = 16;

/**
 * @typedef {object} Letter
 * @property {{ text: string, isBold?: boolean, note?: string }[]} blocks Paragraphs, whose line
 *   breaks are kept. `note`, such as the date, is printed at the right of the first line.
 * @property {boolean} includesResume Whether the resume follows in the same document.
 */

/**
 * Returns the pages of a letter below the header of the resume that `content` describes.
 * @param {Letter} letter
 */
export function layOutLetter(letter, content, design) {
  const template = createTemplate(design);
  const { body, label, dates } = template.styles;
  const layOutBlock = ({ text, isBold, note = '' }, column) => {
    const style = createStyle(design, {
      ...(isBold ? label : body),
      size: TEXT_SIZE,
      leading: LEADING,
    });
    if (!note) return layOutParagraphs(text, style, column);
    const [firstLine, ...otherLines] = text.split('\n');
    return [
      ...layOutTextWithNote(firstLine, style, note, dates, column),
      ...layOutParagraphs(otherLines.join('\n'), style, column),
    ];
  };
  const layOutBlocks = (column) =>
    letter.blocks.map((block, index) =>
      updateFirstRow(layOutBlock(block, column), {
        gap: index === 0 ? TOP_GAP : BLOCK_GAP,
        breakKind: 'entry',
      }),
    );
  const header = template.layOutHeader(content, '');
  return layOutPages(template, design, content.direction, { header, layOutBlocks, sideItems: [] });
}
