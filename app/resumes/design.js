import { PAPER_SIZES } from './paperSizes';

/** `text` is for white paper. `light` is for the `dark` fill of a sidebar or masthead. */
export const ACCENTS = {
  teal: { label: 'Teal', text: '#0F766E', dark: '#134E4A', light: '#5EEAD4' },
  blue: { label: 'Blue', text: '#1D4ED8', dark: '#1E3A8A', light: '#93C5FD' },
  violet: { label: 'Violet', text: '#6D28D9', dark: '#4C1D95', light: '#C4B5FD' },
  rose: { label: 'Rose', text: '#BE123C', dark: '#881337', light: '#FDA4AF' },
  rust: { label: 'Rust', text: '#C2410C', dark: '#7C2D12', light: '#FDBA74' },
  bronze: { label: 'Bronze', text: '#85652B', dark: '#14213D', light: '#C5A566' },
  slate: { label: 'Slate', text: '#334155', dark: '#1E293B', light: '#CBD5E1' },
};

/**
 * `leading` multiplies a style's line height. The gaps are in lines. Parsers start a new job at a
 * gap above 0.4 lines, so `roleGap` must stay above that.
 */
export const SPACINGS = {
  tight: { label: 'Tight', leading: 0.92, roleGap: 0.5, entryGap: 0.55, sectionGap: 0.7 },
  normal: { label: 'Normal', leading: 1, roleGap: 0.5, entryGap: 0.6, sectionGap: 0.95 },
  roomy: { label: 'Roomy', leading: 1.07, roleGap: 0.65, entryGap: 0.9, sectionGap: 1.4 },
};

/** In points. */
export const TEXT_SIZES = [9.5, 10, 10.5, 11, 12];
export const DEFAULT_TEXT_SIZE = 10;

const POINTS_PER_PIXEL = 0.75;

/**
 * Everything but the content that decides a layout. Lengths are in CSS pixels.
 * @typedef {object} Design
 * @property {string} templateId
 * @property {?string} accentId Null for the template's own.
 * @property {number} textSize In points.
 * @property {string} spacingId
 * @property {number} marginScale Multiplies the template's margins.
 * @property {boolean} hasPhoto
 * @property {number} width
 * @property {number} height
 */

/** @returns {Design} */
export function getDesign(resume, paperSize) {
  const { width, height } = PAPER_SIZES[paperSize];
  return {
    templateId: resume.template,
    accentId: resume.accent,
    textSize: resume.textSize ?? DEFAULT_TEXT_SIZE,
    spacingId: resume.spacing,
    marginScale: 1,
    hasPhoto: Boolean(resume.photoUri),
    width: Math.floor(width / POINTS_PER_PIXEL),
    height: Math.floor(height / POINTS_PER_PIXEL),
  };
}

/**
 * @typedef {object} TextStyle
 * @property {string} face A key of FONT_FACES.
 * @property {number} size
 * @property {number} lineHeight A whole number, because printers round baselines to pixels.
 * @property {string} color
 * @property {number} letterSpacing In em. Above 0.1, text extraction splits words.
 * @property {boolean} [isUppercase]
 */

/**
 * Scales a style whose `size` is meant for the default text size. `leading` is in em.
 * @returns {TextStyle}
 */
export function createStyle(design, { size, leading = 1.42, letterSpacing = 0, ...properties }) {
  const scaledSize = (size * design.textSize) / DEFAULT_TEXT_SIZE;
  const lineHeight = Math.round(scaledSize * leading * SPACINGS[design.spacingId].leading);
  return { ...properties, size: scaledSize, lineHeight, letterSpacing };
}

export const scaleMargin = (design, margin) => Math.round(margin * design.marginScale);

/** Returns the column between equal side margins. */
export function getFullColumn(design, margin) {
  const x = scaleMargin(design, margin);
  return { x, width: design.width - 2 * x };
}
