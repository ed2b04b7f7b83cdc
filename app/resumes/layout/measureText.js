import FONT_METRICS from '../../../assets/generated/resumeFontMetrics.json';
import { UNITS_PER_EM } from './fontFaces';

// The phone's own fonts print these scripts, so each width, in em, is above the usual average.
const FALLBACK_WIDTHS = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[\u0590-\u05ff]/, 0.6],
  [/[\u0600-\u06ff]/, 0.56],
  [/[\u0900-\u0aff\u0e00-\u0eff]/, 0.75],
  [/[\u2600-\u27bf\u{1f000}-\u{1faff}]/u, 1.3],
];
const DEFAULT_FALLBACK_WIDTH = 1;

function getFallbackWidth(character) {
  const [, width = DEFAULT_FALLBACK_WIDTH] =
    FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character)) ?? [];
  return width * UNITS_PER_EM;
}

/** Returns the width of `text` in pixels. Kerning, which only large type has, is left out. */
export function measureText(text, { face, size, letterSpacing }) {
  // Each code unit of `advances` belongs to the character at the same index in `characters`.
  const { characters } = FONT_METRICS;
  const advances = FONT_METRICS.advances[face];
  let unitCount = 0;
  for (const character of text) {
    unitCount += advances.charCodeAt(characters.indexOf(character)) || getFallbackWidth(character);
  }
  return (unitCount / UNITS_PER_EM + text.length * letterSpacing) * size;
}

/** Returns { path, advance } of a capital in bold Inter, with y pointing up, or undefined. */
export const getCapitalOutline = (character) => FONT_METRICS.capitalOutlines[character];
