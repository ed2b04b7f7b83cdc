import { ACCENTS, SPACINGS } from '../design';
import { createAts } from './ats';
import { createClassic } from './classic';
import { createClean } from './clean';
import { createExecutive } from './executive';
import { createModern } from './modern';

/**
 * A template's measures and styles for one design.
 * @typedef {object} Template
 * @property {number} verticalMargin
 * @property {import('../layout/rows').Column} column
 * @property {import('../layout/rows').Column} [columnBesideSide] Replaces `column` beside `side`.
 * @property {number} [gutterWidth] Indents everything but headings.
 * @property {object} styles The text styles `body`, `title`, `subtitle`, `place`, `dates`, `label`,
 *   and optionally `link`, `lead`, `titleNote` and `employerNote`, which names the employer beside
 *   each further role; and optionally `markerColor`.
 * @property {{ role: number, entry: number, section: number }} gaps
 * @property {number} [gapScale] Multiplies the entry and section gaps.
 * @property {number} [highlightGap]
 * @property {{ dotColor: string, lineColor: string }} [timeline]
 * @property {boolean} [breaksInsideEntries] Prefers a page break inside an entry to one before it.
 * @property {boolean} [hasInlineDates] Dates follow their title instead of the far margin.
 * @property {import('../layout/rows').Item[]} [pageItems] Drawn behind every page.
 * @property {object} [side] The first page's side column: `sectionKinds`, `column`, `styles`,
 *   `itemGap`, `sectionGap` and `layOutHeading(title)`.
 * @property {(title: string, column: object) => import('../layout/rows').Row[]} layOutHeading
 * @property {(content: object, leadText: string) => Header} layOutHeader
 *
 * @typedef {object} Header
 * @property {import('../layout/rows').Item[]} items
 * @property {number} bottom Where the main column starts.
 * @property {number} [sideTop] Where the side column starts.
 */

/** A template without `defaultAccentId` prints in black. */
export const TEMPLATES = {
  modern: { label: 'Modern', create: createModern, defaultAccentId: 'teal', showsPhoto: true },
  clean: { label: 'Clean', create: createClean, defaultAccentId: 'rust', showsPhoto: true },
  classic: { label: 'Classic', create: createClassic, showsPhoto: true },
  ats: { label: 'ATS-Friendly', shortLabel: 'ATS', create: createAts, showsPhoto: false },
  executive: {
    label: 'Executive',
    create: createExecutive,
    defaultAccentId: 'bronze',
    showsPhoto: true,
  },
};

/** @returns {Template} */
export function createTemplate(design, direction = 'ltr') {
  const { create, defaultAccentId } = TEMPLATES[design.templateId];
  const template = create(design, ACCENTS[design.accentId ?? defaultAccentId]);
  const { gapScale = 1, styles } = template;
  const { roleGap, entryGap, sectionGap } = SPACINGS[design.spacingId];
  const toPixels = (lineCount) => Math.round(lineCount * styles.body.lineHeight);
  const gaps = {
    role: toPixels(roleGap),
    entry: toPixels(entryGap * gapScale),
    section: toPixels(sectionGap * gapScale),
  };
  // PDF readers copy right-to-left text and its dates at the far margin with nothing between them.
  return { ...template, gaps, hasInlineDates: template.hasInlineDates || direction === 'rtl' };
}
