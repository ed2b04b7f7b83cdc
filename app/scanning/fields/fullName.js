import { createCjkCandidate } from './cjkName';
import { isCredentialList } from './credentials';
import {
  hasLegalForm,
  hasRole,
  isCommonWord,
  isOrganizationWord,
  isPersonalName,
  isPlace,
} from './lexicon';
import {
  MIN_CLEAR_WORD_SCORE,
  isClearGivenName,
  scoreLocalPart,
  scoreNameWords,
} from './nameScores';
import {
  findContinuations,
  hasSignSize,
  isAboveBusinessType,
  isBesideCredentials,
  isBesidePhone,
  isPartOfSign,
} from './namePosition';
import { parseName } from './parseName';
import { getLowestConfidence, weighSignals } from './signals';
import { LANDMARK_PREFIXES } from './vocabulary/addressWords';
import { SLOGAN_WORDS } from './vocabulary/functionWords';
import { CJK_PATTERN, hasTerm, startsWithTerm } from './words';

const WEIGHTS = {
  wordScore: 1,
  emailScore: 1,
  // A shop's mailbox repeats the shop's name.
  shopEmailScore: -0.6,
  sizeScore: 1,
  isBesidePhone: 1.5,
  // No list holds every name, but a phrase of the card's other text has a known word.
  isUnlistedName: 0.9,
  hasMiddleInitial: 1,
  isPartOfSign: -3.5,
  hasConjunction: -2,
  isBesideCredentials: 2.5,
  hasUnknownSuffix: -3.5,
  isPersonalDomain: 3,
  isBrandDomain: -2,
  isAboveBusinessType: -1.5,
  isShopSign: -2.5,
  isCompany: -5,
  isSlogan: -2,
  isLandmark: -4,
  hasLowercaseWord: -1.5,
  isSplit: -0.5,
  uncertainty: -5,
};
const BASE_SCORE = -2.4;
const MAX_SIZE_SCORE = 1.5;
const MAX_SHOP_WORD_SCORE = -1;
const MAX_WORD_COUNT = 5;
const MAX_UNLISTED_WORD_COUNT = 3;
const NAME_LABEL_PATTERN =
  /^(?:(?:name|contact(?: person)?|attn|ansprechpartner(?:in)?) ?: ?|(?:call|contact|ask for) )/i;
const CONJUNCTION_PATTERN = /\S{4} (?:y|i|e|w|z|of|di) \S{3}/i;

/** Returns "grill" for the words "sun", "moon" and the domain stem "sunmoongrill". */
function findDomainRest(words, card) {
  const compactName = words.join('');
  return card.stems
    .map((stem) => stem.replace(/-/g, ''))
    .find((stem) => stem.startsWith(compactName))
    ?.slice(compactName.length);
}

function getSignals(name, segments, card) {
  const { words, value, hasPostNominal, hasUnknownSuffix } = name;
  const wordScore = scoreNameWords(name);
  const emailScore = Math.max(0, ...card.localParts.map((part) => scoreLocalPart(name, part)));
  const domainRest = findDomainRest(words, card);
  const isDomain = domainRest !== undefined;
  const isClearName = wordScore >= MIN_CLEAR_WORD_SCORE;
  const { below } = card.getFreeNeighbors(segments.at(-1));
  const isAboveRole = Boolean(below) && hasRole(below);
  const isBusinessName = isAboveBusinessType(segments.at(-1), card);
  const isShopSign =
    isBusinessName && !name.hasHonorific && !hasPostNominal && hasSignSize(segments[0], card);
  const isPerson =
    !isShopSign &&
    ((isClearName && !isOrganizationWord(domainRest ?? '')) ||
      (isAboveRole && isClearGivenName(words[0]) && words.length > 1));
  return {
    wordScore,
    emailScore,
    shopEmailScore: wordScore < MAX_SHOP_WORD_SCORE ? emailScore : 0,
    sizeScore: Math.min(MAX_SIZE_SCORE, ...segments.map(card.scoreSize)),
    isBesidePhone: wordScore > 0 && isBesidePhone(segments.at(-1), card),
    isPersonalDomain: isDomain && isPerson,
    isBrandDomain: isDomain && !isPerson,
    isAboveBusinessType: isBusinessName && !isClearGivenName(words[0]),
    isShopSign,
    isUnlistedName:
      wordScore < MIN_CLEAR_WORD_SCORE &&
      words.length > 1 &&
      words.length <= MAX_UNLISTED_WORD_COUNT &&
      !words.some((word) => isCommonWord(word) || isPlace(word)) &&
      !CONJUNCTION_PATTERN.test(value),
    hasConjunction: !isClearName && CONJUNCTION_PATTERN.test(value),
    hasMiddleInitial: /^\p{L}{3,} \p{Lu}\. \p{L}{3}/u.test(value),
    isPartOfSign: isPartOfSign(segments, card),
    isBesideCredentials: !hasPostNominal && isBesideCredentials(segments, card),
    hasUnknownSuffix,
    isCompany: segments.some(hasLegalForm) && !hasPostNominal && !isPersonalName(words.at(-1)),
    isSlogan: !isClearName && segments.some(({ terms }) => hasTerm(terms, SLOGAN_WORDS)),
    isLandmark: startsWithTerm(words, LANDMARK_PREFIXES),
    hasLowercaseWord: /(?:^| )\p{Ll}\S*$|^\p{Ll}/u.test(value),
    isSplit: segments.length > 1,
    uncertainty: 1 - getLowestConfidence(segments),
  };
}

function createCandidate(segments, card) {
  const text = segments.map((segment) => segment.text).join(' ');
  if (segments.length === 1 && !/[a-z]/i.test(text)) return createCjkCandidate(segments[0], card);
  if (segments.some((segment) => isCredentialList(segment.text) && segment.text.length > 2))
    return [];
  const name = parseName(text.replace(NAME_LABEL_PATTERN, ''), card.localPartWords);
  if (!name || name.words.length > MAX_WORD_COUNT || CJK_PATTERN.test(name.value)) return [];
  const score = BASE_SCORE + weighSignals(getSignals(name, segments, card), WEIGHTS);
  const hasAffix = name.hasHonorific || name.hasPostNominal || name.hasSuffix;
  return [{ value: name.value, segments, score, hasAffix, words: name.words }];
}

/** Returns scored { value, segments, score } candidates; a positive score suggests a person. */
export function listNameCandidates(card) {
  return card.freeSegments.flatMap((segment) => [
    ...createCandidate([segment], card),
    ...findContinuations(segment, card).flatMap((next) => createCandidate([segment, next], card)),
  ]);
}
