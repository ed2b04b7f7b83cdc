import { foldText } from '../../utils/text';
import { restoreDigitGroups } from './digitGroups';
import { AMBIGUOUS_STREET_WORDS, STREET_WORDS, UNIT_WORDS } from './vocabulary/addressWords';
import { POSTAL_LABELS } from './vocabulary/contactLabels';
import { hasTerm, listTerms, splitWords } from './words';

const US_ADDRESS_PATTERN = /^\d.* [A-Z]{2} \d{5}(?:-\d{4})?(?:,? USA)?$/;
const HEADING_PATTERN = /^[\p{L} .&/()]{2,30}:[ -]*(?=.{10})/u;

const toDigits = (text) => text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
const toLetters = (text) => text.replace(/0/g, 'O').replace(/1/g, 'I');

/** Pairs of a pattern and its replacement, for characters that look alike. */
const CHARACTER_REPAIRS = [
  [/\bP(\.? ?)0(?=\.? ?B)/g, 'P$1O'],
  [/(?<=\p{L}{2}|\bB)0(?=\p{Ll}|[,. ]|$)(?<=[B\p{Ll}]0)/gu, 'o'],
  [/\b([Jua])[I1](?=\.)|\b([EA])I(?=[ -][A-Z][a-z])/g, '$1$2l'],
  [/\b0(?=\p{Ll}{3})/gu, 'O'],
  [
    // State codes before a US postcode
    /(?<=[ ,])(?:[l1][ADLN]|[HMRW][l1]|0[HKR]|[CM]0)(?=[.,]? ?\d{5}\b)/g,
    (code) => toLetters(code.replace('l', 'I')),
  ],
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
  /(?<=\p{Ll}{2})(?<!\b(?:Mac|Fitz))(?=\p{Lu})|(?<=\p{L}\p{Ll}{2})(?<!\b\d+\p{Ll}+)(?=\d)/gu, // "MillRoad", "Lot18"
  /(?<=\d)(?<!\b[A-Z]\d{4})(?=\p{Lu}\p{Ll}|\p{Lu}{3})(?!(?:ST|ND|RD|TH)\p{Lu})/gu, // "12Mill"
  /(?<=\b[A-Z]{2})(?=\d{5})|(?<=\p{Lu}{3})(?=\d)/gu, // "OR97201"
  /(?<=\b[A-Z]{2})(?=[A-Z][a-z]{2})|(?<=\b\d{4})(?=[A-Z]{2} ?[A-Z][a-z])/g, // "1017KH Amsterdam"
  /(?<=^\d{3,})(?=[NSEW]\.? ?[A-Z\d])/g, // "712N. Alder"
];

/** Returns one line of an address with the usual recognition errors repaired. */
export function repairAddressText(text) {
  const repairedText = CHARACTER_REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    restoreDigitGroups(text),
  );
  return SPACE_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), repairedText);
}

/** Removes a heading such as "Northern Branch:", but not the "No:" of a house number. */
function removeHeading(address) {
  const [heading] = HEADING_PATTERN.exec(address) ?? [''];
  const terms = listTerms(splitWords(heading)).filter((term) => term !== 'office');
  const isAddressPart = [STREET_WORDS, AMBIGUOUS_STREET_WORDS, UNIT_WORDS, POSTAL_LABELS].some(
    (termSet) => hasTerm(terms, termSet),
  );
  return isAddressPart ? address : address.slice(heading.length);
}

/** Removes Central European diacritics from a US address, where they are recognition errors. */
function removeStrayAccents(address) {
  if (!US_ADDRESS_PATTERN.test(address)) return address;
  return address.replace(/(?=\p{Ll})[\u0100-\u017f]/gu, foldText);
}

export function formatAddress(segments) {
  const address = segments
    .map(({ text }) => repairAddressText(text.replace(/^[0OQe] (?=\p{Lu})|[ ,:-]+$/gu, '')))
    .join(', ')
    .replace(/ ,/g, ',');
  return removeHeading(removeStrayAccents(address));
}
