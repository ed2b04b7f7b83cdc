import { parseWebsite } from '../../../contacts/links';
import { LEGAL_FORMS } from '../../../contacts/vocabulary/organizations';
import { COUNTRIES, REGION_CODES, REGION_NAMES } from '../../../contacts/vocabulary/places';
import { describeText } from '../../../scanning/fields/labelling/textFeatures';
import { getTermTags } from '../../../scanning/fields/vocabulary/lexicon';
import { foldText, toTerm } from '../../../utils/text';

const DEGREE_PATTERN =
  /\b(?:[bm]\.? ?(?:sc?|a|eng|tech|ed|fa|ba|com|phil|sn)|ph\.? ?d|ll\.?[bm]|bachelor|master|doctor(?:ate)?|associate|diplom[ae]?|degree|certificate|a[- ]levels?|gcses?|abitur|licen[cs]\w+|laurea|grado|magister|inzynier)\b/;
const SCHOOL_PATTERN =
  /\b(?:univers|uniwers|college|school|institut|academ|akadem|polyte|politec|hochschule|gymnasium|ecole|lycee|escuela|escola|faculd|hogeschool|lice[ou])/;
const VOLUNTEER_PATTERN = /\bvolunteer$/i;
const REMOTE_WORDS = new Set(['remote', 'hybrid', 'online', 'remoto', 'zdalnie']);
const PLACE_PREFIXES = new Set(
  'north south east west new port lake fort mount san santa saint st greater'.split(' '),
);
// The endings and first words that small towns have, and the names of employers seldom do.
const TOWN_ENDING_PATTERN =
  /^\p{Lu}\p{Ll}{2,}(?:town|ville|burgh?|boro(?:ugh)?|chester|mouth|haven|shire|furt|stadt?|dorf|hausen|heim)$/u;
const TOWN_PREFIXES = new Set(['Lake', 'Port', 'Fort', 'Mount', 'San', 'Santa']);
const MAX_PLACE_WORD_COUNT = 5;
// "Node.js" and "ASP.NET" have the form of a host name.
const BARE_HOST_PATTERN = /^[a-z\d.-]+\.(?!js$|py$|ts$|sh$)[a-z]{2,}$/;
// Words after which a place name is part of an organization's name.
const LINKING_WORDS = new Set('of de di in at for the and van von zu do da del w'.split(' '));

const isRegion = (term) => COUNTRIES.has(term) || REGION_NAMES.has(term);
const isPlaceTerm = (term) =>
  getTermTags(term).includes('place') || isRegion(term) || REMOTE_WORDS.has(term);
const isRegionText = (text) =>
  isRegion(toTerm(text)) || (/^[A-Z]{2,3}$/.test(text) && REGION_CODES.has(toTerm(text)));

export const countWords = (text) => text.split(' ').length;
export const isUppercase = (text) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
/** True for capitals, and for a script without case. */
export const hasNoLowercase = (text) => !/\p{Ll}/u.test(text);
export const isJobTitle = (text) => Boolean(describeText(text)['has:role']);

export function isCompany(text) {
  const features = describeText(text);
  const hasFormAtEdge = features['last:finalLegal'] || features['first:initialLegal'];
  return Boolean(features['has:legal'] || (hasFormAtEdge && !features['wordCount:1']));
}

/** Prose has a high share of words in lowercase, and a name a low one. */
export function getLowercaseShare(text) {
  const words = text.split(' ').filter((word) => word.length > 3);
  return words.filter((word) => /^\p{Ll}/u.test(word)).length / Math.max(1, words.length);
}

export function isWebAddress(text) {
  if (!parseWebsite(text)) return false;
  return (
    /^(?:https?:|www\.)/i.test(text) || /\.[a-z]+\/./.test(text) || BARE_HOST_PATTERN.test(text)
  );
}

/** Returns a positive number for a job title or degree, and a negative one for an organization. */
export function rateAsTitle(text, sectionKind) {
  if (sectionKind === 'education') {
    const foldedText = foldText(text);
    return Number(DEGREE_PATTERN.test(foldedText)) - 2 * Number(SCHOOL_PATTERN.test(foldedText));
  }
  const isOrganization = Boolean(describeText(text)['has:organization']);
  const isTitle = isJobTitle(text) || VOLUNTEER_PATTERN.test(text);
  return 2 * isTitle - 3 * isCompany(text) - isOrganization;
}

/** True for "Larkfield Leeds", and false for "West Leeds". */
function startsWithOtherName(text) {
  const [first, second] = text.split(' ').map(toTerm);
  return isPlaceTerm(second) && !PLACE_PREFIXES.has(first);
}

/** True for "Leeds", "Remote" and "Springfield, OR". */
export function isPlaceName(text) {
  if (countWords(text) > MAX_PLACE_WORD_COUNT || /^\p{Ll}|\.$/u.test(text)) return false;
  const [city, ...regions] = text.split(/, ?/);
  // Some towns are called University or College Park.
  if (regions.length === 0 && rateAsTitle(city, 'education') < 0) return false;
  if (isPlaceTerm(toTerm(city))) {
    return regions.every((region) => /^[A-Z]{2}$/.test(region) || isPlaceTerm(toTerm(region)));
  }
  return (
    regions.length > 0 &&
    regions.every(isRegionText) &&
    (countWords(city) === 1 || (countWords(city) === 2 && !startsWithOtherName(city))) &&
    rateAsTitle(city) === 0 &&
    rateAsTitle(city, 'education') === 0
  );
}

/** True for "Acme Labs Cartersburg" and "Acme Labs Lake Orla", but not "Smith & Somerville". */
function hasTownSpelling(words) {
  const [previousWord, lastWord] = words.slice(-2);
  if (words.length < 3 || !/^\p{Lu}/u.test(previousWord)) return false;
  if (TOWN_ENDING_PATTERN.test(lastWord)) return true;
  return (
    TOWN_PREFIXES.has(previousWord) &&
    /^\p{Lu}/u.test(lastWord) &&
    rateAsTitle(words.slice(-2).join(' ')) === 0
  );
}

/** Returns the index of the word at which a place starts that runs to the end of `words`, or -1. */
function findPlaceIndex(words) {
  const getText = (index) => words.slice(index).join(' ');
  const hasRegion = words.length > 2 && isRegionText(getText(0).split(/, ?/).at(-1));
  const lastIndex = hasRegion
    ? words.findLastIndex((word) => word.endsWith(','))
    : words.length - 1;
  const indexes = words
    .map((word, index) => index)
    .slice(-MAX_PLACE_WORD_COUNT)
    .filter((index) => index > 0 && index <= lastIndex && isPlaceName(getText(index)));
  // The town before a region's code is seldom in the vocabulary.
  const index =
    indexes.find((wordIndex) => isPlaceTerm(toTerm(getText(wordIndex).split(',')[0]))) ??
    indexes.at(-1);
  const includePrefix = (townIndex) =>
    townIndex > 1 && PLACE_PREFIXES.has(toTerm(words[townIndex - 1])) ? townIndex - 1 : townIndex;
  if (index !== undefined) return includePrefix(index);
  if (hasTownSpelling(words)) return includePrefix(words.length - 1);
  // No company's name goes on after its legal form.
  const legalFormIndex = words.findLastIndex((word) => LEGAL_FORMS.has(toTerm(word)));
  const isFollowedByName =
    legalFormIndex > 0 && /^\p{Lu}\p{Ll}[\p{L} -]+$/u.test(getText(legalFormIndex + 1));
  return isFollowedByName && rateAsTitle(getText(legalFormIndex + 1)) === 0
    ? legalFormIndex + 1
    : -1;
}

/**
 * Returns [name, place] for "Larkfield Group Leeds, UK", which is how a line with a place at the
 * right margin is copied. `place` is '' if the text ends in none.
 */
export function splitTrailingPlace(text) {
  const words = text.split(' ');
  const index = findPlaceIndex(words);
  if (index === -1 || LINKING_WORDS.has(words[index - 1])) return [text, ''];
  const name = words.slice(0, index).join(' ');
  const place = words.slice(index).join(' ');
  // "Air Canada" is one name.
  if (index === 1 && COUNTRIES.has(toTerm(place)) && !name.endsWith(',')) return [text, ''];
  return [name.replace(/[ ,–—-]+$/, ''), place];
}
