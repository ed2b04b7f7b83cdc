import { getContrastRatio, getHexLuminance, getLuminance } from '../../../theme/contrast';
import { LOGO_PLATE_COLORS } from '../themes/logoPlates';

const MAX_WIDTH = 120;
const MAX_HEIGHT = 32;
const MIN_CONTRAST_RATIO = 3;
// A logo is legible while no more than this share of its ink has too little contrast.
const MAX_FAINT_SHARE = 0.15;
// A logo with no transparency to speak of brings its own background.
const MIN_OPAQUE_COVERAGE = 0.95;
const MIN_INK_ALPHA = 128;
const PLATE_PADDING = { horizontal: 9, vertical: 6 };

/** The width of the widest logo with its plate. */
export const LOGO_SLOT_WIDTH = MAX_WIDTH + 2 * PLATE_PADDING.horizontal;
export const getLogoSlotHeight = (isCompact) => (isCompact ? 30 : 42);

/**
 * @typedef {object} LogoInk
 * @property {number} aspectRatio
 * @property {number[]} luminances Of a sample of its opaque pixels; none for an opaque image.
 */

/** Returns the `luminances` of a LogoInk from the RGBA `pixels` of a logo. */
export function listInkLuminances(pixels) {
  const luminances = [];
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] >= MIN_INK_ALPHA) {
      luminances.push(getLuminance(pixels[offset], pixels[offset + 1], pixels[offset + 2]));
    }
  }
  return luminances.length >= (MIN_OPAQUE_COVERAGE * pixels.length) / 4 ? [] : luminances;
}

/** Returns the color of the plate that the logo needs on `backgroundColor`, or null. */
export function choosePlateColor(luminances, backgroundColor) {
  const countFaint = (color) => {
    const background = getHexLuminance(color);
    return luminances.filter((ink) => getContrastRatio(ink, background) < MIN_CONTRAST_RATIO)
      .length;
  };
  const faintCount = countFaint(backgroundColor);
  if (faintCount <= MAX_FAINT_SHARE * luminances.length) return null;
  const [plateColor] = [...LOGO_PLATE_COLORS].sort((a, b) => countFaint(a) - countFaint(b));
  return countFaint(plateColor) < faintCount ? plateColor : null;
}

/** Returns the size of the whole logo, and the padding of its plate, within `slotHeight`. */
export function getLogoSize(aspectRatio, slotHeight, hasPlate) {
  const paddingScale = hasPlate ? Math.min(1, slotHeight / getLogoSlotHeight(false)) : 0;
  const paddingVertical = PLATE_PADDING.vertical * paddingScale;
  const height = Math.min(MAX_HEIGHT, slotHeight - 2 * paddingVertical, MAX_WIDTH / aspectRatio);
  return {
    size: { width: height * aspectRatio, height },
    padding: { paddingVertical, paddingHorizontal: PLATE_PADDING.horizontal * paddingScale },
  };
}
