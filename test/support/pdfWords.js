export const splitWords = (text) => text.toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [];
export const getPrintedWords = (pages) => pages.flatMap((page) => splitWords(page.text));

/** Returns the words that the user typed, in the order of a one-column resume. */
export function getTypedWords({ resume: { personal, summary }, entries }) {
  const { name, headline, email, phone, location, website } = personal;
  const entryTexts = entries.flatMap(({ section, heading, subheading, place, level, bullets }) =>
    ['experience', 'education'].includes(section)
      ? [subheading, place, heading, level, ...bullets]
      : [heading, subheading, place, level, ...bullets],
  );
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

const splitTokens = (text) => text.toUpperCase().split(/\s+/).filter(Boolean);

function listEntryTexts({ heading, link, description, bullets }) {
  return [heading, link?.text ?? '', description, ...bullets];
}

/**
 * Returns the parts of `content` (header and sections) whose words, with their punctuation, are not
 * all in `pages` in order, or that another section's heading interrupts.
 */
export function getBrokenParts(content, pages) {
  const lines = pages.flatMap((page) => page.text.split('\n'));
  const titles = content.sections.map(({ title }) => title.toUpperCase());
  const getTokensFrom = (startIndex) => {
    const endIndex = lines.findIndex((line, index) => index > startIndex && titles.includes(line));
    return splitTokens(lines.slice(startIndex, endIndex < 0 ? undefined : endIndex).join(' '));
  };
  const { name, headline, contactDetails, sections } = content;
  const header = [name, headline, ...contactDetails.map(({ text }) => text)];
  const parts = sections.map(({ text, entries }, index) => ({
    title: titles[index],
    texts: [text, ...entries.flatMap(listEntryTexts)],
  }));
  return [{ title: 'header', texts: header }, ...parts].flatMap(({ title, texts }) => {
    const tokens = splitTokens(texts.join(' '));
    // The header, and a summary below it, have no heading. A list adds commas between its items.
    const matchedCount = getTokensFrom(Math.max(0, lines.indexOf(title))).reduce(
      (count, token) => count + Number([tokens[count], `${tokens[count]},`].includes(token)),
      0,
    );
    return matchedCount < tokens.length ? `${title}: ${tokens[matchedCount]}` : [];
  });
}

/** Returns the fraction of each page but the last that lies below its lowest text. */
export const getEmptyFractions = (pages) =>
  pages.slice(0, -1).map(({ height, runs }) => Math.min(...runs.map(({ y }) => y)) / height);
