import { repairAddressText } from './formatAddress';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isOrganizationWord,
  isPlace,
} from './lexicon';
import { readLabelAfter, startsWithIdentifier } from './phoneLabels';
import { weighSignals } from './signals';
import { scoreStemMatch } from './stemMatch';
import {
  AMBIGUOUS_STREET_WORDS,
  CJK_ADDRESS_PATTERN,
  INSTITUTION_TERMS,
  LOCALITY_WORDS,
  STREET_SUFFIX_PATTERN,
  STREET_WORDS,
  UNIT_WORDS,
} from './vocabulary/addressWords';
import { SCHEDULE_WORDS } from './vocabulary/contactLabels';
import { SLOGAN_WORDS } from './vocabulary/functionWords';
import { POST_NOMINALS } from './vocabulary/nameAffixes';
import { COUNTRIES, REGION_CODES } from './vocabulary/places';
import { countMatches, hasTerm, listTerms, splitWords } from './words';

const WEIGHTS = {
  hasStreet: 2.5,
  hasPostcode: 2.5,
  isCjkAddress: 2,
  hasUnit: 1.5,
  hasCountry: 1.5,
  hasLabel: 1.5,
  hasHouseNumber: 1.25,
  hasPlace: 1,
  hasRegion: 1,
  hasLocality: 1,
  hasComma: 0.5,
};
const POSTCODE_PATTERN = new RegExp(
  [
    String.raw`\b[A-Z]{1,2}\d[A-Z\d]? ?[\dO][A-Z]{2}\b`, // United Kingdom
    String.raw`\b[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th)[a-z]{2}\b`,
    String.raw`\b[A-Z]\d[A-Z][ -]?\d[A-Z]\d\b`, // Canada
    String.raw`\b[A-Z]\d\d [A-Z][A-Z\d]{3}\b`, // Ireland
    String.raw`\b\d{4} ?(?!N[EW]|S[EW])[A-Z]{2},? [A-Z']`, // Netherlands
    String.raw`(?<![\d-])(?:\d\d-\d{3}|\d{4}-\d{3}|\d{3}-\d{4})(?![\d-])`, // Poland, Portugal, Japan
    String.raw`(?<!\d)\d{3} \d{2,3}(?!\d)`, // Sweden, Czechia, India
    String.raw`(?<!\d)\d{5,6}(?!\d)`,
    String.raw`\b[A-Z]{1,2}-\d{4}\b`,
    String.raw`\(\d{4}\) ?[A-Z]|\b[A-Z]\d{4} ?[A-Z]{3}\b`, // Argentina
  ].join('|'),
);
const FOUR_DIGIT_POSTCODE_PATTERN =
  /(?:^|[,-] ?)\d{4} ?\p{Lu}\p{L}|\p{L}[ ,-]+\d{4}(?:[.,]|$| \p{Lu})/u;
const POSTCODE_AND_TOWN_PATTERN = /^(?!19|20[012])\d{4} \p{Lu}[\p{L}-]+$/u;
const STATE_AND_ZIP_PATTERN = /\b[A-Z]{2}[.,]? ?\d{5}/;
const BOX_NUMBER_PATTERN = /(?:box|postfach|postbus|b\.?p\.?|cs|suite)[ .:#]*\d[\d ]*/gi;
const HOUSE_NUMBER_PATTERN =
  /^(?:#|no\.? ?)?[A-Z]?-?\d+[a-z]?\b.*\p{L}{3}|\p{L}{3}\.?,? ?(?:n[º°o]?\.? ?)?\d{1,4} ?[a-z]?(?:[/-]\w+)?(?:,| -|$)|#\d|\d\/\d/iu;
const TIME_PATTERN = /\d ?[ap]\.?m\b|\d:\d\d|\b24 ?[/x] ?7|\d ?%/i;
const YEAR_PATTERN = /\b(?:since|est|estd|established|seit|depuis|desde|dal|sinds|iso)\W+\d{4}/i;
const SERIAL_NUMBER_PATTERN = /^\D*(?:\bn[or°º]|#)\W*\d{5,}\w*$|(?:\d ?){14}|^\(\d{4,}-[a-z]\)$/i;
const SPELLED_NUMBER_PATTERN = /^(?:one|two|three|four|five|six|seven|eight|nine|ten) /i;
const BLOCK_NUMBER_PATTERN = /(?:^|, ?)\d{1,2}-\d{1,2}-\d{1,3},? \p{Lu}\p{L}{2}/u; // Japan
const COMPASS_STREET_PATTERN = /^\d{2,5} (?:[NSEW]\.?|[NS][EW]|North|South|East|West) [A-Z\d]/;
const MIN_READABLE_CONFIDENCE = 0.8;
const MIN_CJK_ADDRESS_WORD_COUNT = 2;
const ABBREVIATED_PLACE_PATTERN =
  /\p{L}{2}(?:, ?| ?[-/] ?)([A-Z])\.?([A-Z]{1,2})\b|\b([A-Z]{2,3})[.,]? ?\d{4,5}\b/u;

function hasStreetWord({ words, terms }) {
  return hasTerm(terms, STREET_WORDS) || words.some((word) => STREET_SUFFIX_PATTERN.test(word));
}

/** A number that starts a street, as in "12500 Mill Road", is a house number. */
function removeHouseNumber(text) {
  const match = /^\d{4,5} ?([^,\d]*)/.exec(text);
  if (!match) return text;
  const terms = listTerms(splitWords(match[1]));
  const isStreet = hasTerm(terms, STREET_WORDS) || hasTerm(terms.slice(1), AMBIGUOUS_STREET_WORDS);
  return isStreet && !terms.includes('cedex') ? text.replace(/^\d+/, '') : text;
}

/** In "Ann Lee, MD" the code is a degree, in "Baltimore, MD" a state. */
function hasRegionCode(text) {
  const match = ABBREVIATED_PLACE_PATTERN.exec(text);
  const code = match?.slice(1).join('').toLowerCase();
  if (!REGION_CODES.has(code)) return false;
  return (
    !POST_NOMINALS.has(code) || /\d/.test(text) || isPlace(splitWords(text.split(',')[0]).join('_'))
  );
}

function isTownAndRegion(text) {
  const [, town, code] = /^(\D+) ([A-Z]{2})$/.exec(text) ?? [];
  if (code && REGION_CODES.has(code.toLowerCase())) return isPlace(splitWords(town).join('_'));
  const parts = text.split(',');
  return parts.length === 2 && parts.every((part) => isPlace(splitWords(part).join('_')));
}

/** Whether `text` is a label with an incomplete number, such as "Fax -29". */
function isPhoneRemainder(text) {
  const { kind, length } = readLabelAfter(text);
  const isUnit = hasTerm(splitWords(text), UNIT_WORDS);
  return (
    Boolean(kind) &&
    !isUnit &&
    text.search(/\p{L}{3}/u) === 0 &&
    !/\p{L}{3}/u.test(text.slice(length))
  );
}

/** "St. Anne's Hospital" and "Main Street Bakery" are organizations despite their street words. */
function endsWithOrganizationWord({ text, words }) {
  const word = words.at(-1) ?? '';
  return (
    isOrganizationWord(word) &&
    !text.includes(',') &&
    ![LOCALITY_WORDS, STREET_WORDS, AMBIGUOUS_STREET_WORDS].some((termSet) => termSet.has(word))
  );
}

/** Returns how much `segment` resembles other text that holds numbers or place names. */
function getPenalty(segment, hasNumber, stems) {
  const { text, terms } = segment;
  if (TIME_PATTERN.test(text) || YEAR_PATTERN.test(text)) return 6;
  const isIdentifier = startsWithIdentifier(text) || SERIAL_NUMBER_PATTERN.test(text);
  if (hasNumber && isIdentifier && !hasStreetWord(segment)) return 6;
  if (hasNumber && isPhoneRemainder(text)) return 6;
  const isNumberedDepartment =
    hasDepartmentWord(segment) && !hasStreetWord(segment) && !hasTerm(terms, UNIT_WORDS);
  if (hasNumber) return isNumberedDepartment || hasTerm(terms, SCHEDULE_WORDS) ? 1.5 : 0;
  if (hasTerm(terms, INSTITUTION_TERMS)) return 2.5;
  if (endsWithOrganizationWord(segment)) return 2.5;
  if (hasRole(segment) || hasDepartmentWord(segment)) return 2.5;
  if (hasLegalForm(segment) && !hasRegionCode(text) && !isTownAndRegion(text)) return 2.5;
  const isOrganization = hasOrganizationWord(segment) && segment.words.at(-1) !== 'house';
  const isOwnName = isOrganization && stems.some((stem) => scoreStemMatch(segment.words, stem) > 0);
  return Number(isOrganization) + 2 * isOwnName + 1.5 * hasTerm(terms, SLOGAN_WORDS);
}

/** Returns the address features of `segment` and a `score` that sums their weights. */
export function getAddressSignals(segment, stems) {
  const { terms } = segment;
  const text = repairAddressText(segment.text);
  const hasNumber = /\d/.test(text);
  const isCjkAddress =
    hasNumber && countMatches(text, CJK_ADDRESS_PATTERN) >= MIN_CJK_ADDRESS_WORD_COUNT;
  const hasAmbiguousStreet = hasTerm(
    listTerms(splitWords(text.replace(STATE_AND_ZIP_PATTERN, ''))),
    AMBIGUOUS_STREET_WORDS,
  );
  const hasStreet =
    hasStreetWord(segment) ||
    (hasAmbiguousStreet && (hasNumber || SPELLED_NUMBER_PATTERN.test(text))) ||
    BLOCK_NUMBER_PATTERN.test(text) ||
    COMPASS_STREET_PATTERN.test(text) ||
    isCjkAddress;
  const hasCountry = hasTerm(terms, COUNTRIES);
  const hasRegion = hasRegionCode(text) || isTownAndRegion(text);
  const hasPlace =
    hasRegion || terms.some(isPlace) || (/^[A-Z]{2,3}$/.test(text) && REGION_CODES.has(terms[0]));
  const postcodeText = removeHouseNumber(text).replace(BOX_NUMBER_PATTERN, '');
  const hasPostcode =
    POSTCODE_PATTERN.test(postcodeText) ||
    ((hasPlace || hasCountry) && FOUR_DIGIT_POSTCODE_PATTERN.test(postcodeText)) ||
    (!hasStreet && POSTCODE_AND_TOWN_PATTERN.test(postcodeText));
  const hasUnit = hasNumber
    ? hasTerm(terms, UNIT_WORDS) || /\d\/?F\b/.test(text)
    : terms.includes('floor');

  const signals = {
    hasNumber,
    hasStreet,
    hasPostcode,
    isCjkAddress,
    hasUnit,
    hasCountry,
    hasLabel: Boolean(segment.hasAddressLabel),
    hasHouseNumber: HOUSE_NUMBER_PATTERN.test(text) || SPELLED_NUMBER_PATTERN.test(text),
    hasPlace,
    hasRegion,
    hasLocality: hasTerm(terms, LOCALITY_WORDS) || (hasAmbiguousStreet && !hasStreet),
    hasComma: text.includes(','),
  };
  // Text in an unsupported script is read as random letters, but its numbers are read correctly.
  const isUnreadable =
    segment.confidence < MIN_READABLE_CONFIDENCE && !hasStreet && !hasCountry && !hasRegion;
  const penalty = isUnreadable ? 6 : getPenalty(segment, hasNumber, stems);
  const score = weighSignals(signals, WEIGHTS) - penalty;
  return { ...signals, score };
}
