import { containsPoint, getCenter } from '../geometry';

const CAPTION_PATTERN =
  /^(?:scan ?(?:me|here|now|qr\b.*|(?:to|for|the|this|my) .*)?|qr[ -]?code|(?:jetzt |hier |bitte )?scann?en|scann?ez[ -].*|escan[eé]a(?:me| .*)?)[.!:]?$/i;

/** True if the recognized `line` is rows of the `code`'s modules, or a caption such as "Scan me". */
export const belongsToCode = (line, code) =>
  containsPoint(code.corners, getCenter(line.corners)) || CAPTION_PATTERN.test(line.text);
