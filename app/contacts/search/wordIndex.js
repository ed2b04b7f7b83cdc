import { memoize } from '../../utils/memoize';

// Digits and punctuation end a word, so that "ida7@example.com" adds no word of its own.
const WORD_PATTERN = /[A-Za-z\u0080-\uffff]+/g;

/**
 * Returns an inverted index, with which a search reads each distinct word once rather than every
 * text. It only grows: the ID of an outdated text is simply no longer asked for.
 */
export function createWordIndex() {
  const textIdsByWord = new Map();
  // The keys of `textIdsByWord`, each between spaces, which one native `indexOf` can search.
  let vocabulary = ' ';
  let textCount = 0;

  /** Indexes `text` and returns its ID. Equal texts share one. */
  const addText = memoize((text) => {
    const textId = textCount;
    textCount += 1;
    const words = text.match(WORD_PATTERN) ?? [];
    const newWords = [];
    for (let index = 0; index < words.length; index += 1) {
      const textIds = textIdsByWord.get(words[index]);
      if (textIds) {
        textIds.push(textId);
      } else {
        textIdsByWord.set(words[index], [textId]);
        newWords.push(words[index]);
      }
    }
    if (newWords.length > 0) vocabulary += `${newWords.join(' ')} `;
    return textId;
  });

  function listWordsWith(fragment) {
    const words = [];
    let index = vocabulary.indexOf(fragment);
    while (index >= 0) {
      const end = vocabulary.indexOf(' ', index);
      words.push(vocabulary.slice(vocabulary.lastIndexOf(' ', index) + 1, end));
      index = vocabulary.indexOf(fragment, end);
    }
    return words;
  }

  /**
   * Returns a flag for each text ID, which is 1 if a word of that text contains one of `fragments`
   * and satisfies `isMatch`. Each fragment must consist of letters.
   */
  function findTexts(fragments, isMatch = () => true) {
    const flags = new Uint8Array(textCount);
    for (const word of new Set(fragments.flatMap(listWordsWith).filter(isMatch))) {
      const textIds = textIdsByWord.get(word);
      for (let index = 0; index < textIds.length; index += 1) flags[textIds[index]] = 1;
    }
    return flags;
  }

  return { addText, findTexts };
}
