const SPACING_RULES = [
  /(?<=\p{L},|\d,(?!\d)|\p{Ll}{2}\.)(?=[\p{L}\d])/gu, // after a comma or an abbreviation
  /(?<=\p{Ll}{3})(?=\p{Lu}|\d)/gu, // "MillRoad", "Suite200"
  /(?<=\d)(?=\p{Lu}\p{Ll}{2}|\p{Lu}{4})/gu, // "12Mill"
  /(?<=\b[A-Z]{2})(?=\d{5})|(?<=\p{Lu}{4})(?=\d)/gu, // "OR97201"
  /(?<=\d(?:st|nd|rd|th))(?=\p{Lu})/gu, // "2ndFloor"
  /(?<=\b[A-Z]{1,2}\d[A-Z\d]?)(?=\d[A-Z]{2}\b)|(?<=\b[A-Z]\d[A-Z])(?=\d[A-Z]\d\b)/g, // postcodes
];

/** Joins the segments with commas and restores spaces that recognition dropped. */
export function formatAddress(segments) {
  const text = segments
    .map((segment) => segment.text.replace(/[ ,:-]+$/, ''))
    .join(', ')
    .replace(/ ,/g, ',');
  return SPACING_RULES.reduce((result, pattern) => result.replace(pattern, ' '), text);
}
