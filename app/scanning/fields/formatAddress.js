const toDigits = (text) => text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
const toLetters = (text) => text.replace(/0/g, 'O').replace(/1/g, 'I');

/** Pairs of a pattern and its replacement, for characters that look alike. */
const CHARACTER_REPAIRS = [
  [/\bP(\.? ?)0(?=\.? ?B)/g, 'P$1O'],
  [/(?<=\p{L}{2}|\bB)0(?=\p{Ll}|[,. ]|$)(?<=[B\p{Ll}]0)/gu, 'o'],
  [/\b([Jua])[I1](?=\.)|\b([EA])I(?=[ -][A-Z][a-z])/g, '$1$2l'],
  [/\b[lI](?=st\b|\d\d)/g, '1'],
  [/(?<=\b\d{2,})[OIl]+(?=\d)|(?<=\d)O{2,}|(?<=\d)O\b/g, toDigits],
  [/(?<=\b(?:Phase|Sector|Stage|Tower|Block)[ -]+)[lI]{2,3}\b/g, (text) => 'I'.repeat(text.length)],
  [
    // United Kingdom postcodes
    /(?<![A-Z\d])([A-Z](?:[A-Z]|0(?=\d))??)([\dI][A-Z\d]?) ?([\dO])([ABD-HJLNP-UW-Z]{2})(?=[,.]|$| [A-Z])/g,
    (text, area, district, sector, unit) =>
      /\d/.test(text) ? `${toLetters(area)}${toDigits(district)} ${toDigits(sector)}${unit}` : text,
  ],
  [
    // Canadian postcodes
    /\b([A-Z])([\dOI])([A-Z]) ?([\dOI])([A-Z])([\dOI])\b/g,
    (text, ...parts) =>
      /\d.*\d/.test(text)
        ? toDigits(`${parts.slice(0, 3).join('')} ${parts.slice(3, 6).join('')}`)
        : text,
  ],
];

/** Positions at which recognition drops spaces. */
const SPACE_PATTERNS = [
  /(?<=\p{L},|\d,|\p{Ll}{2}\.)(?=[\p{L}\d])/gu, // after a comma or an abbreviation
  /(?<=\p{Ll}{2})(?<!\b(?:Mac|Fitz))(?=\p{Lu})|(?<=\p{Ll}{2})(?<!\b\d+\p{Ll}+)(?=\d)/gu, // "MillRoad", "Lot18"
  /(?<=\d)(?=\p{Lu}\p{Ll}|\p{Lu}{3})(?!(?:ST|ND|RD|TH)\p{Lu})/gu, // "12Mill"
  /(?<=\b[A-Z]{2})(?=\d{5})|(?<=\p{Lu}{3})(?=\d)/gu, // "OR97201"
  /(?<=\b[A-Z]{2})(?=[A-Z][a-z]{2})|(?<=\b\d{4})(?=[A-Z]{2} ?[A-Z][a-z])/g, // "1017KH Amsterdam"
  /(?<=^\d{3,})(?=[NSEW]\.? ?[A-Z\d])/g, // "712N. Alder"
];

/** Returns one line of an address with the usual recognition errors repaired. */
export function repairAddressText(text) {
  const repairedText = CHARACTER_REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return SPACE_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), repairedText);
}

export function formatAddress(segments) {
  return segments
    .map(({ text }) => repairAddressText(text.replace(/[ ,:-]+$/, '')))
    .join(', ')
    .replace(/ ,/g, ',');
}
