import { hasKey } from './bloomFilter';
import FILTERS from './generated/dictionary.json';

// Half a million words, names and towns in the languages of cards, as one Bloom filter a tag.

const { accented: ACCENTED_FILTER, ...FILTERS_BY_TAG } = FILTERS;
const TAGS = Object.keys(FILTERS_BY_TAG);

/** Most shorter strings are a word in some language. */
export const MIN_DICTIONARY_WORD_LENGTH = 3;

/** Returns the tags of the folded `word`, which scripts/vocabulary/dictionary.js defines. */
export const getDictionaryTags = (word) => TAGS.filter((tag) => hasKey(FILTERS_BY_TAG[tag], word));

/** Whether the lowercase `word` is a spelling with diacritics that the dictionary has. */
export const hasAccentedWord = (word) => hasKey(ACCENTED_FILTER, word);
