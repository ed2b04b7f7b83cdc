import { containsPoint, getCenter } from '../geometry';

const CAPTION_PATTERN =
  /^(?:scan ?(?:me|here|now|qr\b.*|(?:to|for|the|this|my) .*)?|qr[ -]?code|(?:jetzt |hier |bitte )?scann?en|scann?ez[ -].*|escan[eé]a(?:me| .*)?)[.!:]?$/i;

// What the My Card screen shows around its code. Its code holds all that the card does.
const OWN_SCREEN_PATTERN = /^(?:my card|flip back|they only need .*|no app.{1,2}no internet\.?)$/i;
const MIN_OWN_SCREEN_LINE_COUNT = 2;

/** True if the recognized `line` is rows of the `code`'s modules, or a caption such as "Scan me". */
const belongsToCode = (line, code) =>
  containsPoint(code.corners, getCenter(line.corners)) || CAPTION_PATTERN.test(line.text);

/** Returns the recognized `lines` that are a card's own print, beside its QR `codes`. */
export function removeCodeLines(lines, codes) {
  if (codes.length === 0) return lines;
  const screenLines = lines.filter(({ text }) => OWN_SCREEN_PATTERN.test(text));
  if (screenLines.length >= MIN_OWN_SCREEN_LINE_COUNT) return [];
  return lines.filter((line) => !codes.some((code) => belongsToCode(line, code)));
}
