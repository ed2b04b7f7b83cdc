import { CARD_ONLY_FACES, FONT_FACES, getFontName } from '../../../resumes/layout/fontFaces';
import { measureText } from '../../../resumes/layout/measureText';

/** In points on a card of CARD_WIDTH. */
const MIN_FONT_SIZE = 9;

const FACES_BY_FONT_NAME = Object.fromEntries(
  Object.entries({ ...FONT_FACES, ...CARD_ONLY_FACES }).map(([key, face]) => [
    getFontName(face),
    key,
  ]),
);
// Arabic through Myanmar. Letter spacing would separate their joined letters.
const JOINED_SCRIPT_PATTERN = /[\u0600-\u109f]/;
// The phone's own font draws these scripts, so only an average width is known for them.
const JOINED_SCRIPT_WIDTH_FACTOR = 1.15;
// A line ends after a space or between CJK characters. Each later pattern applies only to a piece
// that is still too wide.
const BREAK_PATTERNS = [
  /(?<= )|(?<=[\u3001-\u30ff\u4e00-\u9fff])(?=[\u3041-\u30fa\u4e00-\u9fff])/,
  /(?=@)/,
  /(?<=[/-])|(?=\.)/,
  /(?=\P{M})/u,
];
// The widths to try for two lines, as fractions of the whole text.
const BALANCED_WIDTH_FRACTIONS = [0.55, 0.65, 0.8];

export const hasJoinedScript = (text) => JOINED_SCRIPT_PATTERN.test(text);

/** Returns the width in points of `text` in the React Native text `style`. */
export function measureCardText(text, { fontFamily, fontSize, letterSpacing = 0, textTransform }) {
  const isJoined = hasJoinedScript(text);
  const width = measureText(textTransform === 'uppercase' ? text.toUpperCase() : text, {
    face: FACES_BY_FONT_NAME[fontFamily],
    size: fontSize,
    letterSpacing: isJoined ? 0 : letterSpacing / fontSize,
  });
  return isJoined ? width * JOINED_SCRIPT_WIDTH_FACTOR : width;
}

/** Returns `style` at `scale` times its size, but not below MIN_FONT_SIZE. Spacing has no limit. */
export const scaleTextStyle = (style, scale) => ({
  ...style,
  fontSize: Math.max(MIN_FONT_SIZE, style.fontSize * scale),
  letterSpacing: (style.letterSpacing ?? 0) * scale,
});

/** Returns the largest scale, up to 1, at which each of `texts` fits in `width`. */
export const getFittingScale = (texts, style, width) =>
  // The factor keeps rounding errors from pushing the scaled text past `width`.
  Math.min(1, ...texts.map((text) => (0.999 * width) / measureCardText(text, style)));

export const listWords = (text) => text.split(BREAK_PATTERNS[0]).map((word) => word.trimEnd());

function splitToFit(text, isFitting, [pattern, ...laterPatterns]) {
  if (!pattern || isFitting(text)) return [text];
  return text.split(pattern).flatMap((piece) => splitToFit(piece, isFitting, laterPatterns));
}

function fillLines(pieces, isFitting) {
  const lines = [];
  for (const piece of pieces) {
    if (lines.length > 0 && isFitting(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

/** Returns the lines of `text`, each within `width`. Two lines get similar widths. */
export function wrapCardText(text, style, width) {
  const createWidthCheck = (maxWidth) => (line) =>
    measureCardText(line.trimEnd(), style) <= maxWidth;
  const pieces = splitToFit(text, createWidthCheck(width), BREAK_PATTERNS);
  const lines = fillLines(pieces, createWidthCheck(width));
  if (lines.length !== 2) return lines;
  const textWidth = measureCardText(text, style);
  const candidates = BALANCED_WIDTH_FRACTIONS.map((fraction) =>
    fillLines(pieces, createWidthCheck(Math.min(width, fraction * textWidth))),
  );
  return candidates.find(({ length }) => length === 2) ?? lines;
}
