import { distance } from 'fastest-levenshtein';
import { clamp, sumBy } from '../../../utils/numbers';
import { describeLinkMatches, getLinkCoverage } from '../labelling/linkFeatures';
import { scaleLogOdds } from '../labelling/network';
import { hasForeignLetter, listCardLetters } from '../repair/languages';
import { hasIrregularShape } from '../repair/scoreReading';
import { getBodySize } from '../segments/layout';
import { getDomainStem } from '../values/domains';
import { getDictionaryTags } from '../vocabulary/dictionary';
import { getTermTags, isAccentedSpelling } from '../vocabulary/lexicon';
import { VIETNAMESE_PATTERN, getScript, splitWords } from '../vocabulary/words';

const WEBMAIL_STEMS = ['gmail', 'hotmail', 'yahoo', 'outlook'];
const MIN_SIMILAR_STEM_LENGTH = 5;
const MAX_STEM_DISTANCE = 2;
const MIN_LEGIBLE_SIZE = 20;

export const isLink = (fieldName) => fieldName === 'emails' || fieldName === 'website';

/** Returns the probability of the least certain word of a Choice. */
export function getMinProbability({ fieldName, segments }) {
  // Punctuation matters only in a link, and a space only between two words.
  const pattern = isLink(fieldName) ? /\S/g : /[\p{L}\p{N}]+|(?<=[a-zÀ-ӿ]) (?=[a-zÀ-ӿ])/giu;
  const probabilities = segments.flatMap(({ text, readings }) =>
    [...text.matchAll(pattern)].map(({ index }) => readings[index].probability),
  );
  return Math.min(1, ...probabilities);
}

/** Returns a domain stem of the card or of a webmail service that `link` nearly has, or undefined. */
export function findSimilarStem(link, { stems }) {
  const stem = getDomainStem(link);
  if (stem.length < MIN_SIMILAR_STEM_LENGTH || WEBMAIL_STEMS.includes(stem)) return undefined;
  return (
    stems.find((other) => other !== stem && distance(stem, other) <= MAX_STEM_DISTANCE) ??
    WEBMAIL_STEMS.find((other) => stems.includes(stem) && distance(stem, other) === 1)
  );
}

/** Returns a function from a Choice to the Features that predict whether its text is misread. */
export function createReadingDescriber(card) {
  const cardLetters = listCardLetters(card.segments.map(({ text }) => text).join('\n'));
  const bodySize = getBodySize(card.segments);
  const cardLogOdds = scaleLogOdds(
    sumBy(card.segments, ({ confidence }) => confidence) / card.segments.length,
  );

  return (choice) => {
    const { fieldName, value, segments } = choice;
    const words = value.match(/[\p{L}\p{N}]+/gu) ?? [];
    const unknownWords = splitWords(isLink(fieldName) ? '' : value).filter(
      (word) => /^[a-z\u0370-\u04ff]{4}/.test(word) && getTermTags(word).length === 0,
    );
    const sizes = segments.map(({ size }) => size);
    const matches = describeLinkMatches(isLink(fieldName) ? '' : value, card.linkNames);
    return {
      logOdds: scaleLogOdds(getMinProbability(choice)),
      smallText: clamp(Math.log2(MIN_LEGIBLE_SIZE / Math.min(...sizes)), 0, 1.5),
      largeText: clamp(Math.log2(Math.max(...sizes) / bodySize), 0, 2),
      cardLogOdds,
      length: Math.log2(1 + value.length) / 2 - 2,
      isCompany: fieldName === 'company',
      [`script:${getScript(value)}`]: true,
      vietnamese: VIETNAMESE_PATTERN.test(value),
      confidenceLogOdds: scaleLogOdds(Math.min(...segments.map(({ confidence }) => confidence))),
      isAddress: fieldName === 'address',
      isLink: isLink(fieldName),
      isNumber: fieldName === 'phones' || fieldName === 'faxes',
      foreignLetter: words.some(
        (word) => hasForeignLetter(word, cardLetters) && !isAccentedSpelling(word.toLowerCase()),
      ),
      irregularShape: !isLink(fieldName) && words.some(hasIrregularShape),
      unknownWord: unknownWords.length > 0,
      unlistedWord: unknownWords.some((word) => getDictionaryTags(word).length === 0),
      confirmed: isLink(fieldName) ? 0 : getLinkCoverage(value, card.linkNames),
      nearlyConfirmed:
        (matches['stem:similar'] > 0.75 &&
          !matches['stem:contains'] &&
          !matches['stem:contained']) ||
        (isLink(fieldName) && findSimilarStem(value, card.linkNames) !== undefined),
    };
  };
}
