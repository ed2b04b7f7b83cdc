import { distance } from 'fastest-levenshtein';
import { isSharedMailbox } from '../../../contacts/organizations';
import { filterByKind } from '../segments/splitSegments';
import { listOrganizationStems } from '../values/domains';
import { getTermTags } from '../vocabulary/lexicon';
import { romanize } from '../vocabulary/words';

// A card repeats itself: the email holds the name, and the domain holds the company.

const MAX_LINK_COUNT = 4;
const MIN_WORD_LENGTH = 3;
const MIN_SIMILARITY = 0.6;

const toLetters = (text) => text.replace(/[^a-z\d]/g, '');

/** Returns the personal `localParts` and the organizations' domain `stems` of a card. */
export function listLinkNames(segments) {
  const getValues = (kind) =>
    filterByKind(segments, kind)
      .slice(0, MAX_LINK_COUNT)
      .map(({ value }) => value);
  const emails = getValues('email');
  return {
    localParts: emails
      .filter((email) => !isSharedMailbox(email))
      .map((email) => email.split('@')[0].replace(/[^a-z]/g, ''))
      .filter(Boolean),
    stems: listOrganizationStems([...emails, ...getValues('website')]),
  };
}

function addMatchFeatures(features, prefix, words, name) {
  const letters = words.join('');
  const longWords = words.filter((word) => word.length >= MIN_WORD_LENGTH);
  const matchedWords = longWords.filter((word) => name.includes(word));
  const initials = words
    .filter((word) => !getTermTags(word).includes('connector'))
    .map((word) => word[0])
    .join('');
  const similarity = 1 - distance(letters, name) / Math.max(letters.length, name.length);
  const matches = {
    equal: letters === name,
    similar: similarity > MIN_SIMILARITY ? similarity : 0,
    prefix: name.length >= MIN_WORD_LENGTH && letters.startsWith(name),
    contains: name.length > MIN_WORD_LENGTH && letters.includes(name),
    contained: letters.length >= MIN_WORD_LENGTH && name.includes(letters),
    firstWord: matchedWords.length > 0 && matchedWords[0] === longWords[0],
    lastWord: matchedWords.length > 0 && matchedWords.at(-1) === longWords.at(-1),
    coverage: Math.min(1, matchedWords.join('').length / name.length),
    initialAndWord: words.length > 1 && name[0] === letters[0] && name.endsWith(words.at(-1)),
    initials: initials.length > 1 && name.length > 1 && initials.startsWith(name),
    startsWithInitials: initials.length > 2 && name.startsWith(initials.slice(0, 3)),
    sameStart: name.slice(0, MIN_WORD_LENGTH) === letters.slice(0, MIN_WORD_LENGTH),
  };
  for (const key in matches) {
    if (matches[key]) features[prefix + key] = Math.max(features[prefix + key] ?? 0, matches[key]);
  }
}

/** Returns the Features of how `text` matches the result of `listLinkNames`. */
export function describeLinkMatches(text, { localParts, stems }) {
  const words = romanize(text).match(/[a-z\d]+/g);
  const features = {};
  if (!words) return features;
  for (const localPart of localParts) addMatchFeatures(features, 'localPart:', words, localPart);
  for (const stem of stems) addMatchFeatures(features, 'stem:', words, toLetters(stem));
  return features;
}

/** Returns the greatest share of a local part or a domain stem that the words of `text` spell. */
export function getLinkCoverage(text, linkNames) {
  const matches = describeLinkMatches(text, linkNames);
  return Math.max(matches['stem:coverage'] ?? 0, matches['localPart:coverage'] ?? 0);
}
