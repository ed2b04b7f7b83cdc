export const splitWords = (text) => text.toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [];
export const getPrintedWords = (pages) => pages.flatMap((page) => splitWords(page.text));

/** Returns the words that the user typed, in the order of a one-column resume. */
export function getTypedWords({ resume: { personal, summary }, entries }) {
  const { name, headline, email, phone, location, website } = personal;
  const entryTexts = entries.flatMap(({ heading, subheading, place, level, bullets }) => [
    heading,
    subheading,
    place,
    level,
    ...bullets,
  ]);
  return splitWords(
    [name, headline, email, phone, location, website, summary, ...entryTexts].join(' '),
  );
}

/** Returns the `words` that `printedWords` lacks; each printed word accounts for one. */
export function getMissingWords(words, printedWords) {
  const remainingWords = [...printedWords];
  return words.filter((word) => {
    const index = remainingWords.indexOf(word);
    if (index >= 0) remainingWords.splice(index, 1);
    return index < 0;
  });
}
