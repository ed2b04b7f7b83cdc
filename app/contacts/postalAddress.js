import { collapseWhitespace, toTerm } from '../utils/text';
import { COUNTRIES, COUNTRY_CODES_BY_TERM, REGION_CODES, REGION_NAMES } from './vocabulary/places';

/**
 * @typedef {object} AddressParts Absent parts are empty strings.
 * @property {string} street All text that belongs to no other part.
 * @property {string} city
 * @property {string} region
 * @property {string} postalCode
 * @property {string} country
 */

export const EMPTY_ADDRESS_PARTS = {
  street: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
};

const MAX_ADDRESS_LENGTH = 400;
const LETTER_CODE = String.raw`[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d`;
const TRAILING_CODE_PATTERN = new RegExp(
  String.raw`^(?:(\D+?)[ –-]+)?(${LETTER_CODE}|\d{5}-\d{3,4}|\d{3}-\d{4}|\d{3} \d{3}|\d{4,6})\.?$`,
);
const LEADING_CODE_PATTERN =
  /^((?:[A-Z]{1,2}-)?(?:\d{4} ?[A-Z]{2}(?= \p{Lu}\p{Ll})|\d{4}-\d{3}|\d{2}-\d{3}|\d{3} \d{2}|\d{4,6})) (\D+|\D+ (?:Cedex|CEDEX) \d\d?)$/u;
const JAPANESE_ADDRESS_PATTERN =
  /^〒? ?(\d{3}-\d{4})[\s,]*(東京都|北海道|(?:京都|大阪)府|\S{2,3}県)?\s*([^\s\d]{1,6}?[市区](?![市区]))?\s*([\u3040-\u9fff][^]*)$/;
const UNSEPARATED_US_ADDRESS_PATTERN =
  /^(\d[^,\n]*? (?:St|Street|Ave|Avenue|Rd|Road|Blvd|Dr|Drive|Ln|Lane|Way)\.?(?: [NSEW]{1,2})?) ((?!Suite|Ste|Apt|Unit)[A-Z][a-z][A-Za-z .]+,? [A-Z]{2} \d{5}(?:-\d{4})?)$/;
const CITY_PATTERN = /^\p{L}[\p{L}\p{M} .'’()/-]*$/u;
// Words of a street or building line, which rule out a city. "St" also starts city names.
const STREET_PATTERN =
  /\b(?:street|road|rd|avenue|ave|av|boulevard|blvd|broadway|lane|ln|drive|dr|way|court|place|pl|square|sq|parkway|pkwy|highway|hwy|circle|terrace|plaza|route|rue|via|calle|rua|box|postfach|postbus|bp|cs|cep|cp|pin|zip|suite|ste|unit|room|floor|level|apt|building|bldg|tower|house|cent(?:er|re)|no|plot|lot|main)\b|. st\.?(?: [nsew]{1,2})?$|(?:stra(?:ss|ß)e|str\.|weg|gasse|platz|allee|straat|laan|gatan|vej)$/i;
const CITY_OR_STATE_PATTERN = /^(?:new york|washington|victoria)$/i;
const UNIT_PATTERN = /^(?:suite|ste|unit|room|floor|level|apt|building|#)\W*\w+$/i;

// Addresses whose form shows the country without its name.
const COUNTRY_PATTERNS = [
  ['US', /^\d[^]*, ?[A-Z]{2},? \d{5}(?:-\d{4})?$/],
  ['CA', /\b[A-Z]\d[A-Z] ?\d[A-Z]\d$/],
  ['GB', /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/],
  ['JP', /^〒/],
];

const isCity = (text = '') => CITY_PATTERN.test(text) && !STREET_PATTERN.test(text);
const isRegionCode = (text) =>
  /^[A-Z.]+$/.test(text) && REGION_CODES.has(toTerm(text).replace(/_/g, ''));
const isRegion = (text) =>
  isRegionCode(text) || REGION_NAMES.has(toTerm(text)) || /^[a-z ]+shire$/i.test(text);

/** Returns { city, region } of "Portland OR", "Milano (MI)", "São Paulo - SP" or "Leeds". */
function splitCityAndRegion(text) {
  const [, city, region] = /^(.+?)[ /–-]+\(?([A-Z]{2,3})\)?$/.exec(text) ?? [];
  const hasRegion = region && (isRegionCode(region) || text.endsWith(`(${region})`));
  return hasRegion ? { city, region } : { city: text };
}

/** Removes the city and region from the end of `lines` and returns them. */
function extractLocality(lines) {
  const followsCity = lines.length > 2 && isCity(lines.at(-2));
  const isStateName = followsCity && CITY_OR_STATE_PATTERN.test(lines.at(-1));
  const hasRegionLine = lines.length > 1 && (isStateName || isRegion(lines.at(-1)));
  const region = hasRegionLine ? { region: lines.pop() } : {};
  if (!isCity(lines.at(-1)) || (lines.length === 1 && !hasRegionLine)) return region;
  return hasRegionLine ? { ...region, city: lines.pop() } : splitCityAndRegion(lines.pop());
}

/** Reads "Portland, OR 97201" and "London, EC1A 1BB" from the end of `lines`. */
function extractTrailingCode(lines, country) {
  const [, text, postalCode] = TRAILING_CODE_PATTERN.exec(lines.at(-1)) ?? [];
  if (!postalCode || lines.length < 2 || (text && !isCity(text) && !isRegion(text))) return null;
  // In "Sector 4, Industrial Area 1200" four digits can also be a house number.
  if (
    postalCode.length === 4 &&
    !/australia|zealand|africa|philippines|bangladesh/i.test(country) &&
    !(text && (isRegion(text) || splitCityAndRegion(text).region))
  ) {
    return null;
  }
  lines.splice(-1, 1, ...(text ? [text] : []));
  return { postalCode, ...extractLocality(lines) };
}

/** Reads "70173 Stuttgart" and "50450 Kuala Lumpur, Selangor" from the end of `lines`. */
function extractLeadingCode(lines) {
  const index = lines.length - (isRegion(lines.at(-1)) ? 2 : 1);
  const [, postalCode, city] = LEADING_CODE_PATTERN.exec(lines[index] ?? '') ?? [];
  const hasStreet = lines
    .slice(0, index)
    .some((line) => /\d/.test(line) && !UNIT_PATTERN.test(line));
  if (!isCity(city?.replace(/ \d+$/, '')) || !hasStreet) return null;
  const [, region] = lines.splice(index);
  return region ? { postalCode, city, region } : { postalCode, ...splitCityAndRegion(city) };
}

function parseLines(address) {
  const matches = [...address.matchAll(/[^,\s][^,\n]*/g)];
  const lines = matches.map(([text]) => collapseWhitespace(text));
  const country = lines.length > 1 && COUNTRIES.has(toTerm(lines.at(-1))) ? lines.pop() : '';
  const locality =
    extractTrailingCode(lines, country) ??
    extractLeadingCode(lines) ??
    (country || isRegion(lines.at(-1)) ? extractLocality(lines) : {});
  if (lines.length === matches.length && !locality.postalCode) return { street: address };
  // The last remaining line may have lost its postal code.
  const lastLineIndex = matches[lines.length - 1]?.index ?? 0;
  const street = address.slice(0, lastLineIndex) + (lines.at(-1) ?? '');
  return { street, ...locality, country };
}

/**
 * Splits the free text `address`. Text that no rule recognizes stays in `street`, so nothing is
 * dropped apart from separators, and nothing is added.
 * @returns {AddressParts}
 */
export function parseAddress(address) {
  if (address.length > MAX_ADDRESS_LENGTH || !/[^\s,]/.test(address)) {
    return { ...EMPTY_ADDRESS_PARTS, street: address };
  }
  const [, postalCode, region = '', city = '', street] =
    JAPANESE_ADDRESS_PATTERN.exec(address) ?? [];
  const parts = postalCode
    ? { postalCode, region, city, street }
    : parseLines(address.replace(UNSEPARATED_US_ADDRESS_PATTERN, '$1, $2'));
  return { ...EMPTY_ADDRESS_PARTS, ...parts };
}

/** Returns the ISO 3166 code of the country of `address`, whose parts are given, if it is evident. */
export function findCountryCode(address, { country, region }) {
  if (/^(?!UK)[A-Z]{2}$/.test(country)) return country;
  if (country) return COUNTRY_CODES_BY_TERM.get(toTerm(country));
  if (address.length > MAX_ADDRESS_LENGTH) return undefined;
  const code = COUNTRY_PATTERNS.find(([, pattern]) => pattern.test(address))?.[0];
  return code === 'US' && !isRegion(region) ? undefined : code;
}
