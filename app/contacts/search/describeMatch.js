import { getPhoneLabelTitle, listPhones } from '../person';
import { getPhoneQueries, getSearchDigits } from './phoneQueries';
import { foldSearchText, listSearchFields } from './searchIndex';
import { parseSearchTerms } from './searchTerms';

const MAX_LEADING_WORD_COUNT = 2;
const MAX_WORD_COUNT = 16;

/**
 * A run of text, for highlighting.
 * @typedef {{ text: string, isMatch: boolean }} TextRun
 */

/** Returns the functions that explain to a row why it is a result of `query`. */
export function createMatchDescriber(query) {
  const terms = parseSearchTerms(query);
  const phoneQueries = getPhoneQueries(query);
  const digitTerms = terms.map(({ text }) => text).filter((text) => /^\d{4,}$/.test(text));

  const matchesWord = (word, matcherName) =>
    terms.some((term) => term[matcherName](foldSearchText(word)));

  /** @returns {TextRun[]} */
  function highlightText(text, matcherName = 'isIn') {
    const runs = [];
    for (const word of text.split(/(\s+)/)) {
      const isMatch = matchesWord(word, matcherName);
      if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += word;
      else runs.push({ text: word, isMatch });
    }
    return runs;
  }

  function createExcerpt(text, term, matcherName) {
    const isMatch = (part) => term[matcherName](foldSearchText(part));
    const words = (text.split('\n').find(isMatch) ?? text).trim().split(/\s+/);
    const start = Math.max(0, words.findIndex(isMatch) - MAX_LEADING_WORD_COUNT);
    const excerpt = words.slice(start, start + MAX_WORD_COUNT).join(' ');
    return highlightText(start > 0 ? `…${excerpt}` : excerpt, matcherName);
  }

  function findPhoneLine(contact) {
    const phone = listPhones(contact).find(({ number }) =>
      [...phoneQueries, ...digitTerms].some((digits) => getSearchDigits(number).includes(digits)),
    );
    if (!phone) return null;
    return {
      label: getPhoneLabelTitle(phone.label),
      runs: [{ text: phone.number, isMatch: true }],
    };
  }

  /** Returns { label, runs } of a line with a word that `shownText` lacks, or null. */
  function findMatchedLine(contact, shownText, matcherName) {
    const foldedShownText = foldSearchText(shownText);
    const hiddenTerms = terms.filter((term) => !term[matcherName](foldedShownText));
    if (hiddenTerms.length === 0) return null;
    const phoneLine = phoneQueries.length + digitTerms.length > 0 && findPhoneLine(contact);
    if (phoneLine && phoneQueries.length > 0) return phoneLine;
    for (const { label, text } of listSearchFields(contact)) {
      const foldedText = foldSearchText(text);
      const term = hiddenTerms.find((candidate) => candidate[matcherName](foldedText));
      if (term) return { label, runs: createExcerpt(text, term, matcherName) };
    }
    return phoneLine || null;
  }

  /** Returns the highlighted `title` and `subtitle` of a row, and the other `line` that matched. */
  return function describeMatch(contact, { title, subtitle, tags, isSimilar }) {
    const matcherName = isSimilar ? 'isNearlyIn' : 'isIn';
    const shownText = [title, subtitle, ...tags.map((tag) => tag.name)].join(' ');
    return {
      title: highlightText(title, matcherName),
      subtitle: highlightText(subtitle, matcherName),
      line: findMatchedLine(contact, shownText, matcherName),
    };
  };
}
